import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable("idempotencyKeys").addColumn("teamId", "text").execute();
  await db.schema.alterTable("idempotencyKeys").addColumn("createdAt", "text").execute();
  await sql`update "idempotencyKeys" set "createdAt" = ${new Date().toISOString()},
    "teamId" = (select "teamId" from changes where changes.id = "idempotencyKeys"."recordId")`.execute(db);
  await db.schema.createIndex("idempotencyKeys_teamId").on("idempotencyKeys").column("teamId").execute();

  // A deleted team used to leave a tombstone for each of its records. Only its own is needed.
  await sql`delete from changes where kind <> 'team' and "teamId" not in (select id from teams)`.execute(db);
}
