export type VideoSite = "youtube" | "vimeo" | "veo" | "hudl";

/** A page that plays a video, rebuilt from its parts so that nothing else in the address survives. */
export interface VideoPage {
  site: VideoSite;
  url: string;
  videoId: string | null;
  /** What goes between the address and a start time in seconds; null where the page takes none. */
  startPrefix: string | null;
}

type PageReader = (path: string, query: URLSearchParams) => VideoPage | null;

const youtube = "https://www.youtube.com";

function youtubeVideo(videoId: string | null | undefined): VideoPage | null {
  const isId = videoId && /^[\w-]{11}$/.test(videoId) && !["videoseries", "live_stream"].includes(videoId);
  return isId ? { site: "youtube", url: `${youtube}/watch?v=${videoId}`, videoId, startPrefix: "&t=" } : null;
}

function youtubeCollection(path: string): VideoPage {
  return { site: "youtube", url: youtube + path, videoId: null, startPrefix: null };
}

const readYoutube: PageReader = (path, query) => {
  if (path === "/watch" && query.has("v")) return youtubeVideo(query.get("v"));
  if (["/playlist", "/watch", "/embed/videoseries"].includes(path)) {
    const list = query.get("list") ?? "";
    return /^[\w-]{12,64}$/.test(list) ? youtubeCollection(`/playlist?list=${list}`) : null;
  }
  if (/^\/clip\/[\w-]{12,64}$/.test(path)) return youtubeCollection(path);
  return youtubeVideo(/^\/(?:shorts|live|embed|v)\/([^/]+)$/.exec(path)?.[1]);
};

function vimeoVideo(url: string, videoId: string): VideoPage {
  return { site: "vimeo", url, videoId, startPrefix: "#t=" };
}

function unlistedHash(query: URLSearchParams): string | undefined {
  return /^[0-9a-f]{6,20}$/i.exec(query.get("h") ?? "")?.[0];
}

const readVimeo: PageReader = (path, query) => {
  const address = `https://vimeo.com${path}`;
  if (/^\/event\/\d{1,12}(?:\/[0-9a-f]{6,20})?$/.test(path)) {
    return { site: "vimeo", url: address, videoId: null, startPrefix: null };
  }
  // A showcase can unlock a video that is private elsewhere, so its path stays.
  const showcased = /^\/(?:showcase|album)\/\d{1,12}\/video\/(\d{1,12})$/.exec(path)?.[1];
  if (showcased) return vimeoVideo(address, showcased);
  const chosen = query.get("video") ?? "";
  if (/^\/(?:showcase|album)\/\d{1,12}$/.test(path) && /^\d{1,12}$/.test(chosen)) {
    return vimeoVideo(`${address}?video=${chosen}`, chosen);
  }
  const [, videoId, hash = unlistedHash(query)] =
    /^(?:\/channels\/[\w-]+|\/groups\/[\w-]+\/videos)?\/(\d{1,12})(?:\/([0-9a-f]{6,20}))?$/i.exec(path) ?? [];
  return videoId ? vimeoVideo(`https://vimeo.com/${videoId}${hash ? `/${hash}` : ""}`, videoId) : null;
};

// A video can be embeddable yet hidden on vimeo.com, so a player address stays one.
const readVimeoPlayer: PageReader = (path, query) => {
  const videoId = /^\/video\/(\d{1,12})$/.exec(path)?.[1];
  const hash = unlistedHash(query);
  return videoId ? vimeoVideo(`https://player.vimeo.com${path}${hash ? `?h=${hash}` : ""}`, videoId) : null;
};

const readVeo: PageReader = (path) => {
  const videoId = /^\/matches\/([\w-]{1,200})$/.exec(path)?.[1];
  return videoId ? { site: "veo", url: `https://app.veo.co${path}/`, videoId, startPrefix: null } : null;
};

const readHudl: PageReader = (path) => {
  const page =
    /^(?:\/embed)?(\/video\/\d{1,3}\/\d{1,12}\/([0-9a-f]{24}))$/i.exec(path) ??
    /^(\/v\/(\w{1,32}))$/.exec(path);
  const [, cleanPath, videoId] = page ?? [];
  return videoId
    ? { site: "hudl", url: `https://www.hudl.com${cleanPath}`, videoId, startPrefix: null }
    : null;
};

export const readersByHost: ReadonlyMap<string, PageReader> = new Map([
  ["youtube.com", readYoutube],
  ["www.youtube.com", readYoutube],
  ["m.youtube.com", readYoutube],
  ["music.youtube.com", readYoutube],
  ["youtube-nocookie.com", readYoutube],
  ["www.youtube-nocookie.com", readYoutube],
  ["youtu.be", (path) => youtubeVideo(path.slice(1))],
  ["vimeo.com", readVimeo],
  ["www.vimeo.com", readVimeo],
  ["player.vimeo.com", readVimeoPlayer],
  ["app.veo.co", readVeo],
  ["hudl.com", readHudl],
  ["www.hudl.com", readHudl],
]);
