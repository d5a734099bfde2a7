import { newTeamSchema, roleSchema, type Team, teamSchema } from "@ysr/rules";
import { idTaken, parse, refusal, stale } from "../../errors";
import type { Parts } from "../../parts";
import { type Caller, claimKey } from "../idempotency";
import { discardTeamFiles } from "../photos/files";
import { purgeDeleted } from "../purge";
import { spend } from "../rate-limits";
import { NewId } from "../records/new-id";
import type { TeamWrite } from "../team-write";
import { type TeamCaller, transact, writeAsMember } from "../write-path";
import { newInvitation, newInvitations } from "./invitations";
import { findOwnTeam, noPlan } from "./read";
import { copyRoster } from "./roster";
import { requireRoomForTeam } from "./team-limit";

type Input = Record<string, unknown>;

export function requireOwner({ team, userId }: Pick<TeamWrite, "team" | "userId">): void {
  if (team.ownerId !== userId) throw refusal(403, "owner_only", "Only the team's owner can do this");
}

/** A write whose answer, also to a repeat, is the team. */
export function changeTeam(
  parts: Parts,
  caller: TeamCaller,
  apply: (write: TeamWrite) => Promise<Team>,
): Promise<Team> {
  return writeAsMember(parts, caller, { apply, repeat: (write) => write.describeTeam() });
}

/** Undefined for a repeat when the account is no longer in the team. */
export async function createTeam(parts: Parts, caller: Caller, input: Input): Promise<Team | undefined> {
  const { userId } = caller;
  const newId = new NewId(input.id);
  const id = newId.value;
  // A team's own tombstone stays for good, so making and deleting teams in turn needs a limit too.
  await spend(parts.rateLimits.newTeams(userId));
  return transact(parts, async (trx, lockTeam) => {
    const ownTeam = (teamId: string): Promise<Team | undefined> => findOwnTeam(parts, trx, teamId, userId);

    const earlier = await claimKey(trx, caller, id);
    if (earlier !== undefined) return ownTeam(earlier);
    const holder = await newId.findHolder(trx, id);
    const { rosterFrom, ...fields } = parse(newTeamSchema, input);
    newId.requireReadable();
    if (holder) {
      const current = await ownTeam(id);
      throw current ? stale(current) : idTaken();
    }

    await requireRoomForTeam(trx, userId);
    const at = new Date(parts.clock()).toISOString();
    const invitations = await newInvitations(trx);
    const team = {
      ...fields,
      ...invitations,
      ...noPlan,
      inTrial: 0,
      renews: 0,
      id,
      ownerId: userId,
      revision: 0,
    };
    await trx
      .insertInto("teams")
      .values({ ...team, createdAt: at, updatedAt: at })
      .execute();
    await trx
      .insertInto("memberships")
      .values({ teamId: id, userId, role: "member", joinedAt: at })
      .execute();
    const write = await lockTeam(id, userId);
    if (write && rosterFrom) await copyRoster(write, rosterFrom, userId);
    return write?.updateTeam();
  });
}

/** `updatedAt` is optional here, since a team also changes whenever someone joins. */
export function editTeam(parts: Parts, caller: TeamCaller, input: Input): Promise<Team> {
  return changeTeam(parts, caller, async (write) => {
    const fields = parse(teamSchema, { ...write.team, ...input });
    if ((input.updatedAt ?? write.team.updatedAt) !== write.team.updatedAt)
      throw stale(await write.describeTeam());
    return write.updateTeam(fields);
  });
}

/** Replaces the invitation of `input.role`, or both. */
export function regenerateCode(parts: Parts, caller: TeamCaller, input: Input): Promise<Team> {
  return changeTeam(parts, caller, async (write) => {
    requireOwner(write);
    const { role } = parse(roleSchema.partial(), input);
    return write.updateTeam(await (role ? newInvitation(write.trx, role) : newInvitations(write.trx)));
  });
}

/** Shuts the team at once: nobody is in it, and no code opens it. Its records go after the commit. */
export async function eraseTeam(write: TeamWrite): Promise<void> {
  const { trx, team } = write;
  requireOwner(write);
  await discardTeamFiles(write);
  for (const table of ["memberships", "removedMembers", "purchases"] as const) {
    await trx.deleteFrom(table).where("teamId", "=", team.id).execute();
  }
  await trx.updateTable("changes").set({ deleted: 1 }).where("id", "=", team.id).execute();
  // The columns must be unique, and no code is as long as an id.
  const shut = { shareCode: team.id, viewerCode: team.id, deletedAt: new Date(write.now).toISOString() };
  await trx.updateTable("teams").set(shut).where("id", "=", team.id).execute();
  write.afterCommit.add(purgeDeleted);
}
