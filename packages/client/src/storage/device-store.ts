export type Entry = readonly [key: string, value: string];

/** Applied all or not at all, in the order of these fields. */
export interface Batch {
  /** What these keys must still hold (undefined: nothing). This is how two tabs share a store without locks. */
  expect?: readonly (readonly [key: string, value: string | undefined])[];
  deletePrefixes?: readonly string[];
  delete?: readonly string[];
  put?: readonly Entry[];
  /** Told to the `watch` listeners of other tabs. */
  announce?: string;
}

export interface Page {
  after: string | undefined;
  limit: number;
}

/** Told to the `watch` listeners when the store was emptied from outside the app. */
export const storeCleared = "cleared";

/** Ordered text keys and values that outlive the app. Keys are ASCII. A failure is a `StoreError`. */
export interface DeviceStore {
  get(key: string): Promise<string | undefined>;
  list(prefix: string, page?: Page): Promise<Entry[]>;
  /** False when an expectation failed. */
  commit(batch: Batch): Promise<boolean>;
  watch(listener: (announcement: string) => void): () => void;
}

/** Sorts after every key that starts with the prefix. */
export function endOfPrefix(prefix: string): string {
  return `${prefix}\u007f`;
}
