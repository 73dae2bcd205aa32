export const TIFF_TAGS = {
  compression: 259,
  photometricInterpretation: 262,
  make: 271,
  stripOffsets: 273,
  orientation: 274,
  stripByteCounts: 279,
  tileOffsets: 324,
  tileByteCounts: 325,
  subDirectories: 330,
  dngVersion: 50706,
};

/** The integer and character values of an image file directory, by tag. */
export type TiffDirectory = Map<number, number[]>;

const ENTRY_BYTE_COUNT = 12;
const INLINE_BYTE_COUNT = 4;
const LITTLE_ENDIAN_MARK = 0x4949;
/** For the field types BYTE, ASCII, SHORT, LONG and IFD. */
const VALUE_BYTE_COUNTS: Partial<Record<number, number>> = { 1: 1, 2: 1, 3: 2, 4: 4, 13: 4 };
const KNOWN_TAGS = new Set(Object.values(TIFF_TAGS));

function readInteger(view: DataView, offset: number, byteCount: number): number {
  const isLittleEndian = view.getUint16(0) === LITTLE_ENDIAN_MARK;
  if (byteCount === 1) return view.getUint8(offset);
  return byteCount === 2 ? view.getUint16(offset, isLittleEndian) : view.getUint32(offset, isLittleEndian);
}

function readEntryValues(view: DataView, entryOffset: number): number[] {
  const byteCount = VALUE_BYTE_COUNTS[readInteger(view, entryOffset + 2, 2)];
  if (byteCount === undefined) return [];
  const valueCount = readInteger(view, entryOffset + 4, 4);
  const offset = valueCount * byteCount <= INLINE_BYTE_COUNT ? entryOffset + 8 : readInteger(view, entryOffset + 8, 4);
  if (offset + valueCount * byteCount > view.byteLength) {
    throw new RangeError(`${valueCount} values at offset ${offset} exceed the file`);
  }
  return Array.from({ length: valueCount }, (_, index) => readInteger(view, offset + index * byteCount, byteCount));
}

/** Reads the `TIFF_TAGS` of every directory (TIFF 6.0, section 2). Throws `RangeError` if one lies past the end. */
export function readTiffDirectories(bytes: ArrayBuffer): TiffDirectory[] {
  const view = new DataView(bytes);
  const directories: TiffDirectory[] = [];
  // Iteration visits the offsets that it adds, each only once, so a cyclic file terminates.
  const offsets = new Set([readInteger(view, 4, 4)]);
  for (const offset of offsets) {
    const directory: TiffDirectory = new Map();
    const endOffset = offset + 2 + readInteger(view, offset, 2) * ENTRY_BYTE_COUNT;
    for (let entryOffset = offset + 2; entryOffset < endOffset; entryOffset += ENTRY_BYTE_COUNT) {
      const tag = readInteger(view, entryOffset, 2);
      if (KNOWN_TAGS.has(tag)) directory.set(tag, readEntryValues(view, entryOffset));
    }
    directories.push(directory);
    const linkedOffsets = [...(directory.get(TIFF_TAGS.subDirectories) ?? []), readInteger(view, endOffset, 4)];
    for (const linkedOffset of linkedOffsets) if (linkedOffset !== 0) offsets.add(linkedOffset);
  }
  return directories;
}

export interface ByteRange {
  offset: number;
  byteCount: number;
}

/** Returns the locations of the tiles or strips of a directory's image. */
export function getImageRanges(directory: TiffDirectory): ByteRange[] {
  const offsets = directory.get(TIFF_TAGS.tileOffsets) ?? directory.get(TIFF_TAGS.stripOffsets) ?? [];
  const byteCounts = directory.get(TIFF_TAGS.tileByteCounts) ?? directory.get(TIFF_TAGS.stripByteCounts);
  return offsets.map((offset, index) => ({ offset, byteCount: byteCounts?.[index] ?? 0 }));
}
