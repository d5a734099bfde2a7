import { groupBy, type LoggedMatch } from "./match-log";
import { isCleanSheet } from "./result";

export interface TeamRecord {
  played: number;
  /** Shoot-out wins included. */
  wins: number;
  draws: number;
  /** Shoot-out losses included. */
  losses: number;
  pkWins: number;
  pkLosses: number;
  winRate: number | null;
  goalsFor: number;
  goalsAgainst: number;
  goalDifference: number;
  cleanSheets: number;
  /** Left out of every other figure. */
  withoutResult: number;
}

export interface OpponentRecord extends TeamRecord {
  opponent: string;
}

/** Rounded half up to one decimal, in whole numbers because floating point misrounds some ties. */
export function percentage(part: number, whole: number): number | null {
  if (whole === 0) return null;
  const doubledTenths = 2000 * part + whole;
  return (doubledTenths - (doubledTenths % (2 * whole))) / (2 * whole) / 10;
}

export function teamRecord(log: readonly Pick<LoggedMatch, "result">[]): TeamRecord {
  const all = { win: 0, draw: 0, loss: 0 };
  const onPenalties = { win: 0, draw: 0, loss: 0 };
  let goalsFor = 0;
  let goalsAgainst = 0;
  let cleanSheets = 0;
  for (const { result } of log) {
    if (!result) continue;
    all[result.outcome] += 1;
    if (result.shootOut) onPenalties[result.outcome] += 1;
    goalsFor += result.goals.for;
    goalsAgainst += result.goals.against;
    if (isCleanSheet(result)) cleanSheets += 1;
  }
  const played = all.win + all.draw + all.loss;
  return {
    played,
    wins: all.win,
    draws: all.draw,
    losses: all.loss,
    pkWins: onPenalties.win,
    pkLosses: onPenalties.loss,
    winRate: percentage(all.win, played),
    goalsFor,
    goalsAgainst,
    goalDifference: goalsFor - goalsAgainst,
    cleanSheets,
    withoutResult: log.length - played,
  };
}

/** Opponents with a result, most played first. `names` comes from the whole log, so no filter changes a spelling. */
export function opponentRecords(
  log: readonly LoggedMatch[],
  names: ReadonlyMap<string, string>,
): OpponentRecord[] {
  return [...groupBy(log, (entry) => entry.opponentKey)]
    .map(([key, matches]) => ({ opponent: names.get(key) ?? key, ...teamRecord(matches) }))
    .filter((record) => record.played > 0)
    .sort((a, b) => b.played - a.played);
}
