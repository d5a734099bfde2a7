import { useLiveLog } from "@ysr/client";
import { type Match, scoresAtBreaks } from "@ysr/rules";
import { Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { useLiveState } from "../../results/live";
import { scoreText } from "../../results/words";
import { JoinIn, LastNews, PenaltiesSoFar } from "../following";

/** "Half-time 1–0", for a match that was tapped live. */
export function BreakScores({ match }: { match: Match }): ReactNode {
  const scores = scoresAtBreaks(useLiveLog(match), match).map(scoreText).join(t("matchDay.separator"));
  if (scores === "" || match.status) return null;
  return (
    <Text variant="caption" color="on-navy-muted" textAlign="center" tabular>
      {match.format === "halves"
        ? t("timeline.halfTimeScore", { score: scores })
        : t("timeline.breakScores", { scores })}
    </Text>
  );
}

/** The scoreboard's foot while the match's log is open. */
export function InPlay({ match }: { match: Match }): ReactNode {
  const state = useLiveState(match);
  if (!state) return null;
  return (
    <>
      <PenaltiesSoFar match={match} />
      {state === "live" ? (
        <LastNews match={match} textAlign="center" />
      ) : (
        <Text variant="note" color="on-navy-muted" textAlign="center">
          {t("timeline.live.unfinishedHint")}
        </Text>
      )}
      <JoinIn match={match} />
    </>
  );
}
