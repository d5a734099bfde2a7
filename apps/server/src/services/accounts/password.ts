import { randomBytes } from "node:crypto";
import { dayMs, passwordChangeSchema, passwordResetSchema, signInSchema } from "@ysr/rules";
import { isAPIError } from "better-auth/api";
import { parse, Refusal, refusal } from "../../errors";
import type { Parts } from "../../parts";
import { type Caller, claimKey, findRepeat } from "../idempotency";
import { limitGuesses } from "../rate-limits";
import { findUserId } from "./sign-in";

/** How better-auth names a reset token among its verifications. */
const resetIdentifier = (token: string): string => `reset-password:${token}`;

/** Whoever knew the old password may have made the recovery code, so every new password ends it. */
export const withoutRecoveryCode = { recoveryHash: null, recoveryDeclined: 0 } as const;

/** Checks a signed-in user's password, counting wrong ones as signing in does. */
export async function requirePassword(
  { db, auth, rateLimits }: Parts,
  userId: string,
  password: string,
): Promise<{ accountId: string; passwordHash: string }> {
  const { password: hasher } = await auth.$context;
  const found = await limitGuesses([rateLimits.failedSignIns(userId)], async () => {
    const account = await db
      .selectFrom("accounts")
      .select(["id", "password"])
      .where("userId", "=", userId)
      .where("providerId", "=", "credential")
      .executeTakeFirst();
    if (!account?.password || !(await hasher.verify({ hash: account.password, password }))) return undefined;
    return { accountId: account.id, passwordHash: account.password };
  });
  if (found) return found;
  const message = "This is not your current password";
  throw new Refusal(400, {
    error: { code: "wrong_password", message, fields: { currentPassword: message } },
  });
}

/** Ends every session of the account but the one that asked. */
export async function changePassword(
  parts: Parts,
  caller: Caller,
  sessionId: string,
  input: unknown,
): Promise<void> {
  const { db, auth, events } = parts;
  const { userId } = caller;
  if ((await findRepeat(db, caller)) !== undefined) return;
  const { currentPassword, newPassword } = parse(passwordChangeSchema, input);
  const { accountId } = await requirePassword(parts, userId, currentPassword);
  const password = await (await auth.$context).password.hash(newPassword);
  await db.transaction().execute(async (trx) => {
    if ((await claimKey(trx, caller)) !== undefined) return;
    await trx
      .updateTable("accounts")
      .set({ password, ...withoutRecoveryCode })
      .where("id", "=", accountId)
      .execute();
    await trx.deleteFrom("sessions").where("userId", "=", userId).where("id", "!=", sessionId).execute();
    await trx.deleteFrom("verifications").where("value", "=", userId).execute();
  });
  events.emit("sessionsEnded", userId);
}

/**
 * For the operator: the path of a link that sets a new password, once, within a day. It replaces the account's
 * earlier links. Undefined if no account has this email.
 */
export async function createResetLink({ db, auth }: Parts, typedEmail: string): Promise<string | undefined> {
  const email = signInSchema.shape.email.safeParse(typedEmail).data;
  const userId = email && (await findUserId(db, email));
  if (!userId) return undefined;
  const token = randomBytes(24).toString("base64url");
  const { internalAdapter } = await auth.$context;
  await db.deleteFrom("verifications").where("value", "=", userId).execute();
  await internalAdapter.createVerificationValue({
    identifier: resetIdentifier(token),
    value: userId,
    expiresAt: new Date(Date.now() + dayMs),
  });
  return `/reset-password?token=${token}`;
}

/** Ends every session of the account. */
export async function resetPassword({ db, auth, events }: Parts, input: unknown): Promise<void> {
  const body = parse(passwordResetSchema, input);
  const linkSpent = refusal(
    400,
    "reset_link_invalid",
    "This link has expired or was already used. Ask for a new one",
  );
  const { internalAdapter } = await auth.$context;
  const link =
    /^[\w-]+$/.test(body.token) && (await internalAdapter.findVerificationValue(resetIdentifier(body.token)));
  if (!link) throw linkSpent;
  await auth.api.resetPassword({ body }).catch((error: unknown) => {
    throw isAPIError(error) && error.body?.code === "INVALID_TOKEN" ? linkSpent : error;
  });
  await db.updateTable("accounts").set(withoutRecoveryCode).where("userId", "=", link.value).execute();
  events.emit("sessionsEnded", link.value);
}
