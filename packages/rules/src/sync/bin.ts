import type { Fields, Kind } from "./kind-rules";
import { kinds } from "./kinds";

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

/** Whether this record has the player archived in place of deleted. */
export function keepsPlayer<K extends Kind>(playerId: string, kind: K, record: Fields[K]): boolean {
  return kinds[kind].playersKept?.(record).includes(playerId) ?? false;
}
