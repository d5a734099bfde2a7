import { ApiError, fieldsAfter, missingFor, type Refusal, useOpenTeam, type Write } from "@ysr/client";
import { Button, Card, Row, Text } from "@ysr/ui";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { errorMessage } from "../common/errors";
import { limitInWords } from "../plan/words";
import { DiscardButton } from "./DiscardButton";
import { useRecordWords } from "../record-status/useRecordWords";
import { useRetry } from "../record-status/useRetry";
import { WaitingPhoto } from "./WaitingPhoto";
import { WaysBack } from "./WaysBack";

function reasonFor({ file }: Write, { code, message, problems, limit }: Refusal): string {
  if (code === "device" && file) return t("sync.photoUnread");
  if (code === "not_found") return t("sync.wasDeleted");
  return limit ? limitInWords(limit) : errorMessage(new ApiError(400, { code, message, problems }));
}

/** The screen where the record is edited. Saving there corrects the refused write. */
function placeToFix(write: Write): Href {
  const fields = fieldsAfter(write);
  if (write.kind === "match") return `/match/${write.recordId}/edit`;
  if (write.kind === "player") return `/player/${write.recordId}/edit`;
  if ("url" in fields) return `/match/${fields.matchId}?video=${write.recordId}`;
  if ("periods" in fields) return `/match/${fields.matchId}/stats`;
  if ("matchId" in fields && fields.matchId) return `/match/${fields.matchId}`;
  return "playerId" in fields ? `/player/${fields.playerId}/edit` : "/team";
}

/** The forms for links and stats can save an edit whose link or player was deleted as something new. */
function canBeFixed({ kind }: Write, { code }: Refusal): boolean {
  return code !== "not_found" || kind === "video" || kind === "stat";
}

export function RefusedWrite({ write, refusal }: { write: Write; refusal: Refusal }): ReactNode {
  const { editor, copy } = useOpenTeam();
  const deleted = missingFor(write, refusal, copy);
  const retry = useRetry();
  const words = useRecordWords();
  return (
    <Card>
      <Text variant="strong">{words.titleOf(write)}</Text>
      <WaitingPhoto write={write} size={88} />
      <Text variant="small" color="danger">
        {reasonFor(write, refusal)}
      </Text>
      <Text variant="small" color="muted" userSelect="text">
        {words.changesOf(write).join("\n")}
      </Text>
      <Row gap="sm" flexWrap="wrap" justifyContent="flex-end">
        {/* A record that never reached the server takes its contents along. */}
        <DiscardButton writes={write.action === "create" ? editor.writesWithin(write.recordId) : [write]} />
        {canBeFixed(write, refusal) && (
          <>
            <Button variant="outline" compact onPress={() => retry(write)}>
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
        {deleted && (
          <WaysBack
            deleted={deleted}
            canBeRemade={
              deleted.id === write.recordId && write.action === "edit" && !canBeFixed(write, refusal)
            }
          />
        )}
      </Row>
    </Card>
  );
}
