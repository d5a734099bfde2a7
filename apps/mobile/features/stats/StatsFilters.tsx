import { type MatchFilter, nameKey } from "@ysr/rules";
import { Column, Row, Select } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { SeasonFilter, TypeFilter } from "../results/filters";

interface StatsFiltersProps {
  filter: MatchFilter;
  names: ReadonlyMap<string, string>;
  onChange: (filter: MatchFilter) => void;
}

export function StatsFilters({ filter, names, onChange }: StatsFiltersProps): ReactNode {
  // The chosen opponent stays on offer when someone renames it or deletes its last match.
  const chosen = filter.opponent && (names.get(nameKey(filter.opponent)) ?? filter.opponent);
  const opponents = new Set([...names.values(), ...(chosen ? [chosen] : [])]);
  return (
    <>
      <TypeFilter value={filter.type} onChange={(type) => onChange({ ...filter, type })} />
      <Row gap="sm" alignItems="stretch">
        <Column flex={1.15}>
          <Select
            label={t("stats.opponent")}
            hideLabel
            value={chosen}
            options={[
              { value: undefined, label: t("stats.allOpponents") },
              ...Array.from(opponents, (name) => ({ value: name, label: name })),
            ]}
            onChange={(opponent) => onChange({ ...filter, opponent })}
          />
        </Column>
        <Column flex={1}>
          <SeasonFilter value={filter.year} onChange={(year) => onChange({ ...filter, year })} />
        </Column>
      </Row>
    </>
  );
}
