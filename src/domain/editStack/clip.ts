import * as v from 'valibot';
import type { MediaSource } from '../project';
import { createRangeField, createRangeSchema } from './fields';

export const TRANSITION_TYPES = ['dissolve', 'dipToBlack', 'filmBurn', 'lightLeak', 'whipPan'] as const;
export const MAX_FRAMING_ZOOM = 4;
export const MAX_FADE_MS = 5000;
export const MAX_TRANSITION_MS = 2000;

/** How a cropped source fills its bounds: `zoom` 1 just covers them, and `x` and `y` pan the overflow from 0 to 1. */
const framingSchema = v.strictObject({
  x: createRangeField(0, 1, 0.5),
  y: createRangeField(0, 1, 0.5),
  zoom: createRangeField(0, MAX_FRAMING_ZOOM, 1),
});

export type Framing = v.InferOutput<typeof framingSchema>;

export const CENTERED_FRAMING = v.parse(framingSchema, {});

const transitionSchema = v.strictObject({
  type: v.picklist(TRANSITION_TYPES),
  durationMs: createRangeSchema(0, MAX_TRANSITION_MS),
  seed: createRangeField(0, 1),
});

export type Transition = v.InferOutput<typeof transitionSchema>;

export const fadeFields = { fadeInMs: createRangeField(0, MAX_FADE_MS), fadeOutMs: createRangeField(0, MAX_FADE_MS) };

/** The fields of a timeline clip or a template slot, other than its own edit stack. The fades apply to its sound. */
export const clipFieldsSchema = v.strictObject({
  id: v.string(),
  source: v.custom<MediaSource>((input) => v.is(v.object({ sourceUri: v.string() }), input)),
  framing: v.optional(framingSchema, {}),
  volume: createRangeField(0, 1, 1),
  ...fadeFields,
  /** From the previous clip. */
  transition: v.optional(v.nullable(transitionSchema), null),
});
