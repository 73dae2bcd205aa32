import type { EditStack } from '../domain/editStack/editStack';
import type { MediaSource } from '../domain/project';
import type { SourceFrame } from '../render/analysis/sourcePixels';
import type { SourceRegion } from '../render/sourceRegion';
import type { AppServices } from './AppServices';
import { loadRenderResources } from './loadRenderResources';
import { loadSourceRegion } from './sourceReader';

export interface EditedMedia {
  mediaSource: MediaSource;
  editStack: EditStack;
  /** The frame of a clip that the user is looking at. By default the first one. */
  timeMs?: number;
}

/** Decodes `sourceRegion` for the duration of `task`, which runs in the render queue. */
export function runWithSourceFrame<Result>(
  services: AppServices,
  { mediaSource, editStack, timeMs }: EditedMedia,
  sourceRegion: SourceRegion,
  task: (frame: SourceFrame) => Promise<Result>,
): Promise<Result> {
  return services.renderQueue.runTask('interactive', async () => {
    const resources = await loadRenderResources(services, editStack);
    const source = await loadSourceRegion(services, mediaSource, sourceRegion, timeMs);
    return task({ source, editStack, resources }).finally(() => source.image.dispose());
  });
}
