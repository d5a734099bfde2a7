import { expect, test } from "bun:test";
import * as fc from "fast-check";
import {
  chaptersIn,
  chaptersText,
  kickOffInUncutFilm,
  memoEntries,
  minuteOnVideo,
  parseVideoLink,
  pinning,
  playerNamedIn,
  readSpot,
  readVideoTime,
  sceneAt,
  scenesOf,
  videoSpotOf,
} from "../src";
import { after, game, goal, halves, logOf, players, tap } from "./live-support";
import { seeded } from "./support";

const watch = "https://www.youtube.com/watch?v=abcdefghijk";
const from = (period, seconds, extraTime = false) => ({ period, extraTime, seconds });
const film = (kickOffs, fields = {}) => ({ id: players[11], url: watch, sortOrder: 0, kickOffs, ...fields });
const scenesIn = (moments, fields = {}) => scenesOf(game(fields), logOf(moments, fields));

test("a time is read as people type it, and refused where it could mean two things", () => {
  const read = {
    90: [
      "1:30",
      "01:30",
      "0:01:30",
      "90",
      " ９０ ",
      "１：３０",
      "1 : 30",
      "90s",
      "1m30s",
      "1 min 30 sec",
      "1分30秒",
    ],
    3723: ["1:02:03", "62:03", "1h2m3s", "１時間２分３秒"],
    0: ["0", "0:00"],
  };
  for (const [seconds, texts] of Object.entries(read))
    expect(texts.map(readVideoTime)).toEqual(texts.map(() => Number(seconds)));
  const refused = [
    "",
    " ",
    "1.30",
    "1 30",
    "1:5",
    "1:60",
    "12'",
    "-5",
    "1:2:3",
    "soon",
    "1000000",
    "99h9999m999999s",
  ];
  expect(refused.map(readVideoTime)).toEqual(refused.map(() => null));
});

test("a link that was shared at a time gives that time, if it is the same video", () => {
  const pasted = [
    "See https://youtu.be/abcdefghijk?si=x&t=95",
    watch,
    "https://youtu.be/zzzzzzzzzzz?t=9",
    "x",
  ];
  expect(pasted.map((text) => readSpot(text, parseVideoLink(watch)))).toEqual([
    95,
    "noStartTime",
    "otherVideo",
    "unreadable",
  ]);
});

test("each time in a memo gets its own words, whether they come before or after", () => {
  const entries = memoEntries("12:34 - Aoi's volley, 15:00 save\nWindy\nAoi 3:10, Ren 4:00\nAt 5:00 a run");
  expect(entries.map(({ seconds, words }) => [seconds, words])).toEqual([
    [754, "Aoi's volley"],
    [900, "save"],
    [null, "Windy"],
    [190, "Aoi"],
    [240, "Ren"],
    [300, "At a run"],
  ]);
});

test("a memo names a child only when it can be just one", () => {
  const squad = ["Aoi Sato", "Ren Sato", "Zoë", "山田 葵", "Al"].map((name) => ({ name }));
  const memos = [
    "AOI's volley",
    "Sato scores",
    "Ren Sato",
    "zoe!",
    "葵のボレー",
    "Goal by the children",
    "Aoi to Ren",
  ];
  expect(memos.map((memo) => playerNamedIn(memo, squad)?.name ?? null)).toEqual([
    "Aoi Sato",
    null,
    "Ren Sato",
    "Zoë",
    "山田 葵",
    null,
    null,
  ]);
});

test("the result's goals that the log lacks take the free places, and never outnumber the result", () => {
  const result = { goalsFor: 2, goalsAgainst: 1, hasExtraTime: true, etFor: 1, etAgainst: 0 };
  const summary = (moments, fields) =>
    scenesIn(moments, fields).map(({ key, taps, extraTime }) => [key, taps.length, extraTime]);
  expect(summary([goal(null, { place: 2 })], result)).toEqual([
    ["for 1", 0, false],
    ["for 2", 1, false],
    ["for 3", 0, true],
    ["against 1", 0, false],
  ]);
  expect(summary([goal(null, { place: 4 })], { goalsFor: 1, goalsAgainst: 0 })).toEqual([
    ["for 4", 1, false],
  ]);
  expect(summary([goal(null, { place: 2, extraTime: true })], result).slice(0, 3)).toEqual([
    ["for 1", 0, false],
    ["for 2", 1, true],
    ["for 3", 0, false],
  ]);
  expect(summary([], { status: "walkoverWin" })).toEqual([]);
});

