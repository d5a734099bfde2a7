import { losesEntries, type Match, type MatchFields, minutesPlayed, resultOf, type Stat } from "@ysr/rules";
import { confirm } from "@ysr/ui";
import { t } from "@/locales";
import { resultInWords, scoreText } from "../words";
import { typedResult, typedScore } from "./reading";
import type { MatchValues } from "./values";

/** In words, the parts of the result that are stored or typed and that saving `to` would drop. */
export function lossesOf(values: MatchValues, from: Match | undefined, to: MatchFields): string[] {
  const stored = from ? resultOf(from) : null;
  const kept = resultOf(to);
  if (!kept) {
    const result = typedResult(values) ?? stored;
    return result ? [t("matches.losses.score", { result: resultInWords(result) })] : [];
  }
  const losses: string[] = [];
  if (stored?.extraTime && !kept.extraTime) {
    losses.push(t("matches.losses.extraTime", { score: scoreText(stored.extraTime) }));
  }
  const shootOut = (values.hasPk && typedScore(values.pkFor, values.pkAgainst)) || stored?.shootOut;
  if (shootOut && !kept.shootOut) losses.push(t("matches.losses.shootOut", { score: scoreText(shootOut) }));
  const hadKicks = Boolean(from?.kicks.length) || (values.hasPk && values.kicks.length > 0);
  if (hadKicks && to.kicks.length === 0) losses.push(t("matches.losses.kicks"));
  return losses;
}

/** The players' rows whose minutes no longer fit the match. */
export function rowsCutBy(rows: readonly Stat[], from: MatchFields, to: MatchFields): Stat[] {
  const sameLength = from.format === to.format && from.periodMinutes === to.periodMinutes;
  return sameLength ? [] : rows.filter(({ periods }) => losesEntries(periods, to));
}

export function cutInWords({ periods }: Stat, name: string, from: MatchFields, to: MatchFields): string {
  return t("matches.losses.minutes", {
    name,
    before: minutesPlayed(periods, from),
    after: minutesPlayed(periods, to),
  });
}

export function confirmLosses(losses: readonly string[]): Promise<boolean> {
  return confirm({
    title: t("matches.losses.title"),
    message: losses.map((loss) => `• ${loss}`).join("\n"),
    confirmLabel: t("matches.losses.confirm"),
    cancelLabel: t("common.leave.stay"),
    destructive: true,
  });
}
