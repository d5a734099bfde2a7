import { dayMs, type Entitlement } from "@ysr/rules";
import type { PurchaseRow } from "../../database/tables";
import type { Parts } from "../../parts";
import type { TeamCaller } from "../write-path";
import { fetchSubscription } from "./google-play";
import {
  otherTeam,
  productNamed,
  readOwnersReceipt,
  recordPurchase,
  sandboxLimit,
  storesOn,
} from "./purchases";

const hourMs = dayMs / 24;

const granting = ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"];
const ended = ["EXPIRED", "PENDING_PURCHASE_CANCELED"];

async function refresh(parts: Parts, teamId: string, token: string): Promise<Entitlement | undefined> {
  const now = parts.clock();
  const subscription = await fetchSubscription(parts.settings, token);
  if (subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId !== teamId) throw otherTeam();
  const [item] = subscription.lineItems;
  const state = subscription.subscriptionState.replace("SUBSCRIPTION_STATE_", "");
  const expiry = item.expiryTime ? Date.parse(item.expiryTime) : now;
  const grants = granting.includes(state);
  const mustAcknowledge = grants && subscription.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING";
  // Daily, to notice a refund; at expiry, to see the renewal; hourly while a payment is awaited.
  const nextCheck = grants && !mustAcknowledge ? Math.min(now + dayMs, expiry) : now + hourMs;
  const { testPurchase, startTime } = subscription;
  const purchase: PurchaseRow = {
    id: token,
    teamId,
    source: "google",
    productId: productNamed(item.productId),
    expiresAt: new Date(grants ? expiry : Math.min(expiry, now)).toISOString(),
    inTrial: Number(grants && item.offerPhase?.freeTrial !== undefined),
    renews: Number(grants && item.autoRenewingPlan?.autoRenewEnabled === true),
    asOf: new Date(now).toISOString(),
    checkAt: ended.includes(state) ? null : new Date(nextCheck).toISOString(),
    sandboxUntil: testPurchase ? sandboxLimit(startTime ? Date.parse(startTime) : 0) : null,
  };
  const entitlement = await recordPurchase(
    parts,
    purchase,
    grants ? subscription.linkedPurchaseToken : undefined,
  );
  if (mustAcknowledge) await subscription.acknowledge();
  return entitlement;
}

export async function reportGooglePurchase(
  parts: Parts,
  caller: TeamCaller,
  input: unknown,
): Promise<Entitlement | undefined> {
  return refresh(parts, caller.teamId, await readOwnersReceipt(parts, caller, "google", input));
}

/** Google's push channel is a hosted service, so the server asks. Never rejects. */
export async function recheckGooglePurchases(parts: Parts): Promise<void> {
  if (!storesOn(parts.settings).includes("google")) return;
  const warn = (err: unknown): [] => {
    parts.log.warn({ err }, "Could not check a Google Play subscription");
    return [];
  };
  const now = parts.clock();
  // Moving the time on claims each one for this process, and is the retry if the check fails.
  const due = await parts.db
    .updateTable("purchases")
    .set({ checkAt: new Date(now + hourMs).toISOString() })
    .where("checkAt", "<=", new Date(now).toISOString())
    .returning(["id", "teamId"])
    .execute()
    .catch(warn);
  for (const { id, teamId } of due) await refresh(parts, teamId, id).catch(warn);
}
