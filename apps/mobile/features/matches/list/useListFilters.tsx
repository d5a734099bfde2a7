import type { MatchType } from "@ysr/rules";
import { Chip, IconButton, Row, SearchField } from "@ysr/ui";
import Search from "lucide-react-native/icons/search";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Video from "lucide-react-native/icons/video";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { CompetitionFilter, SeasonFilter, TypeFilter } from "../../results/filters";

export interface Criteria {
  type?: MatchType | undefined;
  year?: number | undefined;
  competition?: string | undefined;
  query: string;
  onlyWithVideos: boolean;
}

const everything: Criteria = { query: "", onlyWithVideos: false };

interface ListFilters {
  criteria: Criteria;
  clear: () => void;
  /** The search field or the rarer filters are unfolded. */
  isOpen: boolean;
  /** For the screen's header. */
  icons: ReactNode;
  /** For its toolbar. */
  fields: ReactNode;
}

/** Search and the rarer filters fold behind two icons. Whatever is on stays in sight, so no match hides unexplained. */
export function useListFilters(): ListFilters {
  const [criteria, setCriteria] = useState(everything);
  const [isSearching, setSearching] = useState(false);
  const [isUnfolded, setUnfolded] = useState(false);
  const { type, year, competition, query, onlyWithVideos } = criteria;
  const change = (part: Partial<Criteria>): void => setCriteria({ ...criteria, ...part });
  const total = [year !== undefined, competition !== undefined, onlyWithVideos].filter(Boolean).length;

  function toggleSearch(): void {
    if (query !== "") change({ query: "" });
    setSearching(!isSearching);
  }

  const icons = (
    <>
      <IconButton
        icon={Search}
        label={t("common.search")}
        variant={isSearching ? "accent" : "plain"}
        aria-expanded={isSearching}
        onPress={toggleSearch}
      />
      <IconButton
        icon={SlidersHorizontal}
        label={total > 0 ? t("matchDay.filtersOn", { total }) : t("matchDay.filters")}
        variant={isUnfolded || total > 0 ? "accent" : "plain"}
        aria-expanded={isUnfolded}
        onPress={() => setUnfolded(!isUnfolded)}
      />
    </>
  );
  const fields = (
    <>
      {isSearching && (
        <SearchField
          autoFocus
          label={t("matches.list.search")}
          value={query}
          onChange={(typed) => change({ query: typed })}
        />
      )}
      <TypeFilter value={type} onChange={(chosen) => change({ type: chosen })} />
      {(isUnfolded || total > 0) && (
        <Row gap="sm" flexWrap="wrap">
          {(isUnfolded || year !== undefined) && (
            <SeasonFilter pill value={year} onChange={(chosen) => change({ year: chosen })} />
          )}
          {(isUnfolded || competition !== undefined) && (
            <CompetitionFilter
              pill
              value={competition}
              onChange={(chosen) => change({ competition: chosen })}
            />
          )}
          {(isUnfolded || onlyWithVideos) && (
            <Chip
              flexGrow={1}
              icon={Video}
              selected={onlyWithVideos}
              onPress={() => change({ onlyWithVideos: !onlyWithVideos })}
            >
              {t("matches.list.withVideos")}
            </Chip>
          )}
        </Row>
      )}
    </>
  );
  return { criteria, clear: () => setCriteria(everything), isOpen: isSearching || isUnfolded, icons, fields };
}
