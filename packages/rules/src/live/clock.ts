import { periodCount } from "../football/playing-time";
import type { MatchFields } from "../records/match";
import type { Moment } from "../records/moment";

export type LiveMatch = Pick<MatchFields, "format" | "periodMinutes" | "etMinutes">;

export const minuteMs = 60_000;
export const usualExtraTimeMinutes = 5;

export interface PeriodName {
  period: number;
  extraTime: boolean;
}

export interface PlannedPeriod extends PeriodName {
  /** Its place among the regulation periods and the two halves of extra time, from 0. */
  index: number;
  length: number;
  /** The minutes of the periods before it. */
  offset: number;
}

/** A period that has kicked off. Times are milliseconds since 1970. */
export interface LivePeriod extends PlannedPeriod {
  startedAt: number;
  /** The earliest tap on End or, without one, the next period's start. */
  endedAt: number | null;
  pauses: { from: number; until: number | null }[];
  /** Every phone's taps, to correct or remove together. */
  startTaps: Moment[];
  endTaps: Moment[];
}

/** When something happened. */
export interface LiveTime extends PeriodName {
  /** As football writes it: 20+2 is `minute` 20 and `added` 2. */
  minute: number;
  added: number;
  /** From 1, within the period, added time included. */
  minuteInPeriod: number;
  /** Real seconds since the period's start, pauses included, which is what a video shows. */
  seconds: number;
  /** Sorts a timeline. */
  order: number;
}

export function plannedPeriods(match: LiveMatch): PlannedPeriod[] {
  const count = periodCount(match);
  const extra = match.etMinutes ?? usualExtraTimeMinutes;
  return Array.from({ length: count + 2 }, (_, index) => {
    const extraTime = index >= count;
    return {
      index,
      extraTime,
      period: extraTime ? index - count + 1 : index + 1,
      length: extraTime ? extra : match.periodMinutes,
      offset: Math.min(index, count) * match.periodMinutes + Math.max(0, index - count) * extra,
    };
  });
}

export function isPeriod(name: { period: number | null; extraTime: boolean }, other: PeriodName): boolean {
  return name.period === other.period && name.extraTime === other.extraTime;
}

export function tappedAt(moment: Moment): number {
  return Date.parse(moment.at ?? "");
}

function pausesIn(taps: readonly Moment[], startedAt: number, endedAt: number | null): LivePeriod["pauses"] {
  const pauses: LivePeriod["pauses"] = [];
  for (const tap of taps) {
    const at = tappedAt(tap);
    if (at < startedAt || at > (endedAt ?? Infinity)) continue;
    const last = pauses.at(-1);
    if (tap.type === "pause" && last?.until !== null) pauses.push({ from: at, until: null });
    if (tap.type === "resume" && last?.until === null) last.until = at;
  }
  return pauses;
}

/** `moments` are in time order. Of several phones' taps on one start or end, the earliest counts. */
export function readPeriods(match: LiveMatch, moments: readonly Moment[]): LivePeriod[] {
  const clockTaps = moments.filter(({ type }) => type === "pause" || type === "resume");
  const tapsOf = (type: "start" | "end", period: PeriodName): Moment[] =>
    moments.filter((moment) => moment.type === type && isPeriod(moment, period));

  const started = plannedPeriods(match).flatMap((planned) => {
    const startTaps = tapsOf("start", planned);
    return startTaps[0] ? [{ ...planned, startTaps, startedAt: tappedAt(startTaps[0]) }] : [];
  });
  return started.map((period, index) => {
    const endTaps = tapsOf("end", period);
    const ends = [...endTaps.map(tappedAt), started[index + 1]?.startedAt ?? Infinity];
    const earliest = Math.max(period.startedAt, Math.min(...ends));
    const endedAt = earliest === Infinity ? null : earliest;
    return { ...period, endTaps, endedAt, pauses: pausesIn(clockTaps, period.startedAt, endedAt) };
  });
}

/** Milliseconds since the period's start, less pauses. It comes from stored times, so no timer has to run. */
export function clockOf(period: LivePeriod, at: number): number {
  const until = Math.max(period.startedAt, Math.min(at, period.endedAt ?? at));
  let clock = until - period.startedAt;
  for (const pause of period.pauses) clock -= Math.max(0, Math.min(pause.until ?? until, until) - pause.from);
  return clock;
}

/** The period in or after which this time lies, or the first if it lies before them all. */
export function periodOfTap(periods: readonly LivePeriod[], at: number): LivePeriod | undefined {
  return periods.findLast(({ startedAt }) => startedAt <= at) ?? periods[0];
}

export function timeAtClock(
  period: PlannedPeriod,
  clock: number,
  seconds = Math.floor(clock / 1000),
): LiveTime {
  const minuteInPeriod = Math.floor(clock / minuteMs) + 1;
  return {
    period: period.period,
    extraTime: period.extraTime,
    minute: period.offset + Math.min(minuteInPeriod, period.length),
    added: Math.max(0, minuteInPeriod - period.length),
    minuteInPeriod,
    seconds,
    order: period.index * 1e10 + clock,
  };
}

/** Null for a moment that has no time, or was tapped in a match that has not kicked off. */
export function timeOf(moment: Moment, match: LiveMatch, periods: readonly LivePeriod[]): LiveTime | null {
  const at = tappedAt(moment);
  const period = moment.at === null ? undefined : periodOfTap(periods, at);
  const seconds = Math.max(0, Math.floor((at - (period?.startedAt ?? at)) / 1000));
  const tapped = period ? timeAtClock(period, clockOf(period, at), seconds) : null;
  if (moment.minute === null || (tapped?.minuteInPeriod === moment.minute && isPeriod(moment, tapped)))
    return tapped;
  const typedIn = plannedPeriods(match).find((planned) => isPeriod(moment, planned));
  return typedIn ? timeAtClock(typedIn, Math.max(0, moment.minute - 1) * minuteMs) : tapped;
}

/** The fields of a moment for a minute as football writes it. Null if the match has no such minute. */
export function typedMinute(
  match: LiveMatch,
  minute: number,
  added = 0,
): (PeriodName & { minute: number }) | null {
  const found = plannedPeriods(match).find(
    ({ offset, length }) => minute > offset && minute <= offset + length,
  );
  if (!found || (added > 0 && minute !== found.offset + found.length)) return null;
  return { period: found.period, extraTime: found.extraTime, minute: minute - found.offset + added };
}

/** "12′", "20+2′". */
export function formatMinute({ minute, added }: Pick<LiveTime, "minute" | "added">): string {
  return added > 0 ? `${minute}+${added}′` : `${minute}′`;
}
