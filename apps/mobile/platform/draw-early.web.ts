import { create } from "zustand";
import { prefetch } from "./prefetch";
import { useHasEveryScreen } from "./preload-screens.web";

const KEPT_MS = 5000;

/** The one prefetched screen that is kept drawn. An older one would open with old defaults or an old draft. */
export const useEarlyHref = create<string | null>(() => null);

let giveUp: ReturnType<typeof setTimeout> | undefined;

const forget = (): void => useEarlyHref.setState(null);

// The touch has turned into a scroll.
addEventListener("pointercancel", forget, true);

/** Draws a screen out of sight, for a moment, so that opening it has little left to do. */
export function drawEarly(href: string): void {
  if (!useHasEveryScreen.getState()) return;
  clearTimeout(giveUp);
  giveUp = setTimeout(forget, KEPT_MS);
  useEarlyHref.setState(href);
  prefetch(href);
}
