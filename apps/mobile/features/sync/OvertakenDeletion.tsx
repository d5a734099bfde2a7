import { parentOf, useEditor, useRecord, type Write } from "@ysr/client";
import { Button, Card, Row, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { opens } from "../common/navigation";
import { toastError } from "../common/errors";
import { useDelete } from "../common/useDelete";
import { kindWords } from "../record-status/kind-words";
import { useRecordWords } from "../record-status/useRecordWords";

/** A deletion that arrived after someone else's work on the record. */
export function OvertakenDeletion({ write }: { write: Write }): ReactNode {
  const editor = useEditor();
  const deleteRecord = useDelete();
  const words = useRecordWords();
  const record = useRecord(write.kind, write.recordId);
  const kind = t(kindWords[write.kind].label);
  const matchId = write.kind === "match" ? write.recordId : write.kind === "video" && parentOf(write);

  async function deleteAnyway(): Promise<void> {
    if (record) await deleteRecord(write.kind, record, t("sync.actions.delete", { kind }));
    await editor.discard([write]);
  }

  return (
    <Card>
      <Text variant="strong">
        {[kind, words.subjectOf(write.kind, record ?? write.seen)].filter(Boolean).join(" · ")}
      </Text>
      <Text variant="small" color="danger">
        {t("bin.overtaken")}
      </Text>
      <Row gap="sm" flexWrap="wrap" justifyContent="flex-end">
        {matchId && (
          <Button variant="ghost" compact onPress={opens(`/match/${matchId}`)}>
            {t("bin.look")}
          </Button>
        )}
        <Button variant="danger" compact onPress={() => deleteAnyway().catch(toastError)}>
          {t("bin.deleteAnyway")}
        </Button>
        <Button compact onPress={() => editor.discard([write]).catch(toastError)}>
          {t("bin.keep")}
        </Button>
      </Row>
    </Card>
  );
}
