import { readFileSync } from 'node:fs';
import { strFromU8, strToU8, zipSync } from 'fflate';
import { createCubeText } from '../../test/support/cubeText';
import { listZipEntries, readZipEntry } from './zipArchive';

const TEXT = createCubeText(17);

async function readFirstEntry({ buffer }, changes = {}) {
  const [entry] = listZipEntries(buffer, 1);
  return strFromU8(new Uint8Array(await readZipEntry(buffer, { ...entry, ...changes })));
}

test.each([0, 6])('an entry of compression level %d expands to its content', async (level) => {
  expect(await readFirstEntry(zipSync({ 'a.cube': strToU8(TEXT) }, { level }))).toBe(TEXT);
});

test.each(['zip64', 'streamed'])('the %s archive of another writer expands to its content', async (kind) => {
  const archive = new Uint8Array(readFileSync(`test/fixtures/zip/${kind}.zip`));
  expect(await readFirstEntry(archive)).toBe(readFileSync('test/fixtures/warm.cube', 'utf8'));
});

test('a name is decoded as UTF-8', () => {
  expect(listZipEntries(zipSync({ '夕焼け.cube': strToU8('') }).buffer, 1)).toMatchObject([{ name: '夕焼け.cube' }]);
});

test('an entry that exceeds its declared size is refused', async () => {
  await expect(readFirstEntry(zipSync({ 'a.cube': strToU8(TEXT) }), { byteCount: 10 })).rejects.toThrow(
    'declared size',
  );
});
