import { strFromU8 } from 'fflate';

const FIRST_BOX_TYPES = ['ftyp', 'moov', 'mdat', 'wide', 'free'];
const METADATA_BOX_TYPES = ['moov', 'meta', 'uuid'];
const HEADER_BYTE_COUNT = 8;
const LARGE_HEADER_BYTE_COUNT = 16;
const MAX_METADATA_BYTE_COUNT = 32 * 1024 * 1024;

type ReadRange = (range: { offset: number; byteCount: number }) => Promise<ArrayBuffer>;

function decodeLatin1(bytes: ArrayBuffer): string {
  return strFromU8(new Uint8Array(bytes), true);
}

/** Returns the extension of the MP4 or QuickTime file that starts with `signature`, or null for any other content. */
export function detectMovieExtension(signature: ArrayBuffer): 'mp4' | 'mov' | null {
  const text = decodeLatin1(signature);
  if (!FIRST_BOX_TYPES.includes(text.slice(4, 8)) || /mif1|msf1/.test(text)) return null;
  return text.startsWith('ftyp', 4) && !text.startsWith('qt', 8) ? 'mp4' : 'mov';
}

/** Returns the size in a box header (ISO/IEC 14496-12, 4.2). */
function getBoxByteCount(header: DataView, remainingByteCount: number): number {
  const sizeField = header.getUint32(0);
  if (sizeField === 0) return remainingByteCount;
  return sizeField === 1 && header.byteLength === LARGE_HEADER_BYTE_COUNT
    ? Number(header.getBigUint64(HEADER_BYTE_COUNT))
    : sizeField;
}

/** Returns a movie's metadata boxes as Latin-1 text, without reading its media data. Returns null if it is truncated. */
export async function readMovieMetadata(readRange: ReadRange, fileByteCount: number): Promise<string | null> {
  let metadata = '';
  let hasMovieBox = false;
  for (let offset = 0; offset + HEADER_BYTE_COUNT <= fileByteCount;) {
    const header = await readRange({ offset, byteCount: LARGE_HEADER_BYTE_COUNT });
    const type = decodeLatin1(header).slice(4, 8);
    const byteCount = Math.max(HEADER_BYTE_COUNT, getBoxByteCount(new DataView(header), fileByteCount - offset));
    // Some phones append a trailer that is not a box, so only the essential boxes must fit.
    if (offset + byteCount > fileByteCount && (type === 'mdat' || type === 'moov')) return null;
    hasMovieBox ||= type === 'moov';
    if (METADATA_BOX_TYPES.includes(type)) {
      metadata += decodeLatin1(
        await readRange({ offset, byteCount: Math.min(byteCount, MAX_METADATA_BYTE_COUNT - metadata.length) }),
      );
    }
    offset += byteCount;
  }
  return hasMovieBox ? metadata : null;
}
