import { GRAY_RAMP, renderColors, renderGray } from '../../../../test/support/renderColors';

const EXTREMES = ['contrast', 'highlights', 'shadows', 'whites', 'blacks'].flatMap((name) => [
  { [name]: -100 },
  { [name]: 100 },
]);

function getShift(code, adjustments) {
  return renderGray(code, { adjustments }) - code;
}

test.each(EXTREMES)('%j keeps a gray ramp monotonic', (adjustments) => {
  const codes = renderColors(GRAY_RAMP, { adjustments }).map(([code]) => code);
  expect(codes).toEqual(codes.toSorted((first, second) => first - second));
});

test('contrast pivots on middle gray', () => {
  expect([60, 118, 200].map((code) => Math.sign(getShift(code, { contrast: 50 })))).toEqual([-1, 0, 1]);
});

test.each([
  ['blacks', 10, 200],
  ['shadows', 60, 220],
  ['highlights', 190, 30],
  ['whites', 220, 50],
])('%s lifts code %d and barely moves code %d', (name, nearCode, farCode) => {
  expect(getShift(nearCode, { [name]: 100 })).toBeGreaterThan(20);
  expect(getShift(farCode, { [name]: 100 })).toBeLessThan(3);
});
