import { inputLimits } from "../input/limits";
import { findAddress } from "./find-address";
import { readVideoTime } from "./memo-times";
import { readersByHost, type VideoPage, type VideoSite } from "./sites";

export interface VideoLink {
  /** Always https, on an accepted host, without tracking. */
  url: string;
  site: VideoSite;
  videoId: string | null;
  startSeconds: number | null;
  /** The same video from another moment; null where the page takes no start time. */
  urlAt: ((seconds: number) => string) | null;
}

function readStart(address: URL): number | null {
  const fragment = new URLSearchParams(address.hash.slice(1));
  const typed = address.searchParams.get("t") ?? address.searchParams.get("start") ?? fragment.get("t") ?? "";
  // Some sites add a fraction of a second.
  return readVideoTime(typed.replace(/(\d)\.\d+s?$/, "$1")) || null;
}

function readPage(address: URL): VideoPage | null {
  if (address.username || address.password || address.port) return null;
  return (
    readersByHost.get(address.hostname)?.(address.pathname.replace(/\/$/, ""), address.searchParams) ?? null
  );
}

/** The video link in whatever a Share button gave, or null. */
export function parseVideoLink(text: string): VideoLink | null {
  const address = text.length <= inputLimits.link ? findAddress(text) : null;
  const page = address && readPage(address);
  if (!address || !page) return null;
  const { site, videoId, startPrefix } = page;
  if (!startPrefix) return { url: page.url, site, videoId, startSeconds: null, urlAt: null };
  const urlAt = (seconds: number): string =>
    seconds > 0 ? `${page.url}${startPrefix}${seconds}s` : page.url;
  const startSeconds = readStart(address);
  return { url: urlAt(startSeconds ?? 0), site, videoId, startSeconds, urlAt };
}

export type TypedSpot = number | "unreadable" | "otherVideo" | "noStartTime";

/** A time in this video, typed or pasted as a link that was shared at that time, or why it is not one. */
export function readSpot(text: string, video: VideoLink | null): TypedSpot {
  const pasted = parseVideoLink(text);
  if (!pasted) return readVideoTime(text) ?? "unreadable";
  if (video && pasted.videoId !== video.videoId) return "otherVideo";
  return pasted.startSeconds ?? "noStartTime";
}
