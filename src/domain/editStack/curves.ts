import * as v from 'valibot';
import { createRangeSchema } from './fields';

const pointSchema = v.strictObject({ x: createRangeSchema(0, 1), y: createRangeSchema(0, 1) });

const curveField = v.optional(v.pipe(v.array(pointSchema), v.minLength(2)), [
  { x: 0, y: 0 },
  { x: 1, y: 1 },
]);

export const curvesSchema = v.strictObject({ rgb: curveField, r: curveField, g: curveField, b: curveField });
