import { dayMs, type Entitlement, type ProductId, productIds, trialDays } from "@ysr/rules";
import * as z from "zod";
import { notFound, parse } from "../../errors";
import type { Parts } from "../../parts";
import type { TeamWrite } from "../team-write";
import { requireOwner } from "../teams/admin";
import { entitlementOf } from "../teams/read";
import { type TeamCaller, writeAsMember } from "../write-path";
import { type Grant, setEntitlement } from "./entitlement";

const actionSchema = z.object({
  action: z.enum(["purchase", "cancel", "expire", "fail", "restore"]),
  productId: z.enum(productIds).default("monthly"),
});

const periodDays: Record<ProductId, number> = { monthly: 30, yearly: 365 };

function purchase(productId: ProductId, now: number): Grant {
  const inTrial = trialDays[productId] > 0;
  const expiresAt = new Date(now + dayMs * (inTrial ? trialDays : periodDays)[productId]).toISOString();
  return { plan: "family", expiresAt, inTrial, renews: true, productId, source: "local" };
}

async function act(write: TeamWrite, input: unknown): Promise<Entitlement> {
  requireOwner(write);
  const { action, productId } = parse(actionSchema, input);
  const current = entitlementOf(write.parts, write.team);
  if (action === "purchase") return setEntitlement(write, purchase(productId, write.now));
  if (action === "fail" || action === "restore" || current.plan === "free") return current;
  if (action === "cancel") return setEntitlement(write, { ...current, renews: false });
  const expiresAt = new Date(write.now).toISOString();
  return setEntitlement(write, { ...current, plan: "free", expiresAt, inTrial: false, renews: false });
}

export function simulateBilling(parts: Parts, caller: TeamCaller, input: unknown): Promise<Entitlement> {
  if (parts.settings.billing !== "local") throw notFound();
  return writeAsMember(parts, caller, {
    apply: (write) => act(write, input),
    repeat: async ({ team }) => entitlementOf(parts, team),
  });
}
