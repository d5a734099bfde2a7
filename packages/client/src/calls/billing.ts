import type { Entitlement, ProductId, Team } from "@ysr/rules";
import type { Api } from "../http/api";

export type TestBillingOrder =
  | { action: "purchase"; productId: ProductId }
  | { action: "restore" | "cancel" | "expire" | "fail" };

export async function fetchEntitlement(api: Api, teamId: string): Promise<Entitlement> {
  return (await api<Team>("GET", `/teams/${teamId}`)).entitlement;
}

export function sendReceipt(
  api: Api,
  teamId: string,
  store: "apple" | "google",
  receipt: string,
): Promise<Entitlement> {
  return api("POST", `/teams/${teamId}/billing/${store}`, { receipt });
}

export function sendTestOrder(api: Api, teamId: string, order: TestBillingOrder): Promise<Entitlement> {
  return api("POST", `/teams/${teamId}/billing/local`, order);
}
