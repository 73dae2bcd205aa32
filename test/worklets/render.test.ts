import { TRANSITION_TYPES } from '../../src/domain/editStack/clip';
import { UNIT_RECT } from '../../src/domain/geometry';
import { drawViewport } from '../../src/editing/canvas/drawViewport';
import { FITTED_VIEWPORT } from '../../src/editing/canvas/viewport';
import { renderDataUri, renderPixels, renderSceneUri, renderTile } from '../../src/render/offscreen';
import { createCubeText, invertColor } from '../support/cubeText';
import { EVERY_EFFECT, FULL_GRADE } from '../support/fullEdit';
import { COLOR_CHART, createColorFrame, createLookResources } from '../support/renderColors';
import { runInWorkletRuntime } from './workletRuntime';

const time = { sourceTimeMs: 500, sourceDurationMs: 1000, frameRate: 30 };

/** Returns a log frame in which every operation of the grade is active. */
async function createBusyFrame(fields = {}) {
  const shaperCubeText = createCubeText(2, invertColor).replace('\n', '\nLUT_1D_SIZE 2\n0 0 0\n1 1 1\n');
  const resources = await createLookResources(shaperCubeText);
  const masks = [{ kind: 'radial', adjustments: { exposure: 1, clarity: 10 } }];
  const frame = createColorFrame(
    COLOR_CHART,
    { ...FULL_GRADE, logTo709: true, lookId: 'test', masks, ...fields },
    { time, resources: { ...resources, sharedLook: { ...resources.look, strength: 20 } } },
  );
  return { ...frame, source: { ...frame.source, encoding: 'apple_log' } };
}

test('an export tile renders the same on a worklet runtime', async () => {
  const frame = await createBusyFrame();
  const tile = { x: 0, y: 0, ...frame.size };
  const frames = [{ frame, origin: tile, visibleRect: tile }];
  expect(Buffer.from(runInWorkletRuntime(renderTile, tile, frames))).toEqual(Buffer.from(renderTile(tile, frames)));
});

test('every effect over every operation renders the same on a worklet runtime', async () => {
  const frame = await createBusyFrame({ fx: EVERY_EFFECT });
  expect(runInWorkletRuntime(renderDataUri, frame)).toBe(renderDataUri(frame));
});

// A transition adds a pass around the glow's, which makes this the deepest nesting that the app draws.
test.each(TRANSITION_TYPES)('a %s between clips with every effect renders the same on a worklet runtime', (type) => {
  const frame = createColorFrame(COLOR_CHART, { fx: EVERY_EFFECT }, { time });
  const clip = { ...frame, frameBounds: UNIT_RECT, visibleBounds: UNIT_RECT };
  const scene = { timeMs: 0, clips: [clip, clip], transition: { type, durationMs: 500, seed: 0.5, progress: 0.3 } };
  const size = { width: 8, height: 4 };
  expect(runInWorkletRuntime(renderSceneUri, scene, size)).toBe(renderSceneUri(scene, size));
});

test('the pass between Prism and VHS renders the same on a worklet runtime', () => {
  const fx = [{ type: 'prism' }, { type: 'vhs' }];
  const frame = createColorFrame(COLOR_CHART, { fx }, { size: { width: 512, height: 2 } });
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
