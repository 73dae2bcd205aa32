import type { MediaSource } from '../domain/project';
import type { SourceImage } from '../render/frame';
import { getStoredProject, type StoredProject } from '../storage/projectRepository';
import type { AppServices } from './AppServices';
import { loadSourceImage } from './sourceReader';

const PREVIEW_MAX_EDGE = 2048;
export const THUMBNAIL_SOURCE_MAX_EDGE = 384;

interface EditorImages {
  preview: SourceImage;
  thumbnailSource: SourceImage;
}

export type OpenedProject = StoredProject & EditorImages;

export async function loadEditorImages(services: AppServices, source: MediaSource): Promise<EditorImages> {
  const [preview, thumbnailSource] = await Promise.all([
    loadSourceImage(services, source, PREVIEW_MAX_EDGE),
    loadSourceImage(services, source, THUMBNAIL_SOURCE_MAX_EDGE),
  ]);
  return { preview, thumbnailSource };
}

/** Loads what the Editor needs in order to show a project. */
export async function openProject(services: AppServices, projectId: string): Promise<OpenedProject> {
  const stored = await getStoredProject(services, projectId);
  return { ...stored, ...(await loadEditorImages(services, stored.project)) };
}
