import { groupBy, type LoggedMatch } from "./match-log";
import { isCleanSheet, type Outcome, type Result, type Score } from "./result";
import { type TeamRecord, teamRecord } from "./team-record";

export interface PlayedMatch extends LoggedMatch {
  result: Result;
}

export function isPlayed(entry: LoggedMatch): entry is PlayedMatch {
  return entry.result !== null;
}

const figures = {
  played: () => true,
  winRate: () => true,
  wins: ({ outcome }) => outcome === "win",
  draws: ({ outcome }) => outcome === "draw",
  losses: ({ outcome }) => outcome === "loss",
  goalsFor: ({ goals }) => goals.for > 0,
  goalsAgainst: ({ goals }) => goals.against > 0,
  goalDifference: ({ isWalkover }) => !isWalkover,
  walkovers: ({ isWalkover }) => isWalkover === true,
  cleanSheets: isCleanSheet,
  extraTime: ({ extraTime }) => extraTime !== null,
  shootOut: ({ shootOut }) => shootOut !== null,
} satisfies Record<string, (result: Result) => boolean>;

export type Figure = keyof typeof figures;

/** The matches that add to a figure. */
export function matchesBehind(log: readonly LoggedMatch[], figure: Figure): PlayedMatch[] {
  const counts: (result: Result) => boolean = figures[figure];
  return log.filter((entry): entry is PlayedMatch => isPlayed(entry) && counts(entry.result));
}

export interface KeyedRecord<Key> extends TeamRecord {
  key: Key;
}

/** One record for each of `keys`, in their order, whether or not it has a match. */
export function recordsBy<Key>(
  log: readonly LoggedMatch[],
  keys: readonly Key[],
  keyOf: (entry: LoggedMatch) => Key,
): KeyedRecord<Key>[] {
  const groups = groupBy(log, keyOf);
  return keys.map((key) => ({ key, ...teamRecord(groups.get(key) ?? []) }));
}

/** From 1 to 12, in the team's time zone. */
export function monthOf({ day }: LoggedMatch): number {
  return Number(day.slice(5, 7));
}

export function monthsOfSeason(seasonStartMonth: number): number[] {
  return Array.from({ length: 12 }, (_, index) => ((seasonStartMonth - 1 + index) % 12) + 1);
}

/** The last five results, oldest first. */
export function recentForm(log: readonly LoggedMatch[]): PlayedMatch[] {
  return log.filter(isPlayed).slice(0, 5).reverse();
}

const runs = {
  winning: (outcome) => outcome === "win",
  unbeaten: (outcome) => outcome !== "loss",
} satisfies Record<string, (outcome: Outcome) => boolean>;

export type Run = keyof typeof runs;

/** Its matches, newest first. A match without a result does not end a run; of equal runs, the latest is given. */
export function longestRun(log: readonly LoggedMatch[], run: Run): PlayedMatch[] {
  let longest: PlayedMatch[] = [];
  let current: PlayedMatch[] = [];
  for (const entry of log) {
    if (!isPlayed(entry)) continue;
    if (runs[run](entry.result.outcome)) current.push(entry);
    else current = [];
    if (current.length > longest.length) longest = current;
  }
  return longest;
}

export type Stage = "extraTime" | "shootOut";

export interface StageRecord extends TeamRecord {
  /** Scored in that stage alone: goals in extra time, kicks in a shoot-out. */
  scored: Score;
}

/** The final results of the matches that reached a stage. */
export function stageRecord(log: readonly LoggedMatch[], stage: Stage): StageRecord {
  const matches = matchesBehind(log, stage);
  const scored = { for: 0, against: 0 };
  for (const { result } of matches) {
    scored.for += result[stage]?.for ?? 0;
    scored.against += result[stage]?.against ?? 0;
  }
  return { ...teamRecord(matches), scored };
}
