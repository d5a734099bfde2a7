import type { StatFields } from "../records/stat";
import type { LoggedMatch } from "./match-log";
import { type MatchLength, minutesPlayed } from "./playing-time";
import { hasDayCome, isAhead } from "./schedule";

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

/** A line-up counts once the score is in or, in a practice that gets none, once it has kicked off. */
export function countsForPlayers(entry: LoggedMatch, now: number): boolean {
  const { match, result } = entry;
  if (match.status) return false;
  if (match.recordResult) return result !== null;
  return match.hasTime ? !isAhead(entry, now) : hasDayCome(entry, now);
}

/** Any other row has nothing in it, as when a player was tapped by mistake and untapped. */
export function isAppearance(row: StatFields): boolean {
  return row.goals + row.assists + row.blocks > 0 || row.periods.some((period) => period.start !== "none");
}

export function noTotals(playerId: string): PlayerTotals {
  return { playerId, appearances: 0, starts: 0, goals: 0, assists: 0, blocks: 0, minutes: 0 };
}

/** One row as figures, whether or not its match counts yet. */
export function totalsInMatch(row: StatFields, match: MatchLength): PlayerTotals {
  return {
    playerId: row.playerId,
    appearances: Number(isAppearance(row)),
    starts: Number(row.periods[0]?.start === "starter"),
    goals: row.goals,
    assists: row.assists,
    blocks: row.blocks,
    minutes: minutesPlayed(row.periods, match),
  };
}

export type PlayerTotaller = (
  log: readonly LoggedMatch[],
  rowsOf: RowsOfMatch,
  now: number,
) => PlayerTotals[];

/** For each appearance: the player's place, the start, goals, assists, blocks and minutes. */
const PACKED = 6;

/**
 * Makes a function that gives the totals of each player who appeared in a log. It keeps each match's rows
 * packed as numbers until they or the match change, so that a new filter over years of matches is quick.
 */
export function playerTotaller(): PlayerTotaller {
  const places = new Map<string, number>();
  const packs = new WeakMap<LoggedMatch, { rows: readonly StatFields[]; numbers: number[] }>();

  function packed(entry: LoggedMatch, rows: readonly StatFields[]): number[] {
    const known = packs.get(entry);
    if (known?.rows === rows) return known.numbers;
    const numbers: number[] = [];
    for (const row of rows) {
      const { playerId, appearances, starts, goals, assists, blocks, minutes } = totalsInMatch(
        row,
        entry.match,
      );
      if (appearances === 0) continue;
      let place = places.get(playerId);
      if (place === undefined) places.set(playerId, (place = places.size));
      numbers.push(place, starts, goals, assists, blocks, minutes);
    }
    packs.set(entry, { rows, numbers });
    return numbers;
  }

  return (log, rowsOf, now) => {
    const matches = log
      .filter((entry) => countsForPlayers(entry, now))
      .map((entry) => packed(entry, rowsOf(entry.match.id)));
    const byPlace = Array.from(places.keys(), noTotals);
    for (const numbers of matches) {
      for (let at = 0; at < numbers.length; at += PACKED) {
        const totals = byPlace[numbers[at] as number] as PlayerTotals;
        totals.appearances += 1;
        totals.starts += numbers[at + 1] as number;
        totals.goals += numbers[at + 2] as number;
        totals.assists += numbers[at + 3] as number;
        totals.blocks += numbers[at + 4] as number;
        totals.minutes += numbers[at + 5] as number;
      }
    }
    return byPlace.filter((totals) => totals.appearances > 0);
  };
}

export const playerTotals: PlayerTotaller = (log, rowsOf, now) => playerTotaller()(log, rowsOf, now);
