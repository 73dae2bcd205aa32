import * as v from 'valibot';

export const HEALTH_PATH = '/health';

export const healthSchema = v.object({ status: v.picklist(['ok', 'databaseUnavailable']) });

export type Health = v.InferOutput<typeof healthSchema>;
