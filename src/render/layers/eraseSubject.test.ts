import { getMaxDifference } from '../../../test/support/images';
import { createColorFrame } from '../../../test/support/renderColors';
import { createOverlayLayer } from '../../domain/editStack/overlayLayer';
import { UNIT_RECT } from '../../domain/geometry';
import { createRasterImage } from '../image';
import { renderPixels } from '../offscreen';
import { drawScene } from '../scene';

const SIZE = { width: 40, height: 1 };
const BLACK_LAYER = createOverlayLayer({ assetId: 'black', behindSubject: true, transform: { scale: 4 } });
const WHITE_PIXELS = { kind: 'luminanceRange', minLuminance: 50, maxLuminance: 100, feather: 0 };

/** Returns a gray clip that is white from `startX` to `endX`. */
function createClip(startX, endX, edit = { subject: WHITE_PIXELS }, bounds = UNIT_RECT) {
  const colors = Array.from({ length: SIZE.width }, (_value, x) => Array(3).fill(x >= startX && x < endX ? 255 : 60));
  const time = { sourceTimeMs: 1000, sourceDurationMs: 1000, frameRate: 30 };
  return { ...createColorFrame(colors, edit), time, frameBounds: bounds, visibleBounds: bounds };
}

function createScene(clips, transition?) {
  const image = createRasterImage(Uint8Array.of(0, 0, 0, 255).buffer, { width: 1, height: 1 }, 'rgba8');
  const resources = { fonts: {}, overlays: { [BLACK_LAYER.id]: { image, fit: 'cover' } } };
  return { clips, transition, graphics: { layers: [BLACK_LAYER], resources } };
}

function renderRow(scene) {
  const pixels = new Uint8Array(renderPixels({ x: 0, y: 0, ...SIZE }, (canvas) => drawScene(canvas, scene, SIZE)));
  return [...pixels].filter((_code, index) => index % 4 === 1);
}

/** Returns the first and the last column that is mostly white. */
function getWhiteRange(scene) {
  const row = renderRow(scene);
  return [row.findIndex((code) => code > 160), row.findLastIndex((code) => code > 160)];
}

test('a layer over a composition covers all but the subject of its clip', () => {
  expect(renderRow(createScene([createClip(10, 20)]))).toEqual([
    ...Array(10).fill(0),
    ...Array(10).fill(255),
    ...Array(20).fill(0),
  ]);
});

test('the subject follows the bounds of its slot', () => {
  const clip = createClip(10, 20, { subject: WHITE_PIXELS }, { ...UNIT_RECT, x: 0.5, width: 0.5 });
  expect(getWhiteRange(createScene([clip]))).toEqual([25, 29]);
});

test('a slot without a subject hides the subject of a slot below it', () => {
  expect(Math.max(...renderRow(createScene([createClip(10, 20), createClip(10, 20, {})])))).toBe(0);
});

test.each([
  { type: 'zoom', params: { endScale: 150 } },
  { type: 'fisheye', params: { amount: 100, vignette: 0 } },
])('the subject follows $type', (effect) => {
  const clips = [createClip(10, 16, { subject: WHITE_PIXELS, fx: [effect] })];
  expect(getWhiteRange(createScene(clips))).toEqual(getWhiteRange({ clips }));
});

test('a dissolve fades one subject out and the next one in', () => {
  const row = renderRow(
    createScene([createClip(0, 10), createClip(30, 40)], { type: 'dissolve', progress: 0.5, seed: 0 }),
  );
  expect(getMaxDifference([row[5], row[20], row[35]], [79, 0, 79])).toBeLessThanOrEqual(1);
});
