import { expect, test } from "bun:test";
import * as fc from "fast-check";
import {
  dayMinutes,
  didNotPlay,
  matchFormats,
  matchLogger,
  periodCount,
  playerTotals,
  squadOf,
} from "../src";
import { anyPeriod, offAt, row, starter, sub } from "./rows";
import { later, match, seeded } from "./support";

const before = "2026-01-01T00:00:00.000Z";
const after = "2026-09-01T00:00:00.000Z";
const player = (id, fields = {}) => ({ id, archived: false, createdAt: before, ...fields });
const stat = (playerId, periods, fields = {}) => row(periods, { playerId, createdAt: before, ...fields });
const won = { goalsFor: 1, goalsAgainst: 0 };

/** Each game is its fields and its rows. */
function dayOf(games) {
  const matches = games.map(([fields], place) =>
    match({ format: "single", periodMinutes: 15, startsAt: `2026-05-09T0${place}:00:00Z`, ...fields }),
  );
  const rows = new Map(matches.map(({ id }, place) => [id, games[place][1]]));
  const day = matchLogger({ timeZone: "UTC", seasonStartMonth: 4 })(matches).toReversed();
  return { day, rowsOf: (id) => rows.get(id) };
}

test("the children with the fewest minutes come first, and a line-up without a score is only planned", () => {
  const { day, rowsOf } = dayOf([
    [won, [stat("aoi", [offAt(starter, 10)]), stat("ben", [sub(10)])]],
    [won, [stat("ben", [didNotPlay], { goals: 1 })]],
    [{ status: "cancelled" }, [stat("aoi", [starter])]],
    [{ status: "walkoverWin" }, [stat("aoi", [starter])]],
    [{}, [stat("ben", [starter])]],
  ]);
  const { games, lines } = dayMinutes(day, rowsOf, [player("aoi"), player("ben"), player("kai")], later);
  expect(games).toEqual([
    { entry: day[0], length: 15, isPlanned: false },
    { entry: day[4], length: 15, isPlanned: true },
  ]);
  expect(lines).toMatchObject([
    { player: { id: "kai" }, byGame: [0, 0], played: 0, planned: 0 },
    { player: { id: "aoi" }, byGame: [10, 0], played: 10, planned: 0 },
    { player: { id: "ben" }, byGame: [5, 15], played: 5, planned: 15 },
  ]);
});

test("a squad has no one who left or joined later, unless they appeared", () => {
  const players = [
    player("left", { archived: true }),
    player("leftAndPlayed", { archived: true }),
    player("newcomer", { createdAt: after }),
    player("bench"),
  ];
  const squad = (createdAt) =>
    squadOf(players, "2026-05-09T01:00:00.000Z", [stat("leftAndPlayed", [starter], { createdAt })]).map(
      ({ id }) => id,
    );
  expect(squad(before)).toEqual(["leftAndPlayed", "bench"]);
  // A season typed in afterwards: the roster was entered first.
  expect(squad(after)).toEqual(["leftAndPlayed", "newcomer", "bench"]);
});

test("a day's minutes are the player totals of its games, in every format and status", () => {
  const players = [player("aoi"), player("ben")];
  const anyGame = fc
    .tuple(
      fc.constantFrom(...matchFormats),
      fc.constantFrom(
        won,
        {},
        { type: "practice", recordResult: false },
        { status: "postponed" },
        { status: "walkoverLoss" },
      ),
      fc.array(anyPeriod(15), { minLength: 8, maxLength: 8 }),
    )
    .map(([format, fields, periods]) => [
      { format, ...fields },
      players.map(({ id }, place) => stat(id, periods.slice(4 * place).slice(0, periodCount({ format })))),
    ]);
  fc.assert(
    fc.property(fc.array(anyGame, { maxLength: 6 }), (games) => {
      const { day, rowsOf } = dayOf(games);
      const { lines } = dayMinutes(day, rowsOf, players, later);
      const totals = playerTotals(day, rowsOf, later);
      for (const { id } of players) {
        const minutes = totals.find(({ playerId }) => playerId === id)?.minutes ?? 0;
        expect(lines.find((line) => line.player.id === id)?.played ?? 0).toBe(minutes);
      }
    }),
    seeded,
  );
});
