import { type Cell, clockTime, sameAsAbove, type Sheet } from "@ysr/rules/import";
import { type CellValue, EncryptedFileError, read, type Sheet as Worksheet } from "hucre";
import { BadFile } from "./fault";

/** For each sheet. The reader's own limits on memory and time cover the whole. */
const limits = { maxDecompressedBytes: 60 * 1024 * 1024, maxTotalCells: 4_000_000 };
/** A time alone is a date on the workbook's first day, in 1899 or 1904. */
const lastEpochYear = 1904;
const minuteMs = 60_000;

function toCell(value: CellValue): Cell {
  if (value instanceof Date) {
    const rounded = new Date(Math.round(value.getTime() / minuteMs) * minuteMs);
    if (Number.isNaN(rounded.getTime())) return "#VALUE!";
    const time = clockTime(rounded.getUTCHours() * 60 + rounded.getUTCMinutes());
    if (rounded.getUTCFullYear() <= lastEpochYear) return { day: null, time };
    return { day: rounded.toISOString().slice(0, 10), time: time === "00:00" ? null : time };
  }
  // OpenDocument writes a time as "PT10H30M00S".
  const [, hours, minutes] = /^PT(\d+)H(\d+)M(?:[\d.]+S)?$/.exec(String(value)) ?? [];
  return hours ? { day: null, time: clockTime(Number(hours) * 60 + Number(minutes)) } : String(value ?? "");
}

function toSheet({ name, rows: values, merges = [] }: Worksheet): Sheet {
  const rows = values.map((row) => row.map(toCell));
  for (const { startRow, endRow, startCol } of merges) {
    if (!rows[startRow]?.[startCol]) continue;
    for (const row of rows.slice(startRow + 1, endRow + 1))
      if (row.some(Boolean)) row[startCol] = sameAsAbove;
  }
  return { name, rows };
}

/** The sheets that are not hidden. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const { sheets } = await read(bytes, limits).catch((error: unknown) => {
    if (error instanceof EncryptedFileError) {
      // hucre says this of every old Office file that is not a workbook.
      const isEncrypted = Buffer.from(bytes).includes("EncryptedPackage", 0, "utf16le");
      throw new BadFile(isEncrypted ? "file_has_password" : "file_damaged");
    }
    throw new BadFile(/limit|exceed/i.test(String(error)) ? "file_too_heavy" : "file_damaged");
  });
  return sheets.filter((sheet) => !sheet.hidden && !sheet.veryHidden).map(toSheet);
}
