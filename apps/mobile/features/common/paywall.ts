import { ApiError, PlanLimitError } from "@ysr/client";
import type { PlanLimit } from "@ysr/rules";
import { router } from "expo-router";

export function openPaywall(limit?: PlanLimit): void {
  router.navigate(limit ? `/paywall?limit=${limit}` : "/paywall");
}

/** Opens the Paywall if the failure is a limit of the free plan, and tells whether it was. */
export function openPaywallFor(error: unknown): boolean {
  const limit = error instanceof PlanLimitError || error instanceof ApiError ? error.limit : null;
  if (limit) openPaywall(limit);
  return limit !== null;
}
