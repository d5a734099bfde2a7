import { expect, test } from "bun:test";
import * as fc from "fast-check";
import {
  clockOf,
  formatMinute,
  isOverdue,
  liveStateOf,
  matchFormats,
  matchMinutes,
  minutesPlayed,
  minutesSoFar,
  periodCount,
  readLiveLog,
  scoresAtBreaks,
  statSchemaFor,
  typedMinute,
  videoSpotOf,
} from "../src";
import { after, change, game, goal, halves, logOf, players, tap } from "./live-support";
import { seeded } from "./support";

const [aoi, ben, chi] = players;
const parent = { phone: "parent" };
const minutesOf = (log) => log.goals.map(({ time }) => time && formatMinute(time));
const played = (log, id) => minutesPlayed(log.rows.find(({ playerId }) => playerId === id).periods, game());

test("a goal's minute is as football writes it", () => {
  const extraTime = tap("start", after(60), { period: 1, extraTime: true });
  const goals = [after(0, 20), after(21, 10), after(23), after(30, 59), after(62), after(66)].map((at) =>
    goal(at),
  );
  const log = logOf([...halves(), extraTime, ...goals]);
  expect(minutesOf(log)).toEqual(["1′", "20+2′", "20+3′", "21′", "43′", "45+2′"]);
  expect([log.regulation.for, log.extraTime.for, scoresAtBreaks(log, game())]).toEqual([
    4,
    2,
    [{ for: 3, against: 0 }],
  ]);
});

test("the clock runs from the earliest start, less pauses, and stops at the earliest end", () => {
  const moments = [
    tap("start", after(0, 30), { period: 1, ...parent }),
    tap("start", after(0), { period: 1 }),
    tap("pause", after(5)),
    tap("pause", after(5, 10), parent),
  ];
  expect(logOf(moments).phase).toBe("paused");
  expect(clockOf(logOf(moments).periods[0], after(9))).toBe(5 * 60_000);
  moments.push(tap("resume", after(8)));
  expect(isOverdue(logOf(moments).periods[0], after(43))).toBe(false);
  expect(isOverdue(logOf(moments).periods[0], after(43, 1))).toBe(true);
  moments.push(tap("end", after(24), { period: 1 }), tap("end", after(23), { period: 1, ...parent }));
  const log = logOf(moments);
  expect([log.phase, log.next.period, clockOf(log.periods[0], after(99))]).toEqual(["break", 2, 20 * 60_000]);
});

test("a match never finishes by itself, and stops being live after three hours", () => {
  const states = (log) => [after(179), after(180)].map((now) => liveStateOf(log, now));
  expect(states(logOf([]))).toEqual([null, null]);
  expect(states(logOf(halves()))).toEqual(["live", "unfinished"]);
  expect(states(logOf([...halves(), tap("fullTime", after(53))]))).toEqual([null, null]);
  expect(states(logOf(halves(), { goalsFor: 0, goalsAgainst: 0 }))).toEqual([null, null]);
});

test("two phones' taps within 45 seconds are one goal, and one phone's are two", () => {
  const count = (...goals) => logOf([...halves(), ...goals]).goals.length;
  expect(count(goal(after(3)), goal(after(3, 45), parent))).toBe(1);
  expect(count(goal(after(3)), goal(after(3, 46), parent))).toBe(2);
  expect(count(goal(after(3)), goal(after(3, 5)))).toBe(2);
  expect(count(goal(after(3)), goal(after(3, 5), { ...parent, side: "against" }))).toBe(2);
  expect(count(goal(after(3)), goal(after(3, 5), { ...parent, separate: true }))).toBe(2);
});

test("a joined goal has the first scorer named, any assist, and the other name to choose", () => {
  const log = logOf([
    ...halves(),
    goal(after(3)),
    goal(after(3, 5), { ...parent, playerId: aoi }),
    goal(after(3, 9), { phone: "third", playerId: ben, assistId: chi }),
    goal(after(9), { ownGoal: true, playerId: ben }),
  ]);
  expect(log.goals).toMatchObject([
    { playerId: aoi, assistId: chi, rivals: [{ playerId: ben }] },
    { playerId: null, ownGoal: true },
  ]);
  expect(log.rows).toMatchObject([
    { playerId: aoi, goals: 1 },
    { playerId: chi, assists: 1 },
  ]);
});

test("two people naming scorers afterwards fill in the same goals", () => {
  const log = logOf([
    ...halves(),
    goal(after(3)),
    goal(null, { place: 1, playerId: aoi }),
    goal(null, { place: 2, playerId: ben, ...typedMinute(game(), 20, 1) }),
    goal(null, { place: 2, assistId: chi, ...parent }),
    goal(null, { place: 3, ...parent }),
  ]);
  expect(log.goals).toMatchObject([{ playerId: aoi }, { playerId: ben, assistId: chi }, { playerId: null }]);
  expect(minutesOf(log)).toEqual(["4′", "20+1′", null]);
  expect([typedMinute(game(), 12, 1), typedMinute(game(), 51)]).toEqual([null, null]);
});

test("changes are rounded to the minute, carry over, and take effect after a break", () => {
  const log = logOf([
    ...halves(),
    change(after(-5), [aoi]),
    change(after(7, 31), [ben], [aoi]),
    change(after(21, 40), [aoi], [ben]),
    change(after(25), [chi]),
    change(after(40), [], [chi]),
  ]);
  expect([aoi, ben, chi].map((id) => played(log, id))).toEqual([28, 12, 10]);
  expect(log.onPitch).toEqual([aoi]);
});

