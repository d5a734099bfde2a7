import {
  changedFields,
  type Credit,
  groupBy,
  pickFields,
  losesEntries,
  type MatchFields,
  mergeEdit,
  minutesPlayed,
  resultOf,
  type Stat,
} from "@ysr/rules";
import { confirm } from "@ysr/ui";
import { t } from "@/locales";
import { resultInWords, scoreText } from "../results/words";
import { typedResult, typedScore } from "./reading";
import type { MatchValues } from "./values";

/** In words, the parts of the result that are stored or typed and that saving `to` would drop. */
export function lossesOf(values: MatchValues, from: MatchFields | undefined, to: MatchFields): string[] {
  const stored = from ? resultOf(from) : null;
  const kept = resultOf(to);
  if (!kept || kept.isWalkover) {
    const result = typedResult(values) ?? stored;
    const isLost = result && !(result.isWalkover && kept);
    return isLost ? [t("matches.losses.score", { result: resultInWords(result) })] : [];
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

/** The match as it will be once the user's changes are laid over what the team has saved by now. */
export function afterSave(from: MatchFields, to: MatchFields, current: MatchFields): MatchFields {
  const changes = pickFields<"match">(to, changedFields("match", from, to));
  return { ...current, ...mergeEdit("match", { seen: from, changes }, current) };
}

/** The players' rows whose minutes no longer fit the match. */
export function rowsCutBy(rows: readonly Stat[], from: MatchFields, to: MatchFields): Stat[] {
  const sameLength = from.format === to.format && from.periodMinutes === to.periodMinutes;
  return sameLength ? [] : rows.filter(({ periods }) => losesEntries(periods, to));
}

/** A line for each row that is cut, and one for all others whose minutes fall by the same figures. */
export function minutesLost(
  rows: readonly Stat[],
  nameOf: (row: Stat) => string,
  from: MatchFields,
  to: MatchFields,
): string[] {
  const cut = rowsCutBy(rows, from, to);
  const figures = ({ periods }: Stat): { before: number; after: number } => ({
    before: minutesPlayed(periods, from),
    after: minutesPlayed(periods, to),
  });
  const falling = rows.filter((row) => !cut.includes(row) && figures(row).after < figures(row).before);
  const alike = groupBy(falling, (row) => t("matches.losses.fall", figures(row)));
  return [
    ...cut.map((row) => t("matches.losses.minutes", { name: nameOf(row), ...figures(row) })),
    ...[...alike].map(([fall, same]) => `${same.map(nameOf).join(", ")}: ${fall}`),
  ];
}

/** A line for each player who would lose goals, and for own goals and unnamed ones. */
export function goalsLost(lost: readonly Credit[], nameOf: (playerId: string) => string): string[] {
  return Array.from(
    groupBy(lost, ({ playerId, ownGoal }) => playerId ?? (ownGoal ? "ownGoals" : "unnamedGoals")),
    ([whose, { length: count }]) =>
      whose === "ownGoals" || whose === "unnamedGoals"
        ? t(`matches.losses.${whose}`, { count })
        : t("matches.losses.goals", { count, name: nameOf(whose) }),
  );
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
