import { getMaxDifference } from '../../test/support/images';
import { COLOR_CHART, renderColors } from '../../test/support/renderColors';
import { getRenderContext } from './renderContext';

const pinnedOperations = [
  'detail',
  'whiteBalance',
  'exposure',
  'dehaze',
  'localTone',
  'tone',
  'saturation',
  'vignette',
  'fade',
  'curves',
  'hsl',
  'splitTone',
];

test('a neutral edit returns the source pixels', () => {
  expect(renderColors(COLOR_CHART, {})).toEqual(COLOR_CHART);
});

test('pinned operations at their neutral values change nothing', () => {
  expect(getMaxDifference(renderColors(COLOR_CHART, {}, { pinnedOperations }).flat(), COLOR_CHART.flat())).toBe(0);
});

test('changing a pinned operation compiles no shader', () => {
  renderColors(COLOR_CHART, {}, { pinnedOperations });
  const effectCount = getRenderContext().effects.size;
  renderColors(
    COLOR_CHART,
    { adjustments: { exposure: 1, temp: 20, contrast: 30, vibrance: 40, shadows: 50, sharpening: 60 } },
    { pinnedOperations },
  );
  expect(getRenderContext().effects.size).toBe(effectCount);
});

test('a frame leaves no undisposed object', () => {
  renderColors(COLOR_CHART, { adjustments: { exposure: 1 } });
  expect(getRenderContext().frameObjects).toEqual([]);
});
