// A confidence-weighted guided filter (Liba et al., Sky Optimization, 2020). Each cell of a grid gets the linear function
// of color that best predicts the model's output. Evaluated on full-resolution pixels, it follows hair and leaves.
import type { Size } from '../geometry';
import { sampleProbability, type ProbabilityMap } from './tensors';

/** The gains of red, green and blue, and an offset. They apply to the guide's color minus 0.5. */
export const COEFFICIENT_COUNT = 4;

const MIN_CONFIDENCE = 0.01;
const REGULARIZATION = 1e-4;
/** The weighted sums of 1, r, g, b, p, rr, rg, rb, gg, gb, bb, rp, gp and bp, where p is the probability. */
const MOMENT_COUNT = 14;

/** 8-bit RGBA pixels that cover a grid, with `cellEdge` pixels per side of a cell. */
export interface Guide {
  pixels: Uint8Array;
  gridSize: Size;
  cellEdge: number;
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
      const terms = [1, r, g, b, p, r * r, r * g, r * b, g * g, g * b, b * b, r * p, g * p, b * p];
      const cellOffset = (Math.floor(y / cellEdge) * gridSize.width + Math.floor(x / cellEdge)) * MOMENT_COUNT;
      for (let index = 0; index < MOMENT_COUNT; index++) moments[cellOffset + index] += confidence * terms[index];
    }
  }
  return moments;
}

/** Sums the moments of a cell and its neighbors under a tent kernel, so that the fit changes smoothly between cells. */
function sumNeighborhood(moments: Float64Array, { width, height }: Size, column: number, row: number): number[] {
  'worklet';
  const sums = new Array<number>(MOMENT_COUNT).fill(0);
  for (let y = Math.max(0, row - 1); y <= Math.min(height - 1, row + 1); y++) {
    for (let x = Math.max(0, column - 1); x <= Math.min(width - 1, column + 1); x++) {
      const weight = (x === column ? 2 : 1) * (y === row ? 2 : 1);
      const cellOffset = (y * width + x) * MOMENT_COUNT;
      for (let index = 0; index < MOMENT_COUNT; index++) sums[index] += weight * moments[cellOffset + index];
    }
  }
  return sums;
}

/** Solves `(cov(color) + REGULARIZATION) × gains = cov(color, p)` by Cramer's rule. */
function solveCell(sums: number[]): number[] {
  'worklet';
  const [, r, g, b, p, ...products] = sums.map((sum) => sum / sums[0]);
  const meanProducts = [r * r, r * g, r * b, g * g, g * b, b * b, r * p, g * p, b * p];
  const [varianceR, rg, rb, varianceG, gb, varianceB, rp, gp, bp] = products.map(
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
  return [...gains, p - gains[0] * r - gains[1] * g - gains[2] * b];
}

/** Returns the coefficients of every cell, in row-major order. */
export function fitCoefficients(guide: Guide, probabilities: ProbabilityMap): Float32Array<ArrayBuffer> {
  'worklet';
  const { gridSize } = guide;
  const moments = sumMoments(guide, probabilities);
  const coefficients = new Float32Array(gridSize.width * gridSize.height * COEFFICIENT_COUNT);
  for (let row = 0; row < gridSize.height; row++) {
    for (let column = 0; column < gridSize.width; column++) {
      const cellOffset = (row * gridSize.width + column) * COEFFICIENT_COUNT;
      coefficients.set(solveCell(sumNeighborhood(moments, gridSize, column, row)), cellOffset);
    }
  }
  return coefficients;
}
