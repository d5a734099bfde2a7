import type { Kysely } from "kysely";
import { clearedWith } from "../columns";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable("imports").addColumn("createdBy", "text", clearedWith("users")).execute();
  await db.schema.createIndex("imports_createdBy").on("imports").column("createdBy").execute();
}
