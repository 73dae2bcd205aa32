import { NEUTRAL_EDIT_STACK } from '../domain/editStack/editStack';
import { limitLongEdge } from '../domain/geometry';
import type { Project } from '../domain/project';
import { createProjectComposition } from '../domain/projectComposition';
import type { EncodeOptions } from '../services/ImageCodec';
import { getProjectCacheDirectory, publishFile, runWithTemporaryPath } from '../storage/files';
import { getEditHistory } from '../storage/projectRepository';
import type { AppServices } from './AppServices';
import type { Priority } from './RenderQueue';
import { renderStill } from './renderStill';

const THUMBNAIL_EDGE = 576;
const ENCODE_OPTIONS: EncodeOptions = { format: 'jpeg', quality: 85, metadata: {} };

/** Returns the path of the project's graded thumbnail, and renders it first if the cache has no current one. */
export async function getProjectThumbnail(
  services: AppServices,
  project: Project,
  signal?: AbortSignal,
  priority: Priority = 'thumbnail',
): Promise<string> {
  const { fileSystem, renderQueue } = services;
  const directory = `${getProjectCacheDirectory(fileSystem, project.id)}/thumbnails`;
  // Image caches go by path, so each version has its own name.
  const path = `${directory}/${project.updatedAt}.jpg`;

  async function renderThumbnail(outputPath: string): Promise<void> {
    // An earlier task in the queue may have rendered the same version.
    if (await fileSystem.hasPath(path)) return;
    const history = await getEditHistory(services, project);
    const composition = createProjectComposition(project, history?.present ?? NEUTRAL_EDIT_STACK);
    const size = limitLongEdge(composition.size, THUMBNAIL_EDGE);
    await renderStill(services, { composition, size, outputPath, encodeOptions: ENCODE_OPTIONS, signal });
    await fileSystem.deletePath(directory);
    await publishFile(fileSystem, outputPath, path);
  }

  if (!(await fileSystem.hasPath(path))) {
    await renderQueue.runTask(priority, () => runWithTemporaryPath(fileSystem, renderThumbnail), signal);
  }
  return path;
}
