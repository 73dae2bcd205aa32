import { HSL_BANDS } from '../../src/domain/editStack/hsl';
import { drawFrame } from '../../src/render/drawFrame';
import { renderPixels } from '../../src/render/offscreen';
import { COLOR_CHART, createColorFrame } from '../support/renderColors';
import { runInWorkletRuntime } from './workletRuntime';

test('a tabulated grade draws the same on a worklet runtime', () => {
  const editStack = { hsl: HSL_BANDS.map(() => ({ h: 20, s: 0, l: 0 })), splitTone: { shadowSaturation: 30 } };
  const frame = createColorFrame(COLOR_CHART, editStack, { size: { width: 1000, height: 1000 } });
  const renderRow = (draw) => Buffer.from(renderPixels({ x: 0, y: 0, width: 1000, height: 1 }, draw));
  expect(renderRow((canvas) => runInWorkletRuntime(drawFrame, canvas, frame))).toEqual(
    renderRow((canvas) => drawFrame(canvas, frame)),
  );
});
