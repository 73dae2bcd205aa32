import { manifestEndpoint, type ManifestEntry } from '@color-grading/contract';
import { fetchEndpoint } from '../../api/fetchEndpoint';
import { runWithTimeout } from '../../domain/async';
import { getErrorMessage, hasErrorCode, UserError } from '../../domain/userError';
import type { Downloader } from '../../services/Downloader';
import type { FetchAsset } from './AssetStore';

const DOWNLOAD_TIMEOUT_MS = 20_000;

/** Returns a function that downloads an asset and checks it against the server's manifest. */
export function createAssetFetcher(serverUrl: string, downloader: Downloader): FetchAsset {
  let manifest: Promise<{ assets: ManifestEntry[] }> | undefined;

  /** Fetches the manifest again if the cached one lacks the asset, which the server may have gained since. */
  async function findManifestEntry(assetId: string): Promise<ManifestEntry | undefined> {
    const cachedEntry = manifest && (await manifest).assets.find(({ id }) => id === assetId);
    if (cachedEntry) return cachedEntry;
    manifest = fetchEndpoint({ serverUrl, token: undefined }, manifestEndpoint, {}, {});
    return (await manifest).assets.find(({ id }) => id === assetId);
  }

  return async ({ id, name }, path, onProgress) => {
    async function downloadVerifiedFile(signal: AbortSignal): Promise<void> {
      const entry = await findManifestEntry(id);
      if (!entry) throw new UserError('assetUnavailable', { name });
      const url = `${serverUrl}/${entry.path}?sha256=${entry.sha256}`;
      const reportByteCount = (byteCount: number) => {
        if (!signal.aborted) onProgress(Math.min(1, byteCount / entry.byteCount));
      };
      const sha256 = await downloader
        .downloadFile(url, path, { signal, onProgress: reportByteCount })
        .catch((error: unknown) => {
          throw new UserError('serverUnavailable', { cause: getErrorMessage(error) });
        });
      if (sha256 === null) throw new Error(`The server did not return ${entry.path}`);
      if (sha256 !== entry.sha256) throw new Error(`The SHA-256 of ${entry.path} differs from the manifest`);
    }

    try {
      await runWithTimeout(downloadVerifiedFile, DOWNLOAD_TIMEOUT_MS);
    } catch (error) {
      // The manifest may have failed to load, or be outdated.
      manifest = undefined;
      if (hasErrorCode(error, 'assetUnavailable')) throw error;
      const code = hasErrorCode(error, 'serverUnavailable') ? 'assetOffline' : 'assetFailed';
      throw new UserError(code, { name, cause: getErrorMessage(error) });
    }
  };
}
