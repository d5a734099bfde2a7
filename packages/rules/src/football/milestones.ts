import type { LoggedMatch } from "./match-log";
import { countsForPlayers, isAppearance, type RowsOfMatch } from "./player-totals";

const markedAppearances = [25, 50, 100];
const goalsInHatTrick = 3;

export interface Milestone {
  kind: "firstAppearance" | "nthAppearance" | "firstGoal" | "hatTrick";
  playerId: string;
  /** The match in which it fell. */
  entry: LoggedMatch;
  /** Which appearance it was or, for the other two kinds, the player's goals in the match. */
  count: number;
}

/**
 * Every player's milestones, newest first. A first is a first in `log`, so give the team's whole log and
 * filter the answer.
 */
export function milestonesIn(log: readonly LoggedMatch[], rowsOf: RowsOfMatch, now: number): Milestone[] {
  const milestones: Milestone[] = [];
  const appearances = new Map<string, number>();
  const scorers = new Set<string>();
  for (const entry of [...log].reverse()) {
    if (!countsForPlayers(entry, now)) continue;
    for (const row of rowsOf(entry.match.id)) {
      if (!isAppearance(row)) continue;
      const { playerId, goals } = row;
      const nth = (appearances.get(playerId) ?? 0) + 1;
      appearances.set(playerId, nth);
      if (nth === 1) milestones.push({ kind: "firstAppearance", playerId, entry, count: nth });
      if (markedAppearances.includes(nth))
        milestones.push({ kind: "nthAppearance", playerId, entry, count: nth });
      if (goals === 0) continue;
      if (!scorers.has(playerId)) milestones.push({ kind: "firstGoal", playerId, entry, count: goals });
      if (goals >= goalsInHatTrick) milestones.push({ kind: "hatTrick", playerId, entry, count: goals });
      scorers.add(playerId);
    }
  }
  return milestones.reverse();
}
