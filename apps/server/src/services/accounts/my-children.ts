import { idSchema, inputLimits, listSchema } from "@ysr/rules";
import * as z from "zod";
import type { Db } from "../../database/tables";
import { parse, teamNotFound } from "../../errors";
import type { Parts } from "../../parts";
import { isMember } from "../teams/read";
import { type TeamCaller, writeAsMember } from "../write-path";

// These marks are the account's own. They are no record of the team, so no feed, socket or export has them.

const playerIds = listSchema(idSchema, inputLimits.statRows, "tooManyRows").default([]);
const changeSchema = z.object({ add: playerIds, remove: playerIds });

async function listMarked(db: Db, { teamId, userId }: TeamCaller): Promise<string[]> {
  const rows = await db
    .selectFrom("myChildren")
    .select("playerId")
    .where("teamId", "=", teamId)
    .where("userId", "=", userId)
    .orderBy("playerId")
    .execute();
  return rows.map(({ playerId }) => playerId);
}

/** Those of the ids that are the team's players, in the bin or not. */
async function playersAmong(db: Db, teamId: string, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const binned = db.selectFrom("binEntries").select("id").where("kind", "=", "player");
  const rows = await db
    .selectFrom("players")
    .select("id")
    .where("teamId", "=", teamId)
    .where("id", "in", ids)
    .union(binned.where("teamId", "=", teamId).where("id", "in", ids))
    .execute();
  return rows.map(({ id }) => id);
}

export async function readMyChildren(db: Db, caller: TeamCaller): Promise<string[]> {
  if (!(await isMember(db, caller.teamId, caller.userId))) throw teamNotFound();
  return listMarked(db, caller);
}

/** Holds the team's lock, so that no mark is added to a player who is being deleted for good. */
export function changeMyChildren(parts: Parts, caller: TeamCaller, input: unknown): Promise<string[]> {
  const { teamId, userId } = caller;
  return writeAsMember(parts, caller, {
    isOpenToViewers: true,
    async apply({ trx }) {
      const { add, remove } = parse(changeSchema, input);
      const added = (await playersAmong(trx, teamId, add)).map((playerId) => ({ teamId, userId, playerId }));
      if (added.length > 0)
        await trx
          .insertInto("myChildren")
          .values(added)
          .onConflict((row) => row.doNothing())
          .execute();
      if (remove.length > 0)
        await trx
          .deleteFrom("myChildren")
          .where("userId", "=", userId)
          .where("teamId", "=", teamId)
          .where("playerId", "in", remove)
          .execute();
      return listMarked(trx, caller);
    },
    repeat: ({ trx }) => listMarked(trx, caller),
  });
}
