import { toCellText } from "@ysr/rules";
import { shareTextFile } from "@/platform/share-file";
import { fileNameOf } from "./file-name";

/** A string stays text in a spreadsheet. Pass figures as numbers, and a day or a time as `when`. */
type CsvCell = string | number | null | { when: string };
export type CsvRow = readonly CsvCell[];

// Without it, Excel reads UTF-8 in the system's own encoding.
const BYTE_ORDER_MARK = "\uFEFF";

function written(cell: CsvCell): string | number | null {
  if (typeof cell === "string") return toCellText(cell);
  return cell !== null && typeof cell === "object" ? cell.when : cell;
}

/** The first row holds the headings. */
export async function shareCsv(fileName: string, rows: readonly CsvRow[]): Promise<void> {
  const { default: papa } = await import("papaparse");
  const text = papa.unparse(
    rows.map((row) => row.map(written)),
    { quotes: (value: unknown) => String(value).startsWith("'") },
  );
  const safeName = fileNameOf(fileName.replace(/\.csv$/, ""));
  await shareTextFile(`${safeName}.csv`, BYTE_ORDER_MARK + text, "text/csv");
}
