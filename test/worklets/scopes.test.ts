import { SCOPE_PLOT_SIZE, SCOPE_TYPES } from '../../src/domain/scopes';
import { drawScope } from '../../src/editing/scopes/drawScope';
import { bakeGrade } from '../../src/render/analysis/bakeGrade';
import { measureScope } from '../../src/render/analysis/measureScope';
import { renderPixels } from '../../src/render/offscreen';
import { COLOR_CHART, createColorFrame } from '../support/renderColors';
import { runInWorkletRuntime } from './workletRuntime';

const frame = createColorFrame(COLOR_CHART, { adjustments: { exposure: 1, shadows: 30 } });

test.each(SCOPE_TYPES)('the %s is the same on a worklet runtime', (type) => {
  const renderScope = (run) => {
    const { pixels, ...marks } = run(measureScope, type, frame);
    const plot = { ...marks, pixels: Uint8Array.from(new Uint8Array(pixels)).buffer };
    const tile = { x: 0, y: 0, ...SCOPE_PLOT_SIZE };
    return Buffer.from(renderPixels(tile, (canvas) => run(drawScope, canvas, type, plot, SCOPE_PLOT_SIZE)));
  };
  expect(renderScope(runInWorkletRuntime)).toEqual(renderScope((worklet, ...args) => worklet(...args)));
});

test('bakeGrade returns the same on a worklet runtime', () => {
  expect([...runInWorkletRuntime(bakeGrade, frame, 20)]).toEqual([...bakeGrade(frame, 20)]);
});
