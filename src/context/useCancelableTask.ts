import { useEffect, useRef, useState } from 'react';
import { AbortError, type TaskOptions } from '../domain/async';

export interface CancelableTask {
  /** From 0 to 1 while a task runs, and otherwise null. */
  progress: number | null;
  /** Resolves with the result of `task`, or with undefined if it was canceled. */
  runTask: <Result>(task: (options: TaskOptions) => Promise<Result>) => Promise<Result | undefined>;
  cancelTask: () => void;
}

/** Tracks long work that reports progress. Unmounting cancels it. */
export function useCancelableTask(): CancelableTask {
  const [progress, setProgress] = useState<number | null>(null);
  const latestController = useRef<AbortController>(null);
  useEffect(() => () => latestController.current?.abort(), []);

  function cancelTask(): void {
    latestController.current?.abort();
    setProgress(null);
  }

  async function runTask<Result>(task: (options: TaskOptions) => Promise<Result>): Promise<Result | undefined> {
    cancelTask();
    latestController.current = new AbortController();
    const { signal } = latestController.current;
    function reportProgress(value: number | null): void {
      if (!signal.aborted) setProgress(value);
    }
    reportProgress(0);
    try {
      return await task({ signal, onProgress: reportProgress });
    } catch (error) {
      if (error instanceof AbortError) return undefined;
      throw error;
    } finally {
      reportProgress(null);
    }
  }

  return { progress, runTask, cancelTask };
}
