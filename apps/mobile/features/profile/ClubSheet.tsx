import { zodResolver } from "@hookform/resolvers/zod";
import { useEditor } from "@ysr/client";
import { clubHistorySchema } from "@ysr/rules";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { t } from "@/locales";
import { FormDate, FormText } from "../common/fields";
import { FormSheet } from "../common/FormSheet";
import { useSubmit } from "../common/useSubmit";
import type { EntrySheetProps } from "./HistoryList";

export function ClubSheet({ playerId, entry, onClose }: EntrySheetProps<"clubHistory">): ReactNode {
  const editor = useEditor();
  const form = useForm({
    resolver: zodResolver(clubHistorySchema),
    defaultValues: {
      playerId,
      club: entry?.club ?? "",
      fromDate: entry?.fromDate ?? "",
      toDate: entry?.toDate ?? "",
    },
  });
  const { control, formState } = form;
  const submission = useSubmit(form, (to) =>
    editor.save({ kind: "clubHistory", from: entry, to }).then(onClose),
  );
  return (
    <FormSheet
      title={t(entry ? "photos.clubHistory.edit" : "photos.clubHistory.add")}
      submitLabel={t("common.save")}
      submission={submission}
      dirty={formState.isDirty}
      onClose={onClose}
    >
      <FormText control={control} name="club" label={t("photos.clubHistory.club")} autoFocus={!entry} />
      <FormDate control={control} name="fromDate" label={t("photos.clubHistory.from")} />
      <FormDate
        control={control}
        name="toDate"
        label={t("photos.clubHistory.to")}
        hint={t("photos.clubHistory.toHint")}
        optional
      />
    </FormSheet>
  );
}
