import type { Kysely } from "kysely";
import { required } from "../columns";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("myChildren")
    .addColumn("teamId", "text", required)
    .addColumn("userId", "text", required)
    // No foreign key, so that the mark outlasts the player's days in the bin.
    .addColumn("playerId", "text", required)
    .addPrimaryKeyConstraint("myChildrenByMember", ["teamId", "userId", "playerId"])
    .addForeignKeyConstraint(
      "myChildrenOfMember",
      ["teamId", "userId"],
      "memberships",
      ["teamId", "userId"],
      (key) => key.onDelete("cascade"),
    )
    .execute();

  for (const column of ["userId", "playerId"])
    await db.schema.createIndex(`myChildren_${column}`).on("myChildren").column(column).execute();
}
