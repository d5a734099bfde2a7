import { Database, type SQLQueryBindings } from "bun:sqlite";
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
  type SqliteStatement,
  type TransactionSettings,
} from "kysely";

const mostCachedStatements = 500;
const checkpointEveryMs = 500;
const checkpointPauseMs = 50;

function prepare(database: Database, sql: string): SqliteStatement {
  const statement = database.prepare<unknown, SQLQueryBindings[]>(sql);
  return {
    reader: statement.columnNames.length > 0,
    all: (values) => statement.all(...(values as SQLQueryBindings[])),
    run: (values) => statement.run(...(values as SQLQueryBindings[])),
    iterate: (values) => statement.iterate(...(values as SQLQueryBindings[])),
  };
}

/**
 * Copies the write-ahead log into the database. Left to SQLite, that is part of the commit that fills the log,
 * so a large write would hold up the server for both in a row. Returns how to stop.
 */
function keepCheckpointing(database: Database): () => void {
  let pause: Timer | undefined;
  function checkpoint(): void {
    try {
      if (!database.inTransaction) database.run("pragma wal_checkpoint(passive)");
    } catch {
      // The log keeps everything, and the next write reports a disk that is full or failing.
    }
  }
  // The interval falls due as a long write ends. The pause lets in the requests that waited for that.
  const timer = setInterval(() => (pause = setTimeout(checkpoint, checkpointPauseMs)), checkpointEveryMs);
  timer.unref();
  return () => {
    clearInterval(timer);
    clearTimeout(pause);
  };
}

function openFile(path: string): SqliteDatabase {
  const database = new Database(path, { create: true });
  const pragmas = [
    "busy_timeout = 5000",
    "journal_mode = wal",
    "synchronous = full",
    "foreign_keys = on",
    // Overwrites what is deleted, which would otherwise stay readable in the file's free space.
    "secure_delete = on",
    // In KB. A write that outgrows the cache puts the same page into the log again and again.
    "cache_size = -16000",
    // In pages, and only a backstop: see `keepCheckpointing`.
    "wal_autocheckpoint = 10000",
  ];
  for (const pragma of pragmas) database.run(`pragma ${pragma}`);
  const stopCheckpointing = keepCheckpointing(database);
  const statements = new Map<string, SqliteStatement>();
  return {
    get inTransaction(): boolean {
      return database.inTransaction;
    },
    prepare(sql): SqliteStatement {
      if (statements.size > mostCachedStatements) statements.clear();
      const statement = statements.get(sql) ?? prepare(database, sql);
      statements.set(sql, statement);
      return statement;
    },
    close(): void {
      stopCheckpointing();
      database.close();
    },
  };
}

/** A write takes its lock at once: one that asks only after reading fails when another process has written. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const mode = settings?.accessMode === "read only" ? "deferred" : "immediate";
    await connection.executeQuery(CompiledQuery.raw(`begin ${mode}`));
  }
}

/** SQLite can change its schema in a transaction, so a migration is all or nothing and two cannot overlap. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(path: string): Dialect {
  const config = { database: openFile(path) };
  return new (class extends SqliteDialect {
    override createDriver(): Driver {
      return new ImmediateDriver(config);
    }
    override createAdapter(): SqliteAdapter {
      return new TransactionalAdapter();
    }
  })(config);
}
