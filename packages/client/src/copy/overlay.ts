import type { Kind, RecordOf } from "@ysr/rules";
import { fieldsAfter, type Write } from "../queue/write";

export interface Author {
  teamId: string;
  userId: string;
}

/** The `updatedAt` of a record that the server has not seen. */
export const unsentVersion = "";

function unsentRecord<K extends Kind>(write: Write<K>, { teamId, userId }: Author): RecordOf<K> {
  const stored = {
    id: write.recordId,
    teamId,
    createdAt: write.queuedAt,
    updatedAt: unsentVersion,
    updatedBy: userId,
  };
  const issued = write.file
    ? { storagePath: "", width: write.file.width, height: write.file.height, sortOrder: write.position }
    : { createdBy: userId };
  return { ...fieldsAfter(write), ...stored, ...issued } as RecordOf<K>;
}

/** What the record will be once these writes are through. */
export function layOver<K extends Kind>(
  confirmed: RecordOf<K> | undefined,
  writes: readonly Write<K>[],
  author: Author,
): RecordOf<K> | undefined {
  let record = confirmed;
  for (const write of writes) {
    if (write.action === "delete") record = write.refusal ? record : undefined;
    else if (record) record = { ...record, ...write.changes };
    else if (write.action === "create") record = unsentRecord(write, author);
  }
  return record;
}
