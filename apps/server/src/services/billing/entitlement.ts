import type { Entitlement } from "@ysr/rules";
import type { Parts } from "../../parts";
import type { TeamWrite } from "../team-write";
import { transact } from "../write-path";

export type Grant = Omit<Entitlement, "teamId">;

/** The one place where a team's plan changes. Every member hears of it as `team.updated`. */
export async function setEntitlement(write: TeamWrite, grant: Grant): Promise<Entitlement> {
  const { plan, expiresAt, productId, source } = grant;
  const flags = { inTrial: Number(grant.inTrial), renews: Number(grant.renews) };
  const team = await write.updateTeam({ plan, expiresAt, productId, source, ...flags });
  return team.entitlement;
}

/** Test purchases start or stop counting when BILLING changes, which devices must learn from the feed. */
export async function announceBillingMode(parts: Parts): Promise<void> {
  const { billing } = parts.settings;
  const last = await parts.db.selectFrom("serverState").select("billing").executeTakeFirstOrThrow();
  if (last.billing === billing) return;
  await transact(parts, async (trx, lockTeam) => {
    const teams = await trx
      .selectFrom("teams")
      .select("id")
      .where("source", "=", "local")
      .orderBy("id")
      .execute();
    for (const { id } of teams) await (await lockTeam(id, null))?.updateTeam();
    await trx.updateTable("serverState").set({ billing }).execute();
  });
}
