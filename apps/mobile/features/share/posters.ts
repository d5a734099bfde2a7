import {
  competitionNames,
  isPlayed,
  type LoggedMatch,
  type Player,
  type PlayerReview,
  type PlayerTotals,
  type Result,
  type SeasonReview,
  teamRecord,
} from "@ysr/rules";
import { t } from "@/locales";
import { formatDay, formatTime } from "../common/dates";
import {
  competitionText,
  kickOffText,
  noScoreLabel,
  occasionText,
  resultInWords,
  resultName,
  scoreText,
  typeName,
} from "../results/words";
import {
  againstText,
  type Chapter,
  type Line,
  namesText,
  playerChapters,
  playerTiles,
  recordTiles,
  teamChapters,
  teamTiles,
  withLines,
} from "../review/chapters";
import type { Poster } from "./poster";

function namesChapter(title: string, names: string): Chapter {
  return { title, lines: names ? [{ label: names }] : [] };
}

function stagesOf({ regulation, extraTime, shootOut }: Result): string[] {
  return [
    ...(extraTime ? [t("share.afterExtraTime", { score: scoreText(regulation) })] : []),
    ...(shootOut ? [t("share.penalties", { score: scoreText(shootOut) })] : []),
  ];
}

export function matchPoster(team: string, entry: LoggedMatch, scorers: string, now: number): Poster {
  const { match, result, day, timeZone } = entry;
  const goals = result && !result.isWalkover ? result.goals : undefined;
  return {
    heading: occasionText(match) || typeName(match.type),
    title: [team, goals ? scoreText(goals) : t("matchDay.versus"), match.opponent].join(" "),
    subtitle: result ? formatDay(day) : kickOffText(match, timeZone),
    sides: [
      { name: team, goals: goals?.for },
      { name: match.opponent, goals: goals?.against },
    ],
    verdict: {
      text: result ? resultName(result) : noScoreLabel(entry, now),
      outcome: result?.outcome,
      details: result ? stagesOf(result) : [],
    },
    placings: match.placing ? [match.placing] : [],
    chapters: withLines([namesChapter(t("matchDay.scorers"), scorers)]),
    fileName: `${day} ${team} ${match.opponent}`,
  };
}

/** Several matches, oldest first, and the scorers in them as they may be named. */
export interface Games {
  team: string;
  games: readonly LoggedMatch[];
  scorers: string;
  now: number;
}

export function scorersText(totals: readonly PlayerTotals[], players: readonly Player[]): string {
  const goals = totals.flatMap((player) => Array<string>(player.goals).fill(player.playerId));
  return namesText(goals, players);
}

function gameLine(entry: LoggedMatch, about: readonly (string | null)[], now: number): Line {
  const { result } = entry;
  const note = [...about, ...(result ? stagesOf(result) : [])].filter(Boolean).join(" · ");
  const line = { label: againstText(entry), note };
  if (!result) return { ...line, value: noScoreLabel(entry, now) };
  const value = result.isWalkover
    ? resultInWords(result)
    : `${scoreText(result.goals)} ${resultName(result)}`;
  return { ...line, value, outcome: result.outcome };
}

function gamesPart(
  { games, scorers, now }: Games,
  about: (entry: LoggedMatch) => (string | null)[],
): Pick<Poster, "tiles" | "chapters"> {
  const record = teamRecord(games);
  const goals = {
    label: t("matchDay.goals"),
    value: scoreText({ for: record.goalsFor, against: record.goalsAgainst }),
  };
  return {
    tiles: games.some(isPlayed) ? [...recordTiles(record, ["wins", "draws", "losses"]), goals] : [],
    chapters: withLines([
      { title: t("share.games"), lines: games.map((entry) => gameLine(entry, about(entry), now)) },
      namesChapter(t("matchDay.scorers"), scorers),
    ]),
  };
}

export function dayPoster(played: Games, day: string): Poster {
  const { team, games } = played;
  const competitions = [...competitionNames(games).values()];
  return {
    heading: competitions.join(" · ") || t("matchDay.title"),
    title: team,
    subtitle: formatDay(day),
    placings: [...new Set(games.flatMap(({ match }) => match.placing ?? []))],
    ...gamesPart(played, ({ match, result, time }) => [
      !result && match.hasTime ? formatTime(time) : null,
      competitions.length > 1 ? competitionText(match) : match.round,
    ]),
    fileName: `${day} ${team}`,
  };
}

export function competitionPoster(
  played: Games,
  name: string,
  season: string,
  placing: string | null,
): Poster {
  return {
    heading: played.team,
    title: name,
    subtitle: season,
    placings: placing ? [placing] : [],
    ...gamesPart(played, ({ match, day }) => [formatDay(day, "short"), match.round]),
    fileName: `${season} ${name} ${played.team}`,
  };
}

/** Names nobody but `players`. */
export function teamPoster(
  team: string,
  season: string,
  review: SeasonReview,
  players: readonly Player[],
): Poster {
  const appeared = new Set(review.players.map(({ playerId }) => playerId));
  const squad = players.filter(({ id }) => appeared.has(id)).map(({ name }) => name);
  return {
    heading: t("share.review.open", { season }),
    title: team,
    subtitle: "",
    tiles: teamTiles(review),
    outcomes: review.results.map(({ result }) => result.outcome),
    chapters: withLines([
      ...teamChapters(review, players),
      namesChapter(t("share.review.squad"), squad.join(t("matchDay.separator"))),
    ]),
    fileName: `${season} ${team}`,
  };
}

interface Child extends PlayerReview {
  totals: PlayerTotals;
  /** Undefined while names are left out. */
  name: string | undefined;
}

export function childPoster(team: string, season: string, review: SeasonReview, child: Child): Poster {
  return {
    heading: t("share.review.open", { season }),
    title: child.name ?? t("share.review.unnamed"),
    subtitle: team,
    tiles: playerTiles(child.totals),
    chapters: playerChapters(review, child),
    fileName: `${season} ${child.name ?? t("players.player")} ${team}`,
  };
}
