import { useCanEdit, usePlan, useHasLoadedUnder, useRecordsUnder } from "@ysr/client";
import {
  countsForPlayers,
  hasLineUp,
  isAppearance,
  type LoggedMatch,
  type Player,
  squadOf,
  totalsInMatch,
} from "@ysr/rules";
import { Button, Card, Loading, Row, Section, Text } from "@ysr/ui";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { opens } from "../common/navigation";
import { useNow } from "../common/useNow";
import { UpsellCard } from "../plan/UpsellCard";
import { GoalTally } from "../roster/GoalTally";
import { linesOf, TotalsTable } from "./totals/TotalsTable";
import { playerLabel, useAllPlayers } from "../roster/useRoster";

const figures = ["goals", "assists", "blocks", "minutes"] as const;

function LeftOut({ entry, players }: { entry: LoggedMatch; players: readonly Player[] }): ReactNode {
  const isPlayed = countsForPlayers(entry, useNow());
  if (players.length === 0) return null;
  return (
    <Card variant="outline" gap={2} padding="md">
      <Text variant="tag" color="muted">
        {t(isPlayed ? "matchDay.didNotPlay" : "matchDay.notInLineUp")}
      </Text>
      <Row role="list" columnGap="lg" rowGap={2} flexWrap="wrap">
        {players.map((player) => (
          <Text key={player.id} role="listitem" variant="small" flexShrink={1}>
            {playerLabel(player)}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

export function MatchPlayers({ entry }: { entry: LoggedMatch }): ReactNode {
  const { match } = entry;
  const isPaid = usePlan() === "family";
  const canEdit = useCanEdit();
  const isLoaded = useHasLoadedUnder([match.id]);
  const rows = useRecordsUnder("stat", match.id).filter(isAppearance);
  const players = useAllPlayers();
  const lines = linesOf(
    players,
    rows.map((row) => totalsInMatch(row, match)),
  );
  const squad = hasLineUp(rows) ? squadOf(players, match.startsAt, rows) : [];
  const leftOut = squad.filter(({ id }) => !rows.some((row) => row.playerId === id));
  const edit = isPaid && canEdit && (
    <Button variant="ghost" compact icon={Pencil} onPress={opens(`/match/${match.id}/stats`)}>
      {t("players.editStats")}
    </Button>
  );
  return (
    <Section title={t("players.stats")} action={edit}>
      {isPaid && !isLoaded && <Loading />}
      {isPaid && isLoaded && lines.length === 0 && (
        <Text variant="small" color="muted">
          {t(canEdit ? "players.noMatchStats" : "players.noMatchStatsYet")}
        </Text>
      )}
      {isLoaded && lines.length > 0 && (
        <>
          <TotalsTable label={t("players.stats")} lines={lines} figures={figures} blankZeros />
          <LeftOut entry={entry} players={leftOut} />
          <GoalTally match={match} entered={lines.reduce((sum, line) => sum + line.goals, 0)} />
        </>
      )}
      {!isPaid && <UpsellCard limit="playerStats" />}
    </Section>
  );
}
