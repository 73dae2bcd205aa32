/** Resolves after pending input events and timers have run. Long loops await it between chunks. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function waitForDuration(durationMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const finishWaiting = () => {
      clearTimeout(timeout);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    };
    const timeout = setTimeout(finishWaiting, signal.aborted ? 0 : Math.max(0, Math.ceil(durationMs)));
    signal.addEventListener('abort', finishWaiting);
  });
}

export function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) resolve();
    else signal.addEventListener('abort', () => resolve());
  });
}

export class AbortError extends Error {
  constructor() {
    super('The operation was aborted');
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new AbortError();
}

/** Cancellation and progress, from 0 to 1, of long work. */
export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: number) => void;
}

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The operation exceeded its timeout of ${timeoutMs} ms`);
  }
}

/** Runs `task` until `timeoutMs` passes or `signal` aborts, which reject with a `TimeoutError` or an `AbortError`. */
export function runWithTimeout<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    throwIfAborted(signal);
    const controller = new AbortController();
    const stopTask = (error: Error) => {
      reject(error);
      controller.abort();
    };
    const handleAbort = () => stopTask(new AbortError());
    const timer = setTimeout(() => stopTask(new TimeoutError(timeoutMs)), timeoutMs);
    signal?.addEventListener('abort', handleAbort);
    task(controller.signal)
      .finally(() => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', handleAbort);
      })
      .then(resolve, reject);
  });
}
