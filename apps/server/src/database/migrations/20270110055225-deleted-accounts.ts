import type { Kysely } from "kysely";
import { key, required } from "../columns";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("deletedAccounts")
    .addColumn("id", "text", key)
    .addColumn("deletedAt", "text", required)
    .execute();
  await db.schema.createIndex("deletedAccountsByTime").on("deletedAccounts").column("deletedAt").execute();
}
