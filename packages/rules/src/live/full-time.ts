import { isAppearance } from "../football/player-totals";
import { blankStat, didNotPlay, fitPeriods } from "../football/playing-time";
import { countScored, resultOf } from "../football/result";
import { sameValue } from "../input/same-value";
import { type Match, matchSchema, type ResultFields } from "../records/match";
import type { Stat, StatFields } from "../records/stat";
import { clockOf, minuteMs } from "./clock";
import { assistsBy, goalsBy, goalSlots } from "./goal-slots";
import { type LiveLog, scoreOfGoals } from "./log";

const earlyByMs = 2 * minuteMs;
const counts = ["goals", "assists", "blocks"] as const;

/** A player's row that would change. `from` is undefined for a new one. */
export interface RowChange {
  from: Stat | undefined;
  to: StatFields;
}

/** The result that Full time stores. A shoot-out that the log lacks stays as it was typed, while the totals are level. */
export function resultOfLog(log: LiveLog, match: Match): ResultFields {
  const total = scoreOfGoals(log.goals);
  const tapped = log.kicks.map(({ side, scored, playerId }) => ({ side, scored, playerId }));
  const score = tapped.length > 0 ? countScored(tapped) : resultOf(match)?.shootOut;
  const shootOut = total.for === total.against && score && score.for !== score.against ? score : null;
  const kicks = tapped.length > 0 ? tapped : match.kicks;
  return {
    status: null,
    recordResult: true,
    goalsFor: log.regulation.for,
    goalsAgainst: log.regulation.against,
    hasExtraTime: log.extraTime !== null,
    etFor: log.extraTime?.for ?? null,
    etAgainst: log.extraTime?.against ?? null,
    hasPk: shootOut !== null,
    pkFor: shootOut?.for ?? null,
    pkAgainst: shootOut?.against ?? null,
    kicks: shootOut ? kicks : [],
  };
}

/** Applies `change` to the stored rows and to blank ones for the other `playerIds`, and keeps those that differ. */
export function rowChanges(
  match: Match,
  stored: readonly Stat[],
  playerIds: readonly string[],
  change: (row: StatFields) => Partial<StatFields>,
): RowChange[] {
  return [...new Set([...stored.map(({ playerId }) => playerId), ...playerIds])].flatMap((playerId) => {
    const blank = blankStat(match, playerId);
    const from = stored.find((row) => row.playerId === playerId);
    const { goals, assists, blocks, periods } = from ?? blank;
    const row = { ...blank, goals, assists, blocks, periods: fitPeriods(periods, match) };
    const to = { ...row, ...change(row) };
    return sameValue(row, to) ? [] : [{ from, to }];
  });
}

function rowChangesByLogs(
  match: Match,
  stored: readonly Stat[],
  logs: readonly LiveLog[],
  change: (row: StatFields, logged: (log: LiveLog) => StatFields) => Partial<StatFields>,
): RowChange[] {
  const playerIds = logs.flatMap(({ rows }) => rows.map(({ playerId }) => playerId));
  return rowChanges(match, stored, playerIds, (row) =>
    change(
      row,
      ({ rows }) => rows.find((one) => one.playerId === row.playerId) ?? blankStat(match, row.playerId),
    ),
  );
}

/** The rows that Full time changes. A figure that the log has for nobody, such as minutes, stays as it was typed. */
export function rowsOfLog(log: LiveLog, match: Match, stored: readonly Stat[]): RowChange[] {
  const kept = counts.filter((figure) => log.rows.some((row) => row[figure] > 0));
  const hasLineUp = log.periods.length > 0 && log.changes.length > 0;
  return rowChangesByLogs(match, stored, [log], (_, logged) => ({
    ...Object.fromEntries(kept.map((figure) => [figure, logged(log)[figure]])),
    ...(hasLineUp && { periods: logged(log).periods }),
  }));
}

/** The length to offer for the periods when one ended more than two minutes early: their average. */
export function shorterPeriodMinutes({ periods }: LiveLog, match: Match): number | null {
  const full = match.periodMinutes * minuteMs;
  const played = periods.flatMap((period) =>
    period.extraTime || period.endedAt === null ? [] : [Math.min(full, clockOf(period, period.endedAt))],
  );
  if (!played.some((clock) => clock < full - earlyByMs)) return null;
  const average = Math.round(played.reduce((sum, clock) => sum + clock) / played.length / minuteMs);
  return Math.max(1, Math.min(average, match.periodMinutes - 1));
}

