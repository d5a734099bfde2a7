import { afterAll, describe, expect, test } from "bun:test";
import { formatInTimeZone } from "date-fns-tz";
import * as fc from "fast-check";
import { seasonBounds, seasonLabel, seasonOf, toInstant, toWallTime } from "../src";
import { anyCalendar, seeded } from "./support";

const deviceZone = process.env.TZ;
afterAll(() => (process.env.TZ = deviceZone ?? "UTC"));

const anyMinute = fc
  .integer({ min: Date.UTC(1975, 0) / 60_000, max: Date.UTC(2100, 0) / 60_000 })
  .map((minute) => minute * 60_000);

describe.each(["UTC", "America/New_York", "Europe/London", "Pacific/Auckland"])(
  "on a device in %s",
  (zone) => {
    test.each([
      ["Asia/Tokyo", "2026-03-07T17:30:00.000Z", "2026-03-08", "02:30"],
      ["Asia/Tokyo", "2026-03-28T16:30:00.000Z", "2026-03-29", "01:30"],
      ["Asia/Tokyo", "2026-09-26T17:30:00.000Z", "2026-09-27", "02:30"],
      ["America/New_York", "2026-03-08T06:59:00.000Z", "2026-03-08", "01:59"],
      ["America/New_York", "2026-03-08T07:00:00.000Z", "2026-03-08", "03:00"],
      ["America/New_York", "2026-11-01T05:30:00.000Z", "2026-11-01", "01:30"],
      ["Asia/Kathmandu", "2026-12-31T18:15:00.000Z", "2027-01-01", "00:00"],
    ])("%s at %s is %s %s, and back", (timeZone, instant, day, time) => {
      process.env.TZ = zone;
      expect(toWallTime(instant, timeZone)).toEqual({ day, time });
      expect(toInstant({ day, time }, timeZone)).toBe(instant);
    });
  },
);

test("a skipped time moves forward", () => {
  expect(toInstant({ day: "2026-03-08", time: "02:30" }, "America/New_York")).toBe(
    "2026-03-08T07:30:00.000Z",
  );
});

test("wall times agree with date-fns-tz on a device without daylight saving", () => {
  process.env.TZ = "UTC";
  fc.assert(
    fc.property(anyMinute, anyCalendar, (at, { timeZone }) => {
      const { day, time } = toWallTime(at, timeZone);
      expect(`${day} ${time}`).toBe(formatInTimeZone(at, timeZone, "yyyy-MM-dd HH:mm"));
    }),
    seeded,
  );
});

test("a season turns at midnight in the team's zone", () => {
  const tokyo = { timeZone: "Asia/Tokyo", seasonStartMonth: 4 };
  expect(seasonOf("2026-03-31T14:59:59.000Z", tokyo)).toBe(2025);
  expect(seasonOf("2026-03-31T15:00:00.000Z", tokyo)).toBe(2026);
  fc.assert(
    fc.property(fc.integer({ min: 1950, max: 2099 }), anyCalendar, (season, calendar) => {
      const { from, until } = seasonBounds(season, calendar);
      const seasons = [Date.parse(from) - 1, from, Date.parse(until) - 1, until].map((at) =>
        seasonOf(at, calendar),
      );
      expect(seasons).toEqual([season - 1, season, season, season + 1]);
    }),
    seeded,
  );
});

test("a season's label", () => {
  expect([seasonLabel(2026, 4), seasonLabel(2026, 1), seasonLabel(1999, 8)]).toEqual([
    "2026/27",
    "2026",
    "1999/00",
  ]);
});
