import type { Fields, Kind } from "@ysr/rules";
import { fieldsAfter, type PhotoFile, type Write } from "./write";

interface Salvaged {
  kind: Kind;
  fields: Fields[Kind];
  file?: PhotoFile;
}

/** A deleted match and the records under it, as the writes that came too late would have left them. */
export function salvage(unsent: readonly Write[], matchId: string): Salvaged[] {
  const records = new Map<string, Salvaged>();
  for (const write of unsent) {
    const { kind, recordId, match, file } = write;
    if (match && !records.has(matchId)) records.set(matchId, { kind: "match", fields: match });
    const seen = records.get(recordId)?.fields ?? write.seen;
    if (write.action === "delete") records.delete(recordId);
    else records.set(recordId, { kind, fields: fieldsAfter({ ...write, seen }), file });
  }
  return [...records.values()];
}
