import type { Downloader } from '../../src/services/Downloader';
import type { FileSystem } from '../../src/services/FileSystem';

export function createFetchDownloader(fileSystem: FileSystem): Downloader {
  return {
    async downloadFile(url, path, { signal, onProgress }) {
      const response = await fetch(url, { signal, cache: 'no-store' });
      if (response.status !== 200) return null;
      const bytes = await response.arrayBuffer();
      onProgress(bytes.byteLength);
      await fileSystem.writeBytes(path, bytes);
      const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
      return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
  };
}
