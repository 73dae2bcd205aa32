import { COLOR_CHART, renderColors } from '../../test/support/renderColors';
import { FX_TYPES } from '../domain/editStack/fx';
import { getRenderContext } from './renderContext';

test.each(FX_TYPES)('%s changes nothing while it is pinned at an amount of 0', (type) => {
  expect(renderColors(COLOR_CHART, {}, { pinnedOperations: [type] })).toEqual(COLOR_CHART);
});

test.each(FX_TYPES)('raising the amount of a pinned %s compiles no shader', (type) => {
  renderColors(COLOR_CHART, {}, { pinnedOperations: [type] });
  const effectCount = getRenderContext().effects.size;
  renderColors(COLOR_CHART, { fx: [{ type, params: { amount: 80 } }] });
  expect(getRenderContext().effects.size).toBe(effectCount);
});
