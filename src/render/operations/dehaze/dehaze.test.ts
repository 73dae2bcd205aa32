import { getMaxDifference } from '../../../../test/support/images';
import { measureStripeGain, renderColors, renderGray } from '../../../../test/support/renderColors';

test('dehaze recovers a color from under a white veil', () => {
  const scene = [90, 130, 170];
  const hazyColor = scene.map((code) => Math.round(0.7 * code + 0.3 * 255));
  const [output] = renderColors([hazyColor], { adjustments: { dehaze: 100 } });
  expect(getMaxDifference(output, scene)).toBeLessThanOrEqual(2);
});

test('dehaze strengthens the texture of a hazy area', () => {
  expect(measureStripeGain(170, 5, { adjustments: { dehaze: 100 } })).toBeGreaterThan(1.4);
});

test('negative dehaze veils black by a quarter', () => {
  expect(renderGray(0, { adjustments: { dehaze: -100 } })).toBe(64);
});
