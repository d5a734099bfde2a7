import type { MatchFields, MatchFormat } from "../records/match";
import type { Period, StatFields } from "../records/stat";

export type MatchLength = Pick<MatchFields, "format" | "periodMinutes">;

export const didNotPlay: Period = { start: "none", onMin: null, end: "full", offMin: null, returns: [] };

const periodsOfFormat: Record<MatchFormat, number> = { single: 1, halves: 2, thirds: 3, quarters: 4 };

export function periodCount(match: MatchLength): number {
  return periodsOfFormat[match.format];
}

/** Without extra time, whose minutes are not recorded. */
export function matchMinutes(match: MatchLength): number {
  return periodCount(match) * match.periodMinutes;
}

function spellMinutes({ onMin, offMin }: Pick<Period, "onMin" | "offMin">, length: number): number {
  return Math.max(0, Math.min(offMin ?? length, length) - (onMin ?? 0));
}

export function minutesInPeriod(period: Period, length: number): number {
  if (period.start === "none") return 0;
  let minutes = spellMinutes(period, length);
  for (const spell of period.returns) minutes += spellMinutes(spell, length);
  return minutes;
}

/** Equal to the minutes of `fitPeriods`, so a device is right while a shortening waits in its queue. */
export function minutesPlayed(periods: readonly Period[], match: MatchLength): number {
  let minutes = 0;
  for (let index = periodCount(match) - 1; index >= 0; index -= 1) {
    minutes += minutesInPeriod(periods[index] ?? didNotPlay, match.periodMinutes);
  }
  return minutes;
}

function fitsPeriod(period: Period, length: number): boolean {
  return [period, ...period.returns].every(
    ({ onMin, offMin }) => Math.max(onMin ?? 0, offMin ?? 0) <= length,
  );
}

function fitPeriod(period: Period, length: number): Period {
  if (fitsPeriod(period, length)) return period;
  if ((period.onMin ?? 0) > length) return didNotPlay;
  if ((period.offMin ?? 0) > length) return { ...period, end: "full", offMin: null, returns: [] };
  const returns = period.returns
    .filter(({ onMin }) => onMin <= length)
    .map(({ onMin, offMin }) => ({ onMin, offMin: (offMin ?? 0) > length ? null : offMin }));
  return { ...period, returns };
}

/** The entries that remain in a match of this length. Ask first where `losesEntries` says so. */
export function fitPeriods(periods: readonly Period[], match: MatchLength): Period[] {
  return Array.from({ length: periodCount(match) }, (_, index) =>
    fitPeriod(periods[index] ?? didNotPlay, match.periodMinutes),
  );
}

/** Like `fitPeriods`, for an edit of the format or the minutes alone. A teammate may have changed the other. */
export function refitPeriods(
  periods: readonly Period[],
  { format, periodMinutes }: Partial<MatchLength>,
): Period[] {
  return Array.from({ length: format ? periodsOfFormat[format] : periods.length }, (_, index) =>
    fitPeriod(periods[index] ?? didNotPlay, periodMinutes ?? Infinity),
  );
}

export function losesEntries(periods: readonly Period[], match: MatchLength): boolean {
  return periods.some((period, index) =>
    index < periodCount(match) ? !fitsPeriod(period, match.periodMinutes) : period.start !== "none",
  );
}

/** The row of a player for whom nothing is entered. */
export function blankStat(match: MatchLength & { id: string }, playerId: string): StatFields {
  return { matchId: match.id, playerId, goals: 0, assists: 0, blocks: 0, periods: fitPeriods([], match) };
}
