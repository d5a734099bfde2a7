import { bringOn, isOnAtEnd, type Period, type Problem, type Spell, withEnd, withStart } from "@ysr/rules";
import { Button, Column, FieldRow, SegmentedControl } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { MinuteField } from "./numbers";

interface PeriodFieldsProps {
  name: string;
  period: Period;
  problemAt: (path: string) => Problem | undefined;
  onChange: (period: Period) => void;
}

const starts = ["starter", "sub", "none"] as const;
const ends = ["full", "off"] as const;

function Returns({ period, problemAt, onChange }: Omit<PeriodFieldsProps, "name">): ReactNode {
  const { returns } = period;
  const change = (index: number, spell: Spell): void =>
    onChange({ ...period, returns: returns.map((other, at) => (at === index ? spell : other)) });
  // A spell cannot be without its minute on, so NaN stands for one that is still to be typed.
  const untyped = Number.NaN;
  return (
    <>
      {returns.map((spell, index) => (
        <FieldRow key={index} least={110}>
          <MinuteField
            label={t("lineUp.backOn")}
            value={spell.onMin}
            problem={problemAt(`returns.${index}.onMin`)}
            onChange={(onMin) => change(index, { ...spell, onMin: onMin ?? untyped })}
          />
          <MinuteField
            label={t("lineUp.offAgain")}
            placeholder={t("lineUp.ends.full")}
            value={spell.offMin}
            problem={problemAt(`returns.${index}.offMin`)}
            onChange={(offMin) => change(index, { ...spell, offMin })}
          />
        </FieldRow>
      ))}
      {!isOnAtEnd(period) && (
        <Button variant="secondary" compact onPress={() => onChange(bringOn(period, untyped))}>
          {t("lineUp.addSpell")}
        </Button>
      )}
      {returns.length > 0 && (
        <Button
          variant="ghost"
          compact
          onPress={() => onChange({ ...period, returns: returns.slice(0, -1) })}
        >
          {t("lineUp.removeSpell")}
        </Button>
      )}
    </>
  );
}

export function PeriodFields({ name, ...props }: PeriodFieldsProps): ReactNode {
  const { period, problemAt, onChange } = props;
  const tooManySpells = problemAt("returns");
  return (
    <Column role="group" aria-label={name} gap="sm">
      <SegmentedControl
        label={name}
        value={period.start}
        options={starts.map((value) => ({ value, label: t(`lineUp.starts.${value}`) }))}
        onChange={(start) => onChange(withStart(period, start))}
      />
      {period.start === "sub" && (
        <MinuteField
          label={t("lineUp.minuteOn")}
          value={period.onMin}
          problem={problemAt("onMin")}
          onChange={(onMin) => onChange({ ...period, onMin })}
        />
      )}
      {period.start !== "none" && (
        <SegmentedControl
          label={t("lineUp.finish")}
          hideLabel
          error={tooManySpells && t(`problems.${tooManySpells}`)}
          value={period.end}
          options={ends.map((value) => ({ value, label: t(`lineUp.ends.${value}`) }))}
          onChange={(end) => onChange(withEnd(period, end))}
        />
      )}
      {period.start !== "none" && period.end === "off" && (
        <>
          <MinuteField
            label={t("lineUp.minuteOff")}
            value={period.offMin}
            problem={problemAt("offMin")}
            onChange={(offMin) => onChange({ ...period, offMin })}
          />
          <Returns {...props} />
        </>
      )}
    </Column>
  );
}
