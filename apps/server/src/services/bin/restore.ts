import { groupBy, isOfKind, type Kind, type KindedRecord, kindNames, kinds, type RecordOf } from "@ysr/rules";
import { inGroups } from "../../database/record-writes";
import { findRecord, listRecords } from "../../database/records";
import type { BinEntryRow } from "../../database/tables";
import { notFound } from "../../errors";
import type { Parts } from "../../parts";
import { enforcePlan } from "../plan-limits";
import type { Behaviour } from "../records/behaviour";
import { behaviours } from "../records/by-kind";
import { requireFitAmongOthers, requireRoomInTeam } from "../records/siblings";
import { applyEdit, applyRemoval } from "../records/write";
import type { TeamWrite } from "../team-write";
import { type TeamCaller, writeAsMember } from "../write-path";
import { findEntry, takeFromBin } from "./entries";

function behaviourOf<K extends Kind>(kind: K): Behaviour<K> {
  return behaviours[kind] ?? {};
}

function needsOf<K extends Kind>({ kind, record }: KindedRecord<K>): string[] {
  return (kinds[kind].needs?.(record) ?? []).filter((id) => id !== null);
}

/** Brings back from the bin what these records point to. Answers the ids that stay deleted. */
async function restoreNeeds(write: TeamWrite, records: readonly KindedRecord[]): Promise<Set<string>> {
  const wanted = new Set(
    records.filter(({ kind, record }) => !behaviourOf(kind).isBlank?.(record)).flatMap(needsOf),
  );
  const gone = new Set<string>();
  await write.storeChanges();
  for (const ids of inGroups([...new Set(records.flatMap(needsOf))])) {
    const deleted = write.trx
      .selectFrom("changes")
      .select("id")
      .where("id", "in", ids)
      .where("deleted", "=", 1);
    for (const { id } of await deleted.execute()) {
      const entry = wanted.has(id) && (await findEntry(write, id));
      if (entry) await restoreEntry(write, entry, behaviourOf(entry.kind).setAside?.(true));
      else gone.add(id);
    }
  }
  return gone;
}

/** The record with no mention of what is gone, or nothing if it makes no sense without that. */
function without(gone: ReadonlySet<string>, one: KindedRecord): KindedRecord[] {
  if (!needsOf(one).some((id) => gone.has(id))) return [one];
  const isGone = (value: unknown): boolean => typeof value === "string" && gone.has(value);
  const cleared = JSON.stringify(one.record, (_name, value: unknown) => {
    if (Array.isArray(value)) return value.filter((item) => !isGone(item));
    return isGone(value) ? null : value;
  });
  const record = JSON.parse(cleared) as RecordOf<Kind>;
  return kinds[one.kind].schema.safeParse(record).success ? [{ kind: one.kind, record }] : [];
}

/** An account may have been deleted while its records lay in the bin. */
async function withLivingAuthor({ trx }: TeamWrite, one: KindedRecord): Promise<KindedRecord> {
  if (!isOfKind("match", one) || one.record.createdBy === null) return one;
  const { kind, record } = one;
  const author = await trx
    .selectFrom("users")
    .select("id")
    .where("id", "=", record.createdBy)
    .executeTakeFirst();
  return author ? one : { kind, record: { ...record, createdBy: null } };
}

/** Only the entry's own record must fit the plan. What is under it comes back as it was, like all paid data. */
async function makeRoom(write: TeamWrite, one: KindedRecord): Promise<void> {
  const { kind, record } = one;
  await enforcePlan(write, kind, record.id, record);
  await requireRoomInTeam(write.trx, kind, write.team.id, record.id);
  await requireFitAmongOthers(write.trx, kind, record.id, record);
  // A player has one face photo.
  if (isOfKind("photo", one) && one.record.playerId) {
    for (const photo of await listRecords(write.trx, "photo", { playerId: one.record.playerId }))
      await applyRemoval(write, "photo", photo);
  }
}

async function restoreEntry(write: TeamWrite, entry: BinEntryRow, changes: object = {}): Promise<void> {
  const parent = entry.parentId && (await findEntry(write, entry.parentId));
  if (parent) await restoreEntry(write, parent);

  const taken = await takeFromBin(write, entry.id);
  const records: KindedRecord[] = [];
  for (const one of taken) {
    const isOwn = one.record.id === entry.id;
    if (isOwn) await makeRoom(write, { kind: one.kind, record: Object.assign(one.record, changes) });
    records.push(await withLivingAuthor(write, one));
  }
  const gone = await restoreNeeds(write, records);
  const byKind = groupBy(
    records.flatMap((one) => without(gone, one)),
    (one) => one.kind,
  );
  for (const kind of kindNames) {
    await write.putBack(
      kind,
      (byKind.get(kind) ?? []).map((one) => one.record),
    );
  }
  for (const ids of inGroups(JSON.parse(entry.usedBy) as string[]))
    await behaviourOf(entry.kind).rejoin?.(write, entry.id, ids);
}

/** Undoes a deletion, whatever became of it: the record may be in the bin, set aside, or back already. */
export async function applyRestore<K extends Kind>(write: TeamWrite, kind: K, id: string): Promise<void> {
  const current = await findRecord(write.trx, kind, write.team.id, id);
  if (current) {
    const changes = Object.entries(behaviourOf(kind).setAside?.(false) ?? {});
    const isAside = changes.some(([name, value]) => Reflect.get(current, name) !== value);
    if (isAside) await applyEdit(write, kind, current, Object.fromEntries(changes));
    return;
  }
  const entry = await findEntry(write, id);
  if (entry?.kind !== kind) throw notFound();
  await restoreEntry(write, entry);
}

/** Answers the record as it now stands. */
export function restoreFromBin(parts: Parts, caller: TeamCaller, id: string): Promise<object | undefined> {
  async function current({ trx }: TeamWrite): Promise<object | undefined> {
    const known = await trx.selectFrom("changes").select("kind").where("id", "=", id).executeTakeFirst();
    return known && known.kind !== "team" ? findRecord(trx, known.kind, caller.teamId, id) : undefined;
  }
  return writeAsMember(parts, caller, {
    async apply(write) {
      const entry = await findEntry(write, id);
      if (!entry) throw notFound();
      await restoreEntry(write, entry);
      return current(write);
    },
    repeat: current,
  });
}
