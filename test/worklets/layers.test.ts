import { readFile } from 'node:fs/promises';
import * as v from 'valibot';
import { formatHexColor } from '../../src/domain/color/hexColor';
import { CENTERED_FRAMING } from '../../src/domain/editStack/clip';
import { NEUTRAL_EDIT_STACK } from '../../src/domain/editStack/editStack';
import { createOverlayLayer } from '../../src/domain/editStack/overlayLayer';
import { templateFileSchema } from '../../src/domain/editStack/template';
import { createTextLayer } from '../../src/domain/editStack/textLayer';
import { UNIT_RECT } from '../../src/domain/geometry';
import { updateLayer } from '../../src/domain/layers/layerEditing';
import { getLayerDistance } from '../../src/domain/layers/layerGeometry';
import { findSnapTargets } from '../../src/domain/layers/snapping';
import { dragFraming, findSlotIndex, setSlotFraming } from '../../src/domain/template/slotEditing';
import { applyLiveEdits } from '../../src/editing/canvas/applyLiveEdits';
import { drawLayerGuides } from '../../src/editing/layers/drawLayerGuides';
import { NO_RENDER_RESOURCES } from '../../src/render/frame';
import { renderFontSample } from '../../src/render/layers/fontSample';
import { renderDataUri, renderDrawingUri, renderSceneUri } from '../../src/render/offscreen';
import { COLOR_CHART, createColorFrame } from '../support/renderColors';
import { loadBundledResources } from '../support/renderLayers';
import { runInWorkletRuntime } from './workletRuntime';

const RECT = { x: 0, y: 0, width: 32, height: 40 };
const TEXT = createTextLayer({
  text: 'Two\nlines',
  outlineWidth: 20,
  shadowOpacity: 50,
  backgroundOpacity: 50,
  feather: 10,
  behindSubject: true,
});
const LAYERS = [createOverlayLayer({ assetId: 'sun/sun_01', blendMode: 'screen', temp: 20 }), TEXT];
const CLIP = {
  id: 'clip',
  source: { width: 60, height: 40 },
  framing: CENTERED_FRAMING,
  editStack: NEUTRAL_EDIT_STACK,
};
const SCENE = { clips: [{ id: 'clip', resources: {}, visibleBounds: UNIT_RECT }], graphics: { layers: LAYERS } };

test('layers render the same on a worklet runtime', async () => {
  const resources = { ...NO_RENDER_RESOURCES, ...(await loadBundledResources(LAYERS)) };
  const frame = createColorFrame(COLOR_CHART, { layers: LAYERS }, { size: RECT, resources });
  expect(runInWorkletRuntime(renderDataUri, frame)).toBe(renderDataUri(frame));
});

test('a layer behind the warped subjects of a transition renders the same on a worklet runtime', async () => {
  const edit = { subject: { kind: 'luminanceRange' }, fx: [{ type: 'zoom' }, { type: 'fisheye' }] };
  const time = { sourceTimeMs: 500, sourceDurationMs: 1000, frameRate: 30 };
  const clip = { ...createColorFrame(COLOR_CHART, edit, { time }), frameBounds: UNIT_RECT, visibleBounds: UNIT_RECT };
  const scene = {
    clips: [clip, { ...clip, editStack: NEUTRAL_EDIT_STACK }],
    transition: { type: 'filmBurn', seed: 0.5, progress: 0.3 },
    graphics: { layers: [TEXT], resources: await loadBundledResources([TEXT]) },
  };
  expect(runInWorkletRuntime(renderSceneUri, scene, RECT)).toBe(renderSceneUri(scene, RECT));
});

test('a template renders the same on a worklet runtime', async () => {
  const template = v.parse(
    templateFileSchema,
    JSON.parse(await readFile('assets/templates/filmScan/light_table_4x5.json', 'utf8')),
  );
  const scene = {
    clips: [],
    graphics: { template, layers: [], resources: await loadBundledResources(template.labels) },
  };
  expect(runInWorkletRuntime(renderSceneUri, scene, RECT)).toBe(renderSceneUri(scene, RECT));
});

test('a font sample renders the same on a worklet runtime', async () => {
  const font = (await loadBundledResources([TEXT])).fonts[TEXT.id];
  expect(runInWorkletRuntime(renderFontSample, TEXT, font, RECT)).toBe(renderFontSample(TEXT, font, RECT));
});

test('layer guides render the same on a worklet runtime', async () => {
  const guides = {
    layer: TEXT,
    resources: await loadBundledResources([TEXT]),
    snapTargets: { x: 0.5, y: 0.5 },
    frameRect: RECT,
  };
  expect(renderDrawingUri(RECT, (canvas) => runInWorkletRuntime(drawLayerGuides, canvas, guides))).toBe(
    renderDrawingUri(RECT, (canvas) => drawLayerGuides(canvas, guides)),
  );
});

test.each([
  ['applyLiveEdits', applyLiveEdits, [SCENE, { clips: [CLIP], layers: LAYERS }, RECT]],
  ['dragFraming', dragFraming, [CLIP, UNIT_RECT, RECT, { x: 2, y: 2, scale: 1.1 }]],
  ['findSlotIndex', findSlotIndex, [[UNIT_RECT], RECT]],
  ['findSnapTargets', findSnapTargets, [TEXT.transform, [], RECT]],
  ['formatHexColor', formatHexColor, [{ h: 30, s: 50, v: 80 }]],
  ['getLayerDistance', getLayerDistance, [TEXT, RECT, RECT, RECT]],
  ['setSlotFraming', setSlotFraming, [[CLIP], 0, { zoom: 2 }]],
  ['updateLayer', updateLayer, [{ layers: LAYERS }, TEXT.id, { feather: 1 }]],
])('%s returns the same on a worklet runtime', (_name, worklet, args) => {
  expect(runInWorkletRuntime(worklet, ...args)).toEqual(worklet(...args));
});
