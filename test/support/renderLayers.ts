import { readFile } from 'node:fs/promises';
import { findAsset } from '../../src/domain/asset';
import { AsyncCache } from '../../src/domain/AsyncCache';
import { loadLayerResources } from '../../src/jobs/layers/loadLayerResources';
import { renderTile } from '../../src/render/offscreen';

const services = {
  assetStore: { readBytes: (assetId) => readFile(`assets/${findAsset(assetId).path}`) },
  fontCache: new AsyncCache(8),
  overlayCache: new AsyncCache(2),
};

/** Loads the bundled fonts and overlays of `layers`. */
export function loadBundledResources(layers) {
  return loadLayerResources(services, layers);
}

/** Returns the RGBA pixels of `layers` over black, in `tile` of a frame of `size`. */
export async function renderLayers(layers, size, tile = { x: 0, y: 0, ...size }) {
  return new Uint8Array(renderTile(tile, [], { layers, resources: await loadBundledResources(layers) }, size));
}
