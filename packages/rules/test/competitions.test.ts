import { expect, test } from "bun:test";
import * as fc from "fast-check";
import {
  competitionRecords,
  filterLog,
  homeOrAwayValues,
  isCalledOff,
  matchesBehind,
  matchLogger,
  matchStatuses,
  recordsBy,
  teamRecord,
} from "../src";
import { anyScore, match, seeded } from "./support";

const logOf = (matches) => matchLogger({ timeZone: "UTC", seasonStartMonth: 4 })(matches);
const on = (day, fields) => match({ startsAt: `${day}T10:00:00Z`, competition: "City Cup", ...fields });
const won = { goalsFor: 1, goalsAgainst: 0 };

test("a competition has a line for each season, in one spelling, with its latest placing", () => {
  const log = logOf([
    on("2026-03-31", { status: "cancelled", placing: "Joint winners" }),
    on("2026-04-01", { ...won, competition: "ｃｉｔｙ cup", placing: "Group winners" }),
    on("2026-04-02", { status: "walkoverWin" }),
    on("2026-04-03", { goalsFor: 0, goalsAgainst: 2, opponent: "Green SC", placing: "Runners-up" }),
    on("2026-04-04", { competition: "League", status: "postponed" }),
    on("2026-04-05", { ...won, competition: null, placing: "Winners" }),
  ]);
  expect(competitionRecords(log, log)).toMatchObject([
    { competition: "City Cup", season: 2026, placing: "Runners-up", wins: 2, losses: 1, goalsFor: 1 },
    { competition: "City Cup", season: 2025, placing: "Joint winners", played: 0 },
  ]);
  expect(competitionRecords(filterLog(log, { opponent: "Red FC", year: 2026 }), log)).toMatchObject([
    { placing: "Runners-up", played: 2 },
  ]);
});

const anyMatch = fc
  .record({
    year: fc.integer({ min: 2024, max: 2026 }),
    competition: fc.constantFrom(null, "City Cup", "city  cup", "League"),
    homeOrAway: fc.constantFrom(null, ...homeOrAwayValues),
    ending: fc.oneof(anyScore, fc.record({ status: fc.constantFrom(null, ...matchStatuses) })),
  })
  .map(({ year, ending, ...fields }) => on(`${year}-05-01`, { ...fields, ...ending }));

test("with every status, competitions and sides add up to the whole", () => {
  fc.assert(
    fc.property(fc.array(anyMatch, { maxLength: 30 }), (matches) => {
      const log = logOf(matches);
      const whole = teamRecord(log);
      const friendlies = teamRecord(log.filter((entry) => !entry.match.competition));
      const sides = recordsBy(log, [...homeOrAwayValues, null], (entry) => entry.match.homeOrAway);
      const takenPlace = teamRecord(log.filter((entry) => !isCalledOff(entry.match)));
      for (const figure of ["played", "wins", "draws", "losses", "goalDifference", "cleanSheets"]) {
        for (const parts of [[friendlies, ...competitionRecords(log, log)], sides, [takenPlace]])
          expect(parts.reduce((sum, part) => sum + part[figure], 0)).toBe(whole[figure]);
        expect(teamRecord(matchesBehind(log, figure))[figure]).toBe(whole[figure]);
      }
      expect(teamRecord(matchesBehind(log, "walkovers"))).toMatchObject({
        played: matches.filter(({ status }) => status?.startsWith("walkover")).length,
        draws: 0,
        goalsFor: 0,
        cleanSheets: 0,
      });
    }),
    seeded,
  );
});
