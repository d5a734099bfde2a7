import { useOpenTeam } from "@ysr/client";
import { clockCorrected, inputLimits, type LogEdit, minuteMs, readNumber } from "@ysr/rules";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { t } from "@/locales";
import { showWorded } from "../../common/errors";
import { FormStepper } from "../../common/fields";
import { CorrectionSheet, type FormProps, type LineOf } from "./CorrectionSheet";

const longestMs = 2 * inputLimits.periodMinutes * minuteMs;

/** Moves a period's start or end: "we kicked off 3 minutes ago". */
export function ClockForm({ line, ...props }: FormProps & { line: LineOf<"start" | "end"> }): ReactNode {
  const { periods } = props.log;
  const { period, type } = line;
  const { recorder } = useOpenTeam();
  const [openedAt] = useState(() => recorder.now());
  const until = period.endedAt ?? openedAt;
  const form = useForm({
    defaultValues: { minutes: String(Math.max(0, Math.floor((until - period.startedAt) / minuteMs))) },
  });
  const index = periods.indexOf(period);
  const roomMs =
    type === "start"
      ? until - (periods[index - 1]?.startedAt ?? -Infinity) - 1
      : (periods[index + 1]?.startedAt ?? openedAt) - period.startedAt;
  const most = Math.floor(Math.min(roomMs, longestMs) / minuteMs);

  function editFor(values: { minutes: string }): LogEdit | null {
    const minutes = readNumber(values.minutes) ?? Number.NaN;
    if (!Number.isInteger(minutes) || minutes < 0 || minutes > most) {
      showWorded(form, "minutes", t("timeline.form.clockRange", { most }));
      return null;
    }
    const at = type === "start" ? until - minutes * minuteMs : period.startedAt + minutes * minuteMs;
    return clockCorrected(props.log, period, type, at);
  }

  return (
    <CorrectionSheet {...props} {...{ line, form, editFor }}>
      <FormStepper
        control={form.control}
        name="minutes"
        max={most}
        label={t(period.endedAt === null ? "timeline.form.minutesAgo" : "timeline.form.minutesLasted")}
        hint={t(type === "start" ? "timeline.form.movesStart" : "timeline.form.movesEnd")}
      />
    </CorrectionSheet>
  );
}
