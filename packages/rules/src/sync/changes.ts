import { sameValue } from "../input/same-value";
import type { Edit, FieldName, Fields, Kind } from "./kind-rules";
import { fieldNames, kinds } from "./kinds";

/** For `satisfies` on what a form saves. A field left out would get its default, and so be erased by every save. */
export type EveryField<K extends Kind> = Record<FieldName<K>, unknown>;

/** The fields in which two versions differ, each with the rest of its group. */
export function changedFields<K extends Kind>(kind: K, before: Fields[K], after: Fields[K]): FieldName<K>[] {
  const differing = fieldNames(kind).filter((name) => !sameValue(before[name], after[name]));
  const { groups = [], standsAlone } = kinds[kind];
  const carried = groups.filter((group) =>
    group.some((name) => differing.includes(name) && !standsAlone?.(name, after)),
  );
  return [...new Set([...differing, ...carried.flat()])];
}

export function pickFields<K extends Kind>(
  fields: Fields[K],
  names: readonly FieldName<K>[],
): Partial<Fields[K]> {
  const picked: Partial<Fields[K]> = {};
  for (const name of names) picked[name] = fields[name];
  return picked;
}

/** What to write so that an edit keeps its meaning on top of the record as it now stands. */
export function mergeEdit<K extends Kind>(
  kind: K,
  edit: Edit<Fields[K]>,
  current: Fields[K],
): Partial<Fields[K]> {
  return kinds[kind].merge?.(edit, current) ?? edit.changes;
}

/** The fields in which the edit overrules what someone else did since: those where the order of the two matters. */
export function clashingFields<K extends Kind>(
  kind: K,
  edit: Edit<Fields[K]>,
  theirs: Fields[K],
): FieldName<K>[] {
  const { seen } = edit;
  const ours = { ...seen, ...edit.changes };
  const theirEdit = { seen, changes: pickFields(theirs, changedFields(kind, seen, theirs)) };
  const oursLast = { ...theirs, ...mergeEdit(kind, edit, theirs) };
  const theirsLast = { ...ours, ...mergeEdit(kind, theirEdit, ours) };
  return changedFields(kind, theirsLast, oursLast);
}
