import { NEUTRAL_EDIT_STACK } from '../../domain/editStack/editStack';
import { toFractionRect, UNIT_RECT } from '../../domain/geometry';
import { NO_RENDER_RESOURCES, type SourceImage } from '../../render/frame';
import { createRasterImage } from '../../render/image';
import { renderPixels } from '../../render/offscreen';
import { drawScene } from '../../render/scene';
import type { SourceRegion } from '../../render/sourceRegion';
import type { VideoSource } from '../../render/videoSource';
import type { AppServices } from '../AppServices';
import type { VideoTrack } from './videoTrack';

function copyCurrentFrame(source: VideoSource, { scaledSize, region }: SourceRegion): ArrayBuffer {
  'worklet';
  const clip = {
    // Treating the source as sRGB copies its signal unchanged.
    source: { ...source, encoding: 'srgb' as const },
    editStack: NEUTRAL_EDIT_STACK,
    resources: NO_RENDER_RESOURCES,
    frameBounds: UNIT_RECT,
    visibleBounds: UNIT_RECT,
  };
  return renderPixels(region, (canvas) => drawScene(canvas, { timeMs: 0, clips: [clip] }, scaledSize));
}

/** Returns a region of the frame at `timeMs` as an upright 8-bit raster image, still in the source's encoding. */
export async function readVideoStill(
  { backgroundRuntime }: AppServices,
  track: VideoTrack,
  timeMs: number,
  sourceRegion: SourceRegion,
): Promise<SourceImage> {
  await track.decodeFrameAt(timeMs);
  const pixels = await backgroundRuntime.runWorklet(copyCurrentFrame, track.source, sourceRegion);
  const { region, scaledSize } = sourceRegion;
  const { sourceSize, encoding, signalRange } = track.source;
  return {
    image: createRasterImage(pixels, region, 'rgba8'),
    bounds: toFractionRect(region, scaledSize),
    sourceSize,
    encoding,
    signalRange,
  };
}
