import { createHash, randomUUID } from "node:crypto";
import {
  recoveryCodeAlphabet,
  recoveryCodeLength,
  recoveryCodeRequestSchema,
  type RecoveryStatus,
  recoverySchema,
  type Session,
} from "@ysr/rules";
import type { UpdateQueryBuilder, UpdateResult } from "kysely";
import type { Db, Tables } from "../../database/tables";
import { parse, Refusal } from "../../errors";
import type { Parts } from "../../parts";
import { sign } from "../../secret";
import { type Caller, claimKey, findRepeat } from "../idempotency";
import { limitGuesses } from "../rate-limits";
import { requirePassword, withoutRecoveryCode } from "./password";
import { findUserId, signInCounting, wrongPasswordCounter } from "./sign-in";

/** A code has 100 random bits, so a fast hash cannot be guessed from. */
function hashOf(code: string): string {
  return createHash("sha256").update(code).digest("base64url");
}

function updateAccount(
  db: Db,
  userId: string,
): UpdateQueryBuilder<Tables, "accounts", "accounts", UpdateResult> {
  return db.updateTable("accounts").where("userId", "=", userId).where("providerId", "=", "credential");
}

export async function readRecoveryStatus(db: Db, userId: string): Promise<RecoveryStatus> {
  const account = await db
    .selectFrom("accounts")
    .select(["recoveryHash", "recoveryDeclined"])
    .where("userId", "=", userId)
    .where("providerId", "=", "credential")
    .executeTakeFirst();
  return { hasCode: Boolean(account?.recoveryHash), wasDeclined: Boolean(account?.recoveryDeclined) };
}

export async function declineRecoveryCode(db: Db, userId: string): Promise<void> {
  await updateAccount(db, userId).set({ recoveryDeclined: 1 }).execute();
}

/** Replaces the account's code. It asks for the password, or a borrowed phone would be enough to take the account. */
export async function makeRecoveryCode(parts: Parts, caller: Caller, input: unknown): Promise<string> {
  const { userId, key = randomUUID() } = caller;
  const { currentPassword } = parse(recoveryCodeRequestSchema, input);
  const { passwordHash } = await requirePassword(parts, userId, currentPassword);
  // A repeat gives the same code, so a request that arrives late cannot replace the one on the screen.
  const bytes = Buffer.from(sign(parts.secret, "recovery", `${passwordHash} ${key}`), "base64url");
  const code = Array.from(bytes.subarray(0, recoveryCodeLength), (byte) =>
    recoveryCodeAlphabet.charAt(byte % recoveryCodeAlphabet.length),
  ).join("");
  await updateAccount(parts.db, userId)
    .where("password", "=", passwordHash)
    .set({ recoveryHash: hashOf(code) })
    .execute();
  return code.replace(/.{4}(?!$)/g, "$&-");
}

function wrongCode(): Refusal {
  const message = "Wrong email or recovery code, or the code was already used";
  return new Refusal(400, { error: { code: "recovery_code_invalid", message, fields: { code: message } } });
}

async function holdsCode(db: Db, userId: string, code: string): Promise<boolean> {
  const holder = await db
    .selectFrom("accounts")
    .select("id")
    .where("userId", "=", userId)
    .where("recoveryHash", "=", hashOf(code))
    .executeTakeFirst();
  return holder !== undefined;
}

/** Spends the code on a new password, ends every session and starts a new one. A repeat only signs in. */
export async function recoverAccount(
  parts: Parts,
  address: string,
  key: string | undefined,
  input: unknown,
): Promise<Session> {
  const { db, auth, events } = parts;
  const { email, code, newPassword } = parse(recoverySchema, input);
  // Counted apart from passwords, whose tries someone who has forgotten theirs may just have used up.
  const passwords = await wrongPasswordCounter(parts, email, address, input);
  const counter = { ...passwords, key: `recovery:${passwords.key}` };
  const userId = await limitGuesses([counter], async () => {
    const id = await findUserId(db, email);
    if (!id) return undefined;
    const isRight =
      (await holdsCode(db, id, code)) || (await findRepeat(db, { userId: id, key })) !== undefined;
    return isRight ? id : undefined;
  });
  if (!userId) throw wrongCode();

  const password = await (await auth.$context).password.hash(newPassword);
  await db.transaction().execute(async (trx) => {
    if ((await claimKey(trx, { userId, key })) !== undefined) return;
    const { numUpdatedRows } = await updateAccount(trx, userId)
      .where("recoveryHash", "=", hashOf(code))
      .set({ password, ...withoutRecoveryCode })
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) throw wrongCode();
    await trx.deleteFrom("sessions").where("userId", "=", userId).execute();
    await trx.deleteFrom("verifications").where("value", "=", userId).execute();
  });
  events.emit("sessionsEnded", userId);
  return signInCounting(parts, counter, { email, password: newPassword });
}
