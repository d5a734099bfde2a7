import { ApiError, fieldsAfter, type Refusal, useEditor, useTable, type Write } from "@ysr/client";
import { Button, Card, confirm, Row, Text } from "@ysr/ui";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { errorMessage, toastError } from "../common/errors";
import { limitInWords } from "../plan/words";
import { kindLabels } from "./labels";
import { useRecordWords } from "./useRecordWords";

function reasonFor({ code, message, problems, limit }: Refusal): string {
  if (code === "not_found") return t("sync.wasDeleted");
  return limit ? limitInWords(limit) : errorMessage(new ApiError(400, { code, message, problems }));
}

/** The screen where the record is edited. Saving there corrects the refused write. */
function placeToFix(write: Write): Href {
  const fields = fieldsAfter(write);
  if (write.kind === "match") return `/match/${write.recordId}/edit`;
  if (write.kind === "player") return `/player/${write.recordId}/edit`;
  if ("periods" in fields) return `/match/${fields.matchId}/stats`;
  if ("matchId" in fields && fields.matchId) return `/match/${fields.matchId}`;
  return "playerId" in fields ? `/player/${fields.playerId}/edit` : "/team";
}

export function writeTitle({ action, kind }: Write): string {
  return t(`sync.actions.${action}`, { kind: t(kindLabels[kind]) });
}

export function RefusedWrite({ write, refusal }: { write: Write; refusal: Refusal }): ReactNode {
  const editor = useEditor();
  const words = useRecordWords();
  const matches = useTable("match");
  const fields = fieldsAfter(write);
  const wasDeleted = refusal.code === "not_found";
  const isLostMatch = wasDeleted && write.kind === "match" && !matches.get(write.recordId);

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: t("sync.discardTitle"),
      message: t("sync.discardMessage", { total: editor.discardedWith(write).length }),
      confirmLabel: t("common.discard"),
      destructive: true,
    });
    if (agreed) await editor.discard(write);
  }

  async function saveAsNew(): Promise<void> {
    router.replace(`/match/${await editor.saveAsNewMatch(write.recordId)}`);
  }

  return (
    <Card>
      <Text variant="strong">{[writeTitle(write), words.subjectOf(fields)].filter(Boolean).join(" · ")}</Text>
      <Text variant="small" color="danger">
        {reasonFor(refusal)}
      </Text>
      <Text variant="small" color="muted" userSelect="text">
        {words
          .valuesOf(fields, Object.keys(write.changes))
          .map(({ field, value }) => t("sync.kept", { field, value }))
          .join("\n")}
      </Text>
      <Row gap="sm" flexWrap="wrap" justifyContent="flex-end">
        <Button variant="ghost" compact onPress={() => void discard().catch(toastError)}>
          {t("common.discard")}
        </Button>
        {!wasDeleted && (
          <>
            <Button variant="outline" compact onPress={() => void editor.retry([write]).catch(toastError)}>
              {t("common.retry")}
            </Button>
            <Button
              compact
              onPress={() =>
                router.push(refusal.limit ? `/paywall?limit=${refusal.limit}` : placeToFix(write))
              }
            >
              {t(refusal.limit ? "plan.see" : "sync.fix")}
            </Button>
          </>
        )}
        {isLostMatch && (
          <Button compact onPress={() => void saveAsNew().catch(toastError)}>
            {t("sync.saveAsNew")}
          </Button>
        )}
      </Row>
    </Card>
  );
}
