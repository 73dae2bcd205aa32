import { writeFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { renderSceneGray } from '../../src/domain/color/sceneTone';
import { encodeSrgb } from '../../src/domain/color/srgb';
import { getMaxDifference, getPixel, readImage } from '../support/images';
import { test } from '../support/rendererTest';
import { createCameraJpeg, createDng, DNG_SIZE } from '../support/syntheticRaw';

async function renderDng(renderFile, options, exposure = 0) {
  const inputPath = test.info().outputPath('INPUT.DNG');
  writeFileSync(inputPath, createDng(options));
  return readImage(await renderFile({ inputPath, editStack: { adjustments: { exposure } } }));
}

test('a DNG is rendered from its linear sensor values', async ({ renderFile }) => {
  const image = await renderDng(renderFile, { getGray: () => 0.5 });
  const expectedCode = 255 * encodeSrgb(renderSceneGray(0.5));
  expect(getMaxDifference(getPixel(image, 48, 32), Array(3).fill(expectedCode))).toBeLessThan(1.5);
});

test('a rotated DNG exports upright', async ({ renderFile }) => {
  const image = await renderDng(renderFile, { orientation: 6 });
  expect([image.width, image.height]).toEqual([DNG_SIZE.height, DNG_SIZE.width]);
  expect(getPixel(image, 32, 86)[1]).toBeGreaterThan(getPixel(image, 32, 10)[1] + 50);
});

test('a dark DNG reaches the brightness of its embedded JPEG', async ({ renderFile }) => {
  const image = await renderDng(renderFile, { getGray: () => 0.08, embeddedJpeg: await createCameraJpeg(160) });
  expect(getMaxDifference(getPixel(image, 48, 32), [160, 160, 160])).toBeLessThanOrEqual(2);
});

test('lowering the exposure separates two highlights above white', async ({ renderFile }) => {
  const image = await renderDng(renderFile, { getGray: (xFraction) => (xFraction < 0.5 ? 1.05 : 1.9) }, -2);
  expect(getPixel(image, 72, 32)[1]).toBeGreaterThan(getPixel(image, 24, 32)[1] + 15);
});

test('a clipped highlight stays neutral at a lower exposure', async ({ renderFile }) => {
  const color = getPixel(await renderDng(renderFile, { getGray: () => 4 }, -2), 48, 32);
  expect(Math.max(...color) - Math.min(...color)).toBeLessThanOrEqual(2);
});
