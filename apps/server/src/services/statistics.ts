import { setImmediate as letOthersIn } from "node:timers/promises";
import {
  filterLog,
  type MatchFilter,
  matchLogger,
  type Period,
  type StatFields,
  type Statistics,
  statistics,
} from "@ysr/rules";
import { listRecords } from "../database/records";
import { type Db, inSnapshot, type TeamRow } from "../database/tables";
import type { Parts } from "../parts";
import { readTeamRow } from "./teams/read";

const matchesPerQuery = 250;

/** There may be 80,000 rows, so only their figures are read, unsorted, and equal periods are parsed once. */
async function readRowsByMatch(db: Db, matchIds: string[]): Promise<Map<string, StatFields[]>> {
  const byMatch = new Map(matchIds.map((id): [string, StatFields[]] => [id, []]));
  const parsed = new Map<string, Period[]>();
  for (let start = 0; start < matchIds.length; start += matchesPerQuery) {
    await letOthersIn();
    const rows = await db
      .selectFrom("stats")
      .select(["matchId", "playerId", "goals", "assists", "blocks", "periods"])
      .where("matchId", "in", matchIds.slice(start, start + matchesPerQuery))
      .execute();
    for (const row of rows) {
      let periods = parsed.get(row.periods);
      if (!periods) parsed.set(row.periods, (periods = JSON.parse(row.periods) as Period[]));
      byMatch.get(row.matchId)?.push(Object.assign(row, { periods }));
    }
  }
  return byMatch;
}

async function count(db: Db, team: TeamRow, filter: MatchFilter, now: number): Promise<Statistics> {
  const log = matchLogger(team)(await listRecords(db, "match", { teamId: team.id }));
  const matchIds = filterLog(log, filter).map(({ match }) => match.id);
  const rows = await readRowsByMatch(db, matchIds);
  const counted = statistics(log, filter, (matchId) => rows.get(matchId) ?? [], now);
  // The rows came in no order, and the same question should get the same answer.
  return { ...counted, players: counted.players.toSorted((a, b) => a.playerId.localeCompare(b.playerId)) };
}

/** A snapshot would hold SQLite's one connection throughout, so it is taken only if the team changed meanwhile. */
export async function readStatistics(
  { db, clock }: Parts,
  teamId: string,
  filter: MatchFilter,
): Promise<Statistics> {
  const team = await readTeamRow(db, teamId);
  const counted = await count(db, team, filter, clock());
  if ((await readTeamRow(db, teamId)).revision === team.revision) return counted;
  return inSnapshot(db, async (snapshot) =>
    count(snapshot, await readTeamRow(snapshot, teamId), filter, clock()),
  );
}
