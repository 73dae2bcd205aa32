import { clamp, mix } from '../math';
import { TimeSlice } from '../TimeSlice';
import { getMean } from './quantiles';

export const PLANE_EDGE = 32;

/** One channel of a picture in stops, row by row, reduced to a square of `PLANE_EDGE`. NaN marks an unusable pixel. */
export type Plane = number[];

/** Where the left, top, right and bottom edges of a picture lie in its reference, in fractions of the reference. */
type Edges = number[];

const SEARCH_STEPS = [0.04, 0.04, 0.04, 0.02, 0.02, 0.01, 0.01, 0.005];
/** The search compares every third pixel. */
const SEARCH_STRIDE = 3;
const MIN_PAIR_COUNT = 30;

function samplePlane(plane: Plane, x: number, y: number): number {
  const column = clamp(x * PLANE_EDGE - 0.5, 0, PLANE_EDGE - 1.001);
  const row = clamp(y * PLANE_EDGE - 0.5, 0, PLANE_EDGE - 1.001);
  const index = Math.floor(row) * PLANE_EDGE + Math.floor(column);
  const upper = mix(plane[index], plane[index + 1], column % 1);
  return mix(upper, mix(plane[index + PLANE_EDGE], plane[index + PLANE_EDGE + 1], column % 1), row % 1);
}

/** Returns the stops by which `reference` exceeds `plane`, at each point that is usable in both. */
export function getDifferences(
  plane: Plane,
  reference: Plane,
  [left, top, right, bottom]: Edges,
  stride = 1,
): number[] {
  const differences = [];
  for (let index = 0; index < plane.length; index += stride) {
    const x = mix(left, right, ((index % PLANE_EDGE) + 0.5) / PLANE_EDGE);
    const y = mix(top, bottom, (Math.floor(index / PLANE_EDGE) + 0.5) / PLANE_EDGE);
    const difference = samplePlane(reference, x, y) - plane[index];
    if (!Number.isNaN(difference)) differences.push(difference);
  }
  return differences;
}

function getMeanDeviation(values: number[]): number {
  const mean = getMean(values);
  return getMean(values.map((value) => Math.abs(value - mean)));
}

/** Finds the framing in which two planes differ most uniformly. `mismatch` is 0 for one scene, and about 1 or more for two. */
export async function alignPlanes(plane: Plane, reference: Plane): Promise<{ edges: Edges; mismatch: number }> {
  function getSpread(edges: Edges): number {
    const differences = getDifferences(plane, reference, edges, SEARCH_STRIDE);
    return differences.length < MIN_PAIR_COUNT ? Infinity : getMeanDeviation(differences);
  }

  const slice = new TimeSlice();
  let edges = [0, 0, 1, 1];
  let spread = getSpread(edges);
  for (const step of SEARCH_STEPS.flatMap((length) => [length, -length])) {
    if (slice.hasExpired()) await slice.waitForNext();
    for (let side = 0; side < edges.length; side++) {
      const candidate = edges.map((edge, index) => (index === side ? edge + step : edge));
      const candidateSpread = getSpread(candidate);
      if (candidateSpread < spread) [edges, spread] = [candidate, candidateSpread];
    }
  }
  const contrast = getMeanDeviation(plane.filter((stops) => !Number.isNaN(stops)));
  return { edges, mismatch: contrast > 0.01 ? spread / contrast : Infinity };
}
