import { groupBy, type MatchFilter, matchLogger, type Statistics, statistics } from "@ysr/rules";
import { listRecords } from "../database/records";
import { inSnapshot } from "../database/tables";
import type { Parts } from "../parts";
import { readTeamRow } from "./teams/read";

export async function readStatistics(
  { db }: Parts,
  teamId: string,
  filter: MatchFilter,
): Promise<Statistics> {
  const { team, matches, rows } = await inSnapshot(db, async (snapshot) => ({
    team: await readTeamRow(snapshot, teamId),
    matches: await listRecords(snapshot, "match", { teamId }),
    rows: await listRecords(snapshot, "stat", { teamId }),
  }));
  const rowsByMatch = groupBy(rows, (row) => row.matchId);
  return statistics(matchLogger(team)(matches), filter, (matchId) => rowsByMatch.get(matchId) ?? []);
}
