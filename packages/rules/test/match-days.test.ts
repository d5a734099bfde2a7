import { expect, test } from "bun:test";
import * as fc from "fast-check";
import {
  awaitsScore,
  blankStat,
  changedFields,
  competitionNames,
  fitPeriods,
  isUpcoming,
  keptStages,
  losesEntries,
  matchFormats,
  matchHasWords,
  matchingLine,
  matchLogger,
  matchSchema,
  matchStatuses,
  mergeEdit,
  minutesPlayed,
  pickFields,
  searchWords,
  statistics,
  statSchemaFor,
} from "../src";
import { anyPeriod, ids, row, starter } from "./rows";
import { anyCalendar, anyScore, fixture, later, match, problemsOf, seeded } from "./support";

const tokyo = { timeZone: "Asia/Tokyo", seasonStartMonth: 4 };
const logOf = (matches, calendar = tokyo) => matchLogger(calendar)(matches);
const periodsIn = { single: 1, halves: 2, thirds: 3, quarters: 4 };
const anyFormat = fc.constantFrom(...matchFormats);
const anyStatus = fc.constantFrom(...matchStatuses);

const anyOutcome = fc.oneof(
  anyScore,
  fc.record({ status: fc.constantFrom(null, ...matchStatuses) }),
  fc.record({
    type: fc.constant("practice"),
    recordResult: fc.constant(false),
    status: fc.constantFrom(null, "postponed", "cancelled"),
  }),
);

const anyDayMatch = fc
  .record({
    format: anyFormat,
    startsAt: fc.constantFrom("2026-05-09T01:00:00Z", "2026-05-16T01:00:00Z", "2026-05-23T05:00:00Z"),
    hasTime: fc.boolean(),
    competition: fc.constantFrom(null, "City Cup", "ｃｉｔｙ　ｃｕｐ", "League"),
    outcome: anyOutcome,
  })
  .map(({ outcome, ...fields }) => match({ ...fields, ...outcome }));

const editOf = (seen, after) => ({
  seen,
  changes: pickFields(after, changedFields("match", seen, after)),
});

test("a match that was not played adds at most a win or a loss, whatever its format and line-up", () => {
  fc.assert(
    fc.property(fc.array(anyDayMatch), anyFormat, anyStatus, (matches, format, status) => {
      const figures = (all) => statistics(logOf(all), {}, () => [row([starter], { goals: 1 })], later);
      const [before, after] = [figures(matches), figures([...matches, match({ format, status })])];
      const [won, lost] = [Number(status === "walkoverWin"), Number(status === "walkoverLoss")];
      const { draws, goalsFor, goalsAgainst, cleanSheets, players } = before;
      expect(after).toMatchObject({
        played: before.played + won + lost,
        wins: before.wins + won,
        losses: before.losses + lost,
        draws,
        goalsFor,
        goalsAgainst,
        cleanSheets,
        players,
      });
    }),
    seeded,
  );
});

test("no status goes with a score, and no walkover without a result", () => {
  fc.assert(
    fc.property(anyStatus, anyScore, (status, score) => {
      expect(problemsOf(matchSchema, { ...fixture, ...score, status })).toEqual({
        status: "scoreWithStatus",
      });
    }),
    seeded,
  );
  const practice = { ...fixture, type: "practice", recordResult: false };
  expect(problemsOf(matchSchema, { ...practice, status: "walkoverWin" })).toEqual({
    status: "scoreWithoutResult",
  });
  expect(problemsOf(matchSchema, { ...practice, status: "cancelled" })).toEqual({});
});

