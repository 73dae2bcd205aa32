import { runWhileAwake } from './runWhileAwake';

test('the screen stays on until the last of two overlapping tasks ends', async () => {
  const screenLock = { setKeepAwake: jest.fn() };
  await runWhileAwake(screenLock, () => runWhileAwake(screenLock, async () => {}));
  expect(screenLock.setKeepAwake.mock.calls.flat()).toEqual([true, true, true, false]);
});
