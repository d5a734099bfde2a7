import { useHasLoadedUnder, useLiveLog, useRecordsUnder, useTable } from "@ysr/client";
import { type LoggedMatch, scorersOf } from "@ysr/rules";
import { locale, t } from "@/locales";

/** "Aoi ×2, Ben, Own goal": most goals first. Empty until moments and rows have loaded, so that nothing waits for them. */
export function useScorers({ match }: LoggedMatch): string {
  const rows = useRecordsUnder("stat", match.id);
  const players = useTable("player");
  const log = useLiveLog(match);
  if (!useHasLoadedUnder([match.id])) return "";
  return scorersOf(match, log, rows)
    .flatMap(({ playerId, goals }) => {
      const name = playerId ? players.get(playerId)?.name : t("timeline.ownGoal");
      return name ? [{ name, goals, rank: playerId ? goals : 0 }] : [];
    })
    .sort((a, b) => b.rank - a.rank || a.name.localeCompare(b.name, locale))
    .map(({ name, goals }) => (goals > 1 ? t("matchDay.goalsBy", { name, goals }) : name))
    .join(t("matchDay.separator"));
}
