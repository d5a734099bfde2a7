import { groupBy } from "@ysr/rules";
import type { QueueChange } from "./queue";
import { isWithin, needsOf, parentOf, untried, type Write } from "./write";

/** Uploads go their own way, so that a slow photo never holds up a score. */
export type Lane = "records" | "uploads";

export function laneOf(write: Write): Lane {
  return write.file ? "uploads" : "records";
}

/** The first write of the lane that nothing holds up. */
export function nextToSend(writes: readonly Write[], lane: Lane): Write | undefined {
  const uncreated = new Set(
    writes.filter((write) => write.action === "create").map((write) => write.recordId),
  );
  const busyRecords = new Set<string>();
  const inOtherLane: Write[] = [];
  for (const write of writes) {
    if (write.refusal) continue;
    const isHeld =
      busyRecords.has(write.recordId) ||
      needsOf(write).some((id) => id !== null && uncreated.has(id)) ||
      (write.action === "delete" && inOtherLane.some((earlier) => isWithin(earlier, write.recordId)));
    if (!isHeld && laneOf(write) === lane) return write;
    if (!isHeld) inOtherLane.push(write);
    busyRecords.add(write.recordId);
  }
  return undefined;
}

function corrects(later: Write, refused: Write): boolean {
  if (later.recordId !== refused.recordId || later.action === "delete" || later.attempt) return false;
  return refused.action === "create" || Object.keys(later.changes).some((name) => name in refused.changes);
}

/** Takes the later write's key, because a stray repeat of the refused one must not pass for both. */
function merge(refused: Write, later: Write): Write {
  const changes = { ...refused.changes, ...later.changes };
  if (refused.action === "create") return { ...untried(refused), id: later.id, changes, isCopy: false };
  const firstSeen = Object.entries(refused.seen).filter(([name]) => name in refused.changes);
  return {
    ...untried(later),
    seen: { ...later.seen, ...Object.fromEntries(firstSeen) },
    changes,
    confirmedCuts: later.confirmedCuts ?? refused.confirmedCuts,
  };
}

/**
 * One step of tidying, if any is due. A refused write goes when the user has since deleted its record, and
 * joins the edit that corrects it. A photo deleted before its upload began never leaves the device.
 */
export function nextTidying(writes: readonly Write[]): QueueChange | undefined {
  const byRecord = groupBy(writes, (write) => write.recordId);
  const passed = new Set<Write>();
  const stillToCome = (recordId: string | null): Write[] =>
    byRecord.get(recordId ?? "")?.filter((write) => !passed.has(write)) ?? [];
  for (const write of writes) {
    passed.add(write);
    if (!write.refusal && !(write.file && !write.attempt)) continue;
    const later = stillToCome(write.recordId);
    if ([...later, ...stillToCome(parentOf(write))].some(({ action }) => action === "delete")) {
      return { remove: [write] };
    }
    const correction = write.refusal && later.find((candidate) => corrects(candidate, write));
    if (correction) return { remove: [write, correction], add: [merge(write, correction)] };
  }
  return undefined;
}
