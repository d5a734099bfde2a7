import { startersOf } from "./line-up";
import type { LoggedMatch } from "./match-log";
import type { RowsOfMatch } from "./player-totals";

const MOST_EARLIER = 9;
const MOST_LATER = 3;

export interface NearbyLineUps {
  /** The latest earlier match with a line-up. */
  previous: LoggedMatch | undefined;
  /** Newest first. A few later matches are among them, for games that are entered out of order. */
  recent: LoggedMatch[];
}

function hasLineUp({ match }: LoggedMatch, rowsOf: RowsOfMatch): boolean {
  return startersOf(rowsOf(match.id), 0).size > 0;
}

/** The matches whose line-up this one may copy. */
export function nearbyLineUps(
  log: readonly LoggedMatch[],
  matchId: string,
  rowsOf: RowsOfMatch,
): NearbyLineUps {
  function nearest(entries: readonly LoggedMatch[], most: number): LoggedMatch[] {
    const found: LoggedMatch[] = [];
    for (const entry of entries) {
      if (found.length === most) break;
      if (hasLineUp(entry, rowsOf)) found.push(entry);
    }
    return found;
  }
  const at = log.findIndex(({ match }) => match.id === matchId);
  const earlier = nearest(log.slice(at + 1), MOST_EARLIER);
  const later = nearest(log.slice(0, Math.max(0, at)).reverse(), MOST_LATER);
  return { previous: earlier[0], recent: [...later.reverse(), ...earlier] };
}

/** The day's next game that still needs a line-up. After the day's last game, that is its earliest. */
export function nextWithoutLineUp(
  log: readonly LoggedMatch[],
  matchId: string,
  rowsOf: RowsOfMatch,
): LoggedMatch | undefined {
  const day = log.find(({ match }) => match.id === matchId)?.day;
  const games = log.filter((entry) => entry.day === day).reverse();
  const at = games.findIndex(({ match }) => match.id === matchId);
  return [...games.slice(at + 1), ...games.slice(0, at)].find(
    (entry) => !entry.match.status && !hasLineUp(entry, rowsOf),
  );
}
