import { Skia } from '@shopify/react-native-skia';
import { findAsset } from '../../domain/asset';
import { getVisibleLayers, type Composition } from '../../domain/composition';
import type { Layer } from '../../domain/editStack/layer';
import { decodeImage } from '../../render/decodeImage';
import type { Graphics } from '../../render/layers/graphics';
import type { LayerResources, LoadedFont, LoadedOverlay } from '../../render/layers/layerResources';
import type { AppServices } from '../AppServices';

export function loadFont({ assetStore, fontCache }: AppServices, fontId: string): Promise<LoadedFont> {
  return fontCache.getOrLoad(fontId, async () => {
    const data = Skia.Data.fromBytes(new Uint8Array(await assetStore.readBytes(fontId)));
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
    if (!typeface) throw new Error(`Cannot decode the font ${fontId}`);
    const provider = Skia.TypefaceFontProvider.Make();
    provider.registerFont(typeface, fontId);
    return { family: fontId, provider };
  });
}

function loadOverlay({ assetStore, overlayCache }: AppServices, assetId: string): Promise<LoadedOverlay> {
  return overlayCache.getOrLoad(assetId, async () => {
    const defaults = findAsset(assetId)?.overlay;
    if (!defaults) throw new Error(`The catalog has no overlay with the id "${assetId}"`);
    return { image: decodeImage(await assetStore.readBytes(assetId), assetId), fit: defaults.fit };
  });
}

export async function loadLayerResources(services: AppServices, layers: Layer[]): Promise<LayerResources> {
  const resources: LayerResources = { fonts: {}, overlays: {} };
  for (const layer of layers) {
    if (layer.kind === 'text') resources.fonts[layer.id] = await loadFont(services, layer.fontId);
    if (layer.kind === 'overlay') resources.overlays[layer.id] = await loadOverlay(services, layer.assetId);
  }
  return resources;
}

export async function loadGraphics(services: AppServices, composition: Composition, timeMs: number): Promise<Graphics> {
  const { backgroundColor, template } = composition;
  const layers = getVisibleLayers(composition, timeMs);
  return {
    backgroundColor,
    template,
    layers,
    resources: await loadLayerResources(services, [...(template?.labels ?? []), ...layers]),
  };
}
