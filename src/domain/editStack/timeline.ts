import * as v from 'valibot';
import { fadeFields } from './clip';
import { createRangeField } from './fields';

export const ASPECT_RATIOS = ['9:16', '4:5', '1:1', '16:9'] as const;
export const TIMELINE_FRAME_RATES = [24, 25, 30, 60] as const;

const timeSchema = v.pipe(v.number(), v.minValue(0));

/** The part `inMs` to `outMs` of an item plays from `startMs` of the timeline. */
const timingFields = { startMs: timeSchema, inMs: timeSchema, outMs: timeSchema, ...fadeFields };

const audioItemSchema = v.strictObject({
  id: v.string(),
  track: v.picklist(['music', 'sfx', 'voice']),
  name: v.string(),
  /** The artist and license of a catalog track. */
  credit: v.optional(v.string()),
  sourceUri: v.string(),
  sourceDurationMs: timeSchema,
  volume: createRangeField(0, 1, 1),
  ...timingFields,
});

export type AudioItem = v.InferOutput<typeof audioItemSchema>;

/** What a timeline adds to its edit stack, whose `clips`, `layers` and look are its video, text and overall look. */
export const timelineSchema = v.strictObject({
  aspectRatio: v.optional(v.picklist(ASPECT_RATIOS), '9:16'),
  frameRate: v.optional(v.picklist(TIMELINE_FRAME_RATES), 30),
  audioItems: v.optional(v.array(audioItemSchema), []),
  /** By layer id. */
  layerTimings: v.optional(v.record(v.string(), v.strictObject(timingFields)), {}),
});

export type Timeline = v.InferOutput<typeof timelineSchema>;
