import { PauseWhile } from "@ysr/client";
import { declineQuestions } from "@ysr/ui";
import { useIsFocused } from "expo-router";
import { type ReactNode, useDeferredValue, useEffect, useState } from "react";

/** A screen that costs nothing while another lies on top of it. */
export function Coverable({ children }: { children: ReactNode }): ReactNode {
  const covered = !useIsFocused();
  // A question must not outlive the screen that asked it, as it would after the browser's Back.
  useEffect(() => (covered ? undefined : declineQuestions), [covered]);
  // One that starts out covered is drawn in the background, where it holds up no tap.
  const [wasShown, setWasShown] = useState(!covered);
  if (!covered && !wasShown) setWasShown(true);
  const hasHadItsTurn = useDeferredValue(true, wasShown);
  return <PauseWhile paused={covered}>{(wasShown || hasHadItsTurn) && children}</PauseWhile>;
}
