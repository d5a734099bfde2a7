import type { Entitlement, InvitedRole, Team } from "@ysr/rules";
import { statement } from "../../database/statement";
import { type Db, inSnapshot, type TeamRow } from "../../database/tables";
import { teamNotFound } from "../../errors";
import type { Parts } from "../../parts";
import { teamSeenBy } from "./invitations";

export const noPlan = {
  plan: "free",
  expiresAt: null,
  inTrial: false,
  renews: false,
  productId: null,
  source: null,
} as const;

/** A test purchase counts only while the server runs with local billing. */
export function entitlementOf({ settings }: Parts, team: TeamRow): Entitlement {
  const { id: teamId, plan, expiresAt, productId, source } = team;
  if (source === "local" && settings.billing !== "local") return { teamId, ...noPlan };
  return {
    teamId,
    plan,
    expiresAt,
    inTrial: team.inTrial === 1,
    renews: team.renews === 1,
    productId,
    source,
  };
}

const roleOf = statement((db, { teamId, userId }: { teamId: string; userId: string }) =>
  db.selectFrom("memberships").select("role").where("teamId", "=", teamId).where("userId", "=", userId),
);

/** Undefined for an account that is not in the team. The owner counts as a member. */
export async function findRole(db: Db, teamId: string, userId: string): Promise<InvitedRole | undefined> {
  return (await roleOf(db, { teamId, userId })).rows[0]?.role;
}

/** In any role. */
export async function isMember(db: Db, teamId: string, userId: string): Promise<boolean> {
  return (await findRole(db, teamId, userId)) !== undefined;
}

/** With every invitation. It must pass through `teamSeenBy` before it leaves the server. */
export async function describeWholeTeam(parts: Parts, db: Db, team: TeamRow): Promise<Team> {
  const { id, name, seasonStartMonth, timeZone, ownerId, createdAt, updatedAt } = team;
  const { shareCode, shareSecret, viewerCode, viewerSecret } = team;
  const people = await db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .select(["userId", "role", "name as displayName", "joinedAt"])
    .where("teamId", "=", id)
    .orderBy("joinedAt")
    .orderBy("userId")
    .execute();
  const members = people.map(
    (person) => ({ ...person, role: person.userId === ownerId ? "owner" : person.role }) as const,
  );
  const entitlement = entitlementOf(parts, team);
  return {
    id,
    name,
    seasonStartMonth,
    timeZone,
    shareCode,
    shareSecret,
    viewerCode,
    viewerSecret,
    ownerId,
    createdAt,
    updatedAt,
    entitlement,
    members,
  };
}

async function describeTeam(parts: Parts, db: Db, team: TeamRow, readerId: string): Promise<Team> {
  return teamSeenBy(await describeWholeTeam(parts, db, team), readerId);
}

/** Undefined when the reader is not in the team. */
export async function findOwnTeam(
  parts: Parts,
  db: Db,
  teamId: string,
  readerId: string,
): Promise<Team | undefined> {
  if (!(await isMember(db, teamId, readerId))) return undefined;
  return describeTeam(parts, db, await readTeamRow(db, teamId), readerId);
}

export async function readTeamRow(db: Db, teamId: string): Promise<TeamRow> {
  const team = await db.selectFrom("teams").selectAll().where("id", "=", teamId).executeTakeFirst();
  if (!team || team.deletedAt) throw teamNotFound();
  return team;
}

export function readTeam(parts: Parts, teamId: string, readerId: string): Promise<Team> {
  return inSnapshot(parts.db, async (db) => describeTeam(parts, db, await readTeamRow(db, teamId), readerId));
}

export function listTeams(parts: Parts, userId: string): Promise<Team[]> {
  return inSnapshot(parts.db, async (db) => {
    const teams = await db
      .selectFrom("memberships")
      .innerJoin("teams", "teams.id", "memberships.teamId")
      .selectAll("teams")
      .where("userId", "=", userId)
      .orderBy("joinedAt")
      .orderBy("teamId")
      .execute();
    const described: Team[] = [];
    for (const team of teams) described.push(await describeTeam(parts, db, team, userId));
    return described;
  });
}
