import type { TableCell } from "@ysr/rules";
import { type StreamStyledCell, writeXlsxStream } from "hucre";
import * as z from "zod";
import { giveWay } from "../../database/give-way";
import { invalid, parse } from "../../errors";

export const mostWorkbookBytes = 8 * 1024 * 1024;
const [mostRows, mostColumns, longestCell, rowsPerStep] = [20_001, 50, 32_767, 100];

const cellSchema = z.union([
  z.string().max(longestCell),
  z.number(),
  z.null(),
  z.object({ when: z.union([z.iso.date(), z.iso.time({ precision: -1 })]) }),
]);
const rowSchema = z.object({ rows: z.array(cellSchema) });

function styled(cell: TableCell): StreamStyledCell {
  // A workbook reads "_x0041_" as "A", and hucre does not escape that. The format keeps an edited cell text.
  if (typeof cell === "string")
    return { value: cell.replace(/_(?=x[\da-fA-F]{4}_)/g, "_x005F_"), style: { numFmt: "@" } };
  if (cell === null || typeof cell === "number") return { value: cell };
  const [hours, minutes] = cell.when.split(":").map(Number);
  if (minutes === undefined) return { value: new Date(cell.when), style: { numFmt: "yyyy-mm-dd" } };
  return { value: ((hours ?? 0) * 60 + minutes) / (24 * 60), style: { numFmt: "hh:mm" } };
}

function isTable(rows: unknown): rows is unknown[][] {
  return (
    Array.isArray(rows) &&
    rows.length > 0 &&
    rows.length <= mostRows &&
    rows.every((row) => Array.isArray(row) && row.length <= mostColumns)
  );
}

/** The first row holds the headings. The app sends the cells, so the file has its filters, language and unsent edits. */
export async function writeWorkbook(rows: unknown): Promise<Buffer> {
  if (!isTable(rows)) throw invalid({ rows: "invalid" });
  async function* inSteps(all: unknown[][]): AsyncGenerator<StreamStyledCell[]> {
    for (const [index, row] of all.entries()) {
      if (index % rowsPerStep === 0) await giveWay();
      const cells = parse(rowSchema, { rows: row }).rows.map(styled);
      yield index > 0 ? cells : cells.map(({ value }) => ({ value, style: { font: { bold: true } } }));
    }
  }
  const columns = rows[0]?.map(() => ({ width: 16 })) ?? [];
  const stream = writeXlsxStream(inSteps(rows), { name: "Sheet1", columns, freezePane: { rows: 1 } });
  return Buffer.from(await new Response(stream).arrayBuffer());
}
