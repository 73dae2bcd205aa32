import * as v from 'valibot';
import { overlayLayerSchema, type OverlayLayer } from './overlayLayer';
import { patchLayerSchema } from './patchLayer';
import { textLayerSchema, type TextLayer } from './textLayer';

export const layerSchema = v.variant('kind', [overlayLayerSchema, textLayerSchema, patchLayerSchema]);

export type Layer = v.InferOutput<typeof layerSchema>;

/** A layer that is drawn over the graded frame. */
export type GraphicLayer = OverlayLayer | TextLayer;

export function isGraphicLayer(layer: Layer): layer is GraphicLayer {
  'worklet';
  return layer.kind !== 'patch';
}

export function getLayerAssetId(layer: GraphicLayer): string {
  return layer.kind === 'overlay' ? layer.assetId : layer.fontId;
}
