import type { Fields, Kind } from "@ysr/rules";
import { fieldsAfter, parentOf, type PhotoFile, type Write } from "./write";

interface Salvaged {
  kind: Kind;
  fields: Fields[Kind];
  file?: PhotoFile;
}

/** A deleted record and those under it, as the writes that came too late would have left them. */
export function salvage(unsent: readonly Write[], deletedId: string): Salvaged[] {
  const records = new Map<string, Salvaged>();
  for (const write of unsent) {
    const { kind, recordId, match, file } = write;
    if (match && parentOf(write) === deletedId && !records.has(deletedId))
      records.set(deletedId, { kind: "match", fields: match });
    const seen = records.get(recordId)?.fields ?? write.seen;
    if (write.action === "delete") records.delete(recordId);
    else records.set(recordId, { kind, fields: fieldsAfter({ ...write, seen }), file });
  }
  return [...records.values()];
}
