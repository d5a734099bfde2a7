import { useCanEdit, useLiveLog, useRecordsUnder } from "@ysr/client";
import { type Match, timelineOf } from "@ysr/rules";
import { createContext, type ReactNode, useEffect, useState } from "react";
import type { FormProps } from "./forms/CorrectionSheet";
import { GoalForm } from "./forms/GoalForm";
import { LineForm } from "./forms/LineForm";

export const newGoal = "new goal";

/** Opens the sheet of the line with that key, or of `newGoal`. */
export const CorrectContext = createContext<(key: string) => void>(() => {});

function OpenForm({ openKey, ...props }: Omit<FormProps, "log"> & { openKey: string }): ReactNode {
  const log = useLiveLog(props.match);
  const moments = useRecordsUnder("moment", props.match.id);
  // An earlier tap from another phone changes a line's key, and must not close its sheet.
  const line = timelineOf(log, moments).find(
    ({ key, taps }) => key === openKey || taps.some(({ id }) => id === openKey),
  );
  const isGone = !line && openKey !== newGoal;
  const { onClose } = props;
  // Or a teammate's Undo would bring the sheet back with the line.
  useEffect(() => {
    if (isGone) onClose();
  }, [isGone, onClose]);
  if (isGone) return null;
  return line ? <LineForm {...props} {...{ log, line }} /> : <GoalForm {...props} log={log} />;
}

/** Holds the open sheet above the timeline, which moves or goes when someone finishes the match. */
export function Corrections({ match, children }: { match: Match; children: ReactNode }): ReactNode {
  const canEdit = useCanEdit();
  const [openKey, setOpenKey] = useState<string>();
  return (
    <CorrectContext value={setOpenKey}>
      {children}
      {canEdit && openKey !== undefined && (
        <OpenForm key={openKey} {...{ match, openKey }} onClose={() => setOpenKey(undefined)} />
      )}
    </CorrectContext>
  );
}
