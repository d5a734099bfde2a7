import { useOpenTeam } from "@ysr/client";
import { sameValue } from "@ysr/rules";
import { useEffect, useState } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { toastError } from "./errors";

interface Draft {
  /** The form opened with input that was typed earlier and never saved. */
  restored: boolean;
  /** Forgets the draft: call it after a save, and when the user discards. */
  clear: () => void;
}

/**
 * Keeps what was typed on the device, under an ASCII name such as "match/new". Only changed fields are kept,
 * so an old draft never brings back the old value of a field that someone else has edited since.
 * A change to one field of a group keeps the whole group.
 */
export function useDraft<Values extends FieldValues, Output>(
  name: string,
  form: UseFormReturn<Values, unknown, Output>,
  groups: readonly (readonly string[])[] = [],
): Draft {
  const { drafts } = useOpenTeam();
  const [restored] = useState(() => drafts.get(name) !== undefined);
  const [together] = useState(groups);
  const { reset, getValues, subscribe } = form;

  useEffect(() => {
    const kept = drafts.get(name) as Partial<Values> | undefined;
    if (kept) reset({ ...getValues(), ...kept }, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback({ values, defaultValues }) {
        const changed = Object.keys(values).filter(
          (field) => !sameValue(values[field], defaultValues?.[field]),
        );
        const touched = together.filter((group) => group.some((field) => changed.includes(field)));
        const entries = [...changed, ...touched.flat()].map((field) => [field, values[field]]);
        const saving =
          entries.length > 0 ? drafts.set(name, Object.fromEntries(entries)) : drafts.remove(name);
        saving.catch(toastError);
      },
    });
  }, [drafts, name, together, reset, getValues, subscribe]);

  return { restored, clear: () => void drafts.remove(name).catch(toastError) };
}
