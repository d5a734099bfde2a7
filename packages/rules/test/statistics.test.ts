import { expect, test } from "bun:test";
import * as fc from "fast-check";
import {
  filterLog,
  matchLogger,
  matchTypes,
  opponentNames,
  percentage,
  seasonsIn,
  statistics,
  teamRecord,
} from "../src";
import { anyCalendar, anyMatch, later, match, seeded } from "./support";

const tokyo = { timeZone: "Asia/Tokyo", seasonStartMonth: 4 };
const noRows = () => [];
const win = { goalsFor: 1, goalsAgainst: 0 };

test("shoot-outs count as wins and losses, and matches without a result count nowhere", () => {
  const log = matchLogger(tokyo)([
    match({ goalsFor: 2, goalsAgainst: 1 }),
    match({
      goalsFor: 1,
      goalsAgainst: 1,
      hasExtraTime: true,
      etFor: 1,
      etAgainst: 1,
      hasPk: true,
      pkFor: 4,
      pkAgainst: 3,
    }),
    match({ goalsFor: 0, goalsAgainst: 0, hasPk: true, pkFor: 1, pkAgainst: 2 }),
    match({ type: "practice", recordResult: false }),
    match(),
  ]);
  expect(teamRecord(log)).toEqual({
    played: 3,
    wins: 2,
    draws: 0,
    losses: 1,
    pkWins: 1,
    pkLosses: 1,
    winRate: 66.7,
    goalsFor: 4,
    goalsAgainst: 3,
    goalDifference: 1,
    cleanSheets: 1,
    withoutResult: 2,
  });
  expect(teamRecord([]).winRate).toBeNull();
});

test("a percentage rounds ties up where toFixed does not", () => {
  expect(((23 / 80) * 100).toFixed(1)).toBe("28.7");
  expect(percentage(23, 80)).toBe(28.8);
  for (let whole = 1n; whole <= 200n; whole++) {
    for (let part = 0n; part <= whole; part++) {
      const roundsUp = 2n * ((1000n * part) % whole) >= whole;
      expect(percentage(Number(part), Number(whole))).toBe(
        Number((1000n * part) / whole + BigInt(roundsUp)) / 10,
      );
    }
  }
});

test("spellings of one name are one opponent, shown as most often typed under any filter", () => {
  const names = ["ＲＥＤ ＦＣ", "Red FC", "Red FC", "Minami A", "Minami B", "Straße", "STRASSE"];
  const log = matchLogger(tokyo)([
    ...names.map((opponent) => match({ opponent, ...win })),
    match({ opponent: "red fc", type: "practice", ...win }),
  ]);
  expect(statistics(log, {}, noRows, later).opponents.map(({ played }) => played)).toEqual([4, 2, 1, 1]);
  expect(statistics(log, { opponent: " rEd  fC", type: "practice" }, noRows, later).opponents).toMatchObject([
    { opponent: "Red FC", played: 1 },
  ]);
});

test("the types, the seasons and the opponents each add up to the whole", () => {
  fc.assert(
    fc.property(fc.array(anyMatch, { maxLength: 40, size: "max" }), anyCalendar, (matches, calendar) => {
      const log = matchLogger(calendar)(matches);
      const { winRate: _, ...whole } = teamRecord(log);
      for (const filters of [
        matchTypes.map((type) => ({ type })),
        seasonsIn(log).map((year) => ({ year })),
        [...opponentNames(log).values()].map((opponent) => ({ opponent })),
      ]) {
        const parts = filters.map((filter) => teamRecord(filterLog(log, filter)));
        for (const [figure, total] of Object.entries(whole)) {
          expect(parts.reduce((sum, part) => sum + part[figure], 0)).toBe(total);
        }
      }
    }),
    { ...seeded, numRuns: 60 },
  );
});
