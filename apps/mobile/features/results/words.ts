import {
  type HomeOrAway,
  isUpcoming,
  type LoggedMatch,
  type MatchFields,
  type MatchFormat,
  type MatchLength,
  type MatchStatus,
  type MatchType,
  type Outcome,
  type Result,
  type Score,
  toWallTime,
} from "@ysr/rules";
import type { Tone } from "@ysr/ui";
import { t } from "@/locales";
import { deviceTimeZone, formatDay, formatTime } from "../common/dates";

export const outcomeTones: Record<Outcome, Tone> = { win: "success", draw: "warning", loss: "danger" };

export function typeName(type: MatchType): string {
  return t(`matches.types.${type}`);
}

/** "Postponed", "Walkover win". */
export function statusName(status: MatchStatus): string {
  return t(`matches.statuses.${status}`);
}

export function homeOrAwayName(homeOrAway: HomeOrAway): string {
  return t(`matches.sides.${homeOrAway}`);
}

/** "City Cup · Final", or empty with neither. */
export function competitionText({ competition, round }: Pick<MatchFields, "competition" | "round">): string {
  return [competition, round].filter(Boolean).join(" · ");
}

/** "City Cup · Final · Away", or as much of it as is known. */
export function occasionText(match: MatchFields): string {
  const side = match.homeOrAway && homeOrAwayName(match.homeOrAway);
  return [competitionText(match), side].filter(Boolean).join(" · ");
}

/** "Two halves". */
export function formatName(format: MatchFormat): string {
  return t(`matches.form.formats.${format}`);
}

/** "3 periods of 15 min". */
export function lengthText({ format, periodMinutes }: MatchLength): string {
  return t(`matches.detail.${format}`, { minutes: periodMinutes });
}

/** "First half", "Period 2", "Quarter 3". `index` counts from 0. */
export function periodName(format: MatchFormat, index: number): string {
  if (format === "halves") return t(index === 0 ? "matches.periods.firstHalf" : "matches.periods.secondHalf");
  return t(`matches.periods.${format}`, { number: index + 1 });
}

/** "1st half", "P2", "Q3", where four must fit side by side. */
export function shortPeriodName(format: MatchFormat, index: number): string {
  if (format === "single") return periodName(format, index);
  if (format === "halves")
    return t(index === 0 ? "matches.shortPeriods.firstHalf" : "matches.shortPeriods.secondHalf");
  return t(`matches.shortPeriods.${format}`, { number: index + 1 });
}

type KickOff = Pick<MatchFields, "startsAt" | "hasTime">;

/** "Sat, Apr 18, 2026 · 9:30 AM", or the day alone when the kick-off is not known. */
export function kickOffText(
  { startsAt, hasTime }: KickOff,
  timeZone: string,
  style: "short" | "medium" | "long" = "long",
): string {
  const { day, time } = toWallTime(startsAt, timeZone);
  return hasTime ? `${formatDay(day, style)} · ${formatTime(time)}` : formatDay(day, style);
}

/** "2–1", with our side first. */
export function scoreText(score: Score): string {
  return `${score.for}–${score.against}`;
}

/** "2–1", or "W/O" for a walkover, which has no goals. */
export function goalsText(result: Result): string {
  return result.isWalkover ? t("matches.walkover") : scoreText(result.goals);
}

function verdict({ outcome, shootOut }: Result): Outcome | "pkWin" | "pkLoss" {
  if (!shootOut) return outcome;
  return outcome === "win" ? "pkWin" : "pkLoss";
}

/** "Win", "PK loss". */
export function resultName(result: Result): string {
  if (result.isWalkover) return statusName(result.outcome === "win" ? "walkoverWin" : "walkoverLoss");
  return t(`matches.outcomes.${verdict(result)}`);
}

/** "W", "PK L". */
export function resultLetter(result: Result): string {
  return t(`matches.letters.${verdict(result)}`);
}

/** "Won 2–1", or "2–2 after extra time, won 4–3 on penalties". */
export function resultInWords(result: Result): string {
  if (result.isWalkover) return resultName(result);
  const goals = scoreText(result.goals);
  const score = result.extraTime ? t("matches.result.afterExtraTime", { score: goals }) : goals;
  return t(`matches.result.${verdict(result)}`, {
    score,
    kicks: result.shootOut ? scoreText(result.shootOut) : "",
  });
}

/** What a match without a result shows in its place: "Upcoming", "No result", "Postponed". */
export function noScoreLabel(entry: LoggedMatch, now: number): string {
  if (entry.match.status) return statusName(entry.match.status);
  return t(isUpcoming(entry, now) ? "matches.upcoming" : "matches.noResult");
}

/** Names the team's time zone where the device is in another. */
export function zoneNote(timeZone: string): string | undefined {
  return timeZone === deviceTimeZone() ? undefined : t("matches.form.zone", { zone: timeZone });
}
