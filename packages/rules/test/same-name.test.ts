import { expect, test } from "bun:test";
import { matchHasWords, matchSchema, nameKey, searchWords, videoSchema } from "../src";
import { fixture, match, problemsOf } from "./support";

const finds = (query, fields) => matchHasWords(match(fields), [], searchWords(query));

test.each([
  ["St Mary's", "St Mary’s", "St. Mary´s", "ST.MARY＇S", "St Maryʼs"],
  ["FC東京", "FC 東京", "ＦＣ　東京", "F.C.東京", "f c\u200b東京"],
  ["Minami U-10", "Minami U–10", "Minami Ｕ－１０", "Minami Uー10", "MinamiU‑10"],
  ["Άρης Β", "ΆΡΗΣΒ"],
])("%s is one opponent however it is typed, and each spelling finds the others", (...spellings) => {
  expect(new Set(spellings.map(nameKey)).size).toBe(1);
  for (const query of spellings) {
    for (const name of spellings) {
      expect([finds(query, { opponent: name }), finds(query, { memo: `Like ${name} away` })]).toEqual([
        true,
        true,
      ]);
    }
  }
});

test("other names stay apart", () => {
  const names = ["Minami A", "Minami B", "Minami", "リバー", "リバ", "Peña", "Pena"];
  expect(new Set(names.map(nameKey)).size).toBe(names.length);
});

test("search joins words only from a word's start, and takes signs as text", () => {
  const memo = "Great energy (2+1) [a] \\ ^$ {3} a|b?*";
  expect(["greatenergy", "nerg", ...memo.split(" ")].filter((query) => !finds(query, { memo }))).toEqual([]);
  expect(["ten", "x|great", "g.*y"].filter((query) => finds(query, { memo }))).toEqual([]);
});

test.each(["\u200b", " \u200e\u2060 ", "\u3164", "\ufe0f", "\u2800"])(
  "the invisible %j is no name",
  (text) => {
    expect(problemsOf(matchSchema, { ...fixture, opponent: text })).toEqual({ opponent: "required" });
    expect(videoSchema.shape.title.parse(text)).toBeNull();
  },
);

test("the joiner inside an emoji stays in a name", () => {
  expect(match({ opponent: "🐻‍❄️ Bears" }).opponent).toBe("🐻‍❄️ Bears");
});
