import { throwIfAborted } from '../domain/async';

/** From the most to the least urgent. */
const PRIORITIES = ['interactive', 'export', 'thumbnail', 'background'] as const;

export type Priority = (typeof PRIORITIES)[number];

interface PendingTask {
  priority: Priority;
  start: () => void;
}

/** Runs offscreen work one task at a time, which bounds its memory: by priority, and then in order of arrival. */
export class RenderQueue {
  private readonly pendingTasks: PendingTask[] = [];
  private isBusy = false;

  /** Resolves with the result of `task`, which must not wait for another task. `signal` skips it if it has not started. */
  async runTask<Result>(priority: Priority, task: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    if (this.isBusy) await new Promise<void>((start) => this.pendingTasks.push({ priority, start }));
    this.isBusy = true;
    try {
      throwIfAborted(signal);
      return await task();
    } finally {
      this.startNextTask();
    }
  }

  private startNextTask(): void {
    for (const priority of PRIORITIES) {
      const index = this.pendingTasks.findIndex((task) => task.priority === priority);
      if (index >= 0) {
        this.pendingTasks.splice(index, 1)[0].start();
        return;
      }
    }
    this.isBusy = false;
  }
}
