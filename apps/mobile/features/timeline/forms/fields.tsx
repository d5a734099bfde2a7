import { usePlan } from "@ysr/client";
import type { Match, MomentFields, TimelineLine, TypedMinute } from "@ysr/rules";
import { Chip, Field, Row } from "@ysr/ui";
import type { ReactNode } from "react";
import { useController, type UseFormReturn } from "react-hook-form";
import { t } from "@/locales";
import { showWorded } from "../../common/errors";
import { FormText } from "../../common/fields";
import { playerLabel, useAllPlayers } from "../../roster/useRoster";
import { minuteOfLine } from "../words";

/** The fields of the forms that correct a line. Each shows those that it needs. */
export interface Values {
  minute: string;
  /** The player, or `ownGoal`. Like the others a list, so that one kind of field picks them all. */
  playerIds: string[];
  assistIds: string[];
  onIds: string[];
  offIds: string[];
  side: "for" | "against";
  extraTime: boolean;
  scored: boolean;
  note: string;
}

export type Form = UseFormReturn<Values>;

export const ownGoal = "ownGoal";

export function listOf(id: string | null | undefined): string[] {
  return id ? [id] : [];
}

export function valuesOf(line: TimelineLine | undefined, own: Partial<Values>): Values {
  const minute = line ? minuteOfLine(line).replace("′", "") : "";
  const nobody = { playerIds: [], assistIds: [], onIds: [], offIds: [] };
  return { minute, ...nobody, side: "for", extraTime: false, scored: false, note: "", ...own };
}

/** Only what the user changed is saved, so a teammate's correction of the rest stands. */
export function isChanged(form: Form, name: keyof Values): boolean {
  return String(form.getValues(name)) !== String(form.formState.defaultValues?.[name]);
}

/** Nothing if the minute is as it was, and null if it is wrong. An empty one goes back to the time of the tap. */
export function minuteFields(
  form: Form,
  match: Match,
  read: (text: string) => TypedMinute | null,
): Partial<MomentFields> | null {
  const { minute, extraTime } = form.getValues();
  if (!isChanged(form, "minute") && !isChanged(form, "extraTime")) return {};
  const typed = minute.trim() === "" ? { period: null, minute: null, extraTime } : read(minute);
  if (!typed) showWorded(form, "minute", t("timeline.form.minuteInvalid", { length: match.periodMinutes }));
  return typed;
}

export function MinuteField({ form, match }: { form: Form; match: Match }): ReactNode {
  return (
    <FormText
      control={form.control}
      name="minute"
      label={t("timeline.form.minute")}
      hint={t("timeline.form.minuteHint", { length: match.periodMinutes })}
      // The only keypad with a plus sign.
      inputMode="tel"
      autoComplete="off"
    />
  );
}

interface PlayersProps {
  form: Form;
  name: "playerIds" | "assistIds" | "onIds" | "offIds";
  label: string;
  except?: readonly string[];
  /** "Own goal" alone is for their goal, which has no scorer of ours. */
  offers?: "players" | "playersAndOwnGoal" | "ownGoal";
}

/** The roster as chips. On the free plan it offers only those who are named already. */
export function PlayersField({
  form,
  name,
  label,
  except = [],
  offers = "players",
}: PlayersProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const isPaid = usePlan() === "family";
  const named = form.formState.defaultValues?.[name] ?? [];
  const choices = useAllPlayers()
    .filter(({ id, archived }) => offers !== "ownGoal" && ((isPaid && !archived) || named.includes(id)))
    .map((player) => ({ id: player.id, text: playerLabel(player) }))
    .concat(offers === "players" ? [] : [{ id: ownGoal, text: t("timeline.ownGoal") }])
    .filter(({ id }) => !except.includes(id));
  if (choices.length === 0) return null;

  const kept = name === "onIds" || name === "offIds" ? field.value : [];
  const toggle = (id: string): void =>
    field.onChange(field.value.includes(id) ? field.value.filter((one) => one !== id) : [...kept, id]);
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Row role="group" aria-label={label} gap="sm" flexWrap="wrap">
        {choices.map(({ id, text }) => (
          <Chip key={id} selected={field.value.includes(id)} onPress={() => toggle(id)}>
            {text}
          </Chip>
        ))}
      </Row>
    </Field>
  );
}
