import { expect, test } from "bun:test";
import { parseVideoLink, videoSchema } from "@ysr/rules";
import { array, assert, constantFrom, oneof, property, string, tuple } from "fast-check";
import links from "./data/video-links.json";
import { problemsOf, seeded } from "./support";

// Every id here is invented.
const watch = "https://www.youtube.com/watch?v=Zq3kT9_xW1c";

test.each(links)("$why", ({ input, valid, site, videoId, startSeconds }) => {
  const link = parseVideoLink(input);
  if (!valid) return expect(link).toBeNull();
  expect(link).toMatchObject({ site, startSeconds: startSeconds ?? null, ...(videoId && { videoId }) });
  expect(link.url).not.toMatch(/si=|utm_|feature=|share=/);
});

test.each([
  ["https://m.youtube.com/live/Zq3kT9_xW1c?si=abc&t=1h2m3s", `${watch}&t=3723s`],
  ["決勝の動画です→https://youtu.be/Zq3kT9_xW1c見てね！", watch],
  ["ｈｔｔｐｓ：／／ｙｏｕｔｕ．ｂｅ／Ｚｑ３ｋＴ９＿ｘＷ１ｃ", watch],
  ["https://vimeo.com/918273645/0f1e2d3c4b?share=copy#t=90", "https://vimeo.com/918273645/0f1e2d3c4b#t=90s"],
  ["https://player.vimeo.com/video/1?badge=0&h=0f1e2d3c4b", "https://player.vimeo.com/video/1?h=0f1e2d3c4b"],
])("%s is stored clean", (typed, stored) => {
  expect(parseVideoLink(typed).url).toBe(stored);
});

test("another moment replaces the start time, on the sites that take one", () => {
  expect(parseVideoLink(`${watch}&t=90`).urlAt(754)).toBe(`${watch}&t=754s`);
  expect(parseVideoLink(`${watch}&t=90`).urlAt(0)).toBe(watch);
  expect(parseVideoLink("vimeo.com/1#t=5").urlAt(754)).toBe("https://vimeo.com/1#t=754s");
  expect(parseVideoLink("https://app.veo.co/matches/final/").urlAt).toBeNull();
});

test("a link past the length limit is refused by name", () => {
  const video = { matchId: crypto.randomUUID(), sortOrder: 0, url: `${watch}&x=${"a".repeat(2048)}` };
  expect(parseVideoLink(video.url)).toBeNull();
  expect(problemsOf(videoSchema, video)).toEqual({ url: "linkTooLong" });
});

const junk = oneof(
  string({ unit: "binary", maxLength: 8 }),
  constantFrom("", " ", "@", "/", "\\", "#t=9", "?t=1m", "&t=0", ".example", ":1", "%2e", "://", ")."),
);
const damagedLink = tuple(
  constantFrom(...links.map(({ input }) => input)),
  array(junk, { minLength: 3, maxLength: 3 }),
  constantFrom(0, 8, 16, 23, 99),
).map(
  ([link, [before, inside, after], at]) => `${before} ${link.slice(0, at)}${inside}${link.slice(at)}${after}`,
);

test("whatever is pasted gives null or a clean https link on an accepted host", () => {
  const hosts = ["www.youtube.com", "vimeo.com", "player.vimeo.com", "app.veo.co", "www.hudl.com"];
  let accepted = 0;
  assert(
    property(oneof(damagedLink, string({ unit: "binary" })), (text) => {
      const link = parseVideoLink(text);
      if (!link) return;
      accepted += 1;
      expect(hosts.map((host) => `https://${host}`)).toContain(new URL(link.url).origin);
      expect(parseVideoLink(link.url)).toMatchObject({ url: link.url, startSeconds: link.startSeconds });
    }),
    { ...seeded, numRuns: 5000 },
  );
  expect(accepted).toBeGreaterThan(100);
});
