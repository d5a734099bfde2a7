import { isWeb } from "@tamagui/core";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Without it a phone's screen reader skips a box's label. */
export const readAsOne = isWeb ? {} : { accessible: true };

/** Reads an error aloud on phones, where `role="alert"` does not. */
export function useAlert(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
