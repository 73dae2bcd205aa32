import { ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';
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

export function decodeImage(bytes: ArrayBuffer): SkImage {
  'worklet';
  const data = Skia.Data.fromBytes(new Uint8Array(bytes));
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error(`Cannot decode an image from ${bytes.byteLength} bytes`);
  return image;
}
