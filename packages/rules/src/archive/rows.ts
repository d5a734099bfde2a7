// Records as the rows of their tables.
import { didNotPlay, minutesPlayed, periodCount } from "../football/playing-time";
import { resultOf } from "../football/result";
import { toWallTime } from "../football/time";
import { readLiveLog } from "../live/log";
import type { Match } from "../records/match";
import type { Moment } from "../records/moment";
import type { ClubHistory, Player, TrainingCentre } from "../records/player";
import type { Stat } from "../records/stat";
import type { Venue } from "../records/venue";
import type { Video } from "../records/video";
import { spellsText } from "./spells";
import type { Language, RowOf } from "./tables";

export interface ArchiveScope {
  timeZone: string;
  language: Language;
  /** The players and venues that may be named. No other leaves a name or an id in a row. */
  names: ReadonlyMap<string, string>;
  /** Set when this is one child's record. */
  playerId: string | null;
}

function ofMatch(match: Match, scope: ArchiveScope): Pick<RowOf<"links">, "date" | "opponent" | "matchId"> {
  const { day } = toWallTime(match.startsAt, scope.timeZone);
  return { date: { when: day }, opponent: match.opponent, matchId: match.id };
}

function ofPlayer(id: string | null, { names }: ArchiveScope): Record<"player" | "playerId", string | null> {
  const player = names.get(id ?? "") ?? null;
  return { player, playerId: player && id };
}

export function matchRow(match: Match, scope: ArchiveScope): RowOf<"matches"> {
  const result = resultOf(match);
  const goals = result?.isWalkover ? undefined : result?.goals;
  const venue = scope.names.get(match.venueId ?? "") ?? null;
  return {
    ...match,
    ...ofMatch(match, scope),
    time: match.hasTime ? { when: toWallTime(match.startsAt, scope.timeZone).time } : null,
    type: { word: match.type },
    venue,
    venueId: venue && match.venueId,
    result: { word: result?.outcome ?? null },
    totalFor: goals?.for ?? null,
    totalAgainst: goals?.against ?? null,
    // A memo may name any child.
    memo: scope.playerId ? null : match.memo,
    homeOrAway: { word: match.homeOrAway },
    status: { word: match.status },
    periods: periodCount(match),
  };
}

export function statRow(stat: Stat, match: Match, scope: ArchiveScope): RowOf<"player-stats"> {
  const spells = (index: number): string => spellsText(stat.periods[index] ?? didNotPlay, scope.language);
  return {
    ...stat,
    ...ofMatch(match, scope),
    ...ofPlayer(stat.playerId, scope),
    minutes: minutesPlayed(stat.periods, match),
    period1: spells(0),
    period2: spells(1),
    period3: spells(2),
    period4: spells(3),
  };
}

/** One child's record has the goals that they scored or made. */
export function goalRows(moments: readonly Moment[], match: Match, scope: ArchiveScope): RowOf<"goals">[] {
  return readLiveLog(match, moments)
    .goals.filter((goal) => !scope.playerId || [goal.playerId, goal.assistId].includes(scope.playerId))
    .map(({ side, time, extraTime, ownGoal, playerId, assistId }) => ({
      ...ofMatch(match, scope),
      side: { word: side },
      minute: time?.minute ?? null,
      added: time?.added || null,
      extraTime,
      ownGoal,
      player: ofPlayer(playerId, scope).player,
      assist: ofPlayer(assistId, scope).player,
    }));
}

export function kickRows(match: Match, scope: ArchiveScope): RowOf<"shoot-outs">[] {
  return match.kicks.map(({ side, scored, playerId }, index) => ({
    ...ofMatch(match, scope),
    ...ofPlayer(playerId, scope),
    kick: index + 1,
    side: { word: side },
    scored,
  }));
}

export function linkRow(video: Video, match: Match, scope: ArchiveScope): RowOf<"links"> {
  return { ...video, ...ofMatch(match, scope) };
}

export function playerRow(player: Player): RowOf<"players"> {
  return { ...player, player: player.name, playerId: player.id };
}

export function clubRow(spell: ClubHistory, scope: ArchiveScope): RowOf<"club-history"> {
  const { club, fromDate, toDate, playerId } = spell;
  const days = { fromDate: { when: fromDate }, toDate: toDate && { when: toDate } };
  return { ...ofPlayer(playerId, scope), club, ...days };
}

export function trainingCentreRow(entry: TrainingCentre, scope: ArchiveScope): RowOf<"training-centres"> {
  return { ...entry, ...ofPlayer(entry.playerId, scope), memo: entry.note };
}

export function venueRow(venue: Venue): RowOf<"venues"> {
  return { ...venue, venue: venue.name, venueId: venue.id };
}
