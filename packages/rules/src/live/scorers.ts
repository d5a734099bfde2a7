import { inputLimits } from "../input/limits";
import { sameValue } from "../input/same-value";
import type { Match } from "../records/match";
import type { MomentFields } from "../records/moment";
import type { Stat } from "../records/stat";
import type { LiveMatch } from "./clock";
import { type LogEdit, type MomentChange, type NewMoment, parseMinute } from "./corrections";
import { type RowChange, rowChanges } from "./full-time";
import {
  assistsBy,
  type BothScores,
  type Credit,
  creditedTo,
  type GoalSlot,
  goalsBy,
  goalSlots,
  isNamed,
  isSameScorer,
  isTapped,
  type KnownGoals,
  noCredit,
  type OurScore,
  scorersInRows,
  slotsOfSide,
  takeFrom,
} from "./goal-slots";
import type { LiveGoal, Scorer, Side } from "./goals";

interface GoalEntry extends Credit {
  /** Whom the goal showed before. */
  was: Scorer;
  /** As typed. Absent while it is left as the log has it. */
  minute?: string;
}

/** What a person has entered under the score. It holds only their own input, so a teammate's later save still shows. */
export interface EnteredScorers {
  /** The scorers that were stored when they began. */
  seen: Scorer[];
  /** By the slot's key. */
  goals: Record<string, GoalEntry>;
}

export interface ShownGoal extends GoalSlot {
  entry: GoalEntry | undefined;
}

function scorerOf({ playerId, ownGoal }: Scorer): Scorer {
  return { playerId, ownGoal };
}

function storedScorers({ goals, rows }: KnownGoals): Scorer[] {
  const logged = goals.filter((goal) => goal.side === "for" && isNamed(goal)).map(scorerOf);
  const onlyInRows = scorersInRows(rows);
  for (const scorer of logged) takeFrom(onlyInRows, scorer);
  return [...logged, ...onlyInRows];
}

/** The goals with a person's input laid over them. A scorer whom a teammate has saved since is the same goal. */
export function shownGoals(known: KnownGoals, typed: OurScore, entered: EnteredScorers | null): ShownGoal[] {
  const slots = goalSlots(known, typed).map((slot) => ({ ...slot, entry: entered?.goals[slot.key] }));
  const left = slots.filter(isNamed).map(scorerOf);
  const savedSince = storedScorers(known);
  for (const scorer of entered?.seen ?? []) takeFrom(savedSince, scorer);
  for (const { entry } of slots) {
    if (!entry) continue;
    takeFrom(left, entry.was);
    if (!isSameScorer(entry, entry.was) && takeFrom(savedSince, entry)) takeFrom(left, entry);
  }
  const open = slots.filter((slot) => !slot.entry && !takeFrom(left, slot));
  return slots.map((slot) => {
    const { entry } = slot;
    if (entry) return creditedTo({ ...slot, assistId: entry.assistId }, entry);
    return open.includes(slot) ? creditedTo(slot, left[open.indexOf(slot)] ?? noCredit) : slot;
  });
}

export type GoalInput = Partial<Omit<GoalEntry, "was">>;

export function withEntry(
  entered: EnteredScorers | null,
  known: KnownGoals,
  goal: ShownGoal,
  change: GoalInput,
): EnteredScorers {
  const entry = { was: scorerOf(goal), ...scorerOf(goal), assistId: goal.assistId, ...goal.entry, ...change };
  return {
    seen: entered?.seen ?? storedScorers(known),
    goals: { ...entered?.goals, [goal.key]: creditedTo(entry, entry) },
  };
}

type GoalMinute = Pick<MomentFields, "period" | "extraTime" | "minute">;

/** No text is no minute. Null unless it lies in the goal's own stage of the match. */
export function readGoalMinute(match: LiveMatch, text: string, extraTime: boolean): GoalMinute | null {
  if (text.trim() === "") return { period: null, extraTime, minute: null };
  const typed = parseMinute(text, match);
  return typed?.extraTime === extraTime && typed.minute <= 2 * inputLimits.periodMinutes ? typed : null;
}

export interface ScorerChanges extends Required<LogEdit> {
  rows: RowChange[];
  /** The goals that go without the person having replaced their scorer. */
  lost: Credit[];
}

function minuteEntered(match: LiveMatch, { entry, extraTime }: ShownGoal): GoalMinute | null {
  return entry?.minute === undefined ? null : readGoalMinute(match, entry.minute, extraTime);
}

function changedTaps(match: LiveMatch, shown: ShownGoal): MomentChange[] {
  const { goal, entry, place, playerId, ownGoal, assistId } = shown;
  if (!goal) return [];
  // The rows do not say which goal was whose, so their names are not written on a goal that nobody chose them for.
  const renames = !isSameScorer(goal, shown) && (entry !== undefined || isNamed(goal));
  const reassists = goal.assistId !== assistId && (entry !== undefined || renames);
  return goal.taps.flatMap((from) => {
    const to = {
      ...from,
      ...(renames && { playerId, ownGoal }),
      ...(reassists && { assistId }),
      ...(from.at === null && { place }),
      ...minuteEntered(match, shown),
    };
    return sameValue(from, to) ? [] : [{ from, to }];
  });
}

