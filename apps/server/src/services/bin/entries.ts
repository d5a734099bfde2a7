import {
  type BinEntry,
  dayMs,
  daysInBin,
  fillDefaults,
  isOfKind,
  type Kind,
  type KindedRecord,
  kindNames,
  kinds,
  parentOfRecord,
  type RecordOf,
} from "@ysr/rules";
import { inGroups } from "../../database/record-writes";
import { findRecord, type Paging } from "../../database/records";
import type { BinEntryRow, Db } from "../../database/tables";
import type { Parts } from "../../parts";
import type { TeamWrite } from "../team-write";

// A deleted record is moved out of its own table, so no list, count or limit has to leave it out.

const mostListed = 1000;
const listedKinds = kindNames.filter((kind) => !kinds[kind].isUnlistedInBin);

/** Entries from before this time are past their days, whether or not they have been erased yet. */
export function oldestKept(now: number): string {
  return new Date(now - daysInBin * dayMs).toISOString();
}

function nameOf<K extends Kind>(kind: K, record: RecordOf<K>): string | null {
  return kinds[kind].nameOf?.(record) ?? null;
}

/** Keeps a copy of a record that is being deleted, and of those `under` it. */
export async function putInBin(
  { trx, team, userId, now, revision }: TeamWrite,
  { kind, record }: KindedRecord,
  under: readonly KindedRecord[],
  usedBy: readonly string[],
): Promise<void> {
  const parent = parentOfRecord(kind, record);
  const over = parent && (await findRecord(trx, parent.kind, team.id, parent.id));
  const dated: KindedRecord = parent && over ? { kind: parent.kind, record: over } : { kind, record };
  await trx
    .insertInto("binEntries")
    .values({
      id: record.id,
      teamId: team.id,
      kind,
      name: nameOf(kind, record),
      startsAt: isOfKind("match", dated) ? dated.record.startsAt : null,
      parentId: parent?.id ?? null,
      parentName: parent && over ? nameOf(parent.kind, over) : null,
      usedBy: JSON.stringify(usedBy),
      deletedBy: userId,
      deletedAt: new Date(now).toISOString(),
      revision,
    })
    .execute();
  const rows = [{ kind, record }, ...under].map((one) => ({
    id: one.record.id,
    teamId: team.id,
    entryId: record.id,
    kind: one.kind,
    record: JSON.stringify(one.record),
    storagePath: isOfKind("photo", one) ? one.record.storagePath : null,
  }));
  for (const group of inGroups(rows)) await trx.insertInto("binRecords").values(group).execute();
}

export function findEntry({ trx, team, now }: TeamWrite, id: string): Promise<BinEntryRow | undefined> {
  return trx
    .selectFrom("binEntries")
    .selectAll()
    .where("id", "=", id)
    .where("teamId", "=", team.id)
    .where("deletedAt", ">", oldestKept(now))
    .executeTakeFirst();
}

/** Removes an entry and answers its records, with the fields that were added while they lay there. */
export async function takeFromBin({ trx }: TeamWrite, id: string): Promise<KindedRecord[]> {
  const rows = await trx.selectFrom("binRecords").selectAll().where("entryId", "=", id).execute();
  await trx.deleteFrom("binEntries").where("id", "=", id).execute();
  return rows.map(({ kind, record }) => ({
    kind,
    record: fillDefaults(kind, JSON.parse(record) as RecordOf<Kind>),
  }));
}

/** Fills an empty field of those of these records that are in the bin. */
export async function fillInBin(db: Db, ids: string[], field: string, value: string): Promise<void> {
  const rows = await db.selectFrom("binRecords").select(["id", "record"]).where("id", "in", ids).execute();
  for (const { id, record } of rows) {
    const fields = JSON.parse(record) as Record<string, unknown>;
    const filled = JSON.stringify({ ...fields, [field]: fields[field] ?? value });
    await db.updateTable("binRecords").set({ record: filled }).where("id", "=", id).execute();
  }
}

/** Whether a record in the bin points to this one, and would bring it back if it were restored. */
export async function isNeededInBin({ trx, team }: TeamWrite, id: string): Promise<boolean> {
  const naming = trx
    .selectFrom("binRecords")
    .select("id")
    .where("teamId", "=", team.id)
    .where("record", "like", `%${id}%`);
  return (await naming.limit(1).executeTakeFirst()) !== undefined;
}

export async function isFileInBin(db: Db, storagePath: string): Promise<boolean> {
  const found = db.selectFrom("binRecords").select("id").where("storagePath", "=", storagePath);
  return (await found.executeTakeFirst()) !== undefined;
}

export function listBin(
  { db, clock }: Parts,
  teamId: string,
  { id, limit = mostListed, offset = 0 }: Paging & { id?: string | undefined },
): Promise<BinEntry[]> {
  const all = db
    .selectFrom("binEntries")
    .select(["id", "kind", "deletedBy", "deletedAt", "name", "parentId", "parentName", "startsAt"])
    .where("teamId", "=", teamId)
    .where("deletedAt", ">", oldestKept(clock()));
  return (id === undefined ? all.where("kind", "in", listedKinds) : all.where("id", "=", id))
    .orderBy("deletedAt", "desc")
    .orderBy("revision", "desc")
    .limit(Math.min(limit, mostListed))
    .offset(offset)
    .execute();
}
