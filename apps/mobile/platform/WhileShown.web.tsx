import { useIsFocused } from "expo-router";
import { Activity, type ReactNode } from "react";

/**
 * Pauses a FlashList while its screen is covered. The browser gives a hidden screen's rows no height, and
 * the list would draw every row it has in an attempt to fill the window.
 */
export function WhileShown({ children }: { children: ReactNode }): ReactNode {
  return <Activity mode={useIsFocused() ? "visible" : "hidden"}>{children}</Activity>;
}
