import { inputLimits, joinSchema, type Team } from "@ysr/rules";
import type { Db } from "../../database/tables";
import { invalid, notFound, parse, type Refusal, refusal } from "../../errors";
import type { Parts } from "../../parts";
import { type Caller, claimKey, findRepeat } from "../idempotency";
import { limitGuesses } from "../rate-limits";
import type { TeamWrite } from "../team-write";
import { type TeamCaller, transact, writeAsMember } from "../write-path";
import { requireOwner } from "./admin";
import { isMember, readTeam } from "./read";
import { unusedShareCode } from "./share-code";

const codeNotFound = (): Refusal => refusal(404, "code_not_found", "Code not found");

async function teamOpenedBy(db: Db, code: string): Promise<string | undefined> {
  const team = await db.selectFrom("teams").select("id").where("shareCode", "=", code).executeTakeFirst();
  return team?.id;
}

/** Undefined for a repeat when the account is no longer in the team. */
export async function joinTeam(
  parts: Parts,
  caller: Caller,
  address: string,
  input: unknown,
): Promise<Team | undefined> {
  const { db, rateLimits } = parts;
  const { userId } = caller;
  const earlier = await findRepeat(db, caller);
  if (earlier !== undefined)
    return (await isMember(db, earlier, userId)) ? readTeam(parts, earlier) : undefined;

  const { code } = parse(joinSchema, input);
  const counters = [rateLimits.wrongCodesByAccount(userId), rateLimits.wrongCodesByAddress(address)];
  const teamId = await limitGuesses(counters, () => teamOpenedBy(db, code));
  if (!teamId) throw codeNotFound();

  return transact(parts, async (trx, lockTeam) => {
    const write = await lockTeam(teamId, userId);
    if (!write || (await teamOpenedBy(trx, code)) !== teamId) throw codeNotFound();
    await claimKey(trx, caller, teamId);
    const team = await write.describeTeam();
    if (team.members.some((member) => member.userId === userId)) return team;
    if (team.members.length >= inputLimits.members) {
      throw refusal(400, "team_full", `A team can have at most ${inputLimits.members} members`);
    }
    await trx
      .deleteFrom("removedMembers")
      .where("teamId", "=", teamId)
      .where("userId", "=", userId)
      .execute();
    await trx
      .insertInto("memberships")
      .values({ teamId, userId, joinedAt: new Date(write.now).toISOString() })
      .execute();
    return write.updateTeam();
  });
}

/** A write that may end the caller's own membership, and whose repeat must succeed all the same. */
export async function endMembership(
  parts: Parts,
  caller: TeamCaller,
  apply: (write: TeamWrite) => Promise<void>,
): Promise<void> {
  try {
    await writeAsMember(parts, caller, { apply, repeat: async () => {} });
  } catch (error) {
    if ((await findRepeat(parts.db, caller)) === undefined) throw error;
  }
}

export async function dropMembership({ trx, team }: TeamWrite, userId: string): Promise<void> {
  await trx.deleteFrom("memberships").where("teamId", "=", team.id).where("userId", "=", userId).execute();
}

export async function removeMember(write: TeamWrite, userId: string): Promise<void> {
  const { trx, team } = write;
  if (!(await isMember(trx, team.id, userId))) throw notFound();
  const isLeaving = userId === write.userId;
  if (!isLeaving) requireOwner(write);
  else if (userId === team.ownerId) {
    throw refusal(
      400,
      "owner_cannot_leave",
      "Hand the team over to a member, or delete it, before you leave",
    );
  }
  await dropMembership(write, userId);
  // One who is removed could otherwise register again and join with the code that they know.
  const { updatedAt } = await write.updateTeam(isLeaving ? {} : { shareCode: await unusedShareCode(trx) });
  await trx.insertInto("removedMembers").values({ teamId: team.id, userId, removedAt: updatedAt }).execute();
}

export async function handOver(write: TeamWrite, userId: unknown): Promise<Team> {
  requireOwner(write);
  const { members } = await write.describeTeam();
  const heir = members.find((member) => member.userId === userId);
  if (!heir) throw invalid({ userId: "invalid" });
  return write.updateTeam({ ownerId: heir.userId });
}
