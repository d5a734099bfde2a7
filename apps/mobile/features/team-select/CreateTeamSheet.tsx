import { zodResolver } from "@hookform/resolvers/zod";
import { useAccount } from "@ysr/client";
import { teamSchema } from "@ysr/rules";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { t } from "@/locales";
import { deviceTimeZone, monthOptions } from "../common/dates";
import { FormSelect, FormText } from "../common/fields";
import { FormSheet } from "../common/FormSheet";
import { useRepeatable } from "../common/useRepeatable";
import { useSubmit } from "../common/useSubmit";

export interface TeamSheetProps {
  onClose: () => void;
  onEntered: () => void;
}

const APRIL = 4;

export function CreateTeamSheet({ onClose, onEntered }: TeamSheetProps): ReactNode {
  const account = useAccount();
  const repeatable = useRepeatable();
  const form = useForm({
    resolver: zodResolver(teamSchema),
    defaultValues: { name: "", seasonStartMonth: APRIL, timeZone: deviceTimeZone() },
  });
  const submission = useSubmit(form, (fields) =>
    repeatable(fields, (key) => account.createTeam(fields, key)).then(onEntered),
  );
  return (
    <FormSheet
      title={t("teams.create")}
      submitLabel={t("teams.createSubmit")}
      submission={submission}
      dirty={form.formState.isDirty}
      onClose={onClose}
    >
      <FormText
        control={form.control}
        name="name"
        label={t("teams.name")}
        autoFocus
        onSubmitEditing={submission.submit}
      />
      <FormSelect
        control={form.control}
        name="seasonStartMonth"
        label={t("teams.seasonStartMonth")}
        hint={t("teams.seasonStartHint")}
        options={monthOptions()}
      />
    </FormSheet>
  );
}
