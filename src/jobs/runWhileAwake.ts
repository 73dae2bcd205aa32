import type { ScreenLock } from '../services/ScreenLock';

/** Keeps the screen on during `task`, because a locked phone suspends the app and its hardware codecs. */
export async function runWhileAwake<Result>(screenLock: ScreenLock, task: () => Promise<Result>): Promise<Result> {
  screenLock.setKeepAwake(true);
  try {
    return await task();
  } finally {
    screenLock.setKeepAwake(false);
  }
}
