import type { Kysely } from "kysely";
import { deletedWith, key, oneOf, required } from "../columns";
import { isSqlite, rebuildTable } from "../rebuild";

/** A roster may not say where a child plays. */
function letPositionBeUnset(db: Kysely<unknown>): Promise<void> {
  if (isSqlite(db))
    return rebuildTable(db, "players", (table) =>
      table.replace('"position" text not null', '"position" text'),
    );
  return db.schema
    .alterTable("players")
    .alterColumn("position", (column) => column.dropNotNull())
    .execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await letPositionBeUnset(db);

  await db.schema
    .createTable("imports")
    .addColumn("id", "text", key)
    .addColumn("teamId", "text", deletedWith("teams"))
    .addColumn("fileName", "text", required)
    .addColumn("state", "text", oneOf("state", ["saving", "saved", "undoing", "undone"]))
    .addColumn("added", "text", required)
    .addColumn("filled", "integer", required)
    .addColumn("percent", "integer", required)
    .addColumn("kept", "text", required)
    .addColumn("createdAt", "text", required)
    .addColumn("busyUntil", "text")
    .execute();
  await db.schema.createIndex("imports_teamId").on("imports").column("teamId").execute();

  await db.schema
    .createTable("importSteps")
    .addColumn("importId", "text", deletedWith("imports"))
    .addColumn("position", "integer", required)
    .addColumn("entries", "text", required)
    .addPrimaryKeyConstraint("importSteps_key", ["importId", "position"])
    .execute();
}
