import { sql } from "kysely";
import { DEFAULT_MIGRATION_TABLE, type Migration, Migrator } from "kysely/migration";
import * as accounts from "./migrations/20270106070000-accounts";
import * as teams from "./migrations/20270106070100-teams";
import * as records from "./migrations/20270106070200-records";
import * as purchases from "./migrations/20270106092500-purchases";
import * as uploads from "./migrations/20270106103500-uploads";
import * as sandboxPurchases from "./migrations/20270110054936-sandbox-purchases";
import * as erasure from "./migrations/20270110055131-erasure";
import * as deletedAccounts from "./migrations/20270110055225-deleted-accounts";
import * as rewinds from "./migrations/20270110055435-rewinds";
import * as stepwiseDeletion from "./migrations/20270110060442-stepwise-deletion";
import * as expiry from "./migrations/20270110060648-expiry";
import * as viewers from "./migrations/20270110061457-viewers";
import * as matchDays from "./migrations/20270110061714-match-days";
import * as bin from "./migrations/20270110061833-bin";
import * as history from "./migrations/20270110062704-history";
import * as recoveryCodes from "./migrations/20270110062705-recovery-codes";
import * as moments from "./migrations/20270110062753-moments";
import * as imports from "./migrations/20270110064555-imports";
import * as calendars from "./migrations/20270110064921-calendars";
import * as myChildren from "./migrations/20270110065255-my-children";
import * as importers from "./migrations/20270110073800-importers";
import { isSqlite, withoutForeignKeys } from "./rebuild";
import type { Db } from "./tables";

/** Listed here, not read from the folder, so that the server can be bundled into one file. */
export const migrations: Record<string, Migration> = {
  "20270106070000-accounts": accounts,
  "20270106070100-teams": teams,
  "20270106070200-records": records,
  "20270106092500-purchases": purchases,
  "20270106103500-uploads": uploads,
  "20270110054936-sandbox-purchases": sandboxPurchases,
  "20270110055131-erasure": erasure,
  "20270110055225-deleted-accounts": deletedAccounts,
  "20270110055435-rewinds": rewinds,
  "20270110060442-stepwise-deletion": stepwiseDeletion,
  "20270110060648-expiry": expiry,
  "20270110061457-viewers": viewers,
  "20270110061714-match-days": matchDays,
  "20270110061833-bin": bin,
  "20270110062704-history": history,
  "20270110062705-recovery-codes": recoveryCodes,
  "20270110062753-moments": moments,
  "20270110064555-imports": imports,
  "20270110064921-calendars": calendars,
  "20270110065255-my-children": myChildren,
  "20270110073800-importers": importers,
};

async function isNewerThanServer(db: Db): Promise<boolean> {
  const applied = await db
    .withTables<{ [DEFAULT_MIGRATION_TABLE]: { name: string } }>()
    .selectFrom(DEFAULT_MIGRATION_TABLE)
    .select("name")
    .execute();
  return applied.some(({ name }) => !Object.hasOwn(migrations, name));
}

/** Answers whether there was any to run. */
async function runPending(db: Db, all: Record<string, Migration>): Promise<boolean> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => all } });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error) throw error;
  return results.length > 0;
}

/** Foreign keys are off, so that a migration can rebuild a table, and are checked before the commit instead. */
function migrateSqlite(db: Db, all: Record<string, Migration>): Promise<void> {
  return withoutForeignKeys(db, async (trx) => {
    if (!(await runPending(trx, all))) return;
    const [orphan] = (await sql<{ table: string }>`pragma foreign_key_check`.execute(trx)).rows;
    if (orphan)
      throw new Error(`Migrating would leave ${orphan.table} with a broken reference. Nothing was changed.`);
  });
}

/** All or nothing. On SQLite nothing cascades in a migration: one that deletes rows must delete their children. */
export async function migrate(db: Db, all = migrations): Promise<void> {
  try {
    await (isSqlite(db) ? migrateSqlite(db, all) : runPending(db, all));
  } catch (error) {
    if (!(await isNewerThanServer(db).catch(() => false))) throw error;
    throw new Error(
      "This database was written by a newer version of Youth Soccer Record. Update the server.",
    );
  }
}
