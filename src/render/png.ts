import { ImageFormat } from '@shopify/react-native-skia';
import type { Size } from '../domain/geometry';
import { createRasterImage } from './image';
import { disposeAfterFrame, runInFrameScope } from './renderContext';

/** Encodes 8-bit RGBA `pixels`. */
export function encodePng(pixels: ArrayBuffer, size: Size): ArrayBuffer {
  'worklet';
  return runInFrameScope(
    () =>
      disposeAfterFrame(createRasterImage(pixels, size, 'rgba8'))
        .encodeToBytes(ImageFormat.PNG)
        .slice().buffer,
  );
}
