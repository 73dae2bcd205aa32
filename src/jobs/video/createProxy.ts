import type { TaskOptions } from '../../domain/async';
import { createVideoComposition } from '../../domain/composition';
import { NEUTRAL_EDIT_STACK } from '../../domain/editStack/editStack';
import { turnSize } from '../../domain/geometry';
import type { MediaSource } from '../../domain/project';
import { getEncoderConfig, getVideoResolutionOptions } from '../../domain/video/videoExport';
import { getDocumentPath, getFileCacheDirectory, publishFile, runWithTemporaryPath } from '../../storage/files';
import type { AppServices } from '../AppServices';
import { renderVideo } from './renderVideo';
import type { VideoFile } from './videoTrack';

/** Frequent key frames keep scrubbing fast. */
const KEY_FRAME_INTERVAL_MS = 250;

/**
 * Returns the 720p proxy of a video, and renders it first if the cache has none. A proxy is silent, ungraded
 * and in the source's encoding. Returns null if the source is no larger than that, or has been deleted.
 * `signal` skips a proxy that is still waiting for its turn; one that has started is finished for the next visit.
 */
export async function getVideoProxy(
  services: AppServices,
  source: MediaSource,
  { signal, onProgress }: TaskOptions = {},
): Promise<VideoFile | null> {
  const { fileSystem, proxyQueue, videoCodec } = services;
  if (getVideoResolutionOptions(source).length === 1) return null;
  const composition = createVideoComposition(
    { ...source, sourceEncoding: null },
    { ...NEUTRAL_EDIT_STACK, isMuted: true },
  );
  const config = {
    ...getEncoderConfig(composition, { codec: 'h264', resolution: 720, quality: 'high' }),
    keyFrameIntervalMs: KEY_FRAME_INTERVAL_MS,
  };
  const path = `${getFileCacheDirectory(fileSystem, source.sourceUri)}/proxy.mp4`;

  async function renderProxy(outputPath: string): Promise<void> {
    // An earlier task in the queue may have rendered the same proxy.
    if (await fileSystem.hasPath(path)) return;
    await renderVideo(services, { composition, config, outputPath, priority: 'background', onProgress });
    if (await fileSystem.hasPath(getDocumentPath(fileSystem, source.sourceUri)))
      await publishFile(fileSystem, outputPath, path);
  }

  if (!(await fileSystem.hasPath(path)))
    await proxyQueue.runTask('background', () => runWithTemporaryPath(fileSystem, renderProxy), signal);
  if (!(await fileSystem.hasPath(path))) return null;
  // Android stores a vertical video in landscape, with a rotation.
  const rotationDegrees = (await videoCodec.probeMedia(path)).video?.rotationDegrees ?? 0;
  return {
    path,
    storedSize: turnSize({ width: config.width, height: config.height }, rotationDegrees),
    rotationDegrees,
  };
}
