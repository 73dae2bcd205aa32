import * as v from 'valibot';
import type { Point } from '../geometry';
import { createRangeSchema } from './fields';

export const CURVE_CHANNELS = ['rgb', 'r', 'g', 'b'] as const;

export type CurveChannel = (typeof CURVE_CHANNELS)[number];

export const IDENTITY_CURVE: Point[] = [
  { x: 0, y: 0 },
  { x: 1, y: 1 },
];

const pointSchema = v.strictObject({ x: createRangeSchema(0, 1), y: createRangeSchema(0, 1) });

const curveField = v.optional(
  v.pipe(
    v.array(pointSchema),
    v.minLength(2),
    v.check(
      (points) => points.every(({ x }, index) => index === 0 || x > points[index - 1].x),
      'The x values of a curve must be strictly increasing',
    ),
  ),
  IDENTITY_CURVE,
);

/** `rgb` applies to every channel, before the channel's own curve. */
export const curvesSchema = v.strictObject({ rgb: curveField, r: curveField, g: curveField, b: curveField });

export type Curves = v.InferOutput<typeof curvesSchema>;

export function isIdentityCurve(points: Point[]): boolean {
  'worklet';
  return points[0].x === 0 && points[points.length - 1].x === 1 && points.every(({ x, y }) => x === y);
}

export function countChangedCurves(curves: Curves): number {
  'worklet';
  return CURVE_CHANNELS.filter((channel) => !isIdentityCurve(curves[channel])).length;
}
