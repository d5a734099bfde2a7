import type { Kind, RecordOf } from "@ysr/rules";
import type { Kysely, SelectQueryBuilder } from "kysely";
import type { Db, Tables } from "./tables";

interface Storage {
  table: keyof Tables;
  /** Lists are sorted by these, then by creation. */
  orderBy?: string[];
  direction?: "desc";
  booleans?: string[];
  lists?: string[];
}

const storage: Record<Kind, Storage> = {
  match: {
    table: "matches",
    orderBy: ["startsAt"],
    direction: "desc",
    booleans: ["recordResult", "hasExtraTime", "hasPk"],
    lists: ["kicks"],
  },
  venue: { table: "venues" },
  player: { table: "players", booleans: ["archived"] },
  video: { table: "videos", orderBy: ["sortOrder"] },
  photo: { table: "photos", orderBy: ["sortOrder"] },
  clubHistory: { table: "clubHistory", orderBy: ["fromDate"] },
  trainingCentre: { table: "trainingCentres", orderBy: ["year"] },
  stat: { table: "stats", lists: ["periods"] },
};

type AnyRow = Record<string, unknown>;
type AnyTables = Record<string, AnyRow>;

/** One piece of code serves every kind's table, so in this file alone columns are plain names. */
function anyTable(db: Db): Kysely<AnyTables> {
  return db as unknown as Kysely<AnyTables>;
}

function toRow(kind: Kind, record: object): AnyRow {
  const row: AnyRow = { ...record };
  for (const column of storage[kind].booleans ?? []) row[column] = Number(row[column]);
  for (const column of storage[kind].lists ?? []) row[column] = JSON.stringify(row[column]);
  return row;
}

function toRecords<K extends Kind>(kind: K, rows: AnyRow[]): RecordOf<K>[] {
  const { booleans = [], lists = [] } = storage[kind];
  for (const row of rows) {
    for (const column of booleans) row[column] = row[column] === 1;
    for (const column of lists) row[column] = JSON.parse(String(row[column]));
  }
  return rows as unknown as RecordOf<K>[];
}

/** A record's own id or the id of one that it points to. */
export type Where = Partial<Record<"id" | "teamId" | "matchId" | "playerId" | "venueId", string | null>>;

function select(db: Db, kind: Kind, where: Where): SelectQueryBuilder<AnyTables, string, AnyRow> {
  let query = anyTable(db).selectFrom<string>(storage[kind].table).selectAll();
  for (const [column, id] of Object.entries(where)) query = query.where(column, id === null ? "is" : "=", id);
  return query;
}

export async function findRecord<K extends Kind>(
  db: Db,
  kind: K,
  teamId: string,
  id: string,
): Promise<RecordOf<K> | undefined> {
  return toRecords(kind, await select(db, kind, { id, teamId }).execute())[0];
}

export interface Paging {
  limit?: number | undefined;
  offset?: number | undefined;
}

export async function listRecords<K extends Kind>(
  db: Db,
  kind: K,
  where: Where,
  { limit, offset }: Paging = {},
): Promise<RecordOf<K>[]> {
  const { orderBy = [], direction } = storage[kind];
  let query = select(db, kind, where);
  for (const column of [...orderBy, "createdAt", "id"]) query = query.orderBy(column, direction);
  // SQLite takes no offset without a limit.
  if (limit !== undefined || offset)
    query = query.limit(limit ?? Number.MAX_SAFE_INTEGER).offset(offset ?? 0);
  return toRecords(kind, await query.execute());
}

/** The records of a kind whose last change lies in (`since`, `until`]. */
export async function listChanged<K extends Kind>(
  db: Db,
  kind: K,
  teamId: string,
  { since, until }: { since: number; until: number },
): Promise<RecordOf<K>[]> {
  const changed = anyTable(db)
    .selectFrom("changes")
    .select("id")
    .where("teamId", "=", teamId)
    .where("revision", ">", since)
    .where("revision", "<=", until)
    .where("kind", "=", kind);
  return toRecords(kind, await select(db, kind, {}).where("id", "in", changed).execute());
}

export async function insertRecord<K extends Kind>(db: Db, kind: K, record: RecordOf<K>): Promise<void> {
  await anyTable(db).insertInto<string>(storage[kind].table).values(toRow(kind, record)).execute();
}

/** Sets only the columns that differ, which spares the indexes of the others. */
export async function updateRecord<K extends Kind>(
  db: Db,
  kind: K,
  before: RecordOf<K>,
  after: RecordOf<K>,
): Promise<void> {
  const stored = toRow(kind, before);
  const changed = Object.entries(toRow(kind, after)).filter(([column, value]) => value !== stored[column]);
  await anyTable(db)
    .updateTable<string>(storage[kind].table)
    .set(Object.fromEntries(changed))
    .where("id", "=", before.id)
    .execute();
}

export async function deleteRecord(db: Db, kind: Kind, id: string): Promise<void> {
  await anyTable(db).deleteFrom<string>(storage[kind].table).where("id", "=", id).execute();
}
