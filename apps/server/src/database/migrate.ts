import { DEFAULT_MIGRATION_TABLE, type Migration, Migrator } from "kysely/migration";
import * as accounts from "./migrations/20270106070000-accounts";
import * as teams from "./migrations/20270106070100-teams";
import * as records from "./migrations/20270106070200-records";
import * as purchases from "./migrations/20270106092500-purchases";
import * as uploads from "./migrations/20270106103500-uploads";
import * as sandboxPurchases from "./migrations/20270110054936-sandbox-purchases";
import type { Db } from "./tables";

/** Listed here, not read from the folder, so that the server can be bundled into one file. */
const migrations: Record<string, Migration> = {
  "20270106070000-accounts": accounts,
  "20270106070100-teams": teams,
  "20270106070200-records": records,
  "20270106092500-purchases": purchases,
  "20270106103500-uploads": uploads,
  "20270110054936-sandbox-purchases": sandboxPurchases,
};

async function isNewerThanServer(db: Db): Promise<boolean> {
  const applied = await db
    .withTables<{ [DEFAULT_MIGRATION_TABLE]: { name: string } }>()
    .selectFrom(DEFAULT_MIGRATION_TABLE)
    .select("name")
    .execute();
  return applied.some(({ name }) => !Object.hasOwn(migrations, name));
}

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  if (!(await isNewerThanServer(db).catch(() => false))) throw error;
  throw new Error("This database was written by a newer version of Youth Soccer Record. Update the server.");
}
