/** Resolves after pending input events and timers have run. Long loops await it between chunks. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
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
