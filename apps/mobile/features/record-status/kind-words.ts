import { type FieldName, type Fields, formatVideoTime, type Kind } from "@ysr/rules";
import type { ParseKeys } from "i18next";
import { t } from "@/locales";
import { formatDay } from "../common/dates";
import { formatName, homeOrAwayName, kickOffText, typeName } from "../results/words";
import {
  kickOffsText,
  kicksText,
  type Line,
  type Lookups,
  minutesText,
  momentName,
  namesText,
  periodLines,
  placeText,
  resultText,
  tapTimeText,
  typedMinuteText,
} from "./values";

export interface FieldWords<K extends Kind> {
  label: ParseKeys;
  /** Left out where the value reads well as it is. */
  value?: (fields: Fields[K], lookups: Lookups) => string | null | undefined;
  /** For a list whose items change one by one: a line for each item that either version has. */
  items?: (fields: Fields[K], other: Fields[K]) => Line[];
  /** It travels with other fields and is mostly empty, so it is then left out of a list of values. */
  isQuiet?: boolean;
  /** Another field says as much, so it is left out of such a list too. */
  isImplied?: (fields: Fields[K]) => boolean;
}

interface KindWords<K extends Kind> {
  label: ParseKeys;
  /** What a person would call the record. */
  subject: (fields: Fields[K], lookups: Lookups) => (string | null | undefined)[];
  /** A field has words of its own, names the field whose words tell it too, or is null: users never edit it. */
  fields: Record<FieldName<K>, FieldWords<K> | FieldName<K> | null>;
}

