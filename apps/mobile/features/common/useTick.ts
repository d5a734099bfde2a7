import { useOpenTeam } from "@ysr/client";
import { useSyncExternalStore } from "react";
import { metronome } from "./metronome";

const LOOK_EVERY_MS = 200;

const watch = metronome(LOOK_EVERY_MS);

/** A value that follows the server's time. Only the caller is drawn again, and only when the value changes. */
export function useTick<Value extends number | boolean | string>(valueAt: (now: number) => Value): Value {
  const { recorder } = useOpenTeam();
  return useSyncExternalStore(watch, () => valueAt(recorder.now()));
}
