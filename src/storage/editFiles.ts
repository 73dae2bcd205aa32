import { createId } from '../domain/id';
import type { FileSystem } from '../services/FileSystem';
import { getDocumentPath } from './files';

const EDIT_FILES_DIRECTORY = 'edits';

/** Stores an immutable mask or patch, and returns the relative path by which an edit stack refers to it. */
export async function writeEditFile(fileSystem: FileSystem, extension: string, bytes: ArrayBuffer): Promise<string> {
  const relativePath = `${EDIT_FILES_DIRECTORY}/${createId()}.${extension}`;
  await fileSystem.createDirectory(getDocumentPath(fileSystem, EDIT_FILES_DIRECTORY));
  await fileSystem.writeBytes(getDocumentPath(fileSystem, relativePath), bytes);
  return relativePath;
}

export function readEditFile(fileSystem: FileSystem, relativePath: string): Promise<ArrayBuffer> {
  return fileSystem.readBytes(getDocumentPath(fileSystem, relativePath));
}
