import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
  type SkShader,
} from '@shopify/react-native-skia';
import { createScaling, type AffineTransform } from '../domain/affineTransform';
import type { Size } from '../domain/geometry';
import { disposeAfterFrame } from './renderContext';

const PIXEL_FORMATS = {
  rgba8: { colorType: ColorType.RGBA_8888, bytesPerPixel: 4 },
  rgbaF16: { colorType: ColorType.RGBA_F16, bytesPerPixel: 8 },
};

const SAMPLING_OPTIONS = {
  nearest: { filter: FilterMode.Nearest, mipmap: MipmapMode.None },
  linear: { filter: FilterMode.Linear, mipmap: MipmapMode.None },
  mipmap: { filter: FilterMode.Linear, mipmap: MipmapMode.Linear },
};

export type Sampling = keyof typeof SAMPLING_OPTIONS;

/** Returns a raster image with a copy of the premultiplied `pixels`. Any runtime may draw it. */
export function createRasterImage(
  pixels: ArrayBuffer,
  { width, height }: Size,
  format: keyof typeof PIXEL_FORMATS,
): SkImage {
  'worklet';
  const { colorType, bytesPerPixel } = PIXEL_FORMATS[format];
  const data = Skia.Data.fromBytes(new Uint8Array(pixels));
  const image = Skia.Image.MakeImage(
    { width, height, colorType, alphaType: AlphaType.Premul },
    data,
    width * bytesPerPixel,
  );
  data.dispose();
  if (!image) throw new Error(`Cannot create a ${width}×${height} ${format} image from ${pixels.byteLength} bytes`);
  return image;
}

/** Returns an edge-clamped shader, valid for the current frame scope. `transform` maps image pixels to positions. */
export function createImageShader(image: SkImage, sampling: Sampling, transform?: AffineTransform): SkShader {
  'worklet';
  const { filter, mipmap } = SAMPLING_OPTIONS[sampling];
  const matrix = transform && disposeAfterFrame(Skia.Matrix([...transform, 0, 0, 1]));
  return disposeAfterFrame(image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filter, mipmap, matrix));
}

/** Returns a shader, valid for the current frame scope, of `image` stretched from the origin to `size`. */
export function createStretchedShader(image: SkImage, { width, height }: Size): SkShader {
  'worklet';
  return createImageShader(image, 'linear', createScaling(width / image.width(), height / image.height()));
}
