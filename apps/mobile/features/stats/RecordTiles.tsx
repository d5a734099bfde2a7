import { type Figure, matchesBehind, type TeamRecord } from "@ysr/rules";
import { type ColorName, StatStrip, StatTile } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { figureText, type RecordFigure } from "./figures";
import type { ShowMatches } from "../results/useMatchesSheet";

const colors: Partial<Record<RecordFigure, ColorName>> = {
  wins: "success",
  draws: "warning",
  losses: "danger",
};

function figureBehind(figure: RecordFigure): Figure & RecordFigure {
  return figure === "winRate" || figure === "goalDifference" ? "played" : figure;
}

interface RecordTilesProps {
  record: TeamRecord;
  show: ShowMatches;
}

export function RecordTile({
  record,
  figure,
  show,
  onNavy,
}: RecordTilesProps & { figure: RecordFigure; onNavy?: boolean }): ReactNode {
  const behind = figureBehind(figure);
  return (
    <StatTile
      label={t(`stats.figures.${figure}`)}
      value={figureText(record, figure)}
      color={onNavy ? undefined : colors[figure]}
      onNavy={onNavy}
      onPress={() => show(t(`stats.figures.${behind}`), (matches) => matchesBehind(matches, behind))}
    />
  );
}

export function RecordStrip({
  figures,
  ...tile
}: RecordTilesProps & { figures: readonly RecordFigure[] }): ReactNode {
  return (
    <StatStrip>
      {figures.map((figure) => (
        <RecordTile key={figure} figure={figure} {...tile} />
      ))}
    </StatStrip>
  );
}
