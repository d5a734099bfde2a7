import { expect, test } from "bun:test";
import * as fc from "fast-check";
import {
  didNotPlay,
  isInOrder,
  isOnAt,
  lastEnteredPeriod,
  matchFormats,
  matchLogger,
  minutesInPeriod,
  nearbyLineUps,
  nextWithoutLineUp,
  periodCount,
  pitchCountChanges,
  satOut,
  statSchemaFor,
  substitute,
  substitutionsIn,
} from "../src";
import { anyPeriod, offAt, row, starter, sub } from "./rows";
import { match, problemsOf, seeded } from "./support";

const length = 12;
const idOf = (at) => `00000000-0000-4000-8000-00000000000${at}`;
const rowsOf = (...periods) => periods.map((period, at) => row([period], { playerId: "ABCD"[at] }));
const minutesOf = (rows, index) => rows.map(({ periods }) => minutesInPeriod(periods[index], length));

function after(rows, index, change) {
  const changed = substitute(rows, index, change).rows;
  return rows.map((before) => changed.find(({ playerId }) => playerId === before.playerId) ?? before);
}

/** Who is on the pitch in a minute, read straight from the spells. */
const playsMinute = (period, minute) =>
  period.start !== "none" &&
  [period, ...period.returns].some(
    ({ onMin, offMin }) => (onMin ?? 0) <= minute && minute < (offMin ?? length),
  );

const anyGame = fc.constantFrom(...matchFormats).chain((format) => {
  const game = { format, periodMinutes: length };
  const count = periodCount(game);
  const anyRow = fc.array(anyPeriod(length), { minLength: count, maxLength: count });
  return fc.record({
    game: fc.constant(game),
    index: fc.nat(count - 1),
    rows: fc
      .array(anyRow, { minLength: 2, maxLength: 6 })
      .map((all) => all.map((periods, at) => row(periods, { playerId: idOf(at) }))),
  });
});

const anyPicks = fc.array(fc.nat(), { minLength: 1 });

function shuffled(items, picks) {
  const left = [...items];
  return items.map((_, at) => left.splice(picks[at % picks.length] % left.length, 1)[0]);
}

const atKickOff = (rows, index) =>
  rows.map((one) => ({
    ...one,
    periods: one.periods.with(index, one.periods[index].start === "starter" ? starter : didNotPlay),
  }));

test("the listed substitutions, entered on the starters, give everyone's minutes back", () => {
  fc.assert(
    fc.property(anyGame, ({ index, rows }) => {
      const listed = substitutionsIn(rows, index);
      const rebuilt = listed.reduce((all, to) => after(all, index, { to }), atKickOff(rows, index));
      expect(minutesOf(rebuilt, index)).toEqual(minutesOf(rows, index));
      expect(substitutionsIn(rebuilt, index)).toEqual(listed);
    }),
    seeded,
  );
});

test("removing them in any order keeps every row valid, and leaves the starters and the other periods", () => {
  fc.assert(
    fc.property(anyGame, anyPicks, ({ game, index, rows }, picks) => {
      let left = rows;
      for (const { minute } of shuffled(substitutionsIn(rows, index), picks)) {
        const from = substitutionsIn(left, index).find((one) => one.minute === minute);
        left = after(left, index, { from });
        for (const one of left) expect(problemsOf(statSchemaFor(game), one)).toEqual({});
      }
      expect(substitutionsIn(left, index)).toEqual([]);
      expect(atKickOff(left, index)).toEqual(atKickOff(rows, index));
      expect(minutesOf(left, index)).toEqual(minutesOf(atKickOff(rows, index), index));
    }),
    seeded,
  );
});

