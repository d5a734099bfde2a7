import type { Kind, RecordOf } from "@ysr/rules";
import { findRecord } from "../../database/records";
import type { ChangeRow, Db } from "../../database/tables";
import { idTaken, notFound, type Refusal, stale } from "../../errors";
import type { Parts } from "../../parts";
import { enforcePlan } from "../plan-limits";
import type { TeamWrite } from "../team-write";
import { type TeamCaller, writeAsMember } from "../write-path";
import { behaviours } from "./behaviours";
import { type Input, readDraft } from "./draft";
import { NewId } from "./new-id";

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

export function createRecord<K extends Kind>(
  parts: Parts,
  caller: TeamCaller,
  kind: K,
  input: Input,
): Written<K> {
  const { parent, complete, settle } = behaviours[kind];
  const newId = new NewId(input.id);
  const id = newId.value;
  return writeRecord(parts, caller, kind, id, async (write) => {
    const holder = await newId.findHolder(write.trx, caller.teamId);
    const draft = readDraft(kind, (await complete?.(write, input, undefined)) ?? input);
    const parentId: unknown = parent && Reflect.get(draft.readable, parent.field);
    if (parent && typeof parentId === "string")
      await requireRecord(write.trx, parent.kind, caller.teamId, parentId);
    await enforcePlan(write, kind, id, draft.readable);
    const fields = draft.requireValid();
    newId.requireReadable();
    const settled = (await settle?.(write, { id, fields, before: undefined, input })) ?? fields;
    if (holder) throw await takenBy(write, kind, holder);
    return write.insert(kind, id, settled);
  });
}

export function editRecord<K extends Kind>(
  parts: Parts,
  caller: TeamCaller,
  kind: K,
  id: string,
  input: Input,
): Written<K> {
  const { parent, complete, settle } = behaviours[kind];
  return writeRecord(parts, caller, kind, id, async (write) => {
    const before = await requireRecord(write.trx, kind, caller.teamId, id);
    const changes = (await complete?.(write, input, before)) ?? input;
    const fixedParent = parent && { [parent.field]: Reflect.get(before, parent.field) };
    const draft = readDraft(kind, { ...before, ...changes, ...fixedParent });
    await enforcePlan(write, kind, id, draft.readable, before);
    const fields = draft.requireValid();
    const settled = (await settle?.(write, { id, fields, before, input })) ?? fields;
    if (input.updatedAt !== before.updatedAt) throw stale(before);
    return write.update(kind, before, settled);
  });
}

export function removeRecord<K extends Kind>(
  parts: Parts,
  caller: TeamCaller,
  kind: K,
  id: string,
): Written<K> {
  return writeRecord(parts, caller, kind, id, async (write) => {
    const record = await requireRecord(write.trx, kind, caller.teamId, id);
    const kept = await behaviours[kind].release?.(write, record);
    if (kept) return kept;
    await write.delete(kind, id);
    return undefined;
  });
}
