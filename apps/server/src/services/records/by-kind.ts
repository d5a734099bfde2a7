import { idSchema, isAppearance, keepsPlayer, type Kind } from "@ysr/rules";
import { listIds, listRecords, someRecord } from "../../database/records";
import { fillInBin } from "../bin/entries";
import type { TeamWrite } from "../team-write";
import type { Behaviour } from "./behaviour";
import { match } from "./match";
import { isNamedInMoments, moment } from "./moment";

const venue: Behaviour<"venue"> = {
  release: (write, { id: venueId }) => write.updateAll("match", { venueId }, { venueId: null }),
  isInUse: async ({ trx }, venueId) => (await listIds(trx, "match", { venueId }, { limit: 1 })).length > 0,
  usedBy: ({ trx }, venueId) => listIds(trx, "match", { venueId }),
  async rejoin(write, venueId, matchIds) {
    const matches = await write.trx
      .selectFrom("matches")
      .select(["id", "venueId"])
      .where("id", "in", matchIds)
      .execute();
    // Chosen here, because SQLite would go through every team's matches that have no venue.
    const id = matches.filter((one) => one.venueId === null).map((one) => one.id);
    if (id.length > 0) await write.updateAll("match", { id }, { venueId });
    await fillInBin(write.trx, matchIds, "venueId", venueId);
  },
};

async function hasStatsOrKicks({ trx, team }: TeamWrite, playerId: string): Promise<boolean> {
  if (await someRecord(trx, "stat", { playerId }, (row) => keepsPlayer(playerId, "stat", row))) return true;
  const naming = await trx
    .selectFrom("matches")
    .select("id")
    .where("teamId", "=", team.id)
    .where("kicks", "like", `%${playerId}%`)
    .limit(1)
    .executeTakeFirst();
  return (
    naming !== undefined && someRecord(trx, "match", naming, (one) => keepsPlayer(playerId, "match", one))
  );
}

async function isPlayerInUse(write: TeamWrite, playerId: string): Promise<boolean> {
  return (await hasStatsOrKicks(write, playerId)) || isNamedInMoments(write, playerId);
}

const player: Behaviour<"player"> = {
  async release(write, record) {
    const playerId = record.id;
    if (await isPlayerInUse(write, playerId)) {
      return record.archived ? record : write.update("player", record, { archived: true });
    }
    await write.deleteAll("stat", { playerId });
  },
  isInUse: isPlayerInUse,
  setAside: (archived) => ({ archived }),
};

const video: Behaviour<"video"> = {
  async complete({ trx }, input, before) {
    if (before || input.sortOrder !== undefined) return input;
    const matchId = idSchema.safeParse(input.matchId).data;
    const last = matchId ? (await listRecords(trx, "video", { matchId })).at(-1) : undefined;
    return { ...input, sortOrder: last ? last.sortOrder + 1 : 0 };
  },
};

export const behaviours: { [K in Kind]?: Behaviour<K> } = {
  match,
  venue,
  player,
  video,
  moment,
  stat: { isBlank: (row) => !isAppearance(row) },
};
