import type { Kysely } from "kysely";
import { deletedWith, key, oneOf, required, requiredBetween } from "../columns";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("purchases")
    .addColumn("id", "text", key)
    .addColumn("teamId", "text", deletedWith("teams"))
    .addColumn("source", "text", oneOf("source", ["apple", "google"]))
    .addColumn("productId", "text", required)
    .addColumn("expiresAt", "text", required)
    .addColumn("inTrial", "integer", requiredBetween("inTrial", 0, 1))
    .addColumn("renews", "integer", requiredBetween("renews", 0, 1))
    .addColumn("asOf", "text", required)
    .addColumn("checkAt", "text")
    .execute();
  await db.schema.createIndex("purchasesByTeam").on("purchases").column("teamId").execute();
  await db.schema.createIndex("purchasesByCheck").on("purchases").column("checkAt").execute();
}
