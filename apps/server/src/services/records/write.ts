import {
  type Fields,
  type Kind,
  type KindedRecord,
  kindsUnder,
  parentFields,
  parentOfRecord,
  type RecordOf,
} from "@ysr/rules";
import { findRecord, listRecords } from "../../database/records";
import type { ChangeRow, Db } from "../../database/tables";
import { idTaken, notFound, type Refusal, stale } from "../../errors";
import type { Parts } from "../../parts";
import { putInBin } from "../bin/entries";
import { enforcePlan } from "../plan-limits";
import type { TeamWrite } from "../team-write";
import { type TeamCaller, writeAsMember } from "../write-path";
import type { Saving } from "./behaviour";
import { behaviours } from "./by-kind";
import { type Input, readCandidate } from "./candidate";
import { NewId } from "./new-id";
import { requireFitAmongOthers, requireRoomInTeam } from "./siblings";

/** Undefined when the record is gone: after a delete, or in the answer to a repeat. */
type Written<K extends Kind> = Promise<RecordOf<K> | undefined>;

export async function requireRecord<K extends Kind>(
  db: Db,
  kind: K,
  teamId: string,
  id: string,
): Promise<RecordOf<K>> {
  const record = await findRecord(db, kind, teamId, id);
  if (!record) throw notFound();
  return record;
}

/** The 409 for a create whose id is in use. It shows the record only to its own team. */
export async function takenBy({ trx, team }: TeamWrite, kind: Kind, holder: ChangeRow): Promise<Refusal> {
  const current = await findRecord(trx, kind, team.id, holder.id);
  return current ? stale(current) : idTaken();
}

export function writeRecord<K extends Kind>(
  parts: Parts,
  caller: TeamCaller,
  kind: K,
  recordId: string,
  apply: (write: TeamWrite) => Written<K>,
): Written<K> {
  return writeAsMember(parts, caller, {
    recordId,
    apply,
    repeat: ({ trx }, earlierId) => findRecord(trx, kind, caller.teamId, earlierId),
  });
}

// In each write the checks run in the order of their statuses: 404, 402, 400, 409.

/** Checks the record against those under its parent, and lets its kind's behaviour have the last word. */
async function settled<K extends Kind>(write: TeamWrite, kind: K, saving: Saving<K>): Promise<Fields[K]> {
  await requireFitAmongOthers(write.trx, kind, saving.id, saving.fields);
  return (await behaviours[kind]?.settle?.(write, saving)) ?? saving.fields;
}

export async function applyCreate<K extends Kind>(
  write: TeamWrite,
  kind: K,
  newId: NewId,
  input: Input,
): Promise<RecordOf<K>> {
  const { trx, team } = write;
  const id = newId.value;
  const holder = await newId.findHolder(trx, team.id);
  const candidate = readCandidate(
    kind,
    (await behaviours[kind]?.complete?.(write, input, undefined)) ?? input,
  );
  const parent = parentOfRecord(kind, candidate.readable);
  if (parent) await requireRecord(trx, parent.kind, team.id, parent.id);
  await enforcePlan(write, kind, id, candidate.readable);
  const fields = candidate.requireValid();
  newId.requireReadable();
  await requireRoomInTeam(trx, kind, team.id, id);
  const stored = await settled(write, kind, { id, fields, before: undefined, input });
  if (holder) throw await takenBy(write, kind, holder);
  return write.insert(kind, id, stored);
}

/** Whoever calls it checks the version. */
export async function applyEdit<K extends Kind>(
  write: TeamWrite,
  kind: K,
  before: RecordOf<K>,
  input: Input,
): Promise<RecordOf<K>> {
  const { id } = before;
  const changes = (await behaviours[kind]?.complete?.(write, input, before)) ?? input;
  const parent = parentOfRecord(kind, before);
  const candidate = readCandidate(kind, {
    ...before,
    ...changes,
    ...(parent && { [parentFields[parent.kind]]: parent.id }),
  });
  await enforcePlan(write, kind, id, candidate.readable, before);
  return write.update(
    kind,
    before,
    await settled(write, kind, { id, fields: candidate.requireValid(), before, input }),
  );
}

export async function listUnder(db: Db, kind: Kind, id: string): Promise<KindedRecord[]> {
  const under: KindedRecord[] = [];
  for (const { child, field } of kindsUnder(kind))
    for (const record of await listRecords(db, child, { [field]: id })) under.push({ kind: child, record });
  return under;
}

/** Moves the record to the bin with those under it, unless its kind's behaviour keeps it. */
export async function applyRemoval<K extends Kind>(
  write: TeamWrite,
  kind: K,
  record: RecordOf<K>,
): Written<K> {
  const { id } = record;
  const usedBy = (await behaviours[kind]?.usedBy?.(write, id)) ?? [];
  const kept = await behaviours[kind]?.release?.(write, record);
  if (kept) return kept;
  await putInBin(write, { kind, record }, await listUnder(write.trx, kind, id), usedBy);
  for (const { child, field } of kindsUnder(kind)) await write.deleteAll(child, { [field]: id });
  write.history.deleted(kind, record);
  await write.delete(kind, id);
  return undefined;
}

export function createRecord<K extends Kind>(
  parts: Parts,
  caller: TeamCaller,
  kind: K,
  input: Input,
): Written<K> {
  const newId = new NewId(input.id);
  return writeRecord(parts, caller, kind, newId.value, (write) => applyCreate(write, kind, newId, input));
}

export function editRecord<K extends Kind>(
  parts: Parts,
  caller: TeamCaller,
  kind: K,
  id: string,
  input: Input,
): Written<K> {
  return writeRecord(parts, caller, kind, id, async (write) => {
    const before = await requireRecord(write.trx, kind, caller.teamId, id);
    const after = await applyEdit(write, kind, before, input);
    if (input.updatedAt !== before.updatedAt) throw stale(before);
    return after;
  });
}

export function removeRecord<K extends Kind>(
  parts: Parts,
  caller: TeamCaller,
  kind: K,
  id: string,
): Written<K> {
  return writeRecord(parts, caller, kind, id, async (write) =>
    applyRemoval(write, kind, await requireRecord(write.trx, kind, caller.teamId, id)),
  );
}
