import type { Period, StatFields } from "../records/stat";
import { didNotPlay } from "./playing-time";

export function periodAt(row: StatFields, index: number): Period {
  return row.periods[index] ?? didNotPlay;
}

export function withPeriod(row: StatFields, index: number, period: Period): StatFields {
  return { ...row, periods: row.periods.map((other, at) => (at === index ? period : other)) };
}

export function withStart(period: Period, start: Period["start"]): Period {
  if (start === "none") return didNotPlay;
  return { ...period, start, onMin: start === "sub" ? period.onMin : null };
}

export function withEnd(period: Period, end: Period["end"]): Period {
  return end === "full" ? { ...period, end, offMin: null, returns: [] } : { ...period, end };
}

/** More is entered than that the player played all of the period, or none of it. */
export function hasMinutes(period: Period): boolean {
  return period.start === "sub" || (period.start === "starter" && period.end === "off");
}

export function isOnAtEnd(period: Period): boolean {
  if (period.start === "none") return false;
  const lastReturn = period.returns.at(-1);
  return lastReturn ? lastReturn.offMin === null : period.end === "full";
}

/** For a player who is on at the end. */
export function takeOff(period: Period, minute: number): Period {
  const lastReturn = period.returns.at(-1);
  if (!lastReturn) return { ...period, end: "off", offMin: minute };
  return { ...period, returns: [...period.returns.slice(0, -1), { ...lastReturn, offMin: minute }] };
}

/** For a player who is not on at the end. One who has played already gets a further spell. */
export function bringOn(period: Period, minute: number): Period {
  if (period.start === "none") return { ...didNotPlay, start: "sub", onMin: minute };
  return { ...period, returns: [...period.returns, { onMin: minute, offMin: null }] };
}

/** The rows that change when these players start the period. One that has an entry for it never does. */
export function addedStarters(
  rows: readonly StatFields[],
  index: number,
  starterIds: ReadonlySet<string>,
): StatFields[] {
  return rows
    .filter((row) => starterIds.has(row.playerId) && periodAt(row, index).start === "none")
    .map((row) => withPeriod(row, index, withStart(didNotPlay, "starter")));
}

/** The players on the pitch when the period ends. */
export function finishers(rows: readonly StatFields[], index: number): Set<string> {
  return new Set(rows.filter((row) => isOnAtEnd(periodAt(row, index))).map((row) => row.playerId));
}

/** The players who start the period. */
export function startersOf(rows: readonly StatFields[], index: number): Set<string> {
  return new Set(rows.filter((row) => periodAt(row, index).start === "starter").map((row) => row.playerId));
}

/** Those of `playerIds` who have no time on the pitch in the period. */
export function satOut(
  playerIds: readonly string[],
  rows: readonly StatFields[],
  index: number,
): Set<string> {
  const played = new Set(
    rows.filter((row) => periodAt(row, index).start !== "none").map((row) => row.playerId),
  );
  return new Set(playerIds.filter((id) => !played.has(id)));
}

/** The last period that has an entry, or the first when none has. */
export function lastEnteredPeriod(rows: readonly StatFields[]): number {
  return Math.max(0, ...rows.map((row) => row.periods.findLastIndex(({ start }) => start !== "none")));
}
