import * as z from "zod";
import { countScored, isWalkover, totalGoals } from "../football/result";
import * as field from "../input/fields";
import { type Report, reportTo, say } from "../input/fields";
import { inputLimits } from "../input/limits";
import type { Edit } from "../sync/kind-rules";
import type { Stored } from "./stored";

export const matchTypes = ["official", "subOfficial", "practice"] as const;
export const matchFormats = ["halves", "single", "thirds", "quarters"] as const;
export const walkovers = ["walkoverWin", "walkoverLoss"] as const;
export const matchStatuses = ["postponed", "cancelled", ...walkovers] as const;
export const homeOrAwayValues = ["home", "away"] as const;

const kickSchema = z.object({
  side: z.enum(["for", "against"], say("invalid")),
  scored: z.boolean(say("invalid")),
  /** Our taker, if named. */
  playerId: field.optionalId,
});

const resultSchema = z.object({
  /** Why the match was not played. It then has no score. */
  status: field.optionalChoice(matchStatuses),
  recordResult: z.boolean(say("invalid")).default(true),
  goalsFor: field.optionalCount,
  goalsAgainst: field.optionalCount,
  hasExtraTime: field.flag,
  etFor: field.optionalCount,
  etAgainst: field.optionalCount,
  hasPk: field.flag,
  pkFor: field.optionalCount,
  pkAgainst: field.optionalCount,
  kicks: field
    .list(kickSchema, inputLimits.kicks, "tooManyKicks")
    .nullish()
    .transform((kicks) => kicks ?? []),
});

/** These only make sense together, so an edit to one carries them all. */
export const resultFieldNames = resultSchema.keyof().options;

/** Each field alone. `matchSchema` adds the rules between them. */
export const matchFieldsSchema = z.object({
  type: z.enum(matchTypes, say("invalid")),
  opponent: field.name,
  startsAt: field.instant,
  /** False when only the day of `startsAt` is known. */
  hasTime: z.boolean(say("invalid")).default(true),
  competition: field.optionalName,
  round: field.optionalName,
  /** Where the team finished in the competition, on the match that settled it. */
  placing: field.optionalName,
  homeOrAway: field.optionalChoice(homeOrAwayValues),
  venueId: field.optionalId,
  format: z.enum(matchFormats, say("invalid")),
  periodMinutes: field.integer(1, inputLimits.periodMinutes, "periodRange"),
  /** The length of each half of extra time, for the live clock. */
  etMinutes: field.optionalInteger(1, inputLimits.extraTimeMinutes, "extraTimeRange"),
  ...resultSchema.shape,
  memo: field.memo,
});

export type MatchType = (typeof matchTypes)[number];
export type MatchFormat = (typeof matchFormats)[number];
export type MatchStatus = (typeof matchStatuses)[number];
export type HomeOrAway = (typeof homeOrAwayValues)[number];
export type Kick = z.output<typeof kickSchema>;
export type ResultFields = z.output<typeof resultSchema>;
export type MatchFields = z.output<typeof matchFieldsSchema>;

export interface Match extends MatchFields, Stored {
  createdBy: string | null;
}

const scoreFields = {
  regulation: ["goalsFor", "goalsAgainst"],
  extraTime: ["etFor", "etAgainst"],
  shootOut: ["pkFor", "pkAgainst"],
} as const;
type ScorePair = (typeof scoreFields)[keyof typeof scoreFields];

function checkResult(match: MatchFields, report: Report): void {
  const entered = (pair: ScorePair): ScorePair[number][] => pair.filter((side) => match[side] !== null);
  const requireBoth = (pair: ScorePair): void => {
    for (const side of pair) if (match[side] === null) report("bothScores", side);
  };
  const hasScore = entered(scoreFields.regulation).length > 0;

  if (!match.recordResult && match.type !== "practice") report("resultRequired", "recordResult");
  if (!match.recordResult && hasScore) report("scoreWithoutResult", "goalsFor");
  if (match.status && hasScore) report("scoreWithStatus", "status");
  if (!match.recordResult && isWalkover(match)) report("scoreWithoutResult", "status");
  if (hasScore) requireBoth(scoreFields.regulation);
  else if (match.hasExtraTime || match.hasPk) report("regulationFirst", "goalsFor");

  if (match.hasExtraTime) requireBoth(scoreFields.extraTime);
  else for (const side of entered(scoreFields.extraTime)) report("extraTimeOff", side);

  if (match.hasPk) {
    requireBoth(scoreFields.shootOut);
    checkShootOut(match, report);
  } else {
    for (const side of entered(scoreFields.shootOut)) report("shootOutOff", side);
    if (match.kicks.length > 0) report("shootOutOff", "kicks");
  }
}

function checkShootOut(match: MatchFields, report: Report): void {
  const total = totalGoals(match);
  if (total && total.for !== total.against) report("shootOutNotLevel", "pkFor");
  if (match.pkFor !== null && match.pkFor === match.pkAgainst) report("shootOutLevel", "pkFor");
  if (match.kicks.length === 0) return;
  const scored = countScored(match.kicks);
  if (scored.for !== match.pkFor || scored.against !== match.pkAgainst) report("kicksMismatch", "pkFor");
  if (match.kicks.some((kick) => kick.side === "against" && kick.playerId)) report("invalid", "kicks");
}

export const matchSchema = matchFieldsSchema.superRefine((match, context) =>
  checkResult(match, reportTo(context)),
);

type ImplyingField = "type" | "recordResult" | "goalsFor" | "startsAt" | "status";

/**
 * Only a practice can go without a result, so changing to another type turns the result on. A match that is given
 * a score was played after all, and a postponed one that is given a new date is a fixture again.
 */
export function withImpliedChanges<Changes extends Partial<Record<ImplyingField, unknown>>>(
  changes: Changes,
  before?: MatchFields,
): Changes {
  const leavesPractice = changes.type !== undefined && changes.type !== "practice";
  const getsScore = field.optionalCount.safeParse(changes.goalsFor).data !== null;
  const newStart = before?.status === "postponed" && field.instant.safeParse(changes.startsAt).data;
  const isRearranged = Boolean(newStart) && newStart !== before?.startsAt;
  const losesWalkover = changes.recordResult === false && before && isWalkover(before);
  return {
    ...(leavesPractice && { recordResult: true }),
    ...(before?.status && (getsScore || isRearranged || losesWalkover) && { status: null }),
    ...changes,
  };
}

/** A typed shoot-out score keeps kicks that add up to it, and a result switched off keeps the match a practice. */
export function mergeMatchEdit(
  { seen, changes }: Edit<MatchFields>,
  current: MatchFields,
): Partial<MatchFields> {
  const merged = { ...withImpliedChanges(changes, current) };
  // Only someone who saw that the match is postponed, and then chose another kick-off, has rearranged it.
  const rearranges = seen.status === "postponed" && changes.startsAt !== seen.startsAt;
  const staysPostponed = changes.startsAt && current.status === "postponed" && !rearranges;
  if (staysPostponed && !("status" in changes) && !("goalsFor" in changes)) merged.status = current.status;
  const hasScoreOf = (match: MatchFields): boolean =>
    changes.pkFor === match.pkFor && changes.pkAgainst === match.pkAgainst;
  const clearsKicks = seen.kicks.length > 0 && hasScoreOf(seen);
  if (changes.kicks?.length === 0 && !clearsKicks && hasScoreOf(current)) merged.kicks = current.kicks;
  if (changes.recordResult === false && current.type !== "practice") merged.type = "practice";
  return merged;
}
