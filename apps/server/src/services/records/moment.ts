import { playersIn } from "@ysr/rules";
import { invalid } from "../../errors";
import type { TeamWrite } from "../team-write";
import type { Behaviour } from "./behaviour";

export async function isNamedInMoments({ trx, team }: TeamWrite, playerId: string): Promise<boolean> {
  const naming = await trx
    .selectFrom("moments")
    .select("id")
    .where("teamId", "=", team.id)
    .where((row) =>
      row.or([
        row("playerId", "=", playerId),
        row("assistId", "=", playerId),
        row("onIds", "like", `%${playerId}%`),
        row("offIds", "like", `%${playerId}%`),
      ]),
    )
    .limit(1)
    .executeTakeFirst();
  return naming !== undefined;
}

export const moment: Behaviour<"moment"> = {
  /** A player who was deleted while the tap waited offline is accepted, so that the goal or the change still counts. */
  async settle({ trx, team }, { fields }) {
    const ids = [...new Set(playersIn(fields))];
    if (ids.length === 0) return fields;
    const found = await trx.selectFrom("changes").select(["teamId", "kind"]).where("id", "in", ids).execute();
    const known = found.filter(({ teamId, kind }) => teamId === team.id && kind === "player");
    if (known.length < ids.length) throw invalid({ playerId: "playerUnknown" });
    return fields;
  },
};
