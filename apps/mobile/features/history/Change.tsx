import { useCanEdit, useRecord, useTable } from "@ysr/client";
import { type Fields, type HistoryEntry, type Kind, kinds, type Match } from "@ysr/rules";
import { Button, Column, Row, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { kindWords } from "../record-status/kind-words";
import { type Difference, useRecordWords } from "../record-status/useRecordWords";
import type { PutBack } from "./usePutBack";
import { asCreated, versionsAround, withEarlierValue } from "./versions";

interface ChangeProps<K extends Kind> {
  entry: HistoryEntry<K>;
  match: Match;
  putBack: PutBack;
}

function ChangedValue({ field, from, to, onPutBack }: Difference & { onPutBack?: () => void }): ReactNode {
  return (
    <Row gap="sm" alignItems="flex-start">
      <Column flex={1} gap={2}>
        <Text variant="small" userSelect="text">
          {t("sync.kept", { field, value: to })}
        </Text>
        <Text variant="note" color="muted" userSelect="text">
          {t("history.was", { value: from })}
        </Text>
      </Column>
      {onPutBack && (
        <Button variant="ghost" compact aria-label={t("history.putBackField", { field })} onPress={onPutBack}>
          {t("history.putBack")}
        </Button>
      )}
    </Row>
  );
}

/** What happened to one record: the match itself, a link, a photo or a player's row. */
export function Change<K extends Kind>({ entry, match, putBack }: ChangeProps<K>): ReactNode {
  const { kind, action } = entry;
  const words = useRecordWords();
  const canEdit = useCanEdit();
  const players = useTable("player");
  const current = useRecord(kind, entry.recordId);
  const versions = current && versionsAround<K>(entry, current, match);

  const names: { [Named in Kind]?: (fields: Fields[Named]) => string | null | undefined } = {
    stat: ({ playerId }) => players.lastSeen(playerId)?.name,
    video: ({ title }) => title,
  };
  const name = current && names[kind]?.(current);
  const what = t(`history.actions.${action}`, { kind: t(kindWords[kind].label) });
  // Nobody thinks of a player's row as added or edited.
  const title = (kinds[kind].row && name) || [what, name].filter(Boolean).join(" · ");

  function values(): ReactNode {
    if (!current) return null;
    if (!versions) {
      const lines = words.linesOf(kind, asCreated<K>(entry, current), Object.keys(entry.after));
      return (
        lines.length > 0 && (
          <Text variant="small" userSelect="text">
            {lines.join("\n")}
          </Text>
        )
      );
    }
    return words.differences(kind, versions.before, versions.after).map((difference) => {
      const to = withEarlierValue<K>(kind, current, versions, difference);
      const isOffered = canEdit && words.differences<K>(kind, current, to).length > 0;
      const onPutBack = isOffered ? () => void putBack(kind, current, to) : undefined;
      return <ChangedValue key={difference.field} {...(difference as Difference)} onPutBack={onPutBack} />;
    });
  }

  return (
    <Column gap="sm">
      <Text variant="label">{title}</Text>
      {values()}
    </Column>
  );
}