/** Records and their fields go by the names that their own screens give them. */
export const kindWords: { [K in Kind]: KindWords<K> } = {
  match: {
    label: "matches.detail.title",
    subject: ({ opponent }) => [opponent],
    fields: {
      type: { label: "matches.type", value: ({ type }) => typeName(type) },
      opponent: { label: "matches.form.opponent" },
      startsAt: { label: "matches.form.time", value: (match, { timeZone }) => kickOffText(match, timeZone) },
      hasTime: "startsAt",
      competition: { label: "matches.competition" },
      round: { label: "matches.round" },
      placing: { label: "matches.placing" },
      homeOrAway: {
        label: "matches.homeOrAway",
        value: ({ homeOrAway }) => homeOrAway && homeOrAwayName(homeOrAway),
      },
      venueId: {
        label: "matches.form.venue",
        value: ({ venueId }, { venues }) =>
          venueId && (venues.get(venueId)?.name ?? t("records.deletedVenue")),
      },
      format: { label: "matches.form.format", value: ({ format }) => formatName(format) },
      periodMinutes: { label: "matches.form.periodMinutes" },
      etMinutes: { label: "records.etMinutes" },
      recordResult: {
        label: "matches.form.recordResult",
        value: ({ recordResult }) => t(recordResult ? "sync.yes" : "sync.no"),
        isImplied: ({ goalsFor }) => goalsFor !== null,
      },
      goalsFor: { label: "sync.fields.result", value: resultText },
      goalsAgainst: "goalsFor",
      status: "goalsFor",
      hasExtraTime: "goalsFor",
      etFor: "goalsFor",
      etAgainst: "goalsFor",
      hasPk: "goalsFor",
      pkFor: "goalsFor",
      pkAgainst: "goalsFor",
      kicks: { label: "matches.kicks.title", value: kicksText, isQuiet: true },
      memo: { label: "videos.memo.title" },
    },
  },
  venue: {
    label: "matches.form.venue",
    subject: ({ name }) => [name],
    fields: {
      name: { label: "players.form.name" },
      address: { label: "venues.address" },
      lat: { label: "venues.latitude" },
      lng: { label: "venues.longitude" },
      placeId: null,
    },
  },
  player: {
    label: "players.player",
    subject: ({ name }) => [name],
    fields: {
      name: { label: "players.form.name" },
      number: { label: "players.form.number" },
      position: { label: "players.form.position" },
      archived: { label: "players.archived", value: ({ archived }) => t(archived ? "sync.yes" : "sync.no") },
    },
  },
  video: {
    label: "sync.kinds.video",
    subject: ({ matchId }, { matches }) => [matches.get(matchId)?.opponent],
    fields: {
      matchId: null,
      url: { label: "videos.link" },
      title: { label: "sync.fields.title" },
      memo: { label: "videos.memo.title" },
      sortOrder: { label: "sync.fields.order", value: placeText },
      kickOffs: { label: "records.kickOffs", value: kickOffsText, isQuiet: true },
    },
  },
  photo: {
    label: "sync.kinds.photo",
    subject: ({ matchId, playerId }, { matches, players }) => [
      playerId && players.lastSeen(playerId)?.name,
      matchId && matches.get(matchId)?.opponent,
    ],
    fields: { matchId: null, playerId: null },
  },
  clubHistory: {
    label: "profile.clubHistory.title",
    subject: ({ playerId }, { players }) => [players.lastSeen(playerId)?.name],
    fields: {
      playerId: null,
      club: { label: "profile.clubHistory.club" },
      fromDate: { label: "profile.clubHistory.from", value: ({ fromDate }) => formatDay(fromDate, "medium") },
      toDate: {
        label: "profile.clubHistory.to",
        value: ({ toDate }) => toDate && formatDay(toDate, "medium"),
      },
    },
  },
  trainingCentre: {
    label: "profile.trainingCentre.title",
    subject: ({ playerId }, { players }) => [players.lastSeen(playerId)?.name],
    fields: {
      playerId: null,
      year: { label: "profile.trainingCentre.year" },
      level: { label: "profile.trainingCentre.level" },
      note: { label: "sync.fields.note" },
    },
  },
  moment: {
    label: "sync.kinds.moment",
    subject: (moment, { matches }) => [momentName(moment), matches.get(moment.matchId)?.opponent],
    fields: {
      matchId: null,
      type: null,
      phone: null,
      side: null,
      place: null,
      separate: null,
      settled: null,
      at: { label: "records.tappedAt", value: tapTimeText, isQuiet: true },
      minute: { label: "timeline.form.minute", value: typedMinuteText, isQuiet: true },
      period: "minute",
      extraTime: "minute",
      playerId: {
        label: "timeline.form.player",
        value: ({ playerId, ownGoal }, lookups) =>
          ownGoal ? t("timeline.ownGoal") : namesText([playerId], lookups),
        isQuiet: true,
      },
      ownGoal: "playerId",
      assistId: {
        label: "timeline.form.assist",
        value: ({ assistId }, lookups) => namesText([assistId], lookups),
        isQuiet: true,
      },
      onIds: {
        label: "lineUp.comingOn",
        value: ({ onIds }, lookups) => namesText(onIds, lookups),
        isQuiet: true,
      },
      offIds: {
        label: "lineUp.goingOff",
        value: ({ offIds }, lookups) => namesText(offIds, lookups),
        isQuiet: true,
      },
      scored: {
        label: "timeline.form.outcome",
        value: ({ type, scored }) =>
          type === "kick" ? t(scored ? "records.scored" : "records.missed") : null,
        isQuiet: true,
      },
      note: { label: "timeline.form.note", isQuiet: true },
      videoId: {
        label: "sync.kinds.video",
        value: ({ videoId, videoSeconds }) => videoId && formatVideoTime(videoSeconds ?? 0),
        isQuiet: true,
      },
      videoSeconds: "videoId",
    },
  },
  stat: {
    label: "players.stats",
    subject: ({ matchId, playerId }, { matches, players }) => [
      players.lastSeen(playerId)?.name,
      matches.get(matchId)?.opponent,
    ],
    fields: {
      matchId: null,
      playerId: null,
      goals: { label: "players.figures.goals" },
      assists: { label: "players.figures.assists" },
      blocks: { label: "players.figures.blocks" },
      periods: { label: "matches.periods.single", value: minutesText, items: periodLines },
    },
  },
};
