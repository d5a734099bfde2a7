import { statement } from "../database/statement";
import type { Db, Tables } from "../database/tables";

/** The account behind a request, and the request's Idempotency-Key. */
export interface Caller {
  userId: string;
  key?: string | undefined;
  teamId?: string;
}

/** The id of the record that an earlier request with this key wrote. Undefined if there was none. */
export async function findRepeat(db: Db, { userId, key }: Caller): Promise<string | undefined> {
  if (key === undefined) return undefined;
  const earlier = await db
    .selectFrom("idempotencyKeys")
    .select("recordId")
    .where("userId", "=", userId)
    .where("key", "=", key)
    .executeTakeFirst();
  return earlier?.recordId;
}

const insertKey = statement((db, row: Tables["idempotencyKeys"]) =>
  db
    .insertInto("idempotencyKeys")
    .values(row)
    .onConflict((conflict) => conflict.doNothing()),
);

/**
 * Answers as `findRepeat` does, and remembers a new key. Called inside the write's transaction, so a refused
 * write forgets its key, and a repeat that arrives meanwhile waits for the outcome.
 */
export async function claimKey(trx: Db, caller: Caller, recordId = ""): Promise<string | undefined> {
  if (caller.key === undefined) return undefined;
  // Outside a team, the only record that a write can name is the team that it made or joined.
  const teamId = caller.teamId ?? (recordId || null);
  const { numAffectedRows } = await insertKey(trx, {
    userId: caller.userId,
    key: caller.key,
    recordId,
    teamId,
    createdAt: new Date().toISOString(),
  });
  return numAffectedRows ? undefined : findRepeat(trx, caller);
}
