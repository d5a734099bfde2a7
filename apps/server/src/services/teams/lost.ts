import { readEpoch } from "../../database/epoch";
import type { Db } from "../../database/tables";

/** Whether a restore since the device's epoch, and no known removal or deletion, may have ended a membership. */
export async function isLostInRestore(
  db: Db,
  teamId: string,
  userId: string,
  deviceEpoch: string | undefined,
): Promise<boolean> {
  if (!deviceEpoch || deviceEpoch === (await readEpoch(db))) return false;
  const removal = db
    .selectFrom("removedMembers")
    .select("teamId")
    .where("teamId", "=", teamId)
    .where("userId", "=", userId);
  const deletion = db
    .selectFrom("changes")
    .select("teamId")
    .where("id", "=", teamId)
    .where("deleted", "=", 1);
  return (await removal.unionAll(deletion).executeTakeFirst()) === undefined;
}
