import { clamp } from './math';

export const SCOPE_TYPES = ['histogram', 'waveform', 'parade', 'vectorscope'] as const;

export type ScopeType = (typeof SCOPE_TYPES)[number];

/** The frame is reduced to this size before it is measured. */
export const SCOPE_SAMPLE_SIZE = { width: 96, height: 54 };
export const SCOPE_PLOT_SIZE = { width: 96, height: 64 };

/** Channels this close to black or white count as clipped, once they make up `MIN_CLIPPED_SHARE` of the picture. */
const CLIPPING_MARGIN = 1;
const MIN_CLIPPED_SHARE = 0.002;
/** The brightness that one sample adds to its point of a trace. */
const TRACE_INCREMENT = 70;
/** The share of all samples at which a histogram bin reaches the top. */
const FULL_SCALE_SHARE = 0.08;
const HISTOGRAM_CODE = 190;
const OPAQUE_BLACK = 0xff000000;

export interface ScopePlot {
  /** Opaque 8-bit RGBA of `SCOPE_PLOT_SIZE`. */
  pixels: ArrayBuffer;
  clipsShadows: boolean;
  clipsHighlights: boolean;
}

function getLuma(red: number, green: number, blue: number): number {
  'worklet';
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the position, in plot pixels, of 8-bit RGB on the vectorscope: Cb to the right and Cr upward (BT.709). */
export function getVectorscopePoint(red: number, green: number, blue: number): [x: number, y: number] {
  'worklet';
  const { width, height } = SCOPE_PLOT_SIZE;
  const luma = getLuma(red, green, blue);
  const scale = (0.92 * height) / 255;
  return [width / 2 + ((blue - luma) / 1.8556) * scale, height / 2 - ((red - luma) / 1.5748) * scale];
}

function plotHistogram(samples: Uint8Array, plot: Uint8ClampedArray): void {
  'worklet';
  const { width, height } = SCOPE_PLOT_SIZE;
  for (let channel = 0; channel < 3; channel++) {
    const counts = new Float32Array(width + 1);
    for (let offset = channel; offset < samples.length; offset += 4) {
      // Splitting a sample between its two nearest bins avoids a comb where codes do not divide evenly among them.
      const position = (samples[offset] * (width - 1)) / 255;
      counts[Math.floor(position)] += 1 - (position % 1);
      counts[Math.floor(position) + 1] += position % 1;
    }
    for (let x = 0; x < width; x++) {
      const barHeight = Math.round(
        height * clamp(Math.sqrt((4 * counts[x]) / samples.length / FULL_SCALE_SHARE), 0, 1),
      );
      for (let y = height - barHeight; y < height; y++) plot[(y * width + x) * 4 + channel] = HISTOGRAM_CODE;
    }
  }
}

function plotTraces(type: ScopeType, samples: Uint8Array, plot: Uint8ClampedArray): void {
  'worklet';
  const { width, height } = SCOPE_PLOT_SIZE;
  const getRow = (code: number) => Math.round(((255 - code) * (height - 1)) / 255);
  for (let offset = 0; offset < samples.length; offset += 4) {
    const column = (offset / 4) % width;
    if (type === 'parade') {
      for (let channel = 0; channel < 3; channel++) {
        plot[(getRow(samples[offset + channel]) * width + Math.floor((channel * width + column) / 3)) * 4 + channel] +=
          TRACE_INCREMENT;
      }
      continue;
    }
    const red = samples[offset];
    const green = samples[offset + 1];
    const blue = samples[offset + 2];
    const point =
      type === 'waveform' ? [column, getRow(getLuma(red, green, blue))] : getVectorscopePoint(red, green, blue);
    const plotOffset = (Math.floor(point[1]) * width + Math.floor(point[0])) * 4;
    for (let channel = 0; channel < 3; channel++) plot[plotOffset + channel] += TRACE_INCREMENT;
  }
}

/** Plots 8-bit RGBA `samples` of `SCOPE_SAMPLE_SIZE`. */
export function plotScope(type: ScopeType, samples: Uint8Array): ScopePlot {
  'worklet';
  const { buffer: pixels } = new Uint32Array(SCOPE_PLOT_SIZE.width * SCOPE_PLOT_SIZE.height).fill(OPAQUE_BLACK);
  if (type !== 'histogram') {
    plotTraces(type, samples, new Uint8ClampedArray(pixels));
    return { pixels, clipsShadows: false, clipsHighlights: false };
  }
  plotHistogram(samples, new Uint8ClampedArray(pixels));
  let shadowCount = 0;
  let highlightCount = 0;
  for (let offset = 0; offset < samples.length; offset += 4) {
    const peak = Math.max(samples[offset], samples[offset + 1], samples[offset + 2]);
    if (peak <= CLIPPING_MARGIN) shadowCount++;
    if (peak >= 255 - CLIPPING_MARGIN) highlightCount++;
  }
  const minCount = (samples.length / 4) * MIN_CLIPPED_SHARE;
  return { pixels, clipsShadows: shadowCount > minCount, clipsHighlights: highlightCount > minCount };
}
