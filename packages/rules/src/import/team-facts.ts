import type { TeamCalendar } from "../football/time";
import type { Match } from "../records/match";
import type { Plan } from "../records/plan";
import type { Player } from "../records/player";
import type { Stat } from "../records/stat";
import type { Venue } from "../records/venue";

/** What reading a file needs to know of the team. */
export interface TeamFacts extends TeamCalendar {
  name: string;
  thisYear: number;
}

/** What planning an import needs to know of it. */
export interface TeamRecords extends TeamFacts {
  plan: Plan;
  /** Newest first. */
  matches: Match[];
  players: Player[];
  venues: Venue[];
  /** The rows of the matches that have no score yet. */
  lineUps: Stat[];
  /** The ids of those with a club history or a training centre. */
  playersWithHistory: string[];
}
