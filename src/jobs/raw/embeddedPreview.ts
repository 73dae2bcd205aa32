import { readRawFile } from '../../domain/raw/readRawFile';
import { getDocumentPath, getFileCacheDirectory } from '../../storage/files';
import { getStoredProject } from '../../storage/projectRepository';
import type { AppServices } from '../AppServices';

/** Returns a URI of the camera's preview in the RAW file that a project edits, or null if there is none. */
export async function getEmbeddedPreviewUri(services: AppServices, projectId: string): Promise<string | null> {
  const { fileSystem } = services;
  const { raw, rawUri } = (await getStoredProject(services, projectId)).project;
  if (rawUri === null || !raw?.isSelected) return null;
  const directory = getFileCacheDirectory(fileSystem, rawUri);
  const path = `${directory}/embedded.jpg`;
  if (!(await fileSystem.hasPath(path))) {
    const { embeddedJpeg } = readRawFile(await fileSystem.readBytes(getDocumentPath(fileSystem, rawUri)));
    if (!embeddedJpeg) return null;
    await fileSystem.createDirectory(directory);
    await fileSystem.writeBytes(path, embeddedJpeg);
  }
  return fileSystem.getDisplayUri(path);
}
