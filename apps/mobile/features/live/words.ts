import { formatMinute, type Match, type Moment, type PeriodName, timeOf } from "@ysr/rules";
import { t } from "@/locales";
import { periodName } from "../results/words";
import type { Recording } from "./useRecording";

/** "Second half", "Extra time 1". */
export function livePeriodName({ format }: Match, { period, extraTime }: PeriodName): string {
  if (extraTime) return t("live.extraPeriod", { period });
  return format === "single" ? t("matches.stages.regulation") : periodName(format, period - 1);
}

/** What Undo would remove: "Our goal · Aoi · 12′". */
export function tapInWords(tap: Moment, { match, log, squad }: Recording): string {
  const namesOf = (ids: readonly (string | null)[]): string =>
    squad.children
      .filter(({ player }) => ids.includes(player.id))
      .map(({ shortName }) => shortName)
      .join(t("matchDay.separator"));
  if (tap.type === "change") {
    const moves = [
      tap.onIds.length > 0 && `↑ ${namesOf(tap.onIds)}`,
      tap.offIds.length > 0 && `↓ ${namesOf(tap.offIds)}`,
    ];
    return moves.filter(Boolean).join(" ");
  }
  const side = tap.side ?? "for";
  if (tap.type === "kick") return t(`live.kick.${side}.${tap.scored ? "scored" : "missed"}`);
  if (tap.type !== "goal" && tap.type !== "block" && tap.type !== "highlight")
    return t(`live.taps.${tap.type}`);
  const time = timeOf(tap, match, log.periods);
  const what = tap.type === "goal" ? t(`live.goal.${side}`) : t(`live.${tap.type}`);
  const who = tap.ownGoal ? t("live.ownGoal") : namesOf([tap.playerId]);
  return [what, who, time && formatMinute(time)].filter(Boolean).join(" · ");
}
