import * as v from 'valibot';
import { CAMERA_ENCODING_IDS } from '../color/cameraEncodings';

/** The user's corrections to what was detected in the source file. Null keeps the detected value. */
export const sourceOverrideSchema = v.strictObject({
  encoding: v.optional(v.nullable(v.picklist(CAMERA_ENCODING_IDS)), null),
  /** The code values that span the signal: 0 to 1023 if `full`, and 64 to 940 if `limited`. */
  range: v.optional(v.nullable(v.picklist(['full', 'limited'])), null),
});
