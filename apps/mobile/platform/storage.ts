import type { DeviceStore, SecretStore } from "@ysr/client";
import { sqliteStore } from "@ysr/client/sqlite";
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import { openDatabaseAsync } from "expo-sqlite";

const KEY = "session";
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionSecret: SecretStore = {
  read: () => getItemAsync(KEY, options),
  write: (value) => (value === null ? deleteItemAsync(KEY, options) : setItemAsync(KEY, value, options)),
};

export function openDeviceStore(): DeviceStore {
  return sqliteStore(openDatabaseAsync("youth-soccer-record.db"));
}
