import { formatVideoTime, type VideoLink, type VideoSite } from "@ysr/rules";
import { t } from "@/locales";

const siteNames: Record<VideoSite, string> = { youtube: "YouTube", vimeo: "Vimeo", veo: "Veo", hudl: "Hudl" };

/** "YouTube · from 1:30" */
export function linkInWords({ site, startSeconds }: VideoLink): string {
  if (startSeconds === null) return siteNames[site];
  return `${siteNames[site]} · ${t("videos.from", { time: formatVideoTime(startSeconds) })}`;
}
