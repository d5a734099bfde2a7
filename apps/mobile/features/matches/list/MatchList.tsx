import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useMatchLog, useSyncMarks } from "@ysr/client";
import { matchTest } from "@ysr/rules";
import { Button, Heading, listPadding } from "@ysr/ui";
import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { t } from "@/locales";
import { formatDay } from "../../common/dates";
import { useMatchSearch } from "../../videos/search";
import { useNow } from "../../common/useNow";
import type { Criteria } from "./ListFilters";
import { MatchRow } from "./MatchRow";
import { type ListItem, listItems } from "./rows";

interface MatchListProps {
  criteria: Criteria;
  /** Shown when no match fits. */
  empty: ReactElement;
}

// FlashList lays out every item that it is given, so it gets more as the end comes near.
const FIRST_ROWS = 60;

const keyOf = (item: ListItem): string => item.key;
const kindOf = (item: ListItem): string => item.kind;
// By default the list would hold still and leave a newly added match out of sight above it.
const showsNewRows = { disabled: true };

export function MatchList({ criteria, empty }: MatchListProps): ReactNode {
  const log = useMatchLog();
  const now = useNow();
  const marks = useSyncMarks();
  const { isFound, lineOf } = useMatchSearch(criteria.query, criteria.onlyWithVideos);
  const [allFixtures, setAllFixtures] = useState(false);
  const [scrolled, setScrolled] = useState({ criteria, rows: FIRST_ROWS });
  const rows = scrolled.criteria === criteria ? scrolled.rows : FIRST_ROWS;
  const { items, hasMore } = useMemo(() => {
    const passes = matchTest(criteria);
    return listItems(log, (entry) => passes(entry) && isFound(entry), { now, allFixtures, rows });
  }, [log, criteria, isFound, now, allFixtures, rows]);
  // New criteria first redraw only the rows in the window, and then those ready for a scroll.
  const drawDistance = useDeferredValue<Criteria | null>(criteria, null) === criteria ? 250 : 0;
  const list = useRef<FlashListRef<ListItem>>(null);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [criteria]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.kind === "match") {
      return (
        <MatchRow
          entry={item.entry}
          upcoming={item.upcoming}
          mark={marks.get(item.key)}
          found={lineOf(item.entry)}
        />
      );
    }
    if (item.kind === "allUpcoming") {
      return (
        <Button variant="ghost" compact onPress={() => setAllFixtures(true)}>
          {t("matches.list.allUpcoming", { count: item.count })}
        </Button>
      );
    }
    return (
      <Heading variant="label" color="muted" paddingTop="xs" paddingBottom="sm">
        {item.kind === "month" ? formatDay(item.day, "monthAndYear") : t("matches.upcoming")}
      </Heading>
    );
  }
  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={kindOf}
      contentContainerStyle={listPadding}
      maintainVisibleContentPosition={showsNewRows}
      onEndReached={hasMore ? () => setScrolled({ criteria, rows: 2 * rows }) : undefined}
      drawDistance={drawDistance}
      onEndReachedThreshold={4}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
    />
  );
}
