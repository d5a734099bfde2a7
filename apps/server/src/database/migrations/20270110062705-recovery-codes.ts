import type { Kysely } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  const accounts = db.schema.alterTable("accounts");
  await accounts.addColumn("recoveryHash", "text").execute();
  await accounts
    .addColumn("recoveryDeclined", "integer", (column) => column.notNull().defaultTo(0))
    .execute();
}
