import { renderGray } from '../../../../test/support/renderColors';

function getShift(code, adjustments) {
  return renderGray(code, { adjustments }) - code;
}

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
