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
}

type Scores = Omit<ResultFields, "kicks">;

function scoreOf(ours: number | null, theirs: number | null): Score | null {
  return ours === null || theirs === null ? null : { for: ours, against: theirs };
}

function outcomeOf(score: Score): Outcome {
  if (score.for === score.against) return "draw";
  return score.for > score.against ? "win" : "loss";
}

/** Null for a fixture, and for a practice saved without a result. */
export function resultOf(match: Scores): Result | null {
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
