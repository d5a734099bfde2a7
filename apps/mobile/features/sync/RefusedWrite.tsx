import { ApiError, fieldsAfter, missingFor, type Refusal, useOpenTeam, type Write } from "@ysr/client";
import type { Fields, Kind } from "@ysr/rules";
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

/** The screen where each kind is edited. Saving there corrects the refused write. */
const forms: { [K in Kind]: (id: string, fields: Fields[K]) => Href } = {
  match: (id) => `/match/${id}/edit`,
  venue: () => "/team",
  player: (id) => `/player/${id}/edit`,
  video: (id, { matchId }) => `/match/${matchId}?video=${id}`,
  photo: (_, { matchId, playerId }) => (matchId ? `/match/${matchId}` : `/player/${playerId}/edit`),
  clubHistory: (_, { playerId }) => `/player/${playerId}/edit`,
  trainingCentre: (_, { playerId }) => `/player/${playerId}/edit`,
  moment: (_, { matchId }) => `/match/${matchId}`,
  stat: (_, { matchId }) => `/match/${matchId}/stats`,
};

function placeToFix<K extends Kind>(write: Write<K>): Href {
  return forms[write.kind](write.recordId, fieldsAfter(write));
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
