import { expect, test } from "bun:test";
import * as fc from "fast-check";
import {
  blankStat,
  disagreementOf,
  looseAssists,
  readGoalMinute,
  readLiveLog,
  scorerChanges,
  shownGoals,
  withEntry,
} from "../src";
import { after, game, goal, halves, players, tap } from "./live-support";
import { seeded } from "./support";

const [aoi, ben, chi] = players;
const by = (playerId) => ({ playerId, ownGoal: false });
const ownGoal = { playerId: null, ownGoal: true };
const scoreOf = (goalsFor, etFor = null) => ({
  goalsFor,
  goalsAgainst: 0,
  hasExtraTime: etFor !== null,
  etFor,
  etAgainst: etFor === null ? null : 0,
});
const row = (playerId, fields) => ({ ...blankStat(game(), playerId), ...fields });
const stored = (score, { rows = [], moments = [] } = {}) => ({ match: game(score), rows, moments });
const known = ({ match, rows, moments }) => ({
  score: match,
  rows,
  goals: readLiveLog(match, moments).goals,
});
const namesIn = (goals) => goals.map((one) => (one.ownGoal ? "own" : one.playerId));
const shown = (state, entered = null) => shownGoals(known(state), state.match, entered);
const tally = ({ rows }, figure = "goals") =>
  Object.fromEntries(rows.filter((one) => one[figure] > 0).map((one) => [one.playerId, one[figure]]));
const total = (state) => state.rows.reduce((sum, one) => sum + one.goals, 0);

/** Fills in the form: `inputs` holds a change for each goal that is touched. */
function enter(state, score, inputs) {
  let entered = null;
  for (const [index, change] of inputs.entries()) {
    const one = shownGoals(known(state), score, entered)[index];
    if (one && change) entered = withEntry(entered, known(state), one, change);
  }
  return entered;
}

function changesOf(state, score, entered) {
  return scorerChanges({ ...known(state), match: state.match }, game(score), entered);
}

/** As the server would: only the figures that the device changed replace a row's. */
function apply(state, score, { add: added, change: changed, remove: removed, rows }, phone = "coach") {
  const byPlayer = new Map(state.rows.map((one) => [one.playerId, one]));
  for (const { from = row(), to } of rows) {
    const sent = ["goals", "assists"]
      .filter((name) => from[name] !== to[name])
      .map((name) => [name, to[name]]);
    byPlayer.set(to.playerId, { ...(byPlayer.get(to.playerId) ?? to), ...Object.fromEntries(sent) });
  }
  const moments = state.moments
    .filter(({ id }) => !removed.some((other) => other.id === id))
    .map((moment) => changed.find(({ from }) => from.id === moment.id)?.to ?? moment);
  const made = added.map((fields) => tap("goal", null, { ...fields, phone }));
  return { match: game(score), rows: [...byPlayer.values()], moments: [...moments, ...made] };
}

const save = (state, score, inputs = []) =>
  apply(state, score, changesOf(state, score, enter(state, score, inputs)));

test("named goals become entries with a place and no time, and are counted in the rows", () => {
  const state = save(stored({}), scoreOf(3, 1), [
    { ...by(aoi), assistId: ben, minute: "２０＋１′" },
    null,
    ownGoal,
    by(aoi),
  ]);
  expect(state.moments).toMatchObject([
    { at: null, place: 1, playerId: aoi, assistId: ben, period: 1, minute: 21 },
    { at: null, place: 3, ownGoal: true },
    { at: null, place: 4, playerId: aoi, extraTime: true },
  ]);
  expect([tally(state), tally(state, "assists")]).toEqual([{ [aoi]: 2 }, { [ben]: 1 }]);
  expect(namesIn(shown(save(state, scoreOf(4, 1))))).toEqual([aoi, null, "own", null, aoi]);
});

