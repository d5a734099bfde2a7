import { inputLimits } from "@ysr/rules";
import { sql } from "kysely";
import type { Db } from "../../database/tables";
import { refusal } from "../../errors";

/** Called in the transaction that makes a team. Writing the account's row puts its creates in single file. */
export async function requireRoomForTeam(trx: Db, userId: string): Promise<void> {
  await trx
    .updateTable("users")
    .set({ name: sql.ref("name") })
    .where("id", "=", userId)
    .execute();
  const { owned } = await trx
    .selectFrom("memberships")
    .innerJoin("teams", "teams.id", "teamId")
    .select((row) => row.fn.countAll<number>().as("owned"))
    .where("userId", "=", userId)
    .where("ownerId", "=", userId)
    .executeTakeFirstOrThrow();
  if (owned >= inputLimits.teamsOwned)
    throw refusal(400, "too_many_teams", `An account can own at most ${inputLimits.teamsOwned} teams`);
}
