import {
  type EnteredScorers,
  type HomeOrAway,
  isAhead,
  type Kick,
  type LoggedMatch,
  type Match,
  type MatchFields,
  type MatchFormat,
  matchMinutes,
  type MatchStatus,
  type MatchType,
  toWallTime,
  usualExtraTimeMinutes,
  type WallTime,
} from "@ysr/rules";
import type { UseFormReturn } from "react-hook-form";

/** The result as typed. A stage that is switched off keeps its text, so switching it back on loses nothing. */
export interface ResultValues {
  status: MatchStatus | null;
  recordResult: boolean;
  goalsFor: string;
  goalsAgainst: string;
  hasExtraTime: boolean;
  etFor: string;
  etAgainst: string;
  hasPk: boolean;
  pkFor: string;
  pkAgainst: string;
  kicks: Kick[];
}

/** After "Save and add another": the next game of a festival, or the same kick-off on any other day. */
interface Suggestion extends WallTime {
  timeOnOtherDays: string;
}

export interface MatchValues extends ResultValues, WallTime {
  type: MatchType;
  opponent: string;
  hasTime: boolean;
  competition: string;
  round: string;
  placing: string;
  homeOrAway: HomeOrAway | null;
  venueId: string | null;
  format: MatchFormat;
  periodMinutes: string;
  etMinutes: string;
  /** Null until the user touches one of our goals. */
  scorers: EnteredScorers | null;
  /** The day that the calendar opened the form on. */
  calendarDay: string | null;
  /** Null once the user has chosen a time. */
  suggestion: Suggestion | null;
}

export type MatchForm = UseFormReturn<MatchValues, unknown, MatchFields>;

type Setting = Pick<MatchFields, "type" | "venueId" | "format" | "periodMinutes">;

const firstSetting: Setting = { type: "official", venueId: null, format: "halves", periodMinutes: 20 };
const BREAK_MINUTES = 10;

export const noScore: ResultValues = {
  status: null,
  recordResult: true,
  goalsFor: "",
  goalsAgainst: "",
  hasExtraTime: false,
  etFor: "",
  etAgainst: "",
  hasPk: false,
  pkFor: "",
  pkAgainst: "",
  kicks: [],
};

function blankValues({ type, venueId, format, periodMinutes }: Setting, when: WallTime): MatchValues {
  return {
    ...noScore,
    ...when,
    type,
    opponent: "",
    hasTime: true,
    competition: "",
    round: "",
    placing: "",
    homeOrAway: null,
    venueId,
    format,
    periodMinutes: String(periodMinutes),
    etMinutes: String(usualExtraTimeMinutes),
    scorers: null,
    calendarDay: null,
    suggestion: null,
  };
}

/** Starts from the last match played, or from the next fixture when none has been. */
export function newValues(log: readonly LoggedMatch[], now: number, timeZone: string): MatchValues {
  const last = log.find((entry) => entry.match.goalsFor !== null || !isAhead(entry, now)) ?? log.at(-1);
  return blankValues(last?.match ?? firstSetting, toWallTime(now, timeZone));
}

/** The day alone where the kick-off is not known, so that the form never shows a made-up time. */
function whenOf({ startsAt, hasTime }: MatchFields, timeZone: string): WallTime {
  const when = toWallTime(startsAt, timeZone);
  return hasTime ? when : { ...when, time: "" };
}

/** The next game of the same competition, after this one and a break. */
export function followingValues(saved: MatchFields, timeZone: string): MatchValues {
  const when = whenOf(saved, timeZone);
  const { recordResult, hasTime } = saved;
  const alike = { ...blankValues(saved, when), recordResult, hasTime, competition: saved.competition ?? "" };
  if (!hasTime) return alike;
  const next = toWallTime(
    Date.parse(saved.startsAt) + (matchMinutes(saved) + BREAK_MINUTES) * 60_000,
    timeZone,
  );
  return { ...alike, ...next, suggestion: { ...next, timeOnOtherDays: when.time } };
}

/** A draft moves to a day that was tapped in the calendar, unless it was begun from that same day. */
export function movedTo(calendarDay: string | null, draft: Partial<MatchValues>): Partial<MatchValues> {
  if (calendarDay === null || draft.calendarDay === calendarDay) return draft;
  return { ...draft, ...onDay(calendarDay, draft.suggestion), calendarDay };
}

/** A draft from version 0.1.0 has no `status` beside its score, and no `hasTime` beside its time. */
export function completed(draft: Partial<MatchValues>): Partial<MatchValues> {
  return { ...(draft.goalsFor && { status: null }), ...(draft.time && { hasTime: true }), ...draft };
}

/** The new date, and the kick-off that goes with it while that is only suggested. */
export function onDay(day: string, suggestion: Suggestion | null | undefined): Partial<WallTime> {
  if (!suggestion) return { day };
  return { day, time: day === suggestion.day ? suggestion.time : suggestion.timeOnOtherDays };
}

export function valuesOf(match: Match, timeZone: string): MatchValues {
  const text = (count: number | null): string => String(count ?? "");
  return {
    ...blankValues(match, whenOf(match, timeZone)),
    opponent: match.opponent,
    hasTime: match.hasTime,
    competition: match.competition ?? "",
    round: match.round ?? "",
    placing: match.placing ?? "",
    homeOrAway: match.homeOrAway,
    status: match.status,
    recordResult: match.recordResult,
    goalsFor: text(match.goalsFor),
    goalsAgainst: text(match.goalsAgainst),
    hasExtraTime: match.hasExtraTime,
    etFor: text(match.etFor),
    etAgainst: text(match.etAgainst),
    hasPk: match.hasPk,
    pkFor: text(match.pkFor),
    pkAgainst: text(match.pkAgainst),
    kicks: match.kicks,
    etMinutes: String(match.etMinutes ?? usualExtraTimeMinutes),
  };
}

export function setValues(form: MatchForm, values: Partial<MatchValues>): void {
  for (const name of Object.keys(values) as (keyof MatchValues)[]) {
    const value = values[name];
    if (value !== undefined) form.setValue(name, value, { shouldDirty: true });
  }
}
