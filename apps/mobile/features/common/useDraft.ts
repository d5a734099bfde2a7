import { useOpenTeam } from "@ysr/client";
import { sameValue } from "@ysr/rules";
import { useEffect, useEffectEvent, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { type About, keepDraft, readDraft } from "./drafts";

export interface Draft {
  /** The form opened with input that was typed earlier and never saved. */
  restored: boolean;
  /** The changed fields in which something else has been saved since they were typed. */
  overtaken: () => string[];
  /** Calls back when the input changes, until the returned function is called. */
  subscribe: (callback: () => void) => () => void;
  /** Forgets the draft: call it after a save, and when the user leaves without one. */
  clear: () => void;
  /** Puts the form back to what it opened with. */
  discard: () => void;
}

/** The typed values, and those that they were typed over. */
type Kept = FieldValues & { typedOver?: FieldValues };

type Groups = readonly (readonly string[])[];

interface DraftOptions<Values> {
  /** A change to one field of a group keeps the whole group. */
  groups?: Groups;
  /** What the team has saved by now, as form values. Without it, what the form opened with. */
  saved?: Partial<Values> | undefined;
  about?: About;
  /** Changes the input as it is brought back. */
  onRestore?: (typed: Partial<Values>) => Partial<Values>;
}

function differing(values: FieldValues, saved: FieldValues, groups: Groups): string[] {
  const fields = Object.keys(values).filter((field) => !sameValue(values[field], saved[field]));
  return [
    ...new Set([
      ...fields,
      ...groups.filter((group) => group.some((field) => fields.includes(field))).flat(),
    ]),
  ];
}

function overtakenIn({ typedOver = {}, ...typed }: Kept, saved: FieldValues, groups: Groups): string[] {
  const replaced = differing(typed, saved, groups);
  return differing(typedOver, saved, groups).filter((field) => replaced.includes(field));
}

/**
 * Keeps what was typed on the device, under an ASCII name such as "match/new". Only changed fields are kept,
 * so an old draft never brings back the old value of a field that someone else has edited since.
 */
export function useDraft<Values extends FieldValues, Output>(
  name: string,
  form: UseFormReturn<Values, unknown, Output>,
  { groups = [], saved, about, onRestore = (typed) => typed }: DraftOptions<Values> = {},
): Draft {
  const team = useOpenTeam();
  const read = (): Kept | undefined => readDraft<Kept>(team.drafts, name)?.typed;
  const [restored, setRestored] = useState(read);
  const { reset, getValues, subscribe } = form;

  const restore = useEffectEvent(() => {
    const { typedOver: _, ...typed } = read() ?? {};
    if (Object.keys(typed).length === 0) return;
    reset({ ...getValues(), ...onRestore(typed as Partial<Values>) }, { keepDefaultValues: true });
  });
  const keep = useEffectEvent((values: FieldValues, defaults: FieldValues) => {
    const changed = differing(values, defaults, groups);
    const pick = (from: FieldValues): FieldValues =>
      Object.fromEntries(changed.map((field) => [field, from[field]]));
    // Typing on in a restored draft must not hide that something was saved since it began.
    const kept: Kept = { ...pick(values), typedOver: pick({ ...defaults, ...read()?.typedOver }) };
    keepDraft(team, name, changed.length > 0 ? kept : undefined, about);
  });
  useEffect(() => {
    restore();
    return subscribe({
      formState: { values: true },
      callback: ({ values, defaultValues = {} }) => keep(values, defaultValues),
    });
  }, [subscribe]);

  const clear = (): void => keepDraft(team, name);
  return {
    restored: restored !== undefined,
    overtaken: () => overtakenIn(read() ?? {}, { ...form.formState.defaultValues, ...saved }, groups),
    // Later than the form's other listeners, of which one stores the draft.
    subscribe: (callback) =>
      subscribe({ formState: { values: true }, callback: () => queueMicrotask(callback) }),
    clear,
    discard() {
      reset();
      clear();
      setRestored(undefined);
    },
  };
}
