import type { ScreenLock } from '../services/ScreenLock';

let runningTaskCount = 0;

/** Keeps the screen on until every such `task` has ended, because a locked phone suspends the app and its codecs. */
export async function runWhileAwake<Result>(screenLock: ScreenLock, task: () => Promise<Result>): Promise<Result> {
  runningTaskCount++;
  screenLock.setKeepAwake(true);
  try {
    return await task();
  } finally {
    runningTaskCount--;
    screenLock.setKeepAwake(runningTaskCount > 0);
  }
}
