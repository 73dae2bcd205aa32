import type { EditStack } from '../editStack/editStack';
import { isGraphicLayer, type GraphicLayer, type Layer } from '../editStack/layer';
import type { OverlayLayer } from '../editStack/overlayLayer';
import type { TextLayer } from '../editStack/textLayer';
import { createId } from '../id';

/** In fractions of the frame. */
const DUPLICATE_OFFSET = 0.04;

export type LayerChanges = Partial<Omit<OverlayLayer, 'kind'> & Omit<TextLayer, 'kind'>>;

type LayerList = Pick<EditStack, 'layers'>;

export function updateLayer({ layers }: LayerList, id: string, changes: LayerChanges): LayerList {
  'worklet';
  return { layers: layers.map((layer) => (layer.id === id ? { ...layer, ...changes } : layer)) };
}

export function replaceLayer({ layers }: LayerList, id: string, replacements: Layer[]): LayerList {
  return { layers: layers.flatMap((layer) => (layer.id === id ? replacements : layer)) };
}

export function duplicateLayer(list: LayerList, layer: GraphicLayer): LayerList {
  const { x, y } = layer.transform;
  const transform = { ...layer.transform, x: x + DUPLICATE_OFFSET, y: y + DUPLICATE_OFFSET };
  return replaceLayer(list, layer.id, [layer, { ...layer, id: createId(), transform }]);
}

/** Swaps `layer` with the one above it (`offset` 1) or below it (-1). Returns null if there is none. */
export function reorderLayer({ layers }: LayerList, layer: GraphicLayer, offset: 1 | -1): LayerList | null {
  const graphicLayers = layers.filter(isGraphicLayer);
  const neighborIndex = graphicLayers.indexOf(layer) + offset;
  if (neighborIndex < 0 || neighborIndex >= graphicLayers.length) return null;
  const neighbor = graphicLayers[neighborIndex];
  const reordered = [...layers];
  reordered[layers.indexOf(layer)] = neighbor;
  reordered[layers.indexOf(neighbor)] = layer;
  return { layers: reordered };
}
