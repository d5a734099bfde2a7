import { type Kysely, sql } from "kysely";
import { deletedWith, key, oneOf, required, requiredBetween, unique } from "../columns";

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable("teams")
    .addColumn("id", "text", key)
    .addColumn("name", "text", required)
    .addColumn("seasonStartMonth", "integer", requiredBetween("seasonStartMonth", 1, 12))
    .addColumn("timeZone", "text", required)
    .addColumn("shareCode", "text", unique)
    .addColumn("ownerId", "text", (column) => column.notNull().references("users.id"))
    .addColumn("revision", "bigint", required)
    .addColumn("plan", "text", oneOf("plan", ["free", "family"]))
    .addColumn("expiresAt", "text")
    .addColumn("inTrial", "integer", requiredBetween("inTrial", 0, 1))
    .addColumn("renews", "integer", requiredBetween("renews", 0, 1))
    .addColumn("productId", "text")
    .addColumn("source", "text")
    .addColumn("createdAt", "text", required)
    .addColumn("updatedAt", "text", required)
    .execute();

  await db.schema
    .createTable("memberships")
    .addColumn("teamId", "text", deletedWith("teams"))
    .addColumn("userId", "text", deletedWith("users"))
    .addColumn("joinedAt", "text", required)
    .addPrimaryKeyConstraint("membershipsByTeam", ["teamId", "userId"])
    .execute();
  await db.schema.createIndex("membershipsByUser").on("memberships").column("userId").execute();

  await db.schema
    .createTable("removedMembers")
    .addColumn("teamId", "text", deletedWith("teams"))
    .addColumn("userId", "text", deletedWith("users"))
    .addPrimaryKeyConstraint("removedMembersByTeam", ["teamId", "userId"])
    .execute();

  await db.schema
    .createTable("changes")
    .addColumn("id", "text", key)
    .addColumn("teamId", "text", required)
    .addColumn("kind", "text", required)
    .addColumn("revision", "bigint", required)
    .addColumn("deleted", "integer", requiredBetween("deleted", 0, 1))
    .addUniqueConstraint("changesByRevision", ["teamId", "revision"])
    .execute();

  await db.schema
    .createTable("serverState")
    .addColumn("epoch", "text", key)
    .addColumn("billing", "text")
    .execute();
  await sql`insert into "serverState" (epoch) values (${crypto.randomUUID()})`.execute(db);
}
