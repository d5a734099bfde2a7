import type { Match, MatchType, Outcome, Result, Score } from "@ysr/rules";
import type { Tone } from "@ysr/ui";
import { t } from "@/locales";
import { deviceTimeZone } from "../common/dates";

export const outcomeTones: Record<Outcome, Tone> = { win: "success", draw: "warning", loss: "danger" };

export function typeName(type: MatchType): string {
  return t(`matches.types.${type}`);
}

/** "2–1", with our side first. */
export function scoreText(score: Score): string {
  return `${score.for}–${score.against}`;
}

function verdict({ outcome, shootOut }: Result): Outcome | "pkWin" | "pkLoss" {
  if (!shootOut) return outcome;
  return outcome === "win" ? "pkWin" : "pkLoss";
}

/** "Win", "PK loss". */
export function resultName(result: Result): string {
  return t(`matches.outcomes.${verdict(result)}`);
}

/** "W", "PK L". */
export function resultLetter(result: Result): string {
  return t(`matches.letters.${verdict(result)}`);
}

/** "Won 2–1", or "2–2 after extra time, won 4–3 on penalties". */
export function resultInWords(result: Result): string {
  const goals = scoreText(result.goals);
  const score = result.extraTime ? t("matches.result.afterExtraTime", { score: goals }) : goals;
  return t(`matches.result.${verdict(result)}`, {
    score,
    kicks: result.shootOut ? scoreText(result.shootOut) : "",
  });
}

export function isUpcoming(match: Match, now: number): boolean {
  return match.goalsFor === null && Date.parse(match.startsAt) > now;
}

export function awaitsScore(match: Match): boolean {
  return match.recordResult && match.goalsFor === null;
}

/** What a match without a score shows in its place. */
export function noScoreLabel(match: Match, now: number): string {
  return t(isUpcoming(match, now) ? "matches.upcoming" : "matches.noResult");
}

/** Names the team's time zone where the device is in another. */
export function zoneNote(timeZone: string): string | undefined {
  return timeZone === deviceTimeZone() ? undefined : t("matches.form.zone", { zone: timeZone });
}
