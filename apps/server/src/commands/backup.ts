import { Database } from "bun:sqlite";
import { existsSync, readdirSync } from "node:fs";
import { cp, mkdir } from "node:fs/promises";
import { join } from "node:path";
import { renewEpoch } from "../database/epoch";
import { sqlitePath } from "../database/open";
import { openParts, type Parts } from "../parts";
import { thumbnailPath } from "../services/photos/files";
import type { Settings } from "../settings";

function requireSqlite({ databaseUrl }: Settings): void {
  if (databaseUrl) throw new Error("This works on SQLite. For PostgreSQL, see docs/server.md.");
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

function photoPaths(database: Database): string[] {
  const photos = database.query<{ storagePath: string }, []>("select storagePath from photos").all();
  return photos.flatMap(({ storagePath }) => [storagePath, thumbnailPath(storagePath)]);
}

/** Safe while the server runs. The secret is copied last, so a backup that has it is whole. */
export async function backUp(settings: Settings, target: string): Promise<void> {
  const { dataDir } = settings;
  requireSqlite(settings);
  requireComplete(dataDir);
  await makeEmpty(target);

  using live = new Database(sqlitePath(dataDir), { readonly: true });
  live.run("vacuum into ?", [sqlitePath(target)]);
  using snapshot = new Database(sqlitePath(target), { readonly: true });
  const missing = new Set<string>();
  for (const path of photoPaths(snapshot)) {
    await cp(join(dataDir, "photos", path), join(target, "photos", path)).catch(
      (error: NodeJS.ErrnoException) => {
        if (error.code !== "ENOENT") throw error;
        missing.add(path);
      },
    );
  }
  await cp(join(dataDir, "secret"), join(target, "secret"));

  // A photo that someone deleted during the copy is no loss.
  const lost = photoPaths(live).filter((path) => missing.has(path));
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
  await cp(backup, settings.dataDir, { recursive: true });
  await markRestored(settings);
}
