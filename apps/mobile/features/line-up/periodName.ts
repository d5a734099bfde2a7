import type { MatchLength } from "@ysr/rules";
import { t } from "@/locales";

export function periodName(match: MatchLength, index: number): string {
  if (match.format === "single") return t("players.editor.periods.single");
  return t(index === 0 ? "players.editor.periods.first" : "players.editor.periods.second");
}
