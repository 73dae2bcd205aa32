import { useState } from 'react';

export interface Action {
  isPending: boolean;
  /** Why the last task failed, or undefined. */
  error: unknown;
  /** Starts `task`, unless another one is pending. */
  runTask: (task: () => Promise<unknown>) => void;
}

/** Tracks the work that a button starts. */
export function useAction(): Action {
  const [state, setState] = useState<{ isPending: boolean; error?: unknown }>({ isPending: false });

  function runTask(task: () => Promise<unknown>): void {
    if (state.isPending) return;
    setState({ isPending: true });
    task().then(
      () => setState({ isPending: false }),
      (error: unknown) => setState({ isPending: false, error }),
    );
  }

  return { isPending: state.isPending, error: state.error, runTask };
}
