import type { GraphicLayer } from '../../domain/editStack/layer';
import type { Rect, Size } from '../../domain/geometry';
import { getOverlayBounds } from '../../domain/layers/layerGeometry';
import { runInFrameScope } from '../renderContext';
import type { LayerResources } from './layerResources';
import { layOutText } from './textLayout';

/** Returns the bounds of a layer's content in layer units, or null while its font or image is not loaded. */
export function getLayerBounds(layer: GraphicLayer, resources: LayerResources, frameSize: Size): Rect | null {
  'worklet';
  const font = resources.fonts[layer.id];
  const overlay = resources.overlays[layer.id];
  if (layer.kind === 'text' && font) return runInFrameScope(() => layOutText(layer, font).bounds);
  return overlay ? getOverlayBounds(overlay.fit, frameSize) : null;
}
