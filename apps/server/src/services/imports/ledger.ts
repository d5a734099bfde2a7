// What each import did, kept so that it can be undone.
import { dayMs, type Kind } from "@ysr/rules";
import { importLimits, type ImportSummary } from "@ysr/rules/import/contract";
import type { Db, ImportRow } from "../../database/tables";
import { refusal } from "../../errors";
import type { TeamWrite } from "../team-write";

/** One record that an import saved. */
export interface Entry {
  kind: Kind;
  id: string;
  /** Its `updatedAt` as the import left it. */
  version: string;
  parentId?: string | undefined;
  /** For a record that was filled in, what those fields held. */
  before?: object;
}

/** Each step renews it. An import that has been silent for longer has died with its server. */
const leaseMs = 60_000;

const importRunning = (): Error =>
  refusal(409, "import_running", "Another import of this team is still running");

export function oldestUndoable(now: number): string {
  return new Date(now - importLimits.undoDays * dayMs).toISOString();
}

export function summaryOf({
  id,
  fileName,
  createdAt,
  createdBy,
  state,
  added,
  filled,
  percent,
  kept,
}: ImportRow): ImportSummary {
  return {
    id,
    fileName,
    createdAt,
    createdBy,
    state,
    added: JSON.parse(added),
    filled,
    percent,
    kept: JSON.parse(kept),
  };
}

export function findImport(db: Db, teamId: string, id: string): Promise<ImportRow | undefined> {
  return db
    .selectFrom("imports")
    .selectAll()
    .where("teamId", "=", teamId)
    .where("id", "=", id)
    .executeTakeFirst();
}

/** Those that are running or can be undone, newest first. */
export async function listImports(db: Db, teamId: string, now: number): Promise<ImportSummary[]> {
  const rows = await db
    .selectFrom("imports")
    .selectAll()
    .where("teamId", "=", teamId)
    .where("state", "!=", "undone")
    .where("createdAt", ">", oldestUndoable(now))
    .orderBy("createdAt", "desc")
    .limit(100)
    .execute();
  return rows.map(summaryOf);
}

/** A team's imports and undos run one at a time, or two copies of a file would each find its matches new. */
export async function requireNoneRunning({ trx, team, now }: TeamWrite): Promise<void> {
  const running = await trx
    .selectFrom("imports")
    .select("id")
    .where("teamId", "=", team.id)
    .where("busyUntil", ">", new Date(now).toISOString())
    .executeTakeFirst();
  if (running) throw importRunning();
}

export function leaseFrom(now: number): string {
  return new Date(now + leaseMs).toISOString();
}

/** Fails if the import has left the state `from`, as when it stalled and was taken back meanwhile. */
export async function advance(
  { trx, now }: TeamWrite,
  id: string,
  from: ImportRow["state"],
  changes: Partial<ImportRow>,
): Promise<ImportRow> {
  const row = await trx
    .updateTable("imports")
    .set({ busyUntil: leaseFrom(now), ...changes })
    .where("id", "=", id)
    .where("state", "=", from)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw importRunning();
  return row;
}
