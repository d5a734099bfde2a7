import { filterLog, type LoggedMatch, type MatchFilter, opponentNames } from "./match-log";
import { type PlayerTotals, playerTotals, type RowsOfMatch } from "./player-totals";
import { type OpponentRecord, opponentRecords, type TeamRecord, teamRecord } from "./team-record";

export interface Statistics extends TeamRecord {
  opponents: OpponentRecord[];
  players: PlayerTotals[];
}

export function statistics(
  log: readonly LoggedMatch[],
  filter: MatchFilter,
  rowsOf: RowsOfMatch,
  now: number,
): Statistics {
  const matches = filterLog(log, filter);
  return {
    ...teamRecord(matches),
    opponents: opponentRecords(matches, opponentNames(log)),
    players: playerTotals(matches, rowsOf, now),
  };
}
