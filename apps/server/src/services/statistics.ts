import {
  filterLog,
  type LoggedMatch,
  type MatchFilter,
  matchLogger,
  type Period,
  type PlayerTotals,
  playerTotals,
  type StatFields,
  type Statistics,
  statistics,
} from "@ysr/rules";
import { idsInPages, listRecords } from "../database/records";
import { type Db, inSnapshot } from "../database/tables";
import type { Parts } from "../parts";
import { readTeamRow } from "./teams/read";

const matchesPerPage = 100;

/** A team may have 80,000 rows, so only their figures are read, unsorted, and equal periods are parsed once. */
async function readRowsByMatch(db: Db, log: LoggedMatch[]): Promise<Map<string, StatFields[]>> {
  const byMatch = new Map(log.map(({ match }): [string, StatFields[]] => [match.id, []]));
  if (byMatch.size === 0) return byMatch;
  const rows = await db
    .selectFrom("stats")
    .select(["matchId", "playerId", "goals", "assists", "blocks", "periods"])
    .where("matchId", "in", [...byMatch.keys()])
    .execute();
  const parsed = new Map<string, Period[]>();
  for (const row of rows) {
    let periods = parsed.get(row.periods);
    if (!periods) parsed.set(row.periods, (periods = JSON.parse(row.periods) as Period[]));
    byMatch.get(row.matchId)?.push(Object.assign(row, { periods }));
  }
  return byMatch;
}

function sum(a: PlayerTotals, b: PlayerTotals): PlayerTotals {
  return {
    playerId: a.playerId,
    appearances: a.appearances + b.appearances,
    starts: a.starts + b.starts,
    goals: a.goals + b.goals,
    assists: a.assists + b.assists,
    blocks: a.blocks + b.blocks,
    minutes: a.minutes + b.minutes,
  };
}

/**
 * One snapshot would hold SQLite's one connection throughout, so each page of matches has its own. A match and
 * its stats rows are always from the same moment, which keeps the players' figures in step with the team's.
 */
export async function readStatistics(
  { db, clock }: Parts,
  teamId: string,
  filter: MatchFilter,
): Promise<Statistics> {
  const now = clock();
  const logOf = matchLogger(await readTeamRow(db, teamId));
  const log: LoggedMatch[] = [];
  const players = new Map<string, PlayerTotals>();

  for await (const id of idsInPages(db, "match", { teamId }, { pageSize: matchesPerPage })) {
    await inSnapshot(db, async (snapshot) => {
      const page = logOf(await listRecords(snapshot, "match", { id }));
      log.push(...page);
      const counted = filterLog(page, filter);
      const rows = await readRowsByMatch(snapshot, counted);
      for (const totals of playerTotals(counted, (matchId) => rows.get(matchId) ?? [], now)) {
        const earlier = players.get(totals.playerId);
        players.set(totals.playerId, earlier ? sum(earlier, totals) : totals);
      }
    });
  }
  // Throws if the team was deleted meanwhile, in which case only a part of it was counted.
  await readTeamRow(db, teamId);

  return {
    ...statistics(log, filter, () => [], now),
    // The rows came in no order, and the same question should get the same answer.
    players: [...players.values()].sort((a, b) => a.playerId.localeCompare(b.playerId)),
  };
}
