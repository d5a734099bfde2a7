import { Database } from "bun:sqlite";
import { sqliteStore } from "../../src/storage/sqlite-store";

/** The phone's store with its SQL run on a real SQLite, behind the calls that expo-sqlite offers. */
export function openSqliteStore(file = ":memory:") {
  const database = new Database(file);
  return sqliteStore(
    Promise.resolve({
      execAsync: async (sql) => void database.run(sql),
      runAsync: async (sql, params) => database.query(sql).run(...params),
      getAllAsync: async (sql, params) => database.query(sql).all(...params),
      async withTransactionAsync(task) {
        database.run("begin");
        try {
          await task();
          database.run("commit");
        } catch (error) {
          database.run("rollback");
          throw error;
        }
      },
    }),
  );
}
