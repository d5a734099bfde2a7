import { useOpenTeam } from "@ysr/client";
import {
  goalAddition,
  goalSplit,
  isJoined,
  type LiveGoal,
  type LogEdit,
  readMinute,
  tapsCorrected,
} from "@ysr/rules";
import { Button, Notice } from "@ysr/ui";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { t } from "@/locales";
import { FormSegments, FormSwitch } from "../../common/fields";
import { sideName, sides } from "../../results/KickMarks";
import { scorerName, useNames } from "../words";
import { CorrectionSheet, type FormProps, type LineOf, useQuickEdit } from "./CorrectionSheet";
import {
  isChanged,
  listOf,
  MinuteField,
  minuteFields,
  ownGoal,
  PlayersField,
  type Values,
  valuesOf,
} from "./fields";

/** What to do about a goal that several phones tapped: choose between their scorers, or make two goals of it. */
function SeveralTaps({ goal, ...props }: FormProps & { goal: LiveGoal }): ReactNode {
  const names = useNames();
  const save = useQuickEdit(props);
  const button = (text: string, edit: LogEdit): ReactNode => (
    <Button key={text} variant="outline" compact backgroundColor="background" onPress={() => save(edit)}>
      {text}
    </Button>
  );
  const scorers = [goal, ...goal.rivals].map((one) =>
    button(
      scorerName(one, names),
      tapsCorrected(goal.taps, { playerId: one.playerId, ownGoal: one.ownGoal }),
    ),
  );
  return (
    <>
      {goal.rivals.length > 0 && (
        <Notice tone="warning" actions={scorers}>
          {t("timeline.form.rivals")}
        </Notice>
      )}
      {isJoined(goal) && (
        <Notice actions={button(t("timeline.form.split"), goalSplit(props.log, goal))}>
          {t("timeline.form.joined", { phones: goal.taps.filter(({ at }) => at).length })}
        </Notice>
      )}
    </>
  );
}

/** Corrects a goal or, without `line`, adds one. */
export function GoalForm({ line, ...props }: FormProps & { line?: LineOf<"goal"> }): ReactNode {
  const { match, log } = props;
  const { recorder } = useOpenTeam();
  const goal = line?.goal;
  const form = useForm({
    defaultValues: valuesOf(line, {
      side: goal?.side ?? "for",
      playerIds: listOf(goal?.ownGoal ? ownGoal : goal?.playerId),
      assistIds: listOf(goal?.assistId),
      extraTime: goal?.extraTime ?? false,
    }),
  });
  const { control } = form;
  const [side, scorers, minute] = useWatch({ control, name: ["side", "playerIds", "minute"] });
  const hasAssist = side === "for" && !scorers.includes(ownGoal);
  const isEntry = goal ? goal.taps[0].at === null : log.phase === "finished";

  function editFor({ playerIds, assistIds }: Values): LogEdit | null {
    const [scorer, assist] = [playerIds[0] ?? null, assistIds[0] ?? null];
    const time = minuteFields(form, match, (text) => readMinute(text, log, match));
    if (!time) return null;
    const assistId = hasAssist && assist !== scorer ? assist : null;
    const fields = {
      ...time,
      ...(isChanged(form, "playerIds") && {
        playerId: hasAssist ? scorer : null,
        ownGoal: scorer === ownGoal,
      }),
      ...((isChanged(form, "assistIds") || assistId !== assist) && { assistId }),
    };
    return goal ? tapsCorrected(goal.taps, fields) : goalAddition(log, side, fields, recorder.now());
  }

  return (
    <CorrectionSheet {...props} {...{ line, form, editFor }}>
      {goal ? (
        <SeveralTaps goal={goal} {...props} />
      ) : (
        <FormSegments
          control={control}
          name="side"
          label={t("timeline.form.side")}
          options={sides.map((value) => ({ value, label: sideName(value) }))}
        />
      )}
      <PlayersField
        form={form}
        name="playerIds"
        label={t("timeline.form.scorer")}
        offers={side === "for" ? "playersAndOwnGoal" : "ownGoal"}
      />
      {hasAssist && (
        <PlayersField form={form} name="assistIds" label={t("timeline.form.assist")} except={scorers} />
      )}
      <MinuteField form={form} match={match} />
      {isEntry && minute.trim() === "" && (log.extraTime !== null || match.hasExtraTime) && (
        <FormSwitch control={control} name="extraTime" label={t("timeline.form.inExtraTime")} />
      )}
    </CorrectionSheet>
  );
}
