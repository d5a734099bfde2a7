import type { Change, ChangePage, Kind } from "@ysr/rules";
import type { DeviceStore, Entry } from "../storage/device-store";
import type { TeamLayout } from "../storage/layout";

/** How far a copy has followed the change feed. */
export interface Cursor {
  epoch: string;
  revision: number;
  /** False until the first sync has reached the end. */
  complete: boolean;
}

/** What a change is about. */
export function subjectOf(change: Change): { kind: Kind | "team"; id: string } {
  const kind = change.type.slice(0, change.type.indexOf(".")) as Kind | "team";
  return { kind, id: "record" in change ? change.record.id : change.id };
}

export function cursorAfter(page: ChangePage, before: Cursor | undefined): Cursor {
  const wasComplete = before?.epoch === page.epoch && before.complete;
  return {
    epoch: page.epoch,
    revision: page.revision,
    complete: wasComplete || page.revision >= page.latest,
  };
}

export async function readJson<Value>(store: DeviceStore, key: string): Promise<Value | undefined> {
  const json = await store.get(key);
  return json === undefined ? undefined : (JSON.parse(json) as Value);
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

    const latest = new Map<string, string | undefined>();
    for (const change of page.changes) {
      if (change.revision <= storedUpTo) continue;
      const { kind, id } = subjectOf(change);
      const key = kind === "team" ? layout.team : layout.records(kind) + id;
      latest.set(key, "record" in change ? JSON.stringify(change.record) : undefined);
    }
    const put: Entry[] = [[layout.cursor, JSON.stringify(cursorAfter(page, cursor))]];
    const deleted: string[] = [];
    for (const [key, json] of latest) {
      if (json) put.push([key, json]);
      else deleted.push(key);
    }

    const stored = await store.commit({
      expect: [[layout.cursor, cursor && JSON.stringify(cursor)]],
      deletePrefixes: isSameHistory ? [] : [layout.copy],
      delete: deleted,
      put,
    });
    if (stored) return;
  }
}
