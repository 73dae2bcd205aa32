import * as v from 'valibot';
import { createId } from '../id';
import { adjustmentsSchema } from './adjustments';
import { createRangeField, createRangeSchema, nullableStringField } from './fields';

/** Masks use source coordinates, so a crop does not move them off their object. */
export const maskSchema = v.strictObject({
  id: v.optional(v.string(), createId),
  kind: v.picklist(['sky', 'subject', 'colorRange', 'brush', 'linear']),
  bitmapUri: nullableStringField,
  hue: v.optional(v.nullable(createRangeSchema(0, 360)), null),
  tolerance: createRangeField(0, 100, 30),
  invert: v.optional(v.boolean(), false),
  adjustments: v.optional(adjustmentsSchema, {}),
});
