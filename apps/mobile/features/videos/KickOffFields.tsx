import {
  formatVideoTime,
  kickOffInUncutFilm,
  type LiveLog,
  type Match,
  type PlannedPeriod,
  type VideoLink,
} from "@ysr/rules";
import { Button, Column, FieldRow, Text } from "@ysr/ui";
import type { ReactNode } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { t } from "@/locales";
import { FormText } from "../common/fields";
import { nameOfKickOff } from "./words";
import { kickOffsIn, slotOf } from "./kick-offs";
import { timeAsRead, timeInput } from "./time-input";

export interface LinkValues {
  url: string;
  title: string | null | undefined;
  memo: string | null | undefined;
  kickOffs: string[];
}

interface KickOffFieldsProps<Output> {
  form: UseFormReturn<LinkValues, unknown, Output>;
  match: Match;
  log: LiveLog;
  periods: readonly PlannedPeriod[];
  link: VideoLink | null;
}

/** A time for each period. An empty one offers the link's own start, or where it falls in an uncut film. */
export function KickOffFields<Output>({
  form,
  match,
  log,
  periods,
  link,
}: KickOffFieldsProps<Output>): ReactNode {
  const texts = useWatch({ control: form.control, name: "kickOffs" });
  const given = kickOffsIn(texts, link);

  function offerFor(period: PlannedPeriod): number | null {
    if (!link || texts[slotOf(period)]) return null;
    if (given.length === 0) return link.startSeconds ?? 0;
    const earlier = given.findLast((one) => slotOf(one) < slotOf(period));
    return earlier ? kickOffInUncutFilm(earlier, period, log) : null;
  }

  function fieldOf(period: PlannedPeriod): ReactNode {
    const name = `kickOffs.${slotOf(period)}` as const;
    const label = nameOfKickOff(period, match);
    const offer = offerFor(period);
    const time = offer === null ? null : formatVideoTime(offer);
    const use = time && (
      <Button
        compact
        variant="ghost"
        paddingHorizontal="sm"
        aria-label={t("videos.kickOff.useFor", { time, period: label })}
        onPress={() =>
          form.setValue(name, time, { shouldDirty: true, shouldValidate: form.formState.isSubmitted })
        }
      >
        {t("videos.kickOff.use", { time })}
      </Button>
    );
    const hint =
      time && given.length > 0 ? t("videos.kickOff.uncut") : timeAsRead(texts[slotOf(period)] ?? "", link);
    return (
      <FormText key={name} control={form.control} {...{ name, label, hint }} {...timeInput} trailing={use} />
    );
  }

  return (
    <Column role="group" aria-label={t("videos.kickOff.title")} gap="sm">
      <Column gap={2}>
        <Text variant="strong">{t("videos.kickOff.title")}</Text>
        <Text variant="note" color="muted">
          {t("videos.kickOff.hint")}
        </Text>
      </Column>
      <FieldRow>{periods.map(fieldOf)}</FieldRow>
    </Column>
  );
}
