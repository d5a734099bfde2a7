import { sql } from "kysely";
import { readEpoch } from "../../database/epoch";
import { isSqlite } from "../../database/rebuild";
import type { Db } from "../../database/tables";
import type { Parts } from "../../parts";

// A database can go back in time with nobody saying so: a copied file, a pg_restore, a disk's snapshot. The
// devices know better, so each says how far it has got whenever it asks the change feed.

export interface DevicePosition {
  epoch?: string | undefined;
  since: number;
  /** The revision and the `updatedAt` of the newest record that the device was sent. */
  seenRevision?: number | undefined;
  seenAt?: string | undefined;
}

/** Call at each start. It shows what was lost even after new writes have used the lost revisions again. */
export async function noteRevisionsAtStart({ db, clock }: Parts): Promise<void> {
  const startedAt = new Date(clock()).toISOString();
  const teams = db
    .selectFrom("teams")
    .select(["id", "revision", sql.val(startedAt).as("startedAt")])
    .orderBy("id")
    // Waits for writes that another process has stamped but not yet committed.
    .$if(!isSqlite(db), (query) => query.forShare());
  await db
    .insertInto("revisionsAtStart")
    .columns(["teamId", "revision", "startedAt"])
    .expression(teams)
    .onConflict((conflict) => conflict.columns(["teamId", "revision"]).doUpdateSet({ startedAt }))
    .execute();
}

/** Whether the device has seen a change that this database never had. */
async function isAhead(db: Db, teamId: string, position: DevicePosition): Promise<boolean> {
  const { epoch, since, seenRevision = 0, seenAt } = position;
  if (!epoch) return false;
  const team = await db
    .selectFrom("teams")
    .select("id")
    .where("id", "=", teamId)
    .where(({ eb, or, exists, selectFrom }) => {
      const isBehind = eb("revision", "<", since);
      if (!seenAt) return isBehind;
      const startedWithoutIt = selectFrom("revisionsAtStart")
        .select("teamId")
        .where("teamId", "=", teamId)
        .where("revisionsAtStart.revision", "<", seenRevision)
        .where("startedAt", ">", seenAt);
      const wasMadeAgain = eb("createdAt", ">", seenAt);
      return or([isBehind, exists(startedWithoutIt), wasMadeAgain]);
    })
    .executeTakeFirst();
  return team !== undefined && epoch === (await readEpoch(db, teamId));
}

/** Gives the team a new epoch if the device is ahead. Only this team's, so a false claim costs no other. */
export async function noticeRewind(parts: Parts, teamId: string, position: DevicePosition): Promise<void> {
  if (!(await isAhead(parts.db, teamId, position))) return;
  await parts.commit(async (trx) => {
    await trx.updateTable("teams").set({ rewindId: crypto.randomUUID() }).where("id", "=", teamId).execute();
    await trx.deleteFrom("revisionsAtStart").where("teamId", "=", teamId).execute();
  });
  parts.log.warn({ teamId }, "A device is ahead of the database. The team's devices will sync afresh");
}

/**
 * For an account that is not in a team, which is not known to be deleted. A device wipes its copy unless it is
 * told that the team is lost, so only a removal that the database has on record counts against it.
 */
export async function isLostInRestore(
  db: Db,
  teamId: string,
  userId: string,
  { epoch, seenAt = "" }: Pick<DevicePosition, "epoch" | "seenAt">,
): Promise<boolean> {
  if (!epoch) return false;
  const removal = await db
    .selectFrom("removedMembers")
    .select("removedAt")
    .where("teamId", "=", teamId)
    .where("userId", "=", userId)
    .executeTakeFirst();
  // A device that was sent something later had joined again, and the database has lost that.
  return !removal || (removal.removedAt !== null && removal.removedAt < seenAt);
}
