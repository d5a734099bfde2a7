import type { Kysely } from "kysely";

const recordTables = [
  "venues",
  "players",
  "matches",
  "videos",
  "photos",
  "clubHistory",
  "trainingCentres",
  "stats",
];

/** Without an index on each column that names an account, deleting one reads every team's rows. */
const accountColumns = [
  ...recordTables.map((table) => [table, "updatedBy"] as const),
  ["matches", "createdBy"],
  ["teams", "ownerId"],
  ["removedMembers", "userId"],
] as const;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const [table, column] of accountColumns) {
    await db.schema.createIndex(`${table}_${column}`).on(table).column(column).execute();
  }

  for (const table of ["teams", "users"]) {
    await db.schema.alterTable(table).addColumn("deletedAt", "text").execute();
    await db.schema
      .createIndex(`${table}_deletedAt`)
      .on(table)
      .column("deletedAt")
      .where("deletedAt", "is not", null)
      .execute();
  }

  // In the order of the list, so that each page of it is found without sorting the whole.
  await db.schema.dropIndex("stats_teamId").execute();
  await db.schema.createIndex("stats_teamId").on("stats").columns(["teamId", "createdAt", "id"]).execute();
}