test("goals and assists from the stats editor show, and naming them adds nothing", () => {
  const state = stored(scoreOf(3), { rows: [row(aoi, { goals: 2 }), row(ben, { assists: 1 })] });
  expect(namesIn(shown(state))).toEqual([aoi, aoi, null]);
  expect(looseAssists(known(state), shown(state))).toEqual([ben]);
  const saved = save(state, scoreOf(3), [{ assistId: ben }, null, by(chi)]);
  expect([tally(saved), tally(saved, "assists")]).toEqual([{ [aoi]: 2, [chi]: 1 }, { [ben]: 1 }]);
  expect(looseAssists(known(saved), shown(saved))).toEqual([]);
});

test("a scorer corrected in the stats editor replaces the one in the log", () => {
  const state = save(stored({}), scoreOf(2), [by(aoi), by(ben)]);
  const corrected = { ...state, rows: [row(aoi, { goals: 1 }), row(chi, { goals: 1 })] };
  expect(namesIn(shown(corrected))).toEqual([aoi, chi]);
});

test("a lower score drops unnamed goals first, and says whose goal goes", () => {
  const state = save(stored({}), scoreOf(3), [by(aoi), null, { ...by(ben), assistId: aoi }]);
  expect(changesOf(state, scoreOf(2), null)).toMatchObject({ remove: [], rows: [], lost: [] });
  expect(changesOf(state, scoreOf(1), null).lost).toMatchObject([by(ben)]);
  const lowered = save(state, scoreOf(1));
  expect([lowered.moments.length, tally(lowered), tally(lowered, "assists")]).toEqual([1, { [aoi]: 1 }, {}]);
});

test.each([
  ["for", "goalsFor"],
  ["against", "goalsAgainst"],
])("a lower score keeps a pinned goal %s us while it can, and then asks", (side, figure) => {
  const score = (count) => ({ ...scoreOf(0), [figure]: count });
  const pinned = goal(null, { side, place: 2, videoId: players[11], videoSeconds: 7 });
  const state = stored(score(2), { moments: [pinned] });
  expect(changesOf(state, score(1), null)).toMatchObject({
    change: [{ to: { place: 1 } }],
    remove: [],
    lost: [],
  });
  expect(changesOf(state, score(0), null)).toMatchObject({ remove: [pinned], lost: [{ playerId: null }] });
});

test("a cleared score, and a save that leaves our goals alone, change no row", () => {
  const state = stored(scoreOf(1), { rows: [row(aoi, { goals: 3 })] });
  for (const score of [{}, { ...scoreOf(1), goalsAgainst: 4 }, scoreOf(2)])
    expect(changesOf(state, score, null).rows).toEqual([]);
});

test("goals tapped live are named in place, and an added goal never joins one in extra time", () => {
  const extraTime = tap("start", after(55), { period: 1, extraTime: true });
  const moments = [...halves(), extraTime, goal(after(3)), goal(after(57), { playerId: ben })];
  const state = stored(scoreOf(1, 1), { moments, rows: [row(ben, { goals: 1 })] });
  const saved = save(state, scoreOf(2, 1), [by(aoi), by(chi)]);
  expect(saved.moments).toHaveLength(moments.length + 1);
  expect(namesIn(shown(saved))).toEqual([aoi, chi, ben]);
  expect(disagreementOf(readLiveLog(saved.match, saved.moments), saved.match, saved.rows)).toBeNull();
  expect(changesOf(state, scoreOf(0, 1), null).remove).toEqual([]);
});

test("a teammate's save while the form is open is neither doubled nor lost", () => {
  const state = stored(scoreOf(3));
  const entered = enter(state, scoreOf(3), [by(aoi)]);
  const meanwhile = save(state, scoreOf(3), [by(ben), by(aoi)]);
  expect(namesIn(shown(meanwhile, entered))).toEqual([aoi, ben, null]);
  expect(changesOf(meanwhile, scoreOf(3), entered)).toMatchObject({ add: [], rows: [], lost: [] });
});

