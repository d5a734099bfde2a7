// Gives each row of matches its day. The rows are read together, since one can settle the order or year of another.
import { groupBy } from "../football/match-log";
import type { Asking } from "./asking";
import { type Cell, plainOf, textOf } from "./cells";
import type { SkipReason } from "./contract";
import { areDateCellsSwapped, type DateInFile, settleDateOrder } from "./date-order";
import { checkDate, type DateOrder, type DateParts, readDate } from "./date-text";
import type { Row, Table } from "./table";
import type { TeamFacts } from "./team-facts";
import { settleYears, type TitleYear, yearInTitle } from "./years";

export type RowDay = { day: string; time: Cell } | { fault: SkipReason };

export interface Days {
  /** A row with an empty date is left out. */
  byRow: Map<Row, RowDay>;
  /** Null if the file's dates do not show it. */
  order: DateOrder | null;
}

/** Also puts together a date that is spread over columns for its month, day and weekday. */
function dateCells(rows: readonly Row[]): [Row, Cell][] {
  let [year, month] = ["", ""];
  return rows.map((row) => {
    const weekday = /^[日月火水木金土]$/.test(row.text("weekday"))
      ? `(${row.text("weekday")})`
      : row.text("weekday");
    if (row.has("date")) {
      const cell = row.cell("date");
      return [
        row,
        textOf(cell) && readDate(`1/1 ${weekday}`)?.weekday != null ? `${weekday} ${textOf(cell)}` : cell,
      ];
    }
    year = plainOf(row.cell("year")).replace("年", "") || year;
    month = plainOf(row.cell("month")).replace("月", "") || month;
    const day = plainOf(row.cell("dayOfMonth"));
    const date = /^\d+$/.test(month) ? `${year && `${year}年`}${month}月${day}` : `${day} ${month} ${year}`;
    return [row, day && `${weekday} ${date}`];
  });
}

/** Rows with the same key take their year from the same source. */
function sourceOfYear(row: Row): TitleYear | string {
  const [year, season] = [row.text("year"), row.text("season")];
  if (yearInTitle(year)) return `year ${year}`;
  return yearInTitle(season) ? `season ${season}` : (row.title ?? `sheet ${row.place.sheet}`);
}

function titleOf(row: Row): TitleYear | null {
  const season = yearInTitle(row.text("season"));
  const isPlain = season?.kind === "year" && /^\d+$/.test(plainOf(row.cell("season")));
  return yearInTitle(row.text("year")) ?? (isPlain ? { ...season, kind: "season" } : season) ?? row.title;
}

/** Changes the dates. False until every season is answered. */
function fillInYears(dates: ReadonlyMap<Row, DateParts>, team: TeamFacts, asking: Asking): boolean {
  const lacking = [...dates].filter(([, parts]) => parts.year === null && "day" in checkDate(parts, null));
  let asked = 0;
  let isSettled = true;
  for (const block of groupBy(lacking, ([row]) => sourceOfYear(row)).values()) {
    const [row] = block[0] ?? [];
    const title = row ? titleOf(row) : null;
    if (!title) asked += 1;
    const key = asked > 1 ? `season${asked}` : "season";
    const name = row?.place.sheet ?? undefined;
    const yearOf = settleYears({ key, name, title, dates: block.map(([, parts]) => parts) }, team, asking);
    if (yearOf) for (const [, parts] of block) parts.year = yearOf(parts.month);
    else isSettled = false;
  }
  return isSettled;
}

/** Undefined while a question about the dates is open. */
export function readDays(tables: readonly Table[], team: TeamFacts, asking: Asking): Days | undefined {
  const byRow = new Map<Row, RowDay>();
  const found = new Map<Row, DateInFile>();
  for (const [row, cell] of tables.flatMap(({ rows }) => dateCells(rows))) {
    const text = textOf(cell);
    const written = text ? readDate(cell, team.timeZone) : null;
    if (typeof cell === "object" && cell.isZoneUnknown) byRow.set(row, { fault: "zoneUnknown" });
    else if (written) found.set(row, { text, written, isDateCell: typeof row.cell("date") === "object" });
    else if (text) byRow.set(row, { fault: "dateUnreadable" });
  }

  const order = settleDateOrder(
    [...found.values()],
    tables.some((table) => table.isJapanese),
    asking,
  );
  if (order === undefined) return undefined;
  const isSwapped = order !== null && areDateCellsSwapped([...found.values()], order, asking);
  const dates = new Map<Row, DateParts>();
  for (const [row, { written, isDateCell }] of found) {
    const parts = written.inOrder[order ?? "monthFirst"];
    if (!parts) byRow.set(row, { fault: "dateImpossible" });
    else
      dates.set(
        row,
        isSwapped && isDateCell ? { ...parts, month: parts.day, day: parts.month } : { ...parts },
      );
  }
  if (!fillInYears(dates, team, asking)) return undefined;

  for (const [row, { written }] of found) {
    const parts = dates.get(row);
    if (parts) byRow.set(row, { ...checkDate(parts, written.weekday), time: written.time });
  }
  return { byRow, order };
}
