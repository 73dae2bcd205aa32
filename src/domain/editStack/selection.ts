import * as v from 'valibot';
import { createId } from '../id';
import { createRangeField, createRangeSchema, nullableStringField } from './fields';

export const SELECTION_KINDS = ['subject', 'sky', 'brush', 'linear', 'radial', 'colorRange', 'luminanceRange'] as const;

export type SelectionKind = (typeof SELECTION_KINDS)[number];

/** The kinds that a model selects. */
export type SegmentedKind = 'subject' | 'sky';

const pointSchema = v.strictObject({ x: v.number(), y: v.number() });

/** An area of the source. Its points are fractions of the source, so a crop does not move it off its object. */
export const selectionSchema = v.strictObject({
  id: v.optional(v.string(), createId),
  kind: v.picklist(SELECTION_KINDS),
  /** The stored segmentation of `subject` and `sky`. */
  bitmapUri: nullableStringField,
  /** `colorRange` selects `hue` ± `tolerance`, in degrees. */
  hue: v.optional(v.nullable(createRangeSchema(0, 360)), null),
  tolerance: createRangeField(0, 100, 30),
  minLuminance: createRangeField(0, 100, 60),
  maxLuminance: createRangeField(0, 100, 100),
  /** `linear` fades out from `start` to `end`. `radial` is the ellipse around `start` with a bounding corner at `end`. */
  start: v.optional(pointSchema, { x: 0.5, y: 0.2 }),
  end: v.optional(pointSchema, { x: 0.5, y: 0.6 }),
  /** The edge of `radial` and `luminanceRange`. */
  feather: createRangeField(0, 100, 50),
  /** The brush and magic wand refinements: a gray image in which white adds and black removes. */
  paintUri: nullableStringField,
  invert: v.optional(v.boolean(), false),
});

export type Selection = v.InferOutput<typeof selectionSchema>;

export function isSegmentedKind(kind: SelectionKind): kind is SegmentedKind {
  return kind === 'subject' || kind === 'sky';
}

export function createSelection(fields: v.InferInput<typeof selectionSchema>): Selection {
  return v.parse(selectionSchema, fields);
}
