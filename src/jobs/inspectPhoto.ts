import { limitLongEdge, type Size } from '../domain/geometry';
import { isImageComplete, type ImageContainer } from '../domain/media/imageContainer';
import { readCaptureMetadata } from '../domain/media/readCaptureMetadata';
import type { CaptureMetadata } from '../domain/project';
import { getErrorMessage, UserError } from '../domain/userError';
import type { AppServices } from './AppServices';

const MAX_MEGAPIXELS = 250;
/** The long edge of the small decode that proves that a file is readable. */
export const SAMPLE_EDGE = 64;

function throwUnreadable(error: unknown): never {
  throw new UserError('fileUnreadable', { cause: getErrorMessage(error) });
}

export function checkImageSize({ width, height }: Size, maxMegapixels: number): void {
  const megapixels = (width * height) / 1e6;
  if (megapixels > maxMegapixels) {
    throw new UserError('imageTooLarge', { megapixels: Math.ceil(megapixels), maxMegapixels });
  }
}

/** Returns the upright size of the photo at `path`, and its pixels at a long edge of `SAMPLE_EDGE`. */
export async function decodePhotoSample(
  { imageCodec }: AppServices,
  path: string,
): Promise<{ size: Size; pixels: ArrayBuffer }> {
  const reader = await imageCodec.openReader(path).catch(throwUnreadable);
  try {
    const size = { width: reader.width, height: reader.height };
    checkImageSize(size, MAX_MEGAPIXELS);
    const sampleSize = limitLongEdge(size, SAMPLE_EDGE);
    const pixels = await reader.decodeRegion(sampleSize, { x: 0, y: 0, ...sampleSize }).catch(throwUnreadable);
    return { size, pixels };
  } finally {
    reader.close();
  }
}

/** Returns the upright size and metadata of the photo at `path`. Rejects with a `UserError` if it cannot be edited. */
export async function inspectPhoto(
  services: AppServices,
  path: string,
  container: ImageContainer,
): Promise<Size & { metadata: CaptureMetadata }> {
  const bytes = await services.fileSystem.readBytes(path);
  if (!isImageComplete(container, bytes)) throw new UserError('fileTruncated');
  return { ...(await decodePhotoSample(services, path)).size, metadata: readCaptureMetadata(bytes) };
}
