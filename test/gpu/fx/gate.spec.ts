import { expect } from '@playwright/test';
import { GATE_FORMATS } from '../../../src/domain/editStack/fx';
import { createChart, getPixel } from '../../support/images';
import { createGrayChart, getChannel, getColumn, getDeviation, getMean, getRow, getVideoOptions, test } from './fxTest';

const CLEAN = { dust: 0, scratches: 0, weave: 0, flicker: 0 };
const FRAME_OPTIONS = [0, 200, 400, 600].map(getVideoOptions);
const gray = createGrayChart(128);

test('every format has its own aperture inside a dark border', async ({ renderFx }) => {
  const images = await Promise.all(GATE_FORMATS.map((format) => renderFx(gray, 'gate', { ...CLEAN, format })));
  const areas = images.map((image) => getChannel(image).filter((code) => code === 128).length);
  expect(new Set(areas).size).toBe(GATE_FORMATS.length);
  expect(Math.max(...images.flatMap((image) => getPixel(image, 1, 1)))).toBeLessThan(10);
});

test('the edge is soft', async ({ renderFx }) => {
  const edge = getRow(await renderFx(gray, 'gate', CLEAN), 180).slice(0, 40);
  expect(edge.filter((code) => code > 10 && code < 124).length).toBeGreaterThanOrEqual(3);
});

test('the edge is irregular', async ({ renderFx }) => {
  expect(getDeviation(getRow(await renderFx(gray, 'gate', CLEAN), 14).slice(100, 540))).toBeGreaterThan(5);
});

test('dust covers a small part of the frame', async ({ renderFx }) => {
  const [clean, dusty] = await Promise.all(
    [0, 100].map(async (dust) => getChannel(await renderFx(gray, 'gate', { ...CLEAN, dust }))),
  );
  const coverage = getMean(dusty.map((code, index) => Number(code !== clean[index])));
  expect(coverage).toBeGreaterThan(0.0005);
  expect(coverage).toBeLessThan(0.02);
});

test('scratches run along the film', async ({ renderFx }) => {
  const image = await renderFx(gray, 'gate', { ...CLEAN, scratches: 100 });
  const lengths = Array.from(
    { length: image.width },
    (_value, x) => getColumn(image, x).filter((code) => code > 130).length,
  );
  expect(Math.max(...lengths)).toBeGreaterThan(image.height / 3);
});

test('weave moves the image between video frames', async ({ renderFx }) => {
  const edge = createChart(640, 120, (x) => Array(3).fill(x < 320 ? 0 : 200));
  const images = await Promise.all(
    FRAME_OPTIONS.map((options) => renderFx(edge, 'gate', { ...CLEAN, weave: 100 }, options)),
  );
  const edgePositions = images.map((image) => getRow(image, 60).findIndex((code) => code > 100));
  expect(new Set(edgePositions).size).toBeGreaterThan(1);
});

test('flicker changes the brightness between video frames', async ({ renderFx }) => {
  const images = await Promise.all(
    FRAME_OPTIONS.map((options) => renderFx(gray, 'gate', { ...CLEAN, flicker: 100 }, options)),
  );
  expect(getDeviation(images.map((image) => getPixel(image, 320, 180)[0]))).toBeGreaterThan(1);
});

test('a photo has no weave or flicker', async ({ renderFx }) => {
  const image = await renderFx(gray, 'gate', { weave: 100, flicker: 100 });
  expect(image.data.equals((await renderFx(gray, 'gate', { weave: 0, flicker: 0 })).data)).toBe(true);
});
