import type { TimeRange } from '../editStack/trim';

const MAX_SAMPLE_RATE = 15;
/** Bounds the texture of a sequence to about 33 MB at 16:9. */
const MAX_SAMPLE_COUNT = 1800;
const NEIGHBOR_WEIGHT = 0.2;

/** The source times at which a source is segmented. */
export interface SampleTimes {
  startMs: number;
  intervalMs: number;
  sampleCount: number;
}

export const STILL_SAMPLE_TIMES: SampleTimes = { startMs: 0, intervalMs: 1, sampleCount: 1 };

/** Samples whole frames of the entire clip, or only of `trim` if the clip is too long for the full rate. */
export function getSampleTimes(durationMs: number, frameRate: number, trim: TimeRange): SampleTimes {
  const frameMs = 1000 / frameRate;
  const fitsEntirely = (durationMs / 1000) * MAX_SAMPLE_RATE <= MAX_SAMPLE_COUNT;
  const { inMs, outMs } = fitsEntirely ? { inMs: 0, outMs: durationMs } : trim;
  const firstFrameIndex = Math.floor(inMs / frameMs);
  const frameSpan = Math.max(0, Math.round(outMs / frameMs) - 1 - firstFrameIndex);
  const frameStep = Math.ceil(Math.max(frameRate / MAX_SAMPLE_RATE, frameSpan / (MAX_SAMPLE_COUNT - 1)));
  return {
    startMs: firstFrameIndex * frameMs,
    intervalMs: frameStep * frameMs,
    sampleCount: Math.ceil(frameSpan / frameStep) + 1,
  };
}

/** Blends a sample's coefficients with those on both sides, which reduces flicker without adding lag. */
export function smoothSample(previous: Float32Array, current: Float32Array, next: Float32Array): Float32Array {
  return current.map((value, index) => value + NEIGHBOR_WEIGHT * (previous[index] + next[index] - 2 * value));
}
