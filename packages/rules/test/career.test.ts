import { expect, test } from "bun:test";
import * as fc from "fast-check";
import {
  appearancesOf,
  careerOf,
  didNotPlay,
  kicksOf,
  matchesWith,
  matchLogger,
  matchTypes,
  minutesWithLineUp,
  noTotals,
  playerFigures,
  playerTotals,
  sumOf,
} from "../src";
import { anyHalves, ids, row, starter, sub } from "./rows";
import { anyCalendar, anyMatch, later, match, seeded } from "./support";

const logOf = matchLogger({ timeZone: "UTC", seasonStartMonth: 4 });
const win = { goalsFor: 1, goalsAgainst: 0 };
const [aoi] = ids;

test("a practice without a result counts for players, and a fixture does not yet", () => {
  const log = logOf([match(win), match({ type: "practice", recordResult: false }), match()]);
  const rowsOf = () => [row([starter, sub(15)], { goals: 1 })];
  expect(playerTotals(log, rowsOf, later)).toEqual([
    { playerId: aoi, appearances: 2, starts: 2, goals: 2, assists: 0, blocks: 0, minutes: 50 },
  ]);
  expect(minutesWithLineUp(log, rowsOf, later)).toBe(80);
});

test("a block alone is an appearance but no line-up, and starting the second half is no start", () => {
  const matches = [match(win), match(win), match(win)];
  const rows = {
    [matches[0].id]: [row([didNotPlay, didNotPlay], { blocks: 1 })],
    [matches[1].id]: [row([didNotPlay, starter])],
    [matches[2].id]: [row([didNotPlay, didNotPlay])],
  };
  const appearances = appearancesOf(aoi, logOf(matches), (id) => rows[id], later);
  expect(playerFigures.map((figure) => sumOf(appearances, figure))).toEqual([2, 0, 0, 0, 1, 20]);
  expect(matchesWith(appearances, "blocks").map((entry) => entry.match)).toEqual([matches[0]]);
  expect(minutesWithLineUp(logOf(matches), (id) => rows[id], later)).toBe(40);
});

test("a player's kicks are counted apart from goals", () => {
  const kick = (scored, playerId) => ({ side: "for", scored, playerId });
  const kicks = [kick(true, aoi), kick(true, ids[1]), kick(false, aoi)];
  const log = logOf([match({ goalsFor: 0, goalsAgainst: 0, hasPk: true, pkFor: 2, pkAgainst: 0, kicks })]);
  expect(kicksOf(aoi, log)).toEqual({ taken: [log[0], log[0]], scored: log, missed: log });
  expect(playerTotals(log, () => [row([starter, starter])], later)[0].goals).toBe(0);
});

test("seasons and types add up to career totals, and nobody's share passes the whole", () => {
  const anyRow = (playerId) =>
    fc
      .record({ periods: anyHalves(20), goals: fc.nat(2), assists: fc.nat(1), blocks: fc.nat(1) })
      .map(({ periods, ...counts }) => row(periods, { ...counts, playerId }));
  const anyPlayed = fc.tuple(anyMatch, fc.tuple(...ids.map(anyRow)));
  fc.assert(
    fc.property(fc.array(anyPlayed, { maxLength: 25, size: "max" }), anyCalendar, (played, calendar) => {
      const log = matchLogger(calendar)(played.map(([one]) => one));
      const rows = new Map(played.map(([one, its]) => [one.id, its]));
      const rowsOf = (id) => rows.get(id);
      const whole =
        playerTotals(log, rowsOf, later).find(({ playerId }) => playerId === aoi) ?? noTotals(aoi);
      const { seasons, total } = careerOf(appearancesOf(aoi, log, rowsOf, later));
      for (const figure of playerFigures) {
        const add = (cells) => cells.reduce((sum, cell) => sum + sumOf(cell, figure), 0);
        expect(add([total.all])).toBe(whole[figure]);
        for (const line of [...seasons, total]) {
          expect(add(matchTypes.map((type) => line[type]))).toBe(add([line.all]));
        }
        for (const column of [...matchTypes, "all"]) {
          expect(add(seasons.map((line) => line[column]))).toBe(add([total[column]]));
        }
      }
      expect(whole.minutes).toBeLessThanOrEqual(minutesWithLineUp(log, rowsOf, later));
    }),
    { ...seeded, numRuns: 50 },
  );
});

test("a practice without a result counts for its players from the kick-off", () => {
  const practice = match({ type: "practice", recordResult: false });
  const log = logOf([practice]);
  const rowsOf = () => [row([starter, starter])];
  const counted = (now) => [
    playerTotals(log, rowsOf, now).length,
    appearancesOf(aoi, log, rowsOf, now).length,
    minutesWithLineUp(log, rowsOf, now),
  ];
  expect(counted(Date.parse(practice.startsAt) - 1)).toEqual([0, 0, 0]);
  expect(counted(Date.parse(practice.startsAt))).toEqual([1, 1, 40]);
});