test("every format takes one entry a period, and a change of format keeps the periods that remain", () => {
  const anyFour = fc.array(anyPeriod(20), { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(anyFour, anyFormat, anyFormat, (four, first, second) => {
      const [from, to] = [match({ format: first }), match({ format: second })];
      const periods = four.slice(0, periodsIn[first]);
      expect(problemsOf(statSchemaFor(from), row(periods))).toEqual({});
      expect(statSchemaFor(to).safeParse(row(periods)).success).toBe(first === second);
      expect(blankStat(to, ids[0]).periods).toHaveLength(periodsIn[second]);

      const alone = (period) => minutesPlayed([period], { format: "single", periodMinutes: 20 });
      const remaining = periods.slice(0, periodsIn[second]);
      const fitted = fitPeriods(periods, to);
      expect(problemsOf(statSchemaFor(to), row(fitted))).toEqual({});
      expect(minutesPlayed(fitted, to)).toBe(remaining.reduce((sum, period) => sum + alone(period), 0));
      const dropped = periods.slice(periodsIn[second]);
      expect(losesEntries(periods, to)).toBe(dropped.some(({ start }) => start !== "none"));
    }),
    seeded,
  );
});

test("an edit of any status on top of anyone's is a valid match, and keeps the score that it entered", () => {
  fc.assert(
    fc.property(anyDayMatch, anyDayMatch, anyDayMatch, (seen, ours, theirs) => {
      const edit = editOf(seen, ours);
      const merged = { ...theirs, ...mergeEdit("match", edit, theirs) };
      expect(matchSchema.safeParse(merged).error).toBeUndefined();
      expect(merged.goalsFor).toBe("goalsFor" in edit.changes ? ours.goalsFor : theirs.goalsFor);
      const { startsAt, hasTime } = merged;
      expect("startsAt" in edit.changes ? ours : theirs).toMatchObject({ startsAt, hasTime });
    }),
    { ...seeded, numRuns: 2000 },
  );
});

test("a new date rearranges a postponed match only for someone who saw it postponed", () => {
  const [planned, postponed] = [match(), match({ status: "postponed" })];
  const changes = { startsAt: "2026-06-06T01:00:00.000Z" };
  const statusAfter = (seen, current) =>
    ({ ...current, ...mergeEdit("match", { seen, changes }, current) }).status;
  expect(statusAfter(postponed, postponed)).toBeNull();
  expect(statusAfter(planned, postponed)).toBe("postponed");
  expect(statusAfter(postponed, match({ status: "cancelled" }))).toBe("cancelled");

  const moved = { ...postponed, startsAt: "2030-01-01T10:00:00.000Z" };
  const timeUnknown = mergeEdit("match", editOf(postponed, { ...postponed, hasTime: false }), moved);
  expect({ ...moved, ...timeUnknown }.status).toBe("postponed");
});

test("a result queued by 0.1.0, which has no status, ends the status that the match has got since", () => {
  fc.assert(
    fc.property(anyScore, anyStatus, (score, status) => {
      const { seen, changes } = editOf(match(), match(score));
      const { status: _, ...queued } = changes;
      const current = match({ status, competition: "City Cup" });
      expect({ ...current, ...mergeEdit("match", { seen, changes: queued }, current) }).toMatchObject({
        ...score,
        status: null,
        competition: "City Cup",
      });
    }),
    seeded,
  );
});

test("a competition's figures are those of its matches, in any spelling", () => {
  fc.assert(
    fc.property(fc.array(anyDayMatch), anyCalendar, (matches, calendar) => {
      const inCup = matches.filter(({ competition }) => competition && competition !== "League");
      const log = logOf(matches, calendar);
      expect(statistics(log, { competition: "citycup" }, () => [], later)).toEqual(
        statistics(logOf(inCup, calendar), {}, () => [], later),
      );
      expect(competitionNames(log).has("")).toBe(false);
    }),
    seeded,
  );
});

// The fixture kicks off at 10:00 on 9 May in Tokyo.
test.each([
  [{}, "08T23:59", true, false],
  [{}, "09T00:00", true, true],
  [{}, "09T10:00", false, true],
  [{ hasTime: false }, "08T23:59", true, false],
  [{ hasTime: false }, "09T23:59", true, true],
  [{ hasTime: false }, "10T00:00", false, true],
  [{ goalsFor: 1, goalsAgainst: 0 }, "09T09:00", false, false],
  [{ type: "practice", recordResult: false }, "09T09:00", true, false],
  ...matchStatuses.map((status) => [{ status }, "09T09:00", false, false]),
])("%j on %s: upcoming %p, awaits a score %p", (fields, when, upcoming, awaits) => {
  const [entry] = logOf([match(fields)]);
  const now = Date.parse(`2026-05-${when}+09:00`);
  expect([isUpcoming(entry, now), awaitsScore(entry, now)]).toEqual([upcoming, awaits]);
});

test("the line-up of a practice with no known kick-off counts from the start of its day", () => {
  const log = logOf([match({ type: "practice", recordResult: false, hasTime: false })]);
  const playersAt = (when) => statistics(log, {}, () => [row([starter])], Date.parse(when)).players;
  expect(playersAt("2026-05-08T23:59+09:00")).toEqual([]);
  expect(playersAt("2026-05-09T00:00+09:00")).toHaveLength(1);
});

test("a save keeps a shoot-out only on level totals, and no stage of a match that was not played", () => {
  const level = match({ goalsFor: 1, goalsAgainst: 1, hasPk: true, pkFor: 3, pkAgainst: 2 });
  expect(keptStages(level)).toEqual({ regulation: true, extraTime: false, shootOut: true });
  expect(keptStages({ ...level, goalsFor: 2 }).shootOut).toBe(false);
  for (const status of matchStatuses)
    expect(Object.values(keptStages({ ...level, status }))).not.toContain(true);
});

test("search finds a competition, a round and a placing, and shows them", () => {
  const final = match({ competition: "City Cup", round: "Final", placing: "Runners-up" });
  const words = searchWords("citycup FINAL runners");
  expect([matchHasWords(final, [], words), matchHasWords(match(), [], words)]).toEqual([true, false]);
  expect(matchingLine(final, [], words)).toBe("City Cup · Final · Runners-up");
});
