import { type Entitlement, type ProductId, productIds, storeProductIds } from "@ysr/rules";
import * as z from "zod";
import type { PurchaseRow } from "../../database/tables";
import { notFound, parse, type Refusal, refusal } from "../../errors";
import type { Parts } from "../../parts";
import type { Settings } from "../../settings";
import { requireOwner } from "../teams/admin";
import { entitlementOf, readTeamRow } from "../teams/read";
import { type TeamCaller, transact } from "../write-path";
import { setEntitlement } from "./entitlement";

type Store = PurchaseRow["source"];

export const badReceipt = (): Refusal =>
  refusal(400, "receipt_invalid", "This purchase could not be verified");
export const otherTeam = (): Refusal =>
  refusal(409, "purchase_other_team", "This subscription pays for another team");

export function storesOn({ billing, appleRootFile, googleAccountFile }: Settings): Store[] {
  if (billing !== "stores") return [];
  return [...(appleRootFile ? ["apple" as const] : []), ...(googleAccountFile ? ["google" as const] : [])];
}

export function requireStore({ settings }: Parts, store: Store): void {
  if (!storesOn(settings).includes(store)) throw notFound();
}

export function productNamed(storeId: string): ProductId {
  const productId = productIds.find((id) => storeProductIds[id] === storeId);
  if (!productId) throw badReceipt();
  return productId;
}

const reportSchema = z.object({ receipt: z.string().min(1).max(20_000) });

export async function readOwnersReceipt(
  parts: Parts,
  caller: TeamCaller,
  store: Store,
  input: unknown,
): Promise<string> {
  requireOwner({ team: await readTeamRow(parts.db, caller.teamId), userId: caller.userId });
  requireStore(parts, store);
  return parse(reportSchema, input).receipt;
}

/**
 * Keeps what a store says of a subscription, unless a later statement is kept already, so that repeats and
 * statements out of order change nothing. The team gets its longest-lasting subscription.
 */
export function recordPurchase(
  parts: Parts,
  purchase: PurchaseRow,
  replaces?: string,
): Promise<Entitlement | undefined> {
  return transact(parts, async (trx, lockTeam) => {
    const write = await lockTeam(purchase.teamId, null);
    if (!write) return undefined;
    const purchases = trx.selectFrom("purchases").selectAll();
    const known = await purchases.where("id", "=", purchase.id).executeTakeFirst();
    if (known && known.teamId !== purchase.teamId) throw otherTeam();
    if (!known || known.asOf <= purchase.asOf) {
      await trx
        .insertInto("purchases")
        .values(purchase)
        .onConflict((conflict) => conflict.column("id").doUpdateSet(purchase))
        .execute();
    }
    if (replaces) {
      await trx
        .deleteFrom("purchases")
        .where("id", "=", replaces)
        .where("teamId", "=", purchase.teamId)
        .execute();
    }
    const best = await purchases
      .where("teamId", "=", purchase.teamId)
      .orderBy("expiresAt", "desc")
      .executeTakeFirstOrThrow();
    const { team, now } = write;
    const plan = Date.parse(best.expiresAt) > now ? "family" : "free";
    const terms = ["expiresAt", "productId", "source", "inTrial", "renews"] as const;
    if (team.plan === plan && terms.every((term) => team[term] === best[term]))
      return entitlementOf(parts, team);
    return setEntitlement(write, { ...best, plan, inTrial: best.inTrial === 1, renews: best.renews === 1 });
  });
}
