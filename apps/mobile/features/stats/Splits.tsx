import {
  type HomeOrAway,
  homeOrAwayValues,
  isPlayed,
  type MatchType,
  matchTypes,
  recordsBy,
} from "@ysr/rules";
import { Section } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import type { StatsPartProps } from "../results/useMatchesSheet";
import { homeOrAwayName, typeName } from "../results/words";
import { RecordTable } from "./RecordTable";
import { showPart, type Split } from "./split";

interface SplitTableProps<Key> extends StatsPartProps {
  split: Split<Key>;
  nameWidth?: number;
}

export function SplitTable<Key>({ matches, show, split, nameWidth }: SplitTableProps<Key>): ReactNode {
  return (
    <RecordTable
      label={split.title}
      heading={split.heading}
      nameWidth={nameWidth}
      rows={recordsBy(matches, split.keys, split.keyOf).filter((row) => row.played > 0)}
      nameOf={({ key }) => split.nameOf(key)}
      onRowPress={({ key }) => showPart(show, split, key)}
    />
  );
}

export function ByType(props: StatsPartProps): ReactNode {
  const split: Split<MatchType> = {
    title: t("stats.byType"),
    heading: t("matches.type"),
    keys: matchTypes,
    keyOf: (entry) => entry.match.type,
    nameOf: typeName,
  };
  return (
    <Section title={split.title}>
      <SplitTable {...props} split={split} />
    </Section>
  );
}

export function HomeAndAway(props: StatsPartProps): ReactNode {
  if (!props.matches.some((entry) => isPlayed(entry) && entry.match.homeOrAway)) return null;
  const split: Split<HomeOrAway | null> = {
    title: t("stats.homeAndAway.title"),
    heading: t("stats.homeAndAway.where"),
    keys: [...homeOrAwayValues, null],
    keyOf: (entry) => entry.match.homeOrAway,
    nameOf: (side) => (side ? homeOrAwayName(side) : t("stats.homeAndAway.neither")),
  };
  return (
    <Section title={split.title}>
      <SplitTable {...props} split={split} nameWidth={68} />
    </Section>
  );
}
