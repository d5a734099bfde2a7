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

/** What a tab has in memory, which spares it looking in the store. */
export interface Memory {
  /** The store has no record that memory lacks: it has all been read, and no other tab has added to it. */
  isWhole: boolean;
  find(kind: Kind, id: string): RecordOf<Kind> | undefined;
  mayHoldUnder(kind: Kind, matchId: string): boolean;
}

interface FollowedPage {
  /** The revision that the page was asked from. */
  since: number;
  page: ChangePage;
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

/** The match of each changed record that shares an entry. A deletion does not name it, so it may be looked for. */
async function matchIdsOf(
  store: DeviceStore,
  layout: TeamLayout,
  changes: readonly Change[],
  memory: Memory,
): Promise<Map<string, string>> {
  const matchIds = new Map<string, string>();
  const toSearch = new Set<Kind>();
  for (const change of changes) {
    const { kind, id } = subjectOf(change);
    if (!sharesEntries(kind)) continue;
    // The socket may bring a record's creation and its deletion together.
    if (matchIds.has(id)) continue;
    const record = "record" in change ? (change.record as RecordOf<Kind>) : memory.find(kind, id);
    const matchId = record ? matchIdOf(kind, record) : kinds[kind].row?.matchIdOf(id);
    if (matchId) matchIds.set(id, matchId);
    else if (!memory.isWhole) toSearch.add(kind);
  }
  for (const kind of toSearch) {
    await readEntries(store, layout, kind, (entry) => {
      for (const record of recordsIn(entry)) matchIds.set(record.id, matchIdOf(kind, record));
    });
  }
  return matchIds;
}

/** A record of an unknown kind is stored like any other, where the app finds it after its update. */
async function entriesAfter(
  store: DeviceStore,
  layout: TeamLayout,
  changes: readonly Change[],
  memory: Memory,
): Promise<Entry[]> {
  const matchIds = await matchIdsOf(store, layout, changes, memory);
  const mayHoldOthers = new Set<string>();
  const byKey = groupBy(changes, (change) => {
    const { kind, id } = subjectOf(change);
    const matchId = matchIds.get(id);
    const key = kind === "team" ? layout.team : layout.records(kind as Kind) + (matchId ?? id);
    if (matchId && (!memory.isWhole || memory.mayHoldUnder(kind as Kind, matchId))) mayHoldOthers.add(key);
    return key;
  });
  return Promise.all(
    Array.from(byKey, async ([key, ofEntry]): Promise<Entry> => [
      key,
      entryAfter(mayHoldOthers.has(key) ? await store.get(key) : undefined, ofEntry),
    ]),
  );
}

const nothingStored: Memory = { isWhole: true, find: () => undefined, mayHoldUnder: () => false };

/** Stores a page of the feed, less whatever another tab has stored already. Resolves to whether one had. */
export async function storePage(
  store: DeviceStore,
  layout: TeamLayout,
  followed: FollowedPage,
  memory: Memory,
): Promise<boolean> {
  const { since, page } = followed;
  for (;;) {
    const stored = await readJson<Cursor>(store, layout.cursor);
    const cursor = stored?.epoch === page.epoch ? stored : undefined;
    if (cursor && !cursor.format) {
      await upgradeCopy(store, layout, cursor);
      continue;
    }
    const changes = unstored(followed, cursor);
    const isOvertaken = page.part !== "first" && (cursor?.revision ?? 0) !== since;
    if (!changes) return isOvertaken;

    const known = cursor ? { ...memory, isWhole: memory.isWhole && !isOvertaken } : nothingStored;
    const entries = await entriesAfter(store, layout, changes, known);
    const isStored = await store.commit({
      expect: [[layout.cursor, stored && JSON.stringify(stored)]],
      deletePrefixes: cursor ? [] : [layout.copy],
      delete: entries.filter(([, entry]) => entry === "").map(([key]) => key),
      put: [
        [layout.cursor, JSON.stringify(cursorAfter(page, cursor))],
        ...entries.filter(([, entry]) => entry !== ""),
      ],
    });
    if (isStored) return isOvertaken;
  }
}
