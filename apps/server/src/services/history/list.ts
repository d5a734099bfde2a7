import type { HistoryEntry, Match } from "@ysr/rules";
import type { Db } from "../../database/tables";
import { historyTables } from "./tables";

const mostListed = 500;
/** The largest value of an integer column on PostgreSQL. */
const lastRevision = 2 ** 31 - 1;

/** Newest first, from just below the revision `before`. Of a record that is deleted, only its deletion is told. */
export async function listHistory(
  db: Db,
  { id, teamId }: Match,
  { before, limit = mostListed }: { before?: number | undefined; limit?: number | undefined },
): Promise<HistoryEntry[]> {
  const most = Math.min(limit, mostListed);
  const pages = historyTables.map((table) =>
    db
      .selectFrom(`${table} as entry` as "history as entry")
      .innerJoin("changes", "changes.id", "entry.recordId")
      .leftJoin("users", (join) => join.onRef("users.id", "=", "changedBy").on("users.deletedAt", "is", null))
      .select(["entry.revision", "entry.kind", "recordId", "action", "users.id as changedBy", "changedAt"])
      .select(["before", "after"])
      .where("entry.teamId", "=", teamId)
      .where("matchId", "=", id)
      .where("entry.revision", "<", Math.min(before ?? Infinity, lastRevision))
      .where((row) => row("changes.deleted", "=", 0).or("action", "=", "delete"))
      .orderBy("entry.revision", "desc")
      .limit(most)
      .execute(),
  );
  return (await Promise.all(pages))
    .flat()
    .sort((a, b) => b.revision - a.revision)
    .slice(0, most)
    .map((row) => ({
      ...row,
      before: JSON.parse(row.before) as object,
      after: JSON.parse(row.after) as object,
    }));
}
