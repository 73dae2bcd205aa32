import ExifReader from 'exifreader';
import type { CaptureMetadata } from '../project';

type ExifTags = Pick<ExifReader.ExpandedTags, 'exif' | 'gps'>;

function getText(tag: { description: string } | undefined): string | undefined {
  const text = tag?.description.trim();
  return text === '' ? undefined : text;
}

/** Reads an integer or a rational. Cameras write zero for what they do not know, such as a manual lens's aperture. */
function getPositiveNumber(tag: { value: unknown } | undefined): number | undefined {
  const value = Array.isArray(tag?.value) ? Number(tag.value[0]) / Number(tag.value[1]) : Number(tag?.value);
  return Number.isFinite(value) && value > 0 ? value : undefined;
}

function getLocation({ Latitude: latitude = NaN, Longitude: longitude = NaN }): CaptureMetadata['location'] {
  return Number.isFinite(latitude) && Number.isFinite(longitude) ? { latitude, longitude } : undefined;
}

export function readExifTags(bytes: ArrayBuffer): ExifTags {
  return ExifReader.load(bytes, { expanded: true, includeTags: { exif: true, gps: true } });
}

export function toCaptureMetadata({ exif, gps }: ExifTags): CaptureMetadata {
  return {
    captureDate: getText(exif?.DateTimeOriginal),
    captureUtcOffset: getText(exif?.OffsetTimeOriginal),
    cameraMake: getText(exif?.Make),
    cameraModel: getText(exif?.Model),
    lensModel: getText(exif?.LensModel),
    focalLengthMm: getPositiveNumber(exif?.FocalLength),
    fNumber: getPositiveNumber(exif?.FNumber),
    exposureSeconds: getPositiveNumber(exif?.ExposureTime),
    iso: getPositiveNumber(exif?.ISOSpeedRatings),
    artist: getText(exif?.Artist),
    copyright: getText(exif?.Copyright),
    location: getLocation(gps ?? {}),
  };
}

/** Reads the EXIF fields that the app keeps from the bytes of an image file. */
export function readCaptureMetadata(bytes: ArrayBuffer): CaptureMetadata {
  return toCaptureMetadata(readExifTags(bytes));
}
