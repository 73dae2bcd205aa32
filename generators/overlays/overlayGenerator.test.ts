import sharp from 'sharp';
import { getCorrelation, renderSignature } from '../../test/support/overlaySimilarity';
import { OVERLAY_CATEGORIES } from '../../src/domain/layers/layerAssets';
import * as overlaySets from './categories';
import { listOverlays } from './overlayGenerator';

const RENDER_ALL_TIMEOUT_MS = 300_000;
const overlays = listOverlays();

test('there are at least 340 overlays in at least 15 categories', () => {
  expect(overlays.length).toBeGreaterThanOrEqual(340);
  expect(OVERLAY_CATEGORIES.length).toBeGreaterThanOrEqual(15);
});

test.each(OVERLAY_CATEGORIES)('%s has at least 6 designs with at most 4 variants', (category) => {
  expect(Object.keys(overlaySets[category].designs).length).toBeGreaterThanOrEqual(6);
  expect(overlaySets[category].variantCount).toBeLessThanOrEqual(4);
});

test.each(OVERLAY_CATEGORIES)('%s ships 2 free overlays at 2048 px', async (category) => {
  const freeOverlays = overlays.filter(({ asset }) => asset.category === category && !asset.premium);
  const images = await Promise.all(freeOverlays.map(({ asset }) => sharp(`assets/${asset.path}`).metadata()));
  expect(images.map(({ width }) => width)).toEqual([2048, 2048]);
});

test('an overlay renders the same pixels on every run', async () => {
  expect(await overlays[0].renderThumbnail()).toEqual(await overlays[0].renderThumbnail());
});

test(
  'no two overlays correlate above 0.9',
  async () => {
    const signatures = new Map();
    const similarPairs = [];
    for (const overlay of overlays) {
      const signature = await renderSignature(overlay);
      for (const [otherId, otherSignature] of signatures) {
        if (!(getCorrelation(signature, otherSignature) <= 0.9)) similarPairs.push([overlay.asset.id, otherId]);
      }
      signatures.set(overlay.asset.id, signature);
    }
    expect(similarPairs).toEqual([]);
  },
  RENDER_ALL_TIMEOUT_MS,
);
