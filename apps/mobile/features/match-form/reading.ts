import {
  type EveryField,
  keptStages,
  type Match,
  type MatchFields,
  matchFieldsSchema,
  matchSchema,
  type OurScore,
  type Problem,
  problemsByField,
  readGoalMinute,
  type Result,
  resultOf,
  type Score,
  type Scores,
  shownGoals,
  type ShownGoal,
  toInstant,
  toWallTime,
  usualExtraTimeMinutes,
  type WallTime,
} from "@ysr/rules";
import type { Resolver } from "react-hook-form";
import * as z from "zod";
import { type MatchValues, noScore, type ResultValues } from "./values";

const daySchema = z.iso.date();
const timeSchema = z.iso.time({ precision: -1 });

export function isDay(text: unknown): text is string {
  return daySchema.safeParse(text).success;
}

function kickOffOf({ day, time }: WallTime, timeZone: string): string | null {
  return isDay(day) && timeSchema.safeParse(time).success ? toInstant({ day, time }, timeZone) : null;
}

function count(typed: string): number | null {
  return matchFieldsSchema.shape.goalsFor.safeParse(typed).data ?? null;
}

export function typedScore(ours: string, theirs: string): Score | null {
  const score = { for: count(ours), against: count(theirs) };
  return score.for === null || score.against === null ? null : { for: score.for, against: score.against };
}

/** What is typed so far, whether or not it is to be recorded. */
export function typedScores(values: ResultValues): Scores {
  return {
    ...values,
    status: null,
    recordResult: true,
    goalsFor: count(values.goalsFor),
    goalsAgainst: count(values.goalsAgainst),
    etFor: count(values.etFor),
    etAgainst: count(values.etAgainst),
    pkFor: count(values.pkFor),
    pkAgainst: count(values.pkAgainst),
  };
}

export function typedResult(values: ResultValues): Result | null {
  return resultOf(typedScores(values));
}

export function ourTypedScore({ goalsFor, hasExtraTime, etFor }: ResultValues): OurScore {
  return { goalsFor: count(goalsFor), etFor: hasExtraTime ? count(etFor) : null };
}

/** The first of our goals whose typed minute the match does not have. */
export function badMinuteIn(values: MatchValues): ShownGoal | undefined {
  const score = ourTypedScore(values);
  const { format, periodMinutes, etMinutes } = values;
  const length = { format, periodMinutes: count(periodMinutes) ?? 0, etMinutes: count(etMinutes) };
  return shownGoals({ score, goals: [], rows: [] }, score, values.scorers).find(
    ({ entry, extraTime }) => !readGoalMinute(length, entry?.minute ?? "", extraTime),
  );
}

/** A match that has no length for extra time shows the usual one, which is not an edit. */
function etMinutesOf(
  { hasExtraTime, etMinutes }: MatchValues,
  from: Match | undefined,
): string | number | null {
  const stored = from?.etMinutes ?? null;
  return hasExtraTime && count(etMinutes) !== (stored ?? usualExtraTimeMinutes) ? etMinutes : stored;
}

/** Empties the stages that a save leaves out. `lossesOf` names them first. */
function keptResult(values: MatchValues): ResultValues {
  const { status, recordResult } = values;
  const kept = keptStages({ ...typedScores(values), status, recordResult });
  if (!kept.regulation) return { ...noScore, status, recordResult };
  return {
    ...values,
    ...(!kept.extraTime && { etFor: "", etAgainst: "" }),
    ...(!kept.shootOut && { hasPk: false, pkFor: "", pkAgainst: "", kicks: [] }),
  };
}

// Noon stays on its day if the team's time zone is changed by less than twelve hours.
const UNKNOWN_KICK_OFF = "12:00";

function startsAtOf(values: MatchValues, timeZone: string, from: Match | undefined): string | null {
  const { day, time, hasTime } = values;
  const stored = from && toWallTime(from.startsAt, timeZone);
  // The form shows neither seconds nor which passing of a repeated hour, so an untouched time is kept as it is.
  if (from && stored?.day === day && (!hasTime || stored.time === time)) return from.startsAt;
  return kickOffOf({ day, time: hasTime ? time : UNKNOWN_KICK_OFF }, timeZone);
}

export function movesKickOff(values: MatchValues, timeZone: string, from: Match): boolean {
  return (startsAtOf(values, timeZone, from) ?? from.startsAt) !== from.startsAt;
}

/** The match has one kick-off, where the form has a date and a time. */
function kickOffProblem({ day, time, hasTime }: MatchValues): Record<string, Problem> {
  if (hasTime && time === "") return { time: "required" };
  return { day: isDay(day) ? "yearRange" : "dateInvalid" };
}

export function matchResolver(timeZone: string, from?: Match): Resolver<MatchValues, unknown, MatchFields> {
  return (values) => {
    const { data, error } = matchSchema.safeParse({
      ...values,
      ...keptResult(values),
      startsAt: startsAtOf(values, timeZone, from),
      memo: from?.memo,
      etMinutes: etMinutesOf(values, from),
    } satisfies EveryField<"match">);
    if (!error) return { values: data, errors: {} };
    const { startsAt, ...others } = problemsByField(error);
    const problems = Object.entries({ ...others, ...(startsAt && kickOffProblem(values)) });
    const errors = Object.fromEntries(
      problems.map(([name, message]) => [name, { type: "validate", message }]),
    );
    return { values: {}, errors };
  };
}
