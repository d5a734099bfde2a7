import type { Parts } from "../../parts";

const mostSessions = 100;

/** Makes room for a new session by ending those that were used longest ago. */
export async function endSurplusSessions(
  { db, events }: Parts,
  userId: string,
  newToken: string,
): Promise<void> {
  const newestSurplus = await db
    .selectFrom("sessions")
    .select("expiresAt")
    .where("userId", "=", userId)
    .where("token", "!=", newToken)
    .orderBy("expiresAt", "desc")
    .limit(1)
    .offset(mostSessions - 1)
    .executeTakeFirst();
  if (!newestSurplus) return;
  await db
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where("token", "!=", newToken)
    .where("expiresAt", "<=", newestSurplus.expiresAt)
    .execute();
  events.emit("sessionsEnded", userId);
}
