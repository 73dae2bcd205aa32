import type { SegmentationModel } from './models';

/** A class map has no confidence, so the share of the class in blocks of this size serves as its probability. */
const CLASS_BLOCK_EDGE = 8;

/** The probability of being selected, over the frame stretched to a square. */
export interface ProbabilityMap {
  values: Float32Array;
  edge: number;
}

/** Converts 8-bit RGBA `pixels` to the float32 RGB tensor of `model`. */
export function createInputTensor({ edge, mean, deviation }: SegmentationModel, pixels: Uint8Array): ArrayBuffer {
  'worklet';
  const pixelCount = edge * edge;
  const tensor = new Float32Array(pixelCount * 3);
  for (let channel = 0; channel < 3; channel++) {
    const scale = 1 / (255 * deviation[channel]);
    const offset = mean[channel] / deviation[channel];
    for (let index = 0; index < pixelCount; index++) {
      tensor[index * 3 + channel] = pixels[index * 4 + channel] * scale - offset;
    }
  }
  return tensor.buffer;
}

export function parseOutputTensor({ edge, classIndex }: SegmentationModel, tensor: ArrayBuffer): ProbabilityMap {
  'worklet';
  if (classIndex === undefined) return { values: new Float32Array(tensor), edge };
  const classes = new Int32Array(tensor);
  const blockCount = edge / CLASS_BLOCK_EDGE;
  const values = new Float32Array(blockCount * blockCount);
  for (let y = 0; y < edge; y++) {
    const rowOffset = Math.floor(y / CLASS_BLOCK_EDGE) * blockCount;
    for (let x = 0; x < edge; x++) {
      if (classes[y * edge + x] === classIndex) values[rowOffset + Math.floor(x / CLASS_BLOCK_EDGE)]++;
    }
  }
  return { values: values.map((count) => count / CLASS_BLOCK_EDGE ** 2), edge: blockCount };
}

export function getSelectedFraction({ values }: ProbabilityMap): number {
  'worklet';
  return values.filter((probability) => probability > 0.5).length / values.length;
}

/** Interpolates bilinearly at a point given in fractions of the frame. */
export function sampleProbability({ values, edge }: ProbabilityMap, xFraction: number, yFraction: number): number {
  'worklet';
  const x = Math.max(0, xFraction * edge - 0.5);
  const y = Math.max(0, yFraction * edge - 0.5);
  const topIndex = Math.floor(y) * edge + Math.floor(x);
  const bottomIndex = y < edge - 1 ? topIndex + edge : topIndex;
  const columnStep = x < edge - 1 ? 1 : 0;
  const top = values[topIndex] + (values[topIndex + columnStep] - values[topIndex]) * (x % 1);
  const bottom = values[bottomIndex] + (values[bottomIndex + columnStep] - values[bottomIndex]) * (x % 1);
  return top + (bottom - top) * (y % 1);
}
