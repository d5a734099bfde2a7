import { fieldsAfter, isTo, parentOf, useEditor, type Write } from "@ysr/client";
import type { MatchFields } from "@ysr/rules";
import { Card, Row, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { DiscardButton } from "./DiscardButton";
import { useRecordWords } from "../record-status/useRecordWords";
import { WaysBack } from "./WaysBack";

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
        <WaysBack deleted={{ kind: "match", id: match.id }} canBeRemade />
      </Row>
    </Card>
  );
}
