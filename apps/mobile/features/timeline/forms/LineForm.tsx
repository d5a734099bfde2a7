import {
  changeCorrected,
  type ChangeLine,
  type LogEdit,
  momentSchema,
  readChangeMinute,
  readMinute,
  tapsCorrected,
  type TimelineLine,
} from "@ysr/rules";
import { Sheet } from "@ysr/ui";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { t } from "@/locales";
import { showWorded } from "../../common/errors";
import { FormSegments, FormText } from "../../common/fields";
import { ClockForm } from "./ClockForm";
import { CorrectionSheet, type FormProps, type LineOf, RemoveLine, titleOf } from "./CorrectionSheet";
import { isChanged, listOf, MinuteField, minuteFields, PlayersField, type Values, valuesOf } from "./fields";
import { GoalForm } from "./GoalForm";

function ChangeForm({ line, ...props }: FormProps & { line: ChangeLine }): ReactNode {
  const { match, log } = props;
  const form = useForm({ defaultValues: valuesOf(line, { onIds: line.onIds, offIds: line.offIds }) });
  const [onIds, offIds] = useWatch({ control: form.control, name: ["onIds", "offIds"] });
  const isLineUp = line.period.index + line.minute === 0;

  function editFor({ minute }: Values): LogEdit | null {
    const time = minuteFields(form, match, (text) => readChangeMinute(text, log, match));
    if (minute.trim() === "") showWorded(form, "minute", t("problems.required"));
    else if (onIds.length + offIds.length === 0) showWorded(form, "onIds", t("lineUp.pickPlayer"));
    else if (time) return changeCorrected(line, { ...time, onIds, offIds });
    return null;
  }

  return (
    <CorrectionSheet {...props} {...{ line, form, editFor }}>
      <PlayersField
        form={form}
        name="onIds"
        label={t(isLineUp ? "timeline.lineUp" : "lineUp.comingOn")}
        except={offIds}
      />
      {!isLineUp && <PlayersField form={form} name="offIds" label={t("lineUp.goingOff")} except={onIds} />}
      {!isLineUp && <MinuteField form={form} match={match} />}
    </CorrectionSheet>
  );
}

function DeedForm({ line, ...props }: FormProps & { line: LineOf<"block" | "highlight"> }): ReactNode {
  const { match, log } = props;
  const { moment } = line;
  const form = useForm({
    defaultValues: valuesOf(line, { playerIds: listOf(moment.playerId), note: moment.note ?? "" }),
  });

  function editFor({ playerIds: [playerId], note }: Values): LogEdit | null {
    const time = minuteFields(form, match, (text) => readMinute(text, log, match));
    const tidied = momentSchema.shape.note.safeParse(note);
    if (!tidied.success) form.setError("note", { message: tidied.error.issues[0]?.message });
    else if (line.type === "block" && !playerId) showWorded(form, "playerIds", t("lineUp.pickPlayer"));
    else if (time) {
      return tapsCorrected(line.taps, {
        ...time,
        ...(isChanged(form, "playerIds") && { playerId: playerId ?? null }),
        ...(isChanged(form, "note") && { note: tidied.data }),
      });
    }
    return null;
  }

  return (
    <CorrectionSheet {...props} {...{ line, form, editFor }}>
      <PlayersField form={form} name="playerIds" label={t("timeline.form.player")} />
      {line.type === "highlight" && (
        <FormText control={form.control} name="note" label={t("timeline.form.note")} />
      )}
      <MinuteField form={form} match={match} />
    </CorrectionSheet>
  );
}

function KickForm({ line, ...props }: FormProps & { line: LineOf<"kick"> }): ReactNode {
  const { kick } = line;
  const form = useForm({
    defaultValues: valuesOf(line, { playerIds: listOf(kick.playerId), scored: kick.scored }),
  });
  const editFor = ({ playerIds: [playerId], scored }: Values): LogEdit =>
    tapsCorrected(line.taps, { scored, ...(isChanged(form, "playerIds") && { playerId: playerId ?? null }) });
  return (
    <CorrectionSheet {...props} {...{ line, form, editFor }}>
      <FormSegments
        control={form.control}
        name="scored"
        label={t("timeline.form.outcome")}
        options={[
          { value: true, label: t("matches.kicks.scored") },
          { value: false, label: t("matches.kicks.missed") },
        ]}
      />
      {kick.side === "for" && <PlayersField form={form} name="playerIds" label={t("timeline.form.taker")} />}
    </CorrectionSheet>
  );
}

/** The sheet that corrects or removes one line of the timeline. */
export function LineForm({ line, ...props }: FormProps & { line: TimelineLine }): ReactNode {
  switch (line.type) {
    case "goal":
      return <GoalForm line={line} {...props} />;
    case "change":
      return <ChangeForm line={line} {...props} />;
    case "kick":
      return <KickForm line={line} {...props} />;
    case "start":
    case "end":
      return <ClockForm line={line} {...props} />;
    case "pause":
      return (
        <Sheet open title={titleOf(line, props.match)} onClose={props.onClose}>
          <RemoveLine line={line} {...props} />
        </Sheet>
      );
    default:
      return <DeedForm line={line} {...props} />;
  }
}
