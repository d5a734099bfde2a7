import { type Fields, type Kind, kinds, parentFields, parentOfRecord } from "@ysr/rules";
import { countOthers, listRecords } from "../../database/records";
import type { Db } from "../../database/tables";
import { invalid } from "../../errors";

/** For a record that is added to its team. */
export async function requireRoomInTeam(db: Db, kind: Kind, teamId: string, id: string): Promise<void> {
  const { mostInTeam } = kinds[kind];
  if (mostInTeam && (await countOthers(db, kind, { teamId }, id)) >= mostInTeam.count)
    throw invalid({ [mostInTeam.field]: mostInTeam.problem });
}

/** Throws 400 for a repeated link, or for one record too many under a parent. */
export async function requireFitAmongOthers<K extends Kind>(
  db: Db,
  kind: K,
  id: string,
  fields: Fields[K],
): Promise<void> {
  const { checkAmong, mostUnderParent } = kinds[kind];
  const parent = parentOfRecord(kind, fields);
  if (!parent) return;
  const field = parentFields[parent.kind];
  const under = { [field]: parent.id };
  if (mostUnderParent && (await countOthers(db, kind, under, id)) >= mostUnderParent.count) {
    throw invalid({ [field]: mostUnderParent.problem });
  }
  const others = checkAmong && (await listRecords(db, kind, under)).filter((other) => other.id !== id);
  const found = others && checkAmong(fields, others);
  if (found) throw invalid(found);
}
