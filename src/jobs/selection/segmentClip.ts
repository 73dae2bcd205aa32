import type { TaskOptions } from '../../domain/async';
import { AsyncCache } from '../../domain/AsyncCache';
import { resolveTrim } from '../../domain/editStack/trim';
import { mix } from '../../domain/math';
import { createSegmentationFile, writeSample } from '../../domain/segmentation/segmentationFile';
import {
  getNeighborIndexes,
  getSampleTimes,
  smoothSample,
  type SegmentationSample,
} from '../../domain/segmentation/sequence';
import { readSignalPixels } from '../../render/analysis/sourcePixels';
import { getWholeRegion } from '../../render/sourceRegion';
import type { AppServices } from '../AppServices';
import { loadRenderResources } from '../loadRenderResources';
import type { EditedMedia } from '../sourceFrame';
import { getVideoProxy } from '../video/createProxy';
import { readVideoStill } from '../video/readVideoStill';
import { getOriginalVideoFile, openVideoTrack } from '../video/videoTrack';
import { segmentFrame, type FrameSegmentation, type SegmentationSettings } from './segmentFrame';

const FRAME_MAX_EDGE = 640;
const PROXY_PROGRESS_SHARE = 0.2;
/** More than a sample and its neighbors, so that each frame is segmented once. */
const SAMPLE_CACHE_CAPACITY = 5;

type ClipSample = FrameSegmentation & SegmentationSample;

/** Returns the segmentation file of a clip, or null unless the model finds something in neighboring samples. */
export async function segmentClip(
  services: AppServices,
  { mediaSource, editStack }: EditedMedia,
  settings: SegmentationSettings,
  { signal, onProgress }: TaskOptions,
): Promise<ArrayBuffer | null> {
  const { durationMs, video } = mediaSource;
  if (durationMs === null || !video) throw new Error(`${mediaSource.sourceUri} is not a video`);
  const times = getSampleTimes(durationMs, video.frameRate, resolveTrim(editStack.trim, durationMs));
  // Timestamps are rounded, so the exact start of a frame could select the one before it.
  const halfFrameMs = 500 / video.frameRate;
  const file = createSegmentationFile({ ...times, gridSize: settings.gridSize });
  const resources = await loadRenderResources(services, editStack);
  const reportProxyProgress = (progress: number) => onProgress?.(PROXY_PROGRESS_SHARE * progress);
  const proxy = await getVideoProxy(services, mediaSource, { signal, onProgress: reportProxyProgress });
  const track = await openVideoTrack(services, mediaSource, proxy ?? getOriginalVideoFile(services, mediaSource));

  async function segmentSample(index: number): Promise<ClipSample> {
    const timeMs = times.startMs + index * times.intervalMs + halfFrameMs;
    const source = await readVideoStill(services, track, timeMs, getWholeRegion(mediaSource, FRAME_MAX_EDGE));
    const frame = { source, editStack, resources };
    try {
      const cellColors = await services.backgroundRuntime.runWorklet(readSignalPixels, frame, settings.gridSize);
      return { ...(await segmentFrame(services, frame, settings)), cellColors: new Uint8Array(cellColors) };
    } finally {
      source.image.dispose();
    }
  }
  const sampleCache = new AsyncCache<ClipSample>(SAMPLE_CACHE_CAPACITY);
  const getSample = (index: number) =>
    sampleCache.getOrLoad(String(index), () =>
      services.renderQueue.runTask('export', () => segmentSample(index), signal),
    );

  try {
    let isFound = false;
    for (let index = 0; index < times.sampleCount; index++) {
      const sample = await getSample(index);
      const neighbors: ClipSample[] = [];
      for (const neighborIndex of getNeighborIndexes(index, times.sampleCount))
        neighbors.push(await getSample(neighborIndex));
      writeSample(file, index, smoothSample(sample, neighbors));
      // Smoothing removes what only one sample finds, which would leave an empty mask.
      const isConfirmed = neighbors.length === 0 || neighbors.some((neighbor) => neighbor.isFound);
      isFound ||= sample.isFound && isConfirmed;
      onProgress?.(mix(PROXY_PROGRESS_SHARE, 1, (index + 1) / times.sampleCount));
    }
    return isFound ? file : null;
  } finally {
    track.close();
  }
}
