import { type Change, type ChangePage, groupBy, isKind, type Kind, kindNames, kinds } from "@ysr/rules";
import type { DeviceStore, Entry } from "../storage/device-store";
import type { TeamLayout } from "../storage/layout";

/** How far a copy has followed the change feed. */
export interface Cursor {
  epoch: string;
  revision: number;
  /** False until the first sync has reached the end. */
  complete: boolean;
  /** The newest record that was sent. By it the server can tell that its database has gone back in time. */
  seen?: { revision: number; at: string };
}

export const rowKinds = kindNames.filter((kind) => kinds[kind].row);

/** What a change is about: the team, or a record whose kind may be newer than this app. */
export function subjectOf(change: Change): { kind: string; id: string } {
  const kind = change.type.slice(0, change.type.indexOf("."));
  return { kind, id: "record" in change ? change.record.id : change.id };
}

export function cursorAfter(page: ChangePage, before: Cursor | undefined): Cursor {
  const earlier = before?.epoch === page.epoch ? before : undefined;
  const newest = page.changes.findLast((change) => "record" in change);
  return {
    epoch: page.epoch,
    revision: page.revision,
    complete: earlier?.complete || page.revision >= page.latest,
    seen: newest ? { revision: newest.revision, at: newest.record.updatedAt } : earlier?.seen,
  };
}

export async function readJson<Value>(store: DeviceStore, key: string): Promise<Value | undefined> {
  const json = await store.get(key);
  return json === undefined ? undefined : (JSON.parse(json) as Value);
}

/** An entry holds a record on each line. */
export function recordsIn<Value extends { id: string }>(entry: string): Value[] {
  return entry.split("\n").map((line) => JSON.parse(line) as Value);
}

/** Empty when the changes leave the entry no record. */
function entryAfter(entry: string | undefined, changes: readonly Change[]): string {
  const records = new Map((entry ? recordsIn(entry) : []).map((record) => [record.id, record]));
  for (const change of changes) {
    if ("record" in change) records.set(change.record.id, change.record);
    else records.delete(change.id);
  }
  return Array.from(records.values(), (record) => JSON.stringify(record)).join("\n");
}

/**
 * A store pays for each entry, so the stats rows of a match share one. A record of an unknown kind is stored like
 * any other, where the app finds it after its update.
 */
function keyOf(layout: TeamLayout, change: Change): string {
  const { kind, id } = subjectOf(change);
  if (kind === "team") return layout.team;
  return layout.records(kind as Kind) + ((isKind(kind) && kinds[kind].row?.matchIdOf(id)) || id);
}

/** Stores the page that follows revision `since`, less whatever another tab has stored already. */
export async function storePage(
  store: DeviceStore,
  layout: TeamLayout,
  since: number,
  page: ChangePage,
): Promise<void> {
  for (;;) {
    const cursor = await readJson<Cursor>(store, layout.cursor);
    const isSameHistory = cursor?.epoch === page.epoch;
    const storedUpTo = isSameHistory ? cursor.revision : 0;
    if (storedUpTo < since || (isSameHistory && storedUpTo >= page.revision)) return;

    const unstored = page.changes.filter((change) => change.revision > storedUpTo);
    const entries = await Promise.all(
      Array.from(
        groupBy(unstored, (change) => keyOf(layout, change)),
        async ([key, changes]): Promise<Entry> => {
          const mayHoldOthers =
            isSameHistory && rowKinds.some((kind) => key.startsWith(layout.records(kind)));
          return [key, entryAfter(mayHoldOthers ? await store.get(key) : undefined, changes)];
        },
      ),
    );

    const stored = await store.commit({
      expect: [[layout.cursor, cursor && JSON.stringify(cursor)]],
      deletePrefixes: isSameHistory ? [] : [layout.copy],
      delete: entries.filter(([, entry]) => entry === "").map(([key]) => key),
      put: [
        [layout.cursor, JSON.stringify(cursorAfter(page, cursor))],
        ...entries.filter(([, entry]) => entry !== ""),
      ],
    });
    if (stored) return;
  }
}
