import { createHash } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { downloadMissingModels } from '../../dev/models/downloadModels';

const MODEL = {
  fileName: 'model.bin',
  url: 'data:,weights',
  sha256: createHash('sha256').update('weights').digest('hex'),
};
let modelsDirectory;

beforeEach(async () => void (modelsDirectory = await mkdtemp(`${tmpdir()}/models-`)));
afterEach(() => rm(modelsDirectory, { recursive: true }));

test('a missing model is downloaded', async () => {
  await downloadMissingModels([MODEL], modelsDirectory);
  expect(await readFile(`${modelsDirectory}/model.bin`, 'utf8')).toBe('weights');
});

test('a model that is present is not downloaded', async () => {
  await writeFile(`${modelsDirectory}/model.bin`, 'local');
  await downloadMissingModels([MODEL], modelsDirectory);
  expect(await readFile(`${modelsDirectory}/model.bin`, 'utf8')).toBe('local');
});

test('a download with another hash is named and not kept', async () => {
  await expect(downloadMissingModels([{ ...MODEL, url: 'data:,other' }], modelsDirectory)).rejects.toThrow(
    /model\.bin.*SHA-256/,
  );
  expect(await readdir(modelsDirectory)).toEqual([]);
});
