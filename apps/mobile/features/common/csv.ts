import { byteOrderMark, csvQuoting, type TableCell, toCsvCell } from "@ysr/rules";
import { shareTextFile } from "@/platform/share-file";
import { fileNameOf } from "./file-name";

export type CsvRow = readonly TableCell[];

/** The first row holds the headings. */
export async function shareCsv(fileName: string, rows: readonly CsvRow[]): Promise<void> {
  const { default: papa } = await import("papaparse");
  const text = papa.unparse(
    rows.map((row) => row.map(toCsvCell)),
    csvQuoting,
  );
  await shareTextFile(`${fileNameOf(fileName)}.csv`, byteOrderMark + text, "text/csv");
}
