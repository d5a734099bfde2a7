import { type ColumnDefinitionBuilder, sql } from "kysely";

/** Column rules that migrations share. Released migrations depend on them, so add to them but never change one. */
type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const key: Column = (column) => column.primaryKey().notNull();
export const required: Column = (column) => column.notNull();
export const unique: Column = (column) => column.notNull().unique();

export function deletedWith(table: string): Column {
  return (column) => column.notNull().references(`${table}.id`).onDelete("cascade");
}

export function clearedWith(table: string): Column {
  return (column) => column.references(`${table}.id`).onDelete("set null");
}

export function between(name: string, min: number, max: number): Column {
  return (column) => column.check(sql`${sql.ref(name)} between ${sql.lit(min)} and ${sql.lit(max)}`);
}

export function requiredBetween(name: string, min: number, max: number): Column {
  return (column) => between(name, min, max)(column.notNull());
}

export function oneOf(name: string, values: string[]): Column {
  return (column) => optionalOneOf(name, values)(column.notNull());
}

export function optionalOneOf(name: string, values: string[]): Column {
  return (column) => column.check(sql`${sql.ref(name)} in (${sql.join(values.map(sql.lit))})`);
}
