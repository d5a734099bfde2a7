import { dayMs, type Entitlement, type ProductId, productIds, storeProductIds } from "@ysr/rules";
import * as z from "zod";
import type { Db, PurchaseRow } from "../../database/tables";
import { notFound, parse, type Refusal, refusal } from "../../errors";
import type { Parts } from "../../parts";
import type { Settings } from "../../settings";
import type { TeamWrite } from "../team-write";
import { requireOwner } from "../teams/admin";
import { entitlementOf, noPlan, readTeamRow } from "../teams/read";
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

/** Long enough for a store's review. Renewals add nothing to it, so a sandbox is no way to a free plan. */
export function sandboxLimit(boughtAt: number): string {
  return new Date(boughtAt + dayMs).toISOString();
}

function limitedIfSandbox(purchase: PurchaseRow, known: PurchaseRow | undefined): PurchaseRow {
  if (purchase.sandboxUntil === null) return purchase;
  const earlier = known?.sandboxUntil;
  const sandboxUntil = earlier && earlier > purchase.sandboxUntil ? earlier : purchase.sandboxUntil;
  const expiresAt = purchase.expiresAt < sandboxUntil ? purchase.expiresAt : sandboxUntil;
  return { ...purchase, sandboxUntil, expiresAt, renews: 0 };
}

/** Gives the team its longest-lasting subscription. */
async function settlePlan(write: TeamWrite): Promise<Entitlement> {
  const { parts, trx, team, now } = write;
  const best = await trx
    .selectFrom("purchases")
    .selectAll()
    .where("teamId", "=", team.id)
    .orderBy("expiresAt", "desc")
    .executeTakeFirst();
  if (!best) return setEntitlement(write, noPlan);
  const plan = Date.parse(best.expiresAt) > now ? "family" : "free";
  const terms = ["expiresAt", "productId", "source", "inTrial", "renews"] as const;
  if (team.plan === plan && terms.every((term) => team[term] === best[term]))
    return entitlementOf(parts, team);
  return setEntitlement(write, { ...best, plan, inTrial: best.inTrial === 1, renews: best.renews === 1 });
}

function findPurchase(db: Db, id: string): Promise<PurchaseRow | undefined> {
  return db.selectFrom("purchases").selectAll().where("id", "=", id).executeTakeFirst();
}

/**
 * Keeps what a store says of a subscription, unless a later statement is kept already, so that repeats and
 * statements out of order change nothing. A subscription pays for the team that its latest statement names.
 * Undefined when the named team is gone, or the subscription has moved on from it.
 */
export function recordPurchase(
  parts: Parts,
  purchase: PurchaseRow,
  replaces?: string,
): Promise<Entitlement | undefined> {
  const { id, teamId } = purchase;
  return transact(parts, async (trx, lockTeam) => {
    const paidFor = (await findPurchase(trx, id))?.teamId ?? teamId;
    const writes = new Map<string, TeamWrite | undefined>();
    for (const each of new Set([paidFor, teamId].sort())) writes.set(each, await lockTeam(each, null));
    const write = writes.get(teamId);
    if (!write) return undefined;

    const known = await findPurchase(trx, id);
    const moves = known !== undefined && known.teamId !== teamId;
    if (moves && known.asOf >= purchase.asOf) return undefined;
    const left = moves ? writes.get(known.teamId) : undefined;
    if (moves && !left)
      throw refusal(503, "store_unavailable", "This subscription has just changed. Try again");

    if (!known || known.asOf <= purchase.asOf) {
      const row = limitedIfSandbox(purchase, known);
      await trx
        .insertInto("purchases")
        .values(row)
        .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
        .execute();
    }
    if (replaces)
      await trx.deleteFrom("purchases").where("id", "=", replaces).where("teamId", "=", teamId).execute();
    if (left) await settlePlan(left);
    return settlePlan(write);
  });
}
