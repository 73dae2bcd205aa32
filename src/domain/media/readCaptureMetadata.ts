import ExifReader from 'exifreader';
import type { CaptureMetadata } from '../project';

function getText(tag: { description: string } | undefined): string | undefined {
  const text = tag?.description.trim();
  return text === '' ? undefined : text;
}

function getLocation({ Latitude: latitude = NaN, Longitude: longitude = NaN }): CaptureMetadata['location'] {
  return Number.isFinite(latitude) && Number.isFinite(longitude) ? { latitude, longitude } : undefined;
}

/** Reads the EXIF fields that the app keeps from the bytes of an image file. */
export function readCaptureMetadata(bytes: ArrayBuffer): CaptureMetadata {
  const { exif, gps } = ExifReader.load(bytes, { expanded: true, includeTags: { exif: true, gps: true } });
  return {
    captureDate: getText(exif?.DateTimeOriginal),
    captureUtcOffset: getText(exif?.OffsetTimeOriginal),
    cameraMake: getText(exif?.Make),
    cameraModel: getText(exif?.Model),
    lensModel: getText(exif?.LensModel),
    artist: getText(exif?.Artist),
    copyright: getText(exif?.Copyright),
    location: getLocation(gps ?? {}),
  };
}
