import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useLiveMatchIds, useMatchLog, useSyncMarks, useTeam } from "@ysr/client";
import { matchTest, toWallTime } from "@ysr/rules";
import { listPadding } from "@ysr/ui";
import {
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { useMatchSearch } from "../../videos/search";
import { useNow } from "../../common/useNow";
import { ListEntry } from "./ListEntry";
import { type ListItem, listItems } from "./rows";
import type { Criteria } from "./useListFilters";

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

// Each batch of the first drawing is measured, so a window of rows comes in one.
const firstBatch = { initialDrawBatchSize: 10 };

export function MatchList({ criteria, empty }: MatchListProps): ReactNode {
  const log = useMatchLog();
  const now = useNow();
  const today = toWallTime(now, useTeam().timeZone).day;
  const liveIds = useLiveMatchIds(now);
  const marks = useSyncMarks();
  const { isFound, lineOf } = useMatchSearch(criteria.query, criteria.onlyWithVideos);
  const [isUnfolded, setUnfolded] = useState(false);
  const isSeeking = criteria.query.trim() !== "" || criteria.competition !== undefined;
  const allFixtures = isUnfolded || isSeeking;
  const [scrolled, setScrolled] = useState({ criteria, rows: FIRST_ROWS });
  const rows = scrolled.criteria === criteria ? scrolled.rows : FIRST_ROWS;
  const { items, hasMore } = useMemo(() => {
    const passes = matchTest(criteria);
    return listItems(log, (entry) => passes(entry) && isFound(entry), {
      now,
      today,
      allFixtures,
      liveIds,
      rows,
    });
  }, [log, criteria, isFound, now, today, allFixtures, liveIds, rows]);
  // New criteria first redraw only the rows in the window, and then those ready for a scroll.
  const drawDistance = useDeferredValue<Criteria | null>(criteria, null) === criteria ? 250 : 0;
  const list = useRef<FlashListRef<ListItem>>(null);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [criteria]);

  const fold = isSeeking ? undefined : { isOpen: isUnfolded, toggle: () => setUnfolded(!isUnfolded) };
  const renderItem = ({ item }: { item: ListItem }): ReactElement => (
    <ListEntry {...{ item, today, marks, lineOf, fold }} />
  );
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
      overrideProps={firstBatch}
      onEndReachedThreshold={4}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
    />
  );
}
