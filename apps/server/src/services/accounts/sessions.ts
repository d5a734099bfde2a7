import { dayMs, type Session, type User } from "@ysr/rules";
import { statement } from "../../database/statement";
import type { Db } from "../../database/tables";
import { signedOut } from "../../errors";
import type { Parts } from "../../parts";
import { isSigned, sign } from "../../secret";
import { sessionMs } from "./auth";
import { endSurplusSessions } from "./surplus-sessions";

export interface ActiveSession {
  id: string;
  userId: string;
}

export async function readUser(db: Db, userId: string): Promise<User> {
  const user = await db
    .selectFrom("users")
    .leftJoin("accounts", (join) => join.onRef("userId", "=", "users.id").on("providerId", "=", "credential"))
    .select(["email", "name", "accounts.id as passwordAccount"])
    .where("users.id", "=", userId)
    .executeTakeFirst();
  if (!user) throw signedOut();
  return {
    id: userId,
    email: user.email,
    displayName: user.name,
    hasPassword: user.passwordAccount !== null,
  };
}

/** better-auth stores its token as it is, so ours adds a signature: a copy of the database signs nobody in. */
export async function issueSession(parts: Parts, userId: string, storedToken: string): Promise<Session> {
  const { db, secret } = parts;
  await endSurplusSessions(parts, userId, storedToken);
  return {
    token: `${storedToken}.${sign(secret, "session", storedToken)}`,
    user: await readUser(db, userId),
  };
}

const sessionByToken = statement((db, { token }: { token: string }) =>
  db.selectFrom("sessions").select(["id", "userId", "expiresAt"]).where("token", "=", token),
);

/** One indexed lookup. A session in use is extended, at most once a day. */
export async function findSession(
  { db, secret, clock, log }: Parts,
  token: string,
): Promise<ActiveSession | undefined> {
  const [storedToken = "", signature = ""] = token.split(".");
  if (!isSigned(secret, "session", storedToken, signature)) return undefined;
  const [session] = (await sessionByToken(db, { token: storedToken })).rows;
  const leftMs = session ? Date.parse(session.expiresAt) - clock() : 0;
  if (!session || leftMs <= 0) return undefined;
  if (leftMs < sessionMs - dayMs) {
    await db
      .updateTable("sessions")
      .set({ expiresAt: new Date(clock() + sessionMs).toISOString() })
      .where("id", "=", session.id)
      .execute()
      // Reading must go on while the disk is full.
      .catch((err: unknown) => log.warn({ err }, "Could not extend a session"));
  }
  return session;
}

/** The token's signature is not needed, so a device that signs out with no signal can destroy it at once. */
export async function endSession({ db, events }: Parts, token: string): Promise<void> {
  const [storedToken = ""] = token.split(".");
  const session = await db
    .selectFrom("sessions")
    .select(["id", "userId"])
    .where("token", "=", storedToken)
    .executeTakeFirst();
  if (!session) throw signedOut();
  await db.deleteFrom("sessions").where("id", "=", session.id).execute();
  events.emit("sessionsEnded", session.userId);
}
