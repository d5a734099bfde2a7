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

function prepare(database: Database, sql: string): SqliteStatement {
  const statement = database.prepare<unknown, SQLQueryBindings[]>(sql);
  return {
    reader: statement.columnNames.length > 0,
    all: (values) => statement.all(...(values as SQLQueryBindings[])),
    run: (values) => statement.run(...(values as SQLQueryBindings[])),
    iterate: (values) => statement.iterate(...(values as SQLQueryBindings[])),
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
  ];
  for (const pragma of pragmas) database.run(`pragma ${pragma}`);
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
    close: () => database.close(),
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
