import type { FileSystem } from '../services/FileSystem';
import { getProjectCacheRoot } from '../storage/files';
import { getUsedAssetIds } from '../storage/libraryInventory';
import type { AppServices } from './AppServices';
import { getTrackCacheDirectory } from './audio/catalogTracks';

async function getDirectoryByteCount(fileSystem: FileSystem, directory: string): Promise<number> {
  if (!(await fileSystem.hasPath(directory))) return 0;
  let byteCount = 0;
  for (const entry of await fileSystem.listEntries(directory)) {
    byteCount += entry.isDirectory
      ? await getDirectoryByteCount(fileSystem, `${directory}/${entry.name}`)
      : entry.byteCount;
  }
  return byteCount;
}

async function listUnusedDownloads(services: AppServices) {
  const usedAssetIds = await getUsedAssetIds(services);
  return services.assetStore.listDownloads().filter(({ assetId }) => !usedAssetIds.has(assetId));
}

/** Returns the size of what `clearCache` deletes. */
export async function getCacheByteCount(services: AppServices): Promise<number> {
  const { fileSystem } = services;
  let byteCount = await getDirectoryByteCount(fileSystem, getProjectCacheRoot(fileSystem));
  byteCount += await getDirectoryByteCount(fileSystem, getTrackCacheDirectory(fileSystem));
  for (const { path } of await listUnusedDownloads(services)) byteCount += await fileSystem.getFileByteCount(path);
  return byteCount;
}

/** Deletes thumbnails and proxies, which are rebuilt on demand, previewed music, and the downloads that no project uses. */
export async function clearCache(services: AppServices): Promise<void> {
  const { assetStore, fileSystem, renderQueue } = services;
  // Queued, so that it cannot remove a directory into which a render is publishing its file.
  await renderQueue.runTask('interactive', () => fileSystem.deletePath(getProjectCacheRoot(fileSystem)));
  await fileSystem.deletePath(getTrackCacheDirectory(fileSystem));
  for (const { assetId } of await listUnusedDownloads(services)) await assetStore.deleteDownload(assetId);
}
