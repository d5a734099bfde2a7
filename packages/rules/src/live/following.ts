import { totalGoals } from "../football/result";
import type { Match } from "../records/match";
import type { Moment } from "../records/moment";
import type { StatFields } from "../records/stat";
import type { LiveLog } from "./log";

/** False for most matches, and far cheaper to ask than reading their logs. */
export function mayBeInPlay(match: Match, moments: readonly Moment[]): boolean {
  if (match.goalsFor !== null || match.status !== null) return false;
  return moments.length > 0 && moments.every(({ type }) => type !== "fullTime");
}

/** When a tap was last made, or reached the server. */
export function lastNewsAt(moments: readonly Moment[]): number {
  return Math.max(0, ...moments.map(({ at, updatedAt }) => Date.parse(updatedAt || (at ?? "")) || 0));
}

export interface GoalsBy {
  /** Null for own goals. */
  playerId: string | null;
  goals: number;
}

/**
 * Who scored for us. In play the log says. Afterwards the players' rows do, and the log adds only what they lack
 * and the score has room for, so no goal is named twice.
 */
export function scorersOf(match: Match, log: LiveLog, rows: readonly StatFields[]): GoalsBy[] {
  const total = totalGoals(match);
  const isInPlay = log.periods.length > 0 && log.phase !== "finished";
  if (match.status !== null || (!total && !isInPlay)) return [];
  const named = new Map<string | null, number>(isInPlay ? [] : rows.map((row) => [row.playerId, row.goals]));
  let room = (total?.for ?? Infinity) - [...named.values()].reduce((sum, goals) => sum + goals, 0);
  const ownGoals = log.goals.filter(({ side, ownGoal }) => side === "for" && ownGoal).length;
  for (const { playerId, goals } of [...log.rows, { playerId: null, goals: ownGoals }]) {
    const had = named.get(playerId) ?? 0;
    const more = Math.max(0, Math.min(goals - had, room));
    named.set(playerId, had + more);
    room -= more;
  }
  return [...named].flatMap(([playerId, goals]) => (goals > 0 ? [{ playerId, goals }] : []));
}
