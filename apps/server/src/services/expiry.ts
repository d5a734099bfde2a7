import { dayMs } from "@ysr/rules";
import { type SelectQueryBuilder, sql } from "kysely";
import { giveWay } from "../database/give-way";
import type { Db, Tables } from "../database/tables";
import type { Parts } from "../parts";
import { eraseExpiredEntries, eraseSurplusEntries } from "./bin/erase";
import { removeExpiredImports } from "./imports/undo";

const everyMs = 3_600_000;
const rowsPerStep = 500;
/** The keys that made and deleted a team are still needed for a while, to answer their repeats. */
const keyOfDeletedTeamMs = 30 * dayMs;
const mostKeysPerAccount = 100_000;

/** Deletes the keys that `choose` selects, a few at a time, so that requests are served in between. */
async function forgetKeys({ commit }: Parts, choose: (keys: KeyQuery) => KeyQuery): Promise<void> {
  for (;;) {
    const { numDeletedRows } = await commit((trx) =>
      trx
        .deleteFrom("idempotencyKeys")
        .where(sql`("userId", "key")`, "in", choose(allKeys(trx)).limit(rowsPerStep))
        .executeTakeFirstOrThrow(),
    );
    if (numDeletedRows < rowsPerStep) return;
    await giveWay();
  }
}

type KeyQuery = SelectQueryBuilder<Tables, "idempotencyKeys", { userId: string; key: string }>;

function allKeys(db: Db): KeyQuery {
  return db.selectFrom("idempotencyKeys").select(["userId", "key"]);
}

async function forgetKeysOfDeletedTeams(parts: Parts): Promise<void> {
  const before = new Date(parts.clock() - keyOfDeletedTeamMs).toISOString();
  const deleted = await parts.db
    .selectFrom("idempotencyKeys")
    .select("teamId")
    .distinct()
    .where("teamId", "is not", null)
    .except(parts.db.selectFrom("teams").select("id as teamId"))
    .execute();
  for (const { teamId } of deleted)
    await forgetKeys(parts, (keys) => keys.where("teamId", "=", teamId).where("createdAt", "<", before));
}

async function forgetSurplusKeys(parts: Parts): Promise<void> {
  const crowded = await parts.db
    .selectFrom("idempotencyKeys")
    .select("userId")
    .groupBy("userId")
    .having((row) => row.fn.countAll(), ">", mostKeysPerAccount)
    .execute();
  for (const { userId } of crowded) {
    const oldestKept = await parts.db
      .selectFrom("idempotencyKeys")
      .select("createdAt")
      .where("userId", "=", userId)
      .orderBy("createdAt", "desc")
      .limit(1)
      .offset(mostKeysPerAccount - 1)
      .executeTakeFirstOrThrow();
    await forgetKeys(parts, (keys) =>
      keys.where("userId", "=", userId).where("createdAt", "<", oldestKept.createdAt),
    );
  }
}

/** Removes what no request can use any more. Never rejects. */
async function removeExpired(parts: Parts): Promise<void> {
  try {
    const now = new Date(parts.clock()).toISOString();
    for (const table of ["sessions", "verifications"] as const)
      await parts.db.deleteFrom(table).where("expiresAt", "<", now).execute();
    await eraseExpiredEntries(parts);
    await eraseSurplusEntries(parts);
    await removeExpiredImports(parts);
    await forgetKeysOfDeletedTeams(parts);
    await forgetSurplusKeys(parts);
  } catch (err) {
    parts.log.error({ err }, "Could not remove expired rows");
  }
}

/** Runs `removeExpired` now and every hour. Returns a function that stops it. */
export async function keepRemovingExpired(parts: Parts): Promise<() => Promise<void>> {
  let running = removeExpired(parts);
  await running;
  const timer = setInterval(() => (running = removeExpired(parts)), everyMs);
  return () => {
    clearInterval(timer);
    return running;
  };
}
