import type { LiveTime } from "../live/clock";
import type { LiveLog } from "../live/log";
import type { Match } from "../records/match";
import type { Moment } from "../records/moment";
import type { LoggedMatch } from "./match-log";
import { countsForPlayers, type RowsOfMatch } from "./player-totals";

/** A player's goal or highlight, or those of their goals in a match that are only a number in its stats row. */
export interface ReelItem {
  entry: LoggedMatch;
  /** 0 for a highlight. */
  goals: number;
  /** Empty for goals that are only a number. */
  taps: readonly Moment[];
  time: LiveTime | null;
  /** A goal that the live log has and the totals lack, as during the match. */
  isUncounted: boolean;
}

export interface ReelSources {
  rowsOf: RowsOfMatch;
  momentsOf: (matchId: string) => readonly Moment[];
  readLog: (match: Match, moments: readonly Moment[]) => LiveLog;
  now: number;
}

const orderOf = ({ time }: ReelItem): number => time?.order ?? Number.MIN_SAFE_INTEGER;

function reelOfMatch(playerId: string, entry: LoggedMatch, sources: ReelSources): ReelItem[] {
  const { match } = entry;
  const isOwn = (named: { playerId: string | null }): boolean => named.playerId === playerId;
  const row = countsForPlayers(entry, sources.now) ? sources.rowsOf(match.id).find(isOwn) : undefined;
  const counted = row?.goals ?? 0;
  const moments = sources.momentsOf(match.id);
  const log = moments.some(isOwn) ? sources.readLog(match, moments) : undefined;
  const goals = log?.goals.filter(isOwn) ?? [];
  const highlights = log?.highlights.filter(({ moment }) => isOwn(moment)) ?? [];

  const items: ReelItem[] = [
    ...goals.map(({ taps, time }, index) => ({ entry, goals: 1, taps, time, isUncounted: index >= counted })),
    ...highlights.map(({ moment, time }) => ({ entry, goals: 0, taps: [moment], time, isUncounted: false })),
  ];
  if (counted > goals.length)
    items.push({ entry, goals: counted - goals.length, taps: [], time: null, isUncounted: false });
  return items.sort((a, b) => orderOf(b) - orderOf(a));
}

/**
 * Each of a player's goals and highlights once, newest first. In a match, those without a time come last.
 * A match's live log is read only when the caller gets that far.
 */
export function* reelOf(
  playerId: string,
  log: readonly LoggedMatch[],
  sources: ReelSources,
): Generator<ReelItem> {
  for (const entry of log) yield* reelOfMatch(playerId, entry, sources);
}
