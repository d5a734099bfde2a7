import {
  defaultsOf,
  type FieldName,
  type Fields,
  type HistoryEntry,
  type Kind,
  kinds,
  type Match,
  mergeEdit,
  pickFields,
} from "@ysr/rules";
import type { Difference } from "../record-status/useRecordWords";

export interface Versions<K extends Kind> {
  before: Fields[K];
  after: Fields[K];
  /** The fields that the change carried. The others are filled in from the record as it now stands. */
  names: FieldName<K>[];
}

/** A record on both sides of a change. Null for one that did not exist before, where a stats row was only blank. */
export function versionsAround<K extends Kind>(
  entry: HistoryEntry<K>,
  current: Fields[K],
  match: Match,
): Versions<K> | null {
  const names = Object.keys(entry.after) as FieldName<K>[];
  if (entry.action === "edit")
    return { before: { ...current, ...entry.before }, after: { ...current, ...entry.after }, names };
  const after = asCreated(entry, current);
  const before = entry.action === "create" && kinds[entry.kind].row?.blank(after, match);
  return before ? { before, after, names } : null;
}

export function asCreated<K extends Kind>(entry: HistoryEntry<K>, current: Fields[K]): Fields[K] {
  return { ...current, ...Object.fromEntries(defaultsOf(entry.kind)), ...entry.after };
}

/** The record as it now stands, with one earlier value and the fields that must travel with it. */
export function withEarlierValue<K extends Kind>(
  kind: K,
  current: Fields[K],
  { before, after, names }: Versions<K>,
  { name, index }: Difference<K>,
): Fields[K] {
  const group = kinds[kind].groups?.find((one) => one.includes(name)) ?? [name];
  const carried = group.filter((one) => names.includes(one));
  const [earlier, later] = [before[name], after[name]];
  const changes = pickFields(before, carried);
  if (index !== undefined && Array.isArray(earlier) && Array.isArray(later)) {
    const length = Math.max(later.length, index + 1);
    const items = Array.from({ length }, (_, at): unknown => (at === index ? earlier : later)[at]);
    Reflect.set(changes, name, items);
  }
  return { ...current, ...mergeEdit(kind, { seen: after, changes }, current) };
}
