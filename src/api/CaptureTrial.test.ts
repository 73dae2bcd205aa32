import { createMemorySecretStore } from '../../test/fakes/memorySecretStore';
import { ObservableValue } from '../domain/ObservableValue';
import { CaptureTrial, getRemainingCaptureCount } from './CaptureTrial';

beforeEach(() => jest.useFakeTimers({ now: new Date(2026, 2, 15) }));
afterEach(() => jest.useRealTimers());

const createCounter = (capturesMonth, cameraCapturesThisMonth) => ({ capturesMonth, cameraCapturesThisMonth });

test.each([
  ['2026-03', 'free', 0],
  ['2026-02', 'free', 20],
  ['2026-03', 'pro', Infinity],
])('20 captures in %s leave a %s user %d in 2026-03', (month, tier, expectedCount) => {
  expect(getRemainingCaptureCount(createCounter(month, 20), tier)).toBe(expectedCount);
});

test('the count survives a restart without a server', async () => {
  const secretStore = createMemorySecretStore();
  await new CaptureTrial({}, secretStore).countCapture();
  const restarted = new CaptureTrial({}, secretStore);
  await restarted.loadCounter();
  expect(restarted.counter.getValue()).toEqual(createCounter('2026-03', 1));
});

test('synchronizing sends the local count and adopts a higher one', async () => {
  const api = { session: new ObservableValue({}), sendRequest: jest.fn(async () => createCounter('2026-03', 12)) };
  const trial = new CaptureTrial(api, createMemorySecretStore());
  await trial.countCapture();
  await trial.syncCounter();
  expect(api.sendRequest).toHaveBeenCalledWith(expect.anything(), createCounter('2026-03', 1));
  expect(trial.counter.getValue()).toEqual(createCounter('2026-03', 12));
});
