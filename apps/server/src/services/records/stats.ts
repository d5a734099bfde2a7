import {
  blankStat,
  idSchema,
  inputLimits,
  listSchema,
  type Match,
  minutesPlayed,
  type Problem,
  problemsByField,
  type Stat,
  type StatFields,
  statId,
  statSchemaFor,
} from "@ysr/rules";
import * as z from "zod";
import { findRecord, listRecords } from "../../database/records";
import type { Db } from "../../database/tables";
import { beyondFreePlan, invalid, parse, stale } from "../../errors";
import type { Parts } from "../../parts";
import { isOnFreePlan } from "../plan-limits";
import type { TeamWrite } from "../team-write";
import { type TeamCaller, writeAsMember } from "../write-path";
import { requireRecord } from "./write";

export interface StatWithMinutes extends Stat {
  minutesPlayed: number;
}

const rowsSchema = z.object({
  rows: listSchema(z.looseObject({ playerId: idSchema }), inputLimits.statRows, "tooManyRows"),
});

function withMinutes(row: Stat, match: Match): StatWithMinutes {
  return { ...row, minutesPlayed: minutesPlayed(row.periods, match) };
}

export async function listStats(db: Db, match: Match): Promise<StatWithMinutes[]> {
  const rows = await listRecords(db, "stat", { matchId: match.id });
  return rows.map((row) => withMinutes(row, match));
}

interface RowEdit {
  fields: StatFields;
  before: Stat | undefined;
  basedOn: unknown;
}

/** Lays each sent row over the stored one. Throws 400 with the problems of all rows. */
async function readRowEdits(write: TeamWrite, match: Match, input: unknown): Promise<RowEdit[]> {
  if (isOnFreePlan(write)) throw beyondFreePlan("playerStats");
  const { trx, team } = write;
  const { rows } = parse(rowsSchema, input);
  const stored = new Map(
    (await listRecords(trx, "stat", { matchId: match.id })).map((row) => [row.playerId, row]),
  );
  const roster = await trx.selectFrom("players").select("id").where("teamId", "=", team.id).execute();
  const known = new Set(roster.map((player) => player.id));
  const schema = statSchemaFor(match);
  const edits = new Map<string, RowEdit | undefined>();
  const found: Record<string, Problem> = {};

  for (const [index, row] of rows.entries()) {
    const { playerId } = row;
    if (!known.has(playerId)) throw invalid({ [`rows.${index}.playerId`]: "playerUnknown" });
    if (edits.has(playerId)) throw invalid({ [`rows.${index}.playerId`]: "invalid" });
    const before = stored.get(playerId);
    const { data: fields, error } = schema.safeParse({
      ...(before ?? blankStat(match, playerId)),
      ...row,
      matchId: match.id,
    });
    edits.set(playerId, fields && { fields, before, basedOn: row.updatedAt });
    for (const [field, problem] of Object.entries(error ? problemsByField(error) : {})) {
      found[`rows.${index}.${field}`] = problem;
    }
  }
  if (Object.keys(found).length > 0) throw invalid(found);
  return [...edits.values()].filter((edit) => edit !== undefined);
}

async function storeRows(write: TeamWrite, edits: readonly RowEdit[]): Promise<void> {
  for (const { fields, before } of edits) {
    await (before ? write.update("stat", before, fields) : write.insert("stat", statId(fields), fields));
  }
}

/** Saves one row by its id, whether or not it exists yet. Whoever calls it checks the version. */
export async function applyRow(write: TeamWrite, id: string, fields: object): Promise<void> {
  const [matchId = "", playerId] = id.split(":");
  const match = await requireRecord(write.trx, "match", write.team.id, matchId);
  await storeRows(write, await readRowEdits(write, match, { rows: [{ ...fields, playerId }] }));
}

/** Answers all the match's rows; undefined for a repeat when the match is gone. */
export function saveStats(
  parts: Parts,
  caller: TeamCaller,
  matchId: string,
  input: unknown,
): Promise<StatWithMinutes[] | undefined> {
  return writeAsMember<StatWithMinutes[] | undefined>(parts, caller, {
    async apply(write) {
      const match = await requireRecord(write.trx, "match", caller.teamId, matchId);
      const edits = await readRowEdits(write, match, input);
      const outdated = edits.find(({ before, basedOn }) => before && before.updatedAt !== basedOn)?.before;
      if (outdated) throw stale(withMinutes(outdated, match));
      await storeRows(write, edits);
      return listStats(write.trx, match);
    },
    async repeat({ trx }) {
      const match = await findRecord(trx, "match", caller.teamId, matchId);
      return match && listStats(trx, match);
    },
  });
}
