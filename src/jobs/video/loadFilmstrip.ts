import { limitLongEdge } from '../../domain/geometry';
import type { MediaSource } from '../../domain/project';
import type { SourceImage } from '../../render/frame';
import type { AppServices } from '../AppServices';
import { readVideoStill } from './readVideoStill';
import { getOriginalVideoFile, openVideoTrack } from './videoTrack';

export const FILMSTRIP_FRAME_EDGE = 192;

/** Returns small ungraded images of the frames of a video at `timesMs`. */
export async function loadFilmstrip(
  services: AppServices,
  source: MediaSource,
  timesMs: number[],
  signal: AbortSignal,
): Promise<SourceImage[]> {
  const scaledSize = limitLongEdge(source, FILMSTRIP_FRAME_EDGE);
  const sourceRegion = { scaledSize, region: { x: 0, y: 0, ...scaledSize } };
  const track = await openVideoTrack(services, source, getOriginalVideoFile(services, source));
  const images: SourceImage[] = [];
  try {
    for (const timeMs of timesMs) {
      images.push(
        await services.renderQueue.runTask(
          'thumbnail',
          () => readVideoStill(services, track, timeMs, sourceRegion),
          signal,
        ),
      );
    }
    return images;
  } finally {
    track.close();
  }
}
