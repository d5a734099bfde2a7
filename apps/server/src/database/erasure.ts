import { setImmediate as nextTurn } from "node:timers/promises";
import { sql } from "kysely";
import type { Logger } from "pino";
import { isSqlite, rebuildTable, withoutForeignKeys } from "./rebuild";
import type { Db } from "./tables";

const eraseEveryMs = 20_000;

/** Most of the database, and nothing but ids and numbers. */
const tablesWithoutText = ["stats", "statHistory", "changes", "idempotencyKeys"];

/**
 * Call in the transaction that deletes something for good, and its text leaves the SQLite files within a
 * minute. Deleting a team or an account does this by a trigger.
 */
export async function eraseSoon(trx: Db): Promise<void> {
  if (isSqlite(trx)) await countErasures(trx, 1);
}

async function countErasures(db: Db, change: number): Promise<void> {
  await db
    .updateTable("serverState")
    .set((row) => ({ erasuresDue: row("erasuresDue", "+", change) }))
    .execute();
}

/** False while a reader, such as a backup, still needs the write-ahead log. Waiting would stop the server. */
function emptyLog(db: Db): Promise<boolean> {
  return db.connection().execute(async (connection) => {
    const patience = await sql<{ timeout: number }>`pragma busy_timeout`.execute(connection);
    await sql`pragma busy_timeout = 0`.execute(connection);
    try {
      const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(connection);
      return !rows[0]?.busy;
    } finally {
      await sql`pragma busy_timeout = ${sql.lit(patience.rows[0]?.timeout)}`.execute(connection);
    }
  });
}

/** A file that was written without `secure_delete` has old text anywhere, so it is rewritten whole, once. */
async function vacuumOnce(db: Db): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  if (rows[0]?.user_version) return;
  await sql`vacuum`.execute(db);
  if (await emptyLog(db)) await sql`pragma user_version = 1`.execute(db);
}

/**
 * `secure_delete` overwrites a deleted row, but not the copies that SQLite left when it moved the row between
 * pages. Rebuilding a table does. Unlike a vacuum, it lets requests in between tables and skips the largest.
 */
async function eraseWhatIsDue(db: Db): Promise<void> {
  const { erasuresDue } = await db.selectFrom("serverState").select("erasuresDue").executeTakeFirstOrThrow();
  if (erasuresDue === 0) return;
  for (const { name } of await db.introspection.getTables()) {
    if (tablesWithoutText.includes(name)) continue;
    await withoutForeignKeys(db, (trx) => rebuildTable(trx, name));
    await nextTurn();
  }
  if (await emptyLog(db)) await countErasures(db, -erasuresDue);
}

/** Erases now and at intervals. Resolves to a function that erases a last time and stops. */
export async function keepErasing(db: Db, log: Logger): Promise<() => Promise<void>> {
  if (!isSqlite(db)) return async () => {};
  let last = Promise.resolve();
  function erase(): Promise<void> {
    last = last
      .then(() => vacuumOnce(db))
      .then(() => eraseWhatIsDue(db))
      .catch((err: unknown) => log.error({ err }, "Could not erase deleted data from the database's files"));
    return last;
  }
  await erase();
  const timer = setInterval(erase, eraseEveryMs);
  return async () => {
    clearInterval(timer);
    await erase();
    // So that the database file of a stopped server is whole without its log, should someone copy it.
    await emptyLog(db).catch((err: unknown) => log.error({ err }, "Could not empty the write-ahead log"));
  };
}
