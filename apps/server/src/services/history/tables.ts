import type { Kind } from "@ysr/rules";

export const historyTables = ["history", "statHistory"] as const;
export type HistoryTable = (typeof historyTables)[number];

/**
 * Where the changes to each kind are kept, or null for a kind that is no part of a match's history. Stats rows
 * are most of the changes and hold no text, so they have a table that erasure need not rebuild.
 */
export const historyTableOf: Record<Kind, HistoryTable | null> = {
  match: "history",
  video: "history",
  photo: "history",
  stat: "statHistory",
  moment: null,
  venue: null,
  player: null,
  clubHistory: null,
  trainingCentre: null,
};
