import { useTeam } from "@ysr/client";
import { isPlayed, monthOf, monthsOfSeason, recordsBy, seasonsIn } from "@ysr/rules";
import { Button, InTurn, Section } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { BarChart, MOST_BARS } from "../charts/BarChart";
import { formatDay } from "../common/dates";
import type { StatsPartProps } from "../results/useMatchesSheet";
import { shortSeasonName, useSeasonName } from "../results/useSeasonName";
import { outcomeFigures } from "./figures";
import { showPart, type Split } from "./split";
import { SplitTable } from "./Splits";

interface Timeline extends Split<number> {
  shortNameOf: (key: number) => string;
}

function monthName(month: number, style: "month" | "shortMonth" = "month"): string {
  return formatDay(`2000-${String(month).padStart(2, "0")}-01`, style);
}

function byMonth(seasonStartMonth: number): Timeline {
  return {
    title: t("stats.chart.byMonth"),
    heading: t("stats.chart.month"),
    keys: monthsOfSeason(seasonStartMonth),
    keyOf: monthOf,
    nameOf: monthName,
    shortNameOf: (month) => monthName(month, "shortMonth"),
  };
}

function bySeason(newestFirst: readonly number[], nameOf: (season: number) => string): Timeline {
  return {
    title: t("stats.chart.bySeason"),
    heading: t("matches.season"),
    keys: [...newestFirst].reverse(),
    keyOf: (entry) => entry.season,
    nameOf,
    shortNameOf: shortSeasonName,
  };
}

function Chart({ matches, show, split }: StatsPartProps & { split: Timeline }): ReactNode {
  return (
    <BarChart
      label={split.title}
      series={outcomeFigures.map(({ figure, color }) => ({ label: t(`stats.figures.${figure}`), color }))}
      bars={recordsBy(matches, split.keys.slice(-MOST_BARS), split.keyOf).map((record) => ({
        name: split.nameOf(record.key),
        shortName: split.shortNameOf(record.key),
        values: outcomeFigures.map(({ figure }) => record[figure]),
        onPress: () => showPart(show, split, record.key),
      }))}
    />
  );
}

/** By season when the results span several, and otherwise by month. */
export function ResultsChart({ matches, show }: StatsPartProps): ReactNode {
  const { seasonStartMonth } = useTeam();
  const seasonName = useSeasonName();
  const [asTable, setAsTable] = useState(false);
  const seasons = seasonsIn(matches.filter(isPlayed));
  const split = seasons.length > 1 ? bySeason(seasons, seasonName) : byMonth(seasonStartMonth);
  const toggle = (
    <Button variant="ghost" compact onPress={() => setAsTable(!asTable)}>
      {t(asTable ? "stats.chart.showChart" : "stats.chart.showTable")}
    </Button>
  );
  return (
    <Section title={split.title} action={toggle}>
      {asTable ? (
        <SplitTable matches={matches} show={show} split={split} />
      ) : (
        <InTurn>
          <Chart matches={matches} show={show} split={split} />
        </InTurn>
      )}
    </Section>
  );
}
