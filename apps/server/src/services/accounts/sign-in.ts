import { devicePassesSchema, registrationSchema, type Session, type SignIn, signInSchema } from "@ysr/rules";
import { isAPIError } from "better-auth/api";
import type { Db } from "../../database/tables";
import { parse, Refusal, refusal } from "../../errors";
import type { Parts } from "../../parts";
import { isSigned, sign } from "../../secret";
import { claimKey, findRepeat } from "../idempotency";
import { type Counter, limitGuesses, spend } from "../rate-limits";
import { issueSession } from "./sessions";

const signUpGraceMs = 60_000;

export async function findUserId(db: Db, email: string): Promise<string | undefined> {
  const user = await db.selectFrom("users").select("id").where("email", "=", email).executeTakeFirst();
  return user?.id;
}

async function issueWithPass(parts: Parts, userId: string, storedToken: string): Promise<Session> {
  return {
    ...(await issueSession(parts, userId, storedToken)),
    devicePass: sign(parts.secret, "device", userId),
  };
}

/**
 * Behind a proxy or on a club's Wi-Fi a stranger has the coach's address. So the devices that have signed in to
 * an account have a count of their own, which only they can use up.
 */
export async function wrongPasswordCounter(
  parts: Parts,
  email: string,
  address: string,
  input: unknown,
): Promise<Counter> {
  const { devicePasses } = parse(devicePassesSchema, input);
  const userId = await findUserId(parts.db, email);
  const isKnown = userId && devicePasses.some((pass) => isSigned(parts.secret, "device", userId, pass));
  return parts.rateLimits.failedSignIns(isKnown ? `devices:${userId}` : `${email} ${address}`);
}

export async function signIn(parts: Parts, address: string, input: unknown): Promise<Session> {
  const body = parse(signInSchema, input);
  return signInCounting(parts, await wrongPasswordCounter(parts, body.email, address, input), body);
}

export async function signInCounting(parts: Parts, counter: Counter, body: SignIn): Promise<Session> {
  const signedIn = await limitGuesses([counter], () =>
    parts.auth.api.signInEmail({ body }).catch((error: unknown) => {
      if (isAPIError(error) && error.body?.code === "INVALID_EMAIL_OR_PASSWORD") return undefined;
      throw error;
    }),
  );
  if (!signedIn) throw refusal(401, "wrong_credentials", "Wrong email or password");
  return issueWithPass(parts, signedIn.user.id, signedIn.token);
}

/** Sign-up is two writes. One that was cut off between them must not hold its email address for good. */
async function clearUnfinishedSignUp(db: Db, email: string): Promise<void> {
  await db
    .deleteFrom("users")
    .where("email", "=", email)
    .where("createdAt", "<", new Date(Date.now() - signUpGraceMs).toISOString())
    .where((user) =>
      user.not(user.exists(user.selectFrom("accounts").select("userId").whereRef("userId", "=", "users.id"))),
    )
    .execute();
}

export async function register(
  parts: Parts,
  address: string,
  key: string | undefined,
  input: unknown,
): Promise<Session> {
  const { db, auth, rateLimits } = parts;
  const { email, password, displayName } = parse(registrationSchema, input);
  await spend(rateLimits.registrations(address));
  await clearUnfinishedSignUp(db, email);
  const created = await auth.api
    .signUpEmail({ body: { email, password, name: displayName } })
    .catch((error: unknown) => {
      // It reports a taken address and a failed write alike.
      if (isAPIError(error) && error.status === "UNPROCESSABLE_ENTITY") return undefined;
      throw error;
    });
  if (created?.token) {
    await claimKey(db, { userId: created.user.id, key });
    return issueWithPass(parts, created.user.id, created.token);
  }

  const userId = await findUserId(db, email);
  if (!userId) throw refusal(503, "storage_failed", "The server could not save the account. Try again later");
  if ((await findRepeat(db, { userId, key })) !== undefined) return signIn(parts, address, input);
  const message = "An account with this email already exists";
  throw new Refusal(409, { error: { code: "email_taken", message, fields: { email: message } } });
}
