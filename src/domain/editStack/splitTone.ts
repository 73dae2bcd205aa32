import * as v from 'valibot';
import { createRangeField } from './fields';

export const splitToneSchema = v.strictObject({
  shadowHue: createRangeField(0, 360, 210),
  shadowSaturation: createRangeField(0, 100),
  highlightHue: createRangeField(0, 360, 40),
  highlightSaturation: createRangeField(0, 100),
  balance: createRangeField(-100, 100),
});

export type SplitTone = v.InferOutput<typeof splitToneSchema>;
