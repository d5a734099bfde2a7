import { problemsByField } from "../input/problems";
import { type PlayerFields, playerSchema } from "../records/player";
import type { ZodError } from "zod";
import type { Asking } from "./asking";
import { plainOf, saysNothing, type Sheet } from "./cells";
import type { Column, Note, SkippedRow } from "./contract";
import { type MatchesInFile, readMatches } from "./matches";
import { findTables, type Row, type Table } from "./table";
import type { TeamFacts } from "./team-facts";
import { positionOfWord } from "./words";

export interface PlayerInFile {
  fields: PlayerFields;
  notes: Note[];
}

export interface Reading extends MatchesInFile {
  players: PlayerInFile[];
  columns: Column[];
}

export const nothingRead: Reading = { matches: [], players: [], columns: [], skipped: [], otherTeams: 0 };

export function skippedAsInvalid(row: Row, error: ZodError): SkippedRow {
  return { ...row.skipped("invalid"), problem: Object.values(problemsByField(error)).at(-1) };
}

function readPlayer(row: Row): PlayerInFile | SkippedRow {
  const name = row.text("name");
  if (!name) return row.skipped("noName");
  const [number, written] = [plainOf(row.cell("number")), plainOf(row.cell("position"))];
  // Of "DF/MF", the first.
  const position = positionOfWord(written.split(/[/,、・]/)[0] ?? "") ?? null;
  const { data: fields, error } = playerSchema.safeParse({
    name,
    number: saysNothing(number) ? null : number.replace(/^(?:#|no\.?) ?|番$/, ""),
    position,
  });
  if (error) return skippedAsInvalid(row, error);
  return { fields, notes: position || saysNothing(written) ? [] : ["positionUnknown"] };
}

/** Beside other tables, a list of names may be the parents', so it counts only with numbers or positions. */
function isRoster({ holds, columns }: Table, isAlone: boolean): boolean {
  return (
    holds === "players" &&
    (isAlone || columns.some(({ meaning }) => meaning === "number" || meaning === "position"))
  );
}

/** Reads cells into matches and players. Null if the sheets hold no table. */
export function readSheets(sheets: readonly Sheet[], team: TeamFacts, asking: Asking): Reading | null {
  const tables = sheets
    .flatMap((sheet, index) => findTables(sheet, index + 1, asking.choices))
    .filter(({ holds, columns }) => holds !== null || columns.length > 1);
  if (tables.length === 0) return null;
  const ofMatches = tables.filter(({ holds }) => holds === "matches");
  const rosters = tables.filter((table) => isRoster(table, tables.length === 1));
  if (ofMatches.length + rosters.length === 0) asking.ask({ about: "columns", options: [] });

  const { matches, skipped, otherTeams } = readMatches(ofMatches, team, asking);
  const players = rosters.flatMap(({ rows }) => rows.map(readPlayer));
  const passedOver = tables.flatMap((table) =>
    ofMatches.includes(table) || rosters.includes(table)
      ? table.skipped
      : (table.rows[0]?.skipped("sheetUnread") ?? []),
  );
  return {
    matches,
    otherTeams,
    players: players.filter((player) => "fields" in player),
    skipped: [...passedOver, ...skipped, ...players.filter((player) => "reason" in player)],
    columns: tables.flatMap(({ columns }) => columns),
  };
}
