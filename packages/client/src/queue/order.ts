import { inputLimits } from "@ysr/rules";
import { deletionOver, heldForMs } from "./deletion";
import { changesToSend, needsOf, type Write } from "./write";

/** Uploads go their own way, so that a slow photo never holds up a score. */
export type Lane = "records" | "uploads";

/** The writes that nothing holds up, in order. A refused write holds up only those that need its record. */
function* unheld(writes: readonly Write[]): Generator<Write> {
  const uncreated = new Set(
    writes.filter(({ action }) => action === "create").map((write) => write.recordId),
  );
  const heldRecords = new Set<string>();
  for (const write of writes) {
    if (heldForMs(write) > 0) return;
    if (write.refusal && write.action === "restore") {
      heldRecords.add(write.recordId);
      uncreated.add(write.recordId);
    }
    if (write.refusal) continue;
    if (heldRecords.has(write.recordId) || needsOf(write).some((id) => id !== null && uncreated.has(id))) {
      heldRecords.add(write.recordId);
      continue;
    }
    uncreated.delete(write.recordId);
    yield write;
  }
}

/** An upload never overtakes an earlier write, which may be the deletion that makes room for it. */
export function nextUpload(writes: readonly Write[]): Write[] {
  for (const write of unheld(writes)) {
    if (!write.file) break;
    if (!deletionOver(write, writes.slice(writes.indexOf(write)))) return [write];
  }
  return [];
}

/** Generous: a character takes at most three bytes, and the keys and ids round it fewer than 300. A version takes 120. */
function bytesOf(write: Write): number {
  const versions = 120 * (write.contents?.length ?? 0);
  return 300 + versions + 3 * JSON.stringify([changesToSend(write), write.confirmedCuts]).length;
}

/** The writes for one request. Those of one save stay together, unless they alone are more than a request holds. */
export function nextBatch(writes: readonly Write[]): Write[] {
  const batch: Write[] = [];
  const tried = new Set<string>();
  let bytes = 0;
  for (const write of unheld(writes)) {
    if (write.file) continue;
    bytes += bytesOf(write);
    const isFull = batch.length === inputLimits.writesPerRequest || bytes > inputLimits.jsonBytes;
    // The earlier write may have arrived already, so what others did since is known only once it has settled.
    const mustWait = !write.attempt && tried.has(write.recordId);
    if (batch.length > 0 && (isFull || mustWait)) {
      const whole = batch.filter(({ save }) => save === undefined || save !== write.save);
      return whole.length > 0 ? whole : batch;
    }
    if (write.attempt) tried.add(write.recordId);
    batch.push(write);
    // What follows can be aimed only once the feed shows what came back.
    if (write.action === "restore") break;
  }
  return batch;
}
