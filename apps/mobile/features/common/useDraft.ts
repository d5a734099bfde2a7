import { useOpenTeam } from "@ysr/client";
import { sameValue } from "@ysr/rules";
import { useEffect, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { toastError } from "./errors";

export interface Draft {
  /** The form opened with input that was typed earlier and never saved. */
  restored: boolean;
  /** The restored fields in which something else has been saved since. */
  overtaken: readonly string[];
  /** Forgets the draft: call it after a save, and when the user leaves without one. */
  clear: () => void;
  /** Puts the form back to what is saved. */
  discard: () => void;
}

/** The typed values, and those that they were typed over. */
type Kept = FieldValues & { typedOver?: FieldValues };

type Groups = readonly (readonly string[])[];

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
 * A change to one field of a group keeps the whole group.
 */
export function useDraft<Values extends FieldValues, Output>(
  name: string,
  form: UseFormReturn<Values, unknown, Output>,
  groups: Groups = [],
): Draft {
  const { drafts } = useOpenTeam();
  const [restored, setRestored] = useState(() => drafts.get(name) as Kept | undefined);
  const [together] = useState(groups);
  const { reset, getValues, subscribe } = form;

  useEffect(() => {
    const { typedOver: _, ...typed } = (drafts.get(name) ?? {}) as Kept;
    if (Object.keys(typed).length > 0) reset({ ...getValues(), ...typed }, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback({ values, defaultValues = {} }) {
        const changed = differing(values, defaultValues, together);
        const pick = (from: FieldValues): FieldValues =>
          Object.fromEntries(changed.map((field) => [field, from[field]]));
        const kept: Kept = { ...pick(values), typedOver: pick(defaultValues) };
        (changed.length > 0 ? drafts.set(name, kept) : drafts.remove(name)).catch(toastError);
      },
    });
  }, [drafts, name, together, reset, getValues, subscribe]);

  const clear = (): void => void drafts.remove(name).catch(toastError);
  return {
    restored: restored !== undefined,
    overtaken: restored ? overtakenIn(restored, form.formState.defaultValues ?? {}, together) : [],
    clear,
    discard() {
      reset();
      clear();
      setRestored(undefined);
    },
  };
}
