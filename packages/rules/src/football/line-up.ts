import type { Period, StatFields } from "../records/stat";
import type { LoggedMatch } from "./match-log";
import type { RowsOfMatch } from "./player-totals";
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

/** The starters of the latest earlier match that has any. */
export function previousStarters(
  log: readonly LoggedMatch[],
  matchId: string,
  rowsOf: RowsOfMatch,
): Set<string> {
  const earlier = log.slice(log.findIndex(({ match }) => match.id === matchId) + 1);
  for (const { match } of earlier) {
    const starters = rowsOf(match.id).filter((row) => periodAt(row, 0).start === "starter");
    if (starters.length > 0) return new Set(starters.map((row) => row.playerId));
  }
  return new Set();
}
