import { NEUTRAL_EDIT_STACK } from '../../src/domain/editStack/editStack';
import { FX_TYPES } from '../../src/domain/editStack/fx';
import { UNIT_RECT } from '../../src/domain/geometry';
import { drawViewport } from '../../src/editing/canvas/drawViewport';
import { FITTED_VIEWPORT } from '../../src/editing/canvas/viewport';
import { renderDataUri, renderPixels, renderTile } from '../../src/render/offscreen';
import { createCubeText, invertColor } from '../support/cubeText';
import { COLOR_CHART, createColorFrame, createLookResources } from '../support/renderColors';
import { runInWorkletRuntime } from './workletRuntime';

/** Returns a frame in which every operation is active. */
async function createBusyFrame() {
  const adjustments = Object.fromEntries(Object.keys(NEUTRAL_EDIT_STACK.adjustments).map((name) => [name, 2]));
  const shaperCubeText = createCubeText(2, invertColor).replace('\n', '\nLUT_1D_SIZE 2\n0 0 0\n1 1 1\n');
  return createColorFrame(
    COLOR_CHART,
    {
      adjustments,
      curves: {
        r: [
          { x: 0, y: 0.1 },
          { x: 0.5, y: 0.4 },
          { x: 1, y: 1 },
        ],
      },
      hsl: NEUTRAL_EDIT_STACK.hsl.map(() => ({ h: 10, s: 10, l: 10 })),
      lookId: 'test',
      splitTone: { shadowSaturation: 20 },
    },
    { resources: await createLookResources(shaperCubeText) },
  );
}

test('an export tile renders the same on a worklet runtime', async () => {
  const frame = await createBusyFrame();
  const tile = { x: 0, y: 0, ...frame.size };
  const frames = [{ frame, origin: tile, visibleRect: tile }];
  expect(Buffer.from(runInWorkletRuntime(renderTile, tile, frames))).toEqual(Buffer.from(renderTile(tile, frames)));
});

test('every effect renders the same on a worklet runtime', () => {
  const fx = FX_TYPES.map((type) => ({ type, params: type === 'vhs' ? { date: '1998-07-04' } : {} }));
  const time = { sourceTimeMs: 500, sourceDurationMs: 1000, frameRate: 30 };
  const frame = createColorFrame(COLOR_CHART, { fx }, { time });
  expect(runInWorkletRuntime(renderDataUri, frame)).toBe(renderDataUri(frame));
});

test('a look thumbnail renders the same on a worklet runtime', async () => {
  const frame = await createBusyFrame();
  expect(runInWorkletRuntime(renderDataUri, frame)).toBe(renderDataUri(frame));
});

test('the Editor canvas renders the same on a worklet runtime', async () => {
  const frame = await createBusyFrame();
  const tile = { x: 0, y: 0, ...frame.size };
  const content = {
    frame,
    detail: { source: frame.source, frameBounds: UNIT_RECT },
    viewport: FITTED_VIEWPORT,
    pixelSize: frame.size,
  };
  const actual = renderPixels(tile, (canvas) => runInWorkletRuntime(drawViewport, canvas, content));
  expect(Buffer.from(actual)).toEqual(Buffer.from(renderPixels(tile, (canvas) => drawViewport(canvas, content))));
});
