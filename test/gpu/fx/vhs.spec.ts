import { expect } from '@playwright/test';
import { createChart, getMaxDifference, getPixel } from '../../support/images';
import { createCoordinateChart, createGrayChart, getColumn, getDeviation, getRow, test } from './fxTest';

const CLEAN = { amount: 100, bleed: 0, tracking: 0, scanLines: 0 };

test('color bleeds to the right of an edge', async ({ renderFx }) => {
  const edge = createChart(640, 16, (x) => (x < 320 ? [220, 40, 40] : [100, 100, 100]));
  const [red, green] = getPixel(await renderFx(edge, 'vhs', { ...CLEAN, bleed: 100 }), 324, 8);
  expect(red - green).toBeGreaterThan(60);
});

test('tracking noise displaces lines unevenly', async ({ renderFx }) => {
  const measure = async (tracking) =>
    getDeviation(getColumn(await renderFx(createCoordinateChart(), 'vhs', { ...CLEAN, tracking }), 60));
  expect(await measure(100)).toBeGreaterThan(1.1 * (await measure(0)));
});

test('scan lines are horizontal', async ({ renderFx }) => {
  const image = await renderFx(createGrayChart(128, 800, 64), 'vhs', { ...CLEAN, scanLines: 100 });
  expect(getDeviation(getColumn(image, 400, 1))).toBeGreaterThan(10);
  expect(getDeviation(getRow(image, 32, 1))).toBeLessThan(2);
});

test('the stamp appears only with a date, and depends on it', async ({ renderFx }) => {
  const [none, first, second] = await Promise.all(
    [null, '1998-07-04', '1998-07-05'].map((date) => renderFx(createGrayChart(0), 'vhs', { ...CLEAN, date })),
  );
  expect(none.data.some((code) => code > 60)).toBe(false);
  expect(getMaxDifference(first.data, second.data)).toBeGreaterThan(200);
});
