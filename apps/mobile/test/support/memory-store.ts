import type { DeviceStore } from "@ysr/client";

export function memoryStore(): DeviceStore {
  const entries = new Map<string, string>();
  const keysUnder = (prefix: string) => [...entries.keys()].filter((key) => key.startsWith(prefix)).sort();
  return {
    get: async (key) => entries.get(key),
    list: async (prefix, page) =>
      keysUnder(prefix)
        .filter((key) => key > (page?.after ?? ""))
        .slice(0, page?.limit)
        .map((key) => [key, entries.get(key)!]),
    async commit({ expect = [], deletePrefixes = [], delete: deleted = [], put = [] }) {
      if (expect.some(([key, value]) => entries.get(key) !== value)) return false;
      for (const key of [...deletePrefixes.flatMap(keysUnder), ...deleted]) entries.delete(key);
      for (const [key, value] of put) entries.set(key, value);
      return true;
    },
    watch: () => () => {},
  };
}
