import { requireOptionalNativeModule } from "expo";

export interface StorePurchase {
  id: string;
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: string;
  /** The team that it was bought for. */
  teamId: string | null;
}

/** The module in native/store-billing. */
export interface NativeStore {
  store: "apple" | "google";
  getProducts(ids: string[]): Promise<{ id: string; price: string; hasTrial: boolean }[]>;
  purchase(id: string, teamId: string): Promise<{ state: "purchased" | "pending" | "cancelled" }>;
  /** The store account's live subscriptions. `refresh` may ask the user to sign in to the store. */
  getPurchases(refresh: boolean): Promise<StorePurchase[]>;
  finish(id: string): Promise<void>;
}

/** Null on the web, and in a build made without the module. */
export function nativeStore(): NativeStore | null {
  return requireOptionalNativeModule<NativeStore>("StoreBilling");
}
