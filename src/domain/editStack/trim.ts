import * as v from 'valibot';

const timeSchema = v.pipe(v.number(), v.minValue(0));

/** The part of a clip that is kept, in source time. A null `outMs` is the end of the source. */
export const trimSchema = v.pipe(
  v.strictObject({ inMs: v.optional(timeSchema, 0), outMs: v.optional(v.nullable(timeSchema), null) }),
  v.check(({ inMs, outMs }) => outMs === null || outMs > inMs, 'outMs must be greater than inMs'),
);

export interface TimeRange {
  inMs: number;
  outMs: number;
}

export function resolveTrim({ inMs, outMs }: v.InferOutput<typeof trimSchema>, sourceDurationMs: number): TimeRange {
  'worklet';
  return { inMs: Math.min(inMs, sourceDurationMs), outMs: Math.min(outMs ?? Infinity, sourceDurationMs) };
}
