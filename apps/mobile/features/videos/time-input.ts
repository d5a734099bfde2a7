import { formatVideoTime, readSpot, type VideoLink } from "@ysr/rules";
import { t } from "@/locales";

/** For a field that takes a time in a video. A number pad has no colon. */
export const timeInput = {
  keyboardType: "numbers-and-punctuation",
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
} as const;

/** Says how "130" or a pasted link was understood. Undefined where the text says it itself. */
export function timeAsRead(text: string, link: VideoLink | null): string | undefined {
  const spot = readSpot(text, link);
  const time = typeof spot === "number" && formatVideoTime(spot);
  return time && time !== text ? t("videos.time.readAs", { time }) : undefined;
}
