import { blankStat, minutesInPeriod } from "../football/playing-time";
import type { Score } from "../football/result";
import type { Match } from "../records/match";
import type { Moment } from "../records/moment";
import type { StatFields } from "../records/stat";
import {
  clockOf,
  type LivePeriod,
  type LiveTime,
  minuteMs,
  type PlannedPeriod,
  plannedPeriods,
  readPeriods,
  timeOf,
} from "./clock";
import { type LiveGoal, type LiveKick, readGoals, readKicks } from "./goals";
import { type LiveChange, readPitch } from "./pitch";

const liveForMs = 3 * 60 * minuteMs;

/** A block or a highlight. */
export interface LiveDeed {
  moment: Moment;
  time: LiveTime | null;
}

export type LivePhase = "before" | "playing" | "paused" | "break" | "shootOut" | "finished";

/** What a match's moments add up to. Statistics never count it: Full time copies it into the result and the rows. */
export interface LiveLog {
  phase: LivePhase;
  /** Those that have kicked off. Empty for a match whose scorers were only entered afterwards. */
  periods: LivePeriod[];
  /** The period that can start next, extra time included. */
  next: PlannedPeriod | null;
  regulation: Score;
  /** Null until it starts. */
  extraTime: Score | null;
  goals: LiveGoal[];
  kicks: LiveKick[];
  changes: LiveChange[];
  blocks: LiveDeed[];
  highlights: LiveDeed[];
  onPitch: string[];
  /** For each player that the log names, as Full time would store it. */
  rows: StatFields[];
  /** The taps on Full time. */
  confirmations: Moment[];
}

function compare(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

/** By the time of the tap, then by id, so that the order of arrival never matters. Entries without a time come last. */
function inTimeOrder(a: Moment, b: Moment): number {
  return compare(a.at ?? `~${a.createdAt}`, b.at ?? `~${b.createdAt}`) || compare(a.id, b.id);
}

export function scoreOfGoals(goals: readonly LiveGoal[]): Score {
  const ours = goals.filter(({ side }) => side === "for").length;
  return { for: ours, against: goals.length - ours };
}

function phaseOf(isSettled: boolean, last: LivePeriod | undefined, kicks: readonly LiveKick[]): LivePhase {
  if (isSettled) return "finished";
  if (!last) return "before";
  if (kicks.length > 0) return "shootOut";
  if (last.endedAt !== null) return "break";
  return last.pauses.at(-1)?.until === null ? "paused" : "playing";
}

export function readLiveLog(match: Match, unsorted: readonly Moment[]): LiveLog {
  const moments = [...unsorted].sort(inTimeOrder);
  const ofType = (type: Moment["type"]): Moment[] => moments.filter((moment) => moment.type === type);
  const periods = readPeriods(match, moments);
  const deeds = (type: "block" | "highlight"): LiveDeed[] =>
    ofType(type).map((moment) => ({ moment, time: timeOf(moment, match, periods) }));
  const goals = readGoals(match, moments, periods);
  const kicks = readKicks(moments);
  const blocks = deeds("block");
  const { changes, onPitch, periodsOf } = readPitch(match, moments, periods);

  const rows = new Map<string, StatFields>();
  function rowOf(playerId: string): StatFields {
    const row = rows.get(playerId) ?? blankStat(match, playerId);
    rows.set(playerId, row);
    return row;
  }
  for (const [playerId, entries] of periodsOf) rowOf(playerId).periods = entries;
  for (const { playerId, assistId } of goals) {
    if (playerId) rowOf(playerId).goals += 1;
    if (assistId) rowOf(assistId).assists += 1;
  }
  for (const { moment } of blocks) if (moment.playerId) rowOf(moment.playerId).blocks += 1;

  const last = periods.at(-1);
  const confirmations = ofType("fullTime");
  const isSettled = confirmations.length > 0 || match.goalsFor !== null || match.status !== null;
  const extraGoals = goals.filter(({ extraTime }) => extraTime);
  return {
    phase: phaseOf(isSettled, last, kicks),
    periods,
    next: plannedPeriods(match)[last ? last.index + 1 : 0] ?? null,
    regulation: scoreOfGoals(goals.filter(({ extraTime }) => !extraTime)),
    extraTime: last?.extraTime || extraGoals.length > 0 ? scoreOfGoals(extraGoals) : null,
    goals,
    kicks,
    changes,
    blocks,
    highlights: deeds("highlight"),
    onPitch,
    rows: [...rows.values()],
    confirmations,
  };
}

/** A match never finishes by itself: three hours after kick-off it stops showing as live, and asks to be finished. */
export function liveStateOf({ phase, periods: [first] }: LiveLog, now: number): "live" | "unfinished" | null {
  if (!first || phase === "finished") return null;
  return now - first.startedAt < liveForMs ? "live" : "unfinished";
}

/** The clock has passed twice the period's length, so someone should be asked whether it is over. */
export function isOverdue(period: LivePeriod, now: number): boolean {
  return period.endedAt === null && clockOf(period, now) > 2 * period.length * minuteMs;
}

/** A player's minutes so far: the period in play counts up to the clock, and those before it in full. */
export function minutesSoFar({ periods }: LiveLog, row: StatFields, now: number): number {
  let minutes = 0;
  for (const period of periods) {
    const entry = period.extraTime ? undefined : row.periods[period.index];
    const played = period.endedAt === null ? Math.floor(clockOf(period, now) / minuteMs) : period.length;
    if (entry) minutes += minutesInPeriod(entry, Math.min(played, period.length));
  }
  return minutes;
}

/** The score when each regulation period but the last ended: the half-time score, in a match of two halves. */
export function scoresAtBreaks({ periods, goals }: LiveLog, match: Match): Score[] {
  const breaks = plannedPeriods(match)
    .filter(({ extraTime }) => !extraTime)
    .slice(0, -1);
  return breaks
    .filter(({ index }) => periods.some((period) => period.index === index && period.endedAt !== null))
    .map(({ period }) =>
      scoreOfGoals(goals.filter(({ time }) => time && !time.extraTime && time.period <= period)),
    );
}
