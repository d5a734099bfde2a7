// Finds the rows that the team has already: the same day and opponent, each of its matches used once.
import { groupBy } from "../football/match-log";
import { toWallTime } from "../football/time";
import { sameValue } from "../input/same-value";
import { nameKey } from "../input/text";
import type { Match } from "../records/match";
import { resultOf } from "../football/result";
import type { Fate, PreviewedMatch } from "./contract";
import type { TeamRecords } from "./team-facts";

export type MatchOutline = Pick<PreviewedMatch, "day" | "time" | "opponent" | "result">;

export function knownMatches<Row extends MatchOutline>(
  rows: readonly Row[],
  { matches, timeZone }: TeamRecords,
): Map<Row, Match> {
  const timeOf = (match: Match): string | null =>
    match.hasTime ? toWallTime(match.startsAt, timeZone).time : null;
  const scoreKey = (scores: MatchOutline["result"]): string =>
    JSON.stringify([resultOf(scores), scores.status]);
  // With two games against one club in a day, each row takes the one that is most like it.
  const likenesses: ((scores: MatchOutline["result"], time: string | null) => string | null)[] = [
    (scores, time) => `${scoreKey(scores)} ${time}`,
    (_, time) => time,
    scoreKey,
    () => "",
  ];
  const known = new Map<Row, Match>();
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

function canFill(match: Match, row: MatchOutline): boolean {
  return (
    match.recordResult && match.status === null && match.goalsFor === null && resultOf(row.result) !== null
  );
}

/** `match` is the one that the team has already, if any. */
export function fateOf(
  row: MatchOutline,
  match: Match | undefined,
  leftOut: ReadonlySet<MatchOutline>,
): Fate {
  if (match) return canFill(match, row) ? "filled" : "known";
  return leftOut.has(row) ? "leftOut" : "added";
}

export function hasOtherScore(match: Match, row: MatchOutline): boolean {
  return resultOf(row.result) !== null && !sameValue(resultOf(match), resultOf(row.result));
}
