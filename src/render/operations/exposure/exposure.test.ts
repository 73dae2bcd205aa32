import { renderGray } from '../../../../test/support/renderColors';

// Code 118 is 0.1812 in linear light.
test.each([
  [1, 162],
  [-1, 85],
  [-3, 41],
])('%d EV scales middle gray in linear light to code %d', (exposure, expectedCode) => {
  expect(renderGray(118, { adjustments: { exposure } })).toBe(expectedCode);
});
