// How each kind of record lies in its table. records.ts reads through it, and record-writes.ts writes.
import type { Kind, RecordOf } from "@ysr/rules";
import type { Kysely, SelectQueryBuilder } from "kysely";
import { type Statement, statement } from "./statement";
import type { Db, Tables } from "./tables";

interface Storage {
  table: keyof Tables;
  /** Lists are sorted by these, then by creation. */
  orderBy?: string[];
  direction?: "desc";
  booleans?: string[];
  lists?: string[];
}

export const storage: Record<Kind, Storage> = {
  match: {
    table: "matches",
    orderBy: ["startsAt"],
    direction: "desc",
    booleans: ["hasTime", "recordResult", "hasExtraTime", "hasPk"],
    lists: ["kicks"],
  },
  venue: { table: "venues" },
  player: { table: "players", booleans: ["archived"] },
  video: { table: "videos", orderBy: ["sortOrder"], lists: ["kickOffs"] },
  photo: { table: "photos", orderBy: ["sortOrder"] },
  clubHistory: { table: "clubHistory", orderBy: ["fromDate"] },
  trainingCentre: { table: "trainingCentres", orderBy: ["year"] },
  moment: {
    table: "moments",
    booleans: ["extraTime", "ownGoal", "separate", "scored"],
    lists: ["onIds", "offIds"],
  },
  stat: { table: "stats", lists: ["periods"] },
};

export function tableOf(kind: Kind): keyof Tables {
  return storage[kind].table;
}

export type AnyRow = Record<string, unknown>;
type AnyTables = Record<string, AnyRow>;

/** One piece of code serves every kind's table, so in the record queries alone columns are plain names. */
export function anyTable(db: Db): Kysely<AnyTables> {
  return db as unknown as Kysely<AnyTables>;
}

export function toRow(kind: Kind, record: object): AnyRow {
  const row: AnyRow = { ...record };
  for (const column of storage[kind].booleans ?? []) row[column] = Number(row[column]);
  for (const column of storage[kind].lists ?? []) row[column] = JSON.stringify(row[column]);
  return row;
}

export function toRecords<K extends Kind>(kind: K, rows: AnyRow[]): RecordOf<K>[] {
  const { booleans = [], lists = [] } = storage[kind];
  for (const row of rows) {
    for (const column of booleans) row[column] = row[column] === 1;
    for (const column of lists) row[column] = JSON.parse(String(row[column]));
  }
  return rows as unknown as RecordOf<K>[];
}

/** A record's own id or the id of one that it points to. A list, which must not be empty, means any of them. */
export type Where = Partial<
  Record<"id" | "teamId" | "matchId" | "playerId" | "venueId", string | string[] | null>
>;

export type Query = SelectQueryBuilder<AnyTables, string, AnyRow>;

export function matching(db: Db, kind: Kind, where: Where): Query {
  let query: Query = anyTable(db).selectFrom<string>(storage[kind].table);
  for (const [column, id] of Object.entries(where)) {
    query = Array.isArray(id)
      ? query.where(column, "in", id)
      : query.where(column, id === null ? "is" : "=", id);
  }
  return query;
}

export function select(db: Db, kind: Kind, where: Where): Query {
  return matching(db, kind, where).selectAll();
}

type Statements = Record<"find" | "insert" | "update", Statement<AnyRow, unknown>>;

const statementsByKind = new Map<Kind, Statements>();

/** Those of a save of one record. */
export function statementsOf(kind: Kind): Statements {
  const { table } = storage[kind];
  const statements = statementsByKind.get(kind) ?? {
    find: statement((db, where: Where) => select(db, kind, where)),
    insert: statement((db, row: AnyRow) => anyTable(db).insertInto<string>(table).values(row)),
    update: statement((db, { id, ...changed }: AnyRow) =>
      anyTable(db).updateTable<string>(table).set(changed).where("id", "=", id),
    ),
  };
  statementsByKind.set(kind, statements);
  return statements;
}
