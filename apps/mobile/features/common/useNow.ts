import { usePause } from "@ysr/client";
import { useCallback, useSyncExternalStore } from "react";

const MINUTE_MS = 60_000;

const thisMinute = (): number => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The time to the minute, so that a fixture stops being upcoming while it is on screen. A covered screen waits. */
export function useNow(): number {
  const pause = usePause();
  const everyMinute = useCallback(
    (redraw: () => void) => {
      const timer = setInterval(() => pause.whenShown(redraw), MINUTE_MS);
      return () => clearInterval(timer);
    },
    [pause],
  );
  return useSyncExternalStore(everyMinute, thisMinute);
}
