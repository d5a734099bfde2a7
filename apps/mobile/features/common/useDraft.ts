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
 * A new record has no other editor, and is kept `whole` where its starting values depend on the moment.
 */
export function useDraft<Values extends FieldValues, Output>(
  name: string,
  form: UseFormReturn<Values, unknown, Output>,
  whole = false,
): Draft {
  const { drafts } = useOpenTeam();
  const [restored] = useState(() => drafts.get(name) !== undefined);
  const { reset, getValues, subscribe } = form;

  useEffect(() => {
    const kept = drafts.get(name) as Partial<Values> | undefined;
    if (kept) reset({ ...getValues(), ...kept }, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback({ values, defaultValues }) {
        const changed = Object.entries(values).filter(
          ([field, value]) => !sameValue(value, defaultValues?.[field]),
        );
        const saving =
          changed.length > 0
            ? drafts.set(name, whole ? values : Object.fromEntries(changed))
            : drafts.remove(name);
        saving.catch(toastError);
      },
    });
  }, [drafts, name, whole, reset, getValues, subscribe]);

  return { restored, clear: () => void drafts.remove(name).catch(toastError) };
}
