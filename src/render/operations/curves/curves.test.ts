import { renderColors, renderGrayRow } from '../../../../test/support/renderColors';

const toCurve = (...codePairs) => codePairs.map(([x, y]) => ({ x: x / 255, y: y / 255 }));

test('the curve passes through its points', () => {
  const rgb = toCurve([0, 10], [64, 40], [192, 220], [255, 250]);
  expect(renderGrayRow([0, 64, 192, 255], { curves: { rgb } })).toEqual([10, 40, 220, 250]);
});

test('two points give a straight line that is constant beyond them', () => {
  const rgb = toCurve([50, 0], [150, 200]);
  expect(renderGrayRow([20, 75, 100, 240], { curves: { rgb } })).toEqual([0, 50, 100, 200]);
});

test('a channel curve applies to its channel only, after the RGB curve', () => {
  const curves = { rgb: toCurve([0, 0], [255, 127.5]), r: toCurve([0, 255], [255, 0]) };
  expect(renderColors([[200, 100, 50]], { curves })).toEqual([[155, 50, 25]]);
});
