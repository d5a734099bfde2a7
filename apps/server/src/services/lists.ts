import type { Kind } from "@ysr/rules";
import { idsInPages, listRecords, type Paging } from "../database/records";
import type { Db } from "../database/tables";
import { streamOf } from "./stream";
import { readTeamRow } from "./teams/read";

const pageSize = 500;

async function* jsonInPages(db: Db, teamId: string, kind: Kind, paging: Paging): AsyncGenerator<Buffer> {
  let separator = "";
  yield Buffer.from("[");
  for await (const id of idsInPages(db, kind, { teamId }, { ...paging, pageSize })) {
    const records = await listRecords(db, kind, { id });
    if (records.length === 0) continue;
    yield Buffer.from(separator + JSON.stringify(records).slice(1, -1));
    separator = ",";
  }
  // Throws if the team was deleted meanwhile, so that what was left of its list does not pass for the whole.
  await readTeamRow(db, teamId);
  yield Buffer.from("]");
}

/** A team's records as a JSON array. More than a page is streamed, and read only as fast as it is received. */
export async function listAsJson(
  db: Db,
  teamId: string,
  kind: Kind,
  paging: Paging,
): Promise<string | ReadableStream> {
  const limit = Math.min(paging.limit ?? Infinity, pageSize + 1);
  const records = await listRecords(db, kind, { teamId }, { ...paging, limit });
  if (records.length <= pageSize) return JSON.stringify(records);
  return streamOf(jsonInPages(db, teamId, kind, paging));
}
