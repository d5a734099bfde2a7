import { type Kind, kinds, mergeEdit, type RecordOf } from "@ysr/rules";
import { fieldsAfter, isSave, isTo, type Write } from "../queue/write";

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

/** When a match's length changes, the server fits its stats rows to it. */
function refitted<K extends Kind>(kind: K, row: RecordOf<K>, write: Write): RecordOf<K> {
  const changesLength = !write.refusal && ("format" in write.changes || "periodMinutes" in write.changes);
  if (!changesLength || !isTo("match", write)) return row;
  return { ...row, ...kinds[kind].row?.fittedTo(row, write.changes) };
}

/** What the record will be once these writes, to it and to its match, are through. */
export function layOver<K extends Kind>(
  kind: K,
  confirmed: RecordOf<K> | undefined,
  writes: readonly Write[],
  author: Author,
): RecordOf<K> | undefined {
  let record = confirmed;
  let isDeleted = false;
  for (const write of writes) {
    if (!isTo(kind, write)) record &&= refitted(kind, record, write);
    else if (!isSave(write)) isDeleted = write.refusal ? isDeleted : write.action === "delete";
    else if (record) record = { ...record, ...mergeEdit(kind, write, record) };
    else if (write.action === "create") record = unsentRecord(write, author);
  }
  return isDeleted ? undefined : record;
}
