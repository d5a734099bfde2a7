import { Button, Sheet } from "@ysr/ui";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { confirmDiscard, useSheetGuard } from "./useLeaveGuard";
import type { Submission } from "./useSubmit";

interface FormSheetProps {
  title: string;
  submitLabel: string;
  submission: Submission;
  dirty: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, which asks before it drops what was typed. */
export function FormSheet({
  title,
  submitLabel,
  submission,
  dirty,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  // A sheet would cover a screen opened from it, such as the Paywall, so it steps aside until that closes.
  const focused = useIsFocused();
  async function close(): Promise<void> {
    if (!dirty || (await confirmDiscard())) onClose();
  }
  // A submission may itself leave the screen.
  useSheetGuard(dirty && focused && !submission.busy, close);
  const button = (
    <Button loading={submission.busy} onPress={submission.submit}>
      {submitLabel}
    </Button>
  );
  return (
    <Sheet open={focused} title={title} onClose={close} footer={button}>
      {children}
      {submission.failure}
    </Sheet>
  );
}
