import { useSyncExternalStore } from "react";

const MINUTE_MS = 60_000;

function everyMinute(tick: () => void): () => void {
  const timer = setInterval(tick, MINUTE_MS);
  return () => clearInterval(timer);
}

const thisMinute = (): number => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

/** The time to the minute, so that a fixture stops being upcoming while it is on screen. */
export function useNow(): number {
  return useSyncExternalStore(everyMinute, thisMinute);
}
