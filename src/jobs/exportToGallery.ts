import type { TaskOptions } from '../domain/async';
import type { Composition } from '../domain/composition';
import type { EditStack } from '../domain/editStack/editStack';
import { DEFAULT_PHOTO_EXPORT_SETTINGS } from '../domain/photoExport';
import type { Project } from '../domain/project';
import type { Tier } from '../domain/tier';
import { DEFAULT_VIDEO_EXPORT_SETTINGS } from '../domain/video/videoExport';
import type { AppServices } from './AppServices';
import type { ExportTask } from './exportFile';
import { createPhotoExportTask } from './exportPhoto';
import { createVideoExportTask } from './exportVideo';

export interface GalleryExportRequest {
  project: Project;
  editStack: EditStack;
  composition: Composition;
  tier: Tier;
}

function createExportTask(services: AppServices, request: GalleryExportRequest): ExportTask {
  const { project, composition, tier } = request;
  const { motion } = composition;
  if (!motion) return createPhotoExportTask(services, { ...request, settings: DEFAULT_PHOTO_EXPORT_SETTINGS });
  return createVideoExportTask(services, {
    name: project.name,
    composition: { ...composition, motion },
    settings: DEFAULT_VIDEO_EXPORT_SETTINGS,
    tier,
  });
}

/** Returns the free space that exporting `requests` in turn needs: every saved file, and one rendered file at a time. */
export function estimateGalleryByteCount(services: AppServices, requests: GalleryExportRequest[]): number {
  const byteCounts = requests.map((request) => createExportTask(services, request).estimatedByteCount);
  return byteCounts.reduce((sum, byteCount) => sum + byteCount, 0) + Math.max(0, ...byteCounts);
}

/** Renders a composition with the default export settings, within the limits of its tier, and saves it to the gallery. */
export async function exportToGallery(
  services: AppServices,
  request: GalleryExportRequest,
  options: TaskOptions = {},
): Promise<void> {
  const file = await createExportTask(services, request).renderFile(options);
  await services.gallery.saveFile(file.path).finally(() => services.fileSystem.deletePath(file.path));
}
