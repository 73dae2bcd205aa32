import * as v from 'valibot';
import { defineEndpoint } from './endpoint';

export const MIN_ERASE_EDGE = 16;
export const MAX_ERASE_EDGE = 2048;

/** Two PNG or JPEG images of one size. The mask is white where the image is to be filled in. */
const eraseRequestSchema = v.object({ imageBase64: v.string(), maskBase64: v.string() });

export type EraseRequest = v.InferOutput<typeof eraseRequestSchema>;

/** The patch is a PNG of the image's size that is transparent outside the mask. */
export const eraseEndpoint = defineEndpoint(
  'post',
  '/erase',
  eraseRequestSchema,
  v.object({ patchBase64: v.string() }),
);
