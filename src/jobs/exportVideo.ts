import type { MotionComposition } from '../domain/composition';
import { toFileName } from '../domain/name';
import {
  assertExportAllowed,
  getMaxClipCount,
  getMaxVideoResolution,
  getPremiumItems,
  type Tier,
} from '../domain/tier';
import { UserError } from '../domain/userError';
import {
  estimateVideoByteCount,
  getEncoderConfig,
  type EncoderConfig,
  type VideoExportSettings,
} from '../domain/video/videoExport';
import type { AppServices } from './AppServices';
import { createExportedFile, type ExportTask } from './exportFile';
import { renderVideo } from './video/renderVideo';

interface VideoExportRequest {
  name: string;
  composition: MotionComposition;
  settings: VideoExportSettings;
  tier: Tier;
}

/** Returns the task that renders a composition from its originals, within the limits of `tier`. */
export function createVideoExportTask(
  services: AppServices,
  { name, composition, settings, tier }: VideoExportRequest,
): ExportTask & { config: EncoderConfig } {
  const maxResolution = getMaxVideoResolution(tier);
  const config = getEncoderConfig(
    composition,
    settings.resolution > maxResolution ? { ...settings, resolution: maxResolution } : settings,
  );
  const sharedEdits = {
    ...composition.sharedLook,
    template: composition.template,
    layers: composition.layers.map(({ layer }) => layer),
  };
  return {
    config,
    estimatedByteCount: estimateVideoByteCount(config, composition.motion.durationMs),
    async renderFile(options) {
      const limit = getMaxClipCount(tier);
      if (composition.clips.length > limit) throw new UserError('clipLimitExceeded', { limit });
      assertExportAllowed(tier, getPremiumItems([sharedEdits, ...composition.clips.map((clip) => clip.editStack)]));
      return createExportedFile(
        services.fileSystem,
        { fileName: toFileName(name, 'mp4'), mimeType: 'video/mp4' },
        (outputPath) => renderVideo(services, { ...options, composition, config, outputPath, priority: 'export' }),
      );
    },
  };
}
