import { useCanEdit, usePlan, useTeam } from "@ysr/client";
import { type LoggedMatch, playerFigures } from "@ysr/rules";
import { Button, Column, EmptyState, Loading, SegmentedControl, Text } from "@ysr/ui";
import Download from "lucide-react-native/icons/download";
import Shirt from "lucide-react-native/icons/shirt";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import type { CsvRow } from "../common/csv";
import { ExportSheet } from "../common/ExportSheet";
import { UpsellCard } from "../plan/UpsellCard";
import { useAllPlayers } from "../roster/useRoster";
import { Leaders } from "./totals/Leaders";
import { PlayingShares } from "./totals/PlayingShares";
import { linesOf, type PlayerLine, TotalsTable } from "./totals/TotalsTable";
import { usePlayerTotals } from "./totals/usePlayerTotals";

const views = ["table", "playingTime"] as const;

function tableOf(lines: readonly PlayerLine[]): CsvRow[] {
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
  return [headings, ...rows];
}

/** Each player's figures in `matches`, which the Stats tab has filtered. */
export function PlayerStats({ matches }: { matches: readonly LoggedMatch[] }): ReactNode {
  const team = useTeam();
  const isPaid = usePlan() === "family";
  const canEdit = useCanEdit();
  const players = useAllPlayers();
  const [view, setView] = useState<(typeof views)[number]>("table");
  const [isExporting, setExporting] = useState(false);
  const totals = usePlayerTotals(matches);
  const lines = linesOf(players, totals ?? []);

  if (lines.length === 0) {
    if (!isPaid) return <UpsellCard limit="playerStats" />;
    if (!totals) return <Loading />;
    const hint = canEdit ? t("players.totals.noneHint") : undefined;
    return <EmptyState icon={Shirt} title={t("players.totals.noneFiltered")} message={hint} />;
  }
  return (
    <Column gap="md">
      <Leaders lines={lines} />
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
        <PlayingShares players={players} lines={lines} matches={matches} />
      )}
      <Button variant="outline" compact icon={Download} onPress={() => setExporting(true)}>
        {t("players.totals.export")}
      </Button>
      {isExporting && (
        <ExportSheet
          fileName={`${team.name} ${t("players.totals.title")}`}
          makeRows={() => tableOf(lines)}
          onClose={() => setExporting(false)}
        />
      )}
      {!isPaid && <UpsellCard limit="playerStats" />}
    </Column>
  );
}