test("minutes run with the clock, and neither added time nor extra time adds any", () => {
  const [start, ...rest] = halves();
  const running = logOf([start, change(after(-1), [aoi])]);
  expect([after(6, 59), after(25)].map((now) => minutesSoFar(running, running.rows[0], now))).toEqual([
    6, 20,
  ]);
  const long = logOf([
    start,
    ...rest,
    change(after(-1), [aoi]),
    tap("start", after(60), { period: 1, extraTime: true }),
  ]);
  expect(minutesSoFar(long, long.rows[0], after(64))).toBe(40);
});

test("two phones' kicks of one turn are one kick", () => {
  const kick = (seconds, side, place, fields) => tap("kick", after(55, seconds), { side, place, ...fields });
  const log = logOf([
    ...halves(),
    kick(0, "for", 1, { scored: true }),
    kick(3, "for", 1, { scored: true, playerId: aoi, ...parent }),
    kick(40, "against", 1, {}),
  ]);
  expect([log.phase, log.kicks]).toMatchObject([
    "shootOut",
    [
      { scored: true, playerId: aoi },
      { side: "against", scored: false },
    ],
  ]);
});

test("a goal plays from 20 seconds before it, pauses included, and a pin comes first", () => {
  const film = {
    id: "film",
    url: "https://www.youtube.com/watch?v=abcdefghijk",
    sortOrder: 0,
    kickOffs: [{ period: 2, extraTime: false, seconds: 100 }],
  };
  const clip = { id: players[11], url: "https://app.veo.co/matches/clip/", sortOrder: 1, kickOffs: [] };
  const { goals } = logOf([
    ...halves(),
    tap("pause", after(31)),
    tap("resume", after(33)),
    goal(after(5)),
    goal(after(35)),
    goal(after(40), { videoId: clip.id, videoSeconds: 7 }),
    goal(null, { place: 4, ...typedMinute(game(), 38) }),
  ]);
  expect(goals.map(({ taps, time }) => videoSpotOf(taps, time, [clip, film]))).toMatchObject([
    null,
    { url: `${film.url}&t=380s`, startsThere: true },
    { url: clip.url, seconds: 7, startsThere: false },
    { seconds: 100 + 17 * 60 - 20 },
  ]);
});

/** A coach's taps, a minute or more apart, that keep five on the pitch. */
const anyRecording = fc
  .record({
    format: fc.constantFrom(...matchFormats),
    periodMinutes: fc.integer({ min: 5, max: 20 }),
    steps: fc.array(
      fc.tuple(
        fc.constantFrom("goal", "against", "swap", "swap", "pause", "period"),
        fc.integer({ min: 60, max: 400 }),
        fc.nat(6),
      ),
      { maxLength: 40 },
    ),
  })
  .map(({ steps, ...fields }) => {
    const match = game(fields);
    const [on, bench] = [players.slice(0, 5), players.slice(5)];
    let [seconds, period, isPlaying] = [0, 1, true];
    const moments = [change(after(-2), [...on]), tap("start", after(0), { period })];
    const add = (type, more) => moments.push(tap(type, after(0, seconds), more));
    function step(kind, pick) {
      if (kind === "swap") {
        [on[pick % 5], bench[pick]] = [bench[pick], on[pick % 5]];
        add("change", { onIds: [on[pick % 5]], offIds: [bench[pick]] });
      } else if (kind === "period") {
        if (isPlaying || period < periodCount(match))
          add(isPlaying ? "end" : "start", { period: isPlaying ? period : ++period });
        isPlaying = moments.at(-1).type === "start";
      } else if (kind === "pause") {
        add("pause");
        seconds += 60;
        add("resume");
      } else add("goal", kind === "goal" ? { side: "for", playerId: on[pick % 5] } : { side: "against" });
    }
    for (const [kind, gap, pick] of steps) step(kind, pick, (seconds += gap));
    while (isPlaying || period < periodCount(match)) step("period", 0, (seconds += 60));
    return { match, moments };
  });

const figuresOf = ({ regulation, goals, rows, onPitch }) => ({
  regulation,
  times: goals.map(({ time }) => time),
  rows,
  onPitch,
});

test("the log is the same in any order of arrival", () => {
  const shuffled = anyRecording.chain(({ match, moments }) => {
    const both = [
      ...moments,
      ...moments.map((one) => ({ ...one, ...parent, id: `${one.id}b`, playerId: one.playerId && ben })),
    ];
    return fc.shuffledSubarray(both, { minLength: both.length }).map((arrived) => ({ match, both, arrived }));
  });
  fc.assert(
    fc.property(shuffled, ({ match, both, arrived }) =>
      expect(readLiveLog(match, arrived)).toEqual(readLiveLog(match, both)),
    ),
    seeded,
  );
});

test("one phone's repeat of another's taps changes nothing", () => {
  fc.assert(
    fc.property(
      anyRecording,
      fc.array(fc.option(fc.nat(45_000)), { minLength: 20 }),
      ({ match, moments }, delays) => {
        const repeats = moments.flatMap((one, index) => {
          const delay = delays[index % delays.length];
          return delay === null
            ? []
            : [
                {
                  ...one,
                  ...parent,
                  id: `${one.id}b`,
                  at: new Date(Date.parse(one.at) + delay).toISOString(),
                },
              ];
        });
        expect(figuresOf(readLiveLog(match, [...moments, ...repeats]))).toEqual(
          figuresOf(readLiveLog(match, moments)),
        );
      },
    ),
    seeded,
  );
});

test("with five on the pitch, the rows are valid and add up to five times the match's length", () => {
  fc.assert(
    fc.property(anyRecording, ({ match, moments }) => {
      const { rows } = readLiveLog(match, moments);
      for (const row of rows) expect(statSchemaFor(match).safeParse(row).error).toBeUndefined();
      expect(rows.reduce((sum, row) => sum + minutesPlayed(row.periods, match), 0)).toBe(
        5 * matchMinutes(match),
      );
    }),
    seeded,
  );
});
