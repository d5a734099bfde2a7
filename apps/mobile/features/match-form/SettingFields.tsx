import { homeOrAwayValues, inputLimits, matchFormats } from "@ysr/rules";
import { Chip, Column, Field, FieldRow, InTurn, Row, Section, SwitchRow } from "@ysr/ui";
import Bus from "lucide-react-native/icons/bus";
import House from "lucide-react-native/icons/house";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { t } from "@/locales";
import { FormDate, FormSegments, FormStepper, FormTime } from "../common/fields";
import { formatName, homeOrAwayName, zoneNote } from "../results/words";
import { type MatchForm, onDay, setValues } from "./values";
import { VenueField } from "./VenueField";

const sideIcons = { home: House, away: Bus };

function HomeOrAwayChips({ form }: { form: MatchForm }): ReactNode {
  const chosen = useWatch({ control: form.control, name: "homeOrAway" });
  return (
    <Field label={t("matches.homeOrAway")}>
      <Row gap="sm" flexWrap="wrap">
        {homeOrAwayValues.map((side) => (
          <Chip
            key={side}
            icon={sideIcons[side]}
            selected={side === chosen}
            onPress={() => setValues(form, { homeOrAway: side === chosen ? null : side })}
          >
            {homeOrAwayName(side)}
          </Chip>
        ))}
      </Row>
    </Field>
  );
}

export function SettingFields({ form, timeZone }: { form: MatchForm; timeZone: string }): ReactNode {
  const { control } = form;
  const hasTime = useWatch({ control, name: "hasTime" });
  const formats = matchFormats.map((value) => ({ value, label: formatName(value) }));
  return (
    <Section title={t("matches.form.whenAndWhere")} description={zoneNote(timeZone)}>
      <FieldRow>
        <FormDate
          control={control}
          name="day"
          label={t("matches.form.day")}
          onChanged={(day) => setValues(form, onDay(day, form.getValues("suggestion")))}
        />
        {hasTime && (
          <FormTime
            control={control}
            name="time"
            label={t("matches.form.time")}
            onChanged={() => setValues(form, { suggestion: null })}
          />
        )}
      </FieldRow>
      <SwitchRow
        label={t("matches.form.noTime")}
        value={!hasTime}
        onChange={(isUnknown) => setValues(form, { hasTime: !isUnknown })}
      />
      <InTurn>
        <Column gap="md">
          <VenueField form={form} />
          <HomeOrAwayChips form={form} />
          <FormSegments
            control={control}
            name="format"
            label={t("matches.form.format")}
            options={formats}
            columns={2}
          />
          <FormStepper
            control={control}
            name="periodMinutes"
            label={t("matches.form.periodMinutes")}
            min={1}
            max={inputLimits.periodMinutes}
          />
        </Column>
      </InTurn>
    </Section>
  );
}
