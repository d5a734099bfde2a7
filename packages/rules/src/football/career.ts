import type { MatchType } from "../records/match";
import type { Player } from "../records/player";
import { groupBy, type LoggedMatch } from "./match-log";
import {
  countsForPlayers,
  isAppearance,
  type PlayerTotals,
  type RowsOfMatch,
  totalsInMatch,
} from "./player-totals";

export const playerFigures = ["appearances", "starts", "goals", "assists", "blocks", "minutes"] as const;
export type PlayerFigure = (typeof playerFigures)[number];

/** What one player did in one match. */
export interface Appearance {
  entry: LoggedMatch;
  totals: PlayerTotals;
}

/** A row of the table of seasons by match type. */
export interface CareerLine extends Record<MatchType | "all", readonly Appearance[]> {
  /** Null for the whole career. */
  season: number | null;
}

export function appearancesOf(
  playerId: string,
  log: readonly LoggedMatch[],
  rowsOf: RowsOfMatch,
  now: number,
): Appearance[] {
  const appearances: Appearance[] = [];
  for (const entry of log) {
    const row =
      countsForPlayers(entry, now) && rowsOf(entry.match.id).find((own) => own.playerId === playerId);
    if (row && isAppearance(row)) appearances.push({ entry, totals: totalsInMatch(row, entry.match) });
  }
  return appearances;
}

export function sumOf(appearances: readonly Appearance[], figure: PlayerFigure): number {
  return appearances.reduce((sum, { totals }) => sum + totals[figure], 0);
}

export function matchesWith(appearances: readonly Appearance[], figure: PlayerFigure): LoggedMatch[] {
  return appearances.filter(({ totals }) => totals[figure] > 0).map(({ entry }) => entry);
}

/** The figure that says most about a player, of those that they have. A keeper's is never goals. */
export function leadFigure(
  { position }: Pick<Player, "position">,
  appearances: readonly Appearance[],
): PlayerFigure {
  const preferred: PlayerFigure[] =
    position === "GK" ? ["blocks", "minutes"] : ["goals", "assists", "blocks", "minutes"];
  return preferred.find((figure) => sumOf(appearances, figure) > 0) ?? "appearances";
}

function careerLine(season: number | null, all: readonly Appearance[]): CareerLine {
  const ofType = (type: MatchType): Appearance[] => all.filter(({ entry }) => entry.match.type === type);
  return {
    season,
    all,
    official: ofType("official"),
    subOfficial: ofType("subOfficial"),
    practice: ofType("practice"),
  };
}

/** Seasons keep the log's order, newest first. */
export function careerOf(appearances: readonly Appearance[]): { seasons: CareerLine[]; total: CareerLine } {
  const bySeason = groupBy(appearances, ({ entry }) => entry.season);
  return {
    seasons: [...bySeason].map(([season, all]) => careerLine(season, all)),
    total: careerLine(null, appearances),
  };
}

/** For each of a player's shoot-out kicks, the match in which it was taken. */
export function kicksOf(
  playerId: string,
  log: readonly LoggedMatch[],
): Record<"taken" | "scored" | "missed", LoggedMatch[]> {
  const kicks: ReturnType<typeof kicksOf> = { taken: [], scored: [], missed: [] };
  for (const entry of log) {
    for (const kick of entry.match.kicks) {
      if (kick.playerId !== playerId) continue;
      kicks.taken.push(entry);
      kicks[kick.scored ? "scored" : "missed"].push(entry);
    }
  }
  return kicks;
}
