import { useTeam } from "@ysr/client";
import {
  type CareerLine,
  matchesWith,
  matchTypes,
  type PlayerFigure,
  playerFigures,
  seasonLabel,
  sumOf,
} from "@ysr/rules";
import { InTurn, Section, Select, Table, type TableColumn } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { typeName } from "../../results/words";
import { BarChart } from "../../charts/BarChart";
import type { ShowMatches } from "./ShootOutRecord";

const CHARTED_SEASONS = 12;
const columnNames = [...matchTypes, "all"] as const;
const typeColors = { official: "accent", subOfficial: "success", practice: "outline" } as const;

type ColumnName = (typeof columnNames)[number];

interface SeasonsProps {
  seasons: readonly CareerLine[];
  total: CareerLine;
  onShow: ShowMatches;
}

function columnLabel(column: ColumnName): string {
  return column === "all" ? t("players.totals.total") : typeName(column);
}

/** One figure at a time, as seasons by match type and as a chart. */
export function Seasons({ seasons, total, onShow }: SeasonsProps): ReactNode {
  const { seasonStartMonth } = useTeam();
  const [figure, setFigure] = useState<PlayerFigure>("goals");
  const figureName = t(`players.figures.${figure}`);
  const nameOf = ({ season }: CareerLine): string =>
    season === null ? t("players.totals.career") : seasonLabel(season, seasonStartMonth);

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
    .slice(0, CHARTED_SEASONS)
    .reverse()
    .map((line) => ({
      label: seasons.length > 4 ? `’${String(line.season).slice(2)}` : nameOf(line),
      name: nameOf(line),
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
      <InTurn>
        <BarChart
          label={t("players.totals.chart", { figure: figureName })}
          series={matchTypes.map((type) => ({ label: typeName(type), color: typeColors[type] }))}
          bars={bars}
        />
      </InTurn>
    </Section>
  );
}
