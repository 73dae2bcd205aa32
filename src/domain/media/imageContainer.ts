export type ImageContainer = 'jpeg' | 'png' | 'webp' | 'heic';

/** The number of leading bytes that `detectImageContainer` needs. */
export const SIGNATURE_BYTE_COUNT = 64;

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;
const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
/** The length, type and CRC fields of a PNG chunk. */
const PNG_CHUNK_OVERHEAD = 12;
const RIFF_HEADER_BYTE_COUNT = 8;
const BOX_HEADER_BYTE_COUNT = 8;
const LARGE_BOX_HEADER_BYTE_COUNT = 16;

export function readLatin1(bytes: ArrayBuffer, offset: number, length: number): string {
  return String.fromCharCode(...new Uint8Array(bytes.slice(offset, offset + length)));
}

/** Identifies an image file by its leading bytes. Returns null for any other content. */
export function detectImageContainer(bytes: ArrayBuffer): ImageContainer | null {
  const signature = readLatin1(bytes, 0, SIGNATURE_BYTE_COUNT);
  if (signature.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (signature.startsWith(PNG_SIGNATURE)) return 'png';
  if (signature.startsWith('RIFF') && signature.startsWith('WEBP', 8)) return 'webp';
  if (signature.startsWith('ftyp', 4) && /hei[cxms]/.test(signature)) return 'heic';
  return null;
}

/** Skips the header segments, whose thumbnails have end markers of their own, and finds the end marker (ITU-T T.81). */
function isJpegComplete(bytes: ArrayBuffer): boolean {
  const view = new Uint8Array(bytes);
  let offset = 2;
  while (
    offset + 4 <= view.length &&
    !(view[offset] === JPEG_MARKER_PREFIX && view[offset + 1] === JPEG_START_OF_SCAN)
  ) {
    const isSegment = view[offset] === JPEG_MARKER_PREFIX && view[offset + 1] !== JPEG_MARKER_PREFIX;
    offset += isSegment ? 2 + view[offset + 2] * 256 + view[offset + 3] : 1;
  }
  // Phones append gain maps and video after the image, so the end marker need not be last.
  for (
    let index = view.lastIndexOf(JPEG_END_OF_IMAGE);
    index > offset;
    index = view.lastIndexOf(JPEG_END_OF_IMAGE, index - 1)
  ) {
    if (view[index - 1] === JPEG_MARKER_PREFIX) return true;
  }
  return false;
}

function isPngComplete(bytes: ArrayBuffer): boolean {
  const view = new DataView(bytes);
  let offset = PNG_SIGNATURE.length;
  while (offset + PNG_CHUNK_OVERHEAD <= bytes.byteLength) {
    if (readLatin1(bytes, offset + 4, 4) === 'IEND') return true;
    offset += view.getUint32(offset) + PNG_CHUNK_OVERHEAD;
  }
  return false;
}

function isRiffComplete(bytes: ArrayBuffer): boolean {
  return new DataView(bytes).getUint32(4, true) + RIFF_HEADER_BYTE_COUNT <= bytes.byteLength;
}

/** Checks that the top-level boxes up to the media data fit in the file (ISO/IEC 14496-12, 4.2). */
export function isIsoMediaComplete(bytes: ArrayBuffer): boolean {
  const view = new DataView(bytes);
  let offset = 0;
  while (offset + LARGE_BOX_HEADER_BYTE_COUNT <= bytes.byteLength) {
    const sizeField = view.getUint32(offset);
    const boxSize = sizeField === 1 ? Number(view.getBigUint64(offset + BOX_HEADER_BYTE_COUNT)) : sizeField;
    if (readLatin1(bytes, offset + 4, 4) === 'mdat') return offset + boxSize <= bytes.byteLength;
    offset += Math.max(boxSize, BOX_HEADER_BYTE_COUNT);
  }
  return false;
}

const COMPLETENESS_CHECKS = {
  jpeg: isJpegComplete,
  png: isPngComplete,
  webp: isRiffComplete,
  heic: isIsoMediaComplete,
};

/** Returns false for a truncated file, whose missing rows the platform decoders would fill in without an error. */
export function isImageComplete(container: ImageContainer, bytes: ArrayBuffer): boolean {
  return COMPLETENESS_CHECKS[container](bytes);
}
