import { useCanEdit, useLiveLog, useLogEditor, useRecordsUnder } from "@ysr/client";
import { type Match, timelineOf } from "@ysr/rules";
import { Button, Card, Column, InTurn, Text } from "@ysr/ui";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, use, useMemo } from "react";
import { t } from "@/locales";
import { CorrectContext, newGoal } from "./Corrections";
import { LineRow } from "./LineRow";
import { useNames } from "./words";

const LINES_IN_SIGHT = 5;

/** A match's story, with the newest first while it is on. Whoever can edit corrects a line by pressing it. */
export function Timeline({ match }: { match: Match }): ReactNode {
  const moments = useRecordsUnder("moment", match.id);
  const log = useLiveLog(match);
  const names = useNames();
  const { isReady } = useLogEditor(match.id);
  const canCorrect = useCanEdit() && isReady;
  const correct = use(CorrectContext);
  const lines = useMemo(() => {
    const inOrder = timelineOf(log, moments);
    return log.phase === "finished" ? inOrder : inOrder.reverse();
  }, [log, moments]);
  const rows = lines.map((line) => (
    <LineRow
      key={line.key}
      {...{ line, match, names }}
      onPress={canCorrect ? () => correct(line.key) : undefined}
    />
  ));

  return (
    <Column gap="sm">
      {lines.length === 0 ? (
        <Text color="muted">{t("timeline.empty")}</Text>
      ) : (
        <Card role="list" aria-label={t("timeline.title")} padding={0} gap={0} overflow="hidden">
          {rows.slice(0, LINES_IN_SIGHT)}
          <InTurn>{rows.slice(LINES_IN_SIGHT)}</InTurn>
        </Card>
      )}
      {canCorrect && lines.length > 0 && (
        <Text variant="caption" color="muted">
          {t("timeline.pressToCorrect")}
        </Text>
      )}
      {canCorrect && log.periods.length > 0 && (
        <Button variant="ghost" compact icon={Plus} onPress={() => correct(newGoal)}>
          {t("timeline.form.addGoal")}
        </Button>
      )}
    </Column>
  );
}
