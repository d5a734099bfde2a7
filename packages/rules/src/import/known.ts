// Finds the rows that the team has already: the same day and opponent, each of its matches used once.
import { groupBy } from "../football/match-log";
import { toWallTime } from "../football/time";
import { sameValue } from "../input/same-value";
import { nameKey } from "../input/text";
import type { Match } from "../records/match";
import { resultOf } from "../football/result";
import type { MatchInFile } from "./matches";
import type { TeamRecords } from "./team-facts";

export function knownMatches(
  rows: readonly MatchInFile[],
  { matches, timeZone }: TeamRecords,
): Map<MatchInFile, Match> {
  const timeOf = (match: Match): string | null =>
    match.hasTime ? toWallTime(match.startsAt, timeZone).time : null;
  const scoreKey = (scores: MatchInFile["result"]): string =>
    JSON.stringify([resultOf(scores), scores.status]);
  // With two games against one club in a day, each row takes the one that is most like it.
  const likenesses: ((scores: MatchInFile["result"], time: string | null) => string | null)[] = [
    (scores, time) => `${scoreKey(scores)} ${time}`,
    (_, time) => time,
    scoreKey,
    () => "",
  ];
  const known = new Map<MatchInFile, Match>();
  const taken = new Set<Match>();
  const days = new Set(rows.map(({ day }) => day));
  const candidates = matches
    .map((match) => ({ match, day: toWallTime(match.startsAt, timeZone).day }))
    .filter(({ day }) => days.has(day));
  if (candidates.length === 0) return known;

  for (const likeness of likenesses) {
    const waiting = groupBy(
      candidates.filter(({ match }) => !taken.has(match)),
      ({ match, day }) => [day, nameKey(match.opponent), likeness(match, timeOf(match))].join("\n"),
    );
    for (const row of rows) {
      const like = known.has(row) ? null : likeness(row.result, row.time);
      const match =
        like === null
          ? undefined
          : waiting.get([row.day, nameKey(row.opponent), like].join("\n"))?.pop()?.match;
      if (!match) continue;
      known.set(row, match);
      taken.add(match);
    }
  }
  return known;
}

export function canFill(match: Match, row: MatchInFile): boolean {
  return (
    match.recordResult && match.status === null && match.goalsFor === null && resultOf(row.result) !== null
  );
}

export function hasOtherScore(match: Match, row: MatchInFile): boolean {
  return resultOf(row.result) !== null && !sameValue(resultOf(match), resultOf(row.result));
}
