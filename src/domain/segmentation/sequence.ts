import type { TimeRange } from '../editStack/trim';
import { COEFFICIENT_COUNT } from './guidedFilter';

const MAX_SAMPLE_RATE = 15;
/** Bounds the texture of a sequence to about 33 MB at 16:9. */
const MAX_SAMPLE_COUNT = 1800;
/** Two neighbors together outweigh a sample, so an error in that sample alone falls below the mask's threshold of 0.5. */
const MAX_NEIGHBOR_WEIGHT = 0.35;
/** The distance between two 8-bit colors of a cell from which it counts as motion. */
const MOTION_COLOR_DISTANCE = 64;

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

export interface SegmentationSample {
  coefficients: Float32Array;
  /** The 8-bit RGBA color of each cell, at the same offset as its coefficients. */
  cellColors: Uint8Array;
}

function getNeighborWeight(colors: Uint8Array, neighborColors: Uint8Array, offset: number): number {
  const distance = Math.hypot(
    colors[offset] - neighborColors[offset],
    colors[offset + 1] - neighborColors[offset + 1],
    colors[offset + 2] - neighborColors[offset + 2],
  );
  return MAX_NEIGHBOR_WEIGHT * Math.max(0, 1 - (distance / MOTION_COLOR_DISTANCE) ** 2);
}

/** Returns the two samples nearest to `index`. At either end of the sequence, both are on one side. */
export function getNeighborIndexes(index: number, sampleCount: number): number[] {
  const firstIndex = Math.max(0, Math.min(index - 1, sampleCount - 3));
  return [firstIndex, firstIndex + 1, firstIndex + 2].filter((other) => other !== index && other < sampleCount);
}

/**
 * Blends a sample's coefficients with those of `neighbors`, in the cells whose color is unchanged. This temporal
 * bilateral filter removes flicker, but keeps a hand that crosses a cell within one sample.
 */
export function smoothSample(current: SegmentationSample, neighbors: SegmentationSample[]): Float32Array {
  const smoothed = current.coefficients.slice();
  for (const neighbor of neighbors) {
    for (let offset = 0; offset < smoothed.length; offset += COEFFICIENT_COUNT) {
      const weight = getNeighborWeight(current.cellColors, neighbor.cellColors, offset);
      for (let index = offset; index < offset + COEFFICIENT_COUNT; index++)
        smoothed[index] += weight * (neighbor.coefficients[index] - current.coefficients[index]);
    }
  }
  return smoothed;
}
