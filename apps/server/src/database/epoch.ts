import type { Db } from "./tables";

/** Names the history that a team's revisions count. */
export async function readEpoch(db: Db, teamId: string): Promise<string> {
  const { epoch, rewindId } = await db
    .selectFrom("serverState")
    .leftJoin("teams", (join) => join.on("teams.id", "=", teamId))
    .select(["epoch", "rewindId"])
    .executeTakeFirstOrThrow();
  return rewindId ? `${epoch}.${rewindId}` : epoch;
}

/** Call after anything that takes revisions backwards, such as a restore: every device then syncs afresh. */
export async function renewEpoch(db: Db): Promise<void> {
  await db.updateTable("serverState").set({ epoch: crypto.randomUUID() }).execute();
}
