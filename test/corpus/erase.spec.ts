import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { createMiganInpainter } from '../../server/src/erase/miganInpainter';
import { startTestServer } from '../../server/test/testServer';
import { createSolidPng, readImage } from '../support/images';
import { readBinaryMask } from '../support/masks';
import { getCorpusPath } from './corpus';

let inpainter;
let server;

test.beforeAll(async () => {
  inpainter = createMiganInpainter({
    MODELS_DIRECTORY: process.env.MODELS_DIRECTORY ?? 'models',
    ERASE_WORKER_COUNT: 1,
  });
  server = await startTestServer({ inpainter });
});
test.afterAll(() => server.stop());

/** Returns the mean difference in codes between the pixels `indexes` of `first` and those `shift` further in `second`. */
function getMeanDifference(first, second, indexes, shift = 0) {
  const offsets = indexes.flatMap((index) => [0, 1, 2].map((channel) => index * 3 + channel));
  return (
    offsets.reduce((sum, offset) => sum + Math.abs(first.data[offset] - second.data[offset + shift * 3]), 0) /
    offsets.length
  );
}

for (const objectName of ['car_redcar', 'car_suv', 'plaza_bike', 'plaza_tower']) {
  test(`MI-GAN replaces ${objectName} without a seam, and nothing else`, async () => {
    const imageFile = await readFile(getCorpusPath(`masks/erase/${objectName.split('_')[0]}.jpg`));
    const maskFile = await readFile(getCorpusPath(`masks/erase/${objectName}_mask.png`));
    const request = { imageBase64: imageFile.toString('base64'), maskBase64: maskFile.toString('base64') };
    const { body } = await server.postJson('/erase', request, (await server.signInAnonymously()).token);
    const outputPath = test.info().outputPath('erased.png');
    await sharp(imageFile)
      .composite([{ input: Buffer.from(body.patchBase64, 'base64') }])
      .toFile(outputPath);

    const [original, erased, mask] = [
      await readImage(imageFile),
      await readImage(outputPath),
      await readBinaryMask(maskFile),
    ];
    const findIndexes = (predicate) => [...mask.keys()].filter(predicate);
    const inside = findIndexes((index) => mask[index]);
    const outside = findIndexes((index) => !mask[index]);
    const outline = findIndexes((index) => (index + 1) % original.width > 0 && mask[index] !== mask[index + 1]);
    expect(getMeanDifference(original, erased, inside)).toBeGreaterThan(10);
    expect(getMeanDifference(erased, erased, outline, 1)).toBeLessThan(10);
    expect(getMeanDifference(original, erased, outside)).toBe(0);
  });
}

test('a mask that the worker refuses gives 422', async () => {
  const blackFile = await createSolidPng([0, 0, 0], 32, 32);
  const request = { imageBase64: blackFile.toString('base64'), maskBase64: blackFile.toString('base64') };
  const response = await server.postJson('/erase', request, (await server.signInAnonymously()).token);
  expect(response).toMatchObject({ status: 422, body: { error: { message: expect.stringContaining('must cover') } } });
});

test('the worker skips a request whose client has disconnected', async () => {
  await expect(inpainter.createPatch({}, AbortSignal.abort())).rejects.toThrow('closed the connection');
});
