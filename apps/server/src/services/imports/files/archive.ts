import { isUtf8 } from "node:buffer";
import { basename } from "node:path/posix";
import { tableNames } from "@ysr/rules/archive";
import { type ArchiveCells, isArchive } from "@ysr/rules/import";
import { importLimits } from "@ysr/rules/import/contract";
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from "@zip.js/zip.js";
import { BadFile } from "./fault";
import { splitText } from "./text";

const mostTableBytes = 60 * 1024 * 1024;
/** A match has a stats row for each player. */
const mostRowsUnderMatches = 100_000;

function damaged(): never {
  throw new BadFile("file_damaged");
}

/** The tables of "Download everything", in whatever folder, so that they can be zipped again without the photos. */
export async function readArchive(bytes: Uint8Array): Promise<ArchiveCells> {
  const zip = new ZipReader(new Uint8ArrayReader(bytes), { useWebWorkers: false, checkSignature: true });
  const entries = await zip.getEntries().catch(damaged);
  const cells: ArchiveCells = {};
  for (const table of tableNames) {
    const [entry, twin] = entries.filter(({ filename }) => basename(filename) === `${table}.csv`);
    if (twin) throw new BadFile("file_not_table");
    if (!entry || entry.directory) continue;
    if (entry.encrypted) throw new BadFile("file_has_password");
    if (entry.uncompressedSize > mostTableBytes) throw new BadFile("file_too_heavy");
    const content = await entry.getData(new Uint8ArrayWriter()).catch(damaged);
    if (!isUtf8(content)) damaged();
    const mostRows = table === "matches" ? importLimits.rows : mostRowsUnderMatches;
    const { rows } = splitText(new TextDecoder().decode(content), mostRows);
    if (rows.filter((row) => row.length > 0).length > mostRows + 1) throw new BadFile("file_too_long");
    cells[table] = rows;
  }
  if (!isArchive(cells)) throw new BadFile("file_not_table");
  return cells;
}
