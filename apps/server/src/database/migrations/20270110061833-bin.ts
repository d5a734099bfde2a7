import type { Kysely } from "kysely";
import { clearedWith, deletedWith, key, required } from "../columns";

const indexes = [
  ["binEntries", "teamId", "deletedAt", "revision"],
  ["binEntries", "deletedAt"],
  ["binEntries", "deletedBy"],
  ["binEntries", "parentId"],
  ["binRecords", "teamId"],
  ["binRecords", "entryId"],
  ["binRecords", "storagePath"],
] as const;

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("binEntries")
    .addColumn("id", "text", key)
    .addColumn("teamId", "text", deletedWith("teams"))
    .addColumn("kind", "text", required)
    .addColumn("name", "text")
    .addColumn("startsAt", "text")
    .addColumn("parentId", "text")
    .addColumn("parentName", "text")
    .addColumn("usedBy", "text", required)
    .addColumn("deletedBy", "text", clearedWith("users"))
    .addColumn("deletedAt", "text", required)
    .addColumn("revision", "integer", required)
    .execute();

  await db.schema
    .createTable("binRecords")
    .addColumn("id", "text", key)
    .addColumn("teamId", "text", deletedWith("teams"))
    .addColumn("entryId", "text", deletedWith("binEntries"))
    .addColumn("kind", "text", required)
    .addColumn("record", "text", required)
    .addColumn("storagePath", "text")
    .execute();

  for (const [table, ...columns] of indexes) {
    await db.schema.createIndex(`${table}_${columns[0]}`).on(table).columns(columns).execute();
  }
}
