import { PauseWhile } from "@ysr/client";
import { declineQuestions } from "@ysr/ui";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect } from "react";

/** A screen that costs nothing while another lies on top of it. */
export function Coverable({ children }: { children: ReactNode }): ReactNode {
  const covered = !useIsFocused();
  // A question must not outlive the screen that asked it, as it would after the browser's Back.
  useEffect(() => (covered ? undefined : declineQuestions), [covered]);
  return <PauseWhile paused={covered}>{children}</PauseWhile>;
}
