import { useTable } from "@ysr/client";
import { type Match, minutesPlayed, resultOf, type RowChange, sameValue } from "@ysr/rules";
import { Button, ErrorCard, Notice, Sheet, SwitchRow } from "@ysr/ui";
import { type ReactNode, useRef, useState } from "react";
import { t } from "@/locales";
import { errorMessage } from "../common/errors";
import { resultInWords, statusName } from "../results/words";
import { FinalScore } from "./FinalScore";
import { LogSummary } from "./LogSummary";
import { type FullTime, useFullTime } from "./useFullTime";

const counts = ["goals", "assists", "blocks"] as const;

/** The figures in a stored row that the log would overwrite. */
function replacedIn({ from, to }: RowChange, match: Match, played: Match): string[] {
  if (!from) return [];
  const figures = counts
    .filter((figure) => from[figure] > 0 && from[figure] !== to[figure])
    .map((figure) => t(`live.review.${figure}`, { from: from[figure], to: to[figure] }));
  const minutes = { from: minutesPlayed(from.periods, match), to: minutesPlayed(to.periods, played) };
  const losesMinutes = minutes.from > 0 && !sameValue(from.periods, to.periods);
  return losesMinutes ? [...figures, t("live.review.minutes", minutes)] : figures;
}

function Replaced({ match, fullTime: { played, rows } }: { match: Match; fullTime: FullTime }): ReactNode {
  const players = useTable("player");
  const typed = resultOf(match);
  const lines = rows.flatMap((row) => {
    const figures = replacedIn(row, match, played).join(t("matchDay.separator"));
    return figures ? `${players.get(row.to.playerId)?.name}: ${figures}` : [];
  });
  if (match.status) lines.unshift(statusName(match.status));
  else if (typed && !sameValue(typed, resultOf(played)))
    lines.unshift(t("matches.losses.score", { result: resultInWords(typed) }));
  if (lines.length === 0) return null;
  return (
    <Notice tone="warning" title={t("live.review.replaces")}>
      {lines.join("\n")}
    </Notice>
  );
}

/** Shows the log for review, and copies it into the result and the players' rows. */
export function FullTimeSheet({ match, onClose }: { match: Match; onClose: () => void }): ReactNode {
  const [shortens, setShortens] = useState(false);
  const [recordsResult, setRecordsResult] = useState(match.recordResult);
  const [failure, setFailure] = useState<string>();
  const isSaving = useRef(false);
  const fullTime = useFullTime(match, { shortens, recordsResult: recordsResult || match.recordResult });
  const { log, played, shorter } = fullTime;

  async function save(): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    try {
      await fullTime.save();
      onClose();
    } catch (error) {
      setFailure(errorMessage(error));
      isSaving.current = false;
    }
  }
  const footer = (
    <>
      {failure && <ErrorCard message={failure} />}
      <Button minHeight={56} onPress={save}>
        {t("live.review.save")}
      </Button>
    </>
  );
  return (
    <Sheet open title={t("live.fullTime")} onClose={onClose} footer={footer}>
      <FinalScore match={played} />
      {log.kicks.length > 0 && !played.hasPk && <Notice tone="warning">{t("live.review.noShootOut")}</Notice>}
      <Replaced match={match} fullTime={fullTime} />
      {shorter !== null && (
        <SwitchRow
          label={t("live.review.shorten", { minutes: shorter })}
          hint={t("live.review.shortenHint", { minutes: match.periodMinutes })}
          value={shortens}
          onChange={setShortens}
        />
      )}
      {!match.recordResult && (
        <SwitchRow
          label={t("matches.form.recordResult")}
          hint={t("matches.form.recordResultHint")}
          value={recordsResult}
          onChange={setRecordsResult}
        />
      )}
      <LogSummary log={log} match={played} />
    </Sheet>
  );
}
