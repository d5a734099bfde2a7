import type { TableView } from "@ysr/client";
import {
  didNotPlay,
  formatMinute,
  formatVideoTime,
  isPeriod,
  type Kick,
  type MatchFields,
  matchFormats,
  minutesPlayed,
  type MomentFields,
  type Period,
  periodCount,
  plannedPeriods,
  resultOf,
  type StatFields,
  toWallTime,
  type VideoFields,
} from "@ysr/rules";
import { t } from "@/locales";
import { formatTime } from "../common/dates";
import { periodName, resultInWords, scoreText, statusName } from "../results/words";

// The values that take more than their own field to put into words.

export interface Lookups {
  timeZone: string;
  matches: TableView<"match">;
  players: TableView<"player">;
  venues: TableView<"venue">;
  videos: TableView<"video">;
  /** Gives the length of a match that the team no longer has. */
  deletedMatch: MatchFields | undefined;
}

export interface Line {
  field: string;
  value: string;
}

export function resultText(match: MatchFields): string | null {
  const result = resultOf(match);
  if (!result) return match.status && statusName(match.status);
  const text = resultInWords(result);
  const { etFor, etAgainst } = match;
  if (etFor === null || etAgainst === null) return text;
  return t("records.withExtraTime", { result: text, score: scoreText({ for: etFor, against: etAgainst }) });
}

/** "Us: Aoi scored, missed. Them: scored, scored." */
export function kicksText({ kicks }: MatchFields, { players }: Lookups): string | null {
  function kickText({ scored, playerId }: Kick): string {
    const outcome = t(scored ? "records.scored" : "records.missed");
    const name = playerId && (players.lastSeen(playerId)?.name ?? t("records.deletedPlayer"));
    return name ? t("records.kick", { name, outcome }) : outcome;
  }
  function ofSide(side: Kick["side"]): string {
    const own = kicks.filter((kick) => kick.side === side);
    return own.map(kickText).join(t("records.comma")) || t("matches.kicks.none");
  }
  return kicks.length > 0 ? t("records.kicks", { ours: ofSide("for"), theirs: ofSide("against") }) : null;
}

/** A link's place among the match's other links as they now stand. */
export function placeText({ matchId, url, sortOrder }: VideoFields, { videos }: Lookups): string {
  return String(
    1 + videos.under(matchId).filter((one) => one.url !== url && one.sortOrder < sortOrder).length,
  );
}

/** "0:12, 24:30" */
export function kickOffsText({ kickOffs }: VideoFields): string {
  return kickOffs.map(({ seconds }) => formatVideoTime(seconds)).join(t("records.comma"));
}

export function minutesText(
  { matchId, periods }: StatFields,
  { matches, deletedMatch }: Lookups,
): string | null {
  const match = matches.get(matchId) ?? deletedMatch;
  return match ? t("players.minutes", { minutes: minutesPlayed(periods, match) }) : null;
}

/** "Started, off at 12 min, back on at 15 min". */
function periodText(period: Period): string {
  if (period.start === "none") return t("records.didNotPlay");
  return [period, ...period.returns]
    .flatMap(({ onMin, offMin }, index) => [
      index === 0 && period.start === "starter"
        ? t("records.started")
        : t(index === 0 ? "records.on" : "records.backOn", { minute: onMin }),
      ...(offMin === null ? [] : [t("records.off", { minute: offMin })]),
    ])
    .join(t("records.comma"));
}

/** The periods are named by their number, since the match may have had another format then. */
export function periodLines({ periods }: StatFields, other: StatFields): Line[] {
  const length = Math.max(periods.length, other.periods.length);
  const format = matchFormats.find((one) => periodCount({ format: one, periodMinutes: 0 }) === length);
  return Array.from({ length }, (_, index) => ({
    field: periodName(format ?? "quarters", index),
    value: periodText(periods[index] ?? didNotPlay),
  }));
}

/** "Our goal", "Change". */
export function momentName({ type, side }: MomentFields): string {
  return t(`records.moments.${type === "goal" && side === "against" ? "theirGoal" : type}`);
}

export function tapTimeText({ at }: MomentFields, { timeZone }: Lookups): string | null {
  return at && formatTime(toWallTime(at, timeZone).time);
}

export function typedMinuteText(moment: MomentFields, { matches, deletedMatch }: Lookups): string | null {
  const match = matches.get(moment.matchId) ?? deletedMatch;
  const period = match && plannedPeriods(match).find((planned) => isPeriod(moment, planned));
  if (!period || moment.minute === null) return null;
  const played = Math.min(moment.minute, period.length);
  return formatMinute({ minute: period.offset + played, added: moment.minute - played });
}

/** Passes over null. */
export function namesText(
  playerIds: readonly (string | null)[],
  { players }: Pick<Lookups, "players">,
): string {
  return playerIds
    .flatMap((id) => (id ? [players.lastSeen(id)?.name ?? t("records.deletedPlayer")] : []))
    .join(t("records.comma"));
}
