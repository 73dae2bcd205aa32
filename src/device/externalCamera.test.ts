import { listFiles } from '../../test/fakes/nodeFileSystem';
import { createPickedFile, openTestServices, readLiveQuery } from '../../test/fakes/testServices';
import { createFakeUsbCamera } from '../../test/fakes/usbCamera';
import { createCameraJpeg, createDng } from '../../test/support/syntheticRaw';
import { importFiles } from '../jobs/importFiles';
import { importMedia } from '../jobs/importMedia';
import { deleteProjects } from '../storage/projectRepository';
import { createCameraBrowser, createSystemCameraPicker } from './externalCamera';

const CARD = {
  'A.DNG': createDng({ getGray: () => 0.1 }),
  'B.DNG': createDng({ getGray: () => 0.2 }),
  'C.DNG': createDng({ getGray: () => 0.3 }),
};

let services;
beforeEach(async () => {
  services = await openTestServices();
});

async function importCard(card, interruptedName?) {
  const browser = createCameraBrowser(createFakeUsbCamera(card, interruptedName), services.fileSystem);
  const { files } = await readLiveQuery(browser.observeCamera);
  return importFiles(files, (file) => importMedia(services, file));
}

test('unplugging keeps the finished files and reports the others', async () => {
  expect(await importCard(CARD, 'B.DNG')).toMatchObject({
    items: [{ name: 'A' }],
    failures: ['B.DNG', 'C.DNG'].map((fileName) => ({ fileName, error: { code: 'cameraTransferFailed' } })),
  });
});

test('unplugging leaves no partial file', async () => {
  await importCard(CARD, 'B.DNG');
  expect(await listFiles(`${services.fileSystem.documentsDirectory}/originals`)).toHaveLength(1);
  expect(await listFiles(services.fileSystem.cacheDirectory)).toEqual([]);
});

test('an import after reconnecting skips the finished files', async () => {
  await importCard(CARD, 'B.DNG');
  expect(await importCard(CARD)).toMatchObject({ items: [{ name: 'B' }, { name: 'C' }], duplicateCount: 1 });
});

test('both files of an imported pair are duplicates', async () => {
  const card = { 'A.DNG': createDng(), 'A.JPG': await createCameraJpeg() };
  await importCard(card);
  expect((await importCard(card)).duplicateCount).toBe(2);
});

test('a new photo with a reused name and the same size is imported', async () => {
  await importCard({ 'A.DNG': CARD['A.DNG'] });
  expect((await importCard({ 'A.DNG': CARD['B.DNG'] })).items).toHaveLength(1);
});

test('a file whose project was deleted is imported again', async () => {
  const { items } = await importCard(CARD);
  await deleteProjects(services, [items[0].id]);
  expect((await importCard(CARD)).items).toMatchObject([{ name: 'A' }]);
});

test('a copy from the system picker that ends early is a failed transfer', async () => {
  const pickFiles = async () => [{ ...createPickedFile('A.DNG', Buffer.alloc(10)), byteCount: 20 }];
  const [file] = await createSystemCameraPicker({ pickFiles }, services.fileSystem).pickFiles();
  await expect(importMedia(services, file)).rejects.toMatchObject({ code: 'cameraTransferFailed' });
});