function scoresOf(result: ResultFields): unknown[] {
  return [
    result.goalsFor,
    result.goalsAgainst,
    result.etFor,
    result.etAgainst,
    result.pkFor,
    result.pkAgainst,
  ];
}

/** The stored score is the one that the log gives. */
export function scoreAgrees(log: LiveLog, match: Match): boolean {
  return sameValue(scoresOf(resultOfLog(log, match)), scoresOf(match));
}

/** Names a log together with the stored score. Once a person has confirmed a pair, its differences are settled. */
export function settlementKey(log: LiveLog, match: Match): string {
  const rows = log.rows.filter(isAppearance).map((row) => JSON.stringify(row));
  const text = JSON.stringify([scoresOf(resultOfLog(log, match)), rows.sort(), scoresOf(match)]);
  let hash = 0;
  for (let at = 0; at < text.length; at += 1) hash = (31 * hash + text.charCodeAt(at)) % 4_294_967_291;
  return hash.toString(36);
}

export interface Disagreement {
  /** The log's result, where it differs from the stored one. */
  result: ResultFields | null;
  rows: RowChange[];
}

/** Two people who named different players for one goal, unseen by each other, have each added it to a row. */
function rowsPastScore({ goals }: LiveLog, match: Match, rows: readonly Stat[]): RowChange[] {
  if (goals.length === 0 || match.goalsFor === null) return [];
  const slots = goalSlots({ score: match, goals, rows }, match);
  const hasTooManyAssists = rows.reduce((sum, { assists }) => sum + assists, 0) > slots.length;
  return rowChanges(match, rows, [], (row) => ({
    goals: Math.min(row.goals, goalsBy(row.playerId, slots)),
    ...(hasTooManyAssists && { assists: Math.min(row.assists, assistsBy(row.playerId, slots)) }),
  }));
}

/** Where a finished match and its log differ in a way that nobody has settled, as after a goal that arrived late. */
export function disagreementOf(log: LiveLog, match: Match, stored: readonly Stat[]): Disagreement | null {
  if (log.phase !== "finished" || match.status !== null) return null;
  const key = settlementKey(log, match);
  if (log.confirmations.some(({ settled }) => settled === key)) return null;
  // A log that never kicked off holds only the goals that someone named afterwards.
  const isWhole = log.periods.length > 0;
  const result = isWhole && match.recordResult && !scoreAgrees(log, match) ? resultOfLog(log, match) : null;
  const rows = isWhole ? rowsOfLog(log, match, stored) : rowsPastScore(log, match, stored);
  return result || rows.length > 0 ? { result, rows } : null;
}

/**
 * What a person's edit of a finished match's log changes in its result and rows. The score and a period follow only
 * if they agreed with the log, and a goal that was typed into a row is not counted again when the log gains it.
 */
export function carriedEdit(
  before: LiveLog,
  after: LiveLog,
  match: Match,
  stored: readonly Stat[],
): Disagreement {
  const logged = resultOfLog(after, match);
  const agreed = before.periods.length > 0 && scoreAgrees(before, match);
  const keepsShootOut = logged.hasPk || !match.hasPk;
  const follows = agreed && keepsShootOut && matchSchema.safeParse({ ...match, ...logged }).success;
  const rows = rowChangesByLogs(match, stored, [before, after], (row, rowIn) => {
    const [was, is] = [rowIn(before), rowIn(after)];
    const changed = counts.filter((figure) => was[figure] !== is[figure]);
    return {
      ...Object.fromEntries(
        changed.map((figure) => [
          figure,
          Math.max(is[figure], row[figure] + Math.min(0, is[figure] - was[figure])),
        ]),
      ),
      periods: row.periods.map((period, index) =>
        sameValue(period, was.periods[index]) ? (is.periods[index] ?? didNotPlay) : period,
      ),
    };
  });
  return { result: follows && !sameValue({ ...match, ...logged }, match) ? logged : null, rows };
}
