import { type Save, useRecordsUnder } from "@ysr/client";
import type { Fields, RecordOf } from "@ysr/rules";
import { useState } from "react";
import type { HistoryKind } from "./history";

export interface Entry<K extends HistoryKind> {
  id: string;
  /** The record when it was first touched; left out for a new one. */
  from?: RecordOf<K> | undefined;
  fields: Fields[K];
}

/** By id. */
export type EntryEdits<K extends HistoryKind> = Record<string, Entry<K> & { isDropped?: true }>;

export interface HistoryEdits<K extends HistoryKind> {
  kind: K;
  playerId: string;
  entries: Entry<K>[];
  /** The entry whose sheet is open; empty for a new one. */
  editing: Partial<Entry<K>> | undefined;
  setEditing: (entry: Partial<Entry<K>> | undefined) => void;
  put: (entry: Entry<K>) => void;
  drop: (entry: Entry<K>) => void;
  saves: Save<K>[];
  removals: RecordOf<K>[];
}

/** A player's entries of one kind, with the form's unsaved changes over them. */
export function useHistoryEdits<K extends HistoryKind>(
  kind: K,
  playerId: string,
  { value: edits, onChange }: { value: EntryEdits<K>; onChange: (edits: EntryEdits<K>) => void },
): HistoryEdits<K> {
  const saved = useRecordsUnder(kind, playerId);
  const [editing, setEditing] = useState<Partial<Entry<K>>>();
  const untouched = saved.filter(({ id }) => !edits[id]).map((from) => ({ id: from.id, from, fields: from }));
  const kept = Object.values(edits).filter(({ isDropped }) => !isDropped);
  return {
    kind,
    playerId,
    entries: [...untouched, ...kept],
    editing,
    setEditing,
    put: (entry) => onChange({ ...edits, [entry.id]: entry }),
    drop: (entry) => onChange({ ...edits, [entry.id]: { ...entry, isDropped: true } }),
    // An entry that someone has deleted meanwhile is added again, and a draft's may name an id that was never saved.
    saves: kept.map(({ id, from, fields }) => {
      const to = { ...fields, playerId };
      return saved.some((entry) => entry.id === id) ? { kind, from, to, isReviewed: true } : { kind, to };
    }),
    removals: Object.values(edits).flatMap(({ from, isDropped }) => (from && isDropped ? [from] : [])),
  };
}
