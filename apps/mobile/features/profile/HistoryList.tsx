import type { Fields } from "@ysr/rules";
import { Button, IconButton, List, ListRow, Section } from "@ysr/ui";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import type { ComponentType, ReactNode } from "react";
import { t } from "@/locales";
import { newId } from "@/platform/ids";
import { entryText, type HistoryKind, latestFirst } from "./history";
import type { Entry, HistoryEdits } from "./useHistoryEdits";

export interface EntrySheetProps<K extends HistoryKind> {
  playerId: string;
  /** Left out for a new one. */
  entry?: Fields[K] | undefined;
  onDone: (fields: Fields[K]) => void;
  onClose: () => void;
}

interface HistoryListProps<K extends HistoryKind> {
  history: HistoryEdits<K>;
  Sheet: ComponentType<EntrySheetProps<K>>;
}

export function HistoryList<K extends HistoryKind>({ history, Sheet }: HistoryListProps<K>): ReactNode {
  const { editing, setEditing } = history;
  const kind: HistoryKind = history.kind;
  const entries = [...history.entries].sort((a, b) => latestFirst(history.kind, a.fields, b.fields));

  function done(fields: Fields[K]): void {
    history.put({ id: newId(), ...editing, fields });
    setEditing(undefined);
  }

  function row(entry: Entry<K>): ReactNode {
    const text = entryText(history.kind, entry.fields);
    const label = t("profile.deleteEntry", { name: text.title });
    return (
      <ListRow
        key={entry.id}
        {...text}
        onPress={() => setEditing(entry)}
        actions={<IconButton icon={Trash} label={label} onPress={() => history.drop(entry)} />}
      />
    );
  }

  return (
    <Section
      title={t(`profile.${kind}.title`)}
      action={
        <Button
          variant="ghost"
          compact
          icon={Plus}
          aria-label={t(`profile.${kind}.add`)}
          onPress={() => setEditing({})}
        >
          {t("common.add")}
        </Button>
      }
    >
      {entries.length > 0 && <List>{entries.map(row)}</List>}
      {editing && (
        <Sheet
          playerId={history.playerId}
          entry={editing.fields}
          onDone={done}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}
