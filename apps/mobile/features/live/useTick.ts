import { useOpenTeam } from "@ysr/client";
import { useSyncExternalStore } from "react";

const LOOK_EVERY_MS = 200;

const watchers = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function watch(look: () => void): () => void {
  if (watchers.size === 0) timer = setInterval(() => watchers.forEach((each) => each()), LOOK_EVERY_MS);
  watchers.add(look);
  return () => {
    watchers.delete(look);
    if (watchers.size === 0) clearInterval(timer);
  };
}

/** A value that follows the server's time. Only the caller is drawn again, and only when the value changes. */
export function useTick<Value extends number | boolean>(valueAt: (now: number) => Value): Value {
  const { recorder } = useOpenTeam();
  return useSyncExternalStore(watch, () => valueAt(recorder.now()));
}
