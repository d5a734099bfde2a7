import { expect, test } from "bun:test";
import {
  changedFields,
  joinSchema,
  nameKey,
  placeClaimedBy,
  planAt,
  playerSchema,
  registrationSchema,
  resultFieldNames,
  searchKey,
  teamSchema,
  venueSchema,
} from "../src";
import { match, problemsOf } from "./support";

test.each([
  "ABO2I9",
  " abo2i9 ",
  "ａｂｏ２ｉ９",
  "ABO-2I9",
  "abo 2i9",
  "AB0219",
  "\u202aABO2I9\u202c",
  "Join Blue U10 with this code: ABO2I9",
])("the share code %j is read as typed by a person", (code) =>
  expect(joinSchema.parse({ code }).code).toBe("ABO2I9"),
);

test("a code of the wrong length says so", () => {
  expect(problemsOf(joinSchema, { code: "ABC2" })).toEqual({ code: "codeFormat" });
});

test("an email ignores case, width and spaces; a password is left as typed", () => {
  const typed = { email: " Coach＠Example.TEST ", password: " pass word ", displayName: "Coach" };
  expect(registrationSchema.parse(typed)).toMatchObject({
    email: "coach@example.test",
    password: " pass word ",
  });
});

test("invisible marks round pasted text change no email, number or opponent", () => {
  const marked = (text) => `\u200e${text}\u200b`;
  expect(registrationSchema.shape.email.parse(marked("a@example.test"))).toBe("a@example.test");
  expect(playerSchema.shape.number.parse(marked("7"))).toBe(7);
  expect(nameKey(marked("Red FC"))).toBe(nameKey("Red FC"));
});

test("a team starts in April in UTC, and its zone must exist", () => {
  expect(teamSchema.parse({ name: "Blue" })).toEqual({ name: "Blue", seasonStartMonth: 4, timeZone: "UTC" });
  expect(problemsOf(teamSchema, { name: "Blue", timeZone: "Mars/Base", seasonStartMonth: 13 })).toEqual({
    timeZone: "timeZoneUnknown",
    seasonStartMonth: "monthRange",
  });
});

test("shirt number 0 is a number, and an empty one is none", () => {
  const numbers = ["０", "", 99].map(
    (number) => playerSchema.parse({ name: "A", position: "GK", number }).number,
  );
  expect(numbers).toEqual([0, null, 99]);
});

test("coordinates come in pairs, typed in any width", () => {
  expect(venueSchema.parse({ name: "A", lat: "−３５．５", lng: "139,25" })).toMatchObject({
    lat: -35.5,
    lng: 139.25,
  });
  expect(problemsOf(venueSchema, { name: "A", lat: 0 })).toEqual({ lng: "bothCoordinates" });
});

test("search ignores accents and the kind of kana, but not voicing", () => {
  expect(searchKey("Atlético ｶﾞﾝﾊﾞ")).toBe(searchKey("atletico がんば"));
  expect(searchKey("がんば")).not.toBe(searchKey("かんは"));
});

test("a change to one score carries the whole result and nothing else", () => {
  const before = match({ goalsFor: 1, goalsAgainst: 0 });
  expect(changedFields("match", before, { ...before, goalsFor: 2 }).toSorted()).toEqual(
    resultFieldNames.toSorted(),
  );
  expect(changedFields("match", before, { ...before, memo: "Rain", kicks: [] })).toEqual(["memo"]);
});

test("only a new match, or one moved to another season, claims a place on the free plan", () => {
  const team = { timeZone: "UTC", seasonStartMonth: 4 };
  const before = match();
  const limitClaimedBy = (...args) => placeClaimedBy(...args)?.limit ?? null;
  expect(limitClaimedBy("match", before, undefined, team)).toBe("matches");
  expect(limitClaimedBy("match", match({ startsAt: "2027-03-31T00:00:00Z" }), before, team)).toBeNull();
  expect(limitClaimedBy("match", match({ startsAt: "2027-04-01T00:00:00Z" }), before, team)).toBe("matches");
});

test("a plan ends by the clock", () => {
  const entitlement = { plan: "family", expiresAt: "2027-01-01T00:00:00.000Z" };
  expect([-1, 0].map((ms) => planAt(entitlement, Date.UTC(2027, 0) + ms))).toEqual(["family", "free"]);
});
