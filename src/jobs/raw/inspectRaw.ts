import { limitLongEdge } from '../../domain/geometry';
import { getCameraName } from '../../domain/media/describeCapture';
import type { CaptureMetadata } from '../../domain/project';
import { estimateRawGain } from '../../domain/raw/estimateRawGain';
import type { RawFormat, RawSource } from '../../domain/raw/rawSource';
import { readRawFile, type RawFile } from '../../domain/raw/readRawFile';
import { getErrorMessage, UserError } from '../../domain/userError';
import type { PickedFile } from '../../services/PickedFile';
import { createTemporaryDirectory, runWithTemporaryPath } from '../../storage/files';
import type { AppServices } from '../AppServices';
import { checkImageSize, decodePhotoSample, SAMPLE_EDGE } from '../inspectPhoto';
import { UnsupportedRawError } from './UnsupportedRawError';

/** LibRaw holds 10 bytes per pixel while it develops a file. */
const MAX_RAW_MEGAPIXELS = 110;

interface InspectedRaw {
  /** Where the file is now. */
  path: string;
  format: RawFormat;
  metadata: CaptureMetadata;
  raw: RawSource;
}

/** Returns null for a damaged preview, which does not prevent editing the sensor data. */
function decodeJpegSample(services: AppServices, jpeg: ArrayBuffer): Promise<ArrayBuffer | null> {
  return runWithTemporaryPath(services.fileSystem, async (path) => {
    await services.fileSystem.writeBytes(path, jpeg);
    try {
      return (await decodePhotoSample(services, path)).pixels;
    } catch (error) {
      if (error instanceof UserError) return null;
      throw error;
    }
  });
}

/** Writes the preview to a temporary file, so that a long list of failures holds no images in memory. */
async function saveEmbeddedJpeg({ fileSystem }: AppServices, file: RawFile, name: string): Promise<PickedFile | null> {
  if (!file.embeddedJpeg) return null;
  const path = `${await createTemporaryDirectory(fileSystem)}/embedded.jpg`;
  await fileSystem.writeBytes(path, file.embeddedJpeg);
  return {
    name,
    metadata: { ...file.metadata, embeddedIn: file.variantName },
    copyTo: (destinationPath) => fileSystem.moveFile(path, destinationPath),
  };
}

/**
 * Proves that the RAW file at `temporaryPath` decodes, and measures its gain. It renames the file to the extension that
 * the decoder needs. Rejects with a `UserError` if the file cannot be edited.
 */
export async function inspectRaw(services: AppServices, temporaryPath: string, name: string): Promise<InspectedRaw> {
  const file = readRawFile(await services.fileSystem.readBytes(temporaryPath));
  const { format, metadata, embeddedJpeg } = file;
  const path = `${temporaryPath}.${format}`;
  await services.fileSystem.moveFile(temporaryPath, path);

  async function throwUnsupported(error: unknown): Promise<never> {
    const variant = [file.variantName, getCameraName(metadata)].filter(Boolean).join(', ');
    const fallback = await saveEmbeddedJpeg(services, file, name);
    throw new UnsupportedRawError({ variant, cause: getErrorMessage(error) }, fallback);
  }

  const reader = await services.rawDecoder.openReader(path).catch(throwUnsupported);
  try {
    const size = { width: reader.width, height: reader.height };
    checkImageSize(size, MAX_RAW_MEGAPIXELS);
    const sampleSize = limitLongEdge(size, SAMPLE_EDGE);
    const sample = await reader.decodeRegion(sampleSize, { x: 0, y: 0, ...sampleSize }, 1).catch(throwUnsupported);
    const gain = estimateRawGain(sample, embeddedJpeg && (await decodeJpegSample(services, embeddedJpeg)));
    const raw = { isSelected: true, size, jpegSize: null, gain, asShotKelvin: reader.asShotKelvin };
    return { path, format, metadata, raw };
  } finally {
    reader.close();
  }
}
