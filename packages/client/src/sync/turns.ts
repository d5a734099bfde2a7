export type RunInOrder = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks in the order given, each after the one before has ended. */
export function oneAtATime(): RunInOrder {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}

/** Every call is answered by a run that starts after it; calls that wait together share one run. */
export function sharedRuns(task: () => Promise<void>): () => Promise<void> {
  const inOrder = oneAtATime();
  let waiting: Promise<void> | undefined;
  return () =>
    (waiting ??= inOrder(() => {
      waiting = undefined;
      return task();
    }));
}

/** Doubles from a second up to half a minute, spread so that a whole club does not come back at once. */
export function backoffMs(failures: number): number {
  return Math.min(30_000, 1000 * 2 ** (failures - 1)) * (0.75 + Math.random() / 4);
}
