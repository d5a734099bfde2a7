import { zodResolver } from "@hookform/resolvers/zod";
import { clubHistorySchema, type EveryField } from "@ysr/rules";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { t } from "@/locales";
import { FormDate, FormText } from "../common/fields";
import { FormSheet } from "../common/FormSheet";
import { useSubmit } from "../common/useSubmit";
import type { EntrySheetProps } from "./HistoryList";

export function ClubSheet({ playerId, entry, onDone, onClose }: EntrySheetProps<"clubHistory">): ReactNode {
  const form = useForm({
    resolver: zodResolver(clubHistorySchema),
    defaultValues: {
      playerId,
      club: entry?.club ?? "",
      fromDate: entry?.fromDate ?? "",
      toDate: entry?.toDate ?? "",
    } satisfies EveryField<"clubHistory">,
  });
  const { control, formState } = form;
  const submission = useSubmit(form, async (fields) => onDone(fields));
  return (
    <FormSheet
      title={t(entry ? "profile.clubHistory.edit" : "profile.clubHistory.add")}
      submitLabel={t("common.done")}
      submission={submission}
      dirty={formState.isDirty}
      onClose={onClose}
    >
      <FormText control={control} name="club" label={t("profile.clubHistory.club")} autoFocus={!entry} />
      <FormDate control={control} name="fromDate" label={t("profile.clubHistory.from")} />
      <FormDate
        control={control}
        name="toDate"
        label={t("profile.clubHistory.to")}
        hint={t("profile.clubHistory.toHint")}
        optional
      />
    </FormSheet>
  );
}
