import type * as NativeFs from '@dr.pogodin/react-native-fs';
import { throwIfAborted } from '../domain/async';
import type { Downloader } from '../services/Downloader';

const PROGRESS_INTERVAL_MS = 100;
/** Longer than the library's defaults, so that the caller's signal is what ends a slow download. */
const NATIVE_TIMEOUT_MS = 60_000;

export function createDownloader(nativeFs: typeof NativeFs): Downloader {
  return {
    async downloadFile(url, path, { signal, onProgress }) {
      throwIfAborted(signal);
      const { statusCode } = await new Promise<NativeFs.DownloadResultT>((resolve, reject) => {
        const { jobId, promise } = nativeFs.downloadFile({
          fromUrl: url,
          toFile: path,
          cacheable: false,
          connectionTimeout: NATIVE_TIMEOUT_MS,
          readTimeout: NATIVE_TIMEOUT_MS,
          progressInterval: PROGRESS_INTERVAL_MS,
          progress: ({ bytesWritten }) => onProgress(bytesWritten),
          // On iOS, `promise` never settles after a failure from which the download could resume.
          resumable: () => reject(new Error(`The download of ${url} was interrupted`)),
        });
        signal.addEventListener('abort', () => nativeFs.stopDownload(jobId));
        promise.then(resolve, reject);
      });
      return statusCode === 200 ? nativeFs.hash(path, 'sha256') : null;
    },
  };
}
