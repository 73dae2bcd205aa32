import { NEUTRAL_EDIT_STACK } from '../domain/editStack/editStack';
import { createId } from '../domain/id';
import { detectImageContainer, SIGNATURE_BYTE_COUNT } from '../domain/media/imageContainer';
import { getNameFromFileName } from '../domain/name';
import type { Project } from '../domain/project';
import { UserError } from '../domain/userError';
import type { PickedFile } from '../services/PickedFile';
import { runWithTemporaryPath, storeDocument } from '../storage/files';
import { createProject, type NewProject } from '../storage/projectRepository';
import type { AppServices } from './AppServices';
import { inspectPhoto } from './inspectPhoto';

/** Copies `file`, identified by its content, into the app's storage as a new project. A failure leaves nothing behind. */
export function importMedia(services: AppServices, file: PickedFile, folderId: string | null = null): Promise<Project> {
  const { fileSystem } = services;
  return runWithTemporaryPath(fileSystem, async (temporaryPath) => {
    await file.copyTo(temporaryPath);
    if ((await fileSystem.getFileByteCount(temporaryPath)) === 0) throw new UserError('fileEmpty');
    const signature = await fileSystem.readBytes(temporaryPath, { offset: 0, byteCount: SIGNATURE_BYTE_COUNT });
    const container = detectImageContainer(signature);
    if (!container) throw new UserError('fileUnsupported');

    const fields: NewProject = {
      ...(await inspectPhoto(services, temporaryPath, container)),
      folderId,
      type: 'photo',
      name: getNameFromFileName(file.name),
      sourceUri: `originals/${createId()}.${container}`,
      rawUri: null,
      durationMs: null,
      colorSpace: 'srgb',
      sourceEncoding: null,
      signalRange: 'full',
    };
    return storeDocument(fileSystem, temporaryPath, fields.sourceUri, () =>
      createProject(services, fields, NEUTRAL_EDIT_STACK),
    );
  });
}
