import { isOfKind } from "@ysr/rules";
import { eraseSoon } from "../../database/erasure";
import { giveWay } from "../../database/give-way";
import { notFound, refusal } from "../../errors";
import type { Parts } from "../../parts";
import { discardFiles } from "../photos/files";
import type { TeamWrite } from "../team-write";
import { type TeamCaller, transact, writeAsMember } from "../write-path";
import { findEntry, oldestKept, takeFromBin } from "./entries";

/**
 * Deletes an entry for good, with those that were deleted from under it earlier and could never come back.
 * Call it after `applyRemoval` to delete past the bin.
 */
export async function eraseFromBin(write: TeamWrite, id: string): Promise<void> {
  const under = await write.trx.selectFrom("binEntries").select("id").where("parentId", "=", id).execute();
  const own = await write.trx
    .selectFrom("binEntries")
    .select("parentId")
    .where("id", "=", id)
    .executeTakeFirst();
  await write.history.erase(id, own?.parentId ?? null);
  for (const entry of [...under, { id }]) {
    for (const one of await takeFromBin(write, entry.id))
      if (isOfKind("photo", one)) await discardFiles(write, one.record);
  }
  await write.trx.deleteFrom("myChildren").where("playerId", "=", id).execute();
  await eraseSoon(write.trx);
}

export function deleteForGood(parts: Parts, caller: TeamCaller, id: string): Promise<void> {
  return writeAsMember(parts, caller, {
    async apply(write) {
      const entry = await findEntry(write, id);
      if (!entry) throw notFound();
      if (![write.team.ownerId, entry.deletedBy].includes(caller.userId))
        throw refusal(403, "owner_only", "Only the owner or whoever deleted this can delete it for good");
      await eraseFromBin(write, id);
    },
    repeat: async () => {},
  });
}

/** One entry in each transaction, so that requests are served in between. */
export async function eraseExpiredEntries(parts: Parts): Promise<void> {
  const expired = await parts.db
    .selectFrom("binEntries")
    .select(["id", "teamId"])
    .where("deletedAt", "<=", oldestKept(parts.clock()))
    .execute();
  for (const { id, teamId } of expired) {
    await transact(parts, async (_trx, lockTeam) => {
      const write = await lockTeam(teamId, null);
      // It may have been restored at the last moment and deleted again.
      if (write && !(await findEntry(write, id))) await eraseFromBin(write, id);
    });
    await giveWay();
  }
}
