import { type Asking, filledCells, type Sheet } from "@ysr/rules/import";
import { importLimits } from "@ysr/rules/import/contract";
import { BadFile } from "./fault";
import { decode, splitText } from "./text";

/** How a ZIP (.xlsx, .ods) and an old Office file (.xls) begin. A file's name often says otherwise. */
const workbookStart = /^(?:504b0304|d0cf11e0)/;
/** Titles and headings do not count against the limit on rows. */
const spareRows = 100;

async function sheetsIn(bytes: Uint8Array, timeZone: string, asking: Asking): Promise<Sheet[] | undefined> {
  // Each library is loaded only for its own files, since every file pays for the reader's start.
  if (workbookStart.test(bytes.subarray(0, 4).toHex()))
    return (await import("./workbook")).readWorkbook(bytes);
  const text = decode(bytes, asking);
  if (text === undefined) return undefined;
  if (/^\s*BEGIN:VCALENDAR/i.test(text)) return [(await import("./calendar")).readCalendar(text, timeZone)];
  if (/^\s*(?:<[?!a-z]|\{\s*["\\]|\[\s*\{)/i.test(text)) throw new BadFile("file_not_table");
  return [splitText(text)];
}

/** A file's cells. Undefined while its encoding is an open question. Throws `BadFile`. */
export async function readCells(
  bytes: Uint8Array,
  timeZone: string,
  asking: Asking,
): Promise<Sheet[] | undefined> {
  const sheets = await sheetsIn(bytes, timeZone, asking);
  const filled = sheets?.flatMap(({ rows }) => rows.filter((row) => row.some(Boolean))) ?? [];
  const isTooWide = filled.some((row) => filledCells(row.slice(importLimits.columns)).length > 0);
  if (isTooWide || filled.length > importLimits.rows + spareRows) throw new BadFile("file_too_long");
  return sheets?.map(({ name, rows }) => ({
    name,
    rows: rows.map((row) => row.slice(0, importLimits.columns)),
  }));
}
