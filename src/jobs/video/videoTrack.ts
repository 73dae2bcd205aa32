import { turnSize, type Size } from '../../domain/geometry';
import type { MediaSource } from '../../domain/project';
import type { VideoSource } from '../../render/videoSource';
import { getDocumentPath } from '../../storage/files';
import type { AppServices } from '../AppServices';
import { describeSource } from '../describeSource';

/** A file that holds the frames of a video source: its original or its proxy. */
export interface VideoFile {
  path: string;
  storedSize: Size;
  rotationDegrees: number;
}

export interface VideoTrack {
  source: VideoSource;
  decodeFrameAt(timeMs: number): Promise<void>;
  close(): void;
}

export function getOriginalVideoFile({ fileSystem }: AppServices, source: MediaSource): VideoFile {
  const rotationDegrees = source.video?.rotationDegrees ?? 0;
  return {
    path: getDocumentPath(fileSystem, source.sourceUri),
    storedSize: turnSize(source, rotationDegrees),
    rotationDegrees,
  };
}

export async function openVideoTrack(
  { videoCodec }: AppServices,
  source: MediaSource,
  { path, ...layout }: VideoFile,
): Promise<VideoTrack> {
  const reader = await videoCodec.openFrameReader(path);
  return {
    source: { ...describeSource(source), ...layout, getFrame: reader.getFrame },
    decodeFrameAt: (timeMs) => reader.decodeFrameAt(timeMs),
    close: () => reader.close(),
  };
}
