import { type Fields, type Kind, kinds, parentFields, parentOfRecord } from "@ysr/rules";
import { listRecords } from "../../database/records";
import type { Db } from "../../database/tables";
import { invalid } from "../../errors";

/** Throws 400 for a repeated link, or for one record too many under a parent. */
export async function requireFitAmongOthers<K extends Kind>(
  db: Db,
  kind: K,
  id: string,
  fields: Fields[K],
): Promise<void> {
  const { checkAmong } = kinds[kind];
  const parent = parentOfRecord(kind, fields);
  if (!checkAmong || !parent) return;
  const siblings = await listRecords(db, kind, { [parentFields[parent.kind]]: parent.id });
  const found = checkAmong(
    fields,
    siblings.filter((other) => other.id !== id),
  );
  if (found) throw invalid(found);
}
