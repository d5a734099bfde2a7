// How records lie in the store's entries: one on each line.
import { type Change, isKind, type Kind, kinds, parentOfRecord, type RecordOf } from "@ysr/rules";
import type { DeviceStore, Entry } from "../storage/device-store";
import type { TeamLayout } from "../storage/layout";

// Late kinds are read while the app is in use, so a page must not hold up a tap.
const sharedEntriesPerPage = 30;

/** What a change is about: the team, or a record whose kind may be newer than this app. */
export function subjectOf(change: Change): { kind: string; id: string } {
  const kind = change.type.slice(0, change.type.indexOf("."));
  return { kind, id: "record" in change ? change.record.id : change.id };
}

/** A store pays for each entry, so a match has one for all its records of a late kind. */
export function sharesEntries(kind: string): kind is Kind {
  return isKind(kind) && kinds[kind].loadsLate === true;
}

export function matchIdOf(kind: Kind, record: RecordOf<Kind>): string {
  return parentOfRecord(kind, record)?.id ?? record.id;
}

export function recordsIn<Value extends { id: string } = RecordOf<Kind>>(entry: string): Value[] {
  return entry.split("\n").map((line) => JSON.parse(line) as Value);
}

/** Empty when the changes leave the entry no record. */
export function entryAfter(entry: string | undefined, changes: readonly Change[]): string {
  const records = new Map((entry ? recordsIn<{ id: string }>(entry) : []).map((one) => [one.id, one]));
  for (const change of changes) {
    if ("record" in change) records.set(change.record.id, change.record);
    else records.delete(change.id);
  }
  return Array.from(records.values(), (record) => JSON.stringify(record)).join("\n");
}

/** Hands over each stored entry of a kind. */
export async function readEntries(
  store: DeviceStore,
  layout: TeamLayout,
  kind: Kind,
  take: (entry: string) => void,
): Promise<void> {
  // Each page waits for a turn of the main thread, which is busy at a start, so the first screen's kinds take one.
  if (!sharesEntries(kind)) {
    for (const [, entry] of await store.list(layout.records(kind))) take(entry);
    return;
  }
  const limit = sharedEntriesPerPage;
  const pageAfter = (after: string | undefined): Promise<Entry[]> =>
    store.list(layout.records(kind), { after, limit });
  for (let next: Promise<Entry[]> | undefined = pageAfter(undefined); next;) {
    const entries: Entry[] = await next;
    // The store reads the next page while this one is parsed.
    next = entries.length < limit ? undefined : pageAfter(entries.at(-1)?.[0]);
    for (const [, entry] of entries) take(entry);
  }
}
