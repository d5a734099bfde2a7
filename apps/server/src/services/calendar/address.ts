import { randomBytes } from "node:crypto";
import { sql } from "kysely";
import type { Db } from "../../database/tables";
import { notFound, teamNotFound } from "../../errors";
import type { Parts } from "../../parts";

/** The secret is kept on the membership, so it ends when the member leaves. It is in the query, which is never logged. */
export async function calendarPath(
  parts: Parts,
  teamId: string,
  userId: string,
  replace: boolean,
): Promise<string> {
  const fresh = randomBytes(24).toString("hex");
  const membership = await parts.commit((trx) =>
    trx
      .updateTable("memberships")
      .set({ calendarSecret: replace ? fresh : sql`coalesce("calendarSecret", ${fresh})` })
      .where("teamId", "=", teamId)
      .where("userId", "=", userId)
      .returning("calendarSecret")
      .executeTakeFirst(),
  );
  if (!membership) throw teamNotFound();
  return `/api/calendar.ics?key=${membership.calendarSecret}`;
}

export async function teamOfCalendar(db: Db, secret: string): Promise<string> {
  if (!/^[\da-f]+$/.test(secret)) throw notFound();
  const membership = await db
    .selectFrom("memberships")
    .select("teamId")
    .where("calendarSecret", "=", secret)
    .executeTakeFirst();
  if (!membership) throw notFound();
  return membership.teamId;
}
