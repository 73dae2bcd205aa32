import { blendColors } from '../../../test/support/blendReference';
import { getMaxDifference } from '../../../test/support/images';
import { COLOR_CHART, renderColors } from '../../../test/support/renderColors';
import { renderLayers } from '../../../test/support/renderLayers';
import { BLEND_MODES } from '../../domain/editStack/layerFields';
import { createOverlayLayer } from '../../domain/editStack/overlayLayer';
import { createTextLayer } from '../../domain/editStack/textLayer';
import { NO_RENDER_RESOURCES } from '../frame';
import { createRasterImage } from '../image';

const BLACK_ROW = Array(32).fill([0, 0, 0]);
const GRAY = [128, 128, 128];

/** Renders `colors` under an overlay that has `leftColor` in its left half and `rightColor` in its right half. */
function renderOverlay(colors, fields, leftColor, rightColor = leftColor) {
  const row = [...leftColor, 255, ...rightColor, 255];
  const image = createRasterImage(Uint8Array.from([...row, ...row]).buffer, { width: 2, height: 2 }, 'rgba8');
  const layer = createOverlayLayer({ assetId: 'test', ...fields });
  const resources = { ...NO_RENDER_RESOURCES, overlays: { [layer.id]: { image, fit: 'cover' } } };
  return renderColors(colors, { layers: [layer] }, { resources });
}

/** Returns the center of brightness in fractions of a square frame. */
async function measureCentroid(layer, edge) {
  const codes = (await renderLayers([layer], { width: edge, height: edge })).filter((_code, index) => index % 4 === 0);
  const sumWeighted = (getWeight) => codes.reduce((sum, code, index) => sum + code * getWeight(index), 0);
  const sums = [sumWeighted((index) => (index % edge) + 0.5), sumWeighted((index) => Math.floor(index / edge) + 0.5)];
  return sums.map((sum) => sum / sumWeighted(() => edge));
}

test.each(BLEND_MODES)('%s matches the W3C formula within 1 code value', (blendMode) => {
  const source = [200, 110, 40];
  const toUnit = (color) => color.map((code) => code / 255);
  const expected = COLOR_CHART.flatMap((backdrop) => blendColors(blendMode, toUnit(backdrop), toUnit(source)));
  const actual = renderOverlay(COLOR_CHART, { blendMode }, source).flat();
  expect(
    getMaxDifference(
      actual,
      expected.map((channel) => channel * 255),
    ),
  ).toBeLessThanOrEqual(1);
});

test('opacity mixes the layer with the frame', () => {
  expect(renderOverlay(BLACK_ROW, { opacity: 0.5 }, GRAY)[16]).toEqual([64, 64, 64]);
});

test('a hidden layer is not drawn', () => {
  expect(renderOverlay(BLACK_ROW, { isHidden: true }, GRAY)).toEqual(BLACK_ROW);
});

test('feather fades the edge of an overlay and keeps its center', () => {
  const colors = renderOverlay(BLACK_ROW, { feather: 50 }, GRAY);
  expect(colors[0][0]).toBeLessThan(5);
  expect(colors[16]).toEqual(GRAY);
});

test('a positive temp warms the layer', () => {
  const [red, , blue] = renderOverlay(BLACK_ROW, { temp: 60 }, GRAY)[16];
  expect(red).toBeGreaterThan(blue + 15);
});

test('flipHorizontal mirrors the layer', () => {
  expect(renderOverlay(BLACK_ROW, { flipHorizontal: true }, [255, 0, 0], GRAY)[0]).toEqual(GRAY);
});

test('a layer has the same relative position at preview and export sizes', async () => {
  const layer = createTextLayer({ text: 'Lisbon', transform: { x: 0.4, y: 0.7, scale: 1.5, rot: 20 } });
  expect(getMaxDifference(await measureCentroid(layer, 200), await measureCentroid(layer, 800))).toBeLessThan(
    0.5 / 200,
  );
});

test('the edge of a glyph is at most 1 px wide at 6000 px', async () => {
  const layer = createTextLayer({ text: 'I', fontId: 'inter', opacity: 0.999, transform: { scale: 3 } });
  const row = await renderLayers([layer], { width: 6000, height: 4000 }, { x: 3000, y: 2000, width: 200, height: 1 });
  const codes = row.filter((_code, index) => index % 4 === 0);
  expect([codes[0], codes[199]]).toEqual([255, 0]);
  expect(codes.filter((code) => code > 0 && code < 255).length).toBeLessThanOrEqual(1);
});

test.each([
  { outlineWidth: 50, outlineColor: '#ff0000' },
  { shadowOpacity: 100, shadowBlur: 0, shadowColor: '#ff0000' },
  { backgroundOpacity: 100, backgroundColor: '#ff0000' },
])('%j draws its color around black text', async (fields) => {
  const layer = createTextLayer({ text: 'H', color: '#000000', transform: { scale: 6 }, ...fields });
  const pixels = await renderLayers([layer], { width: 96, height: 96 });
  expect(pixels.some((code, index) => index % 4 === 0 && code > 240)).toBe(true);
});
