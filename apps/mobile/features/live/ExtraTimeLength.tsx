import { useEditor } from "@ysr/client";
import type { Match } from "@ysr/rules";
import { Column, Select } from "@ysr/ui";
import type { ReactNode } from "react";
import { t } from "@/locales";
import { toastError } from "../common/errors";

const usualLengths = [3, 5, 7, 10, 15];

/** Cups differ, and often only the referee knows. */
export function ExtraTimeLength({ match, minutes }: { match: Match; minutes: number }): ReactNode {
  const editor = useEditor();
  const options = [...new Set([...usualLengths, minutes])]
    .sort((a, b) => a - b)
    .map((value) => ({ value, label: t("live.extraLength", { minutes: value }) }));
  return (
    <Column width={140} justifyContent="center">
      <Select
        hideLabel
        label={t("matches.stages.extraTime")}
        options={options}
        value={minutes}
        onChange={(etMinutes) =>
          editor.save({ kind: "match", from: match, to: { ...match, etMinutes } }).catch(toastError)
        }
      />
    </Column>
  );
}
