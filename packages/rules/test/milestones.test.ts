import { expect, test } from "bun:test";
import {
  appearancesOf,
  didNotPlay,
  matchLogger,
  milestonesIn,
  milestonesOfCareer,
  milestonesOfMatch,
} from "../src";
import { ids, row, starter } from "./rows";
import { later, match } from "./support";

const [aoi, ren] = ids;
const played = (fields = {}) => row([starter, starter], fields);

/** Takes a match a day, oldest first, and names each milestone by its match's place from 1. */
function milestonesOf(days) {
  const matches = days.map(({ fields = {} }, day) =>
    match({
      ...(!fields.status && { goalsFor: 5, goalsAgainst: 0 }),
      startsAt: new Date(Date.UTC(2026, 0, 1 + day)).toISOString(),
      ...fields,
    }),
  );
  const placeOf = (id) => matches.findIndex((one) => one.id === id);
  const log = matchLogger({ timeZone: "UTC", seasonStartMonth: 4 })(matches);
  return milestonesIn(log, (id) => days[placeOf(id)].rows, later).map(({ kind, playerId, entry, count }) => [
    placeOf(entry.match.id) + 1,
    playerId,
    kind,
    count,
  ]);
}

test("each player has one first appearance and one first goal, and every hat-trick counts", () => {
  expect(
    milestonesOf([
      { rows: [played()] },
      { rows: [played({ goals: 2 })] },
      { rows: [played({ goals: 3 }), played({ playerId: ren, goals: 4 })] },
      { rows: [played({ goals: 3 }), played({ playerId: ren, goals: 1 })] },
    ]),
  ).toEqual([
    [4, aoi, "hatTrick", 3],
    [3, ren, "hatTrick", 4],
    [3, ren, "firstGoal", 4],
    [3, ren, "firstAppearance", 1],
    [3, aoi, "hatTrick", 3],
    [2, aoi, "firstGoal", 2],
    [1, aoi, "firstAppearance", 1],
  ]);
});

test("the 25th, 50th and 100th appearance skip the matches that the player missed", () => {
  const days = Array.from({ length: 210 }, (_, day) => ({ rows: day % 2 ? [played()] : [] }));
  expect(milestonesOf(days)).toEqual([
    [200, aoi, "nthAppearance", 100],
    [100, aoi, "nthAppearance", 50],
    [50, aoi, "nthAppearance", 25],
    [2, aoi, "firstAppearance", 1],
  ]);
});

test("a fixture, a called-off match, an empty row and a shoot-out kick make no milestone", () => {
  const kicks = [{ side: "for", scored: true, playerId: aoi }];
  expect(
    milestonesOf([
      { fields: { goalsFor: null, goalsAgainst: null }, rows: [played({ goals: 3 })] },
      { fields: { status: "cancelled" }, rows: [played({ goals: 3 })] },
      { rows: [row([didNotPlay, didNotPlay])] },
      { fields: { goalsFor: 0, hasPk: true, pkFor: 1, pkAgainst: 0, kicks }, rows: [played()] },
    ]),
  ).toEqual([[4, aoi, "firstAppearance", 1]]);
});

test("one match's and one player's milestones are those of the whole team's", () => {
  const matches = Array.from({ length: 260 }, (_, day) =>
    match({
      ...(day % 11 === 5 ? { status: "cancelled" } : { goalsFor: 5, goalsAgainst: 0 }),
      startsAt: new Date(Date.UTC(2025, 0, 1 + day)).toISOString(),
    }),
  );
  // Aoi first scores long after her 100th appearance, and Ren joins late and misses matches.
  const rows = new Map(
    matches.map(({ id }, day) => [
      id,
      [
        day % 9 === 0 ? row([didNotPlay, didNotPlay]) : played({ goals: day > 200 ? day % 4 : 0 }),
        ...(day > 40 && day % 3 ? [played({ playerId: ren, goals: day % 5 })] : []),
      ],
    ]),
  );
  const rowsOf = (id) => rows.get(id) ?? [];
  const log = matchLogger({ timeZone: "UTC", seasonStartMonth: 4 })(matches);
  const all = milestonesIn(log, rowsOf, later);

  expect(all.filter(({ kind }) => kind !== "hatTrick")).toHaveLength(10);
  expect(log.flatMap((entry) => milestonesOfMatch(entry.match.id, log, rowsOf, later))).toEqual(all);
  expect(milestonesOfMatch("deleted", log, rowsOf, later)).toEqual([]);
  for (const id of [aoi, ren]) {
    const own = all.filter(({ playerId }) => playerId === id);
    expect(milestonesOfCareer(appearancesOf(id, log, rowsOf, later))).toEqual(own);
  }
});
