import { shareTextFile } from "@/platform/share-file";

export type CsvRow = readonly (string | number | null)[];

// Without it, Excel reads UTF-8 in the system's own encoding.
const BYTE_ORDER_MARK = "\uFEFF";

// Papa Parse's own pattern misses cells of several lines, and the full-width signs that Japanese Excel runs.
const FORMULA_START = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

/** The first row holds the headings. Pass figures as numbers: text that could run as a formula gets an apostrophe. */
export async function shareCsv(fileName: string, rows: readonly CsvRow[]): Promise<void> {
  const { default: papa } = await import("papaparse");
  const text = papa.unparse([...rows], { escapeFormulae: FORMULA_START });
  const safeName = fileName.replace(/\.csv$/, "").replace(/[^\p{L}\p{N}]+/gu, "-");
  await shareTextFile(`${safeName}.csv`, BYTE_ORDER_MARK + text, "text/csv");
}
