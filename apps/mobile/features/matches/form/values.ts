import {
  type Kick,
  type LoggedMatch,
  type Match,
  type MatchFields,
  type MatchFormat,
  matchMinutes,
  type MatchType,
  toWallTime,
  type WallTime,
} from "@ysr/rules";
import type { UseFormReturn } from "react-hook-form";
import { isUpcoming } from "../words";

/** The result as typed. A stage that is switched off keeps its text, so switching it back on loses nothing. */
export interface ResultValues {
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

export interface MatchValues extends ResultValues, WallTime {
  type: MatchType;
  opponent: string;
  venueId: string | null;
  format: MatchFormat;
  periodMinutes: string;
}

export type MatchForm = UseFormReturn<MatchValues, unknown, MatchFields>;

type Setting = Pick<MatchFields, "type" | "venueId" | "format" | "periodMinutes">;

const firstSetting: Setting = { type: "official", venueId: null, format: "halves", periodMinutes: 20 };
const BREAK_MINUTES = 10;
const LAST_MINUTE = 24 * 60 - 1;

export const noScore: ResultValues = {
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
  return { ...noScore, ...when, type, opponent: "", venueId, format, periodMinutes: String(periodMinutes) };
}

/** Starts from the last match played, or from the next fixture when none has been. */
export function newValues(log: readonly LoggedMatch[], now: number, timeZone: string): MatchValues {
  const last = log.find(({ match }) => !isUpcoming(match, now)) ?? log.at(-1);
  return blankValues(last?.match ?? firstSetting, toWallTime(now, timeZone));
}

/** The next game of the same day, after this one and a break. */
export function followingValues(saved: MatchFields, timeZone: string): MatchValues {
  const { day, time } = toWallTime(saved.startsAt, timeZone);
  const [hours = 0, minutes = 0] = time.split(":").map(Number);
  const next = Math.min(hours * 60 + minutes + matchMinutes(saved) + BREAK_MINUTES, LAST_MINUTE);
  const clock = [Math.floor(next / 60), next % 60].map((part) => String(part).padStart(2, "0"));
  return blankValues(saved, { day, time: clock.join(":") });
}

export function valuesOf(match: Match, timeZone: string): MatchValues {
  const text = (count: number | null): string => String(count ?? "");
  return {
    ...blankValues(match, toWallTime(match.startsAt, timeZone)),
    opponent: match.opponent,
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
  };
}

export function setValues(form: MatchForm, values: Partial<MatchValues>): void {
  for (const name of Object.keys(values) as (keyof MatchValues)[]) {
    const value = values[name];
    if (value !== undefined) form.setValue(name, value, { shouldDirty: true });
  }
}
