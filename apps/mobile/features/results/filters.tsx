import { useMatchLog } from "@ysr/client";
import { competitionNames, type MatchType, matchTypes, nameKey, seasonsIn } from "@ysr/rules";
import { type Option, SegmentedControl, Select } from "@ysr/ui";
import { type ReactNode, useMemo } from "react";
import { t } from "@/locales";
import { useSeasonName } from "./useSeasonName";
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

interface SelectFilterProps<Value> extends FilterProps<Value> {
  pill?: boolean;
}

export function SeasonFilter({ value, ...select }: SelectFilterProps<number>): ReactNode {
  const log = useMatchLog();
  const seasonName = useSeasonName();
  const played = useMemo(() => seasonsIn(log), [log]);
  // The chosen season stays on offer after its last match is deleted.
  const seasons = value === undefined || played.includes(value) ? played : [value, ...played];
  const options = [
    { value: undefined, label: t("matches.allSeasons") },
    ...seasons.map((season) => ({ value: season, label: seasonName(season) })),
  ];
  return <Select label={t("matches.season")} hideLabel {...{ options, value }} {...select} />;
}

interface NameFilterProps extends SelectFilterProps<string> {
  label: string;
  allLabel: string;
  /** Each spelling, by its key. */
  names: ReadonlyMap<string, string>;
}

export function NameFilter({ names, allLabel, value, ...select }: NameFilterProps): ReactNode {
  // The chosen name stays on offer when someone changes it or deletes its last match.
  const chosen = value && (names.get(nameKey(value)) ?? value);
  const offered = new Set([...names.values(), ...(chosen ? [chosen] : [])]);
  const options = [
    { value: undefined, label: allLabel },
    ...Array.from(offered, (name) => ({ value: name, label: name })),
  ];
  return <Select hideLabel value={chosen} options={options} {...select} />;
}

/** Draws nothing for a team that names no competitions. */
export function CompetitionFilter(props: SelectFilterProps<string>): ReactNode {
  const log = useMatchLog();
  const names = useMemo(() => competitionNames(log), [log]);
  if (names.size === 0 && props.value === undefined) return null;
  return (
    <NameFilter
      label={t("matches.competition")}
      allLabel={t("stats.allCompetitions")}
      names={names}
      {...props}
    />
  );
}
