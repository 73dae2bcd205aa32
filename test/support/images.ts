import { differenceCiede2000 } from 'culori';
import sharp from 'sharp';

const getCiede2000 = differenceCiede2000();
/** A prime, so that the sampled pixels do not line up in columns. */
const LARGE_IMAGE_STRIDE = 53;
const LARGE_IMAGE_PIXEL_COUNT = 200_000;

export function createSolidPng([r, g, b], width = 6, height = 4) {
  return sharp({ create: { width, height, channels: 3, background: { r, g, b } } })
    .png()
    .toBuffer();
}

/** Returns a sharp image whose 8-bit RGB pixel at each position is `getColor(x, y)`. */
export function createChart(width, height, getColor) {
  const data = Buffer.alloc(width * height * 3);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) data.set(getColor(x, y), (y * width + x) * 3);
  }
  return sharp(data, { raw: { width, height, channels: 3 } });
}

/** Decodes a file or buffer to 8-bit RGB. */
export async function readImage(input) {
  const { data, info } = await sharp(input)
    .toColorspace('srgb')
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function getPixel({ data, width }, x, y) {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 3;
  return [...data.subarray(offset, offset + 3)];
}

/** Returns the largest difference between corresponding values of two equally long arrays. */
export function getMaxDifference(actual, expected) {
  if (actual.length !== expected.length)
    throw new Error(`Expected ${expected.length} values, received ${actual.length}`);
  // A global is slow to look up inside Jest's sandbox.
  const { abs, max } = Math;
  let maxDifference = 0;
  for (let index = 0; index < actual.length; index++)
    maxDifference = max(maxDifference, abs(actual[index] - expected[index]));
  return maxDifference;
}

export function getMeanCiede2000(first, second) {
  if (first.width !== second.width || first.height !== second.height) {
    throw new Error(`Cannot compare ${first.width}×${first.height} with ${second.width}×${second.height}`);
  }
  const pixelCount = first.width * first.height;
  const stride = pixelCount > LARGE_IMAGE_PIXEL_COUNT ? LARGE_IMAGE_STRIDE : 1;
  const getColor = ({ data }, index) => ({
    mode: 'rgb',
    r: data[index * 3] / 255,
    g: data[index * 3 + 1] / 255,
    b: data[index * 3 + 2] / 255,
  });
  let sum = 0;
  for (let index = 0; index < pixelCount; index += stride)
    sum += getCiede2000(getColor(first, index), getColor(second, index));
  return sum / Math.ceil(pixelCount / stride);
}
