import { strToU8, zipSync } from 'fflate';
import { createPickedFile, openTestServices } from '../../test/fakes/testServices';
import { createCubeText } from '../../test/support/cubeText';
import { expandLutPacks } from './expandLutPacks';
import { importLut } from './importLut';

const cube = strToU8(createCubeText(2));
const createZip = (entries) => createPickedFile('Nordic.ZIP', zipSync(entries));

/** Returns "pack/name" for each imported LUT, and the error code for each failed file. */
async function importPacks(files) {
  const services = await openTestServices();
  const results = [];
  for (const file of await expandLutPacks(services.fileSystem, files)) {
    results.push(
      await importLut(services, file).then(
        ({ packName, name }) => `${packName}/${name}`,
        ({ code }) => code,
      ),
    );
  }
  return results;
}

test('a ZIP becomes one pack, without its hidden and other files', async () => {
  const zip = createZip({ 'luts/Fjord.cube': cube, 'Pine.CUBE': cube, '__MACOSX/._Pine.cube': cube, 'a.txt': cube });
  expect(await importPacks([zip])).toEqual(['Nordic/Fjord', 'Nordic/Pine']);
});

test('a ZIP from Windows PowerShell gives names without directories', async () => {
  expect(await importPacks([createZip({ 'luts\\Fjord.cube': cube })])).toEqual(['Nordic/Fjord']);
});

test('entries with the same file name are told apart by their directories', async () => {
  const zip = createZip({ 'Rec709/Fjord.cube': cube, 'S-Log3/Fjord.cube': cube });
  expect(await importPacks([zip])).toEqual(['Nordic/Fjord (Rec709)', 'Nordic/Fjord (S-Log3)']);
});

test('loose files become one pack under their common name', async () => {
  const files = ['Nordic_1.cube', 'Nordic_2.cube'].map((name) => createPickedFile(name, cube));
  expect(await importPacks(files)).toEqual(['Nordic/Nordic_1', 'Nordic/Nordic_2']);
});

test('a malformed entry fails alone', async () => {
  const [firstResult, secondResult] = await importPacks([createZip({ 'Bad.cube': strToU8('?'), 'Pine.cube': cube })]);
  expect(firstResult).toMatch(/^lut/);
  expect(secondResult).toBe('Nordic/Pine');
});

test('a ZIP of more than 1,000 entries is refused', async () => {
  const entries = Object.fromEntries(Array.from({ length: 1001 }, (_value, index) => [`${index}.cube`, cube]));
  expect(await importPacks([createZip(entries)])).toEqual(['packTooLarge']);
});

test('a ZIP that declares more than 512 MB is refused', async () => {
  const archive = Buffer.from(zipSync({ 'Pine.cube': cube }, { level: 0 }));
  // The expanded size is 24 bytes into a central directory header.
  archive.writeUInt32LE(2 ** 30, archive.indexOf('PK\x01\x02') + 24);
  expect(await importPacks([createPickedFile('a.zip', archive)])).toEqual(['packTooLarge']);
});

test('a truncated ZIP is reported as unreadable', async () => {
  expect(await importPacks([createPickedFile('a.zip', zipSync({ 'Pine.cube': cube }).slice(0, 60))])).toEqual([
    'fileUnreadable',
  ]);
});
