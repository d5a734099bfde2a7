import type { ResultFields } from "../records/match";
import type { StatFields } from "../records/stat";
import type { LiveGoal, Scorer, Side } from "./goals";

export interface Credit extends Scorer {
  assistId: string | null;
}

export const noCredit: Credit = { playerId: null, ownGoal: false, assistId: null };

export type OurScore = Pick<ResultFields, "goalsFor" | "etFor">;

export type BothScores = OurScore & Pick<ResultFields, "goalsAgainst" | "etAgainst">;

/** All that is stored about who scored for us in a match. */
export interface KnownGoals {
  score: OurScore;
  /** The log's, of both sides. */
  goals: readonly LiveGoal[];
  rows: readonly StatFields[];
}

/** One goal in a score. */
export interface GoalSlot extends Credit {
  /** Its stage and its turn in it, which stay the same when the other stage's score changes. */
  key: string;
  extraTime: boolean;
  /** The `place` of an entry about it. */
  place: number;
  /** Undefined if the log lacks it. */
  goal: LiveGoal | undefined;
}

export function isNamed({ playerId, ownGoal }: Scorer): boolean {
  return playerId !== null || ownGoal;
}

export function isSameScorer(a: Scorer, b: Scorer): boolean {
  return a.playerId === b.playerId && a.ownGoal === b.ownGoal;
}

export function isTapped({ taps }: LiveGoal): boolean {
  return taps[0].at !== null;
}

/** Removes one goal by this scorer from the list. False if it has none. */
export function takeFrom(scorers: Scorer[], scorer: Scorer): boolean {
  const index = scorers.findIndex((other) => isSameScorer(other, scorer));
  if (index >= 0) scorers.splice(index, 1);
  return index >= 0;
}

/** An entry for each goal in the rows, in an order that every device shares. */
export function scorersInRows(rows: readonly StatFields[]): Scorer[] {
  return [...rows]
    .sort((a, b) => (a.playerId < b.playerId ? -1 : 1))
    .flatMap(({ playerId, goals }) => Array.from({ length: goals }, () => ({ playerId, ownGoal: false })));
}

export function creditedTo<Slot extends Credit>(slot: Slot, { playerId, ownGoal }: Scorer): Slot {
  const assistId = ownGoal || slot.assistId === playerId ? null : slot.assistId;
  return { ...slot, playerId, ownGoal, assistId };
}

/** Tapped goals hold the first places, and entries follow in the order of the score: regulation, then extra time. */
function loggedSlots(ofSide: readonly LiveGoal[], score: OurScore, typed: OurScore): GoalSlot[] {
  const tappedInExtraTime = ofSide.filter((goal) => isTapped(goal) && goal.extraTime).length;
  const tappedBefore = ofSide.filter(isTapped).length - tappedInExtraTime;

  return [false, true].flatMap((extraTime) => {
    const firstPlace = ({ goalsFor }: OurScore): number =>
      1 + (extraTime ? Math.max(goalsFor ?? 0, tappedBefore) : tappedInExtraTime);
    const inStage = ofSide.filter((goal) => goal.extraTime === extraTime);
    const entered = inStage.filter((goal) => !isTapped(goal)).sort((a, b) => a.place - b.place);
    const waiting = [...inStage.filter(isTapped), ...entered];
    const count = (extraTime ? typed.etFor : typed.goalsFor) ?? 0;

    return Array.from({ length: count }, (_, index): GoalSlot => {
      const [next] = waiting;
      // A lower score drops the goals that nobody entered before any that someone did.
      const isDue =
        next &&
        (isTapped(next) || next.place <= firstPlace(score) + index || waiting.length >= count - index);
      const goal = isDue ? waiting.shift() : undefined;
      const { playerId, ownGoal, assistId } = goal ?? noCredit;
      const place = goal && isTapped(goal) ? goal.place : firstPlace(typed) + index;
      const key = `${extraTime ? "extraTime" : "regulation"}${index + 1}`;
      return { key, extraTime, place, goal, playerId, ownGoal, assistId };
    });
  });
}

function goalsOf(side: Side, goals: readonly LiveGoal[]): LiveGoal[] {
  return goals.filter((goal) => goal.side === side);
}

function seenFrom(side: Side, score: BothScores): OurScore {
  return side === "for" ? score : { goalsFor: score.goalsAgainst, etFor: score.etAgainst };
}

/** One side's goals in the `typed` score, as the log alone has them. */
export function slotsOfSide(
  side: Side,
  goals: readonly LiveGoal[],
  stored: BothScores,
  typed: BothScores,
): GoalSlot[] {
  return loggedSlots(goalsOf(side, goals), seenFrom(side, stored), seenFrom(side, typed));
}

/** The goals of the stored score that the log lacks. */
export function unloggedSlots(side: Side, goals: readonly LiveGoal[], score: BothScores): GoalSlot[] {
  const slots = slotsOfSide(side, goals, score, score);
  const taken = new Set(goalsOf(side, goals).map(({ place }) => place));
  const lacking = slots.filter(({ goal }) => !goal).slice(0, Math.max(0, slots.length - taken.size));
  // A score that was changed without the form leaves entries at their old places.
  for (const slot of lacking) {
    while (taken.has(slot.place)) slot.place += 1;
    taken.add(slot.place);
  }
  return lacking;
}

/**
 * Our goals in the `typed` score, each once. The log names them first. Goals that only the rows have then go to the
 * unnamed ones, and after that replace names that the rows do not bear out.
 */
export function goalSlots(known: KnownGoals, typed: OurScore): GoalSlot[] {
  const slots = loggedSlots(goalsOf("for", known.goals), known.score, typed);
  const onlyInRows = scorersInRows(known.rows);
  const onlyInLog = slots.filter((slot) => slot.playerId !== null && !takeFrom(onlyInRows, slot));
  const open = [...slots.filter((slot) => !isNamed(slot)), ...onlyInLog];
  return slots.map((slot) => {
    const scorer = onlyInRows[open.indexOf(slot)];
    return scorer ? creditedTo(slot, scorer) : slot;
  });
}

export function goalsBy(playerId: string, scorers: readonly Scorer[]): number {
  return scorers.filter((scorer) => scorer.playerId === playerId).length;
}

export function assistsBy(playerId: string, credits: readonly Credit[]): number {
  return credits.filter(({ assistId }) => assistId === playerId).length;
}
