import * as v from 'valibot';
import { createId } from '../id';
import { createRangeField, nullableStringField } from './fields';

/** The modes of W3C Compositing and Blending Level 1. */
export const BLEND_MODES = [
  'normal',
  'screen',
  'multiply',
  'overlay',
  'softLight',
  'hardLight',
  'lighten',
  'darken',
  'colorDodge',
  'colorBurn',
  'difference',
  'exclusion',
  'hue',
  'saturation',
  'color',
  'luminosity',
] as const;

export type BlendModeName = (typeof BLEND_MODES)[number];

export const MIN_LAYER_SCALE = 0.05;
export const MAX_LAYER_SCALE = 8;

/** `x` and `y` locate the layer's center in fractions of the cropped frame; `rot` is in degrees, clockwise. */
const transformSchema = v.strictObject({
  x: v.optional(v.number(), 0.5),
  y: v.optional(v.number(), 0.5),
  scale: createRangeField(MIN_LAYER_SCALE, MAX_LAYER_SCALE, 1),
  rot: v.optional(v.number(), 0),
});

export type LayerTransform = v.InferOutput<typeof transformSchema>;

/** The fields that overlays and text share. */
export const graphicLayerFields = {
  id: v.optional(v.string(), createId),
  blendMode: v.optional(v.picklist(BLEND_MODES), 'normal'),
  opacity: createRangeField(0, 1, 1),
  feather: createRangeField(0, 100),
  temp: createRangeField(-100, 100),
  tint: createRangeField(-100, 100),
  behindSubject: v.optional(v.boolean(), false),
  /** The subject's segmentation, and its brush and magic wand refinements. */
  occlusionMaskUri: nullableStringField,
  occlusionPaintUri: nullableStringField,
  transform: v.optional(transformSchema, {}),
  flipHorizontal: v.optional(v.boolean(), false),
  flipVertical: v.optional(v.boolean(), false),
  isHidden: v.optional(v.boolean(), false),
};
