import { type Player, type PlayerFigure, type PlayerTotals } from "@ysr/rules";
import { Table, type TableColumn } from "@ysr/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { t } from "@/locales";
import { playerLabel, rosterOrder } from "../useRoster";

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

const ROOMY_WIDTH = 370;

/** All six figures fit the narrowest phone. */
const tightWidths = { appearances: 34, starts: 30, goals: 30, assists: 30, blocks: 30, minutes: 48 };

interface TotalsTableProps {
  label: string;
  lines: readonly PlayerLine[];
  figures: readonly PlayerFigure[];
}

export function TotalsTable({ label, lines, figures }: TotalsTableProps): ReactNode {
  const isTight = useWindowDimensions().width < ROOMY_WIDTH && figures.length > 4;
  const columns: TableColumn<PlayerLine>[] = [
    {
      key: "player",
      title: t("players.player"),
      width: 72,
      render: ({ player }) => playerLabel(player),
      compare: (a, b) => rosterOrder(a.player, b.player),
    },
    ...figures.map((figure): TableColumn<PlayerLine> => ({
      key: figure,
      title: t(`players.short.${figure}`),
      label: t(`players.figures.${figure}`),
      width: isTight ? tightWidths[figure] : figure === "minutes" ? 54 : 40,
      render: (line) => line[figure],
      compare: (a, b) => a[figure] - b[figure],
    })),
  ];
  return (
    <Table
      label={label}
      columns={columns}
      rows={lines}
      rowKey={(line) => line.playerId}
      onRowPress={(line) => router.push(`/player/${line.playerId}`)}
    />
  );
}
