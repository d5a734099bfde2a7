import { PauseWhile } from "@ysr/client";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { ScreenFrame } from "@/platform/screen-frame";

/** A screen that costs nothing while another lies on top of it. */
export function Coverable({ children }: { children: ReactNode }): ReactNode {
  const covered = !useIsFocused();
  return (
    <ScreenFrame covered={covered}>
      <PauseWhile paused={covered}>{children}</PauseWhile>
    </ScreenFrame>
  );
}
