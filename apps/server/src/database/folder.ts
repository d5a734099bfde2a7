import { Database, SQLiteError } from "bun:sqlite";
import { chmodSync, existsSync, mkdirSync, readdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

const ownEntries = /^(database\.sqlite(-wal|-shm)?|secret|photos|server\.lock)$/;
const postgresMarker = "moved-to-postgres";

export function sqlitePath(dataDir: string): string {
  return join(dataDir, "database.sqlite");
}

/** SQLite would create a file that all can read. It gives its log files the mode of the database. */
export function createPrivately(path: string): void {
  if (!existsSync(path)) writeFileSync(path, "", { flag: "a", mode: 0o600 });
}

/** Closes the server's own files to other users. The folder may hold other things, so it is left as it is. */
export function keepPrivate(dataDir: string): void {
  for (const name of readdirSync(dataDir).filter((entry) => ownEntries.test(entry))) {
    const path = join(dataDir, name);
    const mode = statSync(path, { throwIfNoEntry: false })?.mode ?? 0;
    if (mode & 0o077) chmodSync(path, mode & 0o700);
  }
}

/**
 * Keeps a second server off a SQLite folder, since neither would hear the other's events. The lock is the
 * operating system's, so it ends with the process, however that ends.
 */
export function lockFolder(dataDir: string): Disposable {
  const path = join(dataDir, "server.lock");
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  createPrivately(path);
  const lock = new Database(path);
  try {
    // The wait lets one of two servers that start at once win.
    for (const step of ["pragma busy_timeout = 500", "pragma journal_mode = memory", "begin exclusive"])
      lock.run(step);
    return lock;
  } catch (error) {
    lock.close();
    if (!(error instanceof SQLiteError && error.code === "SQLITE_BUSY")) throw error;
    throw new Error(`A server is already running on ${dataDir}. Stop it first: SQLite serves only one.`);
  }
}

export function markMovedToPostgres(dataDir: string): void {
  const path = join(dataDir, postgresMarker);
  if (existsSync(path)) return;
  writeFileSync(path, "This folder's data is in PostgreSQL. The server needs DATABASE_URL.\n", {
    flush: true,
  });
}

export function refuseIfMovedToPostgres(dataDir: string): void {
  const path = join(dataDir, postgresMarker);
  if (!existsSync(path)) return;
  throw new Error(
    `The data of ${dataDir} is in PostgreSQL, so a SQLite database there is out of date. Set DATABASE_URL.\n` +
      `To go back to SQLite and lose all that was saved in PostgreSQL, delete ${path}.`,
  );
}
