import { type DBSchema, openDB, unwrap } from "idb";
import { type DeviceStore, endOfPrefix, type Entry } from "./device-store";

interface Schema extends DBSchema {
  entries: { key: string; value: Entry };
}

function keysUnder(prefix: string, after?: string): IDBKeyRange {
  return IDBKeyRange.bound(after ?? prefix, endOfPrefix(prefix), after !== undefined);
}

export function indexedDbStore(name: string): DeviceStore {
  const opening = openDB<Schema>(name, 1, {
    upgrade: (database) => void database.createObjectStore("entries"),
  });
  const otherTabs = new BroadcastChannel(name);

  return {
    get: async (key) => (await (await opening).get("entries", key))?.[1],

    list: async (prefix, page) =>
      (await opening).getAll("entries", keysUnder(prefix, page?.after), page?.limit),

    async commit({ expect = [], deletePrefixes = [], delete: deleted = [], put = [], announce }) {
      const transaction = (await opening).transaction("entries", "readwrite", { durability: "strict" });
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
      if (applied && announce) otherTabs.postMessage(announce);
      return applied;
    },

    watch(listener) {
      const relay = (event: MessageEvent<string>): void => listener(event.data);
      otherTabs.addEventListener("message", relay);
      return () => otherTabs.removeEventListener("message", relay);
    },
  };
}
