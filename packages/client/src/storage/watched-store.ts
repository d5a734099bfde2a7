import type { DeviceStore } from "./device-store";
import { StoreError } from "./store-error";

/** The same store, which reports each save that fails, and null for each that stores something. */
export function watchedStore(store: DeviceStore, report: (failure: StoreError | null) => void): DeviceStore {
  return {
    ...store,
    async commit(batch) {
      try {
        const applied = await store.commit(batch);
        if (applied && batch.put?.length) report(null);
        return applied;
      } catch (error) {
        if (error instanceof StoreError) report(error);
        throw error;
      }
    },
  };
}
