import { zodResolver } from "@hookform/resolvers/zod";
import { editTeam, useTeam } from "@ysr/client";
import { teamSchema } from "@ysr/rules";
import { Notice } from "@ysr/ui";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { t } from "@/locales";
import { monthOptions } from "../common/dates";
import { FormSelect, FormText } from "../common/fields";
import { FormSheet } from "../common/FormSheet";
import { useSubmit } from "../common/useSubmit";
import { timeZoneOptions } from "./time-zones";
import { useTeamCall } from "./useTeamCall";

const settings = ["name", "seasonStartMonth", "timeZone"] as const;

export function TeamSettingsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [from] = useState(useTeam());
  const call = useTeamCall();
  const form = useForm({
    resolver: zodResolver(teamSchema),
    defaultValues: { name: from.name, seasonStartMonth: from.seasonStartMonth, timeZone: from.timeZone },
  });
  const { control } = form;
  const [month, zone] = useWatch({ control, name: ["seasonStartMonth", "timeZone"] });
  const submission = useSubmit(form, async (to) => {
    // Only what was changed, so that someone else's edit to another setting stands.
    const changed = settings.filter((field) => to[field] !== from[field]);
    if (changed.length > 0)
      await call(editTeam, Object.fromEntries(changed.map((field) => [field, to[field]])));
    onClose();
  });
  return (
    <FormSheet
      title={t("team.settings.title")}
      submitLabel={t("common.save")}
      submission={submission}
      dirty={form.formState.isDirty}
      onClose={onClose}
    >
      <FormText control={control} name="name" label={t("teams.name")} onSubmitEditing={submission.submit} />
      <FormSelect
        control={control}
        name="seasonStartMonth"
        label={t("teams.seasonStartMonth")}
        options={monthOptions()}
      />
      {month !== from.seasonStartMonth && <Notice tone="warning">{t("team.settings.regroups")}</Notice>}
      <FormSelect
        control={control}
        name="timeZone"
        label={t("team.settings.timeZone")}
        hint={t("team.settings.timeZoneHint")}
        options={timeZoneOptions(from.timeZone)}
      />
      {zone !== from.timeZone && <Notice tone="warning">{t("team.settings.shifts")}</Notice>}
    </FormSheet>
  );
}
