import { useTeam } from "@ysr/client";
import { seasonLabel } from "@ysr/rules";
import { t } from "@/locales";

/** Returns a function that names a season: "2026/27", or in Japanese "2026年度". */
export function useSeasonName(): (season: number) => string {
  const { seasonStartMonth } = useTeam();
  return (year) => t("stats.seasonName", { year, span: seasonLabel(year, seasonStartMonth) });
}

/** "’26", for under a narrow bar. */
export function shortSeasonName(season: number): string {
  return `’${String(season).slice(2)}`;
}
