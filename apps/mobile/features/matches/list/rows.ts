import type { LoggedMatch } from "@ysr/rules";
import { isUpcoming } from "../words";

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

/** The next fixtures, then the matches played, newest first under their months. */
export function listItems(log: readonly LoggedMatch[], now: number, allFixtures: boolean): ListItem[] {
  const fixtures: LoggedMatch[] = [];
  const played: ListItem[] = [];
  let month: string | undefined;
  for (const entry of log) {
    if (isUpcoming(entry.match, now)) {
      fixtures.push(entry);
      continue;
    }
    if (month === undefined || !entry.day.startsWith(month)) {
      month = entry.day.slice(0, 7);
      played.push({ kind: "month", key: month, day: entry.day });
    }
    played.push({ kind: "match", key: entry.match.id, entry, upcoming: false });
  }
  return [...fixtureItems(fixtures.reverse(), allFixtures), ...played];
}
