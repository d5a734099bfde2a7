import { type ReactNode, useDeferredValue } from "react";

export interface InTurnProps {
  /** It is in the window when the screen opens. */
  first?: boolean;
  children: ReactNode;
}

/** A part of a long screen. One that is out of sight is drawn after those in sight, without holding up a tap. */
export function InTurn({ first = false, children }: InTurnProps): ReactNode {
  const later = useDeferredValue(first ? null : children, null);
  return first ? children : later;
}
