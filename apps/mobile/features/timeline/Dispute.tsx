import { useCanEdit, useLiveLog, useLogEditor, usePlan, useRecordsUnder } from "@ysr/client";
import { disagreementOf, type Match, minutesPlayed, type RowChange, sameValue } from "@ysr/rules";
import { Button, Card, Column, Divider, Heading, Icon, readAsOne, Row, Text } from "@ysr/ui";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useState } from "react";
import { t } from "@/locales";
import { toastError } from "../common/errors";
import { resultText } from "../record-status/values";
import { useNames } from "./words";

interface Difference {
  label: string;
  record: string;
  log: string;
}

const counts = ["goals", "assists", "blocks"] as const;

function differencesIn({ from, to }: RowChange, name: string, match: Match): Difference[] {
  const label = (figure: (typeof counts)[number] | "minutes"): string =>
    `${name} · ${t(`players.figures.${figure}`)}`;
  const figures = counts
    .map((figure) => ({ label: label(figure), record: String(from?.[figure] ?? 0), log: String(to[figure]) }))
    .filter(({ record, log }) => record !== log);
  const [was, is] = [minutesPlayed(from?.periods ?? [], match), minutesPlayed(to.periods, match)];
  if (was === is && (is === 0 || sameValue(from?.periods, to.periods))) return figures;
  const log = was === is ? t("timeline.dispute.otherSpells", { minutes: is }) : String(is);
  return [...figures, { label: label("minutes"), record: String(was), log }];
}

function Sides({ label, record, log, isHead }: Difference & { isHead?: boolean }): ReactNode {
  const look = { variant: isHead ? "tag" : "label", color: isHead ? "muted" : "color", flex: 1 } as const;
  return (
    <Row
      gap="sm"
      {...(isHead
        ? { "aria-hidden": true }
        : { role: "img", "aria-label": t("timeline.dispute.line", { label, record, log }), ...readAsOne })}
    >
      <Text variant="small" color="muted" flex={1.5}>
        {label}
      </Text>
      <Text {...look} textAlign="center">
        {record}
      </Text>
      <Text {...look} textAlign="center">
        {log}
      </Text>
    </Row>
  );
}

/** Shows where a finished match and its log differ, and settles it with one tap either way. */
export function Dispute({ match }: { match: Match }): ReactNode {
  const log = useLiveLog(match);
  const stored = useRecordsUnder("stat", match.id);
  const { isReady, settle } = useLogEditor(match.id);
  const names = useNames();
  const canEdit = useCanEdit();
  const isPaid = usePlan() === "family";
  const [isSaving, setSaving] = useState(false);
  const disagreement = isReady && disagreementOf(log, match, stored);
  if (!disagreement) return null;

  const { result, rows } = disagreement;
  const score = result && {
    label: t("timeline.dispute.score"),
    record: resultText(match) ?? t("matches.noResult"),
    log: resultText({ ...match, ...result }) ?? "",
  };
  // The free plan cannot change players' rows.
  const ofRows = isPaid ? rows.flatMap((row) => differencesIn(row, names(row.to.playerId), match)) : [];
  const differences = score ? [score, ...ofRows] : ofRows;
  if (differences.length === 0) return null;

  function choose(winner: "log" | "record"): void {
    setSaving(true);
    settle(winner)
      .catch(toastError)
      .finally(() => setSaving(false));
  }

  return (
    <Card role="group" aria-label={t("timeline.dispute.title")} borderColor="warning-solid" padding="md">
      <Row gap="sm" alignItems="flex-start">
        <Icon icon={TriangleAlert} color="warning" />
        <Column flex={1} gap={2}>
          <Heading variant="strong">{t("timeline.dispute.title")}</Heading>
          <Text variant="note" color="muted">
            {t("timeline.dispute.message")}
          </Text>
        </Column>
      </Row>
      <Column gap="sm">
        <Sides isHead label="" record={t("timeline.dispute.record")} log={t("timeline.title")} />
        <Divider />
        {differences.map((difference, index) => (
          <Sides key={index} {...difference} />
        ))}
      </Column>
      {canEdit && (
        <Row gap="sm" flexWrap="wrap">
          <Button variant="outline" compact flexGrow={1} disabled={isSaving} onPress={() => choose("record")}>
            {t("timeline.dispute.keepRecord")}
          </Button>
          <Button compact flexGrow={1} disabled={isSaving} onPress={() => choose("log")}>
            {t("timeline.dispute.useLog")}
          </Button>
        </Row>
      )}
    </Card>
  );
}