function addedEntry(match: LiveMatch, shown: ShownGoal): NewMoment[] {
  const { goal, entry, place, extraTime, playerId, ownGoal, assistId } = shown;
  const when = minuteEntered(match, shown);
  const saysSomething = isNamed(shown) || assistId !== null || Boolean(when?.minute);
  if (goal || !entry || !saysSomething) return [];
  return [{ type: "goal", side: "for", place, extraTime, playerId, ownGoal, assistId, ...when }];
}

/** The assists in the rows that belong to none of these goals, as a player's id for each. */
export function looseAssists({ goals, rows }: KnownGoals, shown: readonly Credit[]): string[] {
  return rows.flatMap(({ playerId, assists }) => {
    const length = assists - Math.max(assistsBy(playerId, goals), assistsBy(playerId, shown));
    return Array.from({ length }, () => playerId);
  });
}

interface StoredGoals {
  match: Match;
  goals: readonly LiveGoal[];
  rows: readonly Stat[];
}

/** A goal that was tapped live is never removed here: only the timeline knows which. */
function droppedGoals(side: Side, goals: readonly LiveGoal[], slots: readonly GoalSlot[]): LiveGoal[] {
  return goals.filter(
    (goal) => goal.side === side && !isTapped(goal) && !slots.some((one) => one.goal === goal),
  );
}

function hasDetails({ ownGoal, assistId, time, taps }: LiveGoal): boolean {
  return Boolean(ownGoal || assistId || time) || taps.some(({ videoId }) => videoId !== null);
}

/** Rows get whole values, so two people who name the same scorers write the same thing. */
function ourChanges(
  stored: StoredGoals,
  saved: LiveMatch & OurScore,
  entered: EnteredScorers | null,
): ScorerChanges {
  const { match, goals, rows } = stored;
  const known = { score: match, goals, rows };
  const shown = shownGoals(known, saved, entered);
  const entries = shown.flatMap(({ entry }) => entry ?? []);
  const rises = (["goalsFor", "etFor"] as const).map((stage) => (saved[stage] ?? 0) - (match[stage] ?? 0));
  if (saved.goalsFor === null || (entries.length === 0 && rises.every((rise) => rise === 0)))
    return { add: [], change: [], remove: [], rows: [], lost: [] };

  const dropped = droppedGoals("for", goals, shown);
  // Rows may hold more goals than the score. Entering or raising it is no reason to cut them.
  const cuts = entries.length > 0 || dropped.length > 0 || rises.some((rise) => rise < 0);
  const loose = looseAssists(known, shown);
  const named = shown.flatMap(({ playerId, assistId }) => [playerId, assistId]).filter((id) => id !== null);

  const unplaced = cuts ? scorersInRows(rows) : [];
  for (const scorer of shown) takeFrom(unplaced, scorer);
  for (const entry of entries) if (!isSameScorer(entry, entry.was)) takeFrom(unplaced, entry.was);
  return {
    add: shown.flatMap((one) => addedEntry(saved, one)),
    change: shown.flatMap((one) => changedTaps(saved, one)),
    remove: dropped.flatMap(({ taps }) => taps),
    rows: rowChanges(match, rows, named, ({ playerId, goals: before }) => ({
      goals: Math.max(goalsBy(playerId, shown), cuts ? 0 : before),
      assists: assistsBy(playerId, shown) + loose.filter((id) => id === playerId).length,
    })),
    lost: [
      ...unplaced.map((scorer) => ({ ...scorer, assistId: null })),
      ...dropped.filter((goal) => !goal.playerId && hasDetails(goal)),
    ],
  };
}

/** What saving the score form changes besides the match. */
export function scorerChanges(
  stored: StoredGoals,
  saved: LiveMatch & BothScores,
  entered: EnteredScorers | null,
): ScorerChanges {
  const { match, goals } = stored;
  const ours = ourChanges(stored, saved, entered);
  const keepsTheirs = saved.goalsAgainst === match.goalsAgainst && saved.etAgainst === match.etAgainst;
  if (saved.goalsAgainst === null || keepsTheirs) return ours;
  const theirs = slotsOfSide("against", goals, match, saved);
  const dropped = droppedGoals("against", goals, theirs);
  return {
    ...ours,
    change: [...ours.change, ...theirs.flatMap((slot) => changedTaps(saved, { ...slot, entry: undefined }))],
    remove: [...ours.remove, ...dropped.flatMap(({ taps }) => taps)],
    lost: [...ours.lost, ...dropped.filter(hasDetails).map(() => noCredit)],
  };
}
