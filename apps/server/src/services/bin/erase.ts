import { isOfKind, isOwnerOrAuthor } from "@ysr/rules";
import { eraseSoon } from "../../database/erasure";
import { giveWay } from "../../database/give-way";
import type { BinEntryRow } from "../../database/tables";
import { notFound, refusal } from "../../errors";
import type { Parts } from "../../parts";
import { discardFiles } from "../photos/files";
import type { TeamWrite } from "../team-write";
import { type TeamCaller, transact, writeAsMember } from "../write-path";
import { findEntry, oldestKept, takeFromBin } from "./entries";

const mostEntriesPerPerson = 10_000;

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
      if (!isOwnerOrAuthor(write.team, entry.deletedBy, caller.userId))
        throw refusal(403, "owner_only", "Only the owner or whoever deleted this can delete it for good");
      await eraseFromBin(write, id);
    },
    repeat: async () => {},
  });
}

/** In a transaction of its own, so that requests are served in between. It may have been restored and deleted again. */
async function eraseAlone(
  parts: Parts,
  teamId: string,
  id: string,
  isDue: (entry: BinEntryRow | undefined) => boolean,
): Promise<void> {
  await transact(parts, async (_trx, lockTeam) => {
    const write = await lockTeam(teamId, null);
    if (write && isDue(await findEntry(write, id))) await eraseFromBin(write, id);
  });
  await giveWay();
}

export async function eraseExpiredEntries(parts: Parts): Promise<void> {
  const expired = await parts.db
    .selectFrom("binEntries")
    .select(["id", "teamId"])
    .where("deletedAt", "<=", oldestKept(parts.clock()))
    .execute();
  for (const { id, teamId } of expired) await eraseAlone(parts, teamId, id, (entry) => !entry);
}

/** Counted for each person in each team, so that nobody can push a teammate's deletions out of the bin. */
export async function eraseSurplusEntries(parts: Parts): Promise<void> {
  const crowded = await parts.db
    .selectFrom("binEntries")
    .select(["teamId", "deletedBy"])
    .groupBy(["teamId", "deletedBy"])
    .having((row) => row.fn.countAll(), ">", mostEntriesPerPerson)
    .execute();
  for (const { teamId, deletedBy } of crowded) {
    const newestFirst = await parts.db
      .selectFrom("binEntries")
      .select(["id", "revision"])
      .where("teamId", "=", teamId)
      .where("deletedBy", deletedBy === null ? "is" : "=", deletedBy)
      .orderBy("revision", "desc")
      .execute();
    for (const { id, revision } of newestFirst.slice(mostEntriesPerPerson))
      await eraseAlone(parts, teamId, id, (entry) => entry?.revision === revision);
  }
}
