import type { TaskOptions } from '../domain/async';
import type { FileSystem } from '../services/FileSystem';
import { createTemporaryDirectory } from '../storage/files';

/** A finished export. It stays until the next launch, since a share target may read it after the share sheet closes. */
export interface ExportedFile {
  path: string;
  mimeType: string;
  byteCount: number;
}

/** An export of any kind, configured and ready to run. */
export interface ExportTask {
  estimatedByteCount: number;
  renderFile(options: TaskOptions): Promise<ExportedFile>;
}

/** Calls `writeFile` with a path that ends in `fileName`. If it fails or is cancelled, no partial file remains. */
export async function createExportedFile(
  fileSystem: FileSystem,
  { fileName, mimeType }: { fileName: string; mimeType: string },
  writeFile: (path: string) => Promise<void>,
): Promise<ExportedFile> {
  const directory = await createTemporaryDirectory(fileSystem);
  const path = `${directory}/${fileName}`;
  try {
    await writeFile(path);
    return { path, mimeType, byteCount: await fileSystem.getFileByteCount(path) };
  } catch (error) {
    await fileSystem.deletePath(directory);
    throw error;
  }
}
