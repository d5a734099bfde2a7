import type { ReactNode } from "react";
import { ModalFrame, type OverlayProps } from "./ModalFrame";
import { Prompts } from "./Prompts";

/** A modal whose content fills the window and draws its own background. */
export function FullScreen({ children, ...frame }: OverlayProps): ReactNode {
  return (
    <ModalFrame {...frame}>
      <Prompts />
      {children}
    </ModalFrame>
  );
}
