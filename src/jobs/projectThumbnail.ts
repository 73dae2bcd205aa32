import { NEUTRAL_EDIT_STACK } from '../domain/editStack/editStack';
import { limitLongEdge } from '../domain/geometry';
import type { Project } from '../domain/project';
import { createProjectComposition } from '../domain/projectComposition';
import { removePremiumItems } from '../domain/tier';
import type { FileSystem } from '../services/FileSystem';
import type { EncodeOptions } from '../services/ImageCodec';
import { getProjectCacheDirectory, publishFile, runWithTemporaryPath } from '../storage/files';
import { getEditHistory } from '../storage/projectRepository';
import type { AppServices } from './AppServices';
import type { Priority } from './RenderQueue';
import { renderStill } from './renderStill';

const THUMBNAIL_EDGE = 576;
const ENCODE_OPTIONS: EncodeOptions = { format: 'jpeg', quality: 85, metadata: {} };

export interface ThumbnailOptions {
  signal?: AbortSignal;
  priority?: Priority;
  /** Renders the project as an export without its premium items shows it. */
  omitsPremiumItems?: boolean;
}

function getThumbnailDirectory(fileSystem: FileSystem, projectId: string, omitsPremiumItems = false): string {
  return `${getProjectCacheDirectory(fileSystem, projectId)}/${omitsPremiumItems ? 'freeThumbnails' : 'thumbnails'}`;
}

/** Returns the path of the project's latest rendered thumbnail, which may show an earlier edit. */
export async function findCachedThumbnail(
  fileSystem: FileSystem,
  projectId: string,
  omitsPremiumItems?: boolean,
): Promise<string | undefined> {
  const directory = getThumbnailDirectory(fileSystem, projectId, omitsPremiumItems);
  if (!(await fileSystem.hasPath(directory))) return undefined;
  const entry = (await fileSystem.listEntries(directory)).at(0);
  return entry && `${directory}/${entry.name}`;
}

/** Returns the path of the project's graded thumbnail, and renders it first if the cache has no current one. */
export async function getProjectThumbnail(
  services: AppServices,
  project: Project,
  { signal, priority = 'thumbnail', omitsPremiumItems }: ThumbnailOptions = {},
): Promise<string> {
  const { fileSystem, renderQueue } = services;
  const directory = getThumbnailDirectory(fileSystem, project.id, omitsPremiumItems);
  // Image caches go by path, so each version has its own name.
  const path = `${directory}/${project.updatedAt}.jpg`;

  async function renderThumbnail(outputPath: string): Promise<void> {
    // An earlier task in the queue may have rendered the same version.
    if (await fileSystem.hasPath(path)) return;
    const editStack = (await getEditHistory(services, project))?.present ?? NEUTRAL_EDIT_STACK;
    const composition = createProjectComposition(
      project,
      omitsPremiumItems ? removePremiumItems(editStack) : editStack,
    );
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
