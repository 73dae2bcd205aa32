import { AlphaType, ColorType, FilterMode, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia';
import type { RawPixelData } from 'react-native-nitro-image';
import { limitLongEdge } from '../../domain/geometry';

const MAX_SCAN_EDGE = 800;

/** Returns a small copy of a camera frame for the QR scanner, which cannot read a GPU buffer. */
export function readScanPixels(image: SkImage): RawPixelData {
  'worklet';
  const sourceRect = { x: 0, y: 0, width: image.width(), height: image.height() };
  const { width, height } = limitLongEdge(sourceRect, MAX_SCAN_EDGE);
  const surface = Skia.Surface.MakeOffscreen(width, height);
  if (!surface) throw new Error(`Cannot create a ${width}×${height} scan surface`);
  try {
    const canvas = surface.getCanvas();
    canvas.drawImageRectOptions(image, sourceRect, { x: 0, y: 0, width, height }, FilterMode.Linear, MipmapMode.None);
    const pixels = canvas.readPixels(0, 0, {
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Premul,
      width,
      height,
    });
    if (!pixels) throw new Error(`Cannot read the ${width}×${height} scan surface`);
    return { buffer: pixels.buffer as ArrayBuffer, width, height, pixelFormat: 'RGBA' };
  } finally {
    surface.dispose();
  }
}
