import type { Kick, ResultFields } from "../records/match";

export type Outcome = "win" | "draw" | "loss";

export interface Score {
  for: number;
  against: number;
}

export interface Result {
  outcome: Outcome;
  /** Regulation plus extra time. Kicks are never goals. */
  goals: Score;
  regulation: Score;
  /** The goals of extra time alone. */
  extraTime: Score | null;
  shootOut: Score | null;
  /** A win or a loss with no goals, no clean sheet and no appearances. */
  isWalkover?: true;
}

export type Scores = Omit<ResultFields, "kicks">;
type Status = Pick<ResultFields, "status">;

export function isWalkover({ status }: Status): boolean {
  return status === "walkoverWin" || status === "walkoverLoss";
}

export function isCalledOff({ status }: Status): boolean {
  return status === "postponed" || status === "cancelled";
}

export function isCleanSheet(result: Result): boolean {
  return result.goals.against === 0 && !result.isWalkover;
}

function scoreOf(ours: number | null, theirs: number | null): Score | null {
  return ours === null || theirs === null ? null : { for: ours, against: theirs };
}

function outcomeOf(score: Score): Outcome {
  if (score.for === score.against) return "draw";
  return score.for > score.against ? "win" : "loss";
}

/** Null for a fixture, a match that was called off, and a practice saved without a result. */
export function resultOf(match: Scores): Result | null {
  if (isWalkover(match)) {
    const none = { for: 0, against: 0 };
    const outcome = match.status === "walkoverWin" ? "win" : "loss";
    return { outcome, goals: none, regulation: none, extraTime: null, shootOut: null, isWalkover: true };
  }
  const regulation = match.recordResult ? scoreOf(match.goalsFor, match.goalsAgainst) : null;
  if (!regulation) return null;
  const extraTime = match.hasExtraTime ? scoreOf(match.etFor, match.etAgainst) : null;
  const goals = extraTime
    ? { for: regulation.for + extraTime.for, against: regulation.against + extraTime.against }
    : regulation;
  const shootOut = match.hasPk && goals.for === goals.against ? scoreOf(match.pkFor, match.pkAgainst) : null;
  return { outcome: outcomeOf(shootOut ?? goals), goals, regulation, extraTime, shootOut };
}

export function totalGoals(match: Scores): Score | null {
  return resultOf(match)?.goals ?? null;
}

/** Null until every score that makes up the totals is entered. */
export function totalsAreLevel(scores: Scores): boolean | null {
  const result = resultOf(scores);
  if (!result || result.isWalkover || (scores.hasExtraTime && !result.extraTime)) return null;
  return result.goals.for === result.goals.against;
}

/** Which of the stages that were entered a save keeps. */
export function keptStages(scores: Scores): Record<"regulation" | "extraTime" | "shootOut", boolean> {
  const regulation = scores.recordResult && !scores.status;
  return {
    regulation,
    extraTime: regulation && scores.hasExtraTime,
    shootOut: regulation && scores.hasPk && totalsAreLevel(scores) !== false,
  };
}

export function countScored(kicks: readonly Kick[]): Score {
  const score = { for: 0, against: 0 };
  for (const kick of kicks) if (kick.scored) score[kick.side] += 1;
  return score;
}

/** Whether the side that is behind cannot draw level with the kicks that it still has in this round. */
export function kicksDecide(kicks: readonly Kick[]): boolean {
  const scored = countScored(kicks);
  const lead = scored.for - scored.against;
  const leaders = kicks.filter((kick) => kick.side === (lead > 0 ? "for" : "against")).length;
  const toCome = Math.max(0, leaders - (kicks.length - leaders));
  return Math.abs(lead) > toCome;
}

/** Whose turn it is: the side that has taken fewer kicks or, when they are even, the one that began. */
export function nextKicker(kicks: readonly Kick[]): Kick["side"] {
  const ours = kicks.filter((kick) => kick.side === "for").length;
  const theirs = kicks.length - ours;
  if (ours === theirs) return kicks[0]?.side ?? "for";
  return ours < theirs ? "for" : "against";
}
