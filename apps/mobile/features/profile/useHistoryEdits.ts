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

export interface HistoryEdits<K extends HistoryKind> {
  kind: K;
  playerId: string;
  entries: Entry<K>[];
  put: (entry: Entry<K>) => void;
  drop: (entry: Entry<K>) => void;
  saves: Save<K>[];
  removals: RecordOf<K>[];
}

/** A player's entries of one kind, with the form's unsaved changes over them. */
export function useHistoryEdits<K extends HistoryKind>(kind: K, playerId: string): HistoryEdits<K> {
  const saved = useRecordsUnder(kind, playerId);
  const [edits, setEdits] = useState<Record<string, Entry<K> & { isDropped?: true }>>({});
  const untouched = saved.filter(({ id }) => !edits[id]).map((from) => ({ id: from.id, from, fields: from }));
  const kept = Object.values(edits).filter(({ isDropped }) => !isDropped);
  return {
    kind,
    playerId,
    entries: [...untouched, ...kept],
    put: (entry) => setEdits((all) => ({ ...all, [entry.id]: entry })),
    drop: (entry) => setEdits((all) => ({ ...all, [entry.id]: { ...entry, isDropped: true } })),
    saves: kept.map(({ id, from, fields }) => ({ kind, id, from, to: fields, isReviewed: true })),
    removals: Object.values(edits).flatMap(({ from, isDropped }) => (from && isDropped ? [from] : [])),
  };
}
