import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useSyncMarks } from "@ysr/client";
import { Button, Heading, listPadding } from "@ysr/ui";
import { type ReactElement, type ReactNode, useLayoutEffect, useMemo, useRef, useState } from "react";
import { t } from "@/locales";
import { formatDay } from "../../common/dates";
import type { MatchSearch } from "../../videos/search";
import { useNow } from "../useNow";
import { MatchRow } from "./MatchRow";
import { type ListItem, listItems } from "./rows";

interface MatchListProps extends MatchSearch {
  /** The list returns to its top when this changes. */
  criteria: object;
}

const keyOf = (item: ListItem): string => item.key;
const kindOf = (item: ListItem): string => item.kind;
// By default the list would hold still and leave a newly added match out of sight above it.
const showsNewRows = { disabled: true };

export function MatchList({ entries, lineOf, criteria }: MatchListProps): ReactNode {
  const now = useNow();
  const marks = useSyncMarks();
  const [allFixtures, setAllFixtures] = useState(false);
  const items = useMemo(() => listItems(entries, now, allFixtures), [entries, now, allFixtures]);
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
      keyboardShouldPersistTaps="handled"
    />
  );
}
