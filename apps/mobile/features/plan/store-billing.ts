import { type Api, ApiError } from "@ysr/client";
import { type Entitlement, type ProductId, productIds, storeProductIds, trialDays } from "@ysr/rules";
import type { NativeStore, StorePurchase } from "@/platform/store-billing";
import { type BillingService, fetchEntitlement, PaymentError, type Product } from "./billing";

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
    const { state } = await this.native.purchase(storeProductIds[productId], this.teamId).catch(() => {
      throw new PaymentError("failed");
    });
    if (state !== "purchased") throw new PaymentError(state);
    return this.report(await this.native.getPurchases(false));
  }

  async restore(): Promise<Entitlement> {
    return this.report(await this.native.getPurchases(true));
  }

  getEntitlement(teamId: string): Promise<Entitlement> {
    return fetchEntitlement(this.api, teamId);
  }

  /** A purchase is finished only once the server has it, so one that was cut off can be restored. */
  private async report(purchases: StorePurchase[]): Promise<Entitlement> {
    const own = purchases.filter(({ teamId }) => teamId?.toLowerCase() === this.teamId);
    if (own.length === 0 && purchases.length > 0) throw new PaymentError("otherTeam");
    for (const { id, receipt } of own) {
      await this.api("POST", `/teams/${this.teamId}/billing/${this.native.store}`, { receipt }).catch(
        (error: unknown) => {
          throw error instanceof ApiError && error.code === "purchase_other_team"
            ? new PaymentError("otherTeam")
            : error;
        },
      );
      await this.native.finish(id);
    }
    return this.getEntitlement(this.teamId);
  }
}
