import { buf as getCrc32 } from 'crc-32';
import piexif from 'piexifjs';
import type { Size } from '../../src/domain/geometry';
import type { CaptureMetadata } from '../../src/domain/project';
import type { ImageWriter } from '../../src/services/ImageCodec';
import { createCanvasContext } from './canvasContext';
import { writeFile } from './fileSystem';

const EXIF_PREFIX = 'Exif\0\0';
const JPEG_APP1_MARKER = [0xff, 0xe1];
const JPEG_HEADER_BYTE_COUNT = 2;
/** The signature and the IHDR chunk. */
const PNG_HEADER_BYTE_COUNT = 33;
const PNG_PERCEPTUAL_INTENT = 0;

/** piexifjs takes strings of bytes. */
function encodeTags(tags: Record<number, string | undefined>): Record<string, string> {
  const entries = Object.entries(tags).filter(([, text]) => text !== undefined);
  return Object.fromEntries(
    entries.map(([tag, text]) => [tag, String.fromCharCode(...new TextEncoder().encode(text))]),
  );
}

function encodeExif({ location, ...metadata }: CaptureMetadata): number[] {
  const { ImageIFD, ExifIFD, GPSIFD, GPSHelper } = piexif;
  const exif = piexif.dump({
    '0th': encodeTags({
      [ImageIFD.Make]: metadata.cameraMake,
      [ImageIFD.Model]: metadata.cameraModel,
      [ImageIFD.Artist]: metadata.artist,
      [ImageIFD.Copyright]: metadata.copyright,
    }),
    Exif: encodeTags({ [ExifIFD.DateTimeOriginal]: metadata.captureDate, [ExifIFD.LensModel]: metadata.lensModel }),
    GPS: location && {
      [GPSIFD.GPSLatitudeRef]: location.latitude < 0 ? 'S' : 'N',
      [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(Math.abs(location.latitude)),
      [GPSIFD.GPSLongitudeRef]: location.longitude < 0 ? 'W' : 'E',
      [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(Math.abs(location.longitude)),
    },
  });
  return Array.from(exif, (character) => character.charCodeAt(0));
}

function encodeUint32(value: number): number[] {
  return [...new Uint8Array(Uint32Array.of(value).buffer).reverse()];
}

function encodePngChunk(type: string, data: number[]): number[] {
  const content = [...new TextEncoder().encode(type), ...data];
  return [...encodeUint32(data.length), ...content, ...encodeUint32(getCrc32(content))];
}

function insertBytes(file: Blob, offset: number, bytes: number[]): Blob {
  return new Blob([file.slice(0, offset), new Uint8Array(bytes), file.slice(offset)]);
}

function addMetadata(file: Blob, exif: number[]): Blob {
  if (file.type === 'image/jpeg') {
    return insertBytes(file, JPEG_HEADER_BYTE_COUNT, [
      ...JPEG_APP1_MARKER,
      ...encodeUint32(exif.length + 2).slice(2),
      ...exif,
    ]);
  }
  const chunks = [
    ...encodePngChunk('sRGB', [PNG_PERCEPTUAL_INTENT]),
    ...encodePngChunk('eXIf', exif.slice(EXIF_PREFIX.length)),
  ];
  return insertBytes(file, PNG_HEADER_BYTE_COUNT, chunks);
}

export function createWriter(size: Size): ImageWriter {
  const context = createCanvasContext(size);
  return {
    writeRegion(pixels, { x, y, width, height }) {
      context.putImageData(new ImageData(new Uint8ClampedArray(pixels), width, height), x, y);
    },
    async encodeFile(path, { format, quality, metadata }) {
      const file = await context.canvas.convertToBlob({ type: `image/${format}`, quality: quality / 100 });
      await writeFile(path, addMetadata(file, encodeExif(metadata)));
    },
    close() {
      context.canvas.width = 0;
    },
  };
}
