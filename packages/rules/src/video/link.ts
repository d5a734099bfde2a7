import { inputLimits } from "../input/limits";
import { findAddress } from "./find-address";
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

/** Reads "90", "90s", "1h2m3s" and "1:02:03". */
function readStart(address: URL): number | null {
  const fragment = new URLSearchParams(address.hash.slice(1));
  const typed = address.searchParams.get("t") ?? address.searchParams.get("start") ?? fragment.get("t") ?? "";
  const parts =
    /^(?:(\d{1,2})h)?(?:(\d{1,4})m)?(?:(\d{1,6})(?:\.\d+)?s?)?$/i.exec(typed) ??
    /^(?:(\d{1,2}):)?(\d{1,3}):(\d\d)$/.exec(typed);
  const [, hours = 0, minutes = 0, seconds = 0] = parts ?? [];
  const total = 3600 * Number(hours) + 60 * Number(minutes) + Number(seconds);
  return total > 0 && total <= inputLimits.videoSeconds ? total : null;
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
