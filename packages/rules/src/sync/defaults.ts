import type { Fields, Kind } from "./kind-rules";
import { fieldNames, readField } from "./kinds";

const known = new Map<Kind, (readonly [string, unknown])[]>();

/** The fields that may be left out, each with the value that it then has. */
export function defaultsOf(kind: Kind): readonly (readonly [name: string, value: unknown])[] {
  let defaults = known.get(kind);
  if (!defaults) {
    defaults = fieldNames(kind)
      .map((name) => [name, readField(kind, name, undefined)] as const)
      .filter(([, value]) => value !== undefined);
    known.set(kind, defaults);
  }
  return defaults;
}

/** Adds the fields that did not exist when the record was stored. It changes the object, as it runs for every record at start. */
export function fillDefaults<K extends Kind, Values extends Fields[K]>(kind: K, stored: Values): Values {
  for (const [name, value] of defaultsOf(kind)) if (!(name in stored)) Reflect.set(stored, name, value);
  return stored;
}
