import {
  type Fields,
  freeLimits,
  holdsPlace,
  type Kind,
  placeClaimedBy,
  planAt,
  type PlanLimit,
} from "@ysr/rules";
import type { LocalCopy } from "../copy/local-copy";
import { fieldsAfter, type Write } from "./write";

/** The write was not queued, because it goes past this limit of the free plan. */
export class PlanLimitError extends Error {
  constructor(readonly limit: PlanLimit) {
    super(`Beyond the free plan: ${limit}`);
  }
}

/** The server has the last word; this spares the user a refusal that the device can already foresee. */
export function guardPlan(writes: readonly Write[], copy: LocalCopy): void {
  const { team } = copy;
  if (!team || planAt(team.entitlement, Date.now()) === "family") return;
  const claimants: Write[] = [];
  for (const write of writes) {
    const { kind } = write;
    if (write.confirmedCuts?.length) throw new PlanLimitError("playerStats");
    const place = placeClaimedBy(
      kind,
      fieldsAfter(write),
      write.action === "edit" ? write.seen : undefined,
      team,
    );
    if (!place) continue;
    const others: Fields[Kind][] = [
      ...copy
        .table(kind)
        .view()
        .all()
        .filter(({ id }) => id !== write.recordId),
      ...claimants.filter((other) => other.kind === kind).map(fieldsAfter),
    ];
    if (others.filter((other) => holdsPlace(other, place)).length >= freeLimits[place.limit]) {
      throw new PlanLimitError(place.limit);
    }
    claimants.push(write);
  }
}
