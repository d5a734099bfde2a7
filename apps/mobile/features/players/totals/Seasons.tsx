import {
  type CareerLine,
  matchesWith,
  matchTypes,
  type PlayerFigure,
  playerFigures,
  sumOf,
} from "@ysr/rules";
import { InTurn, Section, Select, Table, type TableColumn } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { typeName } from "../../results/words";
import { shortSeasonName, useSeasonName } from "../../results/useSeasonName";
import { BarChart, MOST_BARS } from "../../charts/BarChart";
import type { ShowMatches } from "./ShootOutRecord";

const columnNames = [...matchTypes, "all"] as const;
const typeColors = { official: "accent", subOfficial: "success", practice: "outline" } as const;

type ColumnName = (typeof columnNames)[number];

interface SeasonsProps {
  seasons: readonly CareerLine[];
  total: CareerLine;
  /** Shown until another is chosen. */
  lead: PlayerFigure;
  onShow: ShowMatches;
}

function columnLabel(column: ColumnName): string {
  return column === "all" ? t("players.totals.total") : typeName(column);
}

/** One figure at a time, as seasons by match type and as a chart. */
export function Seasons({ seasons, total, lead, onShow }: SeasonsProps): ReactNode {
  const seasonName = useSeasonName();
  const [figure = lead, setFigure] = useState<PlayerFigure>();
  const figureName = t(`players.figures.${figure}`);
  const nameOf = ({ season }: CareerLine): string =>
    season === null ? t("players.totals.career") : seasonName(season);

  const columns: TableColumn<CareerLine>[] = [
    { key: "season", title: t("players.totals.season"), width: 80, render: nameOf },
    ...columnNames.map((column): TableColumn<CareerLine> => ({
      key: column,
      title: column === "all" ? columnLabel(column) : t(`players.totals.types.${column}`),
      label: columnLabel(column),
      width: column === "subOfficial" ? 56 : 47,
      render: (line) => sumOf(line[column], figure),
      action(line) {
        const value = sumOf(line[column], figure);
        if (value === 0) return undefined;
        const title = [figureName, nameOf(line), columnLabel(column)].join(", ");
        return {
          label: `${title}: ${value}`,
          onPress: () => onShow(title, matchesWith(line[column], figure)),
        };
      },
    })),
  ];
  const bars = seasons
    .slice(0, MOST_BARS)
    .reverse()
    .map((line) => ({
      name: nameOf(line),
      shortName: shortSeasonName(line.season ?? 0),
      onPress: () => onShow(`${figureName}, ${nameOf(line)}`, matchesWith(line.all, figure)),
      values: matchTypes.map((type) => sumOf(line[type], figure)),
    }));

  return (
    <Section title={t("players.totals.bySeason")} description={t("players.totals.bySeasonHint")}>
      <Select
        label={t("players.totals.figure")}
        hideLabel
        value={figure}
        options={playerFigures.map((value) => ({ value, label: t(`players.figures.${value}`) }))}
        onChange={setFigure}
      />
      <Table label={t("players.totals.bySeason")} columns={columns} rows={seasons} total={total} />
      {seasons.length > 1 && (
        <InTurn>
          <BarChart
            label={t("players.totals.chart", { figure: figureName })}
            series={matchTypes.map((type) => ({ label: typeName(type), color: typeColors[type] }))}
            bars={bars}
          />
        </InTurn>
      )}
    </Section>
  );
}
