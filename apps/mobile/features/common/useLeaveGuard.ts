import { confirm } from "@ysr/ui";
import { usePreventRemove } from "expo-router";
import { useEffect } from "react";
import { t } from "@/locales";

// Every guard on a screen hears the same Back, and only the sheet on top should ask.
let guardedSheets = 0;

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t("common.leave.title"),
    message: t("common.leave.message"),
    confirmLabel: t("common.discard"),
    cancelLabel: t("common.leave.stay"),
    destructive: true,
  });
}

/**
 * Asks before a screen with unsaved input is left, by button, gesture or browser.
 * After a save, call the returned function and then navigate.
 */
export function useLeaveGuard(dirty: boolean, onDiscard?: () => void): () => void {
  return usePreventRemove(dirty, async ({ repeat }) => {
    if (guardedSheets > 0 || !(await confirmDiscard())) return;
    onDiscard?.();
    repeat();
  });
}

/** Turns the browser's Back into `close` while a sheet has unsaved input, as Android's Back is. */
export function useSheetGuard(dirty: boolean, close: () => void): void {
  usePreventRemove(dirty, close);
  useEffect(() => {
    if (!dirty) return undefined;
    guardedSheets += 1;
    return () => {
      guardedSheets -= 1;
    };
  }, [dirty]);
}