test("pinning a number makes that goal, also when two people do it, and a new pin replaces another phone's", () => {
  const result = { goalsFor: 2, goalsAgainst: 0 };
  const pin = { videoId: players[11], videoSeconds: 7 };
  const [entry] = pinning(scenesIn([], result)[1], pin).add;
  const both = [goal(null, entry), goal(null, { ...entry, phone: "parent" })];
  const scenes = scenesIn(both, result);
  expect(scenes.map(({ taps }) => taps.length)).toEqual([0, 2]);
  expect(pinning(scenes[1], { ...pin, videoSeconds: 9 }).change.map(({ to }) => to.videoSeconds)).toEqual([
    9,
    null,
  ]);
});

test("a time in a video means the scene pinned there, or else the goal that plays close by", () => {
  const video = film([from(1, 60)]);
  const pinned = tap("highlight", null, { videoId: video.id, videoSeconds: 350 });
  const scenes = scenesIn([...halves(), goal(after(5)), goal(after(6)), pinned]);
  expect([355, 390, 350, 600].map((seconds) => sceneAt(scenes, video, seconds)?.key)).toEqual([
    "for 1",
    "for 2",
    pinned.id,
    undefined,
  ]);
});

test("a pin without a time follows the link's start, and one whose link is gone gives way to the film", () => {
  const clip = film([], { id: players[10], url: `${watch}&t=40s` });
  const [{ taps, time }] = logOf([...halves(), goal(after(5), { videoId: clip.id })]).goals;
  expect(videoSpotOf(taps, time, [clip])).toMatchObject({ url: clip.url });
  expect(videoSpotOf(taps, time, [{ ...clip, url: "https://www.hudl.com/v/2Abc" }])?.startsThere).toBe(true);
  expect(videoSpotOf(taps, time, [film([from(1, 60)])])).toMatchObject({ seconds: 340 });
});

test("a time in a film is a minute of the match, less pauses, and none in a break", () => {
  const log = logOf([...halves(), tap("pause", after(31)), tap("resume", after(33))]);
  const second = kickOffInUncutFilm(from(1, 60), { period: 2, extraTime: false }, log);
  expect(second).toBe(60 + 30 * 60);
  const video = film([from(1, 60), from(2, second)]);
  expect(
    [30, 65, 60 + 21.5 * 60, 60 + 25 * 60, second + 310].map((at) => minuteOnVideo(video, at, game(), log)),
  ).toEqual([
    null,
    { period: 1, extraTime: false, minute: 1 },
    { period: 1, extraTime: false, minute: 22 },
    null,
    { period: 2, extraTime: false, minute: 4 },
  ]);
});

test("chapters follow the film, with an early goal on its kick-off's line", () => {
  const moments = [...halves(), goal(after(0, 15)), goal(after(35)), tap("highlight", after(10))];
  const titles = { period: ({ period }) => `Half ${period}`, scene: ({ type }) => type };
  const textOf = (kickOffs) =>
    chaptersText(chaptersIn(film(kickOffs), game(), scenesIn(moments), titles), "Start");
  expect(textOf([from(1, 60), from(2, 3400)])).toBe(
    "0:00 Start\n1:00 Half 1 / goal\n10:40 highlight\n56:40 Half 2\n1:01:20 goal",
  );
  expect(textOf([from(2, 4)])).toBeNull();
});

test("whatever the chapters, the text keeps YouTube's rules", () => {
  const title = fc.oneof(
    fc.constantFrom("<b>", "at 12:34 and 1:02:03", "葵".repeat(100), "⚽".repeat(100)),
    fc.string({ minLength: 1 }).map((text) => `x${text}`),
  );
  const chapters = fc.array(fc.record({ seconds: fc.nat(5000), title }), { maxLength: 300, size: "max" });
  const spread = [100, 200].map((seconds) => ({ seconds, title: "Goal" }));
  fc.assert(
    fc.property(chapters, (some) => {
      const text = chaptersText([...some, ...spread], "Start");
      const lines = text.split("\n").map((line) => /^([\d:]+) (.+)$/.exec(line));
      const times = lines.map(([, time]) => readVideoTime(time));
      expect(times[0]).toBe(0);
      expect(times.length).toBeGreaterThanOrEqual(3);
      expect(times.length).toBeLessThanOrEqual(150);
      expect(times.slice(1).every((time, index) => time - times[index] >= 10)).toBe(true);
      expect(lines.some(([, , words]) => /[<>]|\d:\d/.test(words))).toBe(false);
      expect(Buffer.byteLength(text)).toBeLessThanOrEqual(5000);
    }),
    { ...seeded, numRuns: 40 },
  );
});
