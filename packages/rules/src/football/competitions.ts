import { competitionNames, groupBy, type LoggedMatch } from "./match-log";
import { type TeamRecord, teamRecord } from "./team-record";

/** One competition in one season. */
export interface CompetitionRecord extends TeamRecord {
  competition: string;
  season: number;
  placing: string | null;
}

/** A final that was rained off has no result, but may still carry the placing. */
export function countsInCompetition({ competitionKey, result, match }: LoggedMatch): boolean {
  return competitionKey !== "" && (result !== null || match.placing !== null);
}

function editionOf({ season, competitionKey }: LoggedMatch): string {
  return `${season} ${competitionKey}`;
}

/**
 * The competitions in which `matches` have a result or a placing, latest first. Spellings and placings come from
 * the whole log, so no filter changes them. Of two placings, the later match's stands.
 */
export function competitionRecords(
  matches: readonly LoggedMatch[],
  log: readonly LoggedMatch[],
): CompetitionRecord[] {
  const names = competitionNames(log);
  const placed = groupBy(
    log.filter(({ match }) => match.placing),
    editionOf,
  );
  const counted = matches.filter(countsInCompetition);
  return Array.from(groupBy(counted, editionOf), ([edition, entries]) => {
    const { competitionKey, season } = entries[0] as LoggedMatch;
    return {
      competition: names.get(competitionKey) ?? competitionKey,
      season,
      placing: placed.get(edition)?.[0]?.match.placing ?? null,
      ...teamRecord(entries),
    };
  });
}
