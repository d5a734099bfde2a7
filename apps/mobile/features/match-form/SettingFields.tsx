import { inputLimits, matchFormats } from "@ysr/rules";
import { FieldRow, Section } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { FormDate, FormSegments, FormStepper, FormTime } from "../common/fields";
import { zoneNote } from "../results/words";
import { type MatchForm, onDay, setValues } from "./values";
import { VenueField } from "./VenueField";

export function SettingFields({ form, timeZone }: { form: MatchForm; timeZone: string }): ReactNode {
  const { control } = form;
  const formats = matchFormats.map((value) => ({ value, label: t(`matches.form.formats.${value}`) }));
  return (
    <Section title={t("matches.form.whenAndWhere")} description={zoneNote(timeZone)}>
      <FieldRow>
        <FormDate
          control={control}
          name="day"
          label={t("matches.form.day")}
          onChanged={(day) => setValues(form, onDay(day, form.getValues("suggestion")))}
        />
        <FormTime
          control={control}
          name="time"
          label={t("matches.form.time")}
          onChanged={() => setValues(form, { suggestion: null })}
        />
      </FieldRow>
      <VenueField form={form} />
      <FormSegments control={control} name="format" label={t("matches.form.format")} options={formats} />
      <FormStepper
        control={control}
        name="periodMinutes"
        label={t("matches.form.periodMinutes")}
        min={1}
        max={inputLimits.periodMinutes}
      />
    </Section>
  );
}
