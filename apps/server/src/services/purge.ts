import { setTimeout as sleep } from "node:timers/promises";
import { kindNames } from "@ysr/rules";
import { type RawBuilder, sql } from "kysely";
import { giveWay } from "../database/give-way";
import { tableOf } from "../database/record-rows";
import type { Tables } from "../database/tables";
import type { Parts } from "../parts";
import { historyTables } from "./history/tables";

// Deleting a team or an account only shuts it, and marks it with `deletedAt`. Its rows, of which there may be
// 200,000, are removed here in short transactions, so that other teams are served between them.

const rowsPerStep = 250;
const longestWaitMs = 3000;

/** Repeats a statement that changes at most `rowsPerStep` rows, until it runs out of them. */
async function inSteps({ commit }: Parts, statement: RawBuilder<unknown>): Promise<void> {
  for (;;) {
    const { numAffectedRows } = await commit((trx) => statement.execute(trx));
    if (Number(numAffectedRows) < rowsPerStep) return;
    await giveWay();
  }
}

function deleteInSteps(
  parts: Parts,
  table: keyof Tables,
  condition: RawBuilder<unknown>,
  key = sql`id`,
): Promise<void> {
  const step = sql`select ${key} from ${sql.table(table)} where ${condition} limit ${rowsPerStep}`;
  return inSteps(parts, sql`delete from ${sql.table(table)} where (${key}) in (${step})`);
}

function clearInSteps(parts: Parts, table: keyof Tables, column: string, userId: string): Promise<void> {
  const step = sql`select id from ${sql.table(table)} where ${sql.ref(column)} = ${userId} limit ${rowsPerStep}`;
  return inSteps(parts, sql`update ${sql.table(table)} set ${sql.ref(column)} = null where id in (${step})`);
}

/** These go last and in this order, so that no step cascades to rows beyond its own. */
const parents: (keyof Tables)[] = ["matches", "players", "venues"];

async function purgeTeam(parts: Parts, teamId: string): Promise<void> {
  const children = kindNames.map(tableOf).filter((table) => !parents.includes(table));
  for (const table of [...children, ...parents, "binRecords", "binEntries"] as const)
    await deleteInSteps(parts, table, sql`"teamId" = ${teamId}`);
  for (const table of historyTables)
    await deleteInSteps(
      parts,
      table,
      sql`"teamId" = ${teamId}`,
      sql`"teamId", "matchId", revision, "recordId"`,
    );
  // The team's own tombstone stays, to tell a deletion from a loss in a restore.
  await deleteInSteps(parts, "changes", sql`"teamId" = ${teamId} and id <> ${teamId}`);
  await parts.commit((trx) => trx.deleteFrom("teams").where("id", "=", teamId).execute());
}

async function purgeAccount(parts: Parts, userId: string): Promise<void> {
  // A request that was on its way may have made a team after the account was shut.
  const owned = await parts.db.selectFrom("teams").select("id").where("ownerId", "=", userId).execute();
  for (const { id } of owned) await purgeTeam(parts, id);
  for (const kind of kindNames) await clearInSteps(parts, tableOf(kind), "updatedBy", userId);
  await clearInSteps(parts, "binEntries", "deletedBy", userId);
  await clearInSteps(parts, "matches", "createdBy", userId);
  await deleteInSteps(parts, "idempotencyKeys", sql`"userId" = ${userId}`, sql`"userId", "key"`);
  await parts.commit((trx) => trx.deleteFrom("users").where("id", "=", userId).execute());
}

async function purgeAll(parts: Parts): Promise<void> {
  for (const [table, purge] of [
    ["teams", purgeTeam],
    ["users", purgeAccount],
  ] as const) {
    const due = await parts.db.selectFrom(table).select("id").where("deletedAt", "is not", null).execute();
    for (const { id } of due) await purge(parts, id);
  }
}

/** A server's purges run one after another, so that another request never waits for more than one step. */
const lastPurge = new WeakMap<Parts, Promise<void>>();

/**
 * Removes all that is marked as deleted. Runs after each deletion, and from time to time for what a crash left.
 * A long purge goes on after this has resolved, so that no phone times out on it. Never rejects.
 */
export function purgeDeleted(parts: Parts): Promise<void> {
  const purge = Promise.resolve(lastPurge.get(parts))
    .then(() => purgeAll(parts))
    .catch((err: unknown) => parts.log.error({ err }, "Could not finish a deletion. It will be tried again"));
  lastPurge.set(parts, purge);
  return Promise.race([purge, sleep(longestWaitMs, undefined, { ref: false })]);
}
