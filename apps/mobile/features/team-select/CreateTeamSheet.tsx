import { zodResolver } from "@hookform/resolvers/zod";
import { useAccount, useTeams, useUser } from "@ysr/client";
import { freeLimits, newTeamSchema } from "@ysr/rules";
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
  const user = useUser();
  const sources = (useTeams().data ?? []).filter(({ members }) =>
    members.some(({ userId, role }) => userId === user.id && role !== "viewer"),
  );
  const repeatable = useRepeatable();
  const form = useForm({
    resolver: zodResolver(newTeamSchema),
    defaultValues: { name: "", seasonStartMonth: APRIL, timeZone: deviceTimeZone(), rosterFrom: null },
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
      {sources.length > 0 && (
        <FormSelect
          control={form.control}
          name="rosterFrom"
          label={t("teams.roster")}
          hint={t("teams.rosterHint", { limit: freeLimits.players })}
          options={[
            { value: null, label: t("teams.noRoster") },
            ...sources.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
    </FormSheet>
  );
}
