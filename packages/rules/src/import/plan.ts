// Sets what was read beside what the team has, and gives the records to save with their preview.
import { resultOf } from "../football/result";
import { type TeamRecord, teamRecord } from "../football/team-record";
import { toInstant } from "../football/time";
import { memo as memoSchema } from "../input/fields";
import { nameKey } from "../input/text";
import { type Match, type MatchFields, matchSchema } from "../records/match";
import { venueSchema } from "../records/venue";
import { Allowance } from "./allowance";
import type { Asking } from "./asking";
import { excerpt } from "./cells";
import type { Fate, ImportPreview, PreviewedMatch, SkippedRow } from "./contract";
import { fateOf, hasOtherScore, knownMatches, type MatchOutline } from "./known";
import type { MatchInFile } from "./matches";
import type { PlannedRecord } from "./planned";
import { nothingRead, type Reading, skippedAsInvalid } from "./read";
import { Squad } from "./squad";
import type { TeamRecords } from "./team-facts";

export interface ImportPlan {
  preview: ImportPreview;
  records: PlannedRecord[];
}

// As the match form stores a day without a kick-off time.
const noon = "12:00";

/** For what has no field to go in. It is named in the language of its row. */
function linesFor(row: MatchInFile, what: readonly ("scorers" | "assists" | "venue")[]): string[] {
  const labels = /[ぁ-ヶ一-龠]/.test(row.row.texts.join())
    ? { scorers: "得点者", assists: "アシスト", venue: "会場" }
    : { scorers: "Scorers", assists: "Assists", venue: "Venue" };
  return what.filter((name) => row[name]).map((name) => `${labels[name]}: ${row[name]}`);
}

/** A memo that would grow too long stays as it is. */
export function withLines(memo: string, lines: readonly string[]): string {
  return lines.length === 0 ? memo : (memoSchema.safeParse([memo, ...lines].join("\n").trim()).data ?? memo);
}

/** Each row's fields, oldest first. Those that are not valid are added to `skipped`. */
function validMatches(
  rows: readonly MatchInFile[],
  team: TeamRecords,
  skipped: SkippedRow[],
): Map<MatchInFile, MatchFields> {
  const [latest] = team.matches;
  const valid = new Map<MatchInFile, MatchFields>();
  const isNewestFirst = (rows[0]?.day ?? "") > (rows.at(-1)?.day ?? "");
  for (const row of isNewestFirst ? [...rows].reverse() : rows) {
    const { data, error } = matchSchema.safeParse({
      ...row,
      ...row.result,
      startsAt: toInstant({ day: row.day, time: row.time ?? noon }, team.timeZone),
      hasTime: row.time !== null,
      format: row.format ?? latest?.format ?? "halves",
      periodMinutes: row.periodMinutes ?? latest?.periodMinutes ?? 20,
    });
    if (data) valid.set(row, data);
    else skipped.push(skippedAsInvalid(row.row, error));
  }
  return valid;
}

class Planner {
  readonly allowance: Allowance;
  readonly squad: Squad;
  readonly venues: PlannedRecord<"venue">[] = [];
  readonly matches: PlannedRecord[] = [];
  private readonly venueIds: Map<string, string>;

  constructor(team: TeamRecords, reading: Reading) {
    this.allowance = new Allowance(team);
    this.squad = new Squad(team, reading.matches);
    this.squad.addRoster(reading.players, this.allowance);
    this.venueIds = new Map(team.venues.map(({ name, id }) => [nameKey(name), id]));
  }

  add(row: MatchInFile, id: string, fields: MatchFields): void {
    const venueId = this.venueOf(row);
    const { stats, lines } = this.scorersOf(row, { ...fields, id });
    const memo = withLines(fields.memo, venueId ? lines : [...lines, ...linesFor(row, ["venue"])]);
    this.matches.push({ kind: "match", id, fields: { ...fields, venueId, memo } }, ...stats);
  }

