export type RunExclusive = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createMutex(): RunExclusive {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/**
 * Returns a function that runs `task` one at a time. Calls during a run share one trailing run,
 * so each call resolves after a run that started after it.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  const runExclusive = createMutex();
  let nextRun: Promise<void> | undefined;
  return () => {
    nextRun ??= runExclusive(() => {
      nextRun = undefined;
      return task();
    });
    return nextRun;
  };
}
