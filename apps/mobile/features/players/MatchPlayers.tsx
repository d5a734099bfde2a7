import { useCanEdit, usePlan, useTable } from "@ysr/client";
import { isAppearance, type Match, totalsInMatch } from "@ysr/rules";
import { Button, Loading, Section, Text } from "@ysr/ui";
import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { UpsellCard } from "../plan/UpsellCard";
import { GoalTally } from "../roster/GoalTally";
import { linesOf, TotalsTable } from "./totals/TotalsTable";
import { useAllPlayers } from "../roster/useRoster";

const figures = ["goals", "assists", "blocks", "minutes"] as const;

export function MatchPlayers({ match }: { match: Match }): ReactNode {
  const isPaid = usePlan() === "family";
  const canEdit = useCanEdit();
  const stats = useTable("stat");
  const rows = stats.under(match.id).filter(isAppearance);
  const lines = linesOf(
    useAllPlayers(),
    rows.map((row) => totalsInMatch(row, match)),
  );
  const edit = isPaid && canEdit && (
    <Button variant="ghost" compact icon={Pencil} onPress={() => router.push(`/match/${match.id}/stats`)}>
      {t("players.editStats")}
    </Button>
  );
  return (
    <Section title={t("players.stats")} action={edit}>
      {isPaid && !stats.loaded && <Loading />}
      {isPaid && stats.loaded && lines.length === 0 && (
        <Text variant="small" color="muted">
          {t("players.noMatchStats")}
        </Text>
      )}
      {stats.loaded && lines.length > 0 && (
        <>
          <TotalsTable label={t("players.stats")} lines={lines} figures={figures} />
          <GoalTally match={match} entered={lines.reduce((sum, line) => sum + line.goals, 0)} />
        </>
      )}
      {!isPaid && <UpsellCard limit="playerStats" />}
    </Section>
  );
}
