import {
  fieldNames,
  idSchema,
  inputLimits,
  isKind,
  type Kind,
  kinds,
  listSchema,
  type Receipt,
  writeActions,
} from "@ysr/rules";
import * as z from "zod";
import { readEpoch } from "../../database/epoch";
import { findRecord } from "../../database/records";
import { invalid, parse, Refusal, refusal, stale } from "../../errors";
import type { Parts } from "../../parts";
import { applyRestore } from "../bin/restore";
import { claimKey, findRepeat } from "../idempotency";
import type { TeamWrite } from "../team-write";
import { type TeamCaller, writeAsMember } from "../write-path";
import { NewId } from "./new-id";
import { applyRow } from "./stats";
import { applyCreate, applyEdit, applyRemoval, listUnder, requireRecord } from "./write";

const writeSchema = z.looseObject({
  key: z.string().regex(/^[ -~]{1,200}$/),
  kind: z.string(),
  action: z.string(),
  id: z
    .string()
    .toLowerCase()
    .regex(/^[\da-f:-]{1,100}$/),
  fields: z.looseObject({}).default({}),
  updatedAt: z.string().nullish(),
  versionsUnder: z.looseObject({}).optional(),
  confirmedCuts: z.unknown().optional(),
});
const requestSchema = z.object({
  writes: listSchema(writeSchema, inputLimits.writesPerRequest, "tooManyWrites"),
});

type Sent = z.output<typeof writeSchema>;

/** A newer app may send what this server cannot store. Saving the rest would lose that part without a word. */
function requireKnown(sent: Sent): Kind {
  const { kind, action, fields } = sent;
  const names: readonly string[] = isKind(kind) ? fieldNames(kind) : [];
  const isKnown =
    writeActions.some((known) => known === action) &&
    Object.keys(sent).every((name) => name in writeSchema.shape) &&
    Object.keys(fields).every((name) => names.includes(name));
  if (isKind(kind) && isKnown) return kind;
  throw refusal(400, "server_outdated", "This server does not know a kind, action or field of this write");
}

/** `deletedFirst` are the ids that earlier writes of the request delete, which the sender no longer sees. */
async function requireCurrent(
  { trx, team }: TeamWrite,
  kind: Kind,
  sent: Sent,
  deletedFirst: ReadonlySet<string>,
): Promise<void> {
  const { id, action, updatedAt, versionsUnder } = sent;
  if (action === "restore" || (action === "delete" && !versionsUnder)) return;
  const current = await findRecord(trx, kind, team.id, id);
  if (!current) return;
  const under = versionsUnder ? await listUnder(trx, kind, id) : [];
  const isUnseen = under.some(
    ({ record }) => !deletedFirst.has(record.id) && record.updatedAt !== versionsUnder?.[record.id],
  );
  if (isUnseen || current.updatedAt !== updatedAt) throw stale(current);
}

/** Deleting what is gone succeeds. An upload may still be on its way, so its id is marked as deleted ahead of it. */
async function remove(write: TeamWrite, kind: Kind, id: string): Promise<void> {
  const record = await findRecord(write.trx, kind, write.team.id, id);
  if (record) await applyRemoval(write, kind, record);
  else if (kinds[kind].isUpload && idSchema.safeParse(id).success) {
    const used = await write.trx.selectFrom("changes").select("id").where("id", "=", id).executeTakeFirst();
    if (!used) await write.delete(kind, id);
  }
}

async function apply(
  write: TeamWrite,
  kind: Kind,
  { action, id, fields, confirmedCuts }: Sent,
): Promise<void> {
  const { row, isUpload } = kinds[kind];
  const isAboutBin = action === "delete" || action === "restore";
  if (isAboutBin ? row : isUpload) throw invalid({ action: "invalid" });
  if (action === "delete") await remove(write, kind, id);
  else if (action === "restore") await applyRestore(write, kind, id);
  else if (row) await applyRow(write, id, fields);
  else if (action === "create") await applyCreate(write, kind, new NewId(id), fields);
  else {
    const before = await requireRecord(write.trx, kind, write.team.id, id);
    await applyEdit(write, kind, before, { ...fields, confirmedCuts });
  }
}

async function naming<Result>({ key }: Sent, step: () => Promise<Result>): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new Refusal(error.status, { ...error.body, error: { ...error.body.error, key } }, error.headers);
  }
}

/** Saves the writes in order, all or none. The create of an upload only asks whether that has arrived. */
export function saveSeveral(parts: Parts, caller: TeamCaller, input: unknown): Promise<Receipt> {
  const { writes } = parse(requestSchema, input);

  async function saveAll(write: TeamWrite): Promise<Receipt> {
    const saved: string[] = [];
    const fresh: [Sent, Kind][] = [];
    const deleted = new Set<string>();
    // Versions are checked before anything changes, so that a write is never stale for an earlier one of the request.
    for (const sent of writes) {
      await naming(sent, async () => {
        const kind = requireKnown(sent);
        const keyed = { ...caller, key: sent.key };
        if (kinds[kind].isUpload && sent.action === "create") {
          if ((await findRepeat(write.trx, keyed)) !== undefined) saved.push(sent.key);
          return;
        }
        saved.push(sent.key);
        if ((await claimKey(write.trx, keyed, sent.id)) !== undefined) return;
        await requireCurrent(write, kind, sent, deleted);
        fresh.push([sent, kind]);
        if (sent.action === "delete") deleted.add(sent.id);
        if (sent.action === "restore") deleted.delete(sent.id);
      });
    }
    for (const [sent, kind] of fresh) {
      await naming(sent, () => apply(write, kind, sent));
      // A later write may point to this record.
      await write.storeChanges();
    }
    return { epoch: await readEpoch(write.trx, caller.teamId), revision: write.revision, saved };
  }

  return writeAsMember(parts, { ...caller, key: undefined }, { apply: saveAll, repeat: saveAll });
}
