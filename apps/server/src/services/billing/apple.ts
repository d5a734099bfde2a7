import type { Entitlement } from "@ysr/rules";
import * as z from "zod";
import type { PurchaseRow } from "../../database/tables";
import { parse } from "../../errors";
import type { Parts } from "../../parts";
import type { TeamCaller } from "../write-path";
import { readSigned } from "./apple-signature";
import {
  badReceipt,
  otherTeam,
  productNamed,
  readOwnersReceipt,
  recordPurchase,
  requireStore,
  sandboxLimit,
} from "./purchases";

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  // App Review and TestFlight buy in the sandbox, against the same server as everyone else.
  environment: z.enum(["Production", "Sandbox"]),
  productId: z.string(),
  /** The app buys with the team's id here. */
  appAccountToken: z.guid().toLowerCase(),
  purchaseDate: z.number(),
  originalPurchaseDate: z.number().optional(),
  transactionReason: z.string().optional(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  offerType: z.number().optional(),
  offerDiscountType: z.string().optional(),
});

const renewalSchema = z.object({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: z.number().optional(),
});

const notificationSchema = z.object({
  signedDate: z.number(),
  data: z
    .object({ signedTransactionInfo: z.string().optional(), signedRenewalInfo: z.string().optional() })
    .optional(),
});

const iso = (ms: number): string => new Date(ms).toISOString();

/** A phone's receipt has no `notifiedAt`: it can start a period, but never overrule a notification about it. */
async function readPurchase(
  parts: Parts,
  jws: string,
  notifiedAt = 0,
  renewal?: z.output<typeof renewalSchema>,
): Promise<PurchaseRow> {
  const transaction = await readSigned(parts, jws, transactionSchema);
  if (transaction.bundleId !== parts.settings.appId) throw badReceipt();
  const { revocationDate, expiresDate, offerType, offerDiscountType, purchaseDate } = transaction;
  const { environment, originalTransactionId, originalPurchaseDate = 0, transactionReason } = transaction;
  const isSandbox = environment === "Sandbox";
  const boughtAt = transactionReason === "RENEWAL" ? originalPurchaseDate : purchaseDate;
  return {
    // Each environment numbers its own transactions.
    id: isSandbox ? `sandbox ${originalTransactionId}` : originalTransactionId,
    teamId: transaction.appAccountToken,
    source: "apple",
    productId: productNamed(transaction.productId),
    expiresAt: iso(revocationDate ?? Math.max(expiresDate, renewal?.gracePeriodExpiresDate ?? 0)),
    inTrial: Number(offerType === 1 && offerDiscountType === "FREE_TRIAL"),
    renews: Number(revocationDate === undefined && renewal?.autoRenewStatus !== 0),
    // The period comes first, so that the refund of an old one leaves the current one alone.
    asOf: `${iso(purchaseDate)} ${iso(Math.max(notifiedAt, revocationDate ?? 0))}`,
    checkAt: null,
    sandboxUntil: isSandbox ? sandboxLimit(boughtAt) : null,
  };
}

export async function reportAppleTransaction(
  parts: Parts,
  caller: TeamCaller,
  input: unknown,
): Promise<Entitlement> {
  const purchase = await readPurchase(parts, await readOwnersReceipt(parts, caller, "apple", input));
  const entitlement = purchase.teamId === caller.teamId && (await recordPurchase(parts, purchase));
  if (!entitlement) throw otherTeam();
  return entitlement;
}

export async function takeAppleNotification(parts: Parts, input: unknown): Promise<void> {
  requireStore(parts, "apple");
  const { signedPayload } = parse(z.object({ signedPayload: z.string() }), input);
  const { signedDate, data } = await readSigned(parts, signedPayload, notificationSchema);
  // Tests and summaries carry no transaction.
  if (!data?.signedTransactionInfo) return;
  const renewal = data.signedRenewalInfo
    ? await readSigned(parts, data.signedRenewalInfo, renewalSchema)
    : undefined;
  await recordPurchase(parts, await readPurchase(parts, data.signedTransactionInfo, signedDate, renewal));
}
