// A process of its own, which reads one file. A small workbook can unpack to gigabytes, and a long one takes
// seconds, so neither happens in the server. reading.ts starts it and describes what goes in and out.
import { Worker } from "node:worker_threads";
import {
  Asking,
  type ImportPlan,
  nothingRead,
  planArchive,
  planImport,
  readSheets,
  type TeamRecords,
} from "@ysr/rules/import";
import { BadFile } from "./files/fault";
import { readCells } from "./files/sheets";
import type { ReaderAnswer, ReaderJob } from "./reading";

const mostMemoryBytes = 512 * 1024 * 1024;

// Bun has no limit on its heap, and a timer would not run while a file is being parsed. Another thread does.
const watch = `setInterval(() => process.memoryUsage.rss() > ${mostMemoryBytes} && process.kill(process.pid, "SIGKILL"), 10)`;
new Worker(watch, { eval: true }).unref();

async function planOf(file: Uint8Array, team: TeamRecords, asking: Asking): Promise<ImportPlan> {
  // A ZIP holds the names of its files as they are, and no workbook has this one.
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.length);
  if (bytes.toString("hex", 0, 4) === "504b0304" && bytes.includes("matches.csv"))
    return planArchive(await (await import("./files/archive")).readArchive(file), team);
  const sheets = await readCells(file, team.timeZone, asking);
  const reading = sheets ? readSheets(sheets, team, asking) : nothingRead;
  if (!reading) throw new BadFile("file_not_table");
  return planImport(reading, team, asking);
}

async function linesFor(
  { team, choices, withRecords }: ReaderJob,
  file: Uint8Array,
): Promise<[ReaderAnswer, ...object[]]> {
  try {
    const { preview, records } = await planOf(file, team, new Asking(choices));
    const { questions, pastLimits } = preview;
    return withRecords ? [{ questions, pastLimits }, ...records] : [{ questions, pastLimits }, preview];
  } catch (error) {
    if (error instanceof BadFile) return [{ fault: error.fault, row: error.row }];
    throw error;
  }
}

const input = Buffer.from(await Bun.stdin.arrayBuffer());
const endOfJob = input.indexOf("\n");
const lines = await linesFor(
  JSON.parse(input.toString("utf8", 0, endOfJob)),
  new Uint8Array(input.subarray(endOfJob + 1)),
);
await Bun.write(Bun.stdout, lines.map((line) => JSON.stringify(line)).join("\n"));
process.exit(0);
