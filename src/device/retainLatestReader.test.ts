import { IDLE_TIMEOUT_MS, retainLatestReader } from './retainLatestReader';

jest.useFakeTimers();

async function createDecoderWithIdleReader() {
  const close = jest.fn();
  const openReader = jest.fn(async () => ({ close }));
  const decoder = retainLatestReader({ openReader });
  (await decoder.openReader('first.dng')).close();
  return { decoder, openReader, close };
}

test('opening the same file again reuses the reader', async () => {
  const { decoder, openReader } = await createDecoderWithIdleReader();
  await decoder.openReader('first.dng');
  expect(openReader).toHaveBeenCalledTimes(1);
});

test('the timeout does not close a reader that is in use again', async () => {
  const { decoder, close } = await createDecoderWithIdleReader();
  await decoder.openReader('first.dng');
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);
  expect(close).not.toHaveBeenCalled();
});

test('the timeout closes the idle reader', async () => {
  const { close } = await createDecoderWithIdleReader();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);
  expect(close).toHaveBeenCalledTimes(1);
});

test('opening another file closes the idle reader', async () => {
  const { decoder, close } = await createDecoderWithIdleReader();
  await decoder.openReader('second.dng');
  expect(close).toHaveBeenCalledTimes(1);
});
