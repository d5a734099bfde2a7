import {
  formatMinute,
  formatVideoTime,
  inVideoOrder,
  isPeriod,
  type Match,
  type PlannedPeriod,
  plannedPeriods,
  type Scene,
  type Video,
  type VideoLink,
  type VideoSite,
} from "@ysr/rules";
import { t } from "@/locales";
import { nameOfPeriod, type Names, scorerName } from "../timeline/words";

const siteNames: Record<VideoSite, string> = { youtube: "YouTube", vimeo: "Vimeo", veo: "Veo", hudl: "Hudl" };

/** "YouTube · from 1:30" */
export function linkInWords({ site, startSeconds }: VideoLink): string {
  if (startSeconds === null) return siteNames[site];
  return `${siteNames[site]} · ${t("videos.from", { time: formatVideoTime(startSeconds) })}`;
}

/** Its title, or "Video 2". */
export function videoName({ id, title }: Video, videos: readonly Video[]): string {
  const place = inVideoOrder(videos).findIndex((video) => video.id === id);
  return title ?? t("videos.untitled", { number: place < 0 ? videos.length + 1 : place + 1 });
}

/** A match of one period has no name for it that suits a time in a video. */
export function nameOfKickOff(period: PlannedPeriod, match: Match): string {
  return match.format === "single" && !period.extraTime ? t("timeline.kickOff") : nameOfPeriod(period, match);
}

/** "First half 1:30 · Second half 24:10" */
export function kickOffsInWords({ kickOffs }: Video, match: Match): string {
  return plannedPeriods(match)
    .flatMap((period) => {
      const kickOff = kickOffs.find((one) => isPeriod(one, period));
      return kickOff ? `${nameOfKickOff(period, match)} ${formatVideoTime(kickOff.seconds)}` : [];
    })
    .join(" · ");
}

/** The parts of a scene that can name a child. Some may be empty. */
export function detailsOf(scene: Scene, names: Names): string[] {
  return scene.type === "goal" ? [scorerName(scene, names)] : [names(scene.playerId), scene.note ?? ""];
}

/** "Our goal 2 · 12′ · Aoi" */
export function sceneInWords(scene: Scene, names: Names): string {
  const isGoal = scene.type === "goal";
  const kind = isGoal ? t(`videos.goal.${scene.side}`, { place: scene.place }) : t("timeline.highlight");
  const when = scene.time
    ? formatMinute(scene.time)
    : isGoal && scene.extraTime && t("matches.stages.extraTime");
  return [kind, when, ...detailsOf(scene, names)].filter(Boolean).join(" · ");
}
