import { expect, test } from "bun:test";
import * as fc from "fast-check";
import { changedFields, clashingFields, matchSchema, mergeEdit, pickFields } from "../src";
import { anyMatch, seeded } from "./support";

const editOf = (seen, after) => ({ seen, changes: pickFields(after, changedFields("match", seen, after)) });

test("a valid edit on top of anyone's valid edit is a valid match", () => {
  fc.assert(
    fc.property(anyMatch, anyMatch, anyMatch, (seen, ours, theirs) => {
      const merged = { ...theirs, ...mergeEdit("match", editOf(seen, ours), theirs) };
      expect(matchSchema.safeParse(merged).error).toBeUndefined();
    }),
    { ...seeded, numRuns: 1000 },
  );
});

test("an edit to a record that nobody else changed is itself, and overrules nothing", () => {
  fc.assert(
    fc.property(anyMatch, anyMatch, (seen, ours) => {
      const edit = editOf(seen, ours);
      expect({ ...seen, ...mergeEdit("match", edit, seen) }).toEqual({ ...seen, ...edit.changes });
      expect(clashingFields("match", edit, seen)).toEqual([]);
    }),
    seeded,
  );
});
