import type { Kind } from "@ysr/rules";
import { LRUCache } from "lru-cache";
import { findRecords, idsInPages, listRecords, type Paging } from "../database/records";
import type { Db } from "../database/tables";
import { joinVersions, listVersions } from "../database/versions";
import { streamOf } from "./stream";
import { readTeamRow } from "./teams/read";

const pageSize = 500;
const encoder = new TextEncoder();

/** Reading a record's thirty columns and writing them as JSON is most of a list's cost, and few change between calls. */
const written = new LRUCache<string, Uint8Array>({
  maxSize: 8_000_000,
  sizeCalculation: (json, version) => json.length + version.length,
});

/** Whole answers, by the versions of their records. */
const answered = new LRUCache<string, Uint8Array<ArrayBuffer>>({
  maxSize: 4_000_000,
  sizeCalculation: (json, versions) => json.length + versions.length,
});

/** A record that changes between the two reads is kept under its older version, which is never asked for again. */
async function pageAsJson(db: Db, kind: Kind, versions: readonly string[]): Promise<Uint8Array<ArrayBuffer>> {
  const texts = versions.map((version) => written.peek(version));
  const missing = new Map<string, { version: string; place: number }>();
  for (const [place, version] of versions.entries())
    if (!texts[place]) missing.set(version.slice(0, version.indexOf(" ")), { version, place });
  for (const record of missing.size > 0 ? await findRecords(db, kind, [...missing.keys()]) : []) {
    const { version = "", place = 0 } = missing.get(record.id) ?? {};
    const json = encoder.encode(`,${JSON.stringify(record)}`);
    texts[place] = json;
    written.set(version, json);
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
  const page = { teamId, limit, offset: paging.offset ?? 0 };
  const known = answered.get(await joinVersions(db, kind, page));
  if (known) return known;
  const versions = await listVersions(db, kind, page);
  if (versions.length > pageSize) return streamOf(jsonInPages(db, teamId, kind, paging));
  const json = await pageAsJson(db, kind, versions);
  answered.set(versions.join(), json);
  return json;
}
