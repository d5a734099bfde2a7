import { dayMs, inputLimits } from "@ysr/rules";
import { type Auth as BetterAuth, betterAuth, type BetterAuthOptions } from "better-auth";
import type { Logger } from "pino";
import type { Db } from "../../database/tables";

export type Auth = BetterAuth;

export const sessionMs = 90 * dayMs;

interface AuthParts {
  db: Db;
  secret: string;
  log: Logger;
  clock: () => number;
}

/**
 * None of better-auth's own addresses is served. We also use its `$context` and its tables, which its API does
 * not cover, so its version is pinned and test/better-auth.test.ts checks what we assume of them.
 */
export function createAuth({ db, secret, log, clock }: AuthParts): Auth {
  const options: BetterAuthOptions = {
    secret,
    baseURL: "http://localhost",
    // "sqlite" makes it write 0/1 and ISO text, as our tables hold on both databases. Its transaction
    // stays off because sign-up hashes inside it, which would stall every other request.
    database: { db, type: "sqlite", transaction: false },
    user: { modelName: "users" },
    account: { modelName: "accounts", accountLinking: { enabled: false } },
    session: { modelName: "sessions" },
    verification: { modelName: "verifications", storeIdentifier: "hashed" },
    emailAndPassword: {
      enabled: true,
      minPasswordLength: inputLimits.passwordMin,
      maxPasswordLength: inputLimits.passwordMax,
      revokeSessionsOnPasswordReset: true,
    },
    databaseHooks: {
      session: {
        create: {
          before: async (session) => ({ data: { ...session, expiresAt: new Date(clock() + sessionMs) } }),
        },
      },
    },
    advanced: { database: { generateId: () => crypto.randomUUID(), validateSchema: false } },
    telemetry: { enabled: false },
    // Its lower levels name email addresses.
    logger: { level: "error", log: (_level, message) => log.error(message) },
  };
  return betterAuth(options);
}
