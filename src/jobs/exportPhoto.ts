import type { Composition } from '../domain/composition';
import type { EditStack } from '../domain/editStack/editStack';
import { toFileName } from '../domain/name';
import {
  estimatePhotoByteCount,
  getPhotoExportSize,
  PHOTO_FORMATS,
  type PhotoExportSettings,
} from '../domain/photoExport';
import type { Project } from '../domain/project';
import { createProjectComposition } from '../domain/projectComposition';
import { assertExportAllowed, getPremiumItems, type Tier } from '../domain/tier';
import type { AppServices } from './AppServices';
import { createExportedFile, type ExportTask } from './exportFile';
import { renderStill } from './renderStill';

interface PhotoExportRequest {
  project: Project;
  editStack: EditStack;
  /** Replaces the project's own, for an export in another frame. */
  composition?: Composition;
  settings: PhotoExportSettings;
  tier: Tier;
}

/** Returns the task that renders a project's first frame from its originals, within the limits of `tier`. */
export function createPhotoExportTask(
  services: AppServices,
  {
    project,
    editStack,
    composition = createProjectComposition(project, editStack),
    settings,
    tier,
  }: PhotoExportRequest,
): ExportTask {
  const size = getPhotoExportSize(composition.size, settings.maxEdge, tier);
  const { extension, mimeType } = PHOTO_FORMATS[settings.format];
  const encodeOptions = {
    format: settings.format,
    quality: settings.quality,
    metadata: { ...project.metadata, location: settings.includesLocation ? project.metadata.location : undefined },
  };
  return {
    estimatedByteCount: estimatePhotoByteCount(size, settings),
    async renderFile(options) {
      assertExportAllowed(tier, getPremiumItems([editStack]));
      return createExportedFile(
        services.fileSystem,
        { fileName: toFileName(project.name, extension), mimeType },
        (outputPath) => {
          const request = { ...options, composition, size, outputPath, encodeOptions };
          return services.renderQueue.runTask('export', () => renderStill(services, request), options.signal);
        },
      );
    },
  };
}
