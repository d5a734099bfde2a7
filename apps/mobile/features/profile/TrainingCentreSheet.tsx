import { zodResolver } from "@hookform/resolvers/zod";
import { useEditor, useTeam } from "@ysr/client";
import { seasonOf, trainingCentreSchema } from "@ysr/rules";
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
  onClose,
}: EntrySheetProps<"trainingCentre">): ReactNode {
  const editor = useEditor();
  const team = useTeam();
  const [year] = useState(() => String(entry?.year ?? seasonOf(new Date().toISOString(), team)));
  const form = useForm({
    resolver: zodResolver(trainingCentreSchema),
    defaultValues: { playerId, year, level: entry?.level ?? "", note: entry?.note ?? "" },
  });
  const { control, formState } = form;
  const submission = useSubmit(form, (to) =>
    editor.save({ kind: "trainingCentre", from: entry, to }).then(onClose),
  );
  return (
    <FormSheet
      title={t(entry ? "photos.trainingCentre.edit" : "photos.trainingCentre.add")}
      submitLabel={t("common.save")}
      submission={submission}
      dirty={formState.isDirty}
      onClose={onClose}
    >
      <FormText control={control} name="year" label={t("photos.trainingCentre.year")} inputMode="numeric" />
      <FormText
        control={control}
        name="level"
        label={t("photos.trainingCentre.level")}
        hint={t("photos.trainingCentre.levelHint")}
      />
      <FormText control={control} name="note" label={t("photos.trainingCentre.note")} />
    </FormSheet>
  );
}
