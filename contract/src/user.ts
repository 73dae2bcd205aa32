import * as v from 'valibot';
import { defineEndpoint, emptySchema } from './endpoint';

const MAX_CAPTURE_COUNT = 1_000_000;

export const captureCounterSchema = v.object({
  capturesMonth: v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])$/)),
  cameraCapturesThisMonth: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_CAPTURE_COUNT)),
});

export type CaptureCounter = v.InferOutput<typeof captureCounterSchema>;

export const userSchema = v.object({
  id: v.string(),
  /** Null for an anonymous user. */
  email: v.nullable(v.string()),
  createdAt: v.string(),
  tier: v.picklist(['free', 'pro']),
  proExpiresAt: v.nullable(v.string()),
  ...captureCounterSchema.entries,
});

export type User = v.InferOutput<typeof userSchema>;

export const userEndpoints = {
  getUser: defineEndpoint('get', '/me', emptySchema, userSchema),
  deleteUser: defineEndpoint('delete', '/me', emptySchema, emptySchema),
  syncCaptures: defineEndpoint('post', '/me/captures', captureCounterSchema, userSchema),
};
