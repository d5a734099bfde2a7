import { isPlayed, longestRun, matchesBehind, type PlayedMatch, type Run } from "./breakdowns";
import { kicksOf } from "./career";
import { type CompetitionRecord, competitionRecords } from "./competitions";
import { filterLog, type LoggedMatch } from "./match-log";
import { type Milestone, milestonesIn } from "./milestones";
import { type PlayerTotals, playerTotals, type RowsOfMatch } from "./player-totals";
import { type TeamRecord, teamRecord } from "./team-record";

/** Every list runs from the start of the season to its end. */
export interface SeasonReview {
  season: number;
  results: PlayedMatch[];
  record: TeamRecord;
  /** The competitions in which the team has a placing. */
  placings: CompetitionRecord[];
  runs: Record<Run, PlayedMatch[]>;
  shootOuts: PlayedMatch[];
  players: PlayerTotals[];
  milestones: Milestone[];
}

/** `log` is the team's whole log, since a first goal or a 50th appearance depends on earlier seasons. */
export function seasonReview(
  log: readonly LoggedMatch[],
  season: number,
  rowsOf: RowsOfMatch,
  now: number,
): SeasonReview {
  const matches = filterLog(log, { year: season });
  return {
    season,
    results: matches.filter(isPlayed).reverse(),
    record: teamRecord(matches),
    placings: competitionRecords(matches, log)
      .filter(({ placing }) => placing !== null)
      .reverse(),
    runs: {
      winning: longestRun(matches, "winning").reverse(),
      unbeaten: longestRun(matches, "unbeaten").reverse(),
    },
    shootOuts: matchesBehind(matches, "shootOut").reverse(),
    players: playerTotals(matches, rowsOf, now),
    milestones: milestonesIn(log, rowsOf, now)
      .filter(({ entry }) => entry.season === season)
      .reverse(),
  };
}

export interface PlayerReview {
  /** Undefined for a player who did not appear in the season. */
  totals: PlayerTotals | undefined;
  milestones: Milestone[];
  kicks: ReturnType<typeof kicksOf>;
}

/** One player's part in a season. */
export function playerReview(review: SeasonReview, playerId: string): PlayerReview {
  return {
    totals: review.players.find((totals) => totals.playerId === playerId),
    milestones: review.milestones.filter((milestone) => milestone.playerId === playerId),
    kicks: kicksOf(playerId, review.shootOuts),
  };
}
