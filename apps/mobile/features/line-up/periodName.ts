import type { MatchLength } from "@ysr/rules";
import { t } from "@/locales";

export function periodName(match: MatchLength, index: number): string {
  if (match.format === "single") return t("lineUp.periods.single");
  return t(index === 0 ? "lineUp.periods.first" : "lineUp.periods.second");
}
