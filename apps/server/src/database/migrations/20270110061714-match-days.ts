import type { Kysely } from "kysely";
import { allowOneOf } from "../checks";
import { between, optionalOneOf, requiredBetween } from "../columns";

const statuses = ["postponed", "cancelled", "walkoverWin", "walkoverLoss"];

export async function up(db: Kysely<unknown>): Promise<void> {
  await allowOneOf(db, "matches", "format", ["halves", "single", "thirds", "quarters"]);
  // SQLite adds one column in a statement.
  const matches = db.schema.alterTable("matches");
  const additions = [
    matches.addColumn("hasTime", "integer", (column) =>
      requiredBetween("hasTime", 0, 1)(column.defaultTo(1)),
    ),
    matches.addColumn("competition", "text"),
    matches.addColumn("round", "text"),
    matches.addColumn("placing", "text"),
    matches.addColumn("homeOrAway", "text", optionalOneOf("homeOrAway", ["home", "away"])),
    matches.addColumn("status", "text", optionalOneOf("status", statuses)),
    matches.addColumn("etMinutes", "integer", between("etMinutes", 1, 30)),
  ];
  for (const addition of additions) await addition.execute();
}
