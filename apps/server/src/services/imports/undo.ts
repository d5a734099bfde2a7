import {
  type Fields,
  groupBy,
  isOfKind,
  isOwnerOrAuthor,
  type Kind,
  type KindedRecord,
  kindNames,
  kinds,
  kindsUnder,
  parentOfRecord,
  type RecordOf,
} from "@ysr/rules";
import type { ImportSummary, KeptRecord } from "@ysr/rules/import/contract";
import { giveWay } from "../../database/give-way";
import { inGroups } from "../../database/record-writes";
import { findRecord, listRecords } from "../../database/records";
import type { Db } from "../../database/tables";
import { notFound, refusal } from "../../errors";
import type { Parts } from "../../parts";
import { isNeededInBin } from "../bin/entries";
import { eraseFromBin } from "../bin/erase";
import { behaviours } from "../records/by-kind";
import { applyRemoval } from "../records/write";
import type { TeamWrite } from "../team-write";
import { type TeamCaller, transact, writeAsMember } from "../write-path";
import { advance, type Entry, findImport, oldestUndoable, requireNoneRunning, summaryOf } from "./ledger";

/** Each with the records under it. */
const recordsPerStep = 50;
const mostKeptNamed = 200;

type Entries = ReadonlyMap<string, Entry>;

async function readEntries(db: Db, importId: string): Promise<Entries> {
  const entries = new Map<string, Entry>();
  const steps = db.selectFrom("importSteps").where("importId", "=", importId);
  for (const { position } of await steps.select("position").orderBy("position").execute()) {
    const step = await steps.select("entries").where("position", "=", position).executeTakeFirst();
    for (const entry of JSON.parse(step?.entries ?? "[]") as Entry[]) entries.set(entry.id, entry);
    await giveWay();
  }
  return entries;
}

/** A row that its match is taken to have is emptied, not deleted, unless the match goes too. */
async function emptied<K extends Kind>(
  write: TeamWrite,
  kind: K,
  record: RecordOf<K>,
  entries: Entries,
): Promise<Fields[K] | undefined> {
  const { row } = kinds[kind];
  if (!row) return undefined;
  const matchId = row.matchIdOf(record.id);
  if (entries.has(matchId) && !entries.get(matchId)?.before) return undefined;
  const match = await findRecord(write.trx, "match", write.team.id, matchId);
  return match && row.blank(record, match);
}

/** Puts back what was filled in and deletes what was added. Answers the ids that it deleted. */
async function revert(
  write: TeamWrite,
  kind: Kind,
  records: readonly RecordOf<Kind>[],
  entries: Entries,
): Promise<string[]> {
  const added: string[] = [];
  for (const record of records) {
    const before = entries.get(record.id)?.before ?? (await emptied(write, kind, record, entries));
    if (before) await write.update(kind, record, before);
    else added.push(record.id);
  }
  for (const id of inGroups(added)) await write.deleteAll(kind, { id });
  return added;
}

/** Takes back those of some records that nobody has edited or used, with what is under them. Answers the others. */
async function undoRecords<K extends Kind>(
  write: TeamWrite,
  kind: K,
  id: string[],
  entries: Entries,
): Promise<KeptRecord[]> {
  const records = await listRecords(write.trx, kind, { id });
  const isUntouched = (record: RecordOf<Kind>): boolean =>
    entries.get(record.id)?.version === record.updatedAt;
  const kept = new Set(records.filter((record) => !isUntouched(record)).map((record) => record.id));

  const under = new Map<Kind, RecordOf<Kind>[]>();
  const parentIdOf = (child: Kind, record: RecordOf<Kind>): string => parentOfRecord(child, record)?.id ?? "";
  for (const { child, field } of kindsUnder(kind)) {
    const children = await listRecords(write.trx, child, { [field]: id });
    under.set(child, children.filter(isUntouched));
    for (const record of children.filter((one) => !isUntouched(one))) {
      const parent = entries.get(parentIdOf(child, record));
      // What a fixture had before its score was filled in is no sign of use.
      if (parent && (!parent.before || record.updatedAt >= parent.version)) kept.add(parent.id);
    }
  }
  const binned = new Set<string>();
  const { isInUse, release } = behaviours[kind] ?? {};
  for (const record of records) {
    if (!isInUse || kept.has(record.id) || entries.get(record.id)?.before) continue;
    if (await isInUse(write, record.id)) kept.add(record.id);
    else if (await isNeededInBin(write, record.id)) {
      // A match that is restored must find its players and its venue.
      await applyRemoval(write, kind, record);
      binned.add(record.id);
    } else await release?.(write, record);
  }
  const isLeft = (recordId: string): boolean => kept.has(recordId) || binned.has(recordId);

  for (const [child, children] of under)
    await revert(
      write,
      child,
      children.filter((record) => !isLeft(parentIdOf(child, record))),
      entries,
    );
  const deleted = await revert(
    write,
    kind,
    records.filter((record) => !isLeft(record.id)),
    entries,
  );
  for (const gone of deleted) await eraseFromBin(write, gone);
  return records.filter((record) => kept.has(record.id)).map((record) => describe(kind, record));
}

