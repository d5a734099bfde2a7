import { didNotPlay, fieldNames, kinds, resultFieldNames, sameValue } from "@ysr/rules";

const kickOff = ["startsAt", "hasTime"];

/**
 * A record as the values that people can change apart from each other: its fields, with each period of a stats
 * row by itself, and whether it exists. A player who was archived in place of deleted counts as deleted.
 */
export function cellsOf(kind, record) {
  if (!record) return { exists: false };
  const cells = Object.fromEntries(fieldNames(kind).map((name) => [name, record[name]]));
  const { periods, archived, ...others } = cells;
  const eachPeriod =
    periods && [0, 1, 2, 3].map((index) => [`periods.${index}`, periods[index] ?? didNotPlay]);
  return { ...others, ...Object.fromEntries(eachPeriod ?? []), exists: !archived };
}

/** The cells that a user means to set. Written apart from the app's own rules for this, which it judges. */
export function cellsMeant({ kind, from, blank, to, deletes, restores }) {
  if (deletes || restores) return { exists: !deletes };
  const before = cellsOf(kind, from ?? blank);
  const after = cellsOf(kind, kinds[kind].schema.parse(to));
  const changed = Object.keys(after).filter((name) => !sameValue(before[name], after[name]));
  // The result is entered as a whole. Turning it on or taking a status off says nothing of the score, and a typed
  // score nothing of kicks.
  const standsAlone = (name) =>
    (name === "recordResult" && after[name]) || (name === "status" && !after[name]);
  const setsResult = changed.some((name) => resultFieldNames.includes(name) && !standsAlone(name));
  const names = setsResult ? [...changed, ...resultFieldNames] : changed;
  if (changed.some((name) => kickOff.includes(name))) names.push(...kickOff);
  // Only a practice can go without a result.
  if (setsResult && !after.recordResult) names.push("type");
  return Object.fromEntries(
    names.filter((name) => name !== "kicks" || after.kicks.length > 0).map((name) => [name, after[name]]),
  );
}
