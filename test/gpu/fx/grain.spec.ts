import { expect } from '@playwright/test';
import { FILM_SIZES } from '../../../src/domain/editStack/fx';
import { createGrayChart, getChannel, getCorrelation, getDeviation, getMean, getVideoOptions, test } from './fxTest';

const createStrip = (code = 118) => createGrayChart(code, 2048, 32);
const getAutocorrelation = (values, lag) => getCorrelation(values.subarray(lag), values.subarray(0, -lag));
const isDecreasing = (values) => values.slice(1).every((value, index) => value < values[index]);

test('grain weakens from the shadows to the highlights', async ({ renderFx }) => {
  const images = await Promise.all([40, 118, 180, 230].map((code) => renderFx(createStrip(code), 'grain')));
  expect(isDecreasing(images.map((image) => getDeviation(getChannel(image))))).toBe(true);
});

test('grain leaves black unchanged', async ({ renderFx }) => {
  expect(getMean(getChannel(await renderFx(createStrip(0), 'grain', { amount: 100 })))).toBe(0);
});

for (const code of [30, 118, 250]) {
  test(`the strongest grain shifts the mean of code ${code} by under 0.5%`, async ({ renderFx }) => {
    const image = await renderFx(createGrayChart(code, 1024, 768), 'grain', { amount: 100 });
    expect(Math.abs(getMean(getChannel(image)) / code - 1)).toBeLessThan(0.005);
  });
}

test('neighboring pixels are correlated, and more so on smaller film', async ({ renderFx }) => {
  const images = await Promise.all(FILM_SIZES.map((filmSize) => renderFx(createStrip(), 'grain', { filmSize })));
  const correlations = images.map((image) => getAutocorrelation(getChannel(image), 1));
  expect(isDecreasing(correlations)).toBe(true);
  expect(correlations.at(-1)).toBeGreaterThan(0.15);
});

test('roughness adds larger clumps', async ({ renderFx }) => {
  const measure = async (roughness) =>
    getAutocorrelation(getChannel(await renderFx(createStrip(), 'grain', { roughness })), 2);
  expect(await measure(100)).toBeGreaterThan((await measure(0)) + 0.1);
});

test('chroma decorrelates the channels', async ({ renderFx }) => {
  const [mono, colored] = await Promise.all([0, 100].map((chroma) => renderFx(createStrip(), 'grain', { chroma })));
  expect(getCorrelation(getChannel(mono, 0), getChannel(mono, 2))).toBeCloseTo(1);
  expect(getCorrelation(getChannel(colored, 0), getChannel(colored, 2))).toBeLessThan(0.2);
});

test('grain does not repeat at any horizontal distance', async ({ renderFx }) => {
  const row = getChannel(await renderFx(createGrayChart(118, 2048, 1), 'grain', { filmSize: 65 }));
  const lags = Array.from({ length: 1700 }, (_value, index) => index + 8);
  expect(Math.max(...lags.map((lag) => getAutocorrelation(row, lag)))).toBeLessThan(0.25);
});

test('each video frame has unrelated grain', async ({ renderFx }) => {
  const [first, second] = await Promise.all(
    [1000, 1040].map((timeMs) => renderFx(createStrip(), 'grain', {}, getVideoOptions(timeMs))),
  );
  expect(Math.abs(getCorrelation(getChannel(first), getChannel(second)))).toBeLessThan(0.05);
});
