import { createPickedFile, importTestPhoto, openTestServices } from '../../test/fakes/testServices';
import { PREMIUM_LOOK } from '../../test/support/looks';
import { NEUTRAL_EDIT_STACK } from '../domain/editStack/editStack';
import { createHistory, recordStep, undoStep } from '../domain/history';
import { saveEditHistory } from '../storage/projectRepository';
import { AssetStore } from './assets/AssetStore';
import { importCatalogTrack } from './audio/catalogTracks';
import { clearCache, getCacheByteCount } from './cache';
import { getProjectThumbnail } from './projectThumbnail';

const DOWNLOAD_BYTE_COUNT = 1000;
const HISTORY_WITH_LOOK = recordStep(createHistory(NEUTRAL_EDIT_STACK), { lookId: PREMIUM_LOOK.id });

async function openServicesWithDownload() {
  const services = await openTestServices();
  const fetchAsset = (_asset, path) => services.fileSystem.writeBytes(path, new ArrayBuffer(DOWNLOAD_BYTE_COUNT));
  const assetStore = new AssetStore(services.fileSystem, fetchAsset, () => [PREMIUM_LOOK]);
  await assetStore.ensureAvailable(PREMIUM_LOOK.id);
  return { ...services, assetStore };
}

test('the cache consists of thumbnails and unused downloads', async () => {
  const services = await openServicesWithDownload();
  const thumbnailPath = await getProjectThumbnail(services, await importTestPhoto(services));
  expect(await getCacheByteCount(services)).toBe(
    DOWNLOAD_BYTE_COUNT + (await services.fileSystem.getFileByteCount(thumbnailPath)),
  );
  await clearCache(services);
  expect(await getCacheByteCount(services)).toBe(0);
});

test.each([
  ['uses', HISTORY_WITH_LOOK],
  ['can redo', undoStep(HISTORY_WITH_LOOK)],
])('clearing the cache keeps a download that a project %s', async (_description, history) => {
  const services = await openServicesWithDownload();
  await saveEditHistory(services, (await importTestPhoto(services)).id, history);
  await clearCache(services);
  expect(await services.fileSystem.hasPath(services.assetStore.listDownloads()[0].path)).toBe(true);
});

test('a downloaded catalog track counts as cache until it is cleared', async () => {
  const getTrackFile = () => createPickedFile('track.m4a', Buffer.alloc(DOWNLOAD_BYTE_COUNT));
  const services = await openTestServices({ musicCatalog: { getTrackFile } });
  await importCatalogTrack(services, { id: 'trk_481' }, new AbortController().signal);
  expect(await getCacheByteCount(services)).toBe(DOWNLOAD_BYTE_COUNT);
  await clearCache(services);
  expect(await getCacheByteCount(services)).toBe(0);
});
