import { shareTextFile } from "@/platform/share-file";

export type CsvRow = readonly (string | number | null)[];

// Without it, Excel reads UTF-8 in the system's own encoding.
const BYTE_ORDER_MARK = "\uFEFF";

// Text that Excel would run as a formula (Japanese Excel takes full-width signs too) or turn into a date ("2-1").
const MISREAD_TEXT = /^(?:[\t\r]|\s*[=+\-@＝＋－＠]|\s*\d{1,2}\s*[-/]\s*\d{1,2}\s*$)/;

/** The first row holds the headings. Pass figures as numbers: text that a spreadsheet would misread gets an apostrophe. */
export async function shareCsv(fileName: string, rows: readonly CsvRow[]): Promise<void> {
  const { default: papa } = await import("papaparse");
  const text = papa.unparse([...rows], { escapeFormulae: MISREAD_TEXT });
  const safeName = fileName.replace(/\.csv$/, "").replace(/[^\p{L}\p{N}]+/gu, "-");
  await shareTextFile(`${safeName}.csv`, BYTE_ORDER_MARK + text, "text/csv");
}