test("a correction is made as asked, and every other move is kept or reported", () => {
  const movesOf = (listed) =>
    listed.flatMap(({ minute, onIds, offIds }) => [
      ...onIds.map((id) => `${minute} ${id} true`),
      ...offIds.map((id) => `${minute} ${id} false`),
    ]);
  fc.assert(
    fc.property(anyGame, fc.nat(length), anyPicks, ({ game, index, rows }, minute, picks) => {
      const [from, ...others] = shuffled(substitutionsIn(rows, index), picks);
      fc.pre(others.every((other) => other.minute !== minute));
      const to = { minute, onIds: [], offIds: [] };
      for (const { playerId, periods } of shuffled(rows, picks).slice(0, 2)) {
        to[isOnAt(periods[index], minute, from?.minute) ? "offIds" : "onIds"].push(playerId);
      }
      const corrected = after(rows, index, { from, to });
      for (const one of corrected) expect(problemsOf(statSchemaFor(game), one)).toEqual({});
      const kept = movesOf(substitutionsIn(corrected, index));
      const dropped = substitute(rows, index, { from, to }).dropped.map(
        (move) => `${move.minute} ${move.playerId} ${move.comesOn}`,
      );
      expect(kept).toEqual(expect.arrayContaining(movesOf([to])));
      expect([...kept, ...dropped].sort()).toEqual(movesOf([...others, to]).sort());
    }),
    seeded,
  );
});

test("the warnings agree with counting the players minute by minute", () => {
  fc.assert(
    fc.property(anyGame, ({ index, rows }) => {
      const count = (minute) => rows.filter(({ periods }) => playsMinute(periods[index], minute)).length;
      const expected = Array.from({ length: length - 1 }, (_, at) => ({
        minute: at + 1,
        before: count(at),
        after: count(at + 1),
      })).filter((change) => change.before !== change.after);
      expect(pitchCountChanges(rows, index, length)).toEqual(expected);
    }),
    seeded,
  );
});

test("an earlier substitution can be entered last, and changes in one minute are listed as one", () => {
  const rows = rowsOf(offAt(starter, 9), starter, sub(9), didNotPlay);
  const swap = (minute) =>
    substitutionsIn(after(rows, 0, { to: { minute, onIds: ["D"], offIds: ["B"] } }), 0);
  expect(swap(4).map(({ minute }) => minute)).toEqual([4, 9]);
  expect(swap(9)).toEqual([{ minute: 9, onIds: ["C", "D"], offIds: ["A", "B"] }]);
});

test("a half-typed row is not listed and never rewritten", () => {
  const backOn = offAt(starter, 5, [{ onMin: Number.NaN, offMin: null }]);
  const rows = rowsOf(sub(null), offAt(sub(8), 3), backOn);
  expect(rows.map(({ periods }) => isInOrder(periods[0]))).toEqual([false, false, false]);
  expect(substitutionsIn(rows, 0)).toEqual([]);
  expect(substitute(rows, 0, { to: { minute: 9, onIds: ["B"], offIds: ["A", "C"] } }).rows).toEqual([]);
});

test("those who sat out had no time on the pitch, and the last period entered is anyone's", () => {
  expect([...satOut([..."ABCD"], rowsOf(starter, sub(3), didNotPlay), 0)]).toEqual(["C", "D"]);
  expect(lastEnteredPeriod([])).toBe(0);
  expect(
    lastEnteredPeriod([row([starter, didNotPlay, didNotPlay]), row([didNotPlay, sub(2), didNotPlay])]),
  ).toBe(1);
});

const logOf = matchLogger({ timeZone: "UTC", seasonStartMonth: 4 });
const withLineUps =
  (...matches) =>
  (id) => [row([matches.some((one) => one.id === id) ? starter : didNotPlay])];

test("the last line-up is that of the latest earlier match that has one, and later ones can be copied too", () => {
  const matches = [1, 2, 3, 4].map((day) => match({ startsAt: `2026-05-0${day}T01:00:00Z` }));
  const [first, , third, fourth] = matches;
  const near = ({ id }) => nearbyLineUps(logOf(matches), id, withLineUps(first, fourth));
  expect(near(first).previous).toBeUndefined();
  expect(near(third).previous.match).toBe(first);
  expect(near(third).recent.map((entry) => entry.match)).toEqual([fourth, first]);
});

test("the next game is on the same day, was played, and has no line-up yet", () => {
  const at = (hour, fields) => match({ startsAt: `2026-05-01T${hour}:00:00Z`, ...fields });
  const games = [at(10), at(11), at(12, { status: "cancelled" }), at(13), at(14)];
  const log = logOf([...games, match({ startsAt: "2026-05-02T10:00:00Z" })]);
  const next = ({ id }, ...entered) => nextWithoutLineUp(log, id, withLineUps(...entered))?.match;
  expect(next(games[0], games[1])).toBe(games[3]);
  expect(next(games[4])).toBe(games[0]);
  expect(next(games[4], games[0], games[1], games[3])).toBeUndefined();
});
