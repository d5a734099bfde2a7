import * as z from "zod";
import * as field from "../input/fields";
import type { Stored } from "./stored";

/** A photo belongs to a match, or is a player's face photo. */
export const photoSchema = z
  .object({ matchId: field.optionalId, playerId: field.optionalId })
  .refine(({ matchId, playerId }) => (matchId === null) !== (playerId === null), field.say("invalid"));

export type PhotoFields = z.output<typeof photoSchema>;

export interface Photo extends PhotoFields, Stored {
  /** Empty until the upload is through. */
  storagePath: string;
  width: number;
  height: number;
  sortOrder: number;
}

/** Addresses expire, so they are asked for when needed and never travel in the change feed. */
export interface SignedPhoto extends Photo {
  url: string;
  thumbnailUrl: string;
  urlExpiresAt: string;
}
