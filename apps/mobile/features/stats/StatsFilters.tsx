import type { MatchFilter } from "@ysr/rules";
import { Column, Row } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { CompetitionFilter, NameFilter, SeasonFilter, TypeFilter } from "../results/filters";

interface StatsFiltersProps {
  filter: MatchFilter;
  names: ReadonlyMap<string, string>;
  onChange: (filter: MatchFilter) => void;
}

export function StatsFilters({ filter, names, onChange }: StatsFiltersProps): ReactNode {
  const change = (part: MatchFilter): void => onChange({ ...filter, ...part });
  return (
    <Column gap="sm">
      <TypeFilter value={filter.type} onChange={(type) => change({ type })} />
      <Row gap={6} flexWrap="wrap">
        <SeasonFilter pill value={filter.year} onChange={(year) => change({ year })} />
        <CompetitionFilter
          pill
          value={filter.competition}
          onChange={(competition) => change({ competition })}
        />
        <NameFilter
          pill
          label={t("stats.opponent")}
          allLabel={t("stats.allOpponents")}
          names={names}
          value={filter.opponent}
          onChange={(opponent) => change({ opponent })}
        />
      </Row>
    </Column>
  );
}
