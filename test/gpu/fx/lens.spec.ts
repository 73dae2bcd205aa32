import { expect } from '@playwright/test';
import { createChart, getPixel } from '../../support/images';
import { createCoordinateChart, getRow, getVideoOptions, test } from './fxTest';

const coordinates = createCoordinateChart();

test('fisheye magnifies the center more than the edge, which bends a straight line', async ({ renderFx }) => {
  const image = await renderFx(coordinates, 'fisheye', { amount: 100, vignette: 0 });
  const [middleX, topX] = [128, 0].map((y) => getPixel(image, 200, y)[0]);
  expect(topX).toBeLessThan(200);
  expect(middleX).toBeLessThan(topX - 10);
});

test('prism repeats the center on both sides', async ({ renderFx }) => {
  const bar = createChart(1000, 8, (x) => Array(3).fill(Math.abs(x - 500) < 10 ? 255 : 0));
  const row = getRow(await renderFx(bar, 'prism', { amount: 100, angle: 0, distance: 100, dispersion: 0 }), 4);
  expect([260, 380, 500, 620, 740].map((x) => row[x] > 128)).toEqual([true, false, true, false, true]);
});

test('prism displaces blue farther than red', async ({ renderFx }) => {
  const bar = createChart(1000, 8, (x) => Array(3).fill(Math.abs(x - 500) < 4 ? 255 : 0));
  const image = await renderFx(bar, 'prism', { amount: 100, angle: 0, distance: 100, dispersion: 100 });
  const [redX, blueX] = [0, 2].map((channel) => getRow(image, 4, channel).findIndex((code) => code > 60));
  expect(blueX).toBeLessThan(redX - 10);
});

// The view pans from the left half to the right half, so its first column shows x = 128 × progress.
const PAN = { startScale: 200, startX: 0, endScale: 200, endX: 100 };

for (const [easing, timeMs, expectedX] of [
  ['linear', 1000, 0],
  ['linear', 1500, 32],
  ['linear', 3000, 128],
  ['easeIn', 1500, 8],
  ['easeOut', 1500, 56],
  ['easeInOut', 1500, 20],
]) {
  test(`a ${easing} pan over a trim from 1 s to 3 s reaches x = ${expectedX} at ${timeMs} ms`, async ({ renderFx }) => {
    const options = { ...getVideoOptions(timeMs), trim: { inMs: 1000, outMs: 3000 } };
    expect(getPixel(await renderFx(coordinates, 'zoom', { ...PAN, easing }, options), 0, 0)).toEqual([
      expectedX,
      64,
      0,
    ]);
  });
}

test('zoom leaves a photo without a time unchanged', async ({ renderFx }) => {
  expect(getPixel(await renderFx(coordinates, 'zoom', PAN), 20, 30)).toEqual([20, 30, 0]);
});
