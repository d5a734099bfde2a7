import { idSchema, isAppearance, type Kind } from "@ysr/rules";
import { listRecords, someRecord } from "../../database/records";
import { discardFiles } from "../photos/files";
import type { TeamWrite } from "../team-write";
import type { Behaviour } from "./behaviour";
import { match } from "./match";

const venue: Behaviour<"venue"> = {
  release: (write, { id: venueId }) => write.updateAll("match", { venueId }, { venueId: null }),
};

async function hasStatsOrKicks({ trx, team }: TeamWrite, playerId: string): Promise<boolean> {
  if (await someRecord(trx, "stat", { playerId }, isAppearance)) return true;
  const kicks = trx
    .selectFrom("matches")
    .select("id")
    .where("teamId", "=", team.id)
    .where("kicks", "like", `%${playerId}%`);
  return (await kicks.limit(1).executeTakeFirst()) !== undefined;
}

const player: Behaviour<"player"> = {
  async release(write, record) {
    const playerId = record.id;
    if (await hasStatsOrKicks(write, playerId)) {
      return record.archived ? record : write.update("player", record, { archived: true });
    }
    await write.deleteAll("stat", { playerId });
  },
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
  photo: { release: (write, photo) => discardFiles(write, photo) },
};
