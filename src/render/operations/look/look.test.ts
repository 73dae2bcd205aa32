import { createCubeText, invertColor } from '../../../../test/support/cubeText';
import { getMaxDifference } from '../../../../test/support/images';
import { COLOR_CHART, createLookResources, renderColors } from '../../../../test/support/renderColors';

async function renderLook(colors, cubeText, lookStrength = 100) {
  return renderColors(colors, { lookId: 'test', lookStrength }, { resources: await createLookResources(cubeText) });
}

test.each([2, 17, 64])('an identity LUT of size %d changes no channel by more than 1', async (size) => {
  const output = await renderLook(COLOR_CHART, createCubeText(size));
  expect(getMaxDifference(output.flat(), COLOR_CHART.flat())).toBeLessThanOrEqual(1);
});

test('interpolation is tetrahedral', async () => {
  // Only the white corner is lit, so the result is the smallest channel. Trilinear interpolation would give the product.
  const output = await renderLook(
    COLOR_CHART,
    createCubeText(2, (color) => color.map(() => Math.min(...color))),
  );
  expect(output.map(([red]) => red)).toEqual(COLOR_CHART.map((color) => Math.min(...color)));
});

test('strength mixes the input with the output of the LUT', async () => {
  expect(await renderLook([[0, 50, 255]], createCubeText(2, invertColor), 20)).toEqual([[51, 81, 204]]);
});

test('the output of the LUT is clamped before the strength mix', async () => {
  expect(
    await renderLook(
      [[55, 100, 55]],
      createCubeText(2, () => [3, -2, 1]),
      50,
    ),
  ).toEqual([[155, 50, 155]]);
});

test('a 1D table maps each channel within its own domain', async () => {
  expect(await renderLook([[200, 200, 200]], 'LUT_1D_SIZE 2\nDOMAIN_MAX 1 2 4\n0 0 0\n1 1 1')).toEqual([
    [200, 100, 50],
  ]);
});
