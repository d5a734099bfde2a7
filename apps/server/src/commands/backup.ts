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

/** Safe while the server runs. The secret is copied last, so a backup that has it is whole. */
export async function backUp(settings: Settings, target: string): Promise<void> {
  const { dataDir } = settings;
  requireSqlite(settings);
  requireComplete(dataDir);
  await makeEmpty(target);

  using live = new Database(sqlitePath(dataDir), { readonly: true });
  live.run("vacuum into ?", [sqlitePath(target)]);
  using snapshot = new Database(sqlitePath(target), { readonly: true });
  const photos = snapshot.query<{ storagePath: string }, []>("select storagePath from photos").all();
  for (const path of photos.flatMap(({ storagePath }) => [storagePath, thumbnailPath(storagePath)])) {
    await cp(join(dataDir, "photos", path), join(target, "photos", path));
  }
  await cp(join(dataDir, "secret"), join(target, "secret"));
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
