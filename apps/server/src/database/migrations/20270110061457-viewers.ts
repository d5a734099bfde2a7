import { randomBytes, randomInt } from "node:crypto";
import { type Kysely, sql } from "kysely";
import { oneOf } from "../columns";

const letters = "ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789";
const newColumns = ["shareSecret", "viewerCode", "viewerSecret"];

function takeCode(taken: Set<string>): string {
  const code = Array.from({ length: 6 }, () => letters[randomInt(letters.length)]).join("");
  if (taken.has(code)) return takeCode(taken);
  taken.add(code);
  return code;
}

/** Each team takes a new revision, so that the feed brings its invitations to the devices. */
async function inviteToExistingTeams(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ id: string; shareCode: string }>`select id, "shareCode" from teams`.execute(
    db,
  );
  const taken = new Set(rows.map((team) => team.shareCode));
  const secret = (): string => randomBytes(16).toString("hex");
  for (const { id } of rows) {
    await sql`update teams set "shareSecret" = ${secret()}, "viewerCode" = ${takeCode(taken)},
      "viewerSecret" = ${secret()}, revision = revision + 1 where id = ${id}`.execute(db);
    await sql`update changes set revision = (select revision from teams where id = ${id})
      where id = ${id}`.execute(db);
  }
}

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .alterTable("memberships")
    .addColumn("role", "text", (column) => oneOf("role", ["member", "viewer"])(column.defaultTo("member")))
    .execute();
  for (const column of newColumns) {
    await db.schema.alterTable("teams").addColumn(column, "text").execute();
    await db.schema.createIndex(`teams_${column}`).on("teams").column(column).unique().execute();
  }
  await inviteToExistingTeams(db);
}
