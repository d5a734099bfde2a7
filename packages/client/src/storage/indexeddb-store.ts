import { type DBSchema, type IDBPDatabase, unwrap } from "idb";
import { connectTo } from "./connection";
import { type Batch, type DeviceStore, endOfPrefix, type Entry, storeCleared } from "./device-store";

interface Schema extends DBSchema {
  entries: { key: string; value: Entry };
}

function keysUnder(prefix: string, after?: string): IDBKeyRange {
  return IDBKeyRange.bound(after ?? prefix, endOfPrefix(prefix), after !== undefined);
}

async function write(database: IDBPDatabase<Schema>, batch: Batch): Promise<boolean> {
  const { expect = [], deletePrefixes = [], delete: deleted = [], put = [] } = batch;
  const transaction = database.transaction("entries", "readwrite", { durability: "strict" });
  const apply = async (): Promise<boolean> => {
    const { store } = transaction;
    const found = await Promise.all(expect.map(([key]) => store.get(key)));
    if (expect.some(([, value], index) => found[index]?.[1] !== value)) return false;
    // A first sync stores thousands, too many for a promise each. A failed one aborts the transaction.
    const plainStore = unwrap(store);
    for (const prefix of deletePrefixes) plainStore.delete(keysUnder(prefix));
    for (const key of deleted) plainStore.delete(key);
    for (const entry of put) plainStore.put(entry, entry[0]);
    // Otherwise the browser waits to hear from the page again, and drops the batch if the page has closed.
    transaction.commit();
    return true;
  };
  const [applied] = await Promise.all([apply(), transaction.done]);
  return applied;
}

export function indexedDbStore(name: string): DeviceStore {
  const listeners = new Set<(announcement: string) => void>();
  const tell = (announcement: string): void => listeners.forEach((listener) => listener(announcement));
  const otherTabs = new BroadcastChannel(name);
  otherTabs.addEventListener("message", (event: MessageEvent<string>) => tell(event.data));
  const run = connectTo<Schema>(
    name,
    (database) => database.createObjectStore("entries"),
    () => tell(storeCleared),
  );

  return {
    get: async (key) => (await run((database) => database.get("entries", key)))?.[1],

    list: (prefix, page) =>
      run((database) => database.getAll("entries", keysUnder(prefix, page?.after), page?.limit)),

    async commit(batch) {
      const applied = await run((database) => write(database, batch));
      if (applied && batch.announce) otherTabs.postMessage(batch.announce);
      return applied;
    },

    watch(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
