import { type Fields, freeLimits, type Kind, placeClaimedBy, planAt } from "@ysr/rules";
import { countOthers } from "../database/records";
import { beyondFreePlan } from "../errors";
import type { TeamWrite } from "./team-write";
import { entitlementOf } from "./teams/read";

export function isOnFreePlan({ parts, team, now }: TeamWrite): boolean {
  return planAt(entitlementOf(parts, team), now) === "free";
}

/** `after` may lack the fields that are not valid, since 402 comes before 400. */
export async function enforcePlan<K extends Kind>(
  write: TeamWrite,
  kind: K,
  id: string,
  after: Partial<Fields[K]>,
  before?: Fields[K],
): Promise<void> {
  const place = isOnFreePlan(write) && placeClaimedBy(kind, after, before, write.team);
  if (!place) return;
  const allowed = freeLimits[place.limit];
  const isFull =
    allowed === 0 ||
    (await countOthers(write.trx, kind, { teamId: write.team.id }, id, place.among)) >= allowed;
  if (isFull) throw beyondFreePlan(place.limit);
}
