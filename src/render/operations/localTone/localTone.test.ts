import { getMaxDifference } from '../../../../test/support/images';
import { createStepEdge, measureStripeGain, renderGray, renderGrayRow } from '../../../../test/support/renderColors';

test.each([
  [{ shadows: 100 }, 110],
  [{ highlights: -100 }, 145],
])('%j keeps the texture around code %d, where it compresses flat tones', (adjustments, code) => {
  const flatGain = (renderGray(code + 5, { adjustments }) - renderGray(code - 5, { adjustments })) / 10;
  expect(flatGain).toBeLessThanOrEqual(0.7);
  expect(measureStripeGain(code, 5, { adjustments })).toBeGreaterThanOrEqual(0.9);
});

test.each([
  [{ shadows: 100, highlights: -100 }, 1],
  [{ clarity: 100 }, 3],
])('%j renders each side of an edge within %d codes of a flat field', (adjustments, tolerance) => {
  const expected = createStepEdge(renderGray(40, { adjustments }), renderGray(215, { adjustments }));
  const actual = renderGrayRow(createStepEdge(40, 215), { adjustments });
  expect(getMaxDifference(actual, expected)).toBeLessThanOrEqual(tolerance);
});

test('positive clarity amplifies midtone texture', () => {
  expect(measureStripeGain(128, 5, { adjustments: { clarity: 100 } })).toBeGreaterThan(2);
});

test('negative clarity softens midtone texture without inverting it', () => {
  expect(measureStripeGain(128, 5, { adjustments: { clarity: -100 } })).toBeCloseTo(0.4, 1);
});

test('clarity leaves a flat field unchanged', () => {
  expect(renderGray(77, { adjustments: { clarity: 100 } })).toBe(77);
});
