import { evaluateStage } from '../../../../test/support/evaluateStage';
import { getMaxDifference } from '../../../../test/support/images';
import { renderGray } from '../../../../test/support/renderColors';
import { CHANNELS_SKSL } from '../../sksl/color';
import { SCENE_RENDERING_SKSL } from './sceneRendering';

const definitions = [CHANNELS_SKSL, SCENE_RENDERING_SKSL];
const SCENE_COLORS = [
  ['skin', [0.55, 0.3, 0.22]],
  ['sky', [0.11, 0.2, 0.34]],
  ['out-of-gamut neon', [2, -0.3, 0.9]],
];

function renderScene(color) {
  return evaluateStage({ definitions, statement: 'color = renderScene(color);' }, color);
}

function getHue([red, green, blue]) {
  return Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
}

test.each([
  ['HLG', 'bt2100_hlg', 97],
  ['PQ', 'bt2100_pq', 97],
])('middle gray in %s is shown at 46 percent without Log→709', (_name, encoding, code) => {
  expect(renderGray(code, { sourceOverride: { encoding } }) / 255).toBeCloseTo(0.4635, 2);
});

test.each(SCENE_COLORS)('%s keeps its hue over eight stops', (_name, color) => {
  const hueErrors = [1 / 16, 1, 16].map((gain) =>
    Math.abs(getHue(renderScene(color.map((value) => value * gain))) - getHue(color)),
  );
  expect(Math.max(...hueErrors)).toBeLessThan(0.01);
});

test.each(SCENE_COLORS)('%s is rendered without clipping, so the rendering can be undone', (_name, color) => {
  const recovered = evaluateStage(
    { definitions, statement: 'color = recoverScene(saturate(renderScene(color)));' },
    color,
  );
  expect(getMaxDifference(recovered, color)).toBeLessThan(0.005);
});

test('lowering exposure recovers log highlights', () => {
  const editStack = { logTo709: true, sourceOverride: { encoding: 'panasonic_v_log' }, adjustments: { exposure: -5 } };
  expect(renderGray(230, editStack) - renderGray(210, editStack)).toBeGreaterThan(30);
});
