import { describe, expect, test } from "bun:test";
import {
  changeCorrected,
  clockCorrected,
  goalAddition,
  goalRemoval,
  goalSplit,
  isJoined,
  lineRemoval,
  mayBeInPlay,
  readChangeMinute,
  readMinute,
  reversed,
  scorersOf,
  tapsCorrected,
  timelineOf,
} from "../src";
import { after, change, game, goal, halves, logOf, players, tap } from "./live-support";

const [aoi, ben, cho, dan] = players;
const played = { goalsFor: 3, goalsAgainst: 0 };

function edited(moments, { add = [], change: changes = [], remove = [] }) {
  return [
    ...moments
      .filter((moment) => !remove.includes(moment))
      .map((moment) => ({ ...moment, ...changes.find(({ from }) => from.id === moment.id)?.to })),
    ...add.map(({ type, at, ...fields }) => tap(type, at ? Date.parse(at) : null, fields)),
  ];
}

const linesOf = (moments) => timelineOf(logOf(moments), moments);
const scorers = (moments) => logOf(moments).goals.map(({ playerId }) => playerId);

describe("the timeline", () => {
  test("tells the match in order, with the score after each goal and period", () => {
    const moments = [
      ...halves(),
      change(after(-2), [aoi]),
      change(after(-1), [ben]),
      goal(after(21)),
      tap("pause", after(5)),
      tap("resume", after(7)),
      change(after(25), [cho], [ben]),
      goal(after(40), { side: "against" }),
      goal(null, { place: 2 }),
      tap("kick", after(55), { side: "for", place: 1, scored: true }),
    ];
    const told = linesOf(moments).map(({ type, score }) =>
      score ? `${type} ${score.for}-${score.against}` : type,
    );
    expect(told.join(", ")).toBe(
      "change, start, pause, goal 1-0, end 1-0, change, start, goal 1-1, end 1-1, goal, kick 1-0",
    );
  });

  test("one minute's changes are one line, which another phone's repeat leaves and follows", () => {
    const moments = [
      ...halves(),
      change(after(-1), [aoi, ben]),
      change(after(10), [cho], [aoi]),
      change(after(10, 5), [dan], [ben]),
      { ...change(after(11), [cho], [aoi]), phone: "parent" },
    ];
    const [, line, ...others] = linesOf(moments).filter(({ type }) => type === "change");
    expect([line.onIds, line.offIds, others]).toEqual([[cho, dan], [aoi, ben], []]);
    expect(logOf(edited(moments, lineRemoval(logOf(moments), line))).onPitch).toEqual([aoi, ben]);
    const corrected = edited(moments, changeCorrected(line, { onIds: [dan], offIds: [aoi] }));
    expect(logOf(corrected).onPitch).toEqual([ben, dan]);
  });
});

