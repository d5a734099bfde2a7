import type { PressHandler } from "@ysr/ui";
import { type Href, router } from "expo-router";
import { drawEarly } from "@/platform/draw-early";

/** The `onPress` of something that opens a screen. */
export function opens(href: string): PressHandler {
  return Object.assign(() => router.push(href), { prepare: () => drawEarly(href) });
}

/** Goes back, or to `parent` when a link or a reload left nothing to go back to. */
export function goBack(parent: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

/** Opens a screen with nothing behind it. */
export function startAt(href: Href): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(href);
}
