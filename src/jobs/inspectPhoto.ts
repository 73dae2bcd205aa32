import { limitLongEdge, type Size } from '../domain/geometry';
import { isImageComplete, type ImageContainer } from '../domain/media/imageContainer';
import { readCaptureMetadata } from '../domain/media/readCaptureMetadata';
import type { CaptureMetadata } from '../domain/project';
import { getErrorMessage, UserError } from '../domain/userError';
import type { AppServices } from './AppServices';

const MAX_MEGAPIXELS = 250;
const TRIAL_DECODE_EDGE = 64;

function throwUnreadable(error: unknown): never {
  throw new UserError('fileUnreadable', { cause: getErrorMessage(error) });
}

/** Returns the upright size, after checking it against the limit and proving that the pixels decode. */
async function getDecodableSize({ imageCodec }: AppServices, path: string): Promise<Size> {
  const reader = await imageCodec.openReader(path).catch(throwUnreadable);
  try {
    const size = { width: reader.width, height: reader.height };
    const megapixels = (size.width * size.height) / 1e6;
    if (megapixels > MAX_MEGAPIXELS) {
      throw new UserError('imageTooLarge', { megapixels: Math.ceil(megapixels), maxMegapixels: MAX_MEGAPIXELS });
    }
    const trialSize = limitLongEdge(size, TRIAL_DECODE_EDGE);
    await reader.decodeRegion(trialSize, { x: 0, y: 0, ...trialSize }).catch(throwUnreadable);
    return size;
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
  return { ...(await getDecodableSize(services, path)), metadata: readCaptureMetadata(bytes) };
}
