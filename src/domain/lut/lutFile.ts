/**
 * The stored form of a LUT, which uploads to the GPU without parsing. It is little-endian and holds, in order:
 * the format version as float32; for the shaper and then the cube, the size (0 if absent), domain minimum and
 * domain maximum as 7 float32 values; the shaper atlas and the cube atlas as RGBA float16 texels.
 */
import { encodeFloat16 } from '../float16';
import { TimeSlice } from '../TimeSlice';
import type { Size } from '../geometry';
import {
  CUBE_ATLAS_COLUMN_COUNT,
  getCubeAtlasSize,
  getShaperAtlasSize,
  type Lut,
  type LutTable,
  type LutTableLayout,
} from './lut';

export interface LutAtlas extends LutTableLayout {
  atlasSize: Size;
  texels: ArrayBuffer;
}

const FORMAT_VERSION = 1;
const LAYOUT_FLOAT_COUNT = 7;
const HEADER_FLOAT_COUNT = 1 + 2 * LAYOUT_FLOAT_COUNT;
const HEADER_BYTE_COUNT = HEADER_FLOAT_COUNT * Float32Array.BYTES_PER_ELEMENT;
const BYTES_PER_CHANNEL = 2;
const BYTES_PER_TEXEL = 4 * BYTES_PER_CHANNEL;
const OPAQUE_ALPHA = encodeFloat16(1);

function getAtlasByteCount({ width, height }: Size): number {
  return width * height * BYTES_PER_TEXEL;
}

function getCubeTexelIndex(size: number, rowIndex: number): number {
  const red = rowIndex % size;
  const green = Math.floor(rowIndex / size) % size;
  const blue = Math.floor(rowIndex / (size * size));
  const x = (blue % CUBE_ATLAS_COLUMN_COUNT) * size + red;
  const y = Math.floor(blue / CUBE_ATLAS_COLUMN_COUNT) * size + green;
  return y * size * CUBE_ATLAS_COLUMN_COUNT + x;
}

async function writeTexels(
  texels: Uint16Array,
  { values }: LutTable,
  getTexelIndex: (rowIndex: number) => number,
): Promise<void> {
  const slice = new TimeSlice();
  for (let rowIndex = 0; rowIndex < values.length / 3; rowIndex++) {
    if (slice.hasExpired()) await slice.waitForNext();
    const offset = getTexelIndex(rowIndex) * 4;
    for (let channel = 0; channel < 3; channel++)
      texels[offset + channel] = encodeFloat16(values[rowIndex * 3 + channel]);
    texels[offset + 3] = OPAQUE_ALPHA;
  }
}

function encodeLayout(table: LutTableLayout | null): number[] {
  return table ? [table.size, ...table.domainMin, ...table.domainMax] : new Array<number>(LAYOUT_FLOAT_COUNT).fill(0);
}

export async function encodeLutFile({ shaper, cube }: Lut): Promise<ArrayBuffer> {
  const cubeOffset = HEADER_BYTE_COUNT + getAtlasByteCount(getShaperAtlasSize(shaper?.size ?? 0));
  const bytes = new ArrayBuffer(cubeOffset + getAtlasByteCount(getCubeAtlasSize(cube?.size ?? 0)));
  new Float32Array(bytes, 0, HEADER_FLOAT_COUNT).set([FORMAT_VERSION, ...encodeLayout(shaper), ...encodeLayout(cube)]);
  if (shaper) await writeTexels(new Uint16Array(bytes, HEADER_BYTE_COUNT), shaper, (rowIndex) => rowIndex);
  if (cube)
    await writeTexels(new Uint16Array(bytes, cubeOffset), cube, (rowIndex) => getCubeTexelIndex(cube.size, rowIndex));
  return bytes;
}

function decodeAtlas(
  bytes: ArrayBuffer,
  offset: number,
  layout: Float32Array,
  getAtlasSize: (size: number) => Size,
): LutAtlas | null {
  const size = layout[0];
  if (size === 0) return null;
  const atlasSize = getAtlasSize(size);
  return {
    size,
    domainMin: [layout[1], layout[2], layout[3]],
    domainMax: [layout[4], layout[5], layout[6]],
    atlasSize,
    texels: bytes.slice(offset, offset + getAtlasByteCount(atlasSize)),
  };
}

export function decodeLutFile(bytes: ArrayBuffer): Lut<LutAtlas> {
  const header = new Float32Array(bytes, 0, HEADER_FLOAT_COUNT);
  if (header[0] !== FORMAT_VERSION)
    throw new Error(`Expected LUT format version ${FORMAT_VERSION}, received ${header[0]}`);
  const shaper = decodeAtlas(bytes, HEADER_BYTE_COUNT, header.subarray(1), getShaperAtlasSize);
  const cubeOffset = HEADER_BYTE_COUNT + (shaper?.texels.byteLength ?? 0);
  return { shaper, cube: decodeAtlas(bytes, cubeOffset, header.subarray(1 + LAYOUT_FLOAT_COUNT), getCubeAtlasSize) };
}
