import { groupBy, kinds, mergeEdit } from "@ysr/rules";
import { deletionOver, heldForMs } from "./deletion";
import type { QueueChange } from "./queue";
import { fieldsAfter, isSave, parentOf, untried, type Write } from "./write";

function corrects(later: Write, refused: Write): boolean {
  if (later.recordId !== refused.recordId || !isSave(later) || later.attempt) return false;
  return refused.action === "create" || Object.keys(later.changes).some((name) => name in refused.changes);
}

/** Takes the later write's key, because a stray repeat of the refused one must not pass for both. */
function merge(refused: Write, later: Write): Write {
  const changes = { ...refused.changes, ...later.changes };
  if (refused.action === "create") return { ...untried(refused), id: later.id, changes, isCopy: false };
  const firstSeen = Object.fromEntries(
    Object.entries(refused.seen).filter(([name]) => name in refused.changes),
  );
  // A row merges period by period, so only the periods that the refused write set go back to how they first were.
  const takenBack: object = kinds[refused.kind].row
    ? mergeEdit(refused.kind, { seen: fieldsAfter(refused), changes: firstSeen }, later.seen)
    : firstSeen;
  return {
    ...untried(later),
    seen: { ...later.seen, ...takenBack },
    // The refused values covered whatever a teammate has saved in those fields since, so the user has not seen it.
    seenVersion: refused.seenVersion,
    changes,
    confirmedCuts: later.confirmedCuts ?? refused.confirmedCuts,
  };
}

/**
 * One step of tidying, if any is due. A refused write or an upload is dropped when the user has since deleted its
 * record; the deletion is still sent, in case a try got through. A refused write joins the edit that corrects it.
 */
export function nextTidying(writes: readonly Write[]): QueueChange | undefined {
  const byRecord = groupBy(writes, (write) => write.recordId);
  const passed = new Set<Write>();
  const stillToCome = (recordId: string | null): Write[] =>
    byRecord.get(recordId ?? "")?.filter((write) => !passed.has(write)) ?? [];
  for (const write of writes) {
    passed.add(write);
    if (!write.refusal && !write.file) continue;
    const later = stillToCome(write.recordId);
    const deletion = deletionOver(write, [...later, ...stillToCome(parentOf(write))]);
    if (deletion && heldForMs(deletion) > 0) continue;
    const isUndone = write.action === "delete" && later.some(({ action }) => action === "restore");
    if (deletion || isUndone) return { remove: [write] };
    const correction = write.refusal && later.find((candidate) => corrects(candidate, write));
    if (correction) return { remove: [write, correction], add: [merge(write, correction)] };
  }
  return undefined;
}

/** Whether an upload has left the queue, or its photo has been deleted. */
export function isWithdrawn(upload: Write, writes: readonly Write[]): boolean {
  const place = writes.findIndex(({ id }) => id === upload.id);
  return place < 0 || deletionOver(upload, writes.slice(place)) !== undefined;
}
