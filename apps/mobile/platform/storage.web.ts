import type { DeviceStore, SecretStore } from "@ysr/client";
import { indexedDbStore } from "@ysr/client/indexeddb";

const KEY = "session";

export const sessionSecret: SecretStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => (value === null ? localStorage.removeItem(KEY) : localStorage.setItem(KEY, value)),
};

export function openDeviceStore(): DeviceStore {
  return indexedDbStore("youth-soccer-record");
}
