import { byteOrderMark, csvQuoting, type TableCell, toCsvCell } from "@ysr/rules";
import { cellsOf, headingsOf, type RowOf, type TableName, tableNames } from "@ysr/rules/archive";
import { TextReader, Uint8ArrayReader, ZipWriter } from "@zip.js/zip.js";
import papa from "papaparse";
import { giveWay } from "../../database/give-way";
import { findRecord } from "../../database/records";
import type { Parts } from "../../parts";
import { photoFile } from "../photos/files";
import { streamOf } from "../stream";
import { Contents } from "./contents";
import { requireStillAllowed, type Ticket } from "./ticket";

type Zip = ZipWriter<unknown>;

function csvLines(rows: TableCell[][]): string {
  return `${papa.unparse(
    rows.map((row) => row.map(toCsvCell)),
    csvQuoting,
  )}\r\n`;
}

async function addTable<Table extends TableName>(
  zip: Zip,
  table: Table,
  contents: Contents,
  { language }: Ticket,
): Promise<void> {
  const pages: AsyncIterable<RowOf<Table>[]> | undefined = contents.tables()[table]?.();
  if (!pages) return;
  async function* bytes(): AsyncGenerator<Uint8Array> {
    yield Buffer.from(byteOrderMark + csvLines([headingsOf(table, language)]));
    for await (const rows of pages ?? [])
      if (rows.length > 0) yield Buffer.from(csvLines(rows.map((row) => cellsOf(table, row, language))));
  }
  // A stream of unknown length would get the 64-bit format, which fewer programs open. The tables come first.
  await zip.add(`tables/${table}.csv`, streamOf(bytes()), { zip64: false });
}

async function addPhotos(parts: Parts, zip: Zip, contents: Contents, ticket: Ticket): Promise<void> {
  const missing: string[] = [];
  for await (const { id, storagePath, name } of contents.photos()) {
    await giveWay();
    await requireStillAllowed(parts, ticket);
    // A slow download can reach a photo long after its page was read.
    if (!(await findRecord(parts.db, "photo", ticket.teamId, id))) continue;
    const bytes = await Bun.file(photoFile(parts, storagePath))
      .bytes()
      .catch((err: unknown) => parts.log.warn({ err }, "A photo's file could not be read for an export"));
    if (bytes) await zip.add(name, new Uint8ArrayReader(bytes), { level: 0 });
    else missing.push(name);
  }
  if (missing.length > 0) await zip.add("missing-photos.txt", new TextReader(missing.join("\r\n")));
}

async function writeZip(parts: Parts, ticket: Ticket, output: WritableStream): Promise<void> {
  const zip = new ZipWriter(output, { useWebWorkers: false });
  const contents = await Contents.open(parts, ticket);
  for (const table of tableNames) await addTable(zip, table, contents, ticket);
  if (ticket.photos) await addPhotos(parts, zip, contents, ticket);
  // A team that was deleted meanwhile must not pass for a whole one.
  await requireStillAllowed(parts, ticket);
  await zip.close();
}

/** Made only as fast as it is received. A failure breaks the connection, so that a part is not saved as the whole. */
export function streamZip(parts: Parts, ticket: Ticket): ReadableStream {
  const { readable, writable } = new TransformStream({
    start(stream): void {
      queueMicrotask(() =>
        writeZip(parts, ticket, writable).catch((err: unknown) => {
          parts.log.info({ err }, "An export was cut short");
          stream.error(err);
        }),
      );
    },
  });
  return readable;
}
