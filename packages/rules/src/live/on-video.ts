import type { Moment } from "../records/moment";
import type { Video } from "../records/video";
import { parseVideoLink } from "../video/link";
import { inVideoOrder } from "../video/order";
import { isPeriod, type LiveTime } from "./clock";

const runUpSeconds = 20;

export interface VideoSpot {
  video: Video;
  /** Where to play from. */
  seconds: number;
  url: string;
  /** False on a site without start times, where the app says which time to go to. */
  startsThere: boolean;
}

function spotAt(video: Video, seconds: number): VideoSpot {
  const urlAt = parseVideoLink(video.url)?.urlAt;
  return { video, seconds, url: urlAt?.(seconds) ?? video.url, startsThere: Boolean(urlAt) };
}

/** Where a goal or a highlight can be watched: at its pin, or else just before it in the first film of its period. */
export function videoSpotOf(
  taps: readonly Moment[],
  time: LiveTime | null,
  videos: readonly Video[],
): VideoSpot | null {
  for (const { videoId, videoSeconds } of taps) {
    const pinned = videos.find(({ id }) => id === videoId);
    if (pinned) return spotAt(pinned, videoSeconds ?? 0);
  }
  if (!time) return null;
  for (const video of inVideoOrder(videos)) {
    const kickOff = video.kickOffs.find((one) => isPeriod(one, time));
    if (kickOff) return spotAt(video, Math.max(0, kickOff.seconds + time.seconds - runUpSeconds));
  }
  return null;
}
