import type { Kind } from "@ysr/rules";
import { LRUCache } from "lru-cache";
import { idsInPages, listRecords, listVersions, type Paging } from "../database/records";
import type { Db } from "../database/tables";
import { streamOf } from "./stream";
import { readTeamRow } from "./teams/read";

const pageSize = 500;
const encoder = new TextEncoder();

/** Reading a record's thirty columns and writing them as JSON is most of a list's cost, and few change between calls. */
const written = new LRUCache<string, { version: string; json: Uint8Array }>({
  maxSize: 8_000_000,
  sizeCalculation: ({ json }) => json.length,
});

/** A record that changes between the two reads is kept under its older version, which is never asked for again. */
async function pageAsJson(
  db: Db,
  kind: Kind,
  page: readonly { id: string; version: string }[],
): Promise<Uint8Array<ArrayBuffer>> {
  const texts = page.map(({ id, version }) => {
    const known = written.get(id);
    return known?.version === version ? known.json : undefined;
  });
  const missing = new Map(
    page.flatMap((one, place) => (texts[place] ? [] : [[one.id, { ...one, place }] as const])),
  );
  for (const record of missing.size > 0 ? await listRecords(db, kind, { id: [...missing.keys()] }) : []) {
    const { version = "", place = 0 } = missing.get(record.id) ?? {};
    const json = encoder.encode(`,${JSON.stringify(record)}`);
    texts[place] = json;
    written.set(record.id, { version, json });
  }
  // Each begins with a comma, which the first must lose.
  const [first = new Uint8Array(), ...rest] = texts.filter((json) => json !== undefined);
  return Buffer.concat([encoder.encode("["), first.subarray(1), ...rest, encoder.encode("]")]);
}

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
): Promise<Uint8Array<ArrayBuffer> | ReadableStream> {
  const limit = Math.min(paging.limit ?? Infinity, pageSize + 1);
  const versions = await listVersions(db, kind, { teamId }, { ...paging, limit });
  if (versions.length <= pageSize) return pageAsJson(db, kind, versions);
  return streamOf(jsonInPages(db, teamId, kind, paging));
}
