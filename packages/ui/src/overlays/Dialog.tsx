import type { ReactNode } from "react";
import { DialogPanel, type DialogPanelProps, Overlay } from "./Overlay";
import { Prompts } from "./Prompts";

interface DialogProps extends DialogPanelProps {
  open: boolean;
  onClose: () => void;
}

export function Dialog({ open, onClose, ...panel }: DialogProps): ReactNode {
  if (!open) return null;
  return (
    <Overlay title={panel.title} onClose={onClose}>
      <Prompts />
      <DialogPanel {...panel} />
    </Overlay>
  );
}
