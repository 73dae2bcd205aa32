import { readLatin1 } from '../media/imageContainer';
import { readExifTags, toCaptureMetadata } from '../media/readCaptureMetadata';
import type { CaptureMetadata } from '../project';
import { extractEmbeddedJpeg } from './embeddedJpeg';
import { readRawContainer, type RawContainer } from './rawContainer';
import type { RawFormat } from './rawSource';

// The EXIF data lies within this many leading bytes.
const CR3_HEADER_BYTE_COUNT = 4096;
const TIFF_HEADER_BYTE_COUNT = 65536;
const TIFF_MAGIC_NUMBER = 42;
const RAF_JPEG_RANGE_OFFSET = 84;

export interface RawFile extends RawContainer {
  metadata: CaptureMetadata;
  embeddedJpeg: ArrayBuffer | null;
}

/** A CR3 holds the primary and the EXIF directory in two boxes, each as a TIFF file. */
function getCr3ExifFiles(bytes: ArrayBuffer): ArrayBuffer[] {
  const header = readLatin1(bytes, 0, CR3_HEADER_BYTE_COUNT);
  return ['CMT1', 'CMT2']
    .map((boxType) => header.indexOf(boxType) - 4)
    .filter((boxOffset) => boxOffset >= 0)
    .map((boxOffset) => bytes.slice(boxOffset + 8, boxOffset + new DataView(bytes).getUint32(boxOffset)));
}

/** Returns the parts of a RAW file that hold its EXIF data, as standard TIFF or JPEG files. */
function getExifFiles(bytes: ArrayBuffer, format: RawFormat): ArrayBuffer[] {
  if (format === 'cr3') return getCr3ExifFiles(bytes);
  if (format === 'raf') {
    const view = new DataView(bytes, RAF_JPEG_RANGE_OFFSET);
    return [bytes.slice(view.getUint32(0), view.getUint32(0) + view.getUint32(4))];
  }
  if (format === 'orf' || format === 'rw2') {
    const header = bytes.slice(0, TIFF_HEADER_BYTE_COUNT);
    new DataView(header).setUint16(2, TIFF_MAGIC_NUMBER, readLatin1(header, 0, 2) === 'II');
    return [header];
  }
  return [bytes];
}

/** Reads everything but the sensor data. Throws a `UserError` for a file that is not RAW or is truncated. */
export function readRawFile(bytes: ArrayBuffer): RawFile {
  const container = readRawContainer(bytes);
  const tags = getExifFiles(bytes, container.format)
    .map(readExifTags)
    .reduce((merged, { exif, gps }) => ({ exif: { ...merged.exif, ...exif }, gps }), {});
  const orientation = tags.exif?.Orientation?.value ?? 1;
  return {
    ...container,
    metadata: toCaptureMetadata(tags),
    embeddedJpeg: extractEmbeddedJpeg(bytes, container, orientation),
  };
}
