import { router } from "expo-router";
import { create } from "zustand";
import { useHasEveryScreen } from "./preload-screens.web";

const LONGEST_TAP_MS = 2000;

/** The only prefetched screen that is kept drawn. Any other would open with an old draft or old defaults. */
export const useEarlyHref = create<string | null>(() => null);

let giveUp: ReturnType<typeof setTimeout> | undefined;

function forget(): void {
  clearTimeout(giveUp);
  useEarlyHref.setState(null);
}

// The touch has turned into a scroll, or something else is being pressed.
for (const type of ["pointercancel", "pointerdown", "keydown"]) addEventListener(type, forget, true);

/** Draws a screen out of sight while a finger is still down on what opens it. */
export function drawEarly(href: string): void {
  if (!useHasEveryScreen.getState()) return;
  clearTimeout(giveUp);
  useEarlyHref.setState(href);
  giveUp = setTimeout(forget, LONGEST_TAP_MS);
  router.prefetch(href);
}
