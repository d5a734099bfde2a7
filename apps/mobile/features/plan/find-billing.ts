import { type Api, fetchServerFacts } from "@ysr/client";
import { nativeStore } from "@/platform/store-billing";
import { type BillingService, LocalBilling } from "./billing";
import { StoreBilling } from "./store-billing";

/** Null when this server sells nothing that the app can buy. */
export async function findBilling(api: Api, teamId: string): Promise<BillingService | null> {
  const { billing, stores } = await fetchServerFacts(api);
  if (billing === "local") return new LocalBilling(api, teamId);
  const native = nativeStore();
  return native && stores.includes(native.store) ? new StoreBilling(native, api, teamId) : null;
}
