import { periodAt, sameValue, type StatFields } from "@ysr/rules";

export const counts = ["goals", "assists", "blocks"] as const;

/** What a teammate has saved in a row since the user typed over it, and saving would replace. */
export interface Overtaken {
  saved: StatFields;
  counts: (typeof counts)[number][];
  periods: number[];
  /** The user's row without those entries. */
  yielded: StatFields;
}

export function overtakenIn(
  typedOver: StatFields,
  typed: StatFields,
  saved: StatFields,
): Overtaken | undefined {
  const clashes = (part: (row: StatFields) => unknown): boolean =>
    !sameValue(part(typedOver), part(typed)) &&
    !sameValue(part(typedOver), part(saved)) &&
    !sameValue(part(typed), part(saved));
  const clashing = counts.filter((count) => clashes((row) => row[count]));
  const periods = [...typed.periods.keys()].filter((index) => clashes((row) => periodAt(row, index)));
  if (clashing.length + periods.length === 0) return undefined;
  const yielded = {
    ...typed,
    ...Object.fromEntries(clashing.map((count) => [count, typedOver[count]])),
    periods: typed.periods.map((period, index) =>
      periods.includes(index) ? periodAt(typedOver, index) : period,
    ),
  };
  return { saved, counts: clashing, periods, yielded };
}
