import { isPeriod, type LiveMatch, type PlannedPeriod, plannedPeriods } from "../live/clock";
import { pinOf, videoSpotOf } from "../live/on-video";
import type { Video } from "../records/video";
import { formatVideoTime } from "./memo-times";
import type { Scene } from "./scenes";

// YouTube ignores the whole list unless it starts at 0:00, has three chapters and each lasts ten seconds.
const leastChapters = 3;
const leastSeconds = 10;
const descriptionBytes = 5000;
// With more, a description would have no room for their titles.
const mostChapters = 150;

export interface Chapter {
  seconds: number;
  title: string;
}

export interface ChapterTitles {
  period: (period: PlannedPeriod) => string;
  scene: (scene: Scene) => string;
}

/** The kick-offs, goals and highlights that this video shows, in no order. */
export function chaptersIn(
  video: Video,
  match: LiveMatch,
  scenes: readonly Scene[],
  titles: ChapterTitles,
): Chapter[] {
  const kickOffOf = (period: Scene["time"] | PlannedPeriod): number | undefined =>
    video.kickOffs.find((one) => period && isPeriod(one, period))?.seconds;
  const kickOffs = plannedPeriods(match).flatMap((period) => {
    const seconds = kickOffOf(period);
    return seconds === undefined ? [] : { seconds, title: titles.period(period) };
  });
  const shown = scenes.flatMap((scene) => {
    const spot = videoSpotOf(scene.taps, scene.time, [video]);
    // An early goal's run-up would put it above its own kick-off.
    const earliest = pinOf(scene.taps, [video]) ? 0 : (kickOffOf(scene.time) ?? 0);
    return spot ? { seconds: Math.max(spot.seconds, earliest), title: titles.scene(scene) } : [];
  });
  return [...kickOffs, ...shown];
}

/** A description refuses angle brackets, and would read a time in a title as one more chapter. */
function safeTitle(title: string): string {
  return title
    .replaceAll("<", "‹")
    .replaceAll(">", "›")
    .replace(/(\d)[:：](?=\d)/g, "$1.");
}

function byteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}

function cutToBytes(text: string, bytes: number): string {
  const letters = Array.from(text).slice(0, bytes);
  while (byteLength(letters.join("")) > bytes) letters.pop();
  return letters.join("");
}

/** Text that YouTube takes as chapters, or null if there are too few. Those close together share a line. */
export function chaptersText(chapters: readonly Chapter[], opening: string): string | null {
  const spaced: { seconds: number; titles: string[] }[] = [{ seconds: 0, titles: [] }];
  for (const { seconds, title } of [...chapters].sort((a, b) => a.seconds - b.seconds)) {
    const last = spaced.at(-1);
    if (last && seconds - last.seconds < leastSeconds) last.titles.push(title);
    else spaced.push({ seconds, titles: [title] });
  }
  if (spaced.length < leastChapters) return null;
  const lines = spaced
    .slice(0, mostChapters)
    .map(({ seconds, titles }) => `${formatVideoTime(seconds)} ${safeTitle(titles.join(" / ") || opening)}`);
  const text = lines.join("\n");
  if (byteLength(text) <= descriptionBytes) return text;
  return lines.map((line) => cutToBytes(line, Math.floor(descriptionBytes / lines.length) - 1)).join("\n");
}
