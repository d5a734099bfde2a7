import { freeLimits } from "@ysr/rules";
import { listRecords } from "../../database/records";
import { readOnly, teamNotFound } from "../../errors";
import type { TeamWrite } from "../team-write";
import { findRole } from "./read";

/** A new team is on the free plan, so players past its limit come as archived, and none is lost. */
export async function copyRoster(write: TeamWrite, fromTeamId: string, userId: string): Promise<void> {
  const role = await findRole(write.trx, fromTeamId, userId);
  if (!role) throw teamNotFound();
  if (role === "viewer") throw readOnly();
  const players = await listRecords(write.trx, "player", { teamId: fromTeamId });
  await write.insertAll(
    "player",
    players
      .filter(({ archived }) => !archived)
      .map(({ name, number, position }, index) => ({
        id: crypto.randomUUID(),
        fields: { name, number, position, archived: index >= freeLimits.players },
      })),
  );
}
