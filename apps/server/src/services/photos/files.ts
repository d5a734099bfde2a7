import { mkdir, open, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { Photo } from "@ysr/rules";
import { listRecords } from "../../database/records";
import { refusal } from "../../errors";
import type { Parts } from "../../parts";
import type { TeamWrite } from "../team-write";

const longestUploadMs = 10 * 60_000;

/** `path` is a photo's `storagePath`, its thumbnail's, or a team's id for its whole folder. */
export function photoFile({ settings }: Parts, path: string): string {
  return join(settings.dataDir, "photos", path);
}

export function thumbnailPath(storagePath: string): string {
  return storagePath.replace(/\.jpg$/, "-thumbnail.jpg");
}

/** The `storagePath` of the photo that has this file, in either size. */
export function storagePathOf(path: string): string {
  return path.replace(/-thumbnail\.jpg$/, ".jpg");
}

/**
 * On the disk for good before the record that names them is committed. They are noted as discarded first, so
 * that they do not outlast a crash unless `keepFiles` was committed.
 */
export async function storeFiles(
  parts: Parts,
  storagePath: string,
  full: Buffer,
  thumbnail: Buffer,
): Promise<void> {
  const keepUntil = new Date(parts.clock() + longestUploadMs).toISOString();
  await parts.commit((trx) =>
    trx.insertInto("discardedFiles").values({ path: storagePath, keepUntil }).execute(),
  );
  const folder = dirname(photoFile(parts, storagePath));
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(photoFile(parts, storagePath), full, { mode: 0o600, flush: true });
  await writeFile(photoFile(parts, thumbnailPath(storagePath)), thumbnail, { mode: 0o600, flush: true });
  // Windows cannot flush a folder.
  if (process.platform === "win32") return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** This and the sweep change the same row, so only one of them gets the files, on whichever process. */
export async function keepFiles({ trx }: TeamWrite, storagePath: string): Promise<void> {
  const { numDeletedRows } = await trx
    .deleteFrom("discardedFiles")
    .where("path", "=", storagePath)
    .where("keepUntil", "is not", null)
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) throw refusal(503, "storage_failed", "Storing the photo took too long. Try again");
}

export async function removeFiles(parts: Parts, path: string): Promise<void> {
  for (const file of new Set([path, thumbnailPath(path)])) {
    await rm(photoFile(parts, file), { recursive: true, force: true });
  }
  await parts.db.deleteFrom("discardedFiles").where("path", "=", path).execute();
}

/** Runs after each commit that discards files, and from time to time for what a crash left. Never rejects. */
export async function removeDiscardedFiles(parts: Parts): Promise<void> {
  const { db, clock, log } = parts;
  try {
    const now = new Date(clock()).toISOString();
    await db.updateTable("discardedFiles").set({ keepUntil: null }).where("keepUntil", "<", now).execute();
    const due = await db.selectFrom("discardedFiles").select("path").where("keepUntil", "is", null).execute();
    for (const { path } of due) await removeFiles(parts, path);
  } catch (err) {
    log.error({ err }, "Could not remove the files of deleted photos");
  }
}

/** A file cannot be rolled back, so the transaction only notes it. */
export async function discardFiles(
  write: TeamWrite,
  { storagePath }: Pick<Photo, "storagePath">,
): Promise<void> {
  await write.trx.insertInto("discardedFiles").values({ path: storagePath }).execute();
  write.afterCommit.add(removeDiscardedFiles);
}

export function discardTeamFiles(write: TeamWrite): Promise<void> {
  return discardFiles(write, { storagePath: write.team.id });
}

export async function deletePhotos(
  write: TeamWrite,
  of: { matchId: string } | { playerId: string },
): Promise<void> {
  for (const photo of await listRecords(write.trx, "photo", of)) {
    await discardFiles(write, photo);
    await write.delete("photo", photo.id);
  }
}
