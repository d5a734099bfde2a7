import type { StatFields } from "../records/stat";
import type { LoggedMatch } from "./match-log";
import { type MatchLength, minutesPlayed } from "./playing-time";

export interface PlayerTotals {
  playerId: string;
  appearances: number;
  starts: number;
  goals: number;
  assists: number;
  blocks: number;
  minutes: number;
}

export type RowsOfMatch = (matchId: string) => readonly StatFields[];

/** A practice without a result was still played; a fixture's line-up counts once the score is in. */
export function countsForPlayers({ match, result }: LoggedMatch): boolean {
  return result !== null || !match.recordResult;
}

export function isAppearance(row: StatFields): boolean {
  return row.goals + row.assists + row.blocks > 0 || row.periods.some((period) => period.start !== "none");
}

export function noTotals(playerId: string): PlayerTotals {
  return { playerId, appearances: 0, starts: 0, goals: 0, assists: 0, blocks: 0, minutes: 0 };
}

function addAppearance(totals: PlayerTotals, row: StatFields, match: MatchLength): void {
  totals.appearances += 1;
  if (row.periods[0]?.start === "starter") totals.starts += 1;
  totals.goals += row.goals;
  totals.assists += row.assists;
  totals.blocks += row.blocks;
  totals.minutes += minutesPlayed(row.periods, match);
}

/** One row as figures, whether or not its match counts yet. */
export function totalsInMatch(row: StatFields, match: MatchLength): PlayerTotals {
  const totals = noTotals(row.playerId);
  if (isAppearance(row)) addAppearance(totals, row, match);
  return totals;
}

/** The totals of each player who appeared in the log. */
export function playerTotals(log: readonly LoggedMatch[], rowsOf: RowsOfMatch): PlayerTotals[] {
  const byPlayer = new Map<string, PlayerTotals>();
  for (const entry of log) {
    if (!countsForPlayers(entry)) continue;
    for (const row of rowsOf(entry.match.id)) {
      if (!isAppearance(row)) continue;
      let totals = byPlayer.get(row.playerId);
      if (!totals) {
        totals = noTotals(row.playerId);
        byPlayer.set(row.playerId, totals);
      }
      addAppearance(totals, row, entry.match);
    }
  }
  return [...byPlayer.values()];
}
