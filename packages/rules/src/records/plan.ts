export type Plan = "free" | "family";

export const productIds = ["monthly", "yearly"] as const;
export type ProductId = (typeof productIds)[number];

/** As they are named in App Store Connect and the Play Console. */
export const storeProductIds: Record<ProductId, string> = {
  monthly: "family.monthly",
  yearly: "family.yearly",
};

export const trialDays: Record<ProductId, number> = { monthly: 0, yearly: 7 };

export interface Entitlement {
  teamId: string;
  /** As last recorded. `planAt` also looks at the clock. */
  plan: Plan;
  expiresAt: string | null;
  inTrial: boolean;
  renews: boolean;
  productId: ProductId | null;
  source: "local" | "apple" | "google" | null;
}

export function planAt({ plan, expiresAt }: Pick<Entitlement, "plan" | "expiresAt">, now: number): Plan {
  return expiresAt !== null && Date.parse(expiresAt) <= now ? "free" : plan;
}

/** Matches count within a season, photos within a match, and players while not archived. */
export const freeLimits = {
  matches: 50,
  players: 20,
  venues: 5,
  photos: 1,
  playerStats: 0,
  profile: 0,
} as const;

export type PlanLimit = keyof typeof freeLimits;
