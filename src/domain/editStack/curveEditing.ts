import type { Point } from '../geometry';
import { clamp } from '../math';
import { createMonotoneSpline } from '../monotoneSpline';
import { IDENTITY_CURVE } from './curves';

const MAX_POINT_COUNT = 16;
const MIN_POINT_SPACING = 0.02;

/** Returns the index of the point that is horizontally nearest to `x`, or -1 if none is within `tolerance`. */
export function findCurvePoint(points: Point[], x: number, tolerance: number): number {
  'worklet';
  const distances = points.map((point) => Math.abs(point.x - x));
  const minDistance = Math.min(...distances);
  return minDistance <= tolerance ? distances.indexOf(minDistance) : -1;
}

/** Returns the curve with a point within `tolerance` of `x`, and its index. A new point lies on the curve. */
export function ensureCurvePoint(points: Point[], x: number, tolerance: number): { points: Point[]; index: number } {
  'worklet';
  const existingIndex = findCurvePoint(points, x, points.length < MAX_POINT_COUNT ? tolerance : 1);
  if (existingIndex >= 0) return { points, index: existingIndex };
  const index = points.filter((point) => point.x < x).length;
  const point = { x, y: clamp(createMonotoneSpline(points)(x), 0, 1) };
  return { points: [...points.slice(0, index), point, ...points.slice(index)], index };
}

/** Moves a point toward `target`, within the unit square and between its neighbors. */
export function moveCurvePoint(points: Point[], index: number, target: Point): Point[] {
  'worklet';
  const { x } = points[index];
  const minX = index === 0 ? 0 : Math.min(x, points[index - 1].x + MIN_POINT_SPACING);
  const maxX = index === points.length - 1 ? 1 : Math.max(x, points[index + 1].x - MIN_POINT_SPACING);
  const moved = { x: clamp(target.x, minX, maxX), y: clamp(target.y, 0, 1) };
  return points.map((point, pointIndex) => (pointIndex === index ? moved : point));
}

/** Removes a point. The first and the last one return to their corners instead. */
export function removeCurvePoint(points: Point[], index: number): Point[] {
  'worklet';
  if (index === 0) return moveCurvePoint(points, index, IDENTITY_CURVE[0]);
  if (index === points.length - 1) return moveCurvePoint(points, index, IDENTITY_CURVE[1]);
  return points.filter((_point, pointIndex) => pointIndex !== index);
}
