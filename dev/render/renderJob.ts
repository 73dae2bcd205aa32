import * as v from 'valibot';
import { CAMERA_ENCODING_IDS } from '../../src/domain/color/cameraEncodings';

export const renderJobSchema = v.strictObject({
  inputPath: v.string(),
  outputPath: v.string(),
  lutPath: v.optional(v.string()),
  lutInputEncoding: v.optional(v.picklist(CAMERA_ENCODING_IDS)),
  sourceEncoding: v.optional(v.picklist(CAMERA_ENCODING_IDS)),
  tier: v.optional(v.picklist(['free', 'pro']), 'pro'),
  editStack: v.optional(v.record(v.string(), v.unknown()), {}),
});

export type RenderJob = v.InferOutput<typeof renderJobSchema>;

declare global {
  /** Runs `job` on the files in the page's two inputs and downloads the result. Resolves with the error message, if any. */
  var runRenderJob: (job: RenderJob) => Promise<string | null>;
}
