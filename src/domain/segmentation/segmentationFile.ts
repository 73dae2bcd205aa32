// A segmentation file starts with six float64 values: the format version, the grid's width and height, and the sample
// times. An RGBA half-float atlas follows, with one tile of guided filter coefficients per sample, in row-major order.
import { encodeFloat16 } from '../float16';
import type { Size } from '../geometry';
import { COEFFICIENT_COUNT } from './guidedFilter';
import type { SampleTimes } from './sequence';

const FORMAT_VERSION = 1;
const HEADER_VALUE_COUNT = 6;
const HEADER_BYTE_COUNT = HEADER_VALUE_COUNT * Float64Array.BYTES_PER_ELEMENT;
const BYTES_PER_COEFFICIENT = 2;

export interface SegmentationLayout extends SampleTimes {
  gridSize: Size;
}

function getColumnCount({ sampleCount }: SegmentationLayout): number {
  'worklet';
  return Math.ceil(Math.sqrt(sampleCount));
}

export function getAtlasSize(layout: SegmentationLayout): Size {
  const { gridSize, sampleCount } = layout;
  const columnCount = getColumnCount(layout);
  return { width: columnCount * gridSize.width, height: Math.ceil(sampleCount / columnCount) * gridSize.height };
}

/** Returns the x and y of a sample's tile, in texels of the atlas. */
export function getTileOrigin(layout: SegmentationLayout, sampleIndex: number): [number, number] {
  'worklet';
  const { width, height } = layout.gridSize;
  const columnCount = getColumnCount(layout);
  return [(sampleIndex % columnCount) * width, Math.floor(sampleIndex / columnCount) * height];
}

/** Returns a file whose samples select nothing until `writeSample` fills them. */
export function createSegmentationFile(layout: SegmentationLayout): ArrayBuffer {
  const { gridSize, startMs, intervalMs, sampleCount } = layout;
  const { width, height } = getAtlasSize(layout);
  const file = new ArrayBuffer(HEADER_BYTE_COUNT + width * height * COEFFICIENT_COUNT * BYTES_PER_COEFFICIENT);
  new Float64Array(file).set([FORMAT_VERSION, gridSize.width, gridSize.height, startMs, intervalMs, sampleCount]);
  return file;
}

export function readLayout(file: ArrayBuffer): SegmentationLayout {
  const [version, width, height, startMs, intervalMs, sampleCount] = new Float64Array(file, 0, HEADER_VALUE_COUNT);
  if (version !== FORMAT_VERSION)
    throw new Error(`Expected segmentation format ${FORMAT_VERSION}, received ${version}`);
  return { gridSize: { width, height }, startMs, intervalMs, sampleCount };
}

export function readAtlasPixels(file: ArrayBuffer): ArrayBuffer {
  return file.slice(HEADER_BYTE_COUNT);
}

export function writeSample(file: ArrayBuffer, sampleIndex: number, coefficients: Float32Array): void {
  const layout = readLayout(file);
  const atlas = new Uint16Array(file, HEADER_BYTE_COUNT);
  const atlasWidth = getAtlasSize(layout).width;
  const [x, y] = getTileOrigin(layout, sampleIndex);
  const rowLength = layout.gridSize.width * COEFFICIENT_COUNT;
  for (let row = 0; row < layout.gridSize.height; row++) {
    const rowOffset = ((y + row) * atlasWidth + x) * COEFFICIENT_COUNT;
    for (let index = 0; index < rowLength; index++)
      atlas[rowOffset + index] = encodeFloat16(coefficients[row * rowLength + index]);
  }
}