test.each([
  ["12", false, { period: 1, minute: 12 }],
  ["40 + 2'", false, { period: 2, minute: 22 }],
  ["43分", true, { period: 1, extraTime: true, minute: 3 }],
  [" ", true, { period: null, extraTime: true, minute: null }],
])("the minute %j is read", (text, extraTime, fields) => {
  expect(readGoalMinute(game(), text, extraTime)).toMatchObject(fields);
});

test.each(["0", "41", "12+1", "60+99", "1.5", "soon"])("%j is no minute of regulation time", (text) => {
  expect(readGoalMinute(game(), text, false)).toBeNull();
});

const anyPlayer = fc.constantFrom(aoi, ben, chi);
const anyInput = fc.option(
  fc
    .tuple(fc.oneof(anyPlayer.map(by), fc.constantFrom(ownGoal, by(null))), fc.option(anyPlayer))
    .map(([scorer, assistId]) => ({ ...scorer, assistId })),
  { freq: 3 },
);
const anyInputs = fc.array(anyInput, { maxLength: 6 });
const anyScore = fc.tuple(fc.nat(4), fc.option(fc.nat(2))).map((goals) => scoreOf(...goals));
const anyStart = fc
  .record({ score: anyScore, scorers: fc.array(anyPlayer, { maxLength: 6 }), tapped: fc.nat(3) })
  .map(({ score, scorers, tapped }) => {
    const real = scorers.slice(0, score.goalsFor + score.etFor);
    const rows = [...new Set(real)].map((id) => row(id, { goals: real.filter((one) => one === id).length }));
    const taps = real.slice(0, Math.min(tapped, score.goalsFor));
    const moments = taps.map((playerId, index) => goal(after(index + 1), { playerId }));
    return stored(score, { rows, moments: tapped > 0 ? [...halves(), ...moments] : [] });
  });
const named = (goals) => namesIn(goals).filter(Boolean).sort();

test("after any series of saves, the rows hold exactly the scorers that the form showed", () => {
  const anySaves = fc.array(fc.tuple(anyScore, anyInputs), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(anyStart, anySaves, (state, saves) => {
      for (const [score, inputs] of saves) {
        const entered = enter(state, score, inputs);
        const before = shownGoals(known(state), score, entered);
        state = apply(state, score, changesOf(state, score, entered));
        const inRows = state.rows.flatMap((one) => Array(one.goals).fill(one.playerId)).sort();
        expect(inRows).toEqual(named(before).filter((name) => name !== "own"));
        expect(named(shown(state))).toEqual(named(before));
        const assists = before.map(({ assistId }) => assistId).filter(Boolean);
        expect(state.rows.flatMap((one) => Array(one.assists).fill(one.playerId)).sort()).toEqual(
          assists.sort(),
        );
      }
    }),
    seeded,
  );
});

function offline(state, score, ...inputs) {
  return inputs
    .map((one) => changesOf(state, score, enter(state, score, one)))
    .reduce((merged, changes, index) => apply(merged, score, changes, `phone ${index}`), state);
}

test("two people who enter the same scorers offline leave what one would", () => {
  fc.assert(
    fc.property(anyStart, anyScore, anyInputs, (state, score, inputs) => {
      const [once, twice] = [offline(state, score, inputs), offline(state, score, inputs, inputs)];
      expect(twice.rows).toEqual(once.rows);
      expect(namesIn(shown(twice))).toEqual(namesIn(shown(once)));
    }),
    seeded,
  );
});

test("if their names differ and add up to more than the score, the match shows it and one tap settles it", () => {
  fc.assert(
    fc.property(anyScore, anyInputs, anyInputs, (score, hers, his) => {
      const state = offline(stored(score), score, hers, his);
      const found = disagreementOf(readLiveLog(state.match, state.moments), state.match, state.rows);
      const settled = apply(state, score, { add: [], change: [], remove: [], rows: found?.rows ?? [] });
      const ownGoals = shown(settled).filter((one) => one.ownGoal).length;
      expect(total(settled) + ownGoals).toBeLessThanOrEqual(score.goalsFor + score.etFor);
      expect(named(shown(settled))).toEqual(named(shown(state)));
    }),
    seeded,
  );
});
