import { expect, test } from "bun:test";
import {
  formatVideoTime,
  inVideoOrder,
  matchHasWords,
  matchingLine,
  moveVideo,
  searchWords,
  splitAtTimes,
} from "@ysr/rules";
import { array, assert, constantFrom, integer, nat, property, string } from "fast-check";
import { match, seeded } from "./support";

test.each([
  ["12:34 Aoi's volley", [754]],
  ["1:02:03", [3723]],
  ["ゴール：１２：３４ナイス", [754]],
  ["0:00 kick-off, (105:30) winner", [0, 6330]],
  ["3:10-3:25", [190, 205]],
  ["won 2:1, 12:345, 12:75, 1:75:00, 1:02:03:04, 1234:00", []],
])("the times in %s", (memo, times) => {
  expect(splitAtTimes(memo).flatMap(({ seconds }) => seconds ?? [])).toEqual(times);
});

test("splitting a memo loses no character", () => {
  const memos = string({ unit: constantFrom("1", "５", "0", ":", "：", " ", "a", "⚽") });
  assert(
    property(
      memos,
      (memo) =>
        splitAtTimes(memo)
          .map(({ text }) => text)
          .join("") === memo,
    ),
    seeded,
  );
});

test("a time that the app prints is read back as the same moment", () => {
  assert(
    property(nat(99 * 3600), (seconds) => splitAtTimes(formatVideoTime(seconds))[0].seconds === seconds),
    seeded,
  );
});

test("a move swaps a link with its neighbour, also among links added at once", () => {
  const places = array(integer({ min: 0, max: 3 }), { minLength: 2, maxLength: 10 });
  assert(
    property(places, nat(), constantFrom(-1, 1), (orders, pick, step) => {
      const before = inVideoOrder(orders.map((sortOrder, id) => ({ id: String(id), sortOrder })));
      const index = (pick % (before.length - 1)) + (step < 0 ? 1 : 0);
      const edits = moveVideo(before, index, step);
      const after = inVideoOrder(
        before.map((video) => edits.find(({ from }) => from === video)?.to ?? video),
      );
      const ids = before.map(({ id }) => id);
      expect(after.map(({ id }) => id)).toEqual(
        ids.with(index, ids[index + step]).with(index + step, ids[index]),
      );
      if (new Set(orders).size === orders.length) expect(edits).toHaveLength(1);
    }),
    seeded,
  );
});

const played = match({
  opponent: "Red FC",
  memo: `Windy.\nナイスシュートだった\n${"word ".repeat(40)}header at last`,
});
const videos = [{ title: "Second half", memo: "12:34 Zoé's volley" }];

test.each([
  ["ＷＩＮＤ", "Windy."],
  ["しゅーと", "ナイスシュートだった"],
  ["ｼｭｰﾄ", "ナイスシュートだった"],
  ["red zoe volley", "12:34 Zoé's volley"],
  ["second", "Second half"],
  ["header", "…word word word word header at last"],
  ["red", null],
])("searching for %s shows its line", (query, line) => {
  expect(matchHasWords(played, videos, searchWords(query))).toBe(true);
  expect(matchingLine(played, videos, searchWords(query))).toBe(line);
});

test("a match is found only when it has every word", () => {
  expect(matchHasWords(played, videos, searchWords("windy rain"))).toBe(false);
});
