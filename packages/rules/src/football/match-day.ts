import type { Player } from "../records/player";
import type { Stat, StatFields } from "../records/stat";
import type { LoggedMatch } from "./match-log";
import { countsForPlayers, isAppearance } from "./player-totals";
import { matchMinutes, minutesPlayed } from "./playing-time";

/** Rows that only name scorers say nothing of who played. */
export function hasLineUp(rows: readonly StatFields[]): boolean {
  return rows.some((row) => row.periods.some(({ start }) => start !== "none"));
}

/**
 * Who could have been picked: those who appeared, and the rest of the roster. A child who was added after both the
 * kick-off and the line-up is left out, so that an old match does not list newcomers as having sat it out.
 */
export function squadOf(players: readonly Player[], startsAt: string, rows: readonly Stat[]): Player[] {
  const appeared = new Set(rows.filter(isAppearance).map((row) => row.playerId));
  const picked = rows.reduce((last, row) => (row.createdAt > last ? row.createdAt : last), startsAt);
  return players.filter(
    ({ id, archived, createdAt }) => appeared.has(id) || (!archived && createdAt <= picked),
  );
}

export interface DayGame {
  entry: LoggedMatch;
  /** In minutes. */
  length: number;
  /** True until the game counts, which is usually when its score is in. */
  isPlanned: boolean;
}

export interface DayLine {
  player: Player;
  /** Minutes in each of the day's `games`. */
  byGame: number[];
  /** In the games that count. */
  played: number;
  planned: number;
}

export interface DayMinutes {
  /** Those with a line-up, in the order given. One that was called off or walked over is left out. */
  games: DayGame[];
  /** Fewest minutes first, planned ones included. Ties keep the order of `players`. */
  lines: DayLine[];
}

/** Each child's minutes over one day's games, so that a coach can even them out. */
export function dayMinutes(
  day: readonly LoggedMatch[],
  rowsOf: (matchId: string) => readonly Stat[],
  players: readonly Player[],
  now: number,
): DayMinutes {
  const games = day
    .filter(({ match }) => !match.status && hasLineUp(rowsOf(match.id)))
    .map((entry) => ({ entry, length: matchMinutes(entry.match), isPlanned: !countsForPlayers(entry, now) }));
  const squad = new Set(
    games.flatMap(({ entry: { match } }) => squadOf(players, match.startsAt, rowsOf(match.id))),
  );
  const columns = games.map(({ entry: { match }, isPlanned }) => ({
    isPlanned,
    minutesOf: new Map(rowsOf(match.id).map((row) => [row.playerId, minutesPlayed(row.periods, match)])),
  }));

  function lineOf(player: Player): DayLine {
    const line: DayLine = { player, byGame: [], played: 0, planned: 0 };
    for (const { isPlanned, minutesOf } of columns) {
      const minutes = minutesOf.get(player.id) ?? 0;
      line.byGame.push(minutes);
      line[isPlanned ? "planned" : "played"] += minutes;
    }
    return line;
  }
  const lines = players.filter((player) => squad.has(player)).map(lineOf);
  return { games, lines: lines.sort((a, b) => a.played + a.planned - (b.played + b.planned)) };
}
