import { groupBy } from "../football/match-log";
import { seasonOf, seasonOfDay } from "../football/time";
import { isCalledOff } from "../football/result";
import { inputLimits } from "../input/limits";
import { freeLimits, type PlanLimit } from "../records/plan";
import type { MatchOutline } from "./known";
import type { TeamRecords } from "./team-facts";

/** The room that the team's plan has left. What does not fit is left out, and its limit is noted. */
export class Allowance {
  readonly passed = new Set<PlanLimit>();
  private readonly used: Record<"players" | "venues", number>;

  constructor(private readonly team: TeamRecords) {
    this.used = {
      players: team.players.filter((player) => !player.archived).length,
      venues: team.venues.length,
    };
  }

  take(limit: "players" | "venues"): boolean {
    this.used[limit] += 1;
    const fits = this.team.plan !== "free" || this.used[limit] <= freeLimits[limit];
    if (!fits) this.passed.add(limit);
    return fits && (limit !== "venues" || this.used.venues <= inputLimits.venues);
  }

  /** For what the free plan has none of. */
  has(limit: "playerStats" | "profile"): boolean {
    if (this.team.plan === "free") this.passed.add(limit);
    return this.team.plan !== "free";
  }

  /** A season is imported whole or not at all, since part of one would give a wrong record. */
  matchesLeftOut(added: readonly MatchOutline[]): Set<MatchOutline> {
    const { team } = this;
    if (team.plan !== "free") return new Set();
    const held = groupBy(
      team.matches.filter((match) => !isCalledOff(match)),
      (match) => seasonOf(match.startsAt, team),
    );
    const tooFull = [...groupBy(added, ({ day }) => seasonOfDay(day, team.seasonStartMonth))].filter(
      ([season, rows]) => {
        const counted = rows.filter(({ result }) => !isCalledOff(result)).length;
        return counted > 0 && counted + (held.get(season)?.length ?? 0) > freeLimits.matches;
      },
    );
    if (tooFull.length > 0) this.passed.add("matches");
    return new Set(tooFull.flatMap(([, rows]) => rows));
  }
}
