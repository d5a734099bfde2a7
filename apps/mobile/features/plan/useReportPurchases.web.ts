/** A browser has no store, and its first download stays free of the billing code. */
export function useReportPurchases(): void {}
