import { seasonOf, type TeamCalendar } from "../football/time";
import type { PlanLimit } from "../records/plan";
import type { Fields, Kind } from "./kinds";

type Claim<K extends Kind> = (
  after: Fields[K],
  before: Fields[K] | undefined,
  team: TeamCalendar,
) => PlanLimit | null;

const claims: { [K in Kind]: Claim<K> } = {
  match: (after, before, team) =>
    before && seasonOf(before.startsAt, team) === seasonOf(after.startsAt, team) ? null : "matches",
  venue: (_, before) => (before ? null : "venues"),
  player: (after, before) => (!after.archived && (before?.archived ?? true) ? "players" : null),
  video: () => null,
  photo: (after) => (after.matchId ? "photos" : "profile"),
  clubHistory: () => "profile",
  trainingCentre: () => "profile",
  stat: () => "playerStats",
};

/**
 * The limit under which a create or an edit takes up one more place. On the free plan it is refused when
 * `freeLimits` of them are taken, so records above a limit stay editable.
 */
export function limitClaimedBy<K extends Kind>(
  kind: K,
  after: Fields[K],
  before: Fields[K] | undefined,
  team: TeamCalendar,
): PlanLimit | null {
  return claims[kind](after, before, team);
}
