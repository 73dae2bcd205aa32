import * as v from 'valibot';
import { createId } from '../id';
import { createRangeField, nullableStringField } from './fields';
import { patchLayerSchema } from './patchLayer';

/** `x` and `y` locate the layer's center in fractions of the cropped frame; `rot` is in degrees. */
const transformSchema = v.strictObject({
  x: v.optional(v.number(), 0.5),
  y: v.optional(v.number(), 0.5),
  scale: v.optional(v.number(), 1),
  rot: v.optional(v.number(), 0),
});

const frameLayerSchema = v.strictObject({
  id: v.optional(v.string(), createId),
  kind: v.picklist(['overlay', 'text']),
  assetId: nullableStringField,
  text: nullableStringField,
  fontId: nullableStringField,
  blendMode: v.optional(v.string(), 'normal'),
  opacity: createRangeField(0, 1, 1),
  feather: createRangeField(0, 100),
  temp: createRangeField(-100, 100),
  tint: createRangeField(-100, 100),
  behindSubject: v.optional(v.boolean(), false),
  occlusionMaskUri: nullableStringField,
  transform: v.optional(transformSchema, {}),
});

export const layerSchema = v.variant('kind', [frameLayerSchema, patchLayerSchema]);

export type Layer = v.InferOutput<typeof layerSchema>;
