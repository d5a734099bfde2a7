import type { Condition, Kind, RecordOf } from "@ysr/rules";
import { sql } from "kysely";
import { giveWay } from "./give-way";
import {
  type AnyRow,
  matching,
  type Query,
  select,
  statementsOf,
  storage,
  toRecords,
  type Where,
} from "./record-rows";
import type { Db } from "./tables";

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

export function inListOrder(unsorted: Query, kind: Kind, { limit, offset }: Paging): Query {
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

/** In no set order. `ids` must not be empty. */
export async function findRecords<K extends Kind>(db: Db, kind: K, ids: string[]): Promise<RecordOf<K>[]> {
  return toRecords(kind, await select(db, kind, { id: ids }).execute());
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
