import { PauseWhile, useRecord, useTeam } from "@ysr/client";
import {
  type Match,
  type MatchFields,
  opponentNames,
  resultFieldNames,
  withImpliedChanges,
} from "@ysr/rules";
import { Notice, Screen, toast } from "@ysr/ui";
import { router } from "expo-router";
import { memo, type ReactNode, useEffect, useRef, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { t } from "@/locales";
import { formatDay } from "../common/dates";
import { FormSegments } from "../common/fields";
import { goBack } from "../common/navigation";
import { SaveButtons } from "../common/SaveButtons";
import { useDraft } from "../common/useDraft";
import { useLeaveGuard } from "../common/useLeaveGuard";
import { useSubmit } from "../common/useSubmit";
import { DraftNotice } from "../record-status/DraftNotice";
import { typeOptions } from "../results/filters";
import { CompetitionFields } from "./CompetitionFields";
import { LiveResult, TwinWarning } from "./FormStatus";
import { NameField, useKnownNames } from "./NameField";
import { isDay, matchResolver } from "./reading";
import { type FieldsProps, ResultFields } from "./ResultFields";
import { SettingFields } from "./SettingFields";
import { useSaveMatch } from "./useSaveMatch";
import {
  completed,
  followingValues,
  type MatchForm,
  type MatchValues,
  movedTo,
  setValues,
  valuesOf,
} from "./values";

interface MatchEditorProps {
  /** The match as it was when the form opened; left out for a new one. */
  from?: Match;
  start: MatchValues;
  /** Opens a fresh form after "Save and add another". */
  onAnother?: (start: MatchValues) => void;
  /** Opens the form afresh on the match as it is now. */
  onStartAgain?: () => void;
}

type AfterSave = "open" | "addAnother" | "kickOff";

// Half of a score, laid over someone else's later edit, would make a result that nobody entered.
const togetherInEdit = [resultFieldNames, ["day", "time", "hasTime"]];

/** One field can settle another's problem, so while any is shown every change checks them all. */
function useRecheck({ subscribe, trigger, getValues, getFieldState }: MatchForm): void {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback() {
          const names = Object.keys(getValues()) as (keyof MatchValues)[];
          const marked = names.filter((name) => getFieldState(name).invalid);
          if (marked.length > 0) void trigger(marked);
        },
      }),
    [subscribe, trigger, getValues, getFieldState],
  );
}

function OpponentField({ form }: { form: MatchForm }): ReactNode {
  const known = useKnownNames(opponentNames);
  return <NameField form={form} name="opponent" label={t("matches.form.opponent")} known={known} />;
}

const Fields = memo(function Fields({ form, from, timeZone }: FieldsProps): ReactNode {
  return (
    <>
      <FormSegments
        control={form.control}
        name="type"
        label={t("matches.type")}
        options={typeOptions()}
        onChanged={(type) => setValues(form, withImpliedChanges({ type }))}
      />
      <OpponentField form={form} />
      <TwinWarning form={form} from={from} />
      <ResultFields form={form} from={from} timeZone={timeZone} />
      <SettingFields form={form} timeZone={timeZone} />
      <CompetitionFields form={form} />
    </>
  );
});

export function MatchEditor({ from, start, onAnother, onStartAgain }: MatchEditorProps): ReactNode {
  const team = useTeam();
  // The form holds a time of day, which must keep its meaning if someone changes the team's zone meanwhile.
  const [timeZone] = useState(team.timeZone);
  const form = useForm<MatchValues, unknown, MatchFields>({
    resolver: matchResolver(timeZone, from),
    defaultValues: start,
  });
  const stored = useRecord("match", from?.id);
  const current = stored ?? from;
  const draft = useDraft(`match/${from?.id ?? "new"}`, form, {
    // A new match has no other editor, and its starting values depend on the moment, so it is kept whole.
    groups: from ? togetherInEdit : [Object.keys(start)],
    saved: current && valuesOf(current, timeZone),
    about: { match: from },
    onRestore: (typed) => movedTo(start.calendarDay, completed(typed)),
  });
  const [day, competition] = useWatch({ control: form.control, name: ["day", "competition"] });
  const [saved, setSaved] = useState(false);
  const allowLeaving = useLeaveGuard(form.formState.isDirty && !saved, draft.clear);
  const saveMatch = useSaveMatch(form, from);
  const afterSave = useRef<AfterSave>("open");
  useRecheck(form);

  const { submit, busy, failure } = useSubmit(form, async (fields) => {
    const id = await saveMatch(fields);
    if (!id) return;
    draft.clear();
    if (afterSave.current === "addAnother") {
      toast(t("matches.form.savedAgainst", { opponent: fields.opponent }));
      return onAnother?.(followingValues(fields, team.timeZone));
    }
    setSaved(true);
    allowLeaving();
    if (from) router.dismissTo(`/match/${id}`);
    else router.replace(afterSave.current === "kickOff" ? `/match/${id}/live` : `/match/${id}`);
  });

  function save(next: AfterSave): void {
    afterSave.current = next;
    submit();
  }
  const footer = (
    <SaveButtons
      {...{ failure, busy }}
      isBlank={!form.formState.isDirty}
      onSave={() => save("open")}
      onSaveAndAdd={onAnother && (() => save("addAnother"))}
    >
      <LiveResult form={form} onKickOff={from ? undefined : () => save("kickOff")} />
    </SaveButtons>
  );
  return (
    <Screen
      title={t(from ? "matches.form.editTitle" : "matches.form.newTitle")}
      subtitle={[isDay(day) && formatDay(day), competition.trim()].filter(Boolean).join(" · ")}
      onBack={() => goBack(from ? `/match/${from.id}` : "/")}
      footer={footer}
    >
      {from && !stored && <Notice tone="warning">{t("sync.deletedWhileOpen")}</Notice>}
      <DraftNotice kind="match" draft={draft} saved={current} onDiscarded={onStartAgain} />
      {/* The save itself changes the team, and the form is about to close. */}
      <PauseWhile paused={busy || saved}>
        <Fields form={form} from={from} timeZone={timeZone} />
      </PauseWhile>
    </Screen>
  );
}
