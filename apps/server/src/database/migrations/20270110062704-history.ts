import { type Kysely, sql } from "kysely";
import { deletedWith, required } from "../columns";
import { isSqlite } from "../rebuild";

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const name of ["history", "statHistory"]) {
    // Every edit adds a row, so the key is the only index. `changedBy` has none, and is checked on reading.
    const table = db.schema
      .createTable(name)
      .addColumn("teamId", "text", deletedWith("teams"))
      .addColumn("matchId", "text", required)
      .addColumn("revision", "integer", required)
      .addColumn("recordId", "text", required)
      .addColumn("kind", "text", required)
      .addColumn("action", "text", required)
      .addColumn("changedBy", "text")
      .addColumn("changedAt", "text", required)
      .addColumn("before", "text", required)
      .addColumn("after", "text", required)
      .addPrimaryKeyConstraint(`${name}_key`, ["teamId", "matchId", "revision", "recordId"]);
    await (isSqlite(db) ? table.modifyEnd(sql`without rowid`) : table).execute();
  }
}
