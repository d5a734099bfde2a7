import { Kysely, PostgresDialect } from "kysely";
import { Pool, TypeOverrides, types } from "pg";
import type { Logger } from "pino";
import type { Settings } from "../settings";
import {
  createPrivately,
  keepPrivate,
  markMovedToPostgres,
  refuseIfMovedToPostgres,
  sqlitePath,
} from "./folder";
import { migrate } from "./migrate";
import { sqliteDialect } from "./sqlite";
import type { Db } from "./tables";

function prepareSqliteFile({ dataDir, inMemory }: Settings): string {
  if (inMemory) return ":memory:";
  refuseIfMovedToPostgres(dataDir);
  createPrivately(sqlitePath(dataDir));
  return sqlitePath(dataDir);
}

export async function hasAccounts(db: Db): Promise<boolean> {
  return (await db.selectFrom("users").select("id").limit(1).executeTakeFirst()) !== undefined;
}

function openPool(connectionString: string, log: Logger): Pool {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({ connectionString, types: parsers, connectionTimeoutMillis: 10_000 });
  // A connection that breaks with no listener would end the process. Its query, if any, fails by itself.
  pool.on("connect", (client) => client.on("error", () => {}));
  pool.on("error", (err) => log.warn({ err }, "An idle database connection broke"));
  return pool;
}

/** Migrated and ready. The pool is null on SQLite. */
export async function openDatabase(settings: Settings, log: Logger): Promise<{ db: Db; pool: Pool | null }> {
  keepPrivate(settings.dataDir);
  const pool = settings.databaseUrl ? openPool(settings.databaseUrl, log) : null;
  const dialect = pool ? new PostgresDialect({ pool }) : sqliteDialect(prepareSqliteFile(settings));
  const db: Db = new Kysely({ dialect });
  try {
    await migrate(db);
    // Not for an empty one, which may have been named before its `move-to-postgres`.
    if (pool && (await hasAccounts(db))) markMovedToPostgres(settings.dataDir);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return { db, pool };
}
