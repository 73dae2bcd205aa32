import { renderColors, renderGrayRow } from '../../../../test/support/renderColors';

const FLAT_ROW = Array(40).fill(128);

test.each([
  [-100, -1],
  [100, 1],
])('vignette %d moves both edges in direction %d and keeps the center', (vignette, direction) => {
  const output = renderGrayRow(FLAT_ROW, { adjustments: { vignette } });
  expect([0, 20, 39].map((x) => Math.sign(output[x] - 128))).toEqual([direction, 0, direction]);
});

test('the vignette is centered on the crop', () => {
  const colors = FLAT_ROW.map((code) => [code, code, code]);
  const output = renderColors(colors, { adjustments: { vignette: -100 }, crop: { w: 0.5 } });
  expect(output).toEqual(output.toReversed());
});
