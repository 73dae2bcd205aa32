import type { Size } from '../../src/domain/geometry';

/** Returns an opaque sRGB 2D context whose pixels are in main memory. */
export function createCanvasContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a ${width}×${height} canvas`);
  return context;
}
