import { useTeam } from "@ysr/client";
import {
  isPlayed,
  type LoggedMatch,
  matchTypes,
  monthOf,
  monthsOfSeason,
  recordsBy,
  seasonLabel,
  seasonsIn,
} from "@ysr/rules";
import { Button, Section } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { formatDay } from "../common/dates";
import { typeName } from "../results/words";
import { BarChart } from "../charts/BarChart";
import { RecordTable } from "./RecordTable";
import type { StatsPartProps } from "../results/useMatchesSheet";

interface SplitTableProps<Key> extends StatsPartProps {
  label: string;
  heading: string;
  keys: readonly Key[];
  keyOf: (entry: LoggedMatch) => Key;
  nameOf: (key: Key) => string;
}

function SplitTable<Key>({ matches, show, keys, keyOf, nameOf, ...table }: SplitTableProps<Key>): ReactNode {
  return (
    <RecordTable
      {...table}
      rows={recordsBy(matches, keys, keyOf).filter((row) => row.played > 0)}
      nameOf={({ key }) => nameOf(key)}
      onRowPress={({ key }) =>
        show(nameOf(key), (all) => all.filter((entry) => isPlayed(entry) && keyOf(entry) === key))
      }
    />
  );
}

export function ByType(props: StatsPartProps): ReactNode {
  return (
    <Section title={t("stats.byType")}>
      <SplitTable
        {...props}
        label={t("stats.byType")}
        heading={t("matches.type")}
        keys={matchTypes}
        keyOf={(entry) => entry.match.type}
        nameOf={typeName}
      />
    </Section>
  );
}

export function BySeason(props: StatsPartProps): ReactNode {
  const { seasonStartMonth } = useTeam();
  return (
    <Section title={t("stats.bySeason")}>
      <SplitTable
        {...props}
        label={t("stats.bySeason")}
        heading={t("matches.season")}
        keys={seasonsIn(props.matches)}
        keyOf={(entry) => entry.season}
        nameOf={(season) => seasonLabel(season, seasonStartMonth)}
      />
    </Section>
  );
}

function monthName(month: number, style: "month" | "shortMonth" = "month"): string {
  return formatDay(`2000-${String(month).padStart(2, "0")}-01`, style);
}

export function ByMonth(props: StatsPartProps): ReactNode {
  const { matches } = props;
  const months = monthsOfSeason(useTeam().seasonStartMonth);
  const [asTable, setAsTable] = useState(false);
  const title = t("stats.months.title");
  const spansSeasons = seasonsIn(matches.filter(isPlayed)).length > 1;
  const toggle = (
    <Button variant="ghost" compact onPress={() => setAsTable(!asTable)}>
      {t(asTable ? "stats.months.showChart" : "stats.months.showTable")}
    </Button>
  );
  return (
    <Section
      title={title}
      description={spansSeasons ? t("stats.months.allSeasons") : undefined}
      action={toggle}
    >
      {asTable ? (
        <SplitTable
          {...props}
          label={title}
          heading={t("stats.months.month")}
          keys={months}
          keyOf={monthOf}
          nameOf={monthName}
        />
      ) : (
        <BarChart
          label={title}
          series={[
            { label: t("stats.figures.wins"), color: "success" },
            { label: t("stats.figures.draws"), color: "outline" },
            { label: t("stats.figures.losses"), color: "danger" },
          ]}
          bars={recordsBy(matches, months, monthOf).map(({ key, wins, draws, losses }) => ({
            label: monthName(key, "shortMonth"),
            name: monthName(key),
            values: [wins, draws, losses],
          }))}
        />
      )}
    </Section>
  );
}
