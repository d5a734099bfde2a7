import { type Kysely, type RawBuilder, sql } from "kysely";
import { isSqlite, rebuildTable } from "./rebuild";

/** For migrations. Replaces the CHECK that `oneOf` or `between` in columns.ts gave a column. */
async function replaceCheck(
  db: Kysely<unknown>,
  table: string,
  column: string,
  rule: RawBuilder<unknown>,
): Promise<void> {
  const condition = sql`${sql.ref(column)} ${rule}`;
  if (!isSqlite(db)) {
    // The name that PostgreSQL gives to a column's CHECK.
    const name = `${table}_${column}_check`;
    await db.schema.alterTable(table).dropConstraint(name).execute();
    await db.schema.alterTable(table).addCheckConstraint(name, condition).execute();
    return;
  }
  const current = new RegExp(`check \\("${column}" (in \\([^)]*\\)|between \\S+ and [^)]+)\\)`);
  await rebuildTable(db, table, (definition) => {
    if (!current.test(definition)) throw new Error(`${table}.${column} has no CHECK to replace.`);
    return definition.replace(current, () => `check (${condition.compile(db).sql})`);
  });
}

/** `values` is the whole new list. */
export function allowOneOf(
  db: Kysely<unknown>,
  table: string,
  column: string,
  values: string[],
): Promise<void> {
  return replaceCheck(db, table, column, sql`in (${sql.join(values.map(sql.lit))})`);
}

export function allowBetween(
  db: Kysely<unknown>,
  table: string,
  column: string,
  min: number,
  max: number,
): Promise<void> {
  return replaceCheck(db, table, column, sql`between ${sql.lit(min)} and ${sql.lit(max)}`);
}
