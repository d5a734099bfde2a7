// Reads the tables of the app's own ZIP into the input of each kind's schema.
import type * as z from "zod";
import { readSpells } from "../archive/spells";
import {
  type ColumnOf,
  isHeadingOf,
  periodColumns,
  type TableName,
  tables,
  valueOfWord,
} from "../archive/tables";
import { type MatchLength, periodCount } from "../football/playing-time";
import { toInstant } from "../football/time";
import { fromCellText } from "../input/cell-text";
import { day as daySchema } from "../input/fields";
import { problemsByField } from "../input/problems";
import { excerpt } from "./cells";
import type { RowPlace, SkippedRow, SkipReason } from "./contract";
import { formatOfWord } from "./words";

/** Each table's cells, headings first. */
export type ArchiveCells = Partial<Record<TableName, readonly (readonly string[])[]>>;

export type ArchiveRow<Table extends TableName> = Record<ColumnOf<Table>, string> & {
  place: RowPlace;
  cells: readonly string[];
};

/** A word that is not ours stays as it is, for the schema to refuse. */
export function choiceOf(text: string): string | null {
  return valueOfWord(text) ?? (text || null);
}

export function flagOf(text: string): boolean | string | undefined {
  const value = valueOfWord(text);
  return value === "yes" || value === "no" ? value === "yes" : text || undefined;
}

export class ArchiveReader {
  readonly skipped: SkippedRow[] = [];

  constructor(private readonly cells: ArchiveCells) {}

  rows<Table extends TableName>(table: Table): ArchiveRow<Table>[] {
    const [headings = [], ...rows] = this.cells[table] ?? [];
    const columns = tables[table].map(
      (column) => [column, headings.findIndex((text) => isHeadingOf(column, text))] as const,
    );
    return rows.flatMap((cells, index) => {
      if (cells.length === 0) return [];
      const texts = Object.fromEntries(columns.map(([name, at]) => [name, fromCellText(cells[at] ?? "")]));
      return { ...texts, cells, place: { sheet: `${table}.csv`, row: index + 2 } } as ArchiveRow<Table>;
    });
  }

  skip(
    row: { place: RowPlace; cells: readonly string[] },
    reason: SkipReason,
    error?: z.ZodError,
  ): undefined {
    const problem = error && Object.values(problemsByField(error)).at(-1);
    this.skipped.push({ ...row.place, reason, text: excerpt(row.cells.join(" ")), problem });
  }

  /** Undefined for a row that is not valid, which is then listed as skipped. */
  parse<Fields>(
    row: { place: RowPlace; cells: readonly string[] },
    schema: z.ZodType<Fields>,
    input: object,
  ): Fields | undefined {
    const { data, error } = schema.safeParse(input);
    return error ? this.skip(row, "invalid", error) : data;
  }
}

/** A table is ours when it has this column of ids, which nobody's own spreadsheet does. */
export function isArchive({ matches: [headings = []] = [] }: ArchiveCells): boolean {
  return headings.some((text) => isHeadingOf("matchId", text));
}

export function hasReadableDate({ date, time }: ArchiveRow<"matches">): boolean {
  return daySchema.safeParse(date).success && /^(?:(?:[01]\d|2[0-3]):[0-5]\d)?$/.test(time);
}

/** A match without a kick-off time gets noon, or the nearest time that keeps its place among that day's. */
export function kickOffTimes(rows: readonly ArchiveRow<"matches">[]): string[] {
  const times = rows.map(({ time }) => time || "12:00");
  function keepBehind(order: number[], isPast: (time: string, neighbour: string) => boolean): void {
    for (const [step, index] of order.entries()) {
      const other = order[step - 1] ?? index;
      const [time = "", neighbour = ""] = [times[index], times[other]];
      if (!rows[index]?.time && rows[other]?.date === rows[index]?.date && isPast(time, neighbour))
        times[index] = neighbour;
    }
  }
  keepBehind([...rows.keys()], (time, before) => time < before);
  keepBehind([...rows.keys()].reverse(), (time, after) => time > after);
  return times;
}

export function matchInput(row: ArchiveRow<"matches">, time: string, timeZone: string): object {
  return {
    ...row,
    startsAt: toInstant({ day: row.date, time }, timeZone),
    hasTime: row.time !== "",
    type: choiceOf(row.type),
    homeOrAway: choiceOf(row.homeOrAway),
    status: choiceOf(row.status),
    format: formatOfWord(row.periods),
    recordResult: flagOf(row.recordResult),
    hasExtraTime: row.etFor !== "",
    hasPk: row.pkFor !== "",
    venueId: null,
  };
}

export function statInput(row: ArchiveRow<"player-stats">, match: MatchLength): object {
  const periods = periodColumns.slice(0, periodCount(match)).map((column) => readSpells(row[column]));
  return { ...row, periods };
}
