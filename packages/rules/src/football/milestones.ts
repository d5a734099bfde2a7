import type { StatFields } from "../records/stat";
import type { Appearance } from "./career";
import type { LoggedMatch } from "./match-log";
import { countsForPlayers, isAppearance, type RowsOfMatch } from "./player-totals";

const markedAppearances = [25, 50, 100];
const lastMarked = Math.max(...markedAppearances);
const goalsInHatTrick = 3;

export interface Milestone {
  kind: "firstAppearance" | "nthAppearance" | "firstGoal" | "hatTrick";
  playerId: string;
  /** The match in which it fell. */
  entry: LoggedMatch;
  /** Which appearance it was or, for the other two kinds, the player's goals in the match. */
  count: number;
}

/** A player's record before a match. */
interface Past {
  appearances: number;
  hasScored: boolean;
}

type Showing = Pick<StatFields, "playerId" | "goals">;

const noPast = (): Past => ({ appearances: 0, hasScored: false });

function addTo(past: Past, { goals }: Showing): void {
  past.appearances += 1;
  past.hasScored ||= goals > 0;
}

/** In the order in which they fell. */
function reached({ playerId, goals }: Showing, entry: LoggedMatch, past: Past): Milestone[] {
  const milestones: Milestone[] = [];
  const nth = past.appearances + 1;
  if (nth === 1) milestones.push({ kind: "firstAppearance", playerId, entry, count: nth });
  if (markedAppearances.includes(nth))
    milestones.push({ kind: "nthAppearance", playerId, entry, count: nth });
  if (goals > 0 && !past.hasScored) milestones.push({ kind: "firstGoal", playerId, entry, count: goals });
  if (goals >= goalsInHatTrick) milestones.push({ kind: "hatTrick", playerId, entry, count: goals });
  return milestones;
}

/**
 * Every player's milestones, newest first. A first is a first in `log`, so give the team's whole log and
 * filter the answer.
 */
export function milestonesIn(log: readonly LoggedMatch[], rowsOf: RowsOfMatch, now: number): Milestone[] {
  const milestones: Milestone[] = [];
  const pasts = new Map<string, Past>();
  for (const entry of [...log].reverse()) {
    if (!countsForPlayers(entry, now)) continue;
    for (const row of rowsOf(entry.match.id)) {
      if (!isAppearance(row)) continue;
      let past = pasts.get(row.playerId);
      if (!past) pasts.set(row.playerId, (past = noPast()));
      milestones.push(...reached(row, entry, past));
      addTo(past, row);
    }
  }
  return milestones.reverse();
}

/** From all of one player's appearances. Both are newest first. */
export function milestonesOfCareer(appearances: readonly Appearance[]): Milestone[] {
  const milestones: Milestone[] = [];
  const past = noPast();
  for (const { entry, totals } of [...appearances].reverse()) {
    milestones.push(...reached(totals, entry, past));
    addTo(past, totals);
  }
  return milestones.reverse();
}

/** Those that fell in one match of the team's whole log. It reads back only while that can change the answer. */
export function milestonesOfMatch(
  matchId: string,
  log: readonly LoggedMatch[],
  rowsOf: RowsOfMatch,
  now: number,
): Milestone[] {
  const [entry, ...earlier] = log.slice(log.findIndex(({ match }) => match.id === matchId));
  if (entry?.match.id !== matchId || !countsForPlayers(entry, now)) return [];
  const players = rowsOf(matchId)
    .filter(isAppearance)
    .map((row) => ({ row, past: noPast() }));
  const unsettled = new Map(players.map((player) => [player.row.playerId, player]));
  for (const before of earlier) {
    if (unsettled.size === 0) break;
    if (!countsForPlayers(before, now)) continue;
    for (const row of rowsOf(before.match.id)) {
      const player = unsettled.get(row.playerId);
      if (!player || !isAppearance(row)) continue;
      const { past } = player;
      addTo(past, row);
      if (past.appearances >= lastMarked && (past.hasScored || player.row.goals === 0))
        unsettled.delete(row.playerId);
    }
  }
  return players.flatMap(({ row, past }) => reached(row, entry, past)).reverse();
}
