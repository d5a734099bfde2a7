import { awaitsScore, groupBy, isUpcoming, type LoggedMatch, matchMinutes } from "@ysr/rules";
import type { Place } from "@ysr/ui";

export type ListItem =
  | { kind: "upcoming"; key: string; next: LoggedMatch | undefined; count: number; isFoldable: boolean }
  | { kind: "live"; key: string; entry: LoggedMatch }
  | { kind: "next"; key: string; entry: LoggedMatch }
  | { kind: "month"; key: string; day: string }
  | { kind: "day"; key: string; day: string; games: readonly LoggedMatch[] }
  | { kind: "match"; key: string; entry: LoggedMatch; place: Place };

const CALLED_OFF_AT_FIRST = 2;
/** For breaks and a late start. */
const OVERRUN_MINUTES = 30;

/** A match keeps the top of the list while it is being played. */
function isStillToEnd(entry: LoggedMatch, now: number): boolean {
  if (isUpcoming(entry, now)) return true;
  const { match } = entry;
  return (
    awaitsScore(entry, now) &&
    now < Date.parse(match.startsAt) + (matchMinutes(match) + OVERRUN_MINUTES) * 60_000
  );
}

/** One day's games share a card. A live match and the next count among them, but have cards of their own. */
function dayItems(
  day: string,
  games: readonly LoggedMatch[],
  onTop: readonly (LoggedMatch | undefined)[],
): ListItem[] {
  const rows = games.filter((entry) => !onTop.includes(entry));
  const item = (entry: LoggedMatch, place: Place): ListItem => ({
    kind: "match",
    key: entry.match.id,
    entry,
    place,
  });
  if (games.length === 1 || rows.length === 0) return rows.map((entry) => item(entry, "alone"));
  return [
    { kind: "day", key: `${day} ${games[0]?.match.id}`, day, games },
    ...rows.map((entry) => item(entry, entry === rows.at(-1) ? "last" : "middle")),
  ];
}

function daysOf(entries: readonly LoggedMatch[], onTop: readonly (LoggedMatch | undefined)[]): ListItem[] {
  return [...groupBy(entries, (entry) => entry.day)].flatMap(([day, games]) => dayItems(day, games, onTop));
}

/** Folded, it shows the next match and what was called off before it, since a parent needs to know that too. */
function fixtureItems(
  ahead: readonly LoggedMatch[],
  next: LoggedMatch | undefined,
  unfolded: boolean,
): ListItem[] {
  if (!next && ahead.length === 0) return [];
  const others = ahead.filter((entry) => entry !== next);
  const calledOff = others
    .filter(({ match }) => !next || match.startsAt < next.match.startsAt)
    .slice(0, CALLED_OFF_AT_FIRST);
  const count = others.length + (next ? 1 : 0);
  const items: ListItem[] = [
    { kind: "upcoming", key: "upcoming", next, count, isFoldable: calledOff.length < others.length },
  ];
  if (next) items.push({ kind: "next", key: "next", entry: next });
  return items.concat(daysOf(unfolded ? ahead : calledOff, [next]));
}

interface Extent {
  now: number;
  today: string;
  allFixtures: boolean;
  liveIds: readonly string[];
  /** About how many matches up to today to give. The log is read no further than they need. */
  rows: number;
}

/** What is live, the next match and the fixtures after today, then everything else, newest first under its months. */
export function listItems(
  log: readonly LoggedMatch[],
  isListed: (entry: LoggedMatch) => boolean,
  { now, today, allFixtures, liveIds, rows }: Extent,
): { items: ListItem[]; hasMore: boolean } {
  const ahead: LoggedMatch[] = [];
  const past: LoggedMatch[] = [];
  const live = liveIds.flatMap((id) => log.find(({ match }) => match.id === id) ?? []).filter(isListed);
  let next: LoggedMatch | undefined;
  let hasMore = false;
  for (const entry of log) {
    if (!isListed(entry)) continue;
    hasMore = past.length >= rows && entry.day < today && entry.day !== past.at(-1)?.day;
    if (hasMore) break;
    const isLive = live.includes(entry);
    if (!isLive && isStillToEnd(entry, now)) next = entry;
    (entry.day > today && !entry.result && !isLive ? ahead : past).push(entry);
  }
  const months = [...groupBy(past, (entry) => entry.day.slice(0, 7))].flatMap(
    ([month, entries]): ListItem[] => {
      const days = daysOf(entries, [next, ...live]);
      return days.length === 0 ? [] : [{ kind: "month", key: month, day: `${month}-01` }, ...days];
    },
  );
  const liveItems = live.map((entry): ListItem => ({ kind: "live", key: `live ${entry.match.id}`, entry }));
  return { items: [...liveItems, ...fixtureItems(ahead.reverse(), next, allFixtures), ...months], hasMore };
}
