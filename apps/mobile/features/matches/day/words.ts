import { type LoggedMatch, teamRecord } from "@ysr/rules";
import { t } from "@/locales";

/** "4 games · 2W 1D 0L", or the count alone before the first result. */
export function dayInWords(games: readonly LoggedMatch[]): string {
  const { played, wins, draws, losses } = teamRecord(games);
  const count = t("matchDay.games", { count: games.length });
  return played === 0 ? count : `${count} · ${t("matchDay.record", { wins, draws, losses })}`;
}