  fill(row: MatchInFile, match: Match): void {
    const { stats, lines } = this.scorersOf(row, match);
    const fields = { ...row.result, memo: withLines(match.memo, lines) };
    this.matches.push({ kind: "match", id: match.id, fields, basedOn: match.updatedAt }, ...stats);
  }

  private scorersOf(
    row: MatchInFile,
    match: MatchFields & { id: string },
  ): { stats: PlannedRecord[]; lines: string[] } {
    const stats = this.squad.statsOf(row, match);
    if (stats) return { stats, lines: [] };
    row.notes.push("scorersInMemo");
    return { stats: [], lines: linesFor(row, ["scorers", "assists"]) };
  }

  private venueOf({ venue: name, address }: MatchInFile): string | null {
    const known = this.venueIds.get(nameKey(name));
    if (known || !name) return known ?? null;
    const fields = venueSchema.safeParse({ name, address }).data;
    if (!fields || !this.allowance.take("venues")) return null;
    const id = crypto.randomUUID();
    this.venues.push({ kind: "venue", id, fields });
    this.venueIds.set(nameKey(name), id);
    return id;
  }
}

interface MatchRead extends MatchOutline {
  row: { place: Pick<PreviewedMatch, "sheet" | "row"> };
  scorers?: string;
  notes?: PreviewedMatch["notes"];
}

/** `known` is the match that the team has already, if any. */
export function previewOf(
  read: MatchRead,
  { opponent, type, competition }: MatchFields,
  fate: Fate,
  known: Match | undefined,
): PreviewedMatch {
  const { day, time, result, scorers = "", notes = [] } = read;
  const keepsScore = known && fate === "known" && hasOtherScore(known, read);
  return {
    ...read.row.place,
    day,
    time,
    opponent,
    type,
    competition,
    result,
    scorers: excerpt(scorers),
    fate,
    notes: keepsScore ? [...notes, "scoreKept"] : notes,
  };
}

function inFileOrder(skipped: readonly SkippedRow[], { columns }: Reading): SkippedRow[] {
  const sheets = [...new Set(columns.map(({ sheet }) => sheet))];
  return [...skipped].sort((a, b) => sheets.indexOf(a.sheet) - sheets.indexOf(b.sheet) || a.row - b.row);
}

/** Matches that start and are saved at one moment are listed by id, so rising ids keep the file's order. */
export function risingIds(count: number): string[] {
  return Array.from({ length: count }, () => crypto.randomUUID()).sort();
}

export function recordOfSaved(matches: readonly PreviewedMatch[]): TeamRecord {
  const saved = matches.filter(({ fate }) => fate === "added" || fate === "filled");
  return teamRecord(saved.map(({ result }) => ({ result: resultOf(result) })));
}

/** On the free plan, the records are those that fit it. */
export function planImport(read: Reading, team: TeamRecords, asking: Asking): ImportPlan {
  const { questions, settings } = asking;
  const reading = questions.length > 0 ? { ...nothingRead, columns: read.columns } : read;
  const skipped = [...reading.skipped];
  const valid = validMatches(reading.matches, team, skipped);
  const rows = [...valid.keys()];
  const known = knownMatches(rows, team);
  const planner = new Planner(team, reading);
  const leftOut = planner.allowance.matchesLeftOut(rows.filter((row) => !known.has(row)));
  const ids = risingIds(rows.length);

  const matches = [...valid].map(([row, fields], index) => {
    const match = known.get(row);
    const fate = fateOf(row, match, leftOut);
    if (fate === "added") planner.add(row, ids[index] ?? "", fields);
    else if (match && fate === "filled") planner.fill(row, match);
    return previewOf(row, fields, fate, match);
  });

  return {
    records: [...planner.venues, ...planner.squad.planned, ...planner.matches],
    preview: {
      questions,
      settings,
      columns: reading.columns,
      matches,
      players: planner.squad.previewed,
      venues: planner.venues.map(({ fields }) => fields.name ?? ""),
      skipped: inFileOrder(skipped, reading),
      otherTeams: reading.otherTeams,
      record: recordOfSaved(matches),
      pastLimits: [...planner.allowance.passed],
    },
  };
}
