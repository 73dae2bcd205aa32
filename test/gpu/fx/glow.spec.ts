import { expect } from '@playwright/test';
import { hsv } from 'culori';
import { createChart, getMaxDifference, getPixel } from '../../support/images';
import { EVERY_EFFECT } from '../../support/fullEdit';
import { createGrayChart, getChannel, getMean, getRow, test } from './fxTest';

const LIGHT_END_X = 330;

const createLight = (color = [255, 255, 255]) =>
  createChart(640, 64, (x) => (x >= 310 && x < LIGHT_END_X ? color : [0, 0, 0]));
/** Returns the red codes by distance from the light. */
const getProfile = (image) => getRow(image, 32).slice(LIGHT_END_X);
const getWidth = (image) => getProfile(image).findIndex((code) => code < 12);
const getHue = (color) => hsv(`rgb(${color.join(' ')})`).h;

test('halation around a white light is red-orange', async ({ renderFx }) => {
  const hue = getHue(getPixel(await renderFx(createLight(), 'halation'), LIGHT_END_X + 4, 32));
  expect(hue).toBeGreaterThan(5);
  expect(hue).toBeLessThan(30);
});

test('halation falls off without a step', async ({ renderFx }) => {
  const tail = getProfile(await renderFx(createLight(), 'halation')).slice(12);
  const drops = tail.slice(1).map((code, index) => tail[index] - code);
  expect(Math.min(...drops)).toBe(0);
  // Rounding to 8 bits alone changes the slope by up to 2 codes.
  expect(getMaxDifference(drops.slice(1), drops.slice(0, -1))).toBeLessThanOrEqual(2);
});

test('halation has a longer tail than a Gaussian', async ({ renderFx }) => {
  const profile = getProfile(await renderFx(createLight(), 'halation'));
  // The logarithm of a Gaussian is linear in the squared distance from its center, which is 10 px inside the light.
  const getDecay = (near, far) => Math.log(profile[near] / profile[far]) / ((far + 10) ** 2 - (near + 10) ** 2);
  expect(getDecay(25, 45)).toBeLessThan(getDecay(2, 10) / 2);
});

test('halation is wider for a brighter source, although tone mapping makes both white', async ({ renderFx }) => {
  const measure = async (exposure) =>
    getWidth(await renderFx(createLight(), 'halation', {}, { adjustments: { exposure } }));
  expect(await measure(3)).toBeGreaterThan(1.1 * (await measure(0)));
});

test('bloom is wider than halation', async ({ renderFx }) => {
  const measure = async (type) => getWidth(await renderFx(createLight(), type));
  expect(await measure('bloom')).toBeGreaterThan(2 * (await measure('halation')));
});

test('bloom keeps the hue of its source', async ({ renderFx }) => {
  const color = [60, 160, 255];
  const glow = getPixel(await renderFx(createLight(color), 'bloom'), LIGHT_END_X + 10, 32);
  expect(Math.abs(getHue(glow) - getHue(color))).toBeLessThan(5);
});

for (const type of ['halation', 'bloom']) {
  test(`the strongest ${type} changes flat middle gray by under 1%`, async ({ renderFx }) => {
    const { data } = await renderFx(createGrayChart(118, 64, 64), type, { amount: 100, threshold: 0 });
    expect(getMaxDifference(data, Buffer.alloc(data.length, 118))).toBeLessThan(1.18);
  });
}

test('the glows render under every other effect, and leave later renders intact', async ({ renderFx }) => {
  const chart = createGrayChart(200, 64, 36);
  const expected = await renderFx(chart, 'bloom');
  expect(getMean(getChannel(await renderFx(chart, 'bloom', {}, { fx: EVERY_EFFECT })))).toBeGreaterThan(50);
  expect(await renderFx(chart, 'bloom')).toEqual(expected);
});
