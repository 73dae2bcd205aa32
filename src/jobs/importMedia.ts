import { isHdrEncoding, type CameraEncodingId } from '../domain/color/cameraEncodings';
import { NEUTRAL_EDIT_STACK, type EditStack } from '../domain/editStack/editStack';
import { createId } from '../domain/id';
import { detectImageContainer, SIGNATURE_BYTE_COUNT } from '../domain/media/imageContainer';
import { getNameFromFileName } from '../domain/name';
import type { CaptureMetadata, Project } from '../domain/project';
import { hasRawSignature } from '../domain/raw/rawContainer';
import { getExposureName } from '../domain/raw/rawSource';
import { UserError } from '../domain/userError';
import { detectMovieExtension } from '../domain/video/mp4Boxes';
import type { PickedFile } from '../services/PickedFile';
import { runWithTemporaryPath, storeDocument } from '../storage/files';
import { completeRawPair, hasImportedContent } from '../storage/originalRepository';
import { createProject, type NewProject } from '../storage/projectRepository';
import type { AppServices } from './AppServices';
import { DuplicateFileError } from './importFiles';
import { inspectPhoto } from './inspectPhoto';
import { inspectRaw } from './raw/inspectRaw';
import { inspectVideo } from './video/inspectVideo';

const PHOTO_FIELDS = {
  type: 'photo',
  rawUri: null,
  durationMs: null,
  colorSpace: 'srgb',
  sourceEncoding: null,
  signalRange: 'full',
} as const;

/** The project fields that follow from the content of the file at `path`. */
type InspectedMedia = Omit<NewProject, 'folderId' | 'name'> & { path: string };

/** What the app's own camera knows about a file that it wrote. */
interface CaptureDetails {
  exposureKey: string;
  editStack: EditStack;
  encoding: CameraEncodingId | null;
}

function createOriginalUri(extension: string): string {
  return `originals/${createId()}.${extension}`;
}

async function inspectMedia(services: AppServices, path: string, file: PickedFile): Promise<InspectedMedia> {
  const signature = await services.fileSystem.readBytes(path, { offset: 0, byteCount: SIGNATURE_BYTE_COUNT });
  if (hasRawSignature(signature)) {
    const { format, ...inspected } = await inspectRaw(services, path, file.name);
    const rawUri = createOriginalUri(format);
    return { ...PHOTO_FIELDS, ...inspected, ...inspected.raw.size, sourceUri: rawUri, rawUri };
  }
  const container = detectImageContainer(signature);
  if (container) {
    const photo = await inspectPhoto(services, path, container);
    return { ...PHOTO_FIELDS, ...photo, path, sourceUri: createOriginalUri(container) };
  }
  const extension = detectMovieExtension(signature);
  if (extension) {
    const moviePath = `${path}.${extension}`;
    await services.fileSystem.moveFile(path, moviePath);
    const video = await inspectVideo(services, moviePath);
    return {
      ...video,
      type: 'video',
      rawUri: null,
      metadata: {},
      path: moviePath,
      sourceUri: createOriginalUri(extension),
    };
  }
  throw new UserError(file.name.toLowerCase().endsWith('.cube') ? 'fileIsLut' : 'fileUnsupported');
}

/** Cameras reuse file names, so only the name together with the capture time identifies an exposure. */
function getExposureKey(fileName: string, { captureDate }: CaptureMetadata): string | null {
  return captureDate === undefined ? null : `${getExposureName(fileName)} ${captureDate}`;
}

/** An encoding that the file declares takes precedence over the one that its session reported. */
function getCaptureFields({ exposureKey, encoding }: CaptureDetails, media: Partial<NewProject>): Partial<NewProject> {
  if (encoding === null || media.sourceEncoding) return { exposureKey };
  return { exposureKey, sourceEncoding: encoding, colorSpace: isHdrEncoding(encoding) ? 'rec709' : 'log' };
}

/**
 * Copies `file`, identified by its content, into the app's storage. The RAW and the JPEG of one exposure share a
 * project, in whichever order they arrive; any other file gets a new one. A failure leaves nothing behind.
 */
export function importMedia(
  services: AppServices,
  file: PickedFile,
  folderId: string | null = null,
  capture?: CaptureDetails,
): Promise<Project> {
  const { fileSystem } = services;
  return runWithTemporaryPath(fileSystem, async (temporaryPath) => {
    await file.copyTo(temporaryPath);
    if ((await fileSystem.getFileByteCount(temporaryPath)) === 0) throw new UserError('fileEmpty');
    const contentHash = await fileSystem.getFileHash(temporaryPath);
    if (file.skipsDuplicate && (await hasImportedContent(services, contentHash))) throw new DuplicateFileError();

    const { path, ...media } = await inspectMedia(services, temporaryPath, file);
    const fields: NewProject = {
      ...media,
      folderId,
      name: getNameFromFileName(file.name),
      metadata: file.metadata ?? media.metadata,
      contentHash,
      exposureKey: media.type === 'photo' ? getExposureKey(file.name, media.metadata) : null,
      ...(capture && getCaptureFields(capture, media)),
    };
    const editStack = capture?.editStack ?? NEUTRAL_EDIT_STACK;
    return storeDocument(
      fileSystem,
      path,
      fields.sourceUri,
      async () => (await completeRawPair(services, fields)) ?? createProject(services, fields, editStack),
    );
  });
}
