// Finds the tables of a sheet, and sorts their rows into data, titles and what is skipped.
import { type Cell, excerpt, filledCells, isSameAsAbove, plainOf, type Sheet, textOf } from "./cells";
import { guessMeanings, looksLikeData } from "./columns";
import {
  type Choices,
  type Column,
  type Meaning,
  meanings as allMeanings,
  type RowPlace,
  type SkippedRow,
  type SkipReason,
} from "./contract";
import { readDate } from "./date-text";
import { countHeadings, holdsMatches, holdsPlayers, meaningOfHeading } from "./headings";
import { isTotal } from "./words";
import { type TitleYear, yearInTitle } from "./years";

/** One row of data, whose cells are looked up by meaning. */
export class Row {
  constructor(
    readonly place: RowPlace,
    private readonly cells: readonly Cell[],
    private readonly meanings: readonly Meaning[],
    /** The year named by the nearest title above it. Rows under one title share the object. */
    readonly title: TitleYear | null,
  ) {}

  has(meaning: Meaning): boolean {
    return this.meanings.includes(meaning);
  }

  cell(meaning: Meaning): Cell {
    return this.cells[this.meanings.indexOf(meaning)] ?? "";
  }

  all(meaning: Meaning): Cell[] {
    return this.cells.filter((_, column) => this.meanings[column] === meaning);
  }

  text(meaning: Meaning, separator = " "): string {
    return filledCells(this.all(meaning)).join(separator);
  }

  get texts(): string[] {
    return filledCells(this.cells);
  }

  skipped(reason: SkipReason): SkippedRow {
    return { ...this.place, reason, text: excerpt(this.texts.join(" · ")) };
  }
}

export interface Table {
  sheet: string | null;
  /** Null while its columns say too little to read it. */
  holds: "matches" | "players" | null;
  isJapanese: boolean;
  columns: Column[];
  rows: Row[];
  skipped: SkippedRow[];
}

interface Line {
  number: number;
  cells: Cell[];
}

interface Part {
  headings: Line | undefined;
  /** The lines between the table before and the headings. */
  above: Line[];
  body: Line[];
}

const linesSearched = 30;

function isHeadingRow({ cells }: Line): boolean {
  if (cells.some((cell) => typeof cell === "object" || /^\d/.test(cell))) return false;
  const meanings = cells.map(meaningOfHeading);
  return (
    holdsMatches(meanings) ||
    (holdsPlayers(meanings) && (meanings.includes("number") || meanings.includes("position")))
  );
}

/** Where no row has all the headings needed: the row with the most, or else a first row of words. */
function likeliestHeadings(lines: readonly Line[]): Line | undefined {
  const firstData = lines.findIndex(({ cells }) => filledCells(cells).length > 1 && looksLikeData(cells));
  const candidates = lines.slice(0, firstData < 0 ? linesSearched : Math.min(firstData, linesSearched));
  const [best] = [...candidates].sort((a, b) => countHeadings(b.cells) - countHeadings(a.cells));
  if (best && countHeadings(best.cells) > 0) return best;
  const last = candidates.at(-1);
  return firstData > 0 && last && filledCells(last.cells).length > 1 ? last : undefined;
}

/** A row of other headings begins another table. The same headings again do not. */
function partsOf(lines: Line[]): Part[] {
  const keyOf = (line: Line | undefined): string =>
    filledCells(line?.cells ?? [])
      .map(plainOf)
      .join();
  const first = lines.slice(0, linesSearched).find(isHeadingRow) ?? likeliestHeadings(lines);
  const start = first ? lines.indexOf(first) : -1;
  const parts: Part[] = [{ headings: first, above: lines.slice(0, Math.max(start, 0)), body: [] }];
  for (const line of lines.slice(start + 1)) {
    const part = parts.at(-1);
    if (isHeadingRow(line) && keyOf(line) !== keyOf(part?.headings))
      parts.push({ headings: line, above: [], body: [] });
    else part?.body.push(line);
  }
  return parts;
}

// A merged cell or a ditto mark repeats a day or an opponent, but never a goal.
const neverRepeated = /^(?:score|assists|memo|goals|homeGoals|awayGoals|regulation|extraTime|shootOut|name)/;

function withRepeats(cells: readonly Cell[], above: readonly Cell[], meanings: readonly Meaning[]): Cell[] {
  return cells.map((cell, column) => {
    const meaning = meanings[column] ?? "ignored";
    if (!isSameAsAbove(cell)) return cell;
    if (/^(?:scorers|assists|memo|ignored)$/.test(meaning)) return "";
    return neverRepeated.test(meaning) ? cell : (above[column] ?? "");
  });
}

function columnsOf(key: string, sheet: string | null, { headings, body }: Part, choices: Choices): Column[] {
  const cells = body.map((line) => line.cells);
  const width = cells.reduce((most, row) => Math.max(most, row.length), headings?.cells.length ?? 0);
  return guessMeanings(headings?.cells, cells, width).map((guess, column) => ({
    key: `${key}.${column + 1}`,
    sheet,
    heading: excerpt(textOf(headings?.cells[column])),
    example: excerpt(textOf(cells.find((row) => textOf(row[column]))?.[column])),
    meaning: allMeanings.find((meaning) => meaning === choices[`${key}.${column + 1}`]) ?? guess,
  }));
}

function yearAbove(lines: readonly Line[]): TitleYear | null {
  return (
    lines.map(({ cells }) => yearInTitle(filledCells(cells).join(" "))).findLast((year) => year !== null) ??
    null
  );
}

export function findTables(sheet: Sheet, sheetNumber: number, choices: Choices): Table[] {
  const lines = sheet.rows
    .map((cells, index) => ({ number: index + 1, cells }))
    .filter(({ cells }) => filledCells(cells).length > 0);
  let title = yearInTitle(sheet.name ?? "");

  return partsOf(lines).map((part, index) => {
    const columns = columnsOf(`column${sheetNumber}.${index + 1}`, sheet.name, part, choices);
    const meanings = columns.map(({ meaning }) => meaning);
    const holds = holdsMatches(meanings) ? "matches" : holdsPlayers(meanings) ? "players" : null;
    const headings = part.headings?.cells;
    const table: Table = {
      sheet: sheet.name,
      holds,
      isJapanese: /[ぁ-ヶ一-龠]/.test(filledCells(headings ?? part.body[0]?.cells ?? []).join()),
      columns: columns.filter(({ heading, example }) => heading || example),
      rows: [],
      skipped: [],
    };
    title = yearAbove(part.above) ?? title;
    let above: Cell[] = [];
    for (const line of part.body) {
      const cells = withRepeats(line.cells, above, meanings);
      const row = new Row({ sheet: sheet.name, row: line.number }, cells, meanings, title);
      const [first = "", second] = row.texts;
      const isTitle =
        holds === "matches" &&
        second === undefined &&
        !row.text("opponent") &&
        !row.text("fixture") &&
        !readDate(first);
      if (isTitle) title = yearInTitle(first) ?? title;

      if ([first, row.text("date"), row.text("opponent"), row.text("name")].some(isTotal))
        table.skipped.push(row.skipped("total"));
      else if (isTitle) table.skipped.push(row.skipped("title"));
      else if (isHeadingRow(line)) table.skipped.push(row.skipped("heading"));
      // An unquoted comma has pushed the cells along, so none of them can be trusted.
      else if (headings && filledCells(cells.slice(headings.length)).length > 0)
        table.skipped.push(row.skipped("tooManyCells"));
      else table.rows.push(row);
      above = cells;
    }
    return table;
  });
}
