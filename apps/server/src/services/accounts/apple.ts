import { randomUUID } from "node:crypto";
import { appleSignInSchema, type Session } from "@ysr/rules";
import { errors, jwtVerify } from "jose";
import type { Db } from "../../database/tables";
import { parse, type Refusal, refusal } from "../../errors";
import type { Parts } from "../../parts";
import { isSigned, sign } from "../../secret";
import { spend } from "../rate-limits";
import { appleIssuer, keepAppleGrant } from "./apple-grant";
import { issueSession } from "./sessions";

const nonceMs = 10 * 60_000;
const spentNonce = "apple-nonce";

const notAccepted = (): Refusal =>
  refusal(401, "apple_token_invalid", "Apple's sign-in was not accepted. Try again");

/** Signed and not stored, so that asking for nonces cannot fill the database. */
export function issueAppleNonce({ secret, clock }: Parts): string {
  const text = `${randomUUID()}.${clock() + nonceMs}`;
  return `${text}.${sign(secret, "appleNonce", text)}`;
}

/** True for an unexpired nonce of ours, and only the first time. */
async function spendNonce({ db, secret, clock }: Parts, nonce: string): Promise<boolean> {
  const [id = "", expires = "", signature = ""] = nonce.split(".");
  if (!isSigned(secret, "appleNonce", `${id}.${expires}`, signature) || Number(expires) <= clock())
    return false;
  const now = new Date(clock()).toISOString();
  // Kept past its expiry, for processes whose clocks differ a little.
  const expiresAt = new Date(Number(expires) + nonceMs).toISOString();
  await db
    .deleteFrom("verifications")
    .where("identifier", "=", spentNonce)
    .where("expiresAt", "<", now)
    .execute();
  const inserted = await db
    .insertInto("verifications")
    .values({ id, identifier: spentNonce, value: "", expiresAt, createdAt: now, updatedAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returning("id")
    .executeTakeFirst();
  return inserted !== undefined;
}

/** Apple's lasting id for the person. */
async function verifiedSubject(parts: Parts, identityToken: string): Promise<string> {
  const { settings, appleKeys, clock, log } = parts;
  const { payload } = await jwtVerify(identityToken, appleKeys, {
    issuer: appleIssuer,
    audience: settings.appId,
    algorithms: ["RS256"],
    requiredClaims: ["exp"],
    currentDate: new Date(clock()),
  }).catch((err: unknown) => {
    const isTokensFault =
      err instanceof errors.JWKSNoMatchingKey ||
      (err instanceof errors.JOSEError && /^ERR_(JW[ST]|JOSE_(ALG|NOT))_/.test(err.code));
    if (isTokensFault) throw notAccepted();
    log.warn({ err }, "Could not fetch Apple's keys");
    throw refusal(503, "apple_unreachable", "Apple could not be reached. Try again later");
  });
  const { sub, nonce } = payload;
  if (!sub || typeof nonce !== "string" || !(await spendNonce(parts, nonce))) throw notAccepted();
  return sub;
}

async function findAppleUser(db: Db, subject: string): Promise<string | undefined> {
  const account = await db
    .selectFrom("accounts")
    .select("userId")
    .where("providerId", "=", "apple")
    .where("accountId", "=", subject)
    .executeTakeFirst();
  return account?.userId;
}

/** Keeps no email address, so the account is never mixed up with a password account. */
async function createAppleUser({ db, clock }: Parts, subject: string, name: string): Promise<string> {
  const now = new Date(clock()).toISOString();
  const times = { createdAt: now, updatedAt: now };
  const userId = randomUUID();
  await db.transaction().execute(async (trx) => {
    await trx
      .insertInto("users")
      .values({ id: userId, name, email: null, emailVerified: 0, ...times })
      .execute();
    await trx
      .insertInto("accounts")
      .values({ id: randomUUID(), userId, providerId: "apple", accountId: subject, ...times })
      .execute();
  });
  return userId;
}

/** `displayName` is used only for a new account. */
export async function signInWithApple(parts: Parts, address: string, input: unknown): Promise<Session> {
  const { identityToken, authorizationCode, displayName } = parse(appleSignInSchema, input);
  const subject = await verifiedSubject(parts, identityToken);
  let userId = await findAppleUser(parts.db, subject);
  if (!userId) {
    await spend(parts.rateLimits.registrations(address));
    userId = await createAppleUser(parts, subject, displayName);
  }
  if (authorizationCode) await keepAppleGrant(parts, subject, authorizationCode);
  const { internalAdapter } = await parts.auth.$context;
  const { token } = await internalAdapter.createSession(userId);
  return issueSession(parts, userId, token);
}
