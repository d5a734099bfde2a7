import { type Player, type PlayerFigure, type PlayerTotals } from "@ysr/rules";
import { Table, type TableColumn } from "@ysr/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { playerLabel, rosterOrder } from "../../roster/useRoster";

export interface PlayerLine extends PlayerTotals {
  player: Player;
}

/** In the order of `players`. */
export function linesOf(players: readonly Player[], totals: readonly PlayerTotals[]): PlayerLine[] {
  const byPlayer = new Map(totals.map((line) => [line.playerId, line]));
  return players.flatMap((player) => {
    const line = byPlayer.get(player.id);
    return line ? [{ ...line, player }] : [];
  });
}

/** Japanese has no short form of "assists" or "blocks", and each of its characters is 12 wide. */
function headingWidth(title: string): number {
  return title.length > 3 ? 12 * title.length + 6 : 0;
}

interface TotalsTableProps {
  label: string;
  lines: readonly PlayerLine[];
  figures: readonly PlayerFigure[];
  /** For one match, where most figures are 0 and would hide the few that are not. */
  blankZeros?: boolean;
}

export function TotalsTable({ label, lines, figures, blankZeros }: TotalsTableProps): ReactNode {
  const columns: TableColumn<PlayerLine>[] = [
    {
      key: "player",
      title: t("players.player"),
      width: 72,
      render: ({ player }) => playerLabel(player),
      look: { fontSize: 13, numberOfLines: 2 },
      compare: (a, b) => rosterOrder(a.player, b.player),
    },
    ...figures.map((figure): TableColumn<PlayerLine> => ({
      key: figure,
      title: t(`players.short.${figure}`),
      label: t(`players.figures.${figure}`),
      width: Math.max(figures.length > 4 ? 31 : 44, headingWidth(t(`players.short.${figure}`))),
      render: (line) => (blankZeros && line[figure] === 0 ? "" : line[figure]),
      compare: (a, b) => a[figure] - b[figure],
    })),
  ];
  return (
    <Table
      label={label}
      columns={columns}
      rows={lines}
      onRowPress={(line) => router.push(`/player/${line.playerId}`)}
    />
  );
}
