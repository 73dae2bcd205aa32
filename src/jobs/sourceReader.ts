import { toFractionRect } from '../domain/geometry';
import type { MediaSource } from '../domain/project';
import type { SourceImage } from '../render/frame';
import { createRasterImage } from '../render/image';
import { getWholeRegion, type SourceRegion } from '../render/sourceRegion';
import { getDocumentPath } from '../storage/files';
import type { AppServices } from './AppServices';
import { describeSource } from './describeSource';
import { createRawSourceReader } from './raw/rawSourceReader';
import { readVideoStill } from './video/readVideoStill';
import { getOriginalVideoFile, openVideoTrack } from './video/videoTrack';

/** Decodes regions of one source into images for `drawFrame`. */
export interface SourceReader {
  readRegion(sourceRegion: SourceRegion): Promise<SourceImage>;
  close(): void;
}

/** Of a video, the reader decodes the frame at `timeMs`. */
export async function openSourceReader(services: AppServices, source: MediaSource, timeMs = 0): Promise<SourceReader> {
  if (source.video) {
    const track = await openVideoTrack(services, source, getOriginalVideoFile(services, source));
    return {
      readRegion: (sourceRegion) => readVideoStill(services, track, timeMs, sourceRegion),
      close: () => track.close(),
    };
  }
  if (source.rawUri !== null && source.raw?.isSelected)
    return createRawSourceReader(services, source.rawUri, source.raw);
  const { fileSystem, imageCodec } = services;
  const reader = await imageCodec.openReader(getDocumentPath(fileSystem, source.sourceUri));
  return {
    readRegion: async ({ scaledSize, region }) => ({
      image: createRasterImage(await reader.decodeRegion(scaledSize, region), region, 'rgba8'),
      bounds: toFractionRect(region, scaledSize),
      ...describeSource(source),
    }),
    close: () => reader.close(),
  };
}

export async function loadSourceRegion(
  services: AppServices,
  source: MediaSource,
  sourceRegion: SourceRegion,
  timeMs = 0,
): Promise<SourceImage> {
  const reader = await openSourceReader(services, source, timeMs);
  try {
    return await reader.readRegion(sourceRegion);
  } finally {
    reader.close();
  }
}

/** Decodes all of `source` with a long edge of at most `maxEdge` pixels. */
export function loadSourceImage(
  services: AppServices,
  source: MediaSource,
  maxEdge: number,
  timeMs = 0,
): Promise<SourceImage> {
  return loadSourceRegion(services, source, getWholeRegion(source, maxEdge), timeMs);
}
