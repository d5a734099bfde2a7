import type { TeamRecord } from "@ysr/rules";

export type RecordFigure = Exclude<keyof TeamRecord, "pkWins" | "pkLosses" | "withoutResult">;

/** "12", "66.7%", "+3"; a dash for the win rate of no matches. */
export function figureText(record: TeamRecord, figure: RecordFigure): string {
  const value = record[figure];
  if (value === null) return "—";
  if (figure === "winRate") return `${value.toFixed(1)}%`;
  return figure === "goalDifference" && value > 0 ? `+${value}` : String(value);
}
