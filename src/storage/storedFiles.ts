import type { FileSystem } from '../services/FileSystem';
import { getDocumentPath } from './files';

/** The directories, under the documents directory, of the files that `file_references` tracks. */
const TRACKED_DIRECTORIES = ['audio', 'edits', 'looks/user', 'originals'];

/** Returns the relative paths of all originals, sounds, imported LUTs, masks and patches. */
export async function listStoredFiles(fileSystem: FileSystem): Promise<string[]> {
  async function listFiles(directory: string): Promise<string[]> {
    const path = getDocumentPath(fileSystem, directory);
    const names = (await fileSystem.hasPath(path)) ? await fileSystem.listDirectory(path) : [];
    return names.map((name) => `${directory}/${name}`);
  }
  return (await Promise.all(TRACKED_DIRECTORIES.map(listFiles))).flat();
}
