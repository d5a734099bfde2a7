import {
  groupBy,
  type LoggedMatch,
  type Milestone,
  type Outcome,
  type Player,
  playerFigures,
  type PlayerReview,
  type PlayerTotals,
  type SeasonReview,
  type TeamRecord,
} from "@ysr/rules";
import { t } from "@/locales";
import { formatDay } from "../common/dates";
import { milestoneName } from "../players/milestones";
import { resultName, scoreText } from "../results/words";
import { figureText, type RecordFigure } from "../stats/figures";

// The review in words. The screen, the picture and the chat text all draw these, so they cannot disagree.

export interface Line {
  label: string;
  value?: string;
  note?: string;
  outcome?: Outcome;
  /** The matches behind the line. */
  matches?: readonly LoggedMatch[];
}

export interface Chapter {
  title: string;
  lines: Line[];
}

export interface Tile {
  label: string;
  value: string;
}

export function recordTiles(record: TeamRecord, figures: readonly RecordFigure[]): Tile[] {
  return figures.map((figure) => ({
    label: t(`stats.figures.${figure}`),
    value: figureText(record, figure),
  }));
}

export function teamTiles({ record }: SeasonReview): Tile[] {
  return recordTiles(record, ["wins", "draws", "losses", "played", "winRate", "cleanSheets"]).concat(
    recordTiles(record, ["goalsFor", "goalsAgainst", "goalDifference"]),
  );
}

/** A child's review leaves out the figures that are 0, so a keeper's does not open on no goals. */
export function playerTiles(totals: PlayerTotals): Tile[] {
  return playerFigures
    .filter((figure) => totals[figure] > 0)
    .map((figure) => ({ label: t(`players.figures.${figure}`), value: String(totals[figure]) }));
}

export function againstText({ match }: LoggedMatch): string {
  return t("share.against", { opponent: match.opponent });
}

/** "Aoi ×2, Ben" from Aoi, Ben and Aoi again. Only those in `players` are named. */
export function namesText(playerIds: readonly string[], players: readonly Player[]): string {
  return Array.from(groupBy(playerIds, (id) => id))
    .sort(([, a], [, b]) => b.length - a.length)
    .flatMap(([id, { length: goals }]) => {
      const name = players.find((player) => player.id === id)?.name;
      if (!name) return [];
      return goals > 1 ? t("matchDay.goalsBy", { name, goals }) : name;
    })
    .join(t("matchDay.separator"));
}

function placingLines({ placings }: SeasonReview): Line[] {
  return placings.map(({ competition, placing }) => ({ label: competition, value: placing ?? "" }));
}

/** One match is no run, and an unbeaten run is told only where it outlasts the winning one. */
function runLines({ runs }: SeasonReview): Line[] {
  const least = { winning: 2, unbeaten: Math.max(2, runs.winning.length + 1) };
  return (["winning", "unbeaten"] as const)
    .filter((run) => runs[run].length >= least[run])
    .map((run) => {
      const matches = runs[run];
      const ends = [matches[0], matches.at(-1)].flatMap((end) => (end ? formatDay(end.day, "medium") : []));
      const note = [...new Set(ends)].join(" – ");
      return { label: t(`stats.runs.${run}`), value: String(matches.length), note, matches };
    });
}

function shootOutLines({ shootOuts }: SeasonReview): Line[] {
  return shootOuts.map((entry) => ({
    label: againstText(entry),
    value: [resultName(entry.result), entry.result.shootOut && scoreText(entry.result.shootOut)].join(" "),
    note: [formatDay(entry.day, "medium"), entry.match.competition].filter(Boolean).join(" · "),
    outcome: entry.result.outcome,
    matches: [entry],
  }));
}

function milestoneKind({ kind, count }: Milestone): string {
  return t(`share.review.kinds.${kind}`, { nth: count });
}

function teamMilestoneLines({ milestones }: SeasonReview, players: readonly Player[]): Line[] {
  return Array.from(groupBy(milestones, milestoneKind), ([label, reached]) => ({
    label,
    value: String(reached.length),
    note: namesText(
      reached.map(({ playerId }) => playerId),
      players,
    ),
    matches: [...new Set(reached.map(({ entry }) => entry))],
  }));
}

function leaderLines(review: SeasonReview, players: readonly Player[]): Line[] {
  return (["goals", "assists", "blocks"] as const).flatMap((figure) => {
    const most = Math.max(0, ...review.players.map((totals) => totals[figure]));
    const leaders = review.players
      .filter((totals) => totals[figure] === most)
      .map(({ playerId }) => playerId);
    const note = namesText(leaders, players);
    return most > 0 && note ? { label: t(`players.leaders.${figure}`), value: String(most), note } : [];
  });
}

export function withLines(chapters: readonly Chapter[]): Chapter[] {
  return chapters.filter(({ lines }) => lines.length > 0);
}

/** Names nobody but `players`. */
export function teamChapters(review: SeasonReview, players: readonly Player[]): Chapter[] {
  return withLines([
    { title: t("share.review.placings"), lines: placingLines(review) },
    { title: t("share.review.runs"), lines: runLines(review) },
    { title: t("stats.stages.shootOut"), lines: shootOutLines(review) },
    { title: t("share.review.milestones"), lines: teamMilestoneLines(review, players) },
    { title: t("share.review.leaders"), lines: leaderLines(review, players) },
  ]);
}

/** Names no child. */
export function playerChapters(review: SeasonReview, { milestones, kicks }: PlayerReview): Chapter[] {
  const { played, wins, draws, losses } = review.record;
  const reached = milestones.map((milestone) => ({
    label: milestoneName(milestone),
    note: `${formatDay(milestone.entry.day, "medium")} · ${againstText(milestone.entry)}`,
    matches: [milestone.entry],
  }));
  const taken = {
    label: t("share.review.kicks"),
    value: t("share.review.kicksScored", { scored: kicks.scored.length, taken: kicks.taken.length }),
    matches: [...new Set(kicks.taken)],
  };
  const record = {
    label: t("stats.matchCount", { count: played }),
    value: t("matchDay.record", { wins, draws, losses }),
    matches: review.results,
  };
  return withLines([
    { title: t("share.review.milestones"), lines: reached },
    { title: t("stats.stages.shootOut"), lines: kicks.taken.length > 0 ? [taken] : [] },
    {
      title: t("share.review.teamSeason"),
      lines: [...(played > 0 ? [record] : []), ...placingLines(review), ...runLines(review)],
    },
  ]);
}
