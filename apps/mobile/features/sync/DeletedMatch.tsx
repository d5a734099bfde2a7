import { fieldsAfter, isTo, parentOf, useEditor, type Write } from "@ysr/client";
import type { MatchFields } from "@ysr/rules";
import { Button, Card, Row, Text } from "@ysr/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { toastError } from "../common/errors";
import { DiscardButton } from "./DiscardButton";
import { useRecordWords } from "../record-status/useRecordWords";

/** The match that a write is to or under, as the user saw it. */
export function matchOf(write: Write): (MatchFields & { id: string }) | undefined {
  if (isTo("match", write)) return { ...fieldsAfter(write), id: write.recordId };
  const id = parentOf(write);
  return write.match && id ? { ...write.match, id } : undefined;
}

/** All that was entered for a match before it was known to be deleted. */
export function DeletedMatch({ match }: { match: MatchFields & { id: string } }): ReactNode {
  const editor = useEditor();
  const words = useRecordWords(match);
  const writes = editor.writesWithin(match.id);

  async function saveAsNew(): Promise<void> {
    const id = await editor.saveAsNew(match.id);
    if (id) router.replace(`/match/${id}`);
  }

  return (
    <Card>
      <Text variant="strong">{match.opponent}</Text>
      <Text variant="small" color="danger">
        {t("sync.wasDeleted")}
      </Text>
      {writes.map((write) => (
        <Text key={write.id} variant="small" color="muted" userSelect="text">
          {[words.titleOf(write), ...words.changesOf(write)].join("\n")}
        </Text>
      ))}
      <Row gap="sm" flexWrap="wrap" justifyContent="flex-end">
        <DiscardButton writes={writes} />
        <Button compact onPress={() => void saveAsNew().catch(toastError)}>
          {t("sync.saveAsNew")}
        </Button>
      </Row>
    </Card>
  );
}
