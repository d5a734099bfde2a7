import { dayMs } from "@ysr/rules";
import type { Db } from "../database/tables";

// A device wipes an account only on the word that it was deleted. That it is missing proves nothing, since a
// restore can lose an account whose only records are on that device.

const rememberedMs = 365 * dayMs;

/** Keeps the id and the time, and drops those older than a year. */
export async function noteDeletedAccount(trx: Db, id: string, now: number): Promise<void> {
  await trx
    .deleteFrom("deletedAccounts")
    .where("deletedAt", "<", new Date(now - rememberedMs).toISOString())
    .execute();
  await trx
    .insertInto("deletedAccounts")
    .values({ id, deletedAt: new Date(now).toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function wasAccountDeleted(db: Db, id: string): Promise<boolean> {
  const found = await db.selectFrom("deletedAccounts").select("id").where("id", "=", id).executeTakeFirst();
  return found !== undefined;
}

export async function wasTeamDeleted(db: Db, id: string): Promise<boolean> {
  const tombstone = await db
    .selectFrom("changes")
    .select("id")
    .where("id", "=", id)
    .where("kind", "=", "team")
    .where("deleted", "=", 1)
    .executeTakeFirst();
  return tombstone !== undefined;
}
