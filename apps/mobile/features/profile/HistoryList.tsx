import { useEditor } from "@ysr/client";
import type { RecordOf } from "@ysr/rules";
import { Button, confirm, IconButton, List, ListRow, Section } from "@ysr/ui";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import { type ComponentType, type ReactNode, useState } from "react";
import { t } from "@/locales";
import { toastError } from "../common/errors";

type HistoryKind = "clubHistory" | "trainingCentre";

export interface EntryText {
  title: string;
  subtitle: string | undefined;
}

export interface EntrySheetProps<K extends HistoryKind> {
  playerId: string;
  /** As it was when the sheet opened; left out for a new one. */
  entry?: RecordOf<K>;
  onClose: () => void;
}

interface HistoryListProps<K extends HistoryKind> {
  kind: K;
  playerId: string;
  entries: readonly RecordOf<K>[];
  textOf: (entry: RecordOf<K>) => EntryText;
  editable: boolean;
  Sheet: ComponentType<EntrySheetProps<K>>;
}

export function HistoryList<K extends HistoryKind>({
  kind,
  playerId,
  entries,
  textOf,
  editable,
  Sheet,
}: HistoryListProps<K>): ReactNode {
  const editor = useEditor();
  const [editing, setEditing] = useState<{ entry?: RecordOf<K> }>();
  const section: HistoryKind = kind;
  if (!editable && entries.length === 0) return null;

  async function remove(entry: RecordOf<K>): Promise<void> {
    const title = t("photos.deleteEntryTitle", { name: textOf(entry).title });
    if (await confirm({ title, confirmLabel: t("common.delete"), destructive: true }))
      await editor.remove(kind, entry).catch(toastError);
  }

  function row(entry: RecordOf<K>): ReactNode {
    const text = textOf(entry);
    if (!editable) return <ListRow key={entry.id} {...text} />;
    const label = t("photos.deleteEntry", { name: text.title });
    return (
      <ListRow
        key={entry.id}
        {...text}
        onPress={() => setEditing({ entry })}
        actions={<IconButton icon={Trash} label={label} onPress={() => remove(entry)} />}
      />
    );
  }

  return (
    <Section
      title={t(`photos.${section}.title`)}
      description={entries.length === 0 ? t(`photos.${section}.empty`) : undefined}
      action={
        editable ? (
          <Button variant="ghost" compact icon={Plus} onPress={() => setEditing({})}>
            {t(`photos.${section}.add`)}
          </Button>
        ) : null
      }
    >
      {entries.length > 0 ? <List>{entries.map(row)}</List> : null}
      {editing ? (
        <Sheet playerId={playerId} entry={editing.entry} onClose={() => setEditing(undefined)} />
      ) : null}
    </Section>
  );
}
