import type * as z from "zod";
import { isAppearance } from "../football/player-totals";
import { blankStat, refitPeriods } from "../football/playing-time";
import { seasonBounds, seasonOf } from "../football/time";
import { inputLimits } from "../input/limits";
import { matchSchema, mergeMatchEdit, resultFieldNames, walkovers } from "../records/match";
import { momentSchema, playersIn } from "../records/moment";
import { photoSchema } from "../records/photo";
import { clubHistorySchema, playerSchema, trainingCentreSchema } from "../records/player";
import { matchIdOfStat, mergeStatEdit, statId, statSchema } from "../records/stat";
import { venueSchema } from "../records/venue";
import { mergeVideoEdit, videoSchema } from "../records/video";
import type { FieldName, Fields, Kind, KindRules, ParentKind } from "./kind-rules";

/** The registry. A kind comes after those that it points to. */
export const kinds: { [K in Kind]: KindRules<K> } = {
  venue: {
    path: "venues",
    schema: venueSchema,
    nameOf: ({ name }) => name,
    groups: [["lat", "lng"]],
    place: () => ({ limit: "venues", among: [] }),
    mostInTeam: { count: inputLimits.venues, field: "name", problem: "tooManyVenues" },
  },
  player: {
    path: "players",
    schema: playerSchema,
    nameOf: ({ name }) => name,
    place: () => ({ limit: "players", among: [{ field: "archived", oneOf: [false] }] }),
  },
  match: {
    path: "matches",
    schema: matchSchema,
    nameOf: ({ opponent }) => opponent,
    needs: ({ venueId, kicks }) => [venueId, ...kicks.map((kick) => kick.playerId)],
    playersKept: ({ kicks }) => kicks.map((kick) => kick.playerId),
    groups: [resultFieldNames, ["startsAt", "hasTime"]],
    standsAlone: (name, after) =>
      (name === "recordResult" && after.recordResult) || (name === "status" && !after.status),
    merge: mergeMatchEdit,
    place: ({ startsAt }, team) =>
      startsAt
        ? {
            limit: "matches",
            among: [
              { field: "startsAt", ...seasonBounds(seasonOf(startsAt, team), team) },
              { field: "status", oneOf: [null, ...walkovers] },
            ],
          }
        : null,
  },
  video: {
    path: "videos",
    schema: videoSchema,
    nameOf: ({ title, url }) => title ?? url,
    parents: ["match"],
    merge: mergeVideoEdit,
    checkAmong({ url }, others) {
      if (others.some((other) => other.url === url)) return { url: "linkAlreadyAdded" };
      return others.length >= inputLimits.videosPerMatch ? { url: "tooManyLinks" } : null;
    },
  },
  photo: {
    path: "photos",
    schema: photoSchema,
    parents: ["match", "player"],
    isUpload: true,
    place: ({ matchId }) =>
      matchId
        ? { limit: "photos", among: [{ field: "matchId", oneOf: [matchId] }] }
        : { limit: "profile", among: [] },
    checkAmong: (_, others) =>
      others.length >= inputLimits.photosPerMatch ? { photo: "tooManyPhotos" } : null,
  },
  clubHistory: {
    path: "club-history",
    schema: clubHistorySchema,
    nameOf: ({ club }) => club,
    parents: ["player"],
    groups: [["fromDate", "toDate"]],
    place: () => ({ limit: "profile", among: [] }),
  },
  trainingCentre: {
    path: "training-centres",
    schema: trainingCentreSchema,
    nameOf: ({ level }) => level,
    parents: ["player"],
    place: () => ({ limit: "profile", among: [] }),
  },
  moment: {
    path: "moments",
    schema: momentSchema,
    parents: ["match"],
    isUnlistedInBin: true,
    needs: playersIn,
    playersKept: playersIn,
    groups: [
      ["period", "extraTime", "minute"],
      ["playerId", "ownGoal"],
      ["onIds", "offIds"],
      ["videoId", "videoSeconds"],
    ],
    place: (moment) => (playersIn(moment).length > 0 ? { limit: "playerStats", among: [] } : null),
    mostUnderParent: { count: inputLimits.momentsPerMatch, problem: "tooManyMoments" },
    loadsLate: true,
  },
  stat: {
    path: "stats",
    schema: statSchema,
    parents: ["match"],
    needs: ({ playerId }) => [playerId],
    playersKept: (row) => (isAppearance(row) ? [row.playerId] : []),
    merge: mergeStatEdit,
    place: () => ({ limit: "playerStats", among: [] }),
    loadsLate: true,
    row: {
      idOf: statId,
      matchIdOf: matchIdOfStat,
      blank: ({ playerId }, match) => blankStat(match, playerId),
      fittedTo: ({ periods }, changes) => ({ periods: refitPeriods(periods, changes) }),
    },
  },
};

export const kindNames = Object.keys(kinds) as Kind[];

/** False for a kind that only a newer version knows. */
export function isKind(name: string): name is Kind {
  return Object.hasOwn(kinds, name);
}

export function fieldNames<K extends Kind>(kind: K): FieldName<K>[] {
  return Object.keys(kinds[kind].schema.shape) as FieldName<K>[];
}

/** Reads one field by itself. Undefined if the value is not valid. */
export function readField<K extends Kind>(kind: K, name: FieldName<K>, value: unknown): unknown {
  return (kinds[kind].schema.shape[name] as z.ZodType).safeParse(value).data;
}

export const parentFields = { match: "matchId", player: "playerId" } as const;

export interface Parent {
  kind: ParentKind;
  id: string;
}

export function parentOfRecord<K extends Kind>(kind: K, fields: Partial<Fields[K]>): Parent | null {
  for (const parent of kinds[kind].parents ?? []) {
    const id: unknown = Reflect.get(fields, parentFields[parent]);
    if (typeof id === "string") return { kind: parent, id };
  }
  return null;
}

/** The kinds that are listed under a record of this kind and deleted with it, each with the field that names it. */
export function kindsUnder(kind: Kind): { child: Kind; field: (typeof parentFields)[ParentKind] }[] {
  return kindNames.flatMap((child) =>
    (kinds[child].parents ?? [])
      .filter((parent) => parent === kind)
      .map((parent) => ({ child, field: parentFields[parent] })),
  );
}
