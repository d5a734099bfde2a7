import { expect, test } from "bun:test";
import {
  kickRepeatedBy,
  matchSchema,
  momentSchema,
  placesOnPitch,
  readLiveLog,
  stepsAfter,
  timeOfTap,
} from "../src";

const id = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, "0")}`;
const kickOff = Date.parse("2026-05-10T10:00:00Z");
const fields = { type: "official", opponent: "Red FC", format: "halves", periodMinutes: 20 };
const match = { id: id(0), ...matchSchema.parse({ ...fields, startsAt: new Date(kickOff).toISOString() }) };

/** A minute apart, from the kick-off. */
const momentsOf = (...taps) =>
  taps.map((tap, index) => ({
    id: id(100 + index),
    ...momentSchema.parse({
      matchId: match.id,
      phone: "A",
      at: new Date(kickOff + index * 60_000).toISOString(),
      ...tap,
    }),
  }));
const logOf = (...taps) => readLiveLog(match, momentsOf(...taps));
const played = (period, extraTime = false) => ["start", "end"].map((type) => ({ type, period, extraTime }));
const goal = { type: "goal", side: "for" };
const regulation = [...played(1), ...played(2)];

test.each([
  ["half-time", played(1), ["nextPeriod"], "fullTime"],
  ["a level match", regulation, ["extraTime", "shootOut", "fullTime"], null],
  ["a match with a winner", [goal, ...regulation], ["fullTime"], "extraTime"],
  [
    "one level half of extra time",
    [...regulation, ...played(1, true)],
    ["shootOut", "nextPeriod"],
    "fullTime",
  ],
  [
    "level extra time",
    [...regulation, ...played(1, true), ...played(2, true)],
    ["shootOut", "fullTime"],
    null,
  ],
  ["extra time with a winner", [goal, ...regulation, ...played(2, true)], ["fullTime"], null],
])("the steps after %s", (_, taps, usual, rare) => {
  expect(stepsAfter(logOf(...taps))).toEqual({ usual, rare });
});

test("a substitute takes the place of the player who went off", () => {
  const change = (on, off) => ({ type: "change", onIds: on.map(id), offIds: off.map(id) });
  const log = logOf(
    change([1, 2, 3], []),
    change([4], [1]),
    change([4], [1]),
    change([5], []),
    change([], [2]),
  );
  expect(placesOnPitch(log)).toEqual([4, 3, 5].map(id));
});

test("only another phone's kick of the last ten seconds may be the same kick", () => {
  const { kicks } = logOf({ type: "kick", side: "for", place: 1 });
  expect(kickRepeatedBy(kicks, "B", kickOff + 10_000)).toMatchObject({ side: "for", place: 1 });
  expect(kickRepeatedBy(kicks, "B", kickOff + 10_001)).toBeUndefined();
  expect(kickRepeatedBy(kicks, "A", kickOff + 1000)).toBeUndefined();
});

test("a tap follows what its phone shows, unless that is far in the future", () => {
  const shown = momentsOf(goal);
  const times = [500, 0, -900, -60_000].map((ms) => timeOfTap(shown, kickOff + ms) - kickOff);
  expect(times).toEqual([500, 1, 1, -60_000]);
});
