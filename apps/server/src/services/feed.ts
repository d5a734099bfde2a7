import type { Change, ChangePage } from "@ysr/rules";
import { readEpoch } from "../database/epoch";
import { listChanged } from "../database/records";
import { type ChangeRow, type Db, inSnapshot, type TeamRow } from "../database/tables";
import type { Parts } from "../parts";
import { changeSeenBy } from "./teams/invitations";
import { describeWholeTeam, readTeamRow } from "./teams/read";

const pageSize = 2000;

/** One query for each kind that changed. */
async function withRecords(
  parts: Parts,
  db: Db,
  team: TeamRow,
  rows: ChangeRow[],
  span: { since: number; until: number },
): Promise<Change[]> {
  const records = new Map<string, object>();
  for (const kind of new Set(rows.filter((row) => !row.deleted).map((row) => row.kind))) {
    const found =
      kind === "team"
        ? [await describeWholeTeam(parts, db, team)]
        : await listChanged(db, kind, team.id, span);
    for (const record of found) records.set(record.id, record);
  }
  return rows.map(({ id, kind, revision, deleted }) =>
    deleted
      ? { type: `${kind}.deleted`, revision, id }
      : { type: `${kind}.updated`, revision, record: records.get(id) },
  ) as Change[];
}

export async function readChanges(
  parts: Parts,
  teamId: string,
  readerId: string,
  since: number,
): Promise<ChangePage> {
  const page = await readWholeChanges(parts, teamId, since);
  return { ...page, changes: page.changes.map((change) => changeSeenBy(change, readerId)) };
}

/** With every invitation. Each change must pass through `changeSeenBy` before it leaves the server. */
export function readWholeChanges(parts: Parts, teamId: string, since: number): Promise<ChangePage> {
  return inSnapshot(parts.db, async (db) => {
    const epoch = await readEpoch(db, teamId);
    const team = await readTeamRow(db, teamId);
    const latest = team.revision;
    if (since >= latest) return { epoch, revision: latest, latest, changes: [] };

    const changes = db.selectFrom("changes").selectAll();
    // A first page keeps a place for the team, without which a device can show nothing.
    const rows = await changes
      .where("teamId", "=", teamId)
      .where("revision", ">", since)
      .orderBy("revision")
      .limit(since === 0 ? pageSize - 1 : pageSize)
      .execute();
    const revision = rows.at(-1)?.revision ?? latest;
    if (since === 0 && !rows.some((row) => row.kind === "team")) {
      rows.unshift(await changes.where("id", "=", teamId).executeTakeFirstOrThrow());
    }
    return {
      epoch,
      revision,
      latest,
      changes: await withRecords(parts, db, team, rows, { since, until: revision }),
    };
  });
}
