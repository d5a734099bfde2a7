import { Database } from "bun:sqlite";
import { lockFolder, markMovedToPostgres, sqlitePath } from "../database/folder";
import { hasAccounts, openDatabase } from "../database/open";
import type { Db, Tables } from "../database/tables";
import { createLog } from "../log";
import type { Settings } from "../settings";
import { requireComplete } from "./backup";

const rowsPerInsert = 500;

/** Each after the tables that it refers to. The type fails when a table is left out. */
const order: Record<keyof Tables, true> = {
  users: true,
  sessions: true,
  accounts: true,
  verifications: true,
  deletedAccounts: true,
  idempotencyKeys: true,
  serverState: true,
  discardedFiles: true,
  teams: true,
  memberships: true,
  myChildren: true,
  removedMembers: true,
  revisionsAtStart: true,
  changes: true,
  purchases: true,
  history: true,
  statHistory: true,
  imports: true,
  importSteps: true,
  binEntries: true,
  binRecords: true,
  venues: true,
  players: true,
  matches: true,
  videos: true,
  photos: true,
  clubHistory: true,
  trainingCentres: true,
  moments: true,
  stats: true,
};

async function copyTable(source: Database, target: Db, table: keyof Tables): Promise<void> {
  const rows: Tables[keyof Tables][] = [];
  const flush = (): Promise<unknown> => target.insertInto(table).values(rows.splice(0)).execute();
  for (const row of source.query<Tables[keyof Tables], []>(`select * from "${table}"`).iterate()) {
    if (rows.push(row) === rowsPerInsert) await flush();
  }
  if (rows.length > 0) await flush();
}

/** All or nothing. The epoch, the revisions and the sessions come along, so devices notice nothing. */
export async function moveToPostgres(settings: Settings): Promise<void> {
  if (!settings.databaseUrl) throw new Error("Set DATABASE_URL to the empty PostgreSQL database.");
  requireComplete(settings.dataDir);
  using _lock = lockFolder(settings.dataDir);
  const log = createLog(settings.logLevel, process.stdout);
  const { db } = await openDatabase(settings, log);
  await db
    .transaction()
    .execute(async (trx) => {
      if (await hasAccounts(trx))
        throw new Error("The PostgreSQL database already has accounts. Nothing was changed.");
      // Opening migrates it, so that both sides have the same columns.
      await (await openDatabase({ ...settings, databaseUrl: undefined }, log)).db.destroy();
      using source = new Database(sqlitePath(settings.dataDir));
      // Holding the write lock keeps another command from changing it halfway.
      source.run("begin immediate");
      await trx.deleteFrom("serverState").execute();
      for (const table of Object.keys(order) as (keyof Tables)[]) await copyTable(source, trx, table);
    })
    .finally(() => db.destroy());
  markMovedToPostgres(settings.dataDir);
  log.info(`Moved. Once the server runs well on PostgreSQL, delete ${sqlitePath(settings.dataDir)}`);
}
