import { zodResolver } from "@hookform/resolvers/zod";
import { useTeam } from "@ysr/client";
import { type EveryField, seasonOf, trainingCentreSchema } from "@ysr/rules";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { t } from "@/locales";
import { FormText } from "../common/fields";
import { FormSheet } from "../common/FormSheet";
import { useSubmit } from "../common/useSubmit";
import type { EntrySheetProps } from "./HistoryList";

export function TrainingCentreSheet({
  playerId,
  entry,
  onDone,
  onClose,
}: EntrySheetProps<"trainingCentre">): ReactNode {
  const team = useTeam();
  const [year] = useState(() => String(entry?.year ?? seasonOf(new Date().toISOString(), team)));
  const form = useForm({
    resolver: zodResolver(trainingCentreSchema),
    defaultValues: {
      playerId,
      year,
      level: entry?.level ?? "",
      note: entry?.note ?? "",
    } satisfies EveryField<"trainingCentre">,
  });
  const { control, formState } = form;
  const submission = useSubmit(form, async (fields) => onDone(fields));
  return (
    <FormSheet
      title={t(entry ? "profile.trainingCentre.edit" : "profile.trainingCentre.add")}
      submitLabel={t("common.done")}
      submission={submission}
      dirty={formState.isDirty}
      onClose={onClose}
    >
      <FormText control={control} name="year" label={t("profile.trainingCentre.year")} inputMode="numeric" />
      <FormText
        control={control}
        name="level"
        label={t("profile.trainingCentre.level")}
        hint={t("profile.trainingCentre.levelHint")}
      />
      <FormText control={control} name="note" label={t("profile.trainingCentre.note")} />
    </FormSheet>
  );
}
