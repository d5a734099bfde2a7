import {
  type Fields,
  freeLimits,
  type Kind,
  limitClaimedBy,
  planAt,
  type PlanLimit,
  seasonBounds,
  seasonOf,
} from "@ysr/rules";
import { beyondFreePlan } from "../errors";
import type { TeamWrite } from "./team-write";
import { entitlementOf } from "./teams/read";

export function isOnFreePlan({ parts, team, now }: TeamWrite): boolean {
  return planAt(entitlementOf(parts, team), now) === "free";
}

interface Claimant {
  id: string;
  startsAt?: string;
  matchId?: string | null;
}

/** How many other records hold a place under the limit. */
async function placesTaken(
  { trx, team }: TeamWrite,
  limit: PlanLimit,
  { id, startsAt, matchId }: Claimant,
): Promise<number> {
  if (limit === "playerStats" || limit === "profile") return 0;
  let others = trx
    .selectFrom(limit)
    .select((row) => row.fn.countAll<number>().as("count"))
    .where("id", "!=", id);
  others = matchId ? others.where("matchId", "=", matchId) : others.where("teamId", "=", team.id);
  if (limit === "players") others = others.where("archived", "=", 0);
  if (startsAt) {
    const { from, until } = seasonBounds(seasonOf(startsAt, team), team);
    others = others.where("startsAt", ">=", from).where("startsAt", "<", until);
  }
  return (await others.executeTakeFirstOrThrow()).count;
}

/** `after` may lack the fields that are not valid, since 402 comes before 400. */
export async function enforcePlan<K extends Kind>(
  write: TeamWrite,
  kind: K,
  id: string,
  after: Partial<Fields[K]>,
  before?: Fields[K],
): Promise<void> {
  const claimant: Claimant = { ...after, id };
  const seasonUnknown = kind === "match" && !claimant.startsAt;
  if (!isOnFreePlan(write) || seasonUnknown) return;
  const limit = limitClaimedBy(kind, after as Fields[K], before, write.team);
  if (limit && (await placesTaken(write, limit, claimant)) >= freeLimits[limit]) throw beyondFreePlan(limit);
}
