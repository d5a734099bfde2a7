import { useRecordsUnder, useTable } from "@ysr/client";
import type { LoggedMatch } from "@ysr/rules";
import { locale, t } from "@/locales";

/** "Aoi ×2, Ben": most goals first. Empty until the players' rows have loaded, so that nothing waits for them. */
export function useScorers({ match, result }: LoggedMatch): string {
  const rows = useRecordsUnder("stat", match.id);
  const players = useTable("player");
  if (!result || result.isWalkover) return "";
  return rows
    .flatMap(({ playerId, goals }) => {
      const name = goals > 0 && players.get(playerId)?.name;
      return name ? [{ name, goals }] : [];
    })
    .sort((a, b) => b.goals - a.goals || a.name.localeCompare(b.name, locale))
    .map(({ name, goals }) => (goals > 1 ? t("matchDay.goalsBy", { name, goals }) : name))
    .join(t("matchDay.separator"));
}
