import { getMaxDifference } from '../../../../test/support/images';
import {
  COLOR_CHART,
  createColorFrame,
  GRAY_RAMP,
  renderColors,
  renderGrayRow,
} from '../../../../test/support/renderColors';
import { renderPixels } from '../../offscreen';
import { runInFrameScope } from '../../renderContext';
import { createSelectionShader } from '../../selection/coverageStage';
import { drawShader } from '../../shader';

const FULL_FRAME = { kind: 'brush', invert: true };
const LEFT_SIDE = { kind: 'linear', start: { x: 0.3, y: 0.5 }, end: { x: 0.7, y: 0.5 } };
const FIVE_GRAYS = Array(5).fill([100, 100, 100]);

function renderCoverage(colors, selection) {
  const frame = createColorFrame(colors, { masks: [selection] });
  const pixels = renderPixels({ x: 0, y: 0, ...frame.size }, (canvas) =>
    runInFrameScope(() => drawShader(canvas, createSelectionShader(frame, frame.editStack.masks[0]), frame.size)),
  );
  return colors.map((_color, index) => Number((new Uint8Array(pixels)[index * 4] / 255).toFixed(2)));
}

test('a linear selection fades from its start to its end', () => {
  expect(renderCoverage(FIVE_GRAYS, LEFT_SIDE)).toEqual([1, 1, 0.5, 0, 0]);
});

test('invert selects the rest', () => {
  expect(renderCoverage(FIVE_GRAYS, { ...LEFT_SIDE, invert: true })).toEqual([0, 0, 0.5, 1, 1]);
});

test('a radial selection covers its ellipse', () => {
  const selection = { kind: 'radial', start: { x: 0.5, y: 0.5 }, end: { x: 0.8, y: 1 }, feather: 0 };
  expect(renderCoverage(FIVE_GRAYS, selection)).toEqual([0, 1, 1, 1, 0]);
});

test('a color range wraps around red, and excludes other hues and gray', () => {
  const colors = [
    [200, 60, 40],
    [200, 40, 60],
    [40, 200, 40],
    [120, 120, 120],
  ];
  expect(renderCoverage(colors, { kind: 'colorRange', hue: 0, tolerance: 20 })).toEqual([1, 1, 0, 0]);
});

test('a luminance range selects the tones between its limits', () => {
  const selection = { kind: 'luminanceRange', minLuminance: 40, maxLuminance: 60, feather: 0 };
  expect(renderCoverage([GRAY_RAMP[90], GRAY_RAMP[128], GRAY_RAMP[170]], selection)).toEqual([0, 1, 0]);
});

test('a mask leaves the pixels outside it unchanged', () => {
  const masks = [{ ...LEFT_SIDE, adjustments: { exposure: 1 } }];
  expect(renderGrayRow([100, 100], { masks })).toEqual([138, 100]);
});

test('+3 EV in a full-frame mask restores an image that was darkened by 3 EV', () => {
  const editStack = { adjustments: { exposure: -3 }, masks: [{ ...FULL_FRAME, adjustments: { exposure: 3 } }] };
  expect(getMaxDifference(renderColors(GRAY_RAMP, editStack).flat(), GRAY_RAMP.flat())).toBeLessThanOrEqual(1);
});

test.each('contrast highlights shadows whites blacks temp tint saturation vibrance clarity dehaze'.split(' '))(
  '%s in a full-frame mask equals the global adjustment',
  (name) => {
    const adjustments = { [name]: 40 };
    const masked = renderColors(COLOR_CHART, { masks: [{ ...FULL_FRAME, adjustments }] });
    expect(getMaxDifference(masked.flat(), renderColors(COLOR_CHART, { adjustments }).flat())).toBeLessThanOrEqual(1);
  },
);
