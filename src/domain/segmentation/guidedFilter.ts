// A confidence-weighted guided filter (Liba et al., Sky Optimization, 2020). Each cell of a grid gets the linear function
// of color that best predicts the model's output. Evaluated on full-resolution pixels, it follows hair and leaves.
import type { Size } from '../geometry';
import { clamp } from '../math';
import { sampleProbability, type ProbabilityMap } from './tensors';

/** The gains of red, green and blue, and an offset. They apply to the guide's color minus 0.5. */
export const COEFFICIENT_COUNT = 4;

const MIN_CONFIDENCE = 0.01;
const REGULARIZATION = 1e-4;
/** The weighted sums of 1, r, g, b, p, rr, rg, rb, gg, gb, bb, rp, gp, bp and pp, where p is the probability. */
const MOMENT_COUNT = 15;
/** The radii of the windows over which a cell is fitted, in cells. */
const NARROW_RADIUS = 1;
const WIDE_RADIUS = 5;
/** The shares of explained variance between which the wide fit replaces the narrow one. */
const WIDE_FIT_RANGE = { min: 0.7, max: 0.8 };

/** 8-bit RGBA pixels that cover a grid, with `cellEdge` pixels per side of a cell. */
export interface Guide {
  pixels: Uint8Array;
  gridSize: Size;
  cellEdge: number;
}

interface CellFit {
  coefficients: number[];
  /** The share of the probability's variance that color explains, or R². */
  explainedFraction: number;
}

function sumMoments({ pixels, gridSize, cellEdge }: Guide, probabilities: ProbabilityMap): Float64Array {
  'worklet';
  const moments = new Float64Array(gridSize.width * gridSize.height * MOMENT_COUNT);
  const width = gridSize.width * cellEdge;
  const height = gridSize.height * cellEdge;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const pixelOffset = (y * width + x) * 4;
      const r = pixels[pixelOffset] / 255 - 0.5;
      const g = pixels[pixelOffset + 1] / 255 - 0.5;
      const b = pixels[pixelOffset + 2] / 255 - 0.5;
      const p = sampleProbability(probabilities, (x + 0.5) / width, (y + 0.5) / height);
      const confidence = Math.max(MIN_CONFIDENCE, (2 * p - 1) * (2 * p - 1));
      const terms = [1, r, g, b, p, r * r, r * g, r * b, g * g, g * b, b * b, r * p, g * p, b * p, p * p];
      const cellOffset = (Math.floor(y / cellEdge) * gridSize.width + Math.floor(x / cellEdge)) * MOMENT_COUNT;
      for (let index = 0; index < MOMENT_COUNT; index++) moments[cellOffset + index] += confidence * terms[index];
    }
  }
  return moments;
}

/** Sums the moments of each cell and its neighbors under a tent kernel, along the axis whose cells are `stride` apart. */
function sumAlongAxis(moments: Float64Array, length: number, stride: number, radius: number): Float64Array {
  'worklet';
  const sums = new Float64Array(moments.length);
  for (let cellIndex = 0; cellIndex < moments.length / MOMENT_COUNT; cellIndex++) {
    const position = Math.floor(cellIndex / stride) % length;
    const cellOffset = cellIndex * MOMENT_COUNT;
    for (let step = Math.max(-radius, -position); step <= Math.min(radius, length - 1 - position); step++) {
      const weight = radius + 1 - Math.abs(step);
      const neighborOffset = cellOffset + step * stride * MOMENT_COUNT;
      for (let index = 0; index < MOMENT_COUNT; index++)
        sums[cellOffset + index] += weight * moments[neighborOffset + index];
    }
  }
  return sums;
}

/** Returns the moments of the window around each cell. Windows overlap, so that the fit changes smoothly between cells. */
function sumWindows(moments: Float64Array, { width, height }: Size, radius: number): Float64Array {
  'worklet';
  return sumAlongAxis(sumAlongAxis(moments, width, 1, radius), height, width, radius);
}

/** Solves `(cov(color) + REGULARIZATION) × gains = cov(color, p)` by Cramer's rule. */
function solveCell(windowSums: Float64Array, cellIndex: number): CellFit {
  'worklet';
  const sums = Array.from(windowSums.subarray(cellIndex * MOMENT_COUNT, (cellIndex + 1) * MOMENT_COUNT));
  const [, r, g, b, p, ...products] = sums.map((sum) => sum / sums[0]);
  const meanProducts = [r * r, r * g, r * b, g * g, g * b, b * b, r * p, g * p, b * p, p * p];
  const [varianceR, rg, rb, varianceG, gb, varianceB, rp, gp, bp, varianceP] = products.map(
    (product, index) => product - meanProducts[index],
  );
  const [rr, gg, bb] = [varianceR + REGULARIZATION, varianceG + REGULARIZATION, varianceB + REGULARIZATION];
  const cofactors = [
    [gg * bb - gb * gb, rb * gb - rg * bb, rg * gb - rb * gg],
    [rb * gb - rg * bb, rr * bb - rb * rb, rg * rb - rr * gb],
    [rg * gb - rb * gg, rg * rb - rr * gb, rr * gg - rg * rg],
  ];
  const determinant = rr * cofactors[0][0] + rg * cofactors[0][1] + rb * cofactors[0][2];
  const gains = cofactors.map((row) => (row[0] * rp + row[1] * gp + row[2] * bp) / determinant);
  return {
    coefficients: [...gains, p - gains[0] * r - gains[1] * g - gains[2] * b],
    explainedFraction: (gains[0] * rp + gains[1] * gp + gains[2] * bp) / (varianceP + REGULARIZATION),
  };
}

function blendFits(narrowFit: CellFit, wideFit: CellFit): number[] {
  'worklet';
  const { min, max } = WIDE_FIT_RANGE;
  const weight = clamp((wideFit.explainedFraction - min) / (max - min), 0, 1);
  return narrowFit.coefficients.map((value, index) => value + weight * (wideFit.coefficients[index] - value));
}

/**
 * Returns the coefficients of every cell, in row-major order. A model's outline can enclose background, as it does around
 * loose hair. `allowsWideFit` corrects that from a wider window, wherever color alone separates the two sides.
 */
export function fitCoefficients(
  guide: Guide,
  probabilities: ProbabilityMap,
  allowsWideFit = false,
): Float32Array<ArrayBuffer> {
  'worklet';
  const { gridSize } = guide;
  const moments = sumMoments(guide, probabilities);
  const narrowSums = sumWindows(moments, gridSize, NARROW_RADIUS);
  const wideSums = allowsWideFit ? sumWindows(moments, gridSize, WIDE_RADIUS) : null;
  const coefficients = new Float32Array(gridSize.width * gridSize.height * COEFFICIENT_COUNT);
  for (let cellIndex = 0; cellIndex < gridSize.width * gridSize.height; cellIndex++) {
    const narrowFit = solveCell(narrowSums, cellIndex);
    const values = wideSums ? blendFits(narrowFit, solveCell(wideSums, cellIndex)) : narrowFit.coefficients;
    coefficients.set(values, cellIndex * COEFFICIENT_COUNT);
  }
  return coefficients;
}