function describe<K extends Kind>(kind: K, record: RecordOf<K>): KeptRecord {
  const one: KindedRecord = { kind, record };
  const startsAt = isOfKind("match", one) ? one.record.startsAt : undefined;
  return { kind, id: record.id, name: kinds[kind].nameOf?.(record) ?? "", startsAt };
}

function inStep<Result>(
  parts: Parts,
  teamId: string,
  userId: string | null,
  apply: (write: TeamWrite) => Promise<Result>,
): Promise<Result> {
  return transact(parts, async (_trx, lockTeam) => {
    const write = await lockTeam(teamId, userId);
    if (!write) throw notFound();
    return apply(write);
  });
}

/** For an import in the state `undoing`. If it is cut short, running it again finishes it. */
async function undoInSteps(
  parts: Parts,
  teamId: string,
  userId: string | null,
  id: string,
): Promise<ImportSummary> {
  const entries = await readEntries(parts.db, id);
  const tops = [...entries.values()].filter(({ parentId = "" }) => !entries.has(parentId));
  const byKind = groupBy(tops, ({ kind }) => kind);
  const kept: KeptRecord[] = [];
  let done = 0;
  // Matches go before the players and venues that they use.
  for (const kind of kindNames.toReversed()) {
    const ids = (byKind.get(kind) ?? []).map((entry) => entry.id);
    while (ids.length > 0) {
      const step = ids.splice(0, recordsPerStep);
      const percent = Math.floor((100 * done) / tops.length);
      const left = await inStep(parts, teamId, userId, async (write) => {
        await advance(write, id, "undoing", { percent });
        return undoRecords(write, kind, step, entries);
      });
      kept.push(...left);
      done += step.length;
      await giveWay();
    }
  }
  return inStep(parts, teamId, userId, async (write) => {
    await write.trx.deleteFrom("importSteps").where("importId", "=", id).execute();
    const end = { kept: JSON.stringify(kept.slice(0, mostKeptNamed)), percent: 100, busyUntil: null };
    return summaryOf(await advance(write, id, "undoing", { ...end, state: "undone" }));
  });
}

export async function undoImport(
  parts: Parts,
  { teamId, userId }: TeamCaller,
  id: string,
): Promise<ImportSummary> {
  async function begin(write: TeamWrite): Promise<ImportSummary> {
    const row = await findImport(write.trx, teamId, id);
    if (!row || row.createdAt <= oldestUndoable(write.now)) throw notFound();
    if (!isOwnerOrAuthor(write.team, row.createdBy, userId))
      throw refusal(403, "owner_only", "Only the owner or whoever made this import can undo it");
    if (row.state === "undone") return summaryOf(row);
    await requireNoneRunning(write);
    return summaryOf(await advance(write, id, row.state, { state: "undoing", percent: 0 }));
  }
  const begun = await writeAsMember(parts, { teamId, userId }, { apply: begin, repeat: begin });
  return begun.state === "undone" ? begun : undoInSteps(parts, teamId, userId, id);
}

/** Undoes an import that did not get to its end. Never rejects: what is left is tried again later. */
export async function takeBack(parts: Parts, teamId: string, id: string): Promise<void> {
  try {
    await inStep(parts, teamId, null, async (write) => {
      const row = await findImport(write.trx, teamId, id);
      // The last commit can go through although its answer is lost.
      await advance(write, id, row?.state === "undoing" ? "undoing" : "saving", { state: "undoing" });
    });
    await undoInSteps(parts, teamId, null, id);
    await parts.db.deleteFrom("imports").where("id", "=", id).execute();
  } catch (err) {
    parts.log.warn({ err }, "Could not take back an unfinished import");
  }
}

/** Of one team, or of all. */
export async function takeBackAbandoned(parts: Parts, teamId?: string): Promise<void> {
  const abandoned = await parts.db
    .selectFrom("imports")
    .select(["id", "teamId"])
    .where("busyUntil", "<=", new Date(parts.clock()).toISOString())
    .$if(teamId !== undefined, (query) => query.where("teamId", "=", teamId ?? ""))
    .execute();
  for (const row of abandoned) await takeBack(parts, row.teamId, row.id);
}

export async function removeExpiredImports(parts: Parts): Promise<void> {
  await takeBackAbandoned(parts);
  const expired = parts.db
    .selectFrom("imports")
    .select("id")
    .where("createdAt", "<=", oldestUndoable(parts.clock()));
  for (const { id } of await expired.where("busyUntil", "is", null).execute()) {
    await parts.db.deleteFrom("imports").where("id", "=", id).execute();
    await giveWay();
  }
}
