import type { Point, Size } from '../geometry';
import { clamp } from '../math';

const OPAQUE_WHITE = 0xffffffff;

/**
 * Returns RGBA pixels that are white in the connected area around `point`, a fraction of `size`, and transparent
 * elsewhere. In that area no channel of `pixels` differs from the one at `point` by more than `maxDifference`.
 */
export function floodFill(
  pixels: Uint8Array,
  { width, height }: Size,
  point: Point,
  maxDifference: number,
): ArrayBuffer {
  'worklet';
  const filled = new Uint32Array(width * height);
  const seedIndex =
    clamp(Math.floor(point.y * height), 0, height - 1) * width + clamp(Math.floor(point.x * width), 0, width - 1);
  const pendingIndexes: number[] = [];
  const [similarReds, similarGreens, similarBlues] = [0, 1, 2].map((channel) =>
    Array.from({ length: 256 }, (_value, code) => Math.abs(code - pixels[seedIndex * 4 + channel]) <= maxDifference),
  );

  function visitPixel(index: number): void {
    if (filled[index] !== 0) return;
    const offset = index * 4;
    if (!similarReds[pixels[offset]] || !similarGreens[pixels[offset + 1]] || !similarBlues[pixels[offset + 2]]) return;
    filled[index] = OPAQUE_WHITE;
    pendingIndexes.push(index);
  }

  visitPixel(seedIndex);
  for (let index = pendingIndexes.pop(); index !== undefined; index = pendingIndexes.pop()) {
    if (index % width > 0) visitPixel(index - 1);
    if (index % width < width - 1) visitPixel(index + 1);
    if (index >= width) visitPixel(index - width);
    if (index < filled.length - width) visitPixel(index + width);
  }
  return filled.buffer;
}
