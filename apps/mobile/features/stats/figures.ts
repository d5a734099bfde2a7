import { matchesBehind, type TeamRecord } from "@ysr/rules";
import { t } from "@/locales";
import type { Share } from "../charts/Ring";
import type { ShowMatches } from "../results/useMatchesSheet";

export type RecordFigure = Exclude<keyof TeamRecord, "pkWins" | "pkLosses" | "withoutResult">;

/** "12", "66.7%", "+3"; a dash for the win rate of no matches. */
export function figureText(record: TeamRecord, figure: RecordFigure): string {
  const value = record[figure];
  if (value === null) return "—";
  if (figure === "winRate") return `${value.toFixed(1)}%`;
  return figure === "goalDifference" && value > 0 ? `+${value}` : String(value);
}

export function showFigure(show: ShowMatches, figure: RecordFigure): void {
  show(t(`stats.figures.${figure}`), (matches) => matchesBehind(matches, figure));
}

export const outcomeFigures = [
  { figure: "wins", color: "success-solid" },
  { figure: "draws", color: "warning-solid" },
  { figure: "losses", color: "danger-solid" },
] as const;

export function outcomeShares(record: TeamRecord): Share[] {
  return outcomeFigures.map(({ figure, color }) => ({ value: record[figure], color }));
}
