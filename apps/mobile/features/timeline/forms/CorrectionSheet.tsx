import { useClient, useLogEditor, useOpenTeam } from "@ysr/client";
import { lineRemoval, type LiveLog, type LogEdit, type Match, reversed, type TimelineLine } from "@ysr/rules";
import { Button, toast } from "@ysr/ui";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useRef } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { t } from "@/locales";
import { toastError } from "../../common/errors";
import { FormSheet } from "../../common/FormSheet";
import { useSubmit } from "../../common/useSubmit";
import { kindOfLine, minuteOfLine } from "../words";

export interface FormProps {
  match: Match;
  log: LiveLog;
  onClose: () => void;
}

export type LineOf<Type extends TimelineLine["type"]> = TimelineLine & { type: Type };

/** Returns a function that saves a one-tap correction, once however often it is pressed, and closes the sheet. */
export function useQuickEdit({ match, onClose }: FormProps): (edit: LogEdit, then?: () => void) => void {
  const editor = useLogEditor(match.id);
  const isSaving = useRef(false);
  return (edit, then) => {
    if (isSaving.current) return;
    isSaving.current = true;
    editor
      .edit(edit)
      .then(onClose)
      .then(then)
      .catch((error: unknown) => {
        isSaving.current = false;
        toastError(error);
      });
  };
}

export function RemoveLine({ line, ...props }: FormProps & { line: TimelineLine }): ReactNode {
  const client = useClient();
  const team = useOpenTeam();
  const editor = useLogEditor(props.match.id);
  const save = useQuickEdit(props);
  const removal = lineRemoval(props.log, line);
  if (!removal) return null;

  const undo = (): void => {
    // The toast outlasts a change of team and signing out.
    if (client.account?.state.getState().selected === team) editor.edit(reversed(removal)).catch(toastError);
    else toast(t("bin.tooLateToUndo"), { tone: "warning" });
  };
  const offerUndo = (): void =>
    toast(t("timeline.form.removed"), { action: { label: t("bin.undo"), onPress: undo } });
  return (
    <Button variant="danger" compact icon={Trash} onPress={() => save(removal, offerUndo)}>
      {t("common.remove")}
    </Button>
  );
}

export function titleOf(line: TimelineLine, match: Match): string {
  return [kindOfLine(line, match), minuteOfLine(line)].filter(Boolean).join(" · ");
}

interface CorrectionProps<Values extends FieldValues> extends FormProps {
  /** Left out for a goal that is being added. */
  line?: TimelineLine | undefined;
  form: UseFormReturn<Values>;
  /** Null when it has put a problem beside a field. */
  editFor: (values: Values) => LogEdit | null;
  children: ReactNode;
}

/** The frame of every form that corrects a line: Save, and Remove under its fields. */
export function CorrectionSheet<Values extends FieldValues>({
  line,
  form,
  editFor,
  children,
  ...props
}: CorrectionProps<Values>): ReactNode {
  const { match, onClose } = props;
  const editor = useLogEditor(match.id);
  const { isDirty } = form.formState;
  const submission = useSubmit(form, async (values) => {
    const edit = isDirty || !line ? editFor(values) : {};
    if (!edit) return;
    await editor.edit(edit);
    onClose();
  });
  return (
    <FormSheet
      title={line ? titleOf(line, match) : t("timeline.form.addGoal")}
      submitLabel={t("common.save")}
      dirty={isDirty}
      {...{ submission, onClose }}
    >
      {children}
      {line && <RemoveLine line={line} {...props} />}
    </FormSheet>
  );
}
