import * as v from 'valibot';

export function createRangeSchema(min: number, max: number) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

/** Returns the schema of a number from `min` to `max` that takes `defaultValue` when omitted. */
export function createRangeField(min: number, max: number, defaultValue = 0) {
  return v.optional(createRangeSchema(min, max), defaultValue);
}

export const nullableStringField = v.optional(v.nullable(v.string()), null);
