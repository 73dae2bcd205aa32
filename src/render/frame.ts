import type { SkImage } from '@shopify/react-native-skia';
import type { EditStack } from '../domain/editStack/editStack';
import type { Rect, Size } from '../domain/geometry';
import type { Lut, LutTableLayout } from '../domain/lut/lut';

/** Decoded pixels of a source: all of it or a region, at any resolution. */
export interface SourceImage {
  image: SkImage;
  /** The part of the source that `image` covers, in fractions of `sourceSize`. */
  bounds: Rect;
  /** The upright size of the whole source at full resolution. */
  sourceSize: Size;
}

export interface LutTexture extends LutTableLayout {
  atlas: SkImage;
}

/** The files that an edit stack refers to, loaded and ready for the GPU. */
export interface RenderResources {
  look: Lut<LutTexture> | null;
}

export const NO_RENDER_RESOURCES: RenderResources = { look: null };

export type OperationName = 'whiteBalance' | 'exposure' | 'tone' | 'saturation' | 'look';

/** Everything that `drawFrame` needs. It is plain data and raster images, so it can be sent to any runtime. */
export interface Frame {
  /** The size, in output pixels, of the whole cropped frame. */
  size: Size;
  source: SourceImage;
  editStack: EditStack;
  resources: RenderResources;
  /** Operations that stay in the shader at their neutral values, so that dragging their sliders compiles nothing. */
  pinnedOperations?: readonly OperationName[];
}

/** Returns whether the operation `name`, which has no effect while all of `parameters` are zero, joins the shader. */
export function isOperationActive(frame: Frame, name: OperationName, parameters: number[]): boolean {
  'worklet';
  return parameters.some((value) => value !== 0) || (frame.pinnedOperations?.includes(name) ?? false);
}
