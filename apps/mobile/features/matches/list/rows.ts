import { isUpcoming, type LoggedMatch } from "@ysr/rules";

export type ListItem =
  | { kind: "upcoming"; key: string }
  | { kind: "allUpcoming"; key: string; count: number }
  | { kind: "month"; key: string; day: string }
  | { kind: "match"; key: string; entry: LoggedMatch; upcoming: boolean };

const FIXTURES_AT_FIRST = 2;

function fixtureItems(soonestFirst: readonly LoggedMatch[], showAll: boolean): ListItem[] {
  if (soonestFirst.length === 0) return [];
  const shown = showAll ? soonestFirst : soonestFirst.slice(0, FIXTURES_AT_FIRST);
  const items: ListItem[] = [{ kind: "upcoming", key: "upcoming" }];
  for (const entry of shown) items.push({ kind: "match", key: entry.match.id, entry, upcoming: true });
  if (shown.length < soonestFirst.length)
    items.push({ kind: "allUpcoming", key: "all", count: soonestFirst.length });
  return items;
}

interface Extent {
  now: number;
  allFixtures: boolean;
  /** How many rows of past matches to give. The log is read no further than they need. */
  rows: number;
}

/** The next fixtures, then the matches played, newest first under their months. */
export function listItems(
  log: readonly LoggedMatch[],
  isListed: (entry: LoggedMatch) => boolean,
  { now, allFixtures, rows }: Extent,
): { items: ListItem[]; hasMore: boolean } {
  const fixtures: LoggedMatch[] = [];
  const played: ListItem[] = [];
  let month: string | undefined;
  let hasMore = false;
  for (const entry of log) {
    if (!isListed(entry)) continue;
    if (isUpcoming(entry, now)) {
      fixtures.push(entry);
      continue;
    }
    // Every fixture lies before the first match that has kicked off.
    hasMore = played.length >= rows && Date.parse(entry.match.startsAt) <= now;
    if (hasMore) break;
    if (month === undefined || !entry.day.startsWith(month)) {
      month = entry.day.slice(0, 7);
      played.push({ kind: "month", key: month, day: entry.day });
    }
    played.push({ kind: "match", key: entry.match.id, entry, upcoming: false });
  }
  return { items: [...fixtureItems(fixtures.reverse(), allFixtures), ...played], hasMore };
}
