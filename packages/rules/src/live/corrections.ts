import { plainText } from "../input/text";
import type { Match } from "../records/match";
import type { Moment, MomentFields } from "../records/moment";
import {
  type LiveMatch,
  type LivePeriod,
  type PeriodName,
  plannedPeriods,
  tappedAt,
  typedMinute,
} from "./clock";
import type { LiveGoal, LiveKick, Side } from "./goals";
import type { LiveLog } from "./log";
import type { ChangeLine, TimelineLine } from "./timeline";

export type NewMoment = Pick<MomentFields, "type"> & Partial<MomentFields>;

export interface MomentChange {
  from: Moment;
  to: Partial<MomentFields>;
}

/** What one correction does to a match's moments. */
export interface LogEdit {
  add?: readonly NewMoment[];
  change?: readonly MomentChange[];
  remove?: readonly Moment[];
}

export type TypedMinute = PeriodName & { minute: number };

/** The edit that takes this one back. A moment that was removed returns under a new id. */
export function reversed({ change = [], remove = [] }: Omit<LogEdit, "add">): LogEdit {
  return {
    add: remove,
    change: change.map(({ from, to }) => ({ from: { ...from, ...to }, to: pick(from, to) })),
  };
}

function pick(moment: Moment, like: Partial<MomentFields>): Partial<MomentFields> {
  return Object.fromEntries(Object.entries(moment).filter(([name]) => name in like));
}

/** Moves these moments along by one place, from the place `first` on. */
function renumbered(moments: readonly Moment[], first: number, by: 1 | -1): MomentChange[] {
  return moments.flatMap((from) =>
    from.place !== null && from.place >= first ? [{ from, to: { place: from.place + by } }] : [],
  );
}

function tapsOfSide(lines: readonly (LiveGoal | LiveKick)[], side: Side): Moment[] {
  return lines.filter((one) => one.side === side).flatMap(({ taps }) => taps);
}

/** Later entries move up, so that each goes on naming the scorer of the same goal. */
export function goalRemoval({ goals }: LiveLog, { taps, side, place }: LiveGoal): LogEdit {
  return { remove: taps, change: renumbered(tapsOfSide(goals, side), place + 1, -1) };
}

/** More than one phone tapped it during the match. */
export function isJoined({ taps }: LiveGoal): boolean {
  return taps.filter(({ at }) => at !== null).length > 1;
}

/** Makes a goal of its own of a joined goal's second tap. */
export function goalSplit({ goals }: LiveLog, { taps: [, second], side }: LiveGoal): LogEdit {
  if (!second) return {};
  const earlier = goals.filter((goal) => goal.side === side && tappedAt(goal.taps[0]) <= tappedAt(second));
  const later = renumbered(tapsOfSide(goals, side), earlier.length + 1, 1);
  return { change: [{ from: second, to: { separate: true } }, ...later] };
}

/** The first tap takes what a person chose and the others are cleared of it, so no rival is left. */
export function tapsCorrected(taps: readonly Moment[], chosen: Partial<MomentFields>): LogEdit {
  const cleared = {
    ...("playerId" in chosen && { playerId: null, ownGoal: false }),
    ...("assistId" in chosen && { assistId: null }),
    ...("videoId" in chosen && { videoId: null, videoSeconds: null }),
    ...("minute" in chosen && { period: null, extraTime: false, minute: null }),
  };
  return { change: taps.map((from, index) => ({ from, to: index === 0 ? chosen : cleared })) };
}

/**
 * A goal that nobody tapped. While the match is on it counts as a tap, since the next tap would take an entry's
 * place. Afterwards it is an entry, so that two people who add it, or a tap that arrives late, make one goal.
 */
export function goalAddition(log: LiveLog, side: Side, fields: Partial<MomentFields>, now: number): LogEdit {
  const places = log.goals.filter((goal) => goal.side === side).map(({ place }) => place);
  const identity =
    log.phase === "finished"
      ? { place: Math.max(0, ...places) + 1 }
      : { at: new Date(now).toISOString(), separate: true };
  return { add: [{ ...fields, ...identity, type: "goal", side }] };
}

/** One moment takes the place of all the line's taps. */
export function changeCorrected({ taps, onIds, offIds }: ChangeLine, chosen: Partial<MomentFields>): LogEdit {
  return {
    change: taps.slice(0, 1).map((from) => ({ from, to: { onIds, offIds, ...chosen } })),
    remove: taps.slice(1),
  };
}

/** Moves every phone's tap on a start or an end. The line-ups that were made in the breaks stay line-ups. */
export function clockCorrected(log: LiveLog, period: LivePeriod, type: "start" | "end", at: number): LogEdit {
  const time = new Date(at).toISOString();
  const taps = type === "start" ? period.startTaps : period.endTaps;
  const isPassed = (moment: Moment, index: number): boolean =>
    type === "start"
      ? index === period.index && tappedAt(moment) >= at
      : index === period.index + 1 && tappedAt(moment) < at;
  const lineUps = log.changes.flatMap(({ moment, minute, period: into }) =>
    into && minute === 0 && moment.minute === null && isPassed(moment, into.index)
      ? [{ from: moment, to: { period: into.period, extraTime: into.extraTime, minute } }]
      : [],
  );
  return {
    add: taps.length === 0 ? [{ type, at: time, period: period.period, extraTime: period.extraTime }] : [],
    change: [...taps.map((from) => ({ from, to: { at: time } })), ...lineUps],
  };
}

/** Null for a start or an end that later play rests on, which can only be moved. */
export function lineRemoval(log: LiveLog, line: TimelineLine): LogEdit | null {
  if (line.type === "goal") return goalRemoval(log, line.goal);
  if (line.type === "kick") {
    const next = (line.taps[0]?.place ?? 0) + 1;
    return { remove: line.taps, change: renumbered(tapsOfSide(log.kicks, line.kick.side), next, -1) };
  }
  if (line.type !== "start" && line.type !== "end") return { remove: line.taps };
  if (line.period !== log.periods.at(-1) || log.phase === "finished" || log.phase === "shootOut") return null;
  return { remove: line.type === "start" ? [...line.taps, ...line.period.endTaps] : line.taps };
}

function wasPlayed(log: LiveLog, match: Match, name: PeriodName): boolean {
  if (log.periods.length === 0) return !name.extraTime || match.hasExtraTime;
  return log.periods.some(({ period, extraTime }) => period === name.period && extraTime === name.extraTime);
}

/** Reads "12", "20+2" or "１２分". Null if the match can have no such minute. */
export function parseMinute(text: string, match: LiveMatch): TypedMinute | null {
  const [, minute, added] =
    /^(\d{1,3})[′'’分]?(?:\+(\d{1,2})[′'’分]?)?$/.exec(plainText(text).replaceAll(" ", "")) ?? [];
  return typedMinute(match, Number(minute), Number(added ?? 0));
}

/** Null unless it is a minute of a period that was played. */
export function readMinute(text: string, log: LiveLog, match: Match): TypedMinute | null {
  const typed = parseMinute(text, match);
  return typed && wasPlayed(log, match, typed) ? typed : null;
}

/** A change can also be at minute 0, and one at the end of a period is made in the break. */
export function readChangeMinute(text: string, log: LiveLog, match: Match): TypedMinute | null {
  const begins = plannedPeriods(match).find(({ offset }) => String(offset) === plainText(text).trim());
  if (!begins || !wasPlayed(log, match, begins)) return readMinute(text, log, match);
  return { period: begins.period, extraTime: begins.extraTime, minute: 0 };
}
