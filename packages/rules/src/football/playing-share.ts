import { hasLineUp } from "./match-day";
import type { LoggedMatch } from "./match-log";
import { countsForPlayers, type RowsOfMatch } from "./player-totals";
import { matchMinutes } from "./playing-time";

/**
 * What a player's minutes are a share of. A match without a line-up says nothing about who played,
 * so it lowers nobody's share.
 */
export function minutesWithLineUp(log: readonly LoggedMatch[], rowsOf: RowsOfMatch, now: number): number {
  let minutes = 0;
  for (const entry of log) {
    if (!countsForPlayers(entry, now)) continue;
    if (hasLineUp(rowsOf(entry.match.id))) minutes += matchMinutes(entry.match);
  }
  return minutes;
}
