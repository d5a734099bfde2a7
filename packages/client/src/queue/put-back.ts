import { kindNames, kinds } from "@ysr/rules";
import type { LocalCopy } from "../copy/local-copy";
import type { Queue } from "./queue";
import { creationOf, writableFields, type Write } from "./write";

/**
 * For a team that a restore lost: queues every confirmed record as a new one, ahead of the edits that wait.
 * A photo is left out, as the device has no file to send.
 */
export async function queueCopy(queue: Queue, copy: LocalCopy, newId: () => string): Promise<void> {
  await copy.whenRead();
  const queued = new Set(
    queue.writes.filter(({ action }) => action === "create").map((write) => write.recordId),
  );
  const queuedAt = new Date().toISOString();
  const add: Write[] = [];
  for (const kind of kindNames.filter((name) => !kinds[name].isUpload)) {
    for (const [recordId, record] of copy.table(kind).confirmed) {
      if (queued.has(recordId)) continue;
      add.push({
        id: newId(),
        position: add.length,
        queuedAt,
        ...creationOf(kind, recordId, writableFields(kind, record)),
        isCopy: true,
        // The server has none of the versions that this copy knows.
        attempt: { basedOn: null, notice: null },
      });
    }
  }
  await queue.change({ add });
}
