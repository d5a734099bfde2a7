import { expect, test } from "bun:test";
import {
  blankStat,
  carriedEdit,
  disagreementOf,
  matchSchema,
  readLiveLog,
  resultOf,
  resultOfLog,
  rowsOfLog,
  settlementKey,
  shorterPeriodMinutes,
} from "../src";
import { after, change, game, goal, halves, logOf, players, tap } from "./live-support";

const [aoi, ben] = players;
const row = (playerId, fields) => ({ ...blankStat(game(), playerId), ...fields });
const kick = (side, place, scored) =>
  tap("kick", after(70, 10 * place + Number(side === "against")), { side, place, scored });

/** The match, its rows and its moments after Full time. */
function confirmed(moments) {
  const log = logOf(moments);
  const match = { ...game(), ...resultOfLog(log, game()) };
  const rows = rowsOfLog(log, match, []).map(({ to }) => to);
  return {
    match,
    rows,
    moments: [...moments, tap("fullTime", after(80), { settled: settlementKey(log, match) })],
  };
}

test("a cup tie through penalties becomes a valid result", () => {
  const { match } = confirmed([
    ...halves(),
    tap("start", after(55), { period: 1, extraTime: true }),
    goal(after(3)),
    goal(after(56), { side: "against" }),
    kick("for", 1, true),
    kick("against", 1, false),
  ]);
  expect(resultOf(matchSchema.parse(match))).toMatchObject({
    outcome: "win",
    regulation: { for: 1, against: 0 },
    extraTime: { for: 0, against: 1 },
    shootOut: { for: 1, against: 0 },
  });
});

test("Full time leaves alone the figures that the log has for nobody", () => {
  const typed = row(ben, {
    goals: 1,
    blocks: 2,
    periods: [{ start: "starter", onMin: null, end: "full", offMin: null, returns: [] }, row(ben).periods[1]],
  });
  expect(rowsOfLog(logOf([...halves(), goal(after(3))]), game(), [typed])).toEqual([]);
  const changes = rowsOfLog(logOf([...halves(), goal(after(3), { playerId: aoi })]), game(), [typed]);
  expect(changes.map(({ to }) => to)).toEqual([{ ...typed, goals: 0 }, row(aoi, { goals: 1 })]);
});

test("periods that ended more than two minutes early can be shortened", () => {
  const offer = (...ends) =>
    shorterPeriodMinutes(
      logOf(
        ends.flatMap((end, at) => [
          tap("start", after(30 * at), { period: at + 1 }),
          tap("end", after(30 * at + end), { period: at + 1 }),
        ]),
      ),
      game(),
    );
  expect([offer(18, 22), offer(15, 15), offer(16, 25)]).toEqual([null, 15, 18]);
});

test("a goal that arrives after Full time is a disagreement until someone settles it", () => {
  const { match, rows, moments } = confirmed([
    ...halves(),
    change(after(-1), [aoi]),
    goal(after(3), { playerId: aoi }),
  ]);
  const disagreement = (all, stored = rows) => disagreementOf(readLiveLog(match, all), match, stored);
  expect(disagreement(moments)).toBeNull();
  expect(disagreement([...moments, goal(after(3, 4), { phone: "parent" })])).toBeNull();
  expect(disagreement(moments, [{ ...rows[0], goals: 0 }])).toBeNull();

  const late = [...moments, goal(after(9), { phone: "parent", playerId: aoi })];
  expect(disagreement(late)).toMatchObject({ result: { goalsFor: 2 }, rows: [{ to: { goals: 2 } }] });
  const kept = tap("fullTime", after(99), { settled: settlementKey(readLiveLog(match, late), match) });
  expect(disagreement([...late, kept])).toBeNull();
});

test("an edit of the log carries to the score and the rows, but not over what was typed", () => {
  const scored = goal(after(3), { playerId: aoi });
  const { match, rows, moments } = confirmed([...halves(), scored]);
  const carry = (edited, stored = rows, to = match) => {
    const { result, rows: changed } = carriedEdit(
      readLiveLog(to, moments),
      readLiveLog(to, edited),
      to,
      stored,
    );
    return [
      result?.goalsFor,
      Object.fromEntries(changed.map(({ to: { playerId, goals } }) => [playerId, goals])),
    ];
  };
  const second = [...moments, goal(null, { place: 2, playerId: ben })];
  expect(carry(moments.map((one) => (one === scored ? { ...one, playerId: ben } : one)))).toEqual([
    undefined,
    { [aoi]: 0, [ben]: 1 },
  ]);
  expect(carry(moments.filter((one) => one !== scored))).toEqual([0, { [aoi]: 0 }]);
  expect(carry(second)).toEqual([2, { [ben]: 1 }]);
  expect(carry(second, [...rows, row(ben, { goals: 1 })], { ...match, goalsFor: 2 })).toEqual([
    undefined,
    {},
  ]);
});

test("an edit that would unlevel a shoot-out is left for a person to settle", () => {
  const { match, rows, moments } = confirmed([...halves(), kick("for", 1, true), kick("against", 1, false)]);
  const edited = readLiveLog(match, [...moments, goal(null, { place: 1 })]);
  expect(carriedEdit(readLiveLog(match, moments), edited, match, rows).result).toBeNull();
  expect(disagreementOf(edited, match, rows).result).toMatchObject({ goalsFor: 1, hasPk: false });
});
