import type { LoggedMatch } from "./match-log";
import { toWallTime } from "./time";

/** Whether the match's day has begun in the team's time zone. */
export function hasDayCome({ day, timeZone }: LoggedMatch, now: number): boolean {
  return day <= toWallTime(now, timeZone).day;
}

/** Whether the kick-off is still to come, whatever the status. One that is not known may be at any time of its day. */
export function isAhead({ match, day, timeZone }: LoggedMatch, now: number): boolean {
  return match.hasTime ? Date.parse(match.startsAt) > now : day >= toWallTime(now, timeZone).day;
}

/** A fixture that is still to be played. */
export function isUpcoming(entry: LoggedMatch, now: number): boolean {
  return entry.match.goalsFor === null && !entry.match.status && isAhead(entry, now);
}

/** On its own day, until it has a score or a reason to have none. */
export function isPlayableToday({ match, day, timeZone }: LoggedMatch, now: number): boolean {
  return match.goalsFor === null && !match.status && day === toWallTime(now, timeZone).day;
}

/** From the match's day on, until it has a score or a reason to have none. */
export function awaitsScore(entry: LoggedMatch, now: number): boolean {
  const { recordResult, goalsFor, status } = entry.match;
  return recordResult && goalsFor === null && !status && hasDayCome(entry, now);
}
