import { join } from "node:path";
import { Kysely, PostgresDialect } from "kysely";
import { Pool, TypeOverrides, types } from "pg";
import type { Logger } from "pino";
import type { Settings } from "../settings";
import { migrate } from "./migrate";
import { sqliteDialect } from "./sqlite";
import type { Db } from "./tables";

export function sqlitePath(dataDir: string): string {
  return join(dataDir, "database.sqlite");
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
  const pool = settings.databaseUrl ? openPool(settings.databaseUrl, log) : null;
  const dialect = pool
    ? new PostgresDialect({ pool })
    : sqliteDialect(settings.inMemory ? ":memory:" : sqlitePath(settings.dataDir));
  const db: Db = new Kysely({ dialect });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return { db, pool };
}
