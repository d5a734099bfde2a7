import type { Moment } from "../records/moment";
import type { Video } from "../records/video";
import { parseVideoLink } from "../video/link";
import { inVideoOrder } from "../video/order";
import {
  clockOf,
  isPeriod,
  type LiveMatch,
  type LiveTime,
  minuteMs,
  type PeriodName,
  plannedPeriods,
  timeAtClock,
} from "./clock";
import type { LiveLog } from "./log";

const runUpSeconds = 20;

export interface VideoSpot {
  video: Video;
  /** Where to play from. */
  seconds: number;
  url: string;
  /** False where the site takes no start time, so the app must say which time to go to. */
  startsThere: boolean;
}

function spotAt(video: Video, wanted: number | null): VideoSpot {
  const link = parseVideoLink(video.url);
  const seconds = wanted ?? link?.startSeconds ?? 0;
  const url = link?.urlAt?.(seconds);
  return { video, seconds, url: url ?? video.url, startsThere: url !== undefined || seconds === 0 };
}

/** Null without a pin, and while the link that it is pinned to is deleted. */
export function pinOf(taps: readonly Moment[], videos: readonly Video[]): VideoSpot | null {
  for (const { videoId, videoSeconds } of taps) {
    const pinned = videos.find(({ id }) => id === videoId);
    if (pinned) return spotAt(pinned, videoSeconds);
  }
  return null;
}

/** Where a goal or a highlight can be watched: at its pin, or else just before it in the first film of its period. */
export function videoSpotOf(
  taps: readonly Moment[],
  time: LiveTime | null,
  videos: readonly Video[],
): VideoSpot | null {
  const pin = pinOf(taps, videos);
  if (pin || !time) return pin;
  for (const video of inVideoOrder(videos)) {
    const kickOff = video.kickOffs.find((one) => isPeriod(one, time));
    if (kickOff) return spotAt(video, Math.max(0, kickOff.seconds + time.seconds - runUpSeconds));
  }
  return null;
}

/** The period and minute that a time in a video shows. Null outside the periods whose kick-offs it has. */
export function minuteOnVideo(
  { kickOffs }: Video,
  seconds: number,
  match: LiveMatch,
  { periods }: LiveLog,
): (PeriodName & { minute: number }) | null {
  const [kickOff] = kickOffs.filter((one) => one.seconds <= seconds).sort((a, b) => b.seconds - a.seconds);
  const planned = kickOff && plannedPeriods(match).find((period) => isPeriod(kickOff, period));
  if (!planned) return null;
  const elapsed = 1000 * (seconds - kickOff.seconds);
  const live = periods.find(({ index }) => index === planned.index);
  const lasted = live?.endedAt ? live.endedAt - live.startedAt : planned.length * minuteMs;
  const { minuteInPeriod } = timeAtClock(planned, live ? clockOf(live, live.startedAt + elapsed) : elapsed);
  if (elapsed > lasted || minuteInPeriod > 2 * planned.length) return null;
  return { period: planned.period, extraTime: planned.extraTime, minute: minuteInPeriod };
}

/** Where a period begins in a film that ran on from an earlier kick-off. Null unless both starts were tapped. */
export function kickOffInUncutFilm(
  earlier: Video["kickOffs"][number],
  period: PeriodName,
  { periods }: LiveLog,
): number | null {
  const [from, to] = [earlier, period].map((name) => periods.find((one) => isPeriod(one, name)));
  if (!from || !to || to.startedAt <= from.startedAt) return null;
  return earlier.seconds + Math.round((to.startedAt - from.startedAt) / 1000);
}
