import * as v from 'valibot';
import { createRangeField } from './fields';

export const HSL_BANDS = ['red', 'orange', 'yellow', 'green', 'aqua', 'blue', 'purple', 'magenta'] as const;

const bandSchema = v.strictObject({
  h: createRangeField(-100, 100),
  s: createRangeField(-100, 100),
  l: createRangeField(-100, 100),
});

/** One entry per band, in the order of `HSL_BANDS`. */
export const hslSchema = v.pipe(v.array(bandSchema), v.length(HSL_BANDS.length));

export type HslBand = v.InferOutput<typeof bandSchema>;
