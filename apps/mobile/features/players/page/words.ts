import { formatMinute, type LoggedMatch, type ReelItem } from "@ysr/rules";
import { t } from "@/locales";
import { formatDay } from "../../common/dates";

/** "May 10, 2026 · vs Red FC" */
export function matchInWords({ match, day }: LoggedMatch): string {
  return `${formatDay(day, "medium")} · ${t("players.reel.against", { opponent: match.opponent })}`;
}

/** "Goal", "2 goals", or a highlight's note. */
function deedName({ goals, taps }: ReelItem): string {
  if (goals > 1) return t("players.counted.goals", { count: goals });
  return goals === 1 ? t("players.reel.goal") : taps[0]?.note || t("players.reel.highlight");
}

/** "12′ Goal" */
export function timedDeedName(item: ReelItem): string {
  return item.time ? `${formatMinute(item.time)} ${deedName(item)}` : deedName(item);
}
