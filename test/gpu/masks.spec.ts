import { expect } from '@playwright/test';
import { createChart, getMaxDifference, readImage } from '../support/images';
import { test } from '../support/rendererTest';

const MARKER_MASK = { kind: 'radial', start: { x: 0.3, y: 0.4 }, end: { x: 0.4, y: 0.55 }, feather: 0 };

/** Returns the left, top, right and bottom of the pixels in which `channel` is above middle gray. */
function getBrightBounds({ data, width }, channel) {
  const indexes = [...data.keys()]
    .filter((offset) => offset % 3 === channel && data[offset] > 127)
    .map((offset) => Math.floor(offset / 3));
  const coordinates = [indexes.map((index) => index % width), indexes.map((index) => Math.floor(index / width))];
  return [...coordinates.map((values) => Math.min(...values)), ...coordinates.map((values) => Math.max(...values))];
}

test('a mask stays on its marker after cropping, rotating and flipping', async ({ renderFile }, testInfo) => {
  const inputPath = testInfo.outputPath('marker.png');
  // The marker is in the red channel, and the mask shows in the green one.
  await createChart(300, 200, (x, y) => [Math.hypot(x + 0.5 - 90, y + 0.5 - 80) < 30 ? 255 : 0, 80, 0]).toFile(
    inputPath,
  );
  const crop = { x: 0.1, y: 0.05, w: 0.8, h: 0.7, angle: 12, quarterTurns: 1, flipHorizontal: true };
  const masks = [{ ...MARKER_MASK, adjustments: { exposure: 3 } }];
  const image = await readImage(await renderFile({ inputPath, editStack: { crop, masks } }));
  expect(getMaxDifference(getBrightBounds(image, 1), getBrightBounds(image, 0))).toBeLessThanOrEqual(1);
});
