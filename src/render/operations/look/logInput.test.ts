import { createCubeText } from '../../../../test/support/cubeText';
import { getMaxDifference } from '../../../../test/support/images';
import { createLookResources, renderColors } from '../../../../test/support/renderColors';

const V_LOG_COLORS = [
  [108, 108, 108],
  [120, 110, 100],
  [50, 55, 62],
  [200, 195, 188],
  [230, 230, 230],
];
const sourceOverride = { encoding: 'panasonic_v_log' };

/** An identity LUT shows the signal that it receives. */
async function renderIdentityLook(inputEncoding, fields) {
  const resources = await createLookResources(createCubeText(2));
  return renderColors(
    V_LOG_COLORS,
    { lookId: 'test', sourceOverride, ...fields },
    { resources: { ...resources, look: { ...resources.look, inputEncoding } } },
  );
}

test.each([true, false])('a V-Log LUT receives the signal of a V-Log source when logTo709 is %s', async (logTo709) => {
  const output = await renderIdentityLook('panasonic_v_log', { logTo709 });
  expect(getMaxDifference(output.flat(), V_LOG_COLORS.flat())).toBeLessThanOrEqual(1);
});

test('a LUT for another camera receives middle gray in its own encoding', async () => {
  expect((await renderIdentityLook('arri_logc4', {}))[0]).toEqual([71, 71, 71]);
});

test('strength blends against the Rec.709 rendering', async () => {
  const rendering = renderColors(V_LOG_COLORS, { logTo709: true, sourceOverride }).flat();
  const expected = V_LOG_COLORS.flat().map((code, index) => (code + rendering[index]) / 2);
  const output = await renderIdentityLook('panasonic_v_log', { lookStrength: 50 });
  expect(getMaxDifference(output.flat(), expected)).toBeLessThanOrEqual(1);
});
