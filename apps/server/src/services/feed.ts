import { type Change, type ChangePage, groupBy } from "@ysr/rules";
import { sql } from "kysely";
import { readEpoch } from "../database/epoch";
import { findRecords } from "../database/records";
import { type ChangeRow, type Db, inSnapshot, type TeamRow } from "../database/tables";
import type { Parts } from "../parts";
import { changeSeenBy } from "./teams/invitations";
import { describeWholeTeam, readTeamRow } from "./teams/read";

export const pageSize = 2000;

export interface FeedQuery {
  since: number;
  limit?: number | undefined;
  /** Kinds that a first sync would rather have last. */
  defer?: string[] | undefined;
  /** Asks for those kinds alone, as far as the others have been followed. */
  deferredUntil?: number | undefined;
}

/** One query for each kind that changed. */
async function withRecords(parts: Parts, db: Db, team: TeamRow, rows: ChangeRow[]): Promise<Change[]> {
  const records = new Map<string, object>();
  const living = rows.filter((row) => !row.deleted);
  for (const [kind, ofKind] of groupBy(living, (row) => row.kind)) {
    const ids = ofKind.map(({ id }) => id);
    const found =
      kind === "team" ? [await describeWholeTeam(parts, db, team)] : await findRecords(db, kind, ids);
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
  query: FeedQuery,
): Promise<ChangePage> {
  const page = await readWholeChanges(parts, teamId, query);
  return { ...page, changes: page.changes.map((change) => changeSeenBy(change, readerId)) };
}

/** A small team comes whole, in one request. */
function partFor(
  { since, limit = pageSize, defer, deferredUntil }: FeedQuery,
  latest: number,
): ChangePage["part"] {
  if (!defer) return undefined;
  if (deferredUntil !== undefined) return "deferred";
  return since > 0 || latest > limit / 4 ? "first" : undefined;
}

/** With every invitation. Each change must pass through `changeSeenBy` before it leaves the server. */
export function readWholeChanges(parts: Parts, teamId: string, query: FeedQuery): Promise<ChangePage> {
  const { since, limit = pageSize, defer = [], deferredUntil = 0 } = query;
  return inSnapshot(parts.db, async (db) => {
    const epoch = await readEpoch(db, teamId);
    const team = await readTeamRow(db, teamId);
    const latest = team.revision;
    const part = partFor(query, latest);
    const until = part === "deferred" ? Math.min(deferredUntil, latest) : latest;
    if (since >= until) return { epoch, revision: until, latest, part, changes: [] };

    const changes = db.selectFrom("changes").selectAll();
    // A first page keeps a place for the team, without which a device can show nothing.
    const needsTeam = since === 0 && part !== "deferred";
    const most = needsTeam ? limit - 1 : limit;
    const rows = await changes
      .where("teamId", "=", teamId)
      .where("revision", ">", since)
      .where("revision", "<=", until)
      .$if(part !== undefined, (all) => all.where(sql.ref("kind"), part === "first" ? "not in" : "in", defer))
      .orderBy("revision")
      .limit(most)
      .execute();
    const revision = rows[most - 1]?.revision ?? until;
    if (needsTeam && !rows.some((row) => row.kind === "team")) {
      rows.unshift(await changes.where("id", "=", teamId).executeTakeFirstOrThrow());
    }
    return { epoch, revision, latest, part, changes: await withRecords(parts, db, team, rows) };
  });
}
