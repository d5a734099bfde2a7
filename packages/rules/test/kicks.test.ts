import { expect, test } from "bun:test";
import { kicksDecide } from "../src";

const taken = (side, marks) => [...marks].map((mark) => ({ side, scored: mark === "o", playerId: null }));

test.each([
  ["oooooo", "ooooo", false],
  ["ooooo", "oooooo", false],
  ["oooooo", "ooooox", true],
  ["ooo", "ooo", false],
  ["oooo", "oxx", true],
  ["oox", "ooo", true],
  ["oxx", "oo", true],
  ["", "", false],
])("our %j and their %j decide a shoot-out: %p", (ours, theirs, decided) => {
  expect(kicksDecide([...taken("for", ours), ...taken("against", theirs)])).toBe(decided);
});
