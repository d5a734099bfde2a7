import type { TeamRecord } from "@ysr/rules";
import { type ColorName, StatStrip, StatTile } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { figureText, type RecordFigure, showFigure } from "./figures";
import type { ShowMatches } from "../results/useMatchesSheet";

const colors: Partial<Record<RecordFigure, ColorName>> = {
  wins: "success",
  draws: "warning",
  losses: "danger",
};

interface RecordTilesProps {
  record: TeamRecord;
  show: ShowMatches;
}

export function RecordTile({ record, figure, show }: RecordTilesProps & { figure: RecordFigure }): ReactNode {
  return (
    <StatTile
      label={t(`stats.figures.${figure}`)}
      value={figureText(record, figure)}
      color={colors[figure]}
      onPress={() => showFigure(show, figure)}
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
