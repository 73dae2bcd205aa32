import { mapVector, type Vector3 } from '../domain/color/matrix';
import type { EditStack } from '../domain/editStack/editStack';
import type { UserLut } from '../domain/look';
import { createReferenceLook } from '../domain/match/createReferenceLook';
import { detectImageContainer, SIGNATURE_BYTE_COUNT } from '../domain/media/imageContainer';
import { getNameFromFileName } from '../domain/name';
import { UserError } from '../domain/userError';
import { readGradedPixels } from '../render/analysis/gradedPixels';
import { NO_RENDER_RESOURCES, type SourceImage } from '../render/frame';
import type { PickedFile } from '../services/PickedFile';
import { runWithTemporaryPath } from '../storage/files';
import type { AppServices } from './AppServices';
import { storeUserLut } from './importLut';
import { inspectPhoto } from './inspectPhoto';

const ANALYSIS_SIZE = { width: 64, height: 64 };

function toColors(pixels: ArrayBuffer): Vector3[] {
  const codes = new Uint8Array(pixels);
  return Array.from({ length: codes.length / 4 }, (_value, index) =>
    mapVector([0, 1, 2], (channel) => codes[index * 4 + channel] / 255),
  );
}

function readReferencePixels(services: AppServices, file: PickedFile): Promise<ArrayBuffer> {
  const { fileSystem, imageCodec } = services;
  return runWithTemporaryPath(fileSystem, async (path) => {
    await file.copyTo(path);
    const container = detectImageContainer(
      await fileSystem.readBytes(path, { offset: 0, byteCount: SIGNATURE_BYTE_COUNT }),
    );
    if (!container) throw new UserError('referenceUnsupported');
    await inspectPhoto(services, path, container);
    const reader = await imageCodec.openReader(path);
    return reader.decodeRegion(ANALYSIS_SIZE, { x: 0, y: 0, ...ANALYSIS_SIZE }).finally(() => reader.close());
  });
}

/** Stores, as a user LUT, the look that takes the edited `source` toward the picture in `file`. */
export async function matchReference(
  services: AppServices,
  source: SourceImage,
  editStack: EditStack,
  file: PickedFile,
): Promise<UserLut> {
  const referencePixels = await readReferencePixels(services, file);
  const frame = { source, editStack: { ...editStack, masks: [] }, resources: NO_RENDER_RESOURCES, size: ANALYSIS_SIZE };
  const sourcePixels = await services.renderQueue.runTask('interactive', () =>
    services.backgroundRuntime.runWorklet(readGradedPixels, frame),
  );
  const lut = await createReferenceLook(toColors(sourcePixels), toColors(referencePixels));
  return storeUserLut(services, lut, { name: getNameFromFileName(file.name), packName: null, suggestedInput: null });
}
