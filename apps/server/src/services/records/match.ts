import {
  confirmedCutsSchema,
  fitPeriods,
  losesEntries,
  type MatchFields,
  sameValue,
  withImpliedChanges,
} from "@ysr/rules";
import * as z from "zod";
import { listRecords } from "../../database/records";
import { beyondFreePlan, invalid, parse } from "../../errors";
import { isOnFreePlan } from "../plan-limits";
import type { TeamWrite } from "../team-write";
import type { Behaviour, Saving } from "./behaviour";

const cutsSchema = z.object({ confirmedCuts: confirmedCutsSchema.nullish() });

async function refitStats(write: TeamWrite, { id, fields, input }: Saving<"match">): Promise<void> {
  const rows = await listRecords(write.trx, "stat", { matchId: id });
  const losing = rows.filter((row) => losesEntries(row.periods, fields));
  if (losing.length > 0) {
    if (isOnFreePlan(write)) throw beyondFreePlan("playerStats");
    const cuts = parse(cutsSchema, input).confirmedCuts ?? [];
    const confirmed = losing.every((row) =>
      cuts.some((cut) => cut.playerId === row.playerId && sameValue(cut.periods, row.periods)),
    );
    if (!confirmed) throw invalid({ periodMinutes: "cutsUnconfirmed" });
  }
  for (const row of rows) {
    const periods = fitPeriods(row.periods, fields);
    if (!sameValue(periods, row.periods)) await write.update("stat", row, { periods });
  }
}

/** A venue or taker that was deleted while the match waited offline is dropped, so that the match still saves. */
async function withLivingReferences({ trx, team }: TeamWrite, fields: MatchFields): Promise<MatchFields> {
  const ids = [fields.venueId, ...fields.kicks.map((kick) => kick.playerId)].filter((id) => id !== null);
  if (ids.length === 0) return fields;
  const known = await trx.selectFrom("changes").selectAll().where("id", "in", ids).execute();

  function living(id: string | null, kind: "venue" | "player", field: string): string | null {
    if (id === null) return null;
    const target = known.find(
      (change) => change.id === id && change.kind === kind && change.teamId === team.id,
    );
    if (!target) throw invalid({ [field]: `${kind}Unknown` });
    return target.deleted ? null : id;
  }

  return {
    ...fields,
    venueId: living(fields.venueId, "venue", "venueId"),
    kicks: fields.kicks.map((kick, index) => ({
      ...kick,
      playerId: living(kick.playerId, "player", `kicks.${index}.playerId`),
    })),
  };
}

export const match: Behaviour<"match"> = {
  complete: (_write, input, before) => withImpliedChanges(input, before),

  async settle(write, saving) {
    const { fields, before } = saving;
    if (before && (before.format !== fields.format || before.periodMinutes !== fields.periodMinutes)) {
      await refitStats(write, saving);
    }
    const sameReferences = before?.venueId === fields.venueId && sameValue(before.kicks, fields.kicks);
    const settled = sameReferences ? fields : await withLivingReferences(write, fields);
    return before ? settled : { ...settled, createdBy: write.userId };
  },
};
