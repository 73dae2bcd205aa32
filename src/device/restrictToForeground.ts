import { AppState } from 'react-native';
import type { BackgroundRuntime } from '../services/Services';

/**
 * iOS aborts the GPU commands of a background app, which would leave blank tiles in an export or a thumbnail. The result
 * therefore starts no worklet from the `inactive` state, which precedes `background`, until the app is active again.
 * It rejects a worklet that was still running when the app entered the background.
 */
export function restrictToForeground(runtime: BackgroundRuntime): BackgroundRuntime {
  const pendingStarts: (() => void)[] = [];
  let backgroundEntryCount = 0;

  AppState.addEventListener('change', (state) => {
    if (state === 'background') backgroundEntryCount++;
    if (state === 'active') pendingStarts.splice(0).forEach((start) => start());
  });

  return {
    async runWorklet(worklet, ...args) {
      const isPaused = AppState.currentState === 'inactive' || AppState.currentState === 'background';
      if (isPaused) await new Promise<void>((start) => pendingStarts.push(start));
      const initialEntryCount = backgroundEntryCount;
      const result = await runtime.runWorklet(worklet, ...args);
      if (backgroundEntryCount !== initialEntryCount) throw new Error('The app entered the background while rendering');
      return result;
    },
  };
}
