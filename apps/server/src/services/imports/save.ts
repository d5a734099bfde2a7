// Saves planned records of any kind as one import. It knows nothing of files.
import {
  groupBy,
  type Kind,
  kindNames,
  kinds,
  parentOfRecord,
  pickFields,
  type Fields,
  type RecordOf,
} from "@ysr/rules";
import type { PlannedRecord } from "@ysr/rules/import";
import type { ImportSummary } from "@ysr/rules/import/contract";
import { giveWay } from "../../database/give-way";
import { findRecord } from "../../database/records";
import { refusal } from "../../errors";
import type { Parts } from "../../parts";
import { claimKey, findRepeat } from "../idempotency";
import { enforcePlan } from "../plan-limits";
import type { TeamWrite } from "../team-write";
import { type TeamCaller, writeAsMember } from "../write-path";
import { advance, type Entry, findImport, leaseFrom, requireNoneRunning, summaryOf } from "./ledger";
import { takeBack, takeBackAbandoned } from "./undo";

/** An array will do. A long list can make its records a slice at a time. */
export interface Planned {
  length: number;
  slice: (start: number, end: number) => PlannedRecord[];
}

/** SQLite serves nobody else during a transaction, so an import is many short ones. */
const recordsPerStep = 150;

const teamChanged = (): Error =>
  refusal(
    409,
    "import_outdated",
    "Someone changed the team's records during the import. Nothing was saved. Try again",
  );

function entryOf<K extends Kind>(kind: K, record: RecordOf<K>): Entry {
  return { kind, id: record.id, version: record.updatedAt, parentId: parentOfRecord(kind, record)?.id };
}

/** A venue or a player may have been deleted since the plan was made. */
async function requireTargets<K extends Kind>(
  write: TeamWrite,
  kind: K,
  all: readonly Fields[K][],
): Promise<void> {
  const targets = all.flatMap((fields) => [
    parentOfRecord(kind, fields)?.id,
    ...(kinds[kind].needs?.(fields) ?? []),
  ]);
  const ids = [...new Set(targets.filter((id) => typeof id === "string"))];
  if (ids.length === 0) return;
  await write.storeChanges();
  const found = await write.trx
    .selectFrom("changes")
    .select(["teamId", "deleted"])
    .where("id", "in", ids)
    .execute();
  if (found.filter(({ teamId, deleted }) => teamId === write.team.id && !deleted).length < ids.length)
    throw teamChanged();
}

async function add<K extends Kind>(
  write: TeamWrite,
  kind: K,
  planned: { id: string; fields: Fields[K] }[],
): Promise<Entry[]> {
  await requireTargets(
    write,
    kind,
    planned.map(({ fields }) => fields),
  );
  const author = kind === "match" && { createdBy: write.userId };
  const records = await write.insertAll(
    kind,
    planned.map(({ id, fields }) => ({ id, fields: { ...fields, ...author } })),
  );
  for (const { id, fields } of planned) await enforcePlan(write, kind, id, fields);
  return records.map((record) => entryOf(kind, record));
}

async function fill<K extends Kind>(
  write: TeamWrite,
  kind: K,
  id: string,
  fields: Partial<Fields[K]>,
  basedOn: string,
): Promise<Entry> {
  const current = await findRecord(write.trx, kind, write.team.id, id);
  if (current?.updatedAt !== basedOn) throw teamChanged();
  const before = pickFields<K>(current, Object.keys(fields) as (keyof Fields[K] & string)[]);
  await enforcePlan(write, kind, id, { ...current, ...fields }, current);
  return { ...entryOf(kind, await write.update(kind, current, fields)), before };
}

async function saveStep(write: TeamWrite, step: readonly PlannedRecord[]): Promise<Entry[]> {
  const entries: Entry[] = [];
  const byKind = groupBy(step, ({ kind }) => kind);
  for (const kind of kindNames) {
    const planned = byKind.get(kind) ?? [];
    entries.push(
      ...(await add(
        write,
        kind,
        planned.filter((record) => record.basedOn === undefined),
      )),
    );
    for (const { id, fields, basedOn } of planned)
      if (basedOn) entries.push(await fill(write, kind, id, fields, basedOn));
  }
  return entries;
}

/**
 * All or nothing: if a step fails, or the server dies, the steps before it are undone. `plan` is called once the
 * team has no other import running, and may throw a refusal. A repeat with the caller's key saves nothing more.
 */
export async function saveImport(
  parts: Parts,
  caller: TeamCaller,
  fileName: string,
  plan: () => Promise<Planned>,
): Promise<ImportSummary> {
  const { teamId, userId } = caller;
  const earlier = await findImport(parts.db, teamId, (await findRepeat(parts.db, caller)) ?? "");
  if (earlier) return summaryOf(earlier);
  await takeBackAbandoned(parts, teamId);

  // The key is claimed by the last step only, so that an import that failed can be tried again with it.
  const inStep = <Result>(apply: (write: TeamWrite) => Promise<Result>): Promise<Result> =>
    writeAsMember(parts, { teamId, userId }, { apply, repeat: apply });
  const id = crypto.randomUUID();
  await inStep(async (write) => {
    await requireNoneRunning(write);
    const start = { createdAt: new Date(write.now).toISOString(), busyUntil: leaseFrom(write.now) };
    const empty = { added: "{}", filled: 0, percent: 0, kept: "[]" };
    await write.trx
      .insertInto("imports")
      .values({ id, teamId, fileName, createdBy: userId, state: "saving", ...start, ...empty })
      .execute();
  });

  try {
    const records = await plan();
    const count = records.length;
    const added: ImportSummary["added"] = {};
    let filled = 0;
    for (let position = 0; position < count; position += recordsPerStep) {
      const step = records.slice(position, position + recordsPerStep);
      await inStep(async (write) => {
        await advance(write, id, "saving", { percent: Math.floor((100 * position) / count) });
        const entries = JSON.stringify(await saveStep(write, step));
        await write.trx.insertInto("importSteps").values({ importId: id, position, entries }).execute();
      });
      for (const { kind, basedOn } of step) {
        if (!basedOn) added[kind] = (added[kind] ?? 0) + 1;
        else if (kind === "match") filled += 1;
      }
      await giveWay();
    }
    return await inStep(async (write) => {
      await claimKey(write.trx, caller, id);
      const done = { added: JSON.stringify(added), filled, percent: 100, busyUntil: null };
      return summaryOf(
        await advance(write, id, "saving", { ...done, state: count > 0 ? "saved" : "undone" }),
      );
    });
  } catch (error) {
    await takeBack(parts, teamId, id);
    throw error;
  }
}
