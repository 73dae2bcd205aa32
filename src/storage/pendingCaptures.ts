import { strToU8 } from 'fflate';
import type { CameraEncodingId } from '../domain/color/cameraEncodings';
import type { EditStack } from '../domain/editStack/editStack';
import { createChronologicalId } from '../domain/id';
import type { FileSystem } from '../services/FileSystem';
import { getDocumentPath } from './files';

const CAPTURES_DIRECTORY = 'captures';
const MANIFEST_NAME = 'manifest.json';

/** What saving a capture needs besides its files. It is written before them, so that a later launch can finish. */
export interface CaptureManifest {
  editStack: EditStack;
  encoding: CameraEncodingId | null;
  savesGradedCopy: boolean;
}

/** Returns a new directory, in persistent storage, for the files of one shutter press. */
export async function createCaptureDirectory(fileSystem: FileSystem, manifest: CaptureManifest): Promise<string> {
  const directory = getDocumentPath(fileSystem, `${CAPTURES_DIRECTORY}/${createChronologicalId()}`);
  await fileSystem.createDirectory(directory);
  await fileSystem.writeBytes(`${directory}/${MANIFEST_NAME}`, strToU8(JSON.stringify(manifest)).slice().buffer);
  return directory;
}

export async function readCaptureManifest(fileSystem: FileSystem, directory: string): Promise<CaptureManifest> {
  return JSON.parse(await fileSystem.readText(`${directory}/${MANIFEST_NAME}`)) as CaptureManifest;
}

/** Returns the paths of a capture's media files, the JPEG before its DNG. */
export async function listCaptureFiles(fileSystem: FileSystem, directory: string): Promise<string[]> {
  const names = (await fileSystem.listDirectory(directory)).filter((name) => /\.(jpg|dng|mov|mp4)$/.test(name));
  return names
    .sort()
    .reverse()
    .map((name) => `${directory}/${name}`);
}

/** Returns the directories of the captures that are not completely saved, oldest first. */
export async function listCaptureDirectories(fileSystem: FileSystem): Promise<string[]> {
  const root = getDocumentPath(fileSystem, CAPTURES_DIRECTORY);
  if (!(await fileSystem.hasPath(root))) return [];
  return (await fileSystem.listDirectory(root)).sort().map((name) => `${root}/${name}`);
}
