import { openTestServices } from '../../test/fakes/testServices';
import { createColorFrame, renderColors } from '../../test/support/renderColors';
import { measureAutoWhiteBalance, measureNeutralPoint } from './measureWhiteBalance';

const WARM_GRAY = [150, 135, 118];
const LEAF_GREEN = [60, 140, 40];

function getBalancedChroma(color, adjustments) {
  const [output] = renderColors([color], { adjustments });
  return Math.max(...output) - Math.min(...output);
}

test.each([[WARM_GRAY], [[120, 132, 155]], [[125, 140, 122]]])('picking %j renders it neutral', async (color) => {
  const frame = createColorFrame([LEAF_GREEN, color], { adjustments: { temp: 50 } });
  const whiteBalance = await measureNeutralPoint(await openTestServices(), frame, { x: 0.75, y: 0.5 });
  expect(getBalancedChroma(color, whiteBalance)).toBeLessThanOrEqual(1);
});

test('picking black is refused', async () => {
  const measurement = measureNeutralPoint(await openTestServices(), createColorFrame([[2, 0, 1]], {}), {
    x: 0.5,
    y: 0.5,
  });
  await expect(measurement).rejects.toThrow('tooDarkToBalance');
});

test('Auto removes a warm cast from a scene that is mostly green', async () => {
  const frame = createColorFrame([...Array(7).fill(LEAF_GREEN), ...Array(3).fill(WARM_GRAY)], {});
  const whiteBalance = await measureAutoWhiteBalance(await openTestServices(), frame);
  expect(getBalancedChroma(WARM_GRAY, whiteBalance)).toBeLessThanOrEqual(2);
});
