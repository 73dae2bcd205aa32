import type { SourceImage } from '../render/frame';
import { getStoredProject, type StoredProject } from '../storage/projectRepository';
import type { AppServices } from './AppServices';
import { loadSourceImage } from './sourceReader';

const PREVIEW_MAX_EDGE = 2048;
const THUMBNAIL_SOURCE_MAX_EDGE = 384;

export interface OpenedProject extends StoredProject {
  preview: SourceImage;
  thumbnailSource: SourceImage;
}

/** Loads what the Editor needs in order to show a project. */
export async function openProject(services: AppServices, projectId: string): Promise<OpenedProject> {
  const stored = await getStoredProject(services, projectId);
  const [preview, thumbnailSource] = await Promise.all([
    loadSourceImage(services, stored.project, PREVIEW_MAX_EDGE),
    loadSourceImage(services, stored.project, THUMBNAIL_SOURCE_MAX_EDGE),
  ]);
  return { ...stored, preview, thumbnailSource };
}
