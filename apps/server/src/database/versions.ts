import type { Kind } from "@ysr/rules";
import { sql } from "kysely";
import { type AnyRow, anyTable, matching, type Query } from "./record-rows";
import { inListOrder } from "./records";
import { type Statement, statement } from "./statement";
import type { Db } from "./tables";

// A version here is a record's id, a space, and a text that changes whenever the record does: by a write, or when
// an account is deleted.

export interface ListPage {
  teamId: string;
  limit: number;
  offset: number;
}

function selectVersions(db: Db, kind: Kind, page: ListPage): Query {
  const createdBy = kind === "match" ? sql`coalesce("createdBy", '-')` : sql`''`;
  const version = sql`id || ' ' || "updatedAt" || coalesce("updatedBy", '-') || ${createdBy}`;
  return inListOrder(matching(db, kind, { teamId: page.teamId }).select(version.as("version")), kind, page);
}

type Statements = Record<"each" | "joined", Statement<ListPage, AnyRow>>;

const statementsByKind = new Map<Kind, Statements>();

function statementsOf(kind: Kind): Statements {
  const statements = statementsByKind.get(kind) ?? {
    each: statement((db, page: ListPage) => selectVersions(db, kind, page)),
    joined: statement((db, page: ListPage) =>
      anyTable(db)
        .selectFrom(selectVersions(db, kind, page).as("page"))
        .select(sql`string_agg(version, ',')`.as("joined")),
    ),
  };
  statementsByKind.set(kind, statements);
  return statements;
}

export async function listVersions(db: Db, kind: Kind, page: ListPage): Promise<string[]> {
  return (await statementsOf(kind).each(db, page)).rows.map(({ version }) => String(version));
}

/** The same with commas between them, in half the time. Their order is usually the list's, but SQL does not promise it. */
export async function joinVersions(db: Db, kind: Kind, page: ListPage): Promise<string> {
  return String((await statementsOf(kind).joined(db, page)).rows[0]?.joined ?? "");
}