describe("correcting", () => {
  const twoPhones = () => [
    ...halves(),
    goal(after(5), { playerId: aoi }),
    goal(after(5, 10), { phone: "parent", playerId: ben }),
    goal(after(15)),
    goal(null, { place: 2, playerId: cho }),
    goal(null, { place: 3, playerId: dan }),
  ];

  test("removing a goal takes all its taps, later entries keep their goals, and it can be taken back", () => {
    const moments = twoPhones();
    const removal = goalRemoval(logOf(moments), logOf(moments).goals[0]);
    const without = edited(moments, removal);
    expect(scorers(without)).toEqual([cho, dan]);
    expect(logOf(without).goals[0].time.minute).toBe(16);
    expect(scorers(edited(without, reversed(removal)))).toEqual([aoi, cho, dan]);
  });

  test("splitting a joined goal gives each phone's scorer a goal, and later entries keep theirs", () => {
    const moments = twoPhones();
    const log = logOf(moments);
    expect(log.goals.map(isJoined)).toEqual([true, false, false]);
    expect(scorers(edited(moments, goalSplit(log, log.goals[0])))).toEqual([aoi, ben, cho, dan]);
  });

  test.each([aoi, ben, null])("choosing a scorer leaves no rival", (playerId) => {
    const moments = twoPhones();
    const chosen = edited(moments, tapsCorrected(logOf(moments).goals[0].taps, { playerId }));
    expect(logOf(chosen).goals[0]).toMatchObject({ playerId, rivals: [] });
  });

  test("a goal added in play is not swallowed by the next tap, and one added afterwards is the goal that arrives late", () => {
    const begun = halves().slice(0, 1);
    const inPlay = edited(begun, goalAddition(logOf(begun), "for", {}, after(8)));
    expect(logOf([...inPlay, goal(after(12))]).regulation.for).toBe(2);
    const afterwards = edited(
      halves(),
      goalAddition(logOf(halves(), played), "for", { playerId: aoi }, after(99)),
    );
    expect(scorers([...afterwards, goal(after(12), { phone: "parent" })])).toEqual([aoi]);
  });

  test("an earlier kick-off moves every phone's tap and the goals' minutes, and keeps the line-up", () => {
    const moments = [
      change(after(-1), [aoi]),
      tap("start", after(0), { period: 1 }),
      tap("start", after(0, 5), { period: 1, phone: "parent" }),
      goal(after(1)),
    ];
    const move = (minutes) =>
      logOf(
        edited(moments, clockCorrected(logOf(moments), logOf(moments).periods[0], "start", after(minutes))),
      );
    expect(move(-3).goals[0].time.minute).toBe(5);
    expect(move(-3).rows[0].periods[0].start).toBe("starter");
    expect(move(1).periods[0].startedAt).toBe(after(1));
  });

  test("only the last period's start or end can be removed, and not after Full time", () => {
    const moments = halves();
    const removable = (log) => timelineOf(log, moments).map((line) => lineRemoval(log, line) !== null);
    expect(removable(logOf(moments))).toEqual([false, false, true, true]);
    expect(removable(logOf(moments, played))).not.toContain(true);
  });

  test("a minute is read as people type it, and only within the periods that were played", () => {
    const read = (text, reader = readMinute) => {
      const typed = reader(text, logOf(halves()), game());
      return typed && [typed.period, typed.minute];
    };
    expect(["12", " １２分", "20 + 2′", "２０＋２", "21"].map((text) => read(text))).toEqual([
      [1, 12],
      [1, 12],
      [1, 22],
      [1, 22],
      [2, 1],
    ]);
    for (const text of ["0", "43", "12+1", "-3", "1.5", "soon"]) expect(read(text)).toBeNull();
    expect(["0", "20", "40"].map((text) => read(text, readChangeMinute))).toEqual([
      [1, 0],
      [2, 0],
      [2, 20],
    ]);
  });
});

describe("following", () => {
  const moments = [...halves(), goal(after(3), { playerId: aoi }), goal(after(9), { ownGoal: true })];
  const named = (fields, rows) =>
    scorersOf(game(fields), logOf(moments, fields), rows).map(({ playerId, goals }) => [playerId, goals]);
  const row = (playerId, goals) => ({ playerId, goals });

  test("scorers come from the log or the rows, and no goal is named twice", () => {
    expect(named({}, [row(ben, 1)])).toEqual([
      [aoi, 1],
      [null, 1],
    ]);
    expect(named(played, [row(aoi, 1)])).toEqual([
      [aoi, 1],
      [null, 1],
    ]);
    expect(named(played, [row(ben, 1)])).toEqual([
      [ben, 1],
      [aoi, 1],
      [null, 1],
    ]);
    expect(named(played, [row(ben, 3)])).toEqual([[ben, 3]]);
    expect(named({ status: "walkoverWin" }, [row(ben, 1)])).toEqual([]);
  });

  test("a scored or confirmed match is passed over without reading its log", () => {
    expect(mayBeInPlay(game(), moments)).toBe(true);
    expect(mayBeInPlay(game(played), moments)).toBe(false);
    expect(mayBeInPlay(game(), [...moments, tap("fullTime", after(60))])).toBe(false);
  });
});
