import type { RawContainer } from './rawContainer';
import type { ByteRange } from './tiffDirectories';

// The markers of ITU-T T.81, table B.1.
const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
/** APP0 and APP1, which hold JFIF, EXIF and XMP data. */
const METADATA_MARKERS = [0xe0, 0xe1];
/** Baseline, extended and progressive frames. Sensor data uses the lossless one. */
const LOSSY_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const FRAME_HEADER_BYTE_COUNT = 10;
const COLOR_COMPONENT_COUNT = 3;

interface JpegLocation extends ByteRange {
  pixelCount: number;
}

/** Returns the offset of the first `marker` at or after `startOffset`, or -1. */
function findMarker(bytes: Uint8Array, marker: number, startOffset: number): number {
  let index = bytes.indexOf(marker, startOffset + 1);
  while (index !== -1 && bytes[index - 1] !== MARKER_PREFIX) index = bytes.indexOf(marker, index + 1);
  return index === -1 ? -1 : index - 1;
}

/** Returns the extent of the color JPEG that starts at `offset`, or null if the bytes there are something else. */
function locateJpeg(bytes: Uint8Array, offset: number): JpegLocation | null {
  const view = new DataView(bytes.buffer);
  let pixelCount = 0;
  let segmentOffset = offset + 2;
  while (segmentOffset + FRAME_HEADER_BYTE_COUNT <= bytes.length && bytes[segmentOffset] === MARKER_PREFIX) {
    const marker = bytes[segmentOffset + 1];
    if (marker === START_OF_SCAN) {
      const endOffset = pixelCount > 0 ? findMarker(bytes, END_OF_IMAGE, segmentOffset) : -1;
      return endOffset === -1 ? null : { offset, byteCount: endOffset + 2 - offset, pixelCount };
    }
    if (LOSSY_FRAME_MARKERS.includes(marker) && bytes[segmentOffset + 9] === COLOR_COMPONENT_COUNT) {
      pixelCount = view.getUint16(segmentOffset + 5) * view.getUint16(segmentOffset + 7);
    }
    segmentOffset += 2 + view.getUint16(segmentOffset + 2);
  }
  return null;
}

function skipMetadataSegments(segments: Uint8Array): Uint8Array {
  let offset = 0;
  while (METADATA_MARKERS.includes(segments[offset + 1]))
    offset += 2 + segments[offset + 2] * 256 + segments[offset + 3];
  return segments.subarray(offset);
}

/** Returns the start marker of a JPEG and an EXIF segment that holds only `orientation`. */
function createOrientedHeader(orientation: number): number[] {
  const segment = `\xff\xe1\0\x22Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0`;
  const entryPaddingAndNextOffset = [0, 0, 0, 0, 0, 0];
  const segmentBytes = Array.from(segment, (character) => character.charCodeAt(0));
  return [MARKER_PREFIX, START_OF_IMAGE, ...segmentBytes, orientation, ...entryPaddingAndNextOffset];
}

/**
 * Returns the largest preview in a RAW file, tagged with the EXIF `orientation`, or null if there is none. It scans for
 * JPEG markers, because every maker records the preview's location in a different private structure.
 */
export function extractEmbeddedJpeg(
  file: ArrayBuffer,
  container: RawContainer,
  orientation: number,
): ArrayBuffer | null {
  const bytes = new Uint8Array(file);
  // The tiles of a lossy DNG are color JPEGs too.
  const sensorOffsets = new Set(container.sensorRanges.map(({ offset }) => offset));
  let largest: JpegLocation | null = null;
  let offset = findMarker(bytes, START_OF_IMAGE, 0);
  while (offset !== -1) {
    const location = sensorOffsets.has(offset) ? null : locateJpeg(bytes, offset);
    if (location && (!largest || location.pixelCount > largest.pixelCount)) largest = location;
    offset = findMarker(bytes, START_OF_IMAGE, offset + 2);
  }
  if (!largest) return null;

  const header = createOrientedHeader(orientation);
  const segments = skipMetadataSegments(bytes.subarray(largest.offset + 2, largest.offset + largest.byteCount));
  const jpeg = new Uint8Array(header.length + segments.length);
  jpeg.set(header);
  jpeg.set(segments, header.length);
  return jpeg.buffer;
}
