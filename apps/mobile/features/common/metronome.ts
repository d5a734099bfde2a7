/** One timer for any number of watchers, running only while there is one. Returns the way to subscribe. */
export function metronome(everyMs: number): (look: () => void) => () => void {
  const watchers = new Set<() => void>();
  let timer: ReturnType<typeof setInterval> | undefined;
  return (look) => {
    if (watchers.size === 0) timer = setInterval(() => watchers.forEach((each) => each()), everyMs);
    watchers.add(look);
    return () => {
      watchers.delete(look);
      if (watchers.size === 0) clearInterval(timer);
    };
  };
}
