import { create } from "zustand";

// Metro gives these the same downloads as the router's own list of the routes.
const routes = require.context("../app", true, /\.tsx$/, "lazy");

const FIRST_SCREEN_MS = 500;

/** Until then no screen is drawn ahead of its opening, since one that fails to arrive shows an error. */
export const useHasEveryScreen = create(() => false);

let preloading: ReturnType<typeof setTimeout> | undefined;

/** Browsers offer service workers only over https and on localhost. */
async function keepForOffline(): Promise<void> {
  if (__DEV__ || !("serviceWorker" in navigator)) return;
  // A failed registration is tried again at the next start. Persistence keeps unsent edits from eviction.
  await Promise.allSettled([navigator.serviceWorker.register("/sw.js"), navigator.storage.persist()]);
}

/** Fetches the rest and the chart, so that they open at once and still open when the signal goes. */
export function preloadOtherScreens(): void {
  preloading ??= setTimeout(async () => {
    // A screen that fails to arrive now is asked for again when it is opened.
    const downloads = await Promise.allSettled([
      ...routes.keys().map((file) => routes(file)),
      import("@/features/charts/Bars"),
    ]);
    useHasEveryScreen.setState(downloads.every(({ status }) => status === "fulfilled"));
    await keepForOffline();
  }, FIRST_SCREEN_MS);
}
