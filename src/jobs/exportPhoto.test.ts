import { rename, rm } from 'node:fs/promises';
import { listFiles } from '../../test/fakes/nodeFileSystem';
import {
  createStorageRoot,
  importInvertingLut,
  importTestPhoto,
  openTestServices,
} from '../../test/fakes/testServices';
import { getPixel, readImage } from '../../test/support/images';
import { parseEditStack } from '../domain/editStack/editStack';
import { createHistory } from '../domain/history';
import { getUserLookId } from '../domain/look';
import { getStoredProject, saveEditHistory } from '../storage/projectRepository';
import { deleteUserLut } from '../storage/userLutRepository';
import { createPhotoExportTask } from './exportPhoto';

const INVERTED_COLOR = [55, 155, 205];
const settings = { format: 'png', maxEdge: Infinity, quality: 100, includesLocation: false };

async function createInvertedProject(services) {
  const project = await importTestPhoto(services);
  const userLut = await importInvertingLut(services);
  await saveEditHistory(services, project.id, createHistory(parseEditStack({ lookId: getUserLookId(userLut.id) })));
  return { project, userLut };
}

async function exportFirstPixel(services, projectId, options = {}) {
  const { project, history } = await getStoredProject(services, projectId);
  const file = await createPhotoExportTask(services, {
    project,
    editStack: history.present,
    settings,
    tier: 'pro',
  }).renderFile(options);
  return getPixel(await readImage(file.path), 0, 0);
}

test('a project renders the same after its LUT is deleted', async () => {
  const services = await openTestServices();
  const { project, userLut } = await createInvertedProject(services);
  await deleteUserLut(services, userLut.id);
  expect(await exportFirstPixel(services, project.id)).toEqual(INVERTED_COLOR);
});

test('a project renders the same after the storage root moves and the cache is cleared', async () => {
  const rootDirectory = createStorageRoot();
  const { project } = await createInvertedProject(await openTestServices({}, rootDirectory));
  await rm(`${rootDirectory}/cache`, { recursive: true });
  await rename(rootDirectory, `${rootDirectory}-moved`);
  expect(await exportFirstPixel(await openTestServices({}, `${rootDirectory}-moved`), project.id)).toEqual(
    INVERTED_COLOR,
  );
});

test('a cancelled export leaves no file', async () => {
  const services = await openTestServices();
  const project = await importTestPhoto(services);
  const controller = new AbortController();
  await expect(
    exportFirstPixel(services, project.id, { signal: controller.signal, onProgress: () => controller.abort() }),
  ).rejects.toThrow('aborted');
  expect(await listFiles(services.fileSystem.cacheDirectory)).toEqual([]);
});
