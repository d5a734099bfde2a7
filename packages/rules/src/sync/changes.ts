import { type FieldName, fieldNames, type Fields, type Kind, kinds } from "./kinds";

/** Compares JSON values, whatever the order of their keys. */
export function sameValue(a: unknown, b: unknown): boolean {
  if (typeof a !== "object" || typeof b !== "object" || !a || !b) return a === b;
  const entries = Object.entries(a);
  return (
    entries.length === Object.keys(b).length &&
    entries.every(([key, value]) => sameValue(value, Reflect.get(b, key)))
  );
}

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
