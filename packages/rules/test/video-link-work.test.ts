import { expect, test } from "bun:test";
import { inputLimits, parseVideoLink } from "@ysr/rules";
import { array, assert, constantFrom, property, tuple } from "fast-check";
import { analyse } from "scslre";
import links from "./data/video-links.json";
import { seeded } from "./support";

const scans = ["normalize", "split", "replace", "includes", "indexOf", "slice", "charAt"];

/**
 * The characters that string methods and patterns are given to read, and the patterns that ran.
 * A pattern's own backtracking cannot be seen from here, so the last test rules it out.
 */
function workOf(text) {
  const work = { characters: 0, patterns: new Set() };
  const undo = [];
  function watch(owner, name, cost) {
    const original = owner[name];
    undo.push(() => (owner[name] = original));
    owner[name] = function (...args) {
      work.characters += cost(this, args[0]);
      return original.apply(this, args);
    };
  }
  for (const name of scans) watch(String.prototype, name, (read) => (name === "charAt" ? 1 : read.length));
  watch(RegExp.prototype, "exec", (pattern, read) => {
    work.patterns.add(pattern);
    // Splitting tries its pattern at each place in turn.
    return pattern.sticky ? 1 : read.length;
  });
  try {
    parseVideoLink(text);
  } finally {
    for (const step of undo) step();
  }
  return work;
}

const pieces = [
  "a",
  "1",
  ".",
  "a.",
  "/",
  "://",
  " ",
  ")",
  "(",
  "-",
  "?",
  "&t=1",
  "#",
  "@",
  "あ",
  "http",
  "youtu.be/",
];
const starts = ["", "https://", ...links.map(({ input }) => input).filter((input) => input.length < 200)];
const repeating = tuple(
  constantFrom(...starts),
  array(constantFrom(...pieces), { minLength: 1, maxLength: 3 }).map((chosen) => chosen.join("")),
  constantFrom(...pieces),
);

test("the work for each character is bounded, however long and repetitive the text", () => {
  assert(
    property(repeating, constantFrom(256, inputLimits.link), ([start, unit, end], length) => {
      const text = start.padEnd(length - end.length, unit) + end;
      const { characters } = workOf(text);
      expect(characters).toBeGreaterThanOrEqual(length);
      expect(characters).toBeLessThan(30 * length);
    }),
    seeded,
  );
});

test("text past the limit is not read at all", () => {
  expect(workOf("a".repeat(inputLimits.link + 1)).characters).toBe(0);
});

test("no pattern that the parser runs can take more than linear time", () => {
  const ran = links.flatMap(({ input }) => [...workOf(input).patterns]);
  const patterns = [...new Map(ran.map((pattern) => [pattern.source, pattern])).values()];
  const isSlow = (pattern) => analyse(pattern).reports.length > 0;
  expect(patterns.length).toBeGreaterThan(15);
  expect(patterns.filter(isSlow)).toEqual([]);
  expect(isSlow(/[.,)]+$/)).toBe(true);
});
