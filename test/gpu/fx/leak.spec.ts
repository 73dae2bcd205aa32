import { expect } from '@playwright/test';
import { getMaxDifference } from '../../support/images';
import { createGrayChart, getChannel, getVideoOptions, test } from './fxTest';

const chart = createGrayChart(30, 100, 100);

test('the seed determines the leak', async ({ renderFx }) => {
  const [first, repeated, other] = await Promise.all([1, 1, 2].map((seed) => renderFx(chart, 'leak', { seed })));
  expect(getMaxDifference(first.data, repeated.data)).toBe(0);
  expect(getMaxDifference(first.data, other.data)).toBeGreaterThan(20);
});

test('the leak is brightest at its position', async ({ renderFx }) => {
  const blue = getChannel(await renderFx(chart, 'leak', { x: 70, y: 30, size: 10 }), 2);
  const index = blue.indexOf(Math.max(...blue));
  expect(Math.hypot((index % 100) - 70, index / 100 - 30)).toBeLessThan(5);
});

test('the leak changes gradually on video', async ({ renderFx }) => {
  const [first, next, later] = await Promise.all(
    [0, 40, 1500].map((timeMs) => renderFx(chart, 'leak', {}, getVideoOptions(timeMs))),
  );
  expect(getMaxDifference(first.data, next.data)).toBeLessThan(10);
  expect(getMaxDifference(first.data, later.data)).toBeGreaterThan(20);
});
