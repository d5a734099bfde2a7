import {
  inputLimits,
  type InvitedRole,
  isInvitationSecret,
  isViewer,
  joinSchema,
  roleSchema,
  type Team,
} from "@ysr/rules";
import { inSnapshot } from "../../database/tables";
import { invalid, notFound, parse, refusal } from "../../errors";
import type { Parts } from "../../parts";
import { type Caller, claimKey, findRepeat } from "../idempotency";
import { limitGuesses } from "../rate-limits";
import type { TeamWrite } from "../team-write";
import { type TeamCaller, transact, writeAsMember } from "../write-path";
import { requireOwner } from "./admin";
import { codeNotFound, findInvitation, type Invitation, newInvitation, newInvitations } from "./invitations";
import { findOwnTeam, findRole } from "./read";

async function setRole({ trx, team }: TeamWrite, userId: string, role: InvitedRole): Promise<void> {
  await trx
    .updateTable("memberships")
    .set({ role })
    .where("teamId", "=", team.id)
    .where("userId", "=", userId)
    .execute();
}

/** A link's secret cannot be guessed, so other people's wrong codes do not hold it up. */
function openInvitation(
  { db, rateLimits }: Parts,
  userId: string,
  address: string,
  code: string,
): Promise<Invitation | undefined> {
  if (isInvitationSecret(code)) return findInvitation(db, code);
  const counters = [rateLimits.wrongCodesByAccount(userId), rateLimits.wrongCodesByAddress(address)];
  return limitGuesses(counters, () => findInvitation(db, code));
}

/** Undefined for a repeat when the account is no longer in the team. */
export async function joinTeam(
  parts: Parts,
  caller: Caller,
  address: string,
  input: unknown,
): Promise<Team | undefined> {
  const { userId } = caller;
  const earlier = await findRepeat(parts.db, caller);
  if (earlier !== undefined) return inSnapshot(parts.db, (db) => findOwnTeam(parts, db, earlier, userId));

  const { code } = parse(joinSchema, input);
  const invitation = await openInvitation(parts, userId, address, code);
  if (!invitation) throw codeNotFound();
  const { teamId, role } = invitation;

  return transact(parts, async (trx, lockTeam) => {
    const write = await lockTeam(teamId, userId);
    if (!write || (await findInvitation(trx, code))?.teamId !== teamId) throw codeNotFound();
    await claimKey(trx, caller, teamId);
    const team = await write.describeTeam();
    // An invitation never takes a right away. A viewer who is given the members' one is meant to edit.
    if (role === "member" && isViewer(team, userId)) {
      await setRole(write, userId, role);
      return write.updateTeam();
    }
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
      .values({ teamId, userId, role, joinedAt: new Date(write.now).toISOString() })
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
    await writeAsMember(parts, caller, { isOpenToViewers: true, apply, repeat: async () => {} });
  } catch (error) {
    if ((await findRepeat(parts.db, caller)) === undefined) throw error;
  }
}

export async function dropMembership({ trx, team }: TeamWrite, userId: string): Promise<void> {
  await trx.deleteFrom("memberships").where("teamId", "=", team.id).where("userId", "=", userId).execute();
}

export async function removeMember(write: TeamWrite, userId: string): Promise<void> {
  const { trx, team } = write;
  const role = await findRole(trx, team.id, userId);
  if (!role) throw notFound();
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
  // One who is removed could otherwise register again and join with an invitation that they know.
  const replaced = isLeaving
    ? {}
    : await (role === "viewer" ? newInvitation(trx, role) : newInvitations(trx));
  const { updatedAt } = await write.updateTeam(replaced);
  await trx.insertInto("removedMembers").values({ teamId: team.id, userId, removedAt: updatedAt }).execute();
}

export async function changeRole(write: TeamWrite, userId: string, input: unknown): Promise<Team> {
  const { trx, team } = write;
  requireOwner(write);
  const { role } = parse(roleSchema, input);
  const before = await findRole(trx, team.id, userId);
  if (!before) throw notFound();
  if (userId === team.ownerId)
    throw refusal(400, "owner_has_no_role", "Hand the team over before you change your own role");
  if (role === before) return write.describeTeam();
  await setRole(write, userId, role);
  // One who is demoted could otherwise join again with the members' invitation.
  return write.updateTeam(role === "viewer" ? await newInvitation(trx, "member") : {});
}

/** A viewer who inherits a team stays a member after handing it on. */
export async function makeOwner(write: TeamWrite, userId: string): Promise<Team> {
  await setRole(write, userId, "member");
  return write.updateTeam({ ownerId: userId });
}

export async function handOver(write: TeamWrite, userId: unknown): Promise<Team> {
  requireOwner(write);
  const { members } = await write.describeTeam();
  const heir = members.find((member) => member.userId === userId);
  if (!heir) throw invalid({ userId: "invalid" });
  return makeOwner(write, heir.userId);
}
