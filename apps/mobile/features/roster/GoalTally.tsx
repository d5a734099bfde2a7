import { type Match, totalGoals } from "@ysr/rules";
import { Notice, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";

/** The players' goals against the team's. Fewer is normal, since own goals have no scorer of ours. */
export function GoalTally({ match, entered }: { match: Match; entered: number }): ReactNode {
  const scored = totalGoals(match)?.for;
  if (scored === undefined) return null;
  if (entered > scored)
    return <Notice tone="warning">{t("players.tooManyGoals", { entered, scored })}</Notice>;
  return (
    <Text variant="note" color="muted" tabular>
      {t("players.goalTally", { entered, scored })}
    </Text>
  );
}
