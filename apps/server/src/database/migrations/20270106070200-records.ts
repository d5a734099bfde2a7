import { type CreateTableBuilder, type Kysely, sql } from "kysely";
import { between, clearedWith, deletedWith, key, oneOf, required, requiredBetween } from "../columns";

const indexes = [
  ["matches", "teamId", "startsAt", "createdAt", "id"],
  ["matches", "venueId"],
  ["venues", "teamId"],
  ["players", "teamId"],
  ["videos", "teamId"],
  ["videos", "matchId"],
  ["photos", "teamId", "matchId"],
  ["photos", "matchId"],
  ["photos", "playerId"],
  ["clubHistory", "teamId"],
  ["clubHistory", "playerId"],
  ["trainingCentres", "teamId"],
  ["trainingCentres", "playerId"],
  ["stats", "teamId"],
  ["stats", "matchId"],
  ["stats", "playerId"],
] as const;

export async function up(db: Kysely<unknown>): Promise<void> {
  const recordTable = (name: string): CreateTableBuilder<string, string> =>
    db.schema
      .createTable(name)
      .addColumn("id", "text", key)
      .addColumn("teamId", "text", deletedWith("teams"))
      .addColumn("createdAt", "text", required)
      .addColumn("updatedAt", "text", required)
      .addColumn("updatedBy", "text", clearedWith("users"));

  await recordTable("venues")
    .addColumn("name", "text", required)
    .addColumn("address", "text", required)
    .addColumn("lat", "double precision", between("lat", -90, 90))
    .addColumn("lng", "double precision", between("lng", -180, 180))
    .addColumn("placeId", "text")
    .execute();

  await recordTable("players")
    .addColumn("name", "text", required)
    .addColumn("number", "integer", between("number", 0, 99))
    .addColumn("position", "text", oneOf("position", ["GK", "DF", "MF", "FW"]))
    .addColumn("archived", "integer", requiredBetween("archived", 0, 1))
    .execute();

  await recordTable("matches")
    .addColumn("createdBy", "text", clearedWith("users"))
    .addColumn("type", "text", oneOf("type", ["official", "subOfficial", "practice"]))
    .addColumn("opponent", "text", required)
    .addColumn("startsAt", "text", required)
    .addColumn("venueId", "text", clearedWith("venues"))
    .addColumn("format", "text", oneOf("format", ["halves", "single"]))
    .addColumn("periodMinutes", "integer", requiredBetween("periodMinutes", 1, 60))
    .addColumn("recordResult", "integer", requiredBetween("recordResult", 0, 1))
    .addColumn("goalsFor", "integer", between("goalsFor", 0, 99))
    .addColumn("goalsAgainst", "integer", between("goalsAgainst", 0, 99))
    .addColumn("hasExtraTime", "integer", requiredBetween("hasExtraTime", 0, 1))
    .addColumn("etFor", "integer", between("etFor", 0, 99))
    .addColumn("etAgainst", "integer", between("etAgainst", 0, 99))
    .addColumn("hasPk", "integer", requiredBetween("hasPk", 0, 1))
    .addColumn("pkFor", "integer", between("pkFor", 0, 99))
    .addColumn("pkAgainst", "integer", between("pkAgainst", 0, 99))
    .addColumn("kicks", "text", required)
    .addColumn("memo", "text", required)
    .execute();

  await recordTable("videos")
    .addColumn("matchId", "text", deletedWith("matches"))
    .addColumn("url", "text", required)
    .addColumn("title", "text")
    .addColumn("memo", "text", required)
    .addColumn("sortOrder", "double precision", required)
    .execute();

  await recordTable("photos")
    .addColumn("matchId", "text", (column) => column.references("matches.id").onDelete("cascade"))
    .addColumn("playerId", "text", (column) => column.references("players.id").onDelete("cascade"))
    .addColumn("storagePath", "text", required)
    .addColumn("width", "integer", required)
    .addColumn("height", "integer", required)
    .addColumn("sortOrder", "integer", required)
    .addCheckConstraint("photosHaveOneParent", sql`("matchId" is null) <> ("playerId" is null)`)
    .execute();
  await db.schema.createTable("discardedFiles").addColumn("path", "text", key).execute();

  await recordTable("clubHistory")
    .addColumn("playerId", "text", deletedWith("players"))
    .addColumn("club", "text", required)
    .addColumn("fromDate", "text", required)
    .addColumn("toDate", "text")
    .execute();

  await recordTable("trainingCentres")
    .addColumn("playerId", "text", deletedWith("players"))
    .addColumn("year", "integer", required)
    .addColumn("level", "text", required)
    .addColumn("note", "text")
    .execute();

  await recordTable("stats")
    .addColumn("matchId", "text", deletedWith("matches"))
    .addColumn("playerId", "text", deletedWith("players"))
    .addColumn("goals", "integer", requiredBetween("goals", 0, 99))
    .addColumn("assists", "integer", requiredBetween("assists", 0, 99))
    .addColumn("blocks", "integer", requiredBetween("blocks", 0, 99))
    .addColumn("periods", "text", required)
    .execute();

  for (const [table, ...columns] of indexes) {
    await db.schema.createIndex(`${table}_${columns[0]}`).on(table).columns(columns).execute();
  }
}
