import { isAppearance } from "../football/player-totals";
import type { MatchFields } from "../records/match";
import { type MomentFields, playersIn } from "../records/moment";
import type { StatFields } from "../records/stat";
import type { Kind } from "./kind-rules";

export const daysInBin = 30;

/** A deleted record, which stands for all that was deleted with it. */
export interface BinEntry {
  id: string;
  kind: Kind;
  /** Null once that account is deleted. */
  deletedBy: string | null;
  deletedAt: string;
  /** Null for a kind that has no name, such as a photo. */
  name: string | null;
  /** The match or player that it was under. */
  parentId: string | null;
  parentName: string | null;
  /** The kick-off of the match, or of the match that it was under. */
  startsAt: string | null;
}

/** Whether this stats row, match or moment has the player archived in place of deleted. */
export function keepsPlayer(playerId: string, record: StatFields | MatchFields | MomentFields): boolean {
  if ("kicks" in record) return record.kicks.some((kick) => kick.playerId === playerId);
  if ("phone" in record) return playersIn(record).includes(playerId);
  return record.playerId === playerId && isAppearance(record);
}
