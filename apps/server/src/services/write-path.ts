import { sql } from "kysely";
import { statement } from "../database/statement";
import type { Db } from "../database/tables";
import { readOnly, teamNotFound } from "../errors";
import type { Parts } from "../parts";
import { type Caller, claimKey } from "./idempotency";
import { TeamWrite } from "./team-write";
import { findRole } from "./teams/read";

export interface TeamCaller extends Caller {
  teamId: string;
}

/** Undefined if there is no such team. Lock several in the order of their ids. */
export type LockTeam = (teamId: string, userId: string | null) => Promise<TeamWrite | undefined>;

const raiseRevision = statement((db, { teamId }: { teamId: string }) =>
  db
    .updateTable("teams")
    .set({ revision: sql`revision + 1` })
    .where("id", "=", teamId)
    .where("deletedAt", "is", null)
    .returningAll(),
);

/**
 * The one way to write to teams. Raising a team's revision comes first, which puts its writes in single file
 * on either database, so that plan limits cannot race and the feed is in commit order.
 */
export async function transact<Result>(
  parts: Parts,
  work: (trx: Db, lockTeam: LockTeam) => Promise<Result>,
): Promise<Result> {
  const writes: TeamWrite[] = [];
  const result = await parts.commit(async (trx) => {
    const outcome = await work(trx, async (teamId, userId) => {
      const [team] = (await raiseRevision(trx, { teamId })).rows;
      const write = team && new TeamWrite(parts, trx, team, userId);
      if (write) writes.push(write);
      return write;
    });
    for (const write of writes) await write.finish();
    return outcome;
  });
  for (const { team, changes } of writes) parts.events.emit("teamWritten", team.id, changes);
  for (const task of new Set(writes.flatMap((write) => [...write.afterCommit]))) await task(parts);
  return result;
}

interface MemberWrite<Result> {
  /** Remembered with the key, so that a repeated create finds its record. */
  recordId?: string;
  /** For what is the caller's own, such as leaving the team. */
  isOpenToViewers?: boolean;
  apply: (write: TeamWrite) => Promise<Result>;
  /** The answer to a repeat, which changes nothing. */
  repeat: (write: TeamWrite, recordId: string) => Promise<Result>;
}

export function writeAsMember<Result>(
  parts: Parts,
  caller: TeamCaller,
  { recordId, isOpenToViewers, apply, repeat }: MemberWrite<Result>,
): Promise<Result> {
  return transact(parts, async (trx, lockTeam) => {
    const write = await lockTeam(caller.teamId, caller.userId);
    // Asked under the lock, since the member may have been removed or demoted while the request was on its way.
    const role = await findRole(trx, caller.teamId, caller.userId);
    if (!write || !role) throw teamNotFound();
    if (role === "viewer" && !isOpenToViewers) throw readOnly();
    const earlier = await claimKey(trx, caller, recordId);
    return earlier === undefined ? apply(write) : repeat(write, earlier);
  });
}
