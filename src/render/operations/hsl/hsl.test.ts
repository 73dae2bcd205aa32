import { oklch, rgb } from 'culori';
import { getMaxDifference } from '../../../../test/support/images';
import { GRAY_RAMP, renderColors } from '../../../../test/support/renderColors';
import { HSL_BANDS } from '../../../domain/editStack/hsl';

function createColor(h, c = 0.1, l = 0.65) {
  const { r, g, b } = rgb({ mode: 'oklch', l, c, h });
  return [r, g, b].map((channel) => Math.round(channel * 255));
}

const toOklch = (color) => oklch(`rgb(${color.join(' ')})`);
const HUE_CIRCLE = Array.from({ length: 72 }, (_value, index) => createColor(index * 5));

function renderBand(colors, bandName, amounts) {
  return renderColors(colors, { hsl: HSL_BANDS.map((name) => (name === bandName ? amounts : {})) });
}

test.each([-100, 100])('gray is unchanged with every slider at %d', (value) => {
  expect(renderColors(GRAY_RAMP, { hsl: Array(8).fill({ h: value, s: value, l: value }) })).toEqual(GRAY_RAMP);
});

test.each([
  ['red', [255, 0, 0]],
  ['orange', [255, 140, 0]],
  ['yellow', [255, 240, 0]],
  ['green', [0, 255, 0]],
  ['aqua', [0, 255, 255]],
  ['blue', [0, 110, 255]],
  ['purple', [140, 0, 255]],
  ['magenta', [255, 0, 240]],
])('the %s band desaturates %j', (bandName, color) => {
  expect(toOklch(renderBand([color], bandName, { s: -100 })[0]).c).toBeLessThan(0.01);
});

test('equal saturation in every band scales Oklab chroma evenly around the hue circle', () => {
  const expected = HUE_CIRCLE.map((_color, index) => createColor(index * 5, 0.05));
  const actual = renderColors(HUE_CIRCLE, { hsl: Array(8).fill({ s: -50 }) });
  expect(getMaxDifference(actual.flat(), expected.flat())).toBeLessThanOrEqual(1);
});

test('a hue shift moves green 55% of the way to aqua at constant lightness and chroma', () => {
  const [actual] = renderBand([createColor(142)], 'green', { h: 100 });
  expect(getMaxDifference(actual, createColor(171.7))).toBeLessThanOrEqual(2);
});

test('luminance darkens a color and keeps its hue', () => {
  const { l, h } = toOklch(renderBand([createColor(258)], 'blue', { l: -100 })[0]);
  expect(l).toBeLessThan(0.5);
  expect(Math.abs(h - 258)).toBeLessThan(1);
});

test('a band leaves the colors beyond its neighbors unchanged', () => {
  const colors = [30, 100, 190, 305].map((hue) => createColor(hue));
  expect(renderBand(colors, 'blue', { h: 100, s: 100, l: 100 })).toEqual(colors);
});

test.each(HSL_BANDS)('the %s band fades smoothly into its neighbors', (bandName) => {
  const chromas = renderBand(HUE_CIRCLE, bandName, { s: -100 }).map((color) => toOklch(color).c);
  expect(getMaxDifference(chromas, [...chromas.slice(1), chromas[0]])).toBeLessThan(0.03);
});

test.each(
  HSL_BANDS.flatMap((name) => [
    [name, -100],
    [name, 100],
  ]),
)('%s hue %d keeps the order of hues', (bandName, h) => {
  const hues = renderBand(HUE_CIRCLE, bandName, { h }).map((color) => toOklch(color).h);
  const steps = hues.map((hue, index) => ((hues[(index + 3) % hues.length] - hue + 540) % 360) - 180);
  expect(Math.min(...steps)).toBeGreaterThan(0);
});
