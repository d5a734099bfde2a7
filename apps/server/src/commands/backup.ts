import { Database } from "bun:sqlite";
import { existsSync, readdirSync, statSync } from "node:fs";
import { mkdir, open, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { renewEpoch } from "../database/epoch";
import { createPrivately, refuseIfMovedToPostgres, sqlitePath } from "../database/folder";
import { openParts, type Parts } from "../parts";
import { thumbnailPath } from "../services/photos/files";
import type { Settings } from "../settings";

function requireSqlite({ databaseUrl, dataDir }: Settings): void {
  if (databaseUrl) throw new Error("This works on SQLite. For PostgreSQL, see docs/server.md.");
  refuseIfMovedToPostgres(dataDir);
}

export function requireComplete(folder: string): void {
  if (existsSync(sqlitePath(folder)) && existsSync(join(folder, "secret"))) return;
  throw new Error(`${folder} does not hold a complete database.`);
}

/** Opening a mistyped DATA_DIR would start an empty installation there, and the command would act on that. */
export function openExisting(settings: Settings): Promise<Parts> {
  if (!settings.databaseUrl) requireComplete(settings.dataDir);
  return openParts(settings);
}

async function makeEmpty(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if (readdirSync(folder).length > 0) throw new Error(`${folder} is not empty. Nothing was changed.`);
}

/** Other users cannot read the copy at any moment, whatever the mode of the original. */
async function copyPrivately(from: string, to: string): Promise<void> {
  await using source = await open(from);
  await mkdir(dirname(to), { recursive: true, mode: 0o700 });
  await writeFile(to, source.createReadStream({ autoClose: false }), { mode: 0o600, flush: true });
}

function photoPaths(database: Database): Set<string> {
  // A database that no server of this version has opened yet has no bin.
  const hasBin = database.query("select 1 from sqlite_master where name = 'binRecords'").get() !== null;
  const inBin = hasBin ? "union select storagePath from binRecords where storagePath is not null" : "";
  const photos = database.query<{ storagePath: string }, []>(`select storagePath from photos ${inBin}`).all();
  return new Set(photos.flatMap(({ storagePath }) => [storagePath, thumbnailPath(storagePath)]));
}

function without(paths: Iterable<string>, others: Set<string>): string[] {
  return [...paths].filter((path) => !others.has(path));
}

/** Returns the paths of the photos that the snapshot lists. */
async function takeSnapshot(live: Database, path: string): Promise<Set<string>> {
  await rm(path, { force: true });
  createPrivately(path);
  live.run("vacuum into ?", [path]);
  using snapshot = new Database(path, { readonly: true });
  return photoPaths(snapshot);
}

/**
 * Copies the database and the photos that it lists. If one of them is deleted before its turn, the snapshot is
 * taken again, and only photos that are new since then are left to copy. Returns the files that are missing.
 */
async function copyInStep(dataDir: string, target: string): Promise<string[]> {
  using live = new Database(sqlitePath(dataDir), { readonly: true });
  const copied = new Set<string>();
  for (;;) {
    const listed = await takeSnapshot(live, sqlitePath(target));
    for (const path of without(listed, copied)) {
      await copyPrivately(join(dataDir, "photos", path), join(target, "photos", path)).then(
        () => copied.add(path),
        (error: NodeJS.ErrnoException) => {
          if (error.code !== "ENOENT") throw error;
        },
      );
    }
    const missing = without(listed, copied);
    if (without(missing, photoPaths(live)).length > 0) continue;
    for (const path of without(copied, listed)) await rm(join(target, "photos", path));
    return missing;
  }
}

/** Safe while the server runs. The secret is copied last, so a backup that has it is whole. */
export async function backUp(settings: Settings, target: string): Promise<void> {
  const { dataDir } = settings;
  requireSqlite(settings);
  requireComplete(dataDir);
  await makeEmpty(target);
  const lost = await copyInStep(dataDir, target);
  await copyPrivately(join(dataDir, "secret"), join(target, "secret"));
  if (lost.length > 0)
    throw new Error(`The backup was made, but DATA_DIR lacks these photos:\n${lost.join("\n")}`);
}

/** Makes every device sync afresh, keeping its queue. */
export async function markRestored(settings: Settings): Promise<void> {
  const parts = await openExisting(settings);
  await renewEpoch(parts.db).finally(parts.close);
}

/** Only into an empty folder, so that a slip never overwrites the newer data. */
export async function restore(settings: Settings, backup: string): Promise<void> {
  requireSqlite(settings);
  requireComplete(backup);
  await makeEmpty(settings.dataDir);
  for (const path of readdirSync(backup, { recursive: true, encoding: "utf8" })) {
    const from = join(backup, path);
    if (statSync(from).isFile()) await copyPrivately(from, join(settings.dataDir, path));
  }
  await markRestored(settings);
}
