import type { Entitlement, Team } from "@ysr/rules";
import { type Db, inSnapshot, type TeamRow } from "../../database/tables";
import { teamNotFound } from "../../errors";
import type { Parts } from "../../parts";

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

export async function isMember(db: Db, teamId: string, userId: string): Promise<boolean> {
  const membership = await db
    .selectFrom("memberships")
    .select("userId")
    .where("teamId", "=", teamId)
    .where("userId", "=", userId)
    .executeTakeFirst();
  return membership !== undefined;
}

export async function describeTeam(parts: Parts, db: Db, team: TeamRow): Promise<Team> {
  const { id, name, seasonStartMonth, timeZone, shareCode, ownerId, createdAt, updatedAt } = team;
  const people = await db
    .selectFrom("memberships")
    .innerJoin("users", "users.id", "memberships.userId")
    .select(["userId", "name as displayName", "joinedAt"])
    .where("teamId", "=", id)
    .orderBy("joinedAt")
    .orderBy("userId")
    .execute();
  const members = people.map(
    (person) => ({ ...person, role: person.userId === ownerId ? "owner" : "member" }) as const,
  );
  const entitlement = entitlementOf(parts, team);
  return {
    id,
    name,
    seasonStartMonth,
    timeZone,
    shareCode,
    ownerId,
    createdAt,
    updatedAt,
    entitlement,
    members,
  };
}

export async function readTeamRow(db: Db, teamId: string): Promise<TeamRow> {
  const team = await db.selectFrom("teams").selectAll().where("id", "=", teamId).executeTakeFirst();
  if (!team || team.deletedAt) throw teamNotFound();
  return team;
}

export function readTeam(parts: Parts, teamId: string): Promise<Team> {
  return inSnapshot(parts.db, async (db) => describeTeam(parts, db, await readTeamRow(db, teamId)));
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
    for (const team of teams) described.push(await describeTeam(parts, db, team));
    return described;
  });
}
