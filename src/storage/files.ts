import { createId } from '../domain/id';
import type { FileSystem } from '../services/FileSystem';

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Resolves a stored path. Rows hold relative paths because the iOS container moves on every app update. */
export function getDocumentPath(fileSystem: FileSystem, relativePath: string): string {
  return `${fileSystem.documentsDirectory}/${relativePath}`;
}

export function getProjectCacheRoot(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/projects`;
}

/** Returns the directory of a project's thumbnails and proxies, which are rebuilt on demand. */
export function getProjectCacheDirectory(fileSystem: FileSystem, projectId: string): string {
  return `${getProjectCacheRoot(fileSystem)}/${projectId}`;
}

/** Returns the directory of the data that is derived from the document at `relativePath` and deleted with it. */
export function getFileCacheDirectory(fileSystem: FileSystem, relativePath: string): string {
  return `${getProjectCacheRoot(fileSystem)}/${getBaseName(relativePath)}`;
}

function getTemporaryRoot(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/temporary`;
}

/** Returns a new directory that lasts until the next launch at most. */
export async function createTemporaryDirectory(fileSystem: FileSystem): Promise<string> {
  const directory = `${getTemporaryRoot(fileSystem)}/${createId()}`;
  await fileSystem.createDirectory(directory);
  return directory;
}

/** Deletes finished exports and what interrupted work left. Call it at launch, before any job starts. */
export function deleteTemporaryFiles(fileSystem: FileSystem): Promise<void> {
  return fileSystem.deletePath(getTemporaryRoot(fileSystem));
}

/** Calls `task` with an unused path, and afterwards deletes the file there unless `task` has moved it. */
export async function runWithTemporaryPath<Result>(
  fileSystem: FileSystem,
  task: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const directory = await createTemporaryDirectory(fileSystem);
  try {
    return await task(`${directory}/file`);
  } finally {
    await fileSystem.deletePath(directory);
  }
}

/** Renames a completely written file to `destinationPath`, so that no reader ever sees a partial file. */
export async function publishFile(
  fileSystem: FileSystem,
  temporaryPath: string,
  destinationPath: string,
): Promise<void> {
  await fileSystem.createDirectory(destinationPath.slice(0, destinationPath.lastIndexOf('/')));
  await fileSystem.moveFile(temporaryPath, destinationPath);
}

/** Publishes a file at `relativePath` in the documents directory, then runs `commitRows`. A failed commit removes it. */
export async function storeDocument<Result>(
  fileSystem: FileSystem,
  temporaryPath: string,
  relativePath: string,
  commitRows: () => Promise<Result>,
): Promise<Result> {
  const path = getDocumentPath(fileSystem, relativePath);
  await publishFile(fileSystem, temporaryPath, path);
  try {
    return await commitRows();
  } catch (error) {
    await fileSystem.deletePath(path);
    throw error;
  }
}
