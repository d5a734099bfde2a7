import type { TeamCalendar } from "../football/time";
import { freeLimits } from "../records/plan";
import type { Condition, Fields, Kind, Place } from "./kind-rules";
import { kinds } from "./kinds";

function meets(fields: object, condition: Condition): boolean {
  const value: unknown = Reflect.get(fields, condition.field) ?? null;
  if ("oneOf" in condition) return condition.oneOf.some((allowed) => allowed === value);
  return typeof value === "string" && value >= condition.from && value < condition.until;
}

export function holdsPlace(fields: object, place: Place): boolean {
  return place.among.every((condition) => meets(fields, condition));
}

/**
 * The place that a create or an edit newly takes. On the free plan it is refused when others hold `freeLimits`
 * such places. So records above a limit stay editable, except of the kinds that the free plan has none of.
 */
export function placeClaimedBy<K extends Kind>(
  kind: K,
  after: Partial<Fields[K]>,
  before: Fields[K] | undefined,
  team: TeamCalendar,
): Place | null {
  const place = kinds[kind].place?.(after, team);
  if (!place || !holdsPlace(after, place)) return null;
  return before && holdsPlace(before, place) && freeLimits[place.limit] > 0 ? null : place;
}
