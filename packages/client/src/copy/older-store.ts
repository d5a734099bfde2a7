import { groupBy } from "@ysr/rules";
import type { DeviceStore, Entry } from "../storage/device-store";
import type { TeamLayout } from "../storage/layout";
import { type Cursor, storeFormat } from "./cursor";
import { matchIdOf, recordsIn } from "./entries";

/**
 * Version 0.1.0 does not know moments, and gives each an entry of its own. This gathers them by match, and resolves
 * to the new cursor, or to undefined when another tab has stored something meanwhile.
 */
export async function upgradeCopy(
  store: DeviceStore,
  layout: TeamLayout,
  cursor: Cursor,
): Promise<Cursor | undefined> {
  const prefix = layout.records("moment");
  const entries = await store.list(prefix);
  const found = entries.flatMap(([key, entry]) => recordsIn(entry).map((record) => ({ key, record })));
  const moments = new Map(found.map(({ record }) => [record.id, record]));
  // A tab of 0.1.0 that was left open cannot change a match's entry, so the feed must be read again.
  const isMixed = found.some(({ key, record }) => key !== prefix + record.id);
  const upgraded: Cursor = { ...cursor, revision: isMixed ? 0 : cursor.revision, format: storeFormat };
  const gathered = Array.from(
    groupBy([...moments.values()], (record) => prefix + matchIdOf("moment", record)),
    ([key, records]): Entry => [key, records.map((record) => JSON.stringify(record)).join("\n")],
  );
  const isStored = await store.commit({
    expect: [[layout.cursor, JSON.stringify(cursor)]],
    deletePrefixes: [prefix],
    put: [[layout.cursor, JSON.stringify(upgraded)], ...gathered],
  });
  return isStored ? upgraded : undefined;
}
