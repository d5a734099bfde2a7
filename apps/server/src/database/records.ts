import type { Condition, Kind, RecordOf } from "@ysr/rules";
import { type Kysely, type SelectQueryBuilder, sql } from "kysely";
import { giveWay } from "./give-way";
import { type Statement, statement } from "./statement";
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
    booleans: ["hasTime", "recordResult", "hasExtraTime", "hasPk"],
    lists: ["kicks"],
  },
  venue: { table: "venues" },
  player: { table: "players", booleans: ["archived"] },
  video: { table: "videos", orderBy: ["sortOrder"], lists: ["kickOffs"] },
  photo: { table: "photos", orderBy: ["sortOrder"] },
  clubHistory: { table: "clubHistory", orderBy: ["fromDate"] },
  trainingCentre: { table: "trainingCentres", orderBy: ["year"] },
  moment: {
    table: "moments",
    booleans: ["extraTime", "ownGoal", "separate", "scored"],
    lists: ["onIds", "offIds"],
  },
  stat: { table: "stats", lists: ["periods"] },
};

export function tableOf(kind: Kind): keyof Tables {
  return storage[kind].table;
}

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

/** A record's own id or the id of one that it points to. A list, which must not be empty, means any of them. */
export type Where = Partial<
  Record<"id" | "teamId" | "matchId" | "playerId" | "venueId", string | string[] | null>
>;

type Query = SelectQueryBuilder<AnyTables, string, AnyRow>;

function matching(db: Db, kind: Kind, where: Where): Query {
  let query: Query = anyTable(db).selectFrom<string>(storage[kind].table);
  for (const [column, id] of Object.entries(where)) {
    query = Array.isArray(id)
      ? query.where(column, "in", id)
      : query.where(column, id === null ? "is" : "=", id);
  }
  return query;
}

function select(db: Db, kind: Kind, where: Where): Query {
  return matching(db, kind, where).selectAll();
}

type Statements = Record<"find" | "insert" | "update", Statement<AnyRow, unknown>>;

const statementsByKind = new Map<Kind, Statements>();

/** Those of a save of one record. */
function statementsOf(kind: Kind): Statements {
  const { table } = storage[kind];
  const statements = statementsByKind.get(kind) ?? {
    find: statement((db, where: Where) => select(db, kind, where)),
    insert: statement((db, row: AnyRow) => anyTable(db).insertInto<string>(table).values(row)),
    update: statement((db, { id, ...changed }: AnyRow) =>
      anyTable(db).updateTable<string>(table).set(changed).where("id", "=", id),
    ),
  };
  statementsByKind.set(kind, statements);
  return statements;
}

export async function findRecord<K extends Kind>(
  db: Db,
  kind: K,
  teamId: string,
  id: string,
): Promise<RecordOf<K> | undefined> {
  const { rows } = await statementsOf(kind).find(db, { id, teamId });
  return toRecords(kind, rows as AnyRow[])[0];
}

export interface Paging {
  limit?: number | undefined;
  offset?: number | undefined;
}

function inListOrder(unsorted: Query, kind: Kind, { limit, offset }: Paging): Query {
  const { orderBy = [], direction } = storage[kind];
  let query = unsorted;
  for (const column of [...orderBy, "createdAt", "id"]) query = query.orderBy(column, direction);
  if (limit === undefined && !offset) return query;
  // SQLite takes no offset without a limit.
  return query.limit(limit ?? Number.MAX_SAFE_INTEGER).offset(offset ?? 0);
}

/** In one query. For a list that grows with the team's history, use `idsInPages`. */
export async function listRecords<K extends Kind>(
  db: Db,
  kind: K,
  where: Where,
  paging: Paging = {},
): Promise<RecordOf<K>[]> {
  return toRecords(kind, await inListOrder(select(db, kind, where), kind, paging).execute());
}

/** How many of these records, other than `id`, meet all the conditions. */
export async function countOthers(
  db: Db,
  kind: Kind,
  where: Where,
  id: string,
  conditions: readonly Condition[] = [],
): Promise<number> {
  let query = matching(db, kind, where).where("id", "!=", id);
  for (const condition of conditions) {
    const { field } = condition;
    query = query.where((row) =>
      "oneOf" in condition
        ? row.or(
            condition.oneOf.map((value) =>
              row(field, value === null ? "is" : "=", typeof value === "boolean" ? Number(value) : value),
            ),
          )
        : row(field, ">=", condition.from).and(field, "<", condition.until),
    );
  }
  const { count } = await query
    .select((row) => row.fn.countAll<number>().as("count"))
    .executeTakeFirstOrThrow();
  return Number(count);
}

const sampleSize = 50;

/** Tries a few records before it reads them all, since one of the first usually passes. */
export async function someRecord<K extends Kind>(
  db: Db,
  kind: K,
  where: Where,
  test: (record: RecordOf<K>) => boolean,
): Promise<boolean> {
  const all = select(db, kind, where);
  const sample = toRecords(kind, await all.limit(sampleSize).execute());
  if (sample.some(test)) return true;
  return sample.length === sampleSize && toRecords(kind, await all.execute()).some(test);
}

