import type { MediaSource } from '../domain/project';
import type { SourceImage } from '../render/frame';

/** Returns the fields that every decoded image of `source` shares. */
export function describeSource(source: MediaSource): Pick<SourceImage, 'sourceSize' | 'encoding' | 'signalRange'> {
  return {
    sourceSize: { width: source.width, height: source.height },
    encoding: source.sourceEncoding ?? 'srgb',
    signalRange: source.signalRange,
  };
}
