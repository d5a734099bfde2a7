import { type Kysely, sql } from "kysely";
import { isSqlite } from "../rebuild";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .alterTable("serverState")
    .addColumn("erasuresDue", "integer", (column) => column.notNull().defaultTo(0))
    .execute();
  if (!isSqlite(db)) return;
  for (const table of ["teams", "users"]) {
    await sql`create trigger ${sql.id(`${table}AreErased`)} after delete on ${sql.id(table)}
      begin update "serverState" set "erasuresDue" = "erasuresDue" + 1; end`.execute(db);
  }
}
