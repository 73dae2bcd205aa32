import type { MotionComposition } from '../../domain/composition';
import type { TimeRange } from '../../domain/editStack/trim';
import { clamp } from '../../domain/math';
import { getFrameTimeMs, snapToFrame } from '../../domain/video/frameRate';

export type TrimTarget = keyof TimeRange | 'playhead';

export interface TrimPosition {
  range: TimeRange;
  /** The time of the frame to show. */
  timeMs: number;
}

/** Returns what a touch at `timeMs` grabs: the nearer handle if it is within `toleranceMs`, or else the playhead. */
export function findTrimTarget({ inMs, outMs }: TimeRange, timeMs: number, toleranceMs: number): TrimTarget {
  'worklet';
  if (timeMs > inMs + toleranceMs && timeMs < outMs - toleranceMs) return 'playhead';
  return timeMs < (inMs + outMs) / 2 ? 'inMs' : 'outMs';
}

/** Moves `target` to the frame nearest to `timeMs`. At least one frame stays between the handles. */
export function moveTrimTarget(
  range: TimeRange,
  target: TrimTarget,
  timeMs: number,
  { durationMs, frameRate }: MotionComposition['motion'],
): TrimPosition {
  'worklet';
  const frameMs = getFrameTimeMs(1, frameRate);
  const snappedMs = snapToFrame(timeMs, frameRate);
  if (target === 'playhead') return { range, timeMs: clamp(snappedMs, range.inMs, range.outMs - frameMs) };
  if (target === 'inMs') {
    const inMs = Math.max(0, Math.min(snappedMs, range.outMs - frameMs));
    return { range: { ...range, inMs }, timeMs: inMs };
  }
  const outMs = clamp(snappedMs, range.inMs + frameMs, durationMs);
  return { range: { ...range, outMs }, timeMs: outMs - frameMs };
}
