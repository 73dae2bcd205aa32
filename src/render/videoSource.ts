import type { SkImage } from '@shopify/react-native-skia';
import { createUnitRotation, transformRect } from '../domain/affineTransform';
import type { Size } from '../domain/geometry';
import type { SourceImage } from './frame';
import { disposeAfterFrame } from './renderContext';

/** A source whose image is a decoder's current frame. A GPU image cannot change runtimes, so each one fetches its own. */
export interface VideoSource extends Omit<SourceImage, 'image' | 'bounds'> {
  getFrame: () => SkImage | null;
  /** The size of the picture in a decoded frame, unrotated and without padding. */
  storedSize: Size;
}

/** Returns the image of `source`, valid for the current frame scope, or null if its decoder has no frame. */
export function resolveSource(source: SourceImage | VideoSource): SourceImage | null {
  'worklet';
  if ('image' in source) return source;
  const image = source.getFrame();
  if (!image) return null;
  const { width, height } = source.storedSize;
  const paddedBounds = { x: 0, y: 0, width: image.width() / width, height: image.height() / height };
  const bounds = transformRect(createUnitRotation(source.rotationDegrees ?? 0), paddedBounds);
  return { ...source, image: disposeAfterFrame(image), bounds, hasHighBitDepth: true };
}
