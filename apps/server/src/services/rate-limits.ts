import type { Pool } from "pg";
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  type RateLimiterRes,
} from "rate-limiter-flexible";
import { Refusal } from "../errors";
import type { Settings } from "../settings";

/** What one account or address has used up of one limit. */
export interface Counter {
  limiter: RateLimiterAbstract;
  key: string;
  /** Such as "10 failed sign-ins in 15 minutes". */
  limit: string;
}

export type RateLimits = Record<
  "failedSignIns" | "wrongCodesByAccount" | "wrongCodesByAddress" | "registrations" | "newTeams",
  (key: string) => Counter
>;

/** On PostgreSQL the counts are in the database, so that all processes share them. */
export function createRateLimits(settings: Settings, pool: Pool | null): RateLimits {
  function limit(keyPrefix: string, points: number, what: string, minutes: number): (key: string) => Counter {
    const options = { keyPrefix, points, duration: 60 * minutes };
    const limiter = pool
      ? new RateLimiterPostgres({
          ...options,
          storeClient: pool,
          storeType: "pool",
          tableName: "rateLimits",
          tableCreated: true,
        })
      : new RateLimiterMemory(options);
    return (key) => ({ limiter, key, limit: `${points} ${what} in ${minutes} minutes` });
  }
  return {
    failedSignIns: limit("sign-in", settings.failedSignIns, "wrong passwords", 15),
    wrongCodesByAccount: limit("code-account", settings.wrongCodesPerAccount, "wrong share codes", 60),
    wrongCodesByAddress: limit(
      "code-address",
      settings.wrongCodesPerAddress,
      "wrong share codes from one address",
      60,
    ),
    registrations: limit("register", settings.registrations, "new accounts from one address", 60),
    newTeams: limit("team", settings.newTeams, "new teams", 24 * 60),
  };
}

function tooMany({ limit }: Counter, { msBeforeNext }: RateLimiterRes): Refusal {
  const error = { code: "rate_limited", message: `The limit is ${limit}. Try again later` };
  return new Refusal(429, { error }, { "Retry-After": String(Math.max(1, Math.ceil(msBeforeNext / 1000))) });
}

export async function spend(counter: Counter): Promise<void> {
  const used = await counter.limiter.penalty(counter.key);
  if (used.consumedPoints > counter.limiter.points) throw tooMany(counter, used);
}

async function refuseIfSpent(counter: Counter): Promise<void> {
  const used = await counter.limiter.get(counter.key);
  if (used && used.consumedPoints >= counter.limiter.points) throw tooMany(counter, used);
}

/**
 * Counts only wrong guesses, which answer undefined, so a whole club can join at once. The counters are looked
 * at again after a right one, so that guesses sent together learn no more than guesses sent in turn.
 */
export async function limitGuesses<Found>(
  counters: Counter[],
  guess: () => Promise<Found | undefined>,
): Promise<Found | undefined> {
  await Promise.all(counters.map(refuseIfSpent));
  const found = await guess();
  await Promise.all(counters.map(found === undefined ? spend : refuseIfSpent));
  return found;
}
