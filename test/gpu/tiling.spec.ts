import { expect } from '@playwright/test';
import { createChart, getMaxDifference, getPixel, readImage } from '../support/images';
import { test } from '../support/rendererTest';

test('a neutral export of a 9504×6336 PNG equals its source in every tile', async ({ renderFile }, testInfo) => {
  const inputPath = testInfo.outputPath('source.png');
  await createChart(9504, 6336, (x, y) => [(x * 7) % 256, (y * 13) % 256, (x + y) % 251]).toFile(inputPath);
  const output = await readImage(await renderFile({ inputPath }));
  expect(output.data.equals((await readImage(inputPath)).data)).toBe(true);
});

test('a straightened gradient has no seam between tiles', async ({ renderFile }, testInfo) => {
  const inputPath = testInfo.outputPath('source.png');
  await createChart(4000, 600, (x) => Array(3).fill(Math.abs((x % 510) - 255))).toFile(inputPath);
  const output = await readImage(
    await renderFile({ inputPath, editStack: { crop: { x: 0.1, y: 0.4, w: 0.8, h: 0.2, angle: 3 } } }),
  );
  const row = Array.from({ length: output.width }, (_value, x) => getPixel(output, x, 60)[0]);
  expect(getMaxDifference(row.slice(1), row.slice(0, -1))).toBeLessThanOrEqual(2);
});

test('operations that sample their surroundings leave no seam between tiles', async ({ renderFile }, testInfo) => {
  const inputPath = testInfo.outputPath('source.png');
  const getCode = (x, y) => Math.round(110 + 30 * Math.sin(x / 70) + ((x * 7 + y * 13) % 11));
  await createChart(3000, 60, (x, y) => Array(3).fill(getCode(x, y))).toFile(inputPath);
  const adjustments = { shadows: 80, clarity: 100, dehaze: 40, sharpening: 100, noiseReduction: 20 };
  const tiled = await readImage(await renderFile({ inputPath, editStack: { adjustments } }));
  const rightHalf = await readImage(
    await renderFile({ inputPath, editStack: { adjustments, crop: { x: 0.5, w: 0.5 } } }),
  );
  const readRow = (image, startX) => Array.from({ length: 1500 }, (_value, x) => getPixel(image, startX + x, 30)[0]);
  expect(getMaxDifference(readRow(tiled, 1500), readRow(rightHalf, 0))).toBeLessThanOrEqual(1);
});
