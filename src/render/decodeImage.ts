import { Skia, type SkImage } from '@shopify/react-native-skia';
import { UNIT_RECT } from '../domain/geometry';
import type { SourceImage } from './frame';

/** `name` identifies the file in the error message. */
export function decodeImage(bytes: ArrayBuffer, name: string): SkImage {
  'worklet';
  const data = Skia.Data.fromBytes(new Uint8Array(bytes));
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Error(`Cannot decode the image ${name}`);
  return image;
}

export function toSourceImage(image: SkImage): SourceImage {
  return { image, bounds: UNIT_RECT, sourceSize: { width: image.width(), height: image.height() } };
}
