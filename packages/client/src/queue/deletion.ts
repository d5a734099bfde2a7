import { changedFields, type Kind, type KindedRecord, kinds, kindsUnder, type RecordOf } from "@ysr/rules";
import type { LocalCopy } from "../copy/local-copy";
import { type Attempt, isWithin, type Write } from "./write";

/** The records under a match or a player, as screens show them. */
export function shownUnder(copy: LocalCopy, kind: Kind, id: string): KindedRecord[] {
  return kindsUnder(kind).flatMap(({ child }) =>
    copy
      .table(child)
      .view()
      .under(id)
      .map((record) => ({ kind: child, record })),
  );
}

/** The record as the server leaves it when a venue or a player that it names is deleted, which is nobody's edit. */
function withoutDeleted<K extends Kind>(copy: LocalCopy, kind: K, record: RecordOf<K>): RecordOf<K> {
  const gone = new Set<unknown>(kinds[kind].needs?.(record).filter((id) => id !== null && !copy.holds(id)));
  return JSON.parse(JSON.stringify(record), (_, value: unknown) =>
    gone.has(value) ? null : value,
  ) as RecordOf<K>;
}

/**
 * Aims a deletion at the versions that the device now knows. Null when those hold something that the deleter
 * did not see. Values are compared, since the deleter's own earlier edits make new versions too.
 */
export function planDeletion(write: Write, copy: LocalCopy): Attempt | null {
  // One that version 0.1.0 queued does not say what was seen.
  if (!write.contents) return { basedOn: null, notice: null };
  const seen = new Map(write.contents.map(({ record }) => [record.id, record]));
  const before = (kind: Kind, recordId: string): RecordOf<Kind> | undefined =>
    copy.recordBefore({ kind, recordId, position: write.position });
  const current = before(write.kind, write.recordId);
  const under = shownUnder(copy, write.kind, write.recordId).flatMap(({ kind, record: { id } }) => {
    const record = before(kind, id);
    return record ? [{ kind, record }] : [];
  });
  const isUnseen = ({ kind, record }: KindedRecord): boolean => {
    const known = seen.get(record.id);
    if (!known) return true;
    const differs = (version: RecordOf<Kind>): boolean => changedFields(kind, version, record).length > 0;
    return differs(known) && differs(withoutDeleted(copy, kind, known));
  };
  if (current && [{ kind: write.kind, record: current }, ...under].some(isUnseen)) return null;
  return {
    basedOn: current?.updatedAt ?? null,
    versionsUnder: Object.fromEntries(under.map(({ record }) => [record.id, record.updatedAt])),
    notice: null,
  };
}

/** Above 0 while the deletion waits for an Undo. A clock that was set back ends the wait. */
export function heldForMs({ heldMs = 0, queuedAt }: Write): number {
  if (heldMs === 0) return 0;
  const waited = Date.now() - Date.parse(queuedAt);
  return waited < 0 ? 0 : Math.max(0, heldMs - waited);
}

/** The deletion of this write's record or of its parent, among later writes, that has not been undone. */
export function deletionOver(write: Write, later: readonly Write[]): Write | undefined {
  return later.find(
    (deletion, index) =>
      deletion.action === "delete" &&
      !deletion.refusal &&
      isWithin(write, deletion.recordId) &&
      !later
        .slice(index)
        .some(({ action, recordId }) => action === "restore" && recordId === deletion.recordId),
  );
}
