import { differenceHueSaturation, hsv } from 'culori';
import { COLOR_CHART, GRAY_RAMP, renderColors } from '../../test/support/renderColors';

const SIGNED_NAMES = [
  'contrast',
  'highlights',
  'shadows',
  'whites',
  'blacks',
  'saturation',
  'vibrance',
  'clarity',
  'dehaze',
];

/** The extremes that must keep every hue. */
const TONAL_EXTREMES = [
  ...SIGNED_NAMES.flatMap((name) => [{ [name]: -100 }, { [name]: 100 }]),
  ...['fade', 'sharpening'].map((name) => ({ [name]: 100 })),
  { exposure: -5 },
  { exposure: 5 },
].map((adjustments) => ({ adjustments }));

const ALL_EXTREMES = [
  ...TONAL_EXTREMES,
  { adjustments: { noiseReduction: 100 } },
  ...[-100, 100].flatMap((value) => [
    { adjustments: { temp: value } },
    { adjustments: { tint: value } },
    { adjustments: { shadows: value, highlights: -value } },
    { hsl: Array(8).fill({ h: value, s: value, l: value }) },
    { splitTone: { shadowSaturation: 100, highlightSaturation: 100, balance: value } },
  ]),
];

const getLuma = ([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue;
const getChroma = (color) => Math.max(...color) - Math.min(...color);
const toHsv = (color) => hsv(`rgb(${color.join(' ')})`);

test.each(ALL_EXTREMES)('%j keeps a gray ramp monotonic', (editStack) => {
  const lumas = renderColors(GRAY_RAMP, editStack).map(getLuma);
  const largestDrop = Math.max(...lumas.slice(1).map((luma, index) => lumas[index] - luma));
  // A neutral ramp drops by whole codes. In a tinted one, rounding red or blue moves luma by a fraction of a code.
  expect(largestDrop).toBeLessThan(0.3);
});

test.each(TONAL_EXTREMES)('%j keeps hues', (editStack) => {
  const hueErrors = renderColors(COLOR_CHART, editStack).map((color, index) =>
    // With less chroma, 8-bit rounding dominates the hue.
    getChroma(color) < 20
      ? 0
      : differenceHueSaturation({ ...toHsv(color), s: 1 }, { ...toHsv(COLOR_CHART[index]), s: 1 }),
  );
  const maxErrorDegrees = (Math.max(...hueErrors.map(Math.abs)) * 180) / Math.PI;
  expect(maxErrorDegrees).toBeLessThan(15);
});

// A NaN is written as 0.
test.each(ALL_EXTREMES)('%j turns no bright color into NaN', (editStack) => {
  const brightColors = COLOR_CHART.filter((color) => Math.max(...color) > 128);
  expect(renderColors(brightColors, editStack)).not.toContainEqual([0, 0, 0]);
});

test.each(ALL_EXTREMES)('%j does not turn black into NaN', (editStack) => {
  const fadedStack = { ...editStack, adjustments: { ...editStack.adjustments, fade: 100 } };
  expect(getLuma(renderColors([[0, 0, 0]], fadedStack)[0])).toBeGreaterThan(45);
});
