export type Mutex = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createMutex(): Mutex {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}

/**
 * Returns a function that resolves once a run of `task` that started after the call has ended.
 * Runs never overlap, and all calls made during one run share the next.
 */
export function coalesceTask(task: () => Promise<void>): () => Promise<void> {
  const runExclusive = createMutex();
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= runExclusive(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}

export interface Timer {
  /** Replaces the scheduled call, if any. */
  schedule(delayMs: number): void;
  cancel(): void;
}

export function createTimer(callback: () => void): Timer {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule(delayMs) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(callback, delayMs);
    },
    cancel: () => clearTimeout(timeoutId),
  };
}

/** Settles as `promise`, or as `onTimeout` after `timeoutMs`. */
export function raceTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  onTimeout: () => Result,
): Promise<Result> {
  let timeoutId: ReturnType<typeof setTimeout>;
  const timeout = new Promise((resolve) => {
    timeoutId = setTimeout(resolve, timeoutMs);
  });
  return Promise.race([promise, timeout.then(onTimeout)]).finally(() => clearTimeout(timeoutId));
}
