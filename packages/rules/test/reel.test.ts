import { expect, mock, test } from "bun:test";
import { formatMinute, leadFigure, matchLogger, noTotals, readLiveLog, reelOf } from "../src";
import { after, game, goal, halves, players, tap } from "./live-support";
import { row, starter } from "./rows";
import { later, match } from "./support";

const [aoi, ren] = players;
const won = { goalsFor: 5, goalsAgainst: 0 };
const logOf = (matches) => matchLogger({ timeZone: "UTC", seasonStartMonth: 4 })(matches);
const byAoi = (minute, fields = {}) => goal(after(minute), { playerId: aoi, ...fields });

function reel(goalsInRow, taps, fields = won) {
  const sources = {
    rowsOf: () => [row([starter, starter], { playerId: aoi, goals: goalsInRow })],
    momentsOf: () => [...halves(), ...taps],
    readLog: readLiveLog,
    now: later,
  };
  return Array.from(reelOf(aoi, logOf([game(fields)]), sources), ({ goals, time, isUncounted }) =>
    [time && formatMinute(time), goals || "highlight", isUncounted && "uncounted"].filter(Boolean).join(" "),
  );
}

test("a goal is listed once, whether it is a number, a moment, both, or two phones' taps", () => {
  expect(reel(2, [])).toEqual(["2"]);
  expect(reel(2, [byAoi(3), byAoi(35)])).toEqual(["26′ 1", "4′ 1"]);
  expect(reel(3, [byAoi(3), byAoi(3.2, { phone: "parent" })])).toEqual(["4′ 1", "2"]);
});

test("highlights fall between goals, and assists, own goals and a disputed name are not the player's goals", () => {
  expect(
    reel(1, [
      byAoi(10),
      tap("highlight", after(5), { playerId: aoi }),
      tap("highlight", after(6), { playerId: ren }),
      goal(after(12), { playerId: ren, assistId: aoi }),
      byAoi(12.1, { phone: "parent" }),
      byAoi(15, { ownGoal: true }),
    ]),
  ).toEqual(["11′ 1", "6′ highlight"]);
});

test("a tapped goal that the totals lack says so", () => {
  expect(reel(1, [byAoi(3), byAoi(8)])).toEqual(["9′ 1 uncounted", "4′ 1"]);
  expect(reel(2, [byAoi(3)], {})).toEqual(["4′ 1 uncounted"]);
});

test("the first item reads one live log, however many matches follow", () => {
  const readLog = mock(readLiveLog);
  const sources = { rowsOf: () => [], momentsOf: () => [byAoi(3)], readLog, now: later };
  const log = logOf([match(won), match(won), match(won)]);
  const [first] = reelOf(aoi, log, sources);
  expect([first.entry, readLog.mock.calls.length]).toEqual([log[0], 1]);
});

test.each([
  ["FW", { goals: 1, blocks: 9, minutes: 40 }, "goals"],
  ["DF", { blocks: 2, minutes: 40 }, "blocks"],
  [null, { assists: 1 }, "assists"],
  ["GK", { goals: 1, blocks: 2, minutes: 40 }, "blocks"],
  ["GK", { goals: 1, minutes: 40 }, "minutes"],
  ["GK", { goals: 1 }, "appearances"],
])("a %s with %o leads with %s", (position, figures, lead) => {
  expect(leadFigure({ position }, [{ totals: { ...noTotals(aoi), appearances: 1, ...figures } }])).toBe(lead);
});
