import type { Point } from './geometry';
import { clamp } from './math';

function getSecant(start: Point, end: Point): number {
  'worklet';
  return (end.y - start.y) / (end.x - start.x);
}

/** The weighted harmonic mean of the adjacent secants (Fritsch and Butland, 1984), and zero at a local extremum. */
function getTangent(points: Point[], index: number): number {
  'worklet';
  if (index === 0) return getSecant(points[0], points[1]);
  if (index === points.length - 1) return getSecant(points[index - 1], points[index]);
  const [previous, point, next] = points.slice(index - 1, index + 2);
  const leftSecant = getSecant(previous, point);
  const rightSecant = getSecant(point, next);
  if (leftSecant * rightSecant <= 0) return 0;
  const leftWeight = (1 + (next.x - point.x) / (next.x - previous.x)) / 3;
  return 1 / (leftWeight / leftSecant + (1 - leftWeight) / rightSecant);
}

/**
 * Returns the cubic Hermite spline through `points`, which are sorted by x. It is monotonic between adjacent points, so
 * it never overshoots, and it is constant beyond the first and the last one.
 */
export function createMonotoneSpline(points: Point[]): (x: number) => number {
  'worklet';
  const tangents = points.map((_point, index) => getTangent(points, index));
  return (x) => {
    let index = 0;
    while (index < points.length - 2 && x > points[index + 1].x) index++;
    const start = points[index];
    const end = points[index + 1];
    const width = end.x - start.x;
    const fraction = clamp((x - start.x) / width, 0, 1);
    const remainder = 1 - fraction;
    const tangentTerm = width * fraction * remainder * (tangents[index] * remainder - tangents[index + 1] * fraction);
    return start.y + (end.y - start.y) * fraction * fraction * (3 - 2 * fraction) + tangentTerm;
  };
}
