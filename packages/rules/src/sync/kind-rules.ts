import type * as z from "zod";
import type { TeamCalendar } from "../football/time";
import type { Problem } from "../input/problems";
import type { Match, MatchFields } from "../records/match";
import type { Moment, MomentFields } from "../records/moment";
import type { Photo, PhotoFields } from "../records/photo";
import type { PlanLimit } from "../records/plan";
import type {
  ClubHistory,
  ClubHistoryFields,
  Player,
  PlayerFields,
  TrainingCentre,
  TrainingCentreFields,
} from "../records/player";
import type { Stat, StatFields } from "../records/stat";
import type { Stored } from "../records/stored";
import type { Venue, VenueFields } from "../records/venue";
import type { Video, VideoFields } from "../records/video";

/** Each kind of record that a team syncs. */
export interface Records {
  match: Match;
  venue: Venue;
  player: Player;
  video: Video;
  photo: Photo;
  clubHistory: ClubHistory;
  trainingCentre: TrainingCentre;
  moment: Moment;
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
  moment: MomentFields;
  stat: StatFields;
}

export type Kind = keyof Records;
export type RecordOf<K extends Kind> = Records[K] & Fields[K] & Stored;
export type FieldName<K extends Kind> = keyof Fields[K] & string;

/** For a list of records of several kinds. */
export interface KindedRecord<K extends Kind = Kind> {
  kind: K;
  record: RecordOf<K>;
}

export function isOfKind<K extends Kind>(kind: K, one: KindedRecord): one is KindedRecord<K> {
  return one.kind === kind;
}

/** A record points to its parent with the field `matchId` or `playerId`. */
export type ParentKind = "match" | "player";

/** What one person changed, and the record that they were looking at. */
export interface Edit<Values> {
  seen: Values;
  changes: Partial<Values>;
}

/** A test of one field, written as data so that a device can run it on its copy and the server in SQL. */
export type Condition<Name extends string = string> =
  | { field: Name; oneOf: readonly (string | boolean | null)[] }
  | { field: Name; from: string; until: string };

/** The limit of the free plan that a record counts against, together with the others that meet `among`. */
export interface Place<Name extends string = string> {
  limit: PlanLimit;
  among: readonly Condition<Name>[];
}

/** All that the queue, the feed, the routes, deletions and the plan need to know of a kind. */
export interface KindRules<K extends Kind> {
  /** Its segment under `/teams/:id/`. */
  path: string;
  /** A field that the schema lets be left out has a default, which records older than the field get. */
  schema: z.ZodType<Fields[K]> & { shape: Record<FieldName<K>, unknown> };
  /** The kinds that it can be listed under and deleted with. A record has one parent, fixed when it is made. */
  parents?: readonly ParentKind[];
  /** What the bin calls it. */
  nameOf?: (fields: Fields[K]) => string;
  /** Too slight for the list of the bin, which it would crowd. It can be restored all the same, as Undo does. */
  isUnlistedInBin?: boolean;
  /** The other records that must exist before it can be saved. */
  needs?: (fields: Fields[K]) => (string | null)[];
  /** The players whose record it is part of, and who are therefore archived and not deleted. */
  playersKept?: (fields: Fields[K]) => (string | null)[];

  /** Fields that an edit carries together or not at all. */
  groups?: readonly (readonly FieldName<K>[])[];
  /** A change that fits whatever the rest of its group holds, and so need not carry it. */
  standsAlone?: (name: FieldName<K>, after: Fields[K]) => boolean;
  /** What to write on top of someone else's newer version, where that is not simply the edit's changes. */
  merge?: (edit: Edit<Fields[K]>, current: Fields[K]) => Partial<Fields[K]>;

  /** The server asks before it refuses invalid fields, so those may be missing. */
  place?: (fields: Partial<Fields[K]>, team: TeamCalendar) => Place<FieldName<K>> | null;
  /** How many a team can have on any plan, and the field that shows the problem. */
  mostInTeam?: { count: number; field: FieldName<K>; problem: Problem };
  /** How many one parent can have, for a kind with too many for `checkAmong` to be given them all. */
  mostUnderParent?: { count: number; problem: Problem };
  /** What is wrong with it beside the other records of its kind under its parent, by field. */
  checkAmong?: (fields: Fields[K], others: readonly Fields[K][]) => Record<string, Problem> | null;

  /** It is made by uploading a file, and never edited. */
  isUpload?: boolean;
  /** A match has many and the first screen needs none, so a device fetches and reads them after it has opened. */
  loadsLate?: boolean;
  /** For rows that a match is taken to have from the start: two people can begin the same one, and none is deleted. */
  row?: {
    idOf: (fields: Fields[K]) => string;
    matchIdOf: (id: string) => string;
    blank: (fields: Fields[K], match: Match) => Fields[K];
    /** What changes in the row when its match's length does. */
    fittedTo: (fields: Fields[K], changes: Partial<MatchFields>) => Partial<Fields[K]>;
  };
}
