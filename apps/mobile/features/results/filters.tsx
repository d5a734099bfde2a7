import { useMatchLog, useTeam } from "@ysr/client";
import { type MatchType, matchTypes, seasonLabel, seasonsIn } from "@ysr/rules";
import { type Option, SegmentedControl, Select } from "@ysr/ui";
import { type ReactNode, useMemo } from "react";
import { t } from "@/locales";
import { typeName } from "./words";

/** `undefined` stands for all, as in a `MatchFilter`. */
interface FilterProps<Value> {
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function typeOptions(): Option<MatchType>[] {
  return matchTypes.map((type) => ({ value: type, label: typeName(type) }));
}

export function TypeFilter(props: FilterProps<MatchType>): ReactNode {
  const options = [{ value: undefined, label: t("common.all") }, ...typeOptions()];
  return <SegmentedControl label={t("matches.type")} hideLabel options={options} {...props} />;
}

export function SeasonFilter({ value, onChange }: FilterProps<number>): ReactNode {
  const log = useMatchLog();
  const { seasonStartMonth } = useTeam();
  const played = useMemo(() => seasonsIn(log), [log]);
  // The chosen season stays on offer after its last match is deleted.
  const seasons = value === undefined || played.includes(value) ? played : [value, ...played];
  const options = [
    { value: undefined, label: t("matches.allSeasons") },
    ...seasons.map((season) => ({ value: season, label: seasonLabel(season, seasonStartMonth) })),
  ];
  return <Select label={t("matches.season")} hideLabel {...{ options, value, onChange }} />;
}
