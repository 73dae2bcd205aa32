import type { MediaSource } from '../../domain/project';
import type { SourceImage } from '../../render/frame';
import type { AppServices } from '../AppServices';
import { loadSourceImage } from '../sourceReader';

export const FILMSTRIP_FRAME_EDGE = 192;

/** Returns a small ungraded image of a photo, or of a video at `timeMs`. */
export function loadFilmstripFrame(
  services: AppServices,
  source: MediaSource,
  timeMs: number,
  signal: AbortSignal,
): Promise<SourceImage> {
  const key = `${source.sourceUri} ${source.video ? timeMs : String(source.raw?.isSelected)}`;
  const loadFrame = () =>
    services.filmstripCache.getOrLoad(key, () => loadSourceImage(services, source, FILMSTRIP_FRAME_EDGE, timeMs));
  return services.renderQueue.runTask('thumbnail', loadFrame, signal);
}
