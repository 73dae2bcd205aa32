import { createDownloader } from './downloader';

function startDownload(signal) {
  const nativeFs = {
    downloadFile: jest.fn(() => ({ jobId: 7, promise: new Promise(() => undefined) })),
    stopDownload: jest.fn(),
  };
  const result = createDownloader(nativeFs).downloadFile('https://server.invalid/a', '/cache/a', { signal });
  return { nativeFs, result };
}

test('a connection loss that iOS reports as resumable rejects the download', async () => {
  const { nativeFs, result } = startDownload(new AbortController().signal);
  nativeFs.downloadFile.mock.calls[0][0].resumable();
  await expect(result).rejects.toThrow('interrupted');
});

test('an aborted signal starts no download', async () => {
  const { nativeFs, result } = startDownload(AbortSignal.abort());
  await expect(result).rejects.toThrow('aborted');
  expect(nativeFs.downloadFile).not.toHaveBeenCalled();
});
