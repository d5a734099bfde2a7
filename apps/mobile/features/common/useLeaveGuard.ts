import { confirm } from "@ysr/ui";
import { usePreventRemove } from "expo-router";
import { t } from "@/locales";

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
    if (!(await confirmDiscard())) return;
    onDiscard?.();
    repeat();
  });
}
