import { type Change, type ChangePage, groupBy, type Kind, kinds, type RecordOf } from "@ysr/rules";
import type { DeviceStore, Entry } from "../storage/device-store";
import type { TeamLayout } from "../storage/layout";
import { type Cursor, cursorAfter, firstScreenRevision } from "./cursor";
import { entryAfter, matchIdOf, readEntries, recordsIn, sharesEntries, subjectOf } from "./entries";
import { upgradeCopy } from "./older-store";

export async function readJson<Value>(store: DeviceStore, key: string): Promise<Value | undefined> {
  const json = await store.get(key);
  return json === undefined ? undefined : (JSON.parse(json) as Value);
}

export interface FollowedPage {
  /** The revision that the page was asked from. */
  since: number;
  page: ChangePage;
  /** The records that it deletes, as of `since`. Undefined while the store is still being read. */
  deleted: ReadonlyMap<string, RecordOf<Kind>> | undefined;
}

/** The page's changes less those that another tab has stored. Undefined if it adds nothing, or would leave a gap. */
function unstored({ since, page }: FollowedPage, cursor: Cursor | undefined): Change[] | undefined {
  const [all, first] = [cursor?.revision ?? 0, firstScreenRevision(cursor)];
  const storedUpTo = page.part === "first" ? first : all;
  const leavesGap = storedUpTo < since || (page.part === "deferred" && first < page.revision);
  if (leavesGap || (cursor && storedUpTo >= page.revision)) return undefined;
  return page.changes.filter(
    (change) => change.revision > (sharesEntries(subjectOf(change).kind) ? all : first),
  );
}

/** A deletion names no match, so for a kind whose id does not hold one it is looked for in the store. */
async function findDeleted(
  store: DeviceStore,
  layout: TeamLayout,
  changes: readonly Change[],
): Promise<Map<string, RecordOf<Kind>>> {
  const deletions = changes.filter((change) => !("record" in change)).map(subjectOf);
  const ids = new Set(deletions.map(({ id }) => id));
  const found = new Map<string, RecordOf<Kind>>();
  for (const kind of new Set(deletions.map((one) => one.kind))) {
    if (!sharesEntries(kind) || kinds[kind].row) continue;
    await readEntries(store, layout, kind, (entry) => {
      for (const record of recordsIn(entry)) if (ids.has(record.id)) found.set(record.id, record);
    });
  }
  return found;
}

/** A record of an unknown kind is stored like any other, where the app finds it after its update. */
function keyOf(layout: TeamLayout, change: Change, deleted: ReadonlyMap<string, RecordOf<Kind>>): string {
  const { kind, id } = subjectOf(change);
  if (kind === "team") return layout.team;
  if (!sharesEntries(kind)) return layout.records(kind as Kind) + id;
  const record = "record" in change ? (change.record as RecordOf<Kind>) : deleted.get(id);
  return layout.records(kind) + (record ? matchIdOf(kind, record) : (kinds[kind].row?.matchIdOf(id) ?? id));
}

/** The last change of each record. The socket may bring a record's creation and its deletion together. */
function lastOfEach(changes: readonly Change[]): Change[] {
  return [...new Map(changes.map((change) => [subjectOf(change).id, change])).values()];
}

/** Stores a page of the feed, less whatever another tab has stored already. */
export async function storePage(
  store: DeviceStore,
  layout: TeamLayout,
  followed: FollowedPage,
): Promise<void> {
  const { since, page } = followed;
  for (;;) {
    const stored = await readJson<Cursor>(store, layout.cursor);
    const cursor = stored?.epoch === page.epoch ? stored : undefined;
    if (cursor && !cursor.format) {
      await upgradeCopy(store, layout, cursor);
      continue;
    }
    const changes = unstored(followed, cursor);
    if (!changes) return;

    const known = (cursor?.revision ?? 0) === since ? followed.deleted : undefined;
    const deleted = known ?? (await findDeleted(store, layout, changes));
    const entries = await Promise.all(
      Array.from(
        groupBy(lastOfEach(changes), (change) => keyOf(layout, change, deleted)),
        async ([key, ofEntry]): Promise<Entry> => {
          const mayHoldOthers = cursor && ofEntry.some((change) => sharesEntries(subjectOf(change).kind));
          return [key, entryAfter(mayHoldOthers ? await store.get(key) : undefined, ofEntry)];
        },
      ),
    );

    const isStored = await store.commit({
      expect: [[layout.cursor, stored && JSON.stringify(stored)]],
      deletePrefixes: cursor ? [] : [layout.copy],
      delete: entries.filter(([, entry]) => entry === "").map(([key]) => key),
      put: [
        [layout.cursor, JSON.stringify(cursorAfter(page, cursor))],
        ...entries.filter(([, entry]) => entry !== ""),
      ],
    });
    if (isStored) return;
  }
}
