import {
  type ConfirmedCuts,
  fieldNames,
  pickFields,
  type Fields,
  type Kind,
  type KindedRecord,
  kinds,
  parentOfRecord,
  type PlanLimit,
  type Problem,
  type WriteAction,
} from "@ysr/rules";

/** A resized photo that waits in `PhotoFiles`. */
export interface PhotoFile {
  name: string;
  width: number;
  height: number;
}

/** Someone else's edit that came between what the user saw and their save. */
export interface Notice<K extends Kind = Kind> {
  kind: K;
  recordId: string;
  by: string | null;
  at: string;
  seen: Fields[K];
  theirs: Fields[K];
  /** The fields that the other person changed. */
  changed: string[];
  /** Those among them that the user's save then replaced. */
  replaced: string[];
}

/** Fixed before a write first leaves and kept until a 409, so that every repeat is the same request. */
export interface Attempt {
  /** Null while the record is not known to exist. */
  basedOn: string | null;
  /** The write's changes merged into that version, where that alters them. */
  changes?: object;
  /** In a deletion, the versions of the records under it. */
  versionsUnder?: Record<string, string>;
  notice: Notice | null;
}

export interface Refusal {
  /** The server's error code: `not_found` when the record or its parent was deleted. */
  code: string;
  message: string;
  problems: Record<string, Problem>;
  limit: PlanLimit | null;
  /** The deleted record that caused it. The write is sent again if that is restored. */
  missing?: { kind: Kind; id: string } | undefined;
}

/** One queued save, deletion or undoing of a deletion. */
export interface Write<K extends Kind = Kind> {
  /** Also its Idempotency-Key. */
  id: string;
  position: number;
  /** Shared by the writes of one save of several records, which reach the server in one transaction. */
  save?: string;
  queuedAt: string;
  kind: K;
  recordId: string;
  action: WriteAction;
  /** The record as the user saw it, and its `updatedAt` if the server had issued one. */
  seen: Fields[K];
  seenVersion: string | null;
  changes: Partial<Fields[K]>;
  /** The match that the record is under, from which a new one can be made if someone deletes it meanwhile. */
  match?: Fields["match"];
  confirmedCuts?: ConfirmedCuts;
  file?: PhotoFile;
  /** In a deletion and its undoing: the record and those under it, as the user saw them. */
  contents?: KindedRecord[] | undefined;
  /** How long a deletion waits, with all behind it, because it will discard something that only this device has. */
  heldMs?: number | undefined;
  /** Puts back a record that a restore lost. It is nobody's edit, and gives way to one that the server has. */
  isCopy?: boolean;
  attempt?: Attempt;
  refusal?: Refusal;
}

/** A write before it is given its key and its place in the queue. */
export type Essentials<K extends Kind> = Omit<Write<K>, "id" | "position" | "queuedAt">;

export function writableFields<K extends Kind>(kind: K, record: Fields[K]): Fields[K] {
  return pickFields(record, fieldNames(kind)) as Fields[K];
}

export function creationOf<K extends Kind>(kind: K, recordId: string, fields: Fields[K]): Essentials<K> {
  return { kind, recordId, action: "create", seen: fields, seenVersion: null, changes: fields };
}

export function isTo<K extends Kind>(kind: K, write: Write): write is Write<K> {
  return write.kind === kind;
}

export function isSave({ action }: Pick<Write, "action">): boolean {
  return action === "create" || action === "edit";
}

/** The record as the user left it. */
export function fieldsAfter<K extends Kind>(write: Write<K>): Fields[K] {
  return { ...write.seen, ...write.changes };
}

export function changesToSend(write: Write): object {
  return write.attempt?.changes ?? write.changes;
}

export function parentOf<K extends Kind>(write: Write<K>): string | null {
  return parentOfRecord(write.kind, write.seen)?.id ?? null;
}

/** The records that must reach the server before this write can. */
export function needsOf<K extends Kind>(write: Write<K>): (string | null)[] {
  if (!isSave(write)) return [];
  return [parentOf(write), ...(kinds[write.kind].needs?.(fieldsAfter(write)) ?? [])];
}

/** Whether the write is to this record or to something under it. */
export function isWithin(write: Write, recordId: string): boolean {
  return write.recordId === recordId || parentOf(write) === recordId;
}

/** The write as it was before any try to send it. */
export function untried({ attempt: _attempt, refusal: _refusal, ...write }: Write): Write {
  return write;
}
