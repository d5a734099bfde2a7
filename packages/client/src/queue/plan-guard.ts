import {
  type Fields,
  freeLimits,
  type Kind,
  limitClaimedBy,
  planAt,
  type PlanLimit,
  seasonOf,
  type Team,
} from "@ysr/rules";
import type { LocalCopy } from "../copy/local-copy";
import { fieldsAfter, type Write } from "./write";

/** The write was not queued, because it goes past this limit of the free plan. */
export class PlanLimitError extends Error {
  constructor(readonly limit: PlanLimit) {
    super(`Beyond the free plan: ${limit}`);
  }
}

function placesTaken(limit: PlanLimit, fields: Fields[Kind], copy: LocalCopy, team: Team): number {
  if ("startsAt" in fields) {
    const season = seasonOf(fields.startsAt, team);
    return copy
      .table("match")
      .view()
      .all()
      .filter((match) => seasonOf(match.startsAt, team) === season).length;
  }
  if (limit === "players")
    return copy
      .table("player")
      .view()
      .all()
      .filter((player) => !player.archived).length;
  if (limit === "venues") return copy.table("venue").view().all().length;
  if (limit === "photos" && "matchId" in fields)
    return copy
      .table("photo")
      .view()
      .under(fields.matchId ?? "").length;
  return 0;
}

/** The server has the last word; this spares the user a refusal that the device can already foresee. */
export function guardPlan(writes: readonly Write[], copy: LocalCopy): void {
  const { team } = copy;
  if (!team || planAt(team.entitlement, Date.now()) === "family") return;
  const claimed: PlanLimit[] = [];
  for (const write of writes) {
    if (write.confirmedCuts?.length) throw new PlanLimitError("playerStats");
    const after = fieldsAfter(write);
    const limit = limitClaimedBy(write.kind, after, write.action === "edit" ? write.seen : undefined, team);
    if (!limit) continue;
    const taken = placesTaken(limit, after, copy, team) + claimed.filter((other) => other === limit).length;
    if (taken >= freeLimits[limit]) throw new PlanLimitError(limit);
    claimed.push(limit);
  }
}
