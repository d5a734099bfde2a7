import { fieldNames, type Fields, type Kind, kinds, problemsByField, readField } from "@ysr/rules";
import * as z from "zod";
import { invalid } from "../../errors";

export type Input = Record<string, unknown>;

/** Input read by its kind's schema. A missing parent and a plan limit outrank invalid fields, so those wait. */
export interface Candidate<K extends Kind> {
  /** Each field that is valid by itself. */
  readable: Partial<Fields[K]>;
  /** Throws 400 unless the whole is valid. */
  requireValid: () => Fields[K];
}

const compiled = new Map<Kind, z.ZodType>();

/** Uncompiled, a match's schema takes a tenth of a save. */
function schemaOf<K extends Kind>(kind: K): z.ZodType<Fields[K]> {
  if (!compiled.has(kind)) compiled.set(kind, z.compile(kinds[kind].schema));
  return compiled.get(kind) as z.ZodType<Fields[K]>;
}

export function readCandidate<K extends Kind>(kind: K, input: Input): Candidate<K> {
  const whole = schemaOf(kind).safeParse(input);
  if (whole.success) return { readable: whole.data, requireValid: () => whole.data };
  const fields = fieldNames(kind).map((name) => [name, readField(kind, name, input[name])]);
  return {
    readable: Object.fromEntries(fields),
    requireValid: () => {
      throw invalid(problemsByField(whole.error));
    },
  };
}
