import type { MatchType } from "@ysr/rules";
import { Chip, Column, Row, SearchField } from "@ysr/ui";
import Video from "lucide-react-native/icons/video";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { SeasonFilter, TypeFilter } from "../../results/filters";

export interface Criteria {
  type?: MatchType | undefined;
  year?: number | undefined;
  query: string;
  onlyWithVideos: boolean;
}

export const everything: Criteria = { query: "", onlyWithVideos: false };

export function ListFilters({
  value,
  onChange,
}: {
  value: Criteria;
  onChange: (value: Criteria) => void;
}): ReactNode {
  const change = (part: Partial<Criteria>): void => onChange({ ...value, ...part });
  return (
    <>
      <SearchField
        label={t("matches.list.search")}
        value={value.query}
        onChange={(query) => change({ query })}
      />
      <TypeFilter value={value.type} onChange={(type) => change({ type })} />
      <Row gap="sm">
        <Column flex={1}>
          <SeasonFilter value={value.year} onChange={(year) => change({ year })} />
        </Column>
        <Chip
          icon={Video}
          selected={value.onlyWithVideos}
          onPress={() => change({ onlyWithVideos: !value.onlyWithVideos })}
        >
          {t("matches.list.withVideos")}
        </Chip>
      </Row>
    </>
  );
}
