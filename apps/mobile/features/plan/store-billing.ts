import { type Api, ApiError, fetchEntitlement, sendReceipt } from "@ysr/client";
import { type Entitlement, type ProductId, productIds, storeProductIds, trialDays } from "@ysr/rules";
import type { NativeStore, StorePurchase } from "@/platform/store-billing";
import { type BillingService, PaymentError, type Product } from "./billing";

/** A purchase is finished only once the server has it, so one that was cut off can be restored. */
async function handOver(
  native: NativeStore,
  api: Api,
  teamId: string,
  { id, receipt }: StorePurchase,
): Promise<void> {
  await sendReceipt(api, teamId, native.store, receipt);
  await native.finish(id);
}

/** Reports each live subscription to the team that it names. The store asks the user nothing. */
export async function reportHeldPurchases(native: NativeStore, api: Api): Promise<void> {
  const held = await native.getPurchases(false);
  await Promise.all(
    held.flatMap((purchase) =>
      purchase.teamId ? handOver(native, api, purchase.teamId.toLowerCase(), purchase) : [],
    ),
  );
}

/** Buys through the phone's store and reports to the server, which alone decides. */
export class StoreBilling implements BillingService {
  constructor(
    private readonly native: NativeStore,
    private readonly api: Api,
    private readonly teamId: string,
  ) {}

  async getProducts(): Promise<Product[]> {
    const offered = await this.native.getProducts(Object.values(storeProductIds));
    return productIds.flatMap((id) =>
      offered
        .filter((product) => product.id === storeProductIds[id])
        .map(({ price, hasTrial }) => ({ id, price, trialDays: hasTrial ? trialDays[id] : 0 })),
    );
  }

  async purchase(productId: ProductId): Promise<Entitlement> {
    // A store account holds one subscription: buying again would change another team's, or charge twice.
    const held = await this.native.getPurchases(false);
    if (held.length > 0) return this.report(held);
    const { state } = await this.native
      .purchase(storeProductIds[productId], this.teamId)
      .catch(() => ({ state: "failed" as const }));
    if (state === "cancelled" || state === "pending") throw new PaymentError(state);
    // The store's own answer can be lost too, so what it holds now decides.
    const bought = await this.native.getPurchases(false);
    if (bought.length === 0) throw new PaymentError(state === "failed" ? "failed" : "pending");
    return this.report(bought);
  }

  async restore(): Promise<Entitlement> {
    return this.report(await this.native.getPurchases(true));
  }

  getEntitlement(teamId: string): Promise<Entitlement> {
    return fetchEntitlement(this.api, teamId);
  }

  private async report(purchases: StorePurchase[]): Promise<Entitlement> {
    const own = purchases.filter(({ teamId }) => teamId?.toLowerCase() === this.teamId);
    if (own.length === 0 && purchases.length > 0) throw new PaymentError("otherTeam");
    for (const purchase of own) {
      await handOver(this.native, this.api, this.teamId, purchase).catch((error: unknown) => {
        throw error instanceof ApiError && error.code === "purchase_other_team"
          ? new PaymentError("otherTeam")
          : error;
      });
    }
    return this.getEntitlement(this.teamId);
  }
}
