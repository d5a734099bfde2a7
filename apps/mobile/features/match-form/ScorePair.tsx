import { FieldRow } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { FormStepper } from "../common/fields";
import { type MatchForm, setValues } from "./values";

interface ScorePairProps {
  form: MatchForm;
  stage: "goals" | "et" | "pk";
  disabled?: boolean;
}

export function ScorePair({ form, stage, disabled }: ScorePairProps): ReactNode {
  const names = [`${stage}For`, `${stage}Against`] as const;
  function fillEmptySide(): void {
    for (const name of names) if (form.getValues(name).trim() === "") setValues(form, { [name]: "0" });
  }
  return (
    <FieldRow least={125}>
      {names.map((name, side) => (
        <FormStepper
          key={name}
          control={form.control}
          name={name}
          label={t(side === 0 ? "matches.us" : "matches.them")}
          aria-label={t(`matches.form.${name}`)}
          size={stage === "goals" ? "large" : "compact"}
          disabled={disabled}
          onStep={fillEmptySide}
        />
      ))}
    </FieldRow>
  );
}
