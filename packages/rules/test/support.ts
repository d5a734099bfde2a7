import * as fc from "fast-check";
import { matchSchema, matchTypes, problemsByField } from "../src";

export const seeded = { seed: 20270106, numRuns: 200 };

/** After every match in these tests. */
export const later = Date.UTC(2030, 0);

export const fixture = {
  type: "official",
  opponent: "Red FC",
  startsAt: "2026-05-09T01:00:00Z",
  format: "halves",
  periodMinutes: 20,
};

let made = 0;

export function match(fields = {}) {
  const stamp = "2026-01-01T00:00:00.000Z";
  const stored = { teamId: "team", createdAt: stamp, updatedAt: stamp, createdBy: null, updatedBy: null };
  return { ...matchSchema.parse({ ...fixture, ...fields }), ...stored, id: `match-${(made += 1)}` };
}

export function problemsOf(schema, input) {
  const parsed = schema.safeParse(input);
  return parsed.success ? {} : problemsByField(parsed.error);
}

const pair = (max) => fc.tuple(fc.nat(max), fc.nat(max));

export const anyScore = fc
  .record({ regulation: pair(3), extraTime: fc.option(pair(1), { freq: 2 }), shootOut: fc.option(pair(6)) })
  .map(({ regulation: [goalsFor, goalsAgainst], extraTime, shootOut }) => {
    const isLevel = goalsFor + (extraTime?.[0] ?? 0) === goalsAgainst + (extraTime?.[1] ?? 0);
    const hasPk = isLevel && shootOut !== null && shootOut[0] !== shootOut[1];
    return {
      goalsFor,
      goalsAgainst,
      ...(extraTime && { hasExtraTime: true, etFor: extraTime[0], etAgainst: extraTime[1] }),
      ...(hasPk && { hasPk, pkFor: shootOut[0], pkAgainst: shootOut[1] }),
    };
  });

export const anyMatch = fc
  .record({
    type: fc.constantFrom(...matchTypes),
    opponent: fc.constantFrom("Red FC", "red  fc", "ＲＥＤ ＦＣ", "Minami A", "Minami B", "青葉SC"),
    at: fc.integer({ min: Date.UTC(2022, 0), max: Date.UTC(2027, 0) }),
    score: fc.option(anyScore),
  })
  .map(({ at, score, ...fields }) => match({ ...fields, ...score, startsAt: new Date(at).toISOString() }));

export const anyCalendar = fc.record({
  timeZone: fc.constantFrom("UTC", "Asia/Tokyo", "America/Los_Angeles", "Australia/Lord_Howe"),
  seasonStartMonth: fc.integer({ min: 1, max: 12 }),
});
