// The offsets are those of PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.3. fflate's own readers either inflate an entry in
// one call, which blocks Hermes for up to a second, or have to guess where a streamed entry ends.
import { Inflate, strFromU8 } from 'fflate';
import { TimeSlice } from './TimeSlice';

const END_SIGNATURE = 0x06054b50;
const END_RECORD_BYTE_COUNT = 22;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ZIP64_FIELD_ID = 1;
const UTF8_FLAG = 0x800;
const METHODS = { stored: 0, deflate: 8 };
const INFLATE_CHUNK_BYTE_COUNT = 1024;

export interface ZipEntry {
  name: string;
  method: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

function findDirectory(view: DataView): { offset: number; entryCount: number } {
  const lastOffset = view.byteLength - END_RECORD_BYTE_COUNT;
  for (let endOffset = lastOffset; endOffset >= Math.max(0, lastOffset - MAX_COMMENT_BYTE_COUNT); endOffset--) {
    if (view.getUint32(endOffset, true) !== END_SIGNATURE) continue;
    const offset = view.getUint32(endOffset + 16, true);
    if (offset !== ZIP64_PLACEHOLDER) return { offset, entryCount: view.getUint16(endOffset + 10, true) };
    const zip64Offset = view.getUint32(endOffset - 12, true);
    return { offset: view.getUint32(zip64Offset + 48, true), entryCount: view.getUint32(zip64Offset + 32, true) };
  }
  throw new Error('The ZIP archive has no central directory');
}

/** Replaces the placeholders among `values` with the low words of the ZIP64 field, which lists them in the same order. */
function resolveZip64Values(view: DataView, extraOffset: number, values: number[]): number[] {
  if (!values.includes(ZIP64_PLACEHOLDER)) return values;
  let offset = extraOffset;
  while (view.getUint16(offset, true) !== ZIP64_FIELD_ID) offset += 4 + view.getUint16(offset + 2, true);
  let index = 0;
  return values.map((value) => (value === ZIP64_PLACEHOLDER ? view.getUint32(offset + 4 + 8 * index++, true) : value));
}

/** Reads at most `maxEntryCount` entries of the central directory. */
export function listZipEntries(archive: ArrayBuffer, maxEntryCount: number): ZipEntry[] {
  const view = new DataView(archive);
  const directory = findDirectory(view);
  const entries: ZipEntry[] = [];
  let { offset } = directory;
  while (entries.length < Math.min(directory.entryCount, maxEntryCount)) {
    const nameBytes = new Uint8Array(archive, offset + 46, view.getUint16(offset + 28, true));
    const name = strFromU8(nameBytes, (view.getUint16(offset + 8, true) & UTF8_FLAG) === 0);
    const extraOffset = nameBytes.byteOffset + nameBytes.length;
    const values = [offset + 24, offset + 20, offset + 42].map((fieldOffset) => view.getUint32(fieldOffset, true));
    const [byteCount, compressedByteCount, headerOffset] = resolveZip64Values(view, extraOffset, values);
    entries.push({ name, method: view.getUint16(offset + 10, true), byteCount, compressedByteCount, headerOffset });
    offset = extraOffset + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}

/** Expands `entry` in time slices, and never beyond its declared size. */
export async function readZipEntry(archive: ArrayBuffer, entry: ZipEntry): Promise<ArrayBuffer> {
  const header = new DataView(archive, entry.headerOffset);
  const dataOffset = entry.headerOffset + 30 + header.getUint16(26, true) + header.getUint16(28, true);
  const input = new Uint8Array(archive, dataOffset, entry.compressedByteCount);
  if (entry.method === METHODS.stored) return input.slice().buffer;
  if (entry.method !== METHODS.deflate) throw new Error(`Unsupported ZIP compression method ${entry.method}`);

  const output = new Uint8Array(entry.byteCount);
  let byteCount = 0;
  const inflater = new Inflate((chunk) => {
    if (byteCount + chunk.length > output.length)
      throw new Error(`${entry.name} exceeds its declared size of ${entry.byteCount} bytes`);
    output.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  const slice = new TimeSlice();
  for (let start = 0; start < input.length; start += INFLATE_CHUNK_BYTE_COUNT) {
    if (slice.hasExpired()) await slice.waitForNext();
    const end = start + INFLATE_CHUNK_BYTE_COUNT;
    inflater.push(input.subarray(start, end), end >= input.length);
  }
  return output.buffer.slice(0, byteCount);
}
