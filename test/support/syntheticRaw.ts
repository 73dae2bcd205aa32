import sharp from 'sharp';
import { createSolidPng } from './images';

export const DNG_SIZE = { width: 96, height: 64 };
export const CAPTURE_DATE = '2024:05:17 18:30:00';

const [BYTE, ASCII, SHORT, LONG, RATIONAL, SIGNED_RATIONAL] = [1, 2, 3, 4, 5, 10];
const TIFF_HEADER_BYTE_COUNT = 16;
const WHITE_LEVEL = 4095;
/** The sensor's response to white. Unequal channels make clipped highlights magenta unless the decoder treats them. */
const NEUTRAL = [0.5, 1, 0.7];
const XYZ_TO_REC709 = [3.2406, -1.5372, -0.4986, -0.9689, 1.8758, 0.0415, 0.0557, -0.204, 1.057];

function encodeValues(type, values) {
  if (type === ASCII || type === BYTE) return Buffer.from(values);
  if (type === SHORT) return Buffer.from(Uint16Array.from(values).buffer);
  const integers = type === LONG ? values : values.flatMap((value) => [Math.round(value * 10000), 10000]);
  return Buffer.from(Int32Array.from(integers).buffer);
}

/** Returns a little-endian TIFF file: the header, `strip`, and one directory of `[tag, type, values]` entries. */
function createTiff(entries, strip) {
  const allEntries = [...entries, [273, LONG, [TIFF_HEADER_BYTE_COUNT]], [279, LONG, [strip.length]]];
  allEntries.sort(([firstTag], [secondTag]) => firstTag - secondTag);
  const header = Buffer.alloc(TIFF_HEADER_BYTE_COUNT);
  header.write('II*\0');
  header.writeUInt32LE(header.length + strip.length, 4);
  const directory = Buffer.alloc(2 + allEntries.length * 12 + 4);
  directory.writeUInt16LE(allEntries.length);
  const parts = [header, strip, directory];
  for (const [index, [tag, type, values]] of allEntries.entries()) {
    const entry = directory.subarray(2 + index * 12);
    const bytes = encodeValues(type, values);
    entry.writeUInt16LE(tag);
    entry.writeUInt16LE(type, 2);
    entry.writeUInt32LE(values.length, 4);
    if (bytes.length <= 4) {
      bytes.copy(entry, 8);
    } else {
      entry.writeUInt32LE(Buffer.concat(parts).length, 8);
      parts.push(bytes);
    }
  }
  return Buffer.concat(parts);
}

/** Returns a TIFF file of `make` whose only image has the photometric interpretation CFA, or another one. */
export function createMakerTiff(make, interpretation = 32803) {
  return createTiff(
    [
      [262, SHORT, [interpretation]],
      [271, ASCII, `${make}\0`],
    ],
    Buffer.alloc(64),
  );
}

/** Returns an uncompressed Bayer DNG of a gray scene. `getGray(xFraction)` is 1 where the green photosites clip. */
export function createDng({
  getGray = (xFraction) => 0.18 * xFraction,
  captureDate = CAPTURE_DATE,
  orientation = 1,
  compression = 1,
  embeddedJpeg = Buffer.alloc(0),
} = {}) {
  const { width, height } = DNG_SIZE;
  const mosaic = Uint16Array.from({ length: width * height }, (_, index) => {
    const [x, y] = [index % width, Math.floor(index / width)];
    return Math.round(Math.min(1, getGray(x / width) * NEUTRAL[(x % 2) + (y % 2)]) * WHITE_LEVEL);
  });
  const entries = {
    imageWidth: [256, LONG, [width]],
    imageLength: [257, LONG, [height]],
    bitsPerSample: [258, SHORT, [16]],
    compression: [259, SHORT, [compression]],
    photometricInterpretation: [262, SHORT, [32803]],
    make: [271, ASCII, 'Acme\0'],
    model: [272, ASCII, 'R100\0'],
    orientation: [274, SHORT, [orientation]],
    samplesPerPixel: [277, SHORT, [1]],
    cfaRepeatPatternDim: [33421, SHORT, [2, 2]],
    cfaPattern: [33422, BYTE, [0, 1, 1, 2]],
    exposureTime: [33434, RATIONAL, [1 / 250]],
    fNumber: [33437, RATIONAL, [2.8]],
    isoSpeedRatings: [34855, SHORT, [400]],
    dateTimeOriginal: [36867, ASCII, `${captureDate}\0`],
    focalLength: [37386, RATIONAL, [35]],
    lensModel: [42036, ASCII, 'Prime 35\0'],
    dngVersion: [50706, BYTE, [1, 4, 0, 0]],
    whiteLevel: [50717, LONG, [WHITE_LEVEL]],
    colorMatrix: [50721, SIGNED_RATIONAL, XYZ_TO_REC709.map((value, index) => value * NEUTRAL[Math.floor(index / 3)])],
    asShotNeutral: [50728, RATIONAL, NEUTRAL],
    calibrationIlluminant: [50778, SHORT, [21]],
  };
  return Buffer.concat([createTiff(Object.values(entries), Buffer.from(mosaic.buffer)), embeddedJpeg]);
}

/** Returns a flat gray JPEG of 6×4 pixels with the capture time of `createDng`. */
export async function createCameraJpeg(grayCode = 118) {
  return sharp(await createSolidPng([grayCode, grayCode, grayCode]))
    .withExif({ IFD2: { DateTimeOriginal: CAPTURE_DATE } })
    .jpeg()
    .toBuffer();
}

export async function createJpegXlDng() {
  return createDng({ compression: 52546, embeddedJpeg: await createCameraJpeg() });
}
