import * as v from 'valibot';
import { createRangeField } from './fields';

export const MAX_EXPOSURE_EV = 5;

export const adjustmentsSchema = v.strictObject({
  exposure: createRangeField(-MAX_EXPOSURE_EV, MAX_EXPOSURE_EV),
  contrast: createRangeField(-100, 100),
  highlights: createRangeField(-100, 100),
  shadows: createRangeField(-100, 100),
  whites: createRangeField(-100, 100),
  blacks: createRangeField(-100, 100),
  temp: createRangeField(-100, 100),
  tint: createRangeField(-100, 100),
  saturation: createRangeField(-100, 100),
  vibrance: createRangeField(-100, 100),
  clarity: createRangeField(-100, 100),
  dehaze: createRangeField(-100, 100),
  fade: createRangeField(0, 100),
  vignette: createRangeField(-100, 100),
  sharpening: createRangeField(0, 100),
  noiseReduction: createRangeField(0, 100),
});

/** Zero is the neutral value of every adjustment. */
export type Adjustments = v.InferOutput<typeof adjustmentsSchema>;

export type AdjustmentName = keyof Adjustments;
