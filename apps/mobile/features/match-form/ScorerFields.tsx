import { liveLogOf, usePlan, useHasLoadedUnder, useRecord, useTable } from "@ysr/client";
import {
  type GoalInput,
  isNamed,
  type KnownGoals,
  looseAssists,
  type ShownGoal,
  shownGoals,
  withEntry,
} from "@ysr/rules";
import { Column, List, Text } from "@ysr/ui";
import { memo, type ReactNode, useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { t } from "@/locales";
import { useAllPlayers } from "../roster/useRoster";
import { useNames } from "../timeline/words";
import { GoalRow } from "./GoalRow";
import { badMinuteIn, ourTypedScore } from "./reading";
import { type MatchForm, type MatchValues, setValues } from "./values";

const nothingKnown: KnownGoals = { score: { goalsFor: null, etFor: null }, goals: [], rows: [] };

/** Null until the device has read the match's moments and rows. */
function useKnownGoals(matchId: string | undefined): KnownGoals | null {
  const match = useRecord("match", matchId);
  const moments = useTable("moment");
  const stats = useTable("stat");
  const isLoaded = useHasLoadedUnder(match ? [match.id] : []);
  if (!match) return nothingKnown;
  if (!isLoaded) return null;
  return {
    score: match,
    goals: liveLogOf(match, moments.under(match.id)).goals,
    rows: stats.under(match.id),
  };
}

interface ScorerFieldsProps {
  form: MatchForm;
  matchId: string | undefined;
}

/** Our goals in the typed score. The first without a scorer is open, so each name takes one tap. */
export const ScorerFields = memo(function ScorerFields({ form, matchId }: ScorerFieldsProps): ReactNode {
  const { control } = form;
  const { score, entered } = useWatch({
    control,
    compute: (values: MatchValues) => ({ score: ourTypedScore(values), entered: values.scorers }),
  });
  const { errors } = useFormState({ control, name: "scorers" });
  const known = useKnownGoals(matchId);
  const players = useAllPlayers();
  const names = useNames();
  const isPaid = usePlan() === "family";
  // Undefined while the form chooses which goal is open, and null when the user has closed it.
  const [opened, setOpened] = useState<string | null>();
  const goals = known ? shownGoals(known, score, entered) : [];
  if (!known || !isPaid || goals.length === 0 || players.length === 0) return null;

  const faulty = errors.scorers && badMinuteIn(form.getValues());
  const openKey = faulty?.key ?? (opened === undefined ? goals.find((goal) => !isNamed(goal))?.key : opened);
  const loose = looseAssists(known, goals);

  const change = (goal: ShownGoal, input: GoalInput): void => {
    setValues(form, { scorers: withEntry(entered, known, goal, input) });
    // A first name moves on to the next goal. Anything else stays, for the assist and the minute.
    setOpened(!isNamed(goal) && (input.playerId || input.ownGoal) ? undefined : goal.key);
  };
  return (
    <Column gap={6}>
      <Text variant="label">{t("matches.scorers.title")}</Text>
      <List>
        {goals.map((goal, index) => (
          <GoalRow
            key={goal.key}
            {...{ goal, players }}
            number={index + 1}
            isOpen={goal.key === openKey}
            minuteError={goal.key === faulty?.key ? errors.scorers?.message : undefined}
            onToggle={() => setOpened(goal.key === openKey ? null : goal.key)}
            onChange={(input) => change(goal, input)}
          />
        ))}
      </List>
      <Text variant="note" color="muted">
        {loose.length > 0
          ? t("matches.scorers.looseAssists", { names: names(...loose) })
          : t("matches.scorers.hint")}
      </Text>
    </Column>
  );
});
