import { isIsoMediaComplete, readLatin1, SIGNATURE_BYTE_COUNT } from '../media/imageContainer';
import { UserError } from '../userError';
import type { RawFormat } from './rawSource';
import { getImageRanges, readTiffDirectories, TIFF_TAGS, type ByteRange, type TiffDirectory } from './tiffDirectories';

/** What the structure of a RAW file says about it, whether or not the decoder supports it. */
export interface RawContainer {
  format: RawFormat;
  /** The format together with its compression where that decides support, such as "JPEG XL DNG". */
  variantName: string;
  /** The locations of the sensor data, as far as the format declares them. */
  sensorRanges: ByteRange[];
}

/** The first match wins. DNG, NEF and ARW have only the signature of TIFF. */
const SIGNATURES: [format: RawFormat | 'tiff', offset: number, text: string][] = [
  ['cr2', 8, 'CR\x02\0'],
  ['cr3', 4, 'ftypcrx '],
  ['raf', 0, 'FUJIFILMCCD-RAW'],
  ['orf', 0, 'IIRO'],
  ['orf', 0, 'IIRS'],
  ['orf', 0, 'MMOR'],
  ['rw2', 0, 'IIU\0'],
  ['tiff', 0, 'II*\0'],
  ['tiff', 0, 'MM\0*'],
];
/** The photometric interpretations CFA and LinearRaw. */
const SENSOR_INTERPRETATIONS = [32803, 34892];
const COMPRESSION_NAMES = new Map([
  [8, 'Deflate'],
  [34892, 'Lossy'],
  [52546, 'JPEG XL'],
]);
const RAF_SENSOR_RANGE_OFFSET = 100;

function matchSignature(bytes: ArrayBuffer): RawFormat | 'tiff' | undefined {
  const signature = readLatin1(bytes, 0, SIGNATURE_BYTE_COUNT);
  return SIGNATURES.find(([, offset, text]) => signature.startsWith(text, offset))?.[0];
}

/** Returns whether a file with these leading bytes may be a RAW file. */
export function hasRawSignature(bytes: ArrayBuffer): boolean {
  return matchSignature(bytes) !== undefined;
}

function hasSensorData(directory: TiffDirectory): boolean {
  return SENSOR_INTERPRETATIONS.some((value) => directory.get(TIFF_TAGS.photometricInterpretation)?.includes(value));
}

function detectTiffFormat(directories: TiffDirectory[]): RawFormat {
  if (directories[0].has(TIFF_TAGS.dngVersion)) return 'dng';
  const make = (directories[0].get(TIFF_TAGS.make) ?? []).map((code) => String.fromCharCode(code)).join('');
  if (directories.some(hasSensorData)) {
    if (/^nikon/i.test(make)) return 'nef';
    if (/^sony/i.test(make)) return 'arw';
  }
  throw new UserError('fileUnsupported');
}

function readTiffContainer(bytes: ArrayBuffer, signatureFormat: RawFormat | 'tiff'): RawContainer {
  const directories = readTiffDirectories(bytes);
  const format = signatureFormat === 'tiff' ? detectTiffFormat(directories) : signatureFormat;
  // CR2 and ORF do not mark their sensor data, which is their last image.
  const sensorDirectories = directories.some(hasSensorData)
    ? directories.filter(hasSensorData)
    : directories.filter((directory) => directory.has(TIFF_TAGS.stripOffsets)).slice(-1);
  const [compression] = sensorDirectories.flatMap((directory) => directory.get(TIFF_TAGS.compression) ?? []);
  return {
    format,
    variantName: `${COMPRESSION_NAMES.get(compression) ?? ''} ${format.toUpperCase()}`.trim(),
    sensorRanges: sensorDirectories.flatMap(getImageRanges),
  };
}

function readStructure(bytes: ArrayBuffer): RawContainer {
  const format = matchSignature(bytes);
  switch (format) {
    case undefined:
      throw new UserError('fileUnsupported');
    case 'cr3':
      if (!isIsoMediaComplete(bytes)) throw new UserError('fileTruncated');
      return { format, variantName: 'CR3', sensorRanges: [] };
    case 'rw2':
      // Its strip tags hold placeholder values.
      return { format, variantName: 'RW2', sensorRanges: [] };
    case 'raf': {
      const view = new DataView(bytes, RAF_SENSOR_RANGE_OFFSET);
      return {
        format,
        variantName: 'RAF',
        sensorRanges: [{ offset: view.getUint32(0), byteCount: view.getUint32(4) }],
      };
    }
    default:
      return readTiffContainer(bytes, format);
  }
}

/** Identifies a RAW file by its content. Throws a `UserError` if it is another kind of file or is truncated. */
export function readRawContainer(bytes: ArrayBuffer): RawContainer {
  let container: RawContainer;
  try {
    container = readStructure(bytes);
  } catch (error) {
    throw error instanceof RangeError ? new UserError('fileTruncated') : error;
  }
  if (container.sensorRanges.some(({ offset, byteCount }) => offset + byteCount > bytes.byteLength)) {
    throw new UserError('fileTruncated');
  }
  return container;
}
