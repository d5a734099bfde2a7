import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { filterLog, matchLogger, matchTypes, newestFirst, playerTotaller, playerTotals } from "../src";
import { anyHalves, ids, row } from "./rows";
import { anyMatch, later, seeded } from "./support";

const calendar = { timeZone: "Asia/Tokyo", seasonStartMonth: 4 };
const anyRows = fc
  .subarray([...ids])
  .chain((players) =>
    fc.tuple(
      ...players.map((playerId) =>
        fc.tuple(anyHalves(20), fc.nat(2)).map(([periods, goals]) => row(periods, { goals, playerId })),
      ),
    ),
  );
const anyStep = fc.record({
  action: fc.constantFrom("add", "edit", "shorten", "remove", "undo", "enterStats"),
  place: fc.nat(),
  other: anyMatch,
  rows: anyRows,
  type: fc.option(fc.constantFrom(...matchTypes), { nil: undefined }),
});
const byPlayer = (totals) => totals.toSorted((a, b) => a.playerId.localeCompare(b.playerId));

test("after any edits, a log and totals that remember equal ones worked out afresh", () => {
  fc.assert(
    fc.property(fc.array(anyStep, { maxLength: 30, size: "max" }), (steps) => {
      const [logOf, totalsOf] = [matchLogger(calendar), playerTotaller()];
      const rowsByMatch = new Map();
      const rowsOf = (id) => rowsByMatch.get(id);
      let [matches, before] = [[], []];
      for (const { action, place, other, rows, type } of steps) {
        const at = place % matches.length;
        const chosen = matches[at];
        if (!chosen || action === "add" || action === "enterStats") {
          rowsByMatch.set(chosen && action === "enterStats" ? chosen.id : other.id, rows);
        }
        const next = {
          add: () => matches.toSpliced(at, 0, other),
          edit: () => matches.with(at, { ...other, id: chosen.id }),
          shorten: () => matches.with(at, { ...chosen, periodMinutes: 10 }),
          remove: () => matches.toSpliced(at, 1),
          undo: () => before,
          enterStats: () => matches,
        }[chosen ? action : "add"]();
        [matches, before] = [next, matches];

        const log = logOf(matches);
        expect(log.map(({ match }) => match)).toEqual(matches.toSorted(newestFirst));
        expect(log).toEqual(matchLogger(calendar)(matches));
        const filtered = filterLog(log, { type });
        expect(byPlayer(totalsOf(filtered, rowsOf, later))).toEqual(
          byPlayer(playerTotals(filtered, rowsOf, later)),
        );
      }
    }),
    seeded,
  );
});
