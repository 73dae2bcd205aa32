import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { listFiles } from '../../test/fakes/nodeFileSystem';
import { createPickedFile, importTestPhoto, openTestServices, readLiveQuery } from '../../test/fakes/testServices';
import { createSolidPng } from '../../test/support/images';
import { observeProjects } from '../storage/projectRepository';
import { importFiles } from './importFiles';
import { importMedia } from './importMedia';

const PHOTO_PATH = 'test/fixtures/portrait_astronaut.jpg';

async function createTruncatedFile(format) {
  const bytes = await sharp(PHOTO_PATH).toFormat(format).toBuffer();
  return bytes.subarray(0, bytes.length / 2);
}

/** Rewrites the size in the IHDR chunk of a small PNG. */
async function createOversizedPng() {
  const bytes = await createSolidPng([0, 0, 0]);
  bytes.writeUInt32BE(20000, 16);
  bytes.writeUInt32BE(12501, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

async function listImportedData(services) {
  const { cacheDirectory, documentsDirectory } = services.fileSystem;
  return [
    ...(await readLiveQuery(observeProjects(services, 10))),
    ...(await listFiles(cacheDirectory)),
    ...(await listFiles(`${documentsDirectory}/originals`)),
  ];
}

test('a photo with the wrong extension opens by its content', async () => {
  expect(await importTestPhoto(await openTestServices(), 'photo.txt')).toMatchObject({
    name: 'photo',
    width: 6,
    height: 4,
  });
});

test.each([
  ['an empty file', async () => '', 'fileEmpty'],
  ['a text file', async () => 'not an image', 'fileUnsupported'],
  ['a truncated JPEG', () => createTruncatedFile('jpeg'), 'fileTruncated'],
  ['a truncated PNG', () => createTruncatedFile('png'), 'fileTruncated'],
  ['a truncated WebP', () => createTruncatedFile('webp'), 'fileTruncated'],
  ['an image above 250 megapixels', createOversizedPng, 'imageTooLarge'],
])('%s is refused and leaves nothing behind', async (_description, createContent, expectedCode) => {
  const services = await openTestServices();
  await expect(importMedia(services, createPickedFile('photo.jpg', await createContent()))).rejects.toThrow(
    expectedCode,
  );
  expect(await listImportedData(services)).toEqual([]);
});

test('a failed database write leaves nothing behind', async () => {
  const services = await openTestServices();
  jest.spyOn(services.database.adapter, 'batch').mockRejectedValue(new Error('disk full'));
  await expect(importTestPhoto(services)).rejects.toThrow('disk full');
  expect(await listImportedData(services)).toEqual([]);
});

test('one bad file does not stop the others', async () => {
  const services = await openTestServices();
  const files = [createPickedFile('empty.jpg', ''), createPickedFile('good.png', await createSolidPng([1, 2, 3]))];
  expect(await importFiles(files, (file) => importMedia(services, file))).toMatchObject({
    items: [{ name: 'good' }],
    failures: [{ fileName: 'empty.jpg' }],
  });
});

test('the camera and the copyright are read from EXIF', async () => {
  const bytes = await sharp(PHOTO_PATH)
    .withExif({ IFD0: { Model: 'X100', Copyright: 'NASA' } })
    .toBuffer();
  const project = await importMedia(await openTestServices(), createPickedFile('photo.jpg', bytes));
  expect(project.metadata).toEqual({ cameraModel: 'X100', copyright: 'NASA' });
});
