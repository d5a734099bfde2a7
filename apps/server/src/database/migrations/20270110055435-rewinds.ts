import { randomInt } from "node:crypto";
import { type Kysely, sql } from "kysely";
import { deletedWith, required } from "../columns";

const codeLetters = "ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789";

async function unusedCode(db: Kysely<unknown>): Promise<string> {
  const code = Array.from({ length: 6 }, () => codeLetters[randomInt(codeLetters.length)]).join("");
  const holders = await sql`select id from teams where "shareCode" = ${code}`.execute(db);
  return holders.rows.length > 0 ? unusedCode(db) : code;
}

/** Until now a row in `removedMembers` meant that a removed member knew the team's current code. */
async function replaceKnownCodes(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ teamId: string }>`select distinct "teamId" from "removedMembers"`.execute(db);
  for (const { teamId } of rows) {
    await sql`update teams set "shareCode" = ${await unusedCode(db)}, revision = revision + 1,
      "updatedAt" = ${new Date().toISOString()} where id = ${teamId}`.execute(db);
    await sql`update changes set revision = (select revision from teams where id = ${teamId})
      where id = ${teamId}`.execute(db);
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await replaceKnownCodes(db);
  await db.schema.alterTable("removedMembers").addColumn("removedAt", "text").execute();
  await db.schema.alterTable("teams").addColumn("rewindId", "text").execute();
  await db.schema
    .createTable("revisionsAtStart")
    .addColumn("teamId", "text", deletedWith("teams"))
    .addColumn("revision", "bigint", required)
    .addColumn("startedAt", "text", required)
    .addPrimaryKeyConstraint("revisionsAtStartByTeam", ["teamId", "revision"])
    .execute();
}
