import type { Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable("memberships").addColumn("calendarSecret", "text").execute();
  await db.schema
    .createIndex("memberships_calendarSecret")
    .on("memberships")
    .column("calendarSecret")
    .unique()
    .execute();
}
