import { createStepEdge, measureStripeGain, renderColors, renderGrayRow } from '../../../../test/support/renderColors';

const sharpened = { adjustments: { sharpening: 100 } };
const denoised = { adjustments: { noiseReduction: 100 } };

test('sharpening a faint edge matches an unsharp mask of 250%', () => {
  // A Gaussian of 0.8 px has 25% of its weight on each side of the center tap: 2.5 × 25% × 3 codes rounds to 2.
  expect(renderGrayRow(createStepEdge(100, 103), sharpened).slice(29, 35)).toEqual([100, 100, 98, 105, 103, 103]);
});

test('sharpening overshoots a strong edge by less than a fifth of its height', () => {
  expect(Math.max(...renderGrayRow(createStepEdge(50, 200), sharpened))).toBeLessThan(230);
});

test('noise reduction flattens luma noise', () => {
  expect(measureStripeGain(128, 5, denoised)).toBeLessThanOrEqual(0.2);
});

test('noise reduction flattens color noise', () => {
  const colors = Array.from({ length: 16 }, (_value, x) => (x % 2 === 0 ? [140, 125, 120] : [116, 131, 136]));
  const output = renderColors(colors, denoised);
  expect(Math.abs(output[8][0] - output[9][0])).toBeLessThanOrEqual(4);
});

test('noise reduction keeps an edge sharp', () => {
  expect(renderGrayRow(createStepEdge(60, 180), denoised)).toEqual(createStepEdge(60, 180));
});
