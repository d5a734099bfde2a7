import type * as z from "zod";
import { type Match, type MatchFields, matchSchema, resultFieldNames } from "../records/match";
import { type Photo, type PhotoFields, photoSchema } from "../records/photo";
import {
  type ClubHistory,
  type ClubHistoryFields,
  clubHistorySchema,
  type Player,
  type PlayerFields,
  playerSchema,
  type TrainingCentre,
  type TrainingCentreFields,
  trainingCentreSchema,
} from "../records/player";
import { type Stat, type StatFields, statSchema } from "../records/stat";
import type { Stored } from "../records/stored";
import { type Venue, type VenueFields, venueSchema } from "../records/venue";
import { type Video, type VideoFields, videoSchema } from "../records/video";

/** Each kind of record that a team syncs. */
export interface Records {
  match: Match;
  venue: Venue;
  player: Player;
  video: Video;
  photo: Photo;
  clubHistory: ClubHistory;
  trainingCentre: TrainingCentre;
  stat: Stat;
}

/** The part of each that users write. */
export interface Fields {
  match: MatchFields;
  venue: VenueFields;
  player: PlayerFields;
  video: VideoFields;
  photo: PhotoFields;
  clubHistory: ClubHistoryFields;
  trainingCentre: TrainingCentreFields;
  stat: StatFields;
}

export type Kind = keyof Records;
export type RecordOf<K extends Kind> = Records[K] & Fields[K] & Stored;
export type FieldName<K extends Kind> = keyof Fields[K] & string;

export interface KindRules<K extends Kind> {
  /** Its segment under `/teams/:id/`. */
  path: string;
  schema: z.ZodType<Fields[K]> & { shape: Record<FieldName<K>, unknown> };
  /** Fields that an edit carries together or not at all. */
  groups?: readonly (readonly FieldName<K>[])[];
  /** A change that fits whatever the rest of its group holds, and so need not carry it. */
  standsAlone?: (name: FieldName<K>, after: Fields[K]) => boolean;
  /** The record that it is listed under and deleted with. Fixed once it is made. */
  parentId?: (fields: Fields[K]) => string | null;
  /** The other records that must exist before it can be saved. */
  needs?: (fields: Fields[K]) => (string | null)[];
}

const ofPlayer = { parentId: ({ playerId }: { playerId: string }): string => playerId };
const ofMatch = { parentId: ({ matchId }: { matchId: string }): string => matchId };

/** In the order in which a device loads them: the largest last. */
export const kinds: { [K in Kind]: KindRules<K> } = {
  match: {
    path: "matches",
    schema: matchSchema,
    groups: [resultFieldNames],
    standsAlone: (name, after) => name === "recordResult" && after.recordResult,
    needs: ({ venueId, kicks }) => [venueId, ...kicks.map((kick) => kick.playerId)],
  },
  venue: { path: "venues", schema: venueSchema, groups: [["lat", "lng"]] },
  player: { path: "players", schema: playerSchema },
  video: { path: "videos", schema: videoSchema, ...ofMatch },
  photo: { path: "photos", schema: photoSchema, parentId: ({ matchId, playerId }) => matchId ?? playerId },
  clubHistory: {
    path: "club-history",
    schema: clubHistorySchema,
    groups: [["fromDate", "toDate"]],
    ...ofPlayer,
  },
  trainingCentre: { path: "training-centres", schema: trainingCentreSchema, ...ofPlayer },
  stat: { path: "stats", schema: statSchema, needs: ({ playerId }) => [playerId], ...ofMatch },
};

export const kindNames = Object.keys(kinds) as Kind[];

export function fieldNames<K extends Kind>(kind: K): FieldName<K>[] {
  return Object.keys(kinds[kind].schema.shape) as FieldName<K>[];
}
