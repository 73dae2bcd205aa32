import { setImmediate } from 'node:timers/promises';
import { AppState } from 'react-native';
import { restrictToForeground } from './restrictToForeground';

function createRuntime(initialState) {
  AppState.addEventListener.mockClear();
  AppState.currentState = initialState;
  return restrictToForeground({ runWorklet: async (worklet, ...args) => worklet(...args) });
}

function setAppState(state) {
  AppState.currentState = state;
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
}

test('a worklet runs with its arguments while the app is active', async () => {
  expect(await createRuntime('active').runWorklet(Math.max, 2, 3)).toBe(3);
});

test.each(['inactive', 'background'])('no worklet starts in the %s state', async (state) => {
  const worklet = jest.fn();
  void createRuntime(state).runWorklet(worklet);
  await setImmediate();
  expect(worklet).not.toHaveBeenCalled();
});

test('a pending worklet runs once the app is active', async () => {
  const result = createRuntime('inactive').runWorklet(() => 'pixels');
  setAppState('background');
  setAppState('active');
  expect(await result).toBe('pixels');
});

test('a running worklet resolves if the app only becomes inactive', async () => {
  const result = createRuntime('active').runWorklet(() => 'pixels');
  setAppState('inactive');
  expect(await result).toBe('pixels');
});

test('a running worklet rejects if the app enters the background', async () => {
  const result = createRuntime('active').runWorklet(() => 'pixels');
  setAppState('background');
  await expect(result).rejects.toThrow('entered the background');
});
