import { displayNameSchema, idSchema, inputLimits, type User } from "@ysr/rules";
import * as z from "zod";
import type { Db } from "../../database/tables";
import { invalid, parse } from "../../errors";
import type { Parts } from "../../parts";
import { noteDeletedAccount } from "../deletions";
import { type Caller, claimKey } from "../idempotency";
import { purgeDeleted } from "../purge";
import type { TeamWrite } from "../team-write";
import { eraseTeam } from "../teams/admin";
import { dropMembership, makeOwner } from "../teams/members";
import { isMember } from "../teams/read";
import { type LockTeam, transact } from "../write-path";
import { findAppleGrant, revokeAppleGrant } from "./apple-grant";
import { readUser } from "./sessions";

const choiceSchema = z.xor([z.object({ handOverTo: idSchema }), z.object({ delete: z.literal(true) })]);
const choicesSchema = z
  .unknown()
  .refine((teams) => Object.keys(Object(teams)).length <= inputLimits.teamsInDeletion)
  .pipe(z.record(z.string(), choiceSchema));
const deletionSchema = z.object({ teams: choicesSchema.default({}) });

async function lockTeamsOf(trx: Db, lockTeam: LockTeam, userId: string): Promise<TeamWrite[]> {
  const teams = await trx
    .selectFrom("memberships")
    .select("teamId")
    .where("userId", "=", userId)
    .orderBy("teamId")
    .execute();
  const writes: (TeamWrite | undefined)[] = [];
  for (const { teamId } of teams) writes.push(await lockTeam(teamId, userId));
  return writes.filter((write) => write !== undefined);
}

export function renameAccount(parts: Parts, caller: Caller, input: unknown): Promise<User> {
  const { userId } = caller;
  return transact(parts, async (trx, lockTeam) => {
    const writes = await lockTeamsOf(trx, lockTeam, userId);
    if ((await claimKey(trx, caller)) === undefined) {
      const { displayName } = parse(displayNameSchema, input);
      const updatedAt = new Date(parts.clock()).toISOString();
      await trx.updateTable("users").set({ name: displayName, updatedAt }).where("id", "=", userId).execute();
      for (const write of writes) await write.updateTeam();
    }
    return readUser(trx, userId);
  });
}

async function leaveForGood(
  write: TeamWrite,
  userId: string,
  choice: z.output<typeof choiceSchema> | undefined,
): Promise<void> {
  const { trx, team } = write;
  let { ownerId } = team;
  if (ownerId === userId) {
    if (!choice) throw invalid({ [`teams.${team.id}`]: "required" });
    if ("delete" in choice) return eraseTeam(write);
    ownerId = choice.handOverTo;
    const canInherit = ownerId !== userId && (await isMember(trx, team.id, ownerId));
    if (!canInherit) throw invalid({ [`teams.${team.id}.handOverTo`]: "invalid" });
  }
  await dropMembership(write, userId);
  await makeOwner(write, ownerId);
}

/** All or nothing. What the account wrote stays with its teams, without its name. */
export async function deleteAccount(parts: Parts, userId: string, input: unknown): Promise<void> {
  const { teams } = parse(deletionSchema, input);
  const appleGrant = await findAppleGrant(parts.db, userId);
  await transact(parts, async (trx, lockTeam) => {
    await noteDeletedAccount(trx, userId, parts.clock());
    for (const write of await lockTeamsOf(trx, lockTeam, userId))
      await leaveForGood(write, userId, teams[write.team.id]);
    await trx.deleteFrom("verifications").where("value", "=", userId).execute();
    for (const table of ["sessions", "accounts"] as const) {
      await trx.deleteFrom(table).where("userId", "=", userId).execute();
    }
    const shut = { name: "", email: null, deletedAt: new Date(parts.clock()).toISOString() };
    await trx.updateTable("users").set(shut).where("id", "=", userId).execute();
  });
  parts.events.emit("sessionsEnded", userId);
  if (appleGrant) await revokeAppleGrant(parts, appleGrant);
  await purgeDeleted(parts);
}
