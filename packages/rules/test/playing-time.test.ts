import { expect, test } from "bun:test";
import * as fc from "fast-check";
import {
  addedStarters,
  bringOn,
  didNotPlay,
  finishers,
  fitPeriods,
  isOnAtEnd,
  losesEntries,
  matchMinutes,
  minutesInPeriod,
  minutesPlayed,
  statSchemaFor,
  takeOff,
  withEnd,
  withStart,
} from "../src";
import { anyHalves, anyPeriod, offAt, row, starter, sub } from "./rows";
import { problemsOf, seeded } from "./support";

const single = { format: "single", periodMinutes: 15 };
const halves = { format: "halves", periodMinutes: 20 };

test.each([
  ["did not play", didNotPlay, 0],
  ["started and played to the end", starter, 15],
  ["came on at 5", sub(5), 10],
  ["came on at 0", sub(0), 15],
  ["went off at 0", offAt(starter, 0), 0],
  [
    "came back on twice",
    offAt(sub(1), 4, [
      { onMin: 6, offMin: 8 },
      { onMin: 11, offMin: null },
    ]),
    9,
  ],
])("minutes of a player who %s", (_, period, minutes) => {
  expect(problemsOf(statSchemaFor(single), row([period]))).toEqual({});
  expect(minutesPlayed([period], single)).toBe(minutes);
});

test.each([
  ["onMin", "minuteOnRequired", sub(null)],
  ["onMin", "minuteRange", sub(16)],
  ["onMin", "minuteRange", sub(-1)],
  ["onMin", "minuteRange", sub(2.5)],
  ["onMin", "minuteRange", sub(Number.NaN)],
  ["onMin", "minuteUnexpected", { ...starter, onMin: 3 }],
  ["offMin", "minuteOffRequired", offAt(starter, null)],
  ["offMin", "minuteRange", offAt(starter, 16)],
  ["offMin", "offBeforeOn", offAt(sub(9), 8)],
  ["offMin", "minuteUnexpected", { ...didNotPlay, offMin: 3 }],
  ["returns.0.onMin", "spellsOverlap", offAt(starter, 8, [{ onMin: 7, offMin: null }])],
  ["returns.0.onMin", "spellsOverlap", { ...starter, returns: [{ onMin: 7, offMin: null }] }],
])("%s is flagged with %s", (field, problem, period) => {
  expect(problemsOf(statSchemaFor(single), row([period]))).toEqual({ [`periods.0.${field}`]: problem });
});

test("a row has one entry for each period, and reads numbers as they are typed", () => {
  expect(problemsOf(statSchemaFor(single), row([starter, starter]))).toEqual({ periods: "periodCount" });
  expect(problemsOf(statSchemaFor(single), row([starter], { goals: 100 }))).toEqual({ goals: "countRange" });
  expect(statSchemaFor(single).parse(row([sub(" １２ ")], { goals: "" }))).toEqual(row([sub(12)]));
});

test("a shorter match cuts only what no longer fits", () => {
  const periods = [offAt(starter, 18), sub(16)];
  const shorter = { ...halves, periodMinutes: 15 };
  expect(losesEntries(periods, halves)).toBe(false);
  expect(losesEntries(periods, shorter)).toBe(true);
  expect(fitPeriods(periods, shorter)).toEqual([starter, didNotPlay]);
  expect(losesEntries([starter, starter], single)).toBe(true);
  expect(losesEntries([starter, didNotPlay], single)).toBe(false);
});

test("minutes never pass the match's length, whatever that is changed to", () => {
  const anyLength = fc.record({
    format: fc.constantFrom("halves", "single"),
    periodMinutes: fc.integer({ min: 1, max: 60 }),
  });
  fc.assert(
    fc.property(anyHalves(20), anyLength, (periods, length) => {
      expect(problemsOf(statSchemaFor(halves), row(periods))).toEqual({});
      const fitted = fitPeriods(periods, length);
      expect(problemsOf(statSchemaFor(length), row(fitted))).toEqual({});
      expect(minutesPlayed(periods, length)).toBe(minutesPlayed(fitted, length));
      expect(minutesPlayed(periods, length)).toBeLessThanOrEqual(matchMinutes(length));
    }),
    seeded,
  );
});

test("a substitution moves minutes from one player to the other and makes none", () => {
  const playing = anyPeriod(10).filter(isOnAtEnd);
  const resting = anyPeriod(10).filter((period) => !isOnAtEnd(period));
  fc.assert(
    fc.property(playing, resting, fc.integer({ min: 10, max: 20 }), (off, on, minute) => {
      expect(minutesInPeriod(takeOff(off, minute), 20)).toBe(minutesInPeriod(off, 20) - (20 - minute));
      expect(minutesInPeriod(bringOn(on, minute), 20)).toBe(minutesInPeriod(on, 20) + (20 - minute));
    }),
    seeded,
  );
});

test("changing how a period starts or ends leaves no minute that contradicts it", () => {
  const period = offAt(sub(3), 8, [{ onMin: 10, offMin: null }]);
  expect(withStart(period, "none")).toEqual(didNotPlay);
  expect(withStart(period, "starter")).toEqual({ ...period, start: "starter", onMin: null });
  expect(withEnd(period, "full")).toEqual(sub(3));
});

test("those on at half time start the second half, and no entry is replaced", () => {
  const before = [
    [sub(12), didNotPlay],
    [offAt(starter, 12), starter],
    [offAt(starter, 5, [{ onMin: 9, offMin: null }]), didNotPlay],
    [starter, sub(4)],
  ].map((periods, index) => row(periods, { playerId: String(index) }));
  expect(addedStarters(before, 1, finishers(before, 0))).toEqual([
    { ...before[0], periods: [sub(12), starter] },
    { ...before[2], periods: [before[2].periods[0], starter] },
  ]);
});
