import * as v from 'valibot';
import { graphicLayerFields } from './layerFields';

export const overlayLayerSchema = v.strictObject({
  ...graphicLayerFields,
  kind: v.literal('overlay'),
  assetId: v.string(),
});

export type OverlayLayer = v.InferOutput<typeof overlayLayerSchema>;

export function createOverlayLayer(fields: Omit<v.InferInput<typeof overlayLayerSchema>, 'kind'>): OverlayLayer {
  return v.parse(overlayLayerSchema, { ...fields, kind: 'overlay' });
}
