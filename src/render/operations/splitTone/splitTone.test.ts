import { hsv } from 'culori';
import { createCubeText } from '../../../../test/support/cubeText';
import { getMaxDifference } from '../../../../test/support/images';
import { createLookResources, GRAY_RAMP, renderColors } from '../../../../test/support/renderColors';

const splitTone = { shadowHue: 210, shadowSaturation: 100, highlightHue: 40, highlightSaturation: 100 };
const getHue = (color) => Math.round(hsv(`rgb(${color.join(' ')})`).h / 5) * 5;

test('shadows and highlights take their own hues', () => {
  const output = renderColors(GRAY_RAMP, { splitTone });
  expect([output[45], output[210]].map(getHue)).toEqual([210, 40]);
});

test('toning keeps Rec.709 luma', () => {
  const lumas = renderColors(GRAY_RAMP, { splitTone }).map(([r, g, b]) => 0.2126 * r + 0.7152 * g + 0.0722 * b);
  expect(getMaxDifference(lumas, [...GRAY_RAMP.keys()])).toBeLessThanOrEqual(0.5);
});

test.each([
  [-100, 210],
  [100, 40],
])('balance %d gives the midtones hue %d', (balance, expectedHue) => {
  expect(getHue(renderColors([[128, 128, 128]], { splitTone: { ...splitTone, balance } })[0])).toBe(expectedHue);
});

test('a monochrome look can be toned', async () => {
  const resources = await createLookResources(createCubeText(2, ([, green]) => [green, green, green]));
  expect(getHue(renderColors([[200, 45, 20]], { lookId: 'test', splitTone }, { resources })[0])).toBe(210);
});
