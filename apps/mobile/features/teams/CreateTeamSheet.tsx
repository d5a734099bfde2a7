import { zodResolver } from "@hookform/resolvers/zod";
import { useAccount } from "@ysr/client";
import { teamSchema } from "@ysr/rules";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { t } from "@/locales";
import { newId } from "@/platform/ids";
import { deviceTimeZone, monthOptions } from "../common/dates";
import { FormSelect, FormText } from "../common/fields";
import { FormSheet } from "../common/FormSheet";
import { useSubmit } from "../common/useSubmit";

export interface TeamSheetProps {
  onClose: () => void;
  onEntered: () => void;
}

const APRIL = 4;

export function CreateTeamSheet({ onClose, onEntered }: TeamSheetProps): ReactNode {
  const account = useAccount();
  // Retrying the same input repeats its key, so a lost answer makes no second team.
  const [key, setKey] = useState(() => newId());
  const form = useForm({
    resolver: zodResolver(teamSchema),
    defaultValues: { name: "", seasonStartMonth: APRIL, timeZone: deviceTimeZone() },
  });
  const submission = useSubmit(form, (fields) => account.createTeam(fields, key).then(onEntered));
  const field = { control: form.control, onChanged: (): void => setKey(newId()) };
  return (
    <FormSheet
      title={t("teams.create")}
      submitLabel={t("teams.createSubmit")}
      submission={submission}
      dirty={form.formState.isDirty}
      onClose={onClose}
    >
      <FormText
        {...field}
        name="name"
        label={t("teams.name")}
        autoFocus
        onSubmitEditing={submission.submit}
      />
      <FormSelect
        {...field}
        name="seasonStartMonth"
        label={t("teams.seasonStartMonth")}
        hint={t("teams.seasonStartHint")}
        options={monthOptions()}
      />
    </FormSheet>
  );
}
