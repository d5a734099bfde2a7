import { afterAll, expect, spyOn, test } from "bun:test";
import { canonicalTimeZone, toWallTime } from "../src";

const { DateTimeFormat } = Intl;
const lacking = ["Europe/Kyiv", "Mars/Olympus"];
const oldTable = spyOn(Intl, "DateTimeFormat").mockImplementation(function (locale, options) {
  if (lacking.includes(options?.timeZone)) throw new RangeError("Invalid time zone");
  return new DateTimeFormat(locale, options);
});
afterAll(() => oldTable.mockRestore());

test("a zone that the phone's table lacks is read by its older name, or else as the phone's own", () => {
  const noon = "2026-07-01T12:00:00Z";
  expect([toWallTime(noon, "Europe/Kyiv").time, canonicalTimeZone("Europe/Kyiv")]).toEqual([
    "15:00",
    "Europe/Kyiv",
  ]);
  expect(toWallTime(noon, "Mars/Olympus")).toEqual(
    toWallTime(noon, new DateTimeFormat().resolvedOptions().timeZone),
  );
  expect(canonicalTimeZone("Mars/Olympus")).toBeNull();
});
