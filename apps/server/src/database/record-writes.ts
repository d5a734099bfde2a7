import type { Kind, RecordOf } from "@ysr/rules";
import { sql } from "kysely";
import { type AnyRow, anyTable, matching, statementsOf, storage, toRow, type Where } from "./record-rows";
import type { Db } from "./tables";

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
  const [stored, row] = [toRow(kind, before), toRow(kind, after)];
  const changed: AnyRow = { id: before.id };
  for (const column in row) if (row[column] !== stored[column]) changed[column] = row[column];
  await statementsOf(kind).update(db, changed);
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
