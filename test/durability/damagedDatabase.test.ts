import { readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { openAppServices } from '../../src/jobs/AppServices';
import { createTestServices } from '../fakes/testServices';
import { copyStorageRoot, hashFiles } from './library';

const PAGE_BYTE_COUNT = 4096;
const USER_VERSION_RANGE = [60, 64];

function fillBytes(path, value, [start, end]) {
  writeFileSync(path, readFileSync(path).fill(value, start, end));
}

test.each([
  ['of a newer release', (path) => fillBytes(path, 1, USER_VERSION_RANGE), 'databaseTooNew'],
  ['without a version', (path) => fillBytes(path, 0, USER_VERSION_RANGE), 'databaseDamaged'],
  ['with a damaged header', (path) => fillBytes(path, 0, [0, 16]), 'databaseDamaged'],
  ['with damaged pages', (path) => fillBytes(path, 0xff, [PAGE_BYTE_COUNT]), 'malformed'],
  ['that is truncated', (path) => truncateSync(path, 3 * PAGE_BYTE_COUNT), 'databaseDamaged'],
  ['that is empty', (path) => truncateSync(path, 0), 'databaseDamaged'],
  ['that is missing', (path) => rmSync(path), 'databaseDamaged'],
])('a database %s is refused, and no file changes', async (_description, damageFile, expectedMessage) => {
  const rootDirectory = copyStorageRoot('test/fixtures/libraries/schema1-stack1/storage');
  const services = createTestServices({}, rootDirectory);
  damageFile(services.databaseDriver.filePaths[0]);
  const expectedHashes = await hashFiles(services.fileSystem, rootDirectory);
  await expect(openAppServices(services)).rejects.toMatchObject({ message: expect.stringContaining(expectedMessage) });
  expect(await hashFiles(services.fileSystem, rootDirectory)).toEqual(expectedHashes);
});
