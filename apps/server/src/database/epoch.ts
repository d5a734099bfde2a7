import type { Db } from "./tables";

export async function readEpoch(db: Db): Promise<string> {
  const { epoch } = await db.selectFrom("serverState").select("epoch").executeTakeFirstOrThrow();
  return epoch;
}

/** Call after anything that takes revisions backwards, such as a restore: every device then syncs afresh. */
export async function renewEpoch(db: Db): Promise<void> {
  await db.updateTable("serverState").set({ epoch: crypto.randomUUID() }).execute();
}
