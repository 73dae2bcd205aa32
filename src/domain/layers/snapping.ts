import type { LayerTransform } from '../editStack/layerFields';
import type { Point, Size } from '../geometry';

/** In the units of the frame's size, which are points on the canvas. */
const SNAP_DISTANCE = 6;
const SNAP_DEGREES = 3;
const SNAP_ANGLES = [-180, -135, -90, -45, 0, 45, 90, 135, 180];
const FRAME_FRACTIONS = [1 / 2, 1 / 3, 2 / 3];

/** The values to which a transform snaps. An omitted field stays free. */
export type SnapTargets = Partial<Omit<LayerTransform, 'scale'>>;

/** Returns the equivalent angle from -180 to 180. */
export function normalizeDegrees(degrees: number): number {
  'worklet';
  return degrees - 360 * Math.round(degrees / 360);
}

/** Snaps to the frame's center and thirds, to `otherCenters`, and to multiples of 45 degrees. */
export function findSnapTargets(transform: LayerTransform, otherCenters: Point[], frameSize: Size): SnapTargets {
  'worklet';
  const targets: SnapTargets = {};
  function snapField(field: keyof SnapTargets, candidates: number[], tolerance: number): void {
    const target = candidates.find((candidate) => Math.abs(candidate - transform[field]) <= tolerance);
    if (target !== undefined) targets[field] = target;
  }
  snapField('x', [...FRAME_FRACTIONS, ...otherCenters.map(({ x }) => x)], SNAP_DISTANCE / frameSize.width);
  snapField('y', [...FRAME_FRACTIONS, ...otherCenters.map(({ y }) => y)], SNAP_DISTANCE / frameSize.height);
  snapField('rot', SNAP_ANGLES, SNAP_DEGREES);
  return targets;
}
