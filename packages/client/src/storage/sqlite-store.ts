import { oneAtATime } from "../sync/turns";
import { type Batch, type DeviceStore, endOfPrefix, type Entry } from "./device-store";
import { StoreError } from "./store-error";

/** The part of expo-sqlite's `SQLiteDatabase` in use. */
export interface SqliteDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: (string | number)[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: (string | number)[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

interface Row {
  key: string;
  value: string;
}

const setUp = `
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma secure_delete = on;
  create table if not exists entries (key text primary key, value text not null) without rowid;
  pragma user_version = 1;`;

async function read(database: SqliteDatabase, key: string): Promise<string | undefined> {
  const [row] = await database.getAllAsync<Row>("select key, value from entries where key = ?", [key]);
  return row?.value;
}

// A list travels as one JSON value, so that a page of records is one call into native code.
async function apply(database: SqliteDatabase, batch: Batch): Promise<boolean> {
  for (const [key, value] of batch.expect ?? []) if ((await read(database, key)) !== value) return false;
  for (const prefix of batch.deletePrefixes ?? []) {
    await database.runAsync("delete from entries where key >= ? and key < ?", [prefix, endOfPrefix(prefix)]);
  }
  await database.runAsync("delete from entries where key in (select value from json_each(?))", [
    JSON.stringify(batch.delete ?? []),
  ]);
  await database.runAsync(
    "insert or replace into entries select value ->> 0, value ->> 1 from json_each(?)",
    [JSON.stringify(batch.put ?? [])],
  );
  return true;
}

export function sqliteStore(opening: Promise<SqliteDatabase>): DeviceStore {
  const ready = opening.then(async (database) => {
    await database.execAsync(setUp);
    return database;
  });
  // Any query made on the connection while a transaction is open would become part of it.
  const inOrder = oneAtATime();
  const run = <Result>(task: (database: SqliteDatabase) => Promise<Result>): Promise<Result> =>
    inOrder(async () => task(await ready)).catch((error: unknown) => {
      // expo-sqlite passes on SQLite's message, and has no code of its own for this.
      throw new StoreError(String(error).includes("database or disk is full") ? "full" : "failed", error);
    });

  return {
    get: (key) => run((database) => read(database, key)),

    list: (prefix, page) =>
      run(async (database) => {
        const rows = await database.getAllAsync<Row>(
          `select key, value from entries where key ${page?.after ? ">" : ">="} ? and key < ? order by key limit ?`,
          [page?.after ?? prefix, endOfPrefix(prefix), page?.limit ?? -1],
        );
        return rows.map(({ key, value }): Entry => [key, value]);
      }),

    commit: (batch) =>
      run(async (database) => {
        let applied = false;
        await database.withTransactionAsync(async () => {
          applied = await apply(database, batch);
        });
        return applied;
      }),

    // A phone runs one copy of the app, so nobody else writes.
    watch: () => () => {},
  };
}
