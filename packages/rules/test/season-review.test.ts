import { expect, test } from "bun:test";
import * as fc from "fast-check";
import {
  appearancesOf,
  competitionRecords,
  filterLog,
  kicksOf,
  longestRun,
  matchLogger,
  matchStatuses,
  playerFigures,
  playerReview,
  seasonReview,
  seasonsIn,
  stageRecord,
  statistics,
  sumOf,
  teamRecord,
} from "../src";
import { anyHalves, ids, row, starter } from "./rows";
import { anyCalendar, anyScore, later, match, seeded } from "./support";

const anyGame = fc
  .record({
    at: fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2026, 6) }),
    competition: fc.constantFrom(null, "City Cup", "ｃｉｔｙ cup", "League"),
    placing: fc.constantFrom(null, null, "Winners", "Third"),
    ending: fc.oneof(
      { weight: 5, arbitrary: anyScore },
      { weight: 1, arbitrary: fc.constantFrom({}, ...matchStatuses.map((status) => ({ status }))) },
    ),
    rows: fc.array(fc.record({ periods: anyHalves(20), goals: fc.nat(3), assists: fc.nat(1) }), {
      maxLength: ids.length,
    }),
  })
  .map(({ at, ending, rows, ...fields }) => {
    const game = match({ ...fields, ...ending, startsAt: new Date(at).toISOString() });
    const kicks = game.hasPk ? [{ side: "for", scored: at % 2 === 0, playerId: ids[at % 3] }] : [];
    return {
      match: { ...game, kicks },
      rows: rows.map(({ periods, ...tally }, place) => row(periods, { ...tally, playerId: ids[place] })),
    };
  });

const byPlayer = (totals) => totals.toSorted((a, b) => a.playerId.localeCompare(b.playerId));

test("every figure of a review equals Stats filtered to its season", () => {
  fc.assert(
    fc.property(fc.array(anyGame, { maxLength: 40, size: "max" }), anyCalendar, (games, calendar) => {
      const log = matchLogger(calendar)(games.map((game) => game.match));
      const rowsOf = (id) => games.find((game) => game.match.id === id).rows;
      for (const year of seasonsIn(log)) {
        const review = seasonReview(log, year, rowsOf, later);
        const shown = filterLog(log, { year });
        const stats = statistics(log, { year }, rowsOf, later);

        expect(stats).toMatchObject(review.record);
        expect(teamRecord(review.results)).toEqual({ ...review.record, withoutResult: 0 });
        expect(byPlayer(review.players)).toEqual(byPlayer(stats.players));
        expect(review.placings.toReversed()).toEqual(competitionRecords(shown, log).filter((c) => c.placing));
        expect(review.runs.winning.toReversed()).toEqual(longestRun(shown, "winning"));
        expect(review.runs.unbeaten.toReversed()).toEqual(longestRun(shown, "unbeaten"));
        expect(stageRecord(shown, "shootOut")).toMatchObject(teamRecord(review.shootOuts));

        for (const id of ids) {
          const { totals, kicks, milestones } = playerReview(review, id);
          const appearances = appearancesOf(id, shown, rowsOf, later);
          for (const figure of playerFigures) expect(totals?.[figure] ?? 0).toBe(sumOf(appearances, figure));
          expect(kicks.scored.toReversed()).toEqual(kicksOf(id, shown).scored);
          expect(kicks.taken.toReversed()).toEqual(kicksOf(id, shown).taken);
          expect(milestones.filter(({ kind }) => kind === "hatTrick")).toHaveLength(
            appearances.filter((appearance) => appearance.totals.goals >= 3).length,
          );
        }
      }
    }),
    { ...seeded, numRuns: 60 },
  );
});

test("a first goal belongs to the season in which it fell, not to each season", () => {
  const games = ["2025", "2026"].map((year) =>
    match({ startsAt: `${year}-05-01T10:00:00Z`, goalsFor: 1, goalsAgainst: 0 }),
  );
  const log = matchLogger({ timeZone: "UTC", seasonStartMonth: 4 })(games);
  const kinds = (season) =>
    seasonReview(log, season, () => [row([starter, starter], { goals: 1 })], later).milestones.map(
      ({ kind }) => kind,
    );
  expect(kinds(2025)).toEqual(["firstAppearance", "firstGoal"]);
  expect(kinds(2026)).toEqual([]);
});
