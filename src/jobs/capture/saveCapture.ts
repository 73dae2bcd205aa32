import { parseEditStack } from '../../domain/editStack/editStack';
import type { Project } from '../../domain/project';
import { createProjectComposition } from '../../domain/projectComposition';
import { getTier } from '../../domain/tier';
import { hasErrorCode, UserError } from '../../domain/userError';
import { getBaseName } from '../../storage/files';
import { findProjectByExposure } from '../../storage/originalRepository';
import { listCaptureDirectories, listCaptureFiles, readCaptureManifest } from '../../storage/pendingCaptures';
import type { AppServices } from '../AppServices';
import { exportToGallery } from '../exportToGallery';
import { importMedia } from '../importMedia';

export interface SavedCapture {
  /** Null if the camera wrote no complete file. */
  project: Project | null;
  /** Why a copy did not reach the gallery. The Library holds the capture regardless. */
  galleryError?: unknown;
}

/** Adds one file to the capture's project unless an earlier attempt did. Returns false if the file is incomplete. */
async function importCaptureFile(services: AppServices, directory: string, path: string): Promise<boolean> {
  const exposureKey = getBaseName(directory);
  const project = await findProjectByExposure(services, exposureKey);
  if (path.endsWith('.dng') ? project?.raw : project) return true;
  const { editStack, encoding } = await readCaptureManifest(services.fileSystem, directory);
  const file = {
    name: getBaseName(path),
    copyTo: (destinationPath: string) => services.fileSystem.copyFile(path, destinationPath),
  };
  try {
    await importMedia(services, file, null, { exposureKey, editStack: parseEditStack(editStack), encoding });
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'fileEmpty', 'fileTruncated')) return false;
    throw error;
  }
}

/** Every step can be repeated, and a file is deleted only after the Library holds it. */
async function storeOriginals(services: AppServices, directory: string): Promise<SavedCapture> {
  const { fileSystem, gallery } = services;
  let galleryError: unknown;
  for (const path of await listCaptureFiles(fileSystem, directory)) {
    if (await importCaptureFile(services, directory, path)) {
      await gallery.saveFile(path).catch((error: unknown) => (galleryError = error));
    }
    await fileSystem.deletePath(path);
  }
  return { project: await findProjectByExposure(services, getBaseName(directory)), galleryError };
}

async function saveGradedCopy(services: AppServices, directory: string, project: Project): Promise<void> {
  const { editStack, savesGradedCopy } = await readCaptureManifest(services.fileSystem, directory);
  if (!savesGradedCopy) return;
  const tier = getTier(services.subscription.proExpiresAt.getValue(), Date.now());
  await exportToGallery(services, {
    project,
    editStack,
    composition: createProjectComposition(project, editStack),
    tier,
  });
}

/** Moves the capture in `directory` to the Library and the gallery. After a rejection the next launch tries again. */
export async function saveCapture(services: AppServices, directory: string): Promise<SavedCapture> {
  const saved = await services.captureQueue.runTask('interactive', () => storeOriginals(services, directory));
  if (saved.project) {
    await saveGradedCopy(services, directory, saved.project).catch((error: unknown) => (saved.galleryError = error));
  }
  await services.fileSystem.deletePath(directory);
  return saved;
}

/** Moves the remaining files of a capture to the gallery, where another app may be able to read them. */
async function moveCaptureToGallery({ fileSystem, gallery }: AppServices, directory: string): Promise<void> {
  for (const path of await listCaptureFiles(fileSystem, directory)) {
    await gallery.saveFile(path);
    await fileSystem.deletePath(path);
  }
  await fileSystem.deletePath(directory);
}

async function recoverCapture(services: AppServices, directory: string): Promise<void> {
  try {
    await saveCapture(services, directory);
  } catch (error) {
    // A `UserError` rejects a file's content, so it would recur on every launch. Other errors may be temporary.
    if (!(error instanceof UserError)) throw error;
    console.warn(`The Library rejected the capture in ${directory}`, error);
    await moveCaptureToGallery(services, directory);
  }
}

/**
 * Saves the captures that an earlier run left unfinished. Call it once, at launch. Both platforms index a movie at
 * intervals while they record it, so a terminated recording is imported up to its last index.
 */
export async function recoverCaptures(services: AppServices): Promise<void> {
  const directories = await listCaptureDirectories(services.fileSystem);
  await Promise.all(directories.map((directory) => recoverCapture(services, directory)));
}
