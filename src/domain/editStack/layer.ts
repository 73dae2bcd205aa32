import * as v from 'valibot';
import { overlayLayerSchema, type OverlayLayer } from './overlayLayer';
import { textLayerSchema, type TextLayer } from './textLayer';

export const layerSchema = v.variant('kind', [overlayLayerSchema, textLayerSchema]);

export type Layer = v.InferOutput<typeof layerSchema>;

/** A layer that is drawn over the graded frame. */
export type GraphicLayer = OverlayLayer | TextLayer;

export function isGraphicLayer(layer: Layer): layer is GraphicLayer {
  'worklet';
  return ['overlay', 'text'].includes(layer.kind);
}

export function getLayerAssetId(layer: GraphicLayer): string {
  return layer.kind === 'overlay' ? layer.assetId : layer.fontId;
}