/** For each record of a list, a text that changes whenever the record does: by a write, or when an account is deleted. */
export async function listVersions(
  db: Db,
  kind: Kind,
  where: Where,
  paging: Paging,
): Promise<{ id: string; version: string }[]> {
  const parts = ["updatedAt", "updatedBy", ...(kind === "match" ? ["createdBy"] : [])];
  const version = sql.join(
    parts.map((column) => sql`coalesce(${sql.ref(column)}, '-')`),
    sql` || `,
  );
  const query = matching(db, kind, where).select(["id", version.as("version")]);
  return (await inListOrder(query, kind, paging).execute()) as { id: string; version: string }[];
}

export async function listIds(db: Db, kind: Kind, where: Where, paging: Paging = {}): Promise<string[]> {
  const rows = await inListOrder(matching(db, kind, where).select("id"), kind, paging).execute();
  return rows.map(({ id }) => String(id));
}

/**
 * The ids of a list in its order, `pageSize` at a time, giving way to other requests after each page. Writes
 * may land between pages, but a record that exists throughout comes exactly once.
 */
export async function* idsInPages(
  db: Db,
  kind: Kind,
  where: Where,
  { pageSize, limit, offset }: Paging & { pageSize: number },
): AsyncGenerator<string[]> {
  if (storage[kind].orderBy) {
    // An edit can move a record of this kind across the place that was reached, so the order is read at once.
    const ids = await listIds(db, kind, where, { limit, offset });
    for (let start = 0; start < ids.length; start += pageSize) {
      if (start > 0) await giveWay();
      yield ids.slice(start, start + pageSize);
    }
    return;
  }

  const all = matching(db, kind, where).select(["createdAt", "id"]);
  let page = inListOrder(all, kind, { limit: Math.min(pageSize, limit ?? pageSize), offset });
  for (let left = (limit ?? Infinity) - pageSize; ; left -= pageSize) {
    const rows = await page.execute();
    const last = rows.at(-1);
    if (last) yield rows.map(({ id }) => String(id));
    if (!last || rows.length < pageSize || left <= 0) return;
    await giveWay();
    const rest = all.where(sql<boolean>`("createdAt", "id") > (${last.createdAt}, ${last.id})`);
    page = inListOrder(rest, kind, { limit: Math.min(pageSize, left) });
  }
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

const rowsPerStatement = 500;

/** Splits a list, since both databases limit the values of one statement. */
export function* inGroups<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += rowsPerStatement)
    yield items.slice(start, start + rowsPerStatement);
}

export async function insertRecords<K extends Kind>(
  db: Db,
  kind: K,
  records: readonly RecordOf<K>[],
): Promise<void> {
  const rows = records.map((record) => toRow(kind, record));
  const [only] = rows;
  if (only && rows.length === 1) await statementsOf(kind).insert(db, only);
  else
    for (const group of inGroups(rows))
      await anyTable(db).insertInto<string>(storage[kind].table).values(group).execute();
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
  await statementsOf(kind).update(db, { ...Object.fromEntries(changed), id: before.id });
}

/** Divides records by their values in some fields, without reading them. Each group comes as a query to select from. */
export async function groupsByValues(
  db: Db,
  kind: Kind,
  where: Where,
  names: string[],
): Promise<{ values: AnyRow; records: Query }[]> {
  const all = matching(db, kind, where);
  const rows = await all.select(names).distinct().execute();
  const { booleans = [], lists = [] } = storage[kind];
  return rows.map((row) => {
    const values = { ...row };
    let records = all;
    for (const name of names) {
      records = records.where(name, row[name] === null ? "is" : "=", row[name]);
      if (booleans.includes(name)) values[name] = row[name] === 1;
      if (lists.includes(name)) values[name] = JSON.parse(String(row[name]));
    }
    return { values, records };
  });
}

/** Null if no record matches. */
export async function lastUpdate(db: Db, kind: Kind, where: Where): Promise<string | null> {
  const { last } = await matching(db, kind, where)
    .select(sql<string | null>`max("updatedAt")`.as("last"))
    .executeTakeFirstOrThrow();
  return last;
}

/**
 * Sets the same fields on any number of records without reading them, and gives each a revision in the feed,
 * counting on from `afterRevision`. Returns how many there were.
 */
export async function updateRecords(
  db: Db,
  kind: Kind,
  where: Where,
  fields: object,
  afterRevision: number,
): Promise<number> {
  const ids = matching(db, kind, where).select("id");
  // The feed comes first, since the new fields may stop the records from matching.
  const { numUpdatedRows } = await anyTable(db)
    .updateTable("changes")
    .from(ids.select(sql`row_number() over ()`.as("place")).as("changed"))
    .set({ revision: sql`${afterRevision} + place` })
    .whereRef("changes.id", "=", "changed.id")
    .executeTakeFirstOrThrow();
  const columns = Object.entries(toRow(kind, fields)).filter(([column]) => column in fields);
  await anyTable(db)
    .updateTable<string>(storage[kind].table)
    .set(Object.fromEntries(columns))
    .where("id", "in", ids)
    .execute();
  return Number(numUpdatedRows);
}

export async function deleteRecord(db: Db, kind: Kind, id: string): Promise<void> {
  await anyTable(db).deleteFrom<string>(storage[kind].table).where("id", "=", id).execute();
}

export async function deleteRecords(db: Db, kind: Kind, where: Where): Promise<void> {
  const ids = matching(db, kind, where).select("id");
  await anyTable(db).deleteFrom<string>(storage[kind].table).where("id", "in", ids).execute();
}
