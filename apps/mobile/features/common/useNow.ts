import { usePause } from "@ysr/client";
import { useCallback, useSyncExternalStore } from "react";
import { metronome } from "./metronome";

const MINUTE_MS = 60_000;

const watch = metronome(MINUTE_MS);

const thisMinute = (): number => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The time to the minute, so that a fixture stops being upcoming while it is on screen. A covered screen waits. */
export function useNow(): number {
  const pause = usePause();
  const everyMinute = useCallback((redraw: () => void) => watch(() => pause.whenShown(redraw)), [pause]);
  return useSyncExternalStore(everyMinute, thisMinute);
}
