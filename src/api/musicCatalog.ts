import { musicSearchEndpoint } from '@color-grading/contract';
import { getErrorMessage, UserError } from '../domain/userError';
import type { Downloader } from '../services/Downloader';
import type { MusicCatalog } from '../services/MusicCatalog';
import { fetchEndpoint } from './fetchEndpoint';

export function createMusicCatalog(serverUrl: string, downloader: Downloader): MusicCatalog {
  return {
    searchTracks: (query, signal) =>
      fetchEndpoint({ serverUrl, token: undefined }, musicSearchEndpoint, query, { signal }),
    getTrackFile: ({ previewUrl }, signal) => ({
      name: previewUrl.slice(previewUrl.lastIndexOf('/') + 1),
      async copyTo(path) {
        const hash = await downloader
          .downloadFile(serverUrl + previewUrl, path, { signal, onProgress: () => undefined })
          .catch((error: unknown) => {
            throw new UserError('serverUnavailable', { cause: getErrorMessage(error) });
          });
        if (hash === null) throw new UserError('serverUnavailable', { cause: `The server refused ${previewUrl}` });
      },
    }),
  };
}
