import type { Point } from '../geometry';

/** One brush stroke. `points` are fractions of the source. */
export interface Stroke {
  points: Point[];
  /** A fraction of the source's long edge. */
  radiusFraction: number;
  /** The part of the radius that fades out, from 0 to 1. */
  softness: number;
  isErasing: boolean;
}
