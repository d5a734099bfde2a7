import type { Kysely } from "kysely";
import { clearedWith, deletedWith, key, required, requiredBetween } from "../columns";

const indexes = [["teamId", "createdAt", "id"], ["matchId"], ["updatedBy"]];

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("moments")
    .addColumn("id", "text", key)
    .addColumn("teamId", "text", deletedWith("teams"))
    .addColumn("createdAt", "text", required)
    .addColumn("updatedAt", "text", required)
    .addColumn("updatedBy", "text", clearedWith("users"))
    .addColumn("matchId", "text", deletedWith("matches"))
    .addColumn("type", "text", required)
    .addColumn("phone", "text", required)
    .addColumn("at", "text")
    .addColumn("period", "integer")
    .addColumn("extraTime", "integer", requiredBetween("extraTime", 0, 1))
    .addColumn("minute", "integer")
    .addColumn("side", "text")
    .addColumn("place", "integer")
    // No foreign keys from here on: a tap stands when its player or link is deleted, and finds them again in a restore.
    .addColumn("playerId", "text")
    .addColumn("assistId", "text")
    .addColumn("ownGoal", "integer", requiredBetween("ownGoal", 0, 1))
    .addColumn("separate", "integer", requiredBetween("separate", 0, 1))
    .addColumn("scored", "integer", requiredBetween("scored", 0, 1))
    .addColumn("onIds", "text", required)
    .addColumn("offIds", "text", required)
    .addColumn("note", "text")
    .addColumn("videoId", "text")
    .addColumn("videoSeconds", "integer")
    .addColumn("settled", "text")
    .execute();
  for (const columns of indexes) {
    await db.schema.createIndex(`moments_${columns[0]}`).on("moments").columns(columns).execute();
  }

  await db.schema
    .alterTable("videos")
    .addColumn("kickOffs", "text", (column) => column.notNull().defaultTo("[]"))
    .execute();
}
