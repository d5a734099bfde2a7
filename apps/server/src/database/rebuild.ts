import { type Kysely, sql, SqliteIntrospector } from "kysely";

export function isSqlite<Schema>(db: Kysely<Schema>): boolean {
  return db.introspection instanceof SqliteIntrospector;
}

/**
 * A SQLite transaction in which tables can be rebuilt. With foreign keys on, dropping a table would delete
 * every row that refers to it, and they cannot be turned off once a transaction has begun.
 */
export function withoutForeignKeys<Schema>(
  db: Kysely<Schema>,
  work: (trx: Kysely<Schema>) => Promise<void>,
): Promise<void> {
  return db.connection().execute(async (connection) => {
    await sql`pragma foreign_keys = off`.execute(connection);
    try {
      await connection.transaction().execute(work);
    } finally {
      await sql`pragma foreign_keys = on`.execute(connection);
    }
  });
}

/**
 * Replaces a SQLite table by a new one with the same rows, indexes and triggers. `redefine` may change what
 * follows the name in its `create table`, but not the columns or their order.
 */
export async function rebuildTable<Schema>(
  trx: Kysely<Schema>,
  table: string,
  redefine = (definition: string): string => definition,
): Promise<void> {
  const keys = await sql<{ foreign_keys: number }>`pragma foreign_keys`.execute(trx);
  if (keys.rows[0]?.foreign_keys) throw new Error(`Rebuilding ${table} needs withoutForeignKeys.`);
  const { rows } = await sql<{ type: string; sql: string }>`
    select type, sql from sqlite_schema where tbl_name = ${table} and sql is not null`.execute(trx);
  const create = rows.find(({ type }) => type === "table");
  if (!create) throw new Error(`There is no table ${table}.`);

  const [old, fresh] = [sql.id(table), sql.id(`${table}Rebuilt`)];
  const steps = [
    sql`create table ${fresh} ${sql.raw(redefine(create.sql.slice(create.sql.indexOf("("))))}`,
    sql`insert into ${fresh} select * from ${old}`,
    sql`drop table ${old}`,
    // Otherwise the rename fails on any trigger that names the table just dropped.
    sql`pragma legacy_alter_table = on`,
    sql`alter table ${fresh} rename to ${old}`,
    sql`pragma legacy_alter_table = off`,
    ...rows.filter((row) => row !== create).map((row) => sql.raw(row.sql)),
  ];
  for (const step of steps) await step.execute(trx);
}
