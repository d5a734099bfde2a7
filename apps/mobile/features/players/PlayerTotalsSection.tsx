import { useMatchLog, usePlan, useTable, useTeam } from "@ysr/client";
import { type LoggedMatch, minutesWithLineUp, playerFigures, playerTotaller } from "@ysr/rules";
import { Button, Loading, Section, SegmentedControl, Text } from "@ysr/ui";
import Download from "lucide-react-native/icons/download";
import { type ReactNode, useMemo, useState } from "react";
import { t } from "@/locales";
import { toastError } from "../common/errors";
import { useWarmUp } from "../common/useWarmUp";
import { useNow } from "../common/useNow";
import { UpsellCard } from "../plan/UpsellCard";
import { shareCsv } from "../common/csv";
import { PlayingShares } from "./totals/PlayingShares";
import { linesOf, type PlayerLine, TotalsTable } from "./totals/TotalsTable";
import { useAllPlayers } from "../roster/useRoster";

const views = ["table", "playingTime"] as const;

function shareTotals(teamName: string, lines: readonly PlayerLine[]): Promise<void> {
  const headings = [
    t("players.form.number"),
    t("players.form.name"),
    t("players.form.position"),
    ...playerFigures.map((figure) => t(`players.figures.${figure}`)),
  ];
  const rows = lines.map(({ player, ...totals }) => [
    player.number,
    player.name,
    player.position,
    ...playerFigures.map((figure) => totals[figure]),
  ]);
  return shareCsv(`${teamName} ${t("players.totals.title")}`, [headings, ...rows]);
}

/** Each player's figures in `matches`, which the Stats tab has filtered. */
export function PlayerTotalsSection({ matches }: { matches: readonly LoggedMatch[] }): ReactNode {
  const team = useTeam();
  const isPaid = usePlan() === "family";
  const players = useAllPlayers();
  const stats = useTable("stat");
  const { under } = stats;
  const now = useNow();
  const [view, setView] = useState<(typeof views)[number]>("table");
  const [playerTotals] = useState(playerTotaller);
  const loaded =
    useWarmUp(useMatchLog(), (turn) => playerTotals(turn, under, now), stats.loaded) && stats.loaded;
  const lines = useMemo(
    () => (loaded ? linesOf(players, playerTotals(matches, under, now)) : []),
    [loaded, players, playerTotals, matches, under, now],
  );

  return (
    <Section title={t("players.totals.title")}>
      {isPaid && !loaded && <Loading />}
      {isPaid && loaded && lines.length === 0 && (
        <Text variant="small" color="muted">
          {t("players.totals.noneFiltered")}
        </Text>
      )}
      {lines.length > 0 && (
        <>
          <SegmentedControl
            label={t("players.totals.view")}
            hideLabel
            value={view}
            options={views.map((value) => ({ value, label: t(`players.totals.${value}`) }))}
            onChange={setView}
          />
          {view === "table" ? (
            <>
              <TotalsTable label={t("players.totals.title")} lines={lines} figures={playerFigures} />
              <Text variant="caption" color="muted">
                {t("players.totals.legend")}
              </Text>
            </>
          ) : (
            <PlayingShares
              players={players}
              lines={lines}
              available={minutesWithLineUp(matches, under, now)}
            />
          )}
          <Button
            variant="outline"
            compact
            icon={Download}
            onPress={() => shareTotals(team.name, lines).catch(toastError)}
          >
            {t("players.totals.export")}
          </Button>
        </>
      )}
      {!isPaid && <UpsellCard limit="playerStats" />}
    </Section>
  );
}
