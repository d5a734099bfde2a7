import { nameKey } from "../input/text";
import type { Match, MatchType } from "../records/match";
import { type Result, resultOf } from "./result";
import { seasonOfDay, type TeamCalendar, toWallTime, type WallTime } from "./time";

/** A match with everything that lists and statistics ask of it, worked out once. */
export interface LoggedMatch extends WallTime {
  match: Match;
  /** The team's, in which `day` and `time` are given. `time` means nothing unless the match `hasTime`. */
  timeZone: string;
  season: number;
  opponentKey: string;
  /** Empty without a competition. */
  competitionKey: string;
  result: Result | null;
}

export interface MatchFilter {
  type?: MatchType | undefined;
  /** In any spelling. */
  opponent?: string | undefined;
  competition?: string | undefined;
  /** The season's starting year. */
  year?: number | undefined;
}

function descending(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? 1 : -1;
}

export function newestFirst(a: Match, b: Match): number {
  return descending(a.startsAt, b.startsAt) || descending(a.createdAt, b.createdAt) || descending(a.id, b.id);
}

/** An edit leaves most of a list in place, so only what lies between the equal ends is looked at. */
function difference(before: readonly Match[], after: readonly Match[]): { gone: Set<Match>; added: Match[] } {
  const shorter = Math.min(before.length, after.length);
  let head = 0;
  let tail = 0;
  while (head < shorter && before[head] === after[head]) head += 1;
  while (head + tail < shorter && before[before.length - 1 - tail] === after[after.length - 1 - tail])
    tail += 1;
  const gone = new Set(before.slice(head, before.length - tail));
  return { gone, added: after.slice(head, after.length - tail).filter((match) => !gone.delete(match)) };
}

/** Both are newest first. */
function merged(log: readonly LoggedMatch[], added: readonly LoggedMatch[]): LoggedMatch[] {
  const all: LoggedMatch[] = [];
  let next = 0;
  for (const entry of added) {
    for (let other = log[next]; other && newestFirst(other.match, entry.match) < 0; other = log[++next])
      all.push(other);
    all.push(entry);
  }
  return all.concat(log.slice(next));
}

/**
 * Makes a function that turns a team's matches into its log, newest first.
 * It remembers each match object, so after a save only the saved match is worked out again.
 */
export function matchLogger(calendar: TeamCalendar): (matches: readonly Match[]) => LoggedMatch[] {
  let given: readonly Match[] = [];
  let latest: LoggedMatch[] = [];
  const nameKeys = new Map<string, string>();

  function keyOf(name: string): string {
    const key = nameKeys.get(name) ?? nameKey(name);
    nameKeys.set(name, key);
    return key;
  }

  function log(match: Match): LoggedMatch {
    const { timeZone } = calendar;
    const { day, time } = toWallTime(match.startsAt, timeZone);
    const opponentKey = keyOf(match.opponent);
    const competitionKey = keyOf(match.competition ?? "");
    const season = seasonOfDay(day, calendar.seasonStartMonth);
    return { match, day, time, timeZone, season, opponentKey, competitionKey, result: resultOf(match) };
  }

  return (matches) => {
    const { gone, added } = difference(given, matches);
    const kept = gone.size > 0 ? latest.filter(({ match }) => !gone.has(match)) : latest;
    given = matches;
    latest = merged(kept, added.sort(newestFirst).map(log));
    return latest;
  };
}

export function matchTest({
  type,
  opponent,
  competition,
  year,
}: MatchFilter): (entry: LoggedMatch) => boolean {
  const opponentKey = opponent === undefined ? undefined : nameKey(opponent);
  const competitionKey = competition === undefined ? undefined : nameKey(competition);
  return (entry) =>
    (type === undefined || entry.match.type === type) &&
    (year === undefined || entry.season === year) &&
    (opponentKey === undefined || entry.opponentKey === opponentKey) &&
    (competitionKey === undefined || entry.competitionKey === competitionKey);
}

export function filterLog(log: readonly LoggedMatch[], filter: MatchFilter): LoggedMatch[] {
  return log.filter(matchTest(filter));
}

/** Groups keep the order in which the list first meets them. */
export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The seasons that have a match, newest first. */
export function seasonsIn(log: readonly LoggedMatch[]): number[] {
  return [...new Set(log.map((entry) => entry.season))];
}

function mostUsedSpellings(
  log: readonly LoggedMatch[],
  name: "opponent" | "competition",
): Map<string, string> {
  const names = new Map<string, string>();
  const mostUses = new Map<string, number>();
  for (const [spelling, uses] of groupBy(log, (entry) => entry.match[name])) {
    const key = uses[0]?.[`${name}Key`] ?? "";
    if (spelling === null || uses.length <= (mostUses.get(key) ?? 0)) continue;
    mostUses.set(key, uses.length);
    names.set(key, spelling);
  }
  return names;
}

/** Each opponent's most used spelling (on a tie, the latest) by its key, most recently met first. */
export function opponentNames(log: readonly LoggedMatch[]): Map<string, string> {
  return mostUsedSpellings(log, "opponent");
}

export function competitionNames(log: readonly LoggedMatch[]): Map<string, string> {
  return mostUsedSpellings(log, "competition");
}
