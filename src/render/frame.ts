import type { SkImage } from '@shopify/react-native-skia';
import type { CameraEncodingId } from '../domain/color/cameraEncodings';
import type { EditStack } from '../domain/editStack/editStack';
import type { FxType } from '../domain/editStack/fx';
import type { Rect, Size } from '../domain/geometry';
import type { Lut, LutTableLayout } from '../domain/lut/lut';
import type { SignalRange } from '../domain/project';
import type { Stroke } from '../domain/selection/stroke';
import type { LayerResources } from './layers/layerResources';
import type { SelectionTextures } from './selection/selectionTextures';

/** `linear` is scene-linear Rec.709 with middle gray at 0.18. */
export type SourceEncoding = 'srgb' | 'linear' | CameraEncodingId;

/** Decoded pixels of a source: all of it or a region, at any resolution. */
export interface SourceImage {
  image: SkImage;
  /** The part of the source that `image` covers, in fractions of `sourceSize`. */
  bounds: Rect;
  /** The upright size of the whole source at full resolution. */
  sourceSize: Size;
  /** By default `srgb`. */
  encoding?: SourceEncoding;
  /** The range in which the video decoder read the code values. By default `full`. */
  signalRange?: SignalRange;
  /** The clockwise rotation that makes `image` upright, a multiple of 90. By default 0. */
  rotationDegrees?: number;
  /** True unless the samples are 8-bit RGB codes. Video converted from YCbCr is finer than that. */
  hasHighBitDepth?: boolean;
}

export interface LutTexture extends LutTableLayout {
  atlas: SkImage;
}

export interface LookTextures extends Lut<LutTexture> {
  /** Identifies the textures on every runtime. */
  id: string;
  /** The log encoding that the LUT expects. Without one it takes the display image. */
  inputEncoding?: CameraEncodingId;
}

/** The files that an edit stack refers to, loaded and ready for the GPU. */
export interface RenderResources extends LayerResources {
  look: LookTextures | null;
  /** By `bitmapUri`. */
  patches: Partial<Record<string, SkImage>>;
  /** By selection id, so a selection keeps its previous textures while new ones load. */
  selections: Partial<Record<string, SelectionTextures>>;
  /** The look of the timeline or template that holds the source, with its strength from 0 to 100. */
  sharedLook?: LookTextures & { strength: number };
}

export const NO_RENDER_RESOURCES: RenderResources = {
  look: null,
  fonts: {},
  overlays: {},
  patches: {},
  selections: {},
};

export type OperationName =
  | FxType
  | 'detail'
  | 'whiteBalance'
  | 'exposure'
  | 'dehaze'
  | 'localTone'
  | 'tone'
  | 'saturation'
  | 'vignette'
  | 'fade'
  | 'curves'
  | 'hsl'
  | 'look'
  | 'splitTone';

export interface FrameTime {
  /** The position in the untrimmed source, so that preview and export animate alike. */
  sourceTimeMs: number;
  sourceDurationMs: number;
  frameRate: number;
}

/** What the Editor tints while it is being edited: a selection of the stack, and strokes that are not stored. */
export interface Highlight {
  selectionId: string | null;
  strokes: Stroke[];
}

/** Everything that `drawFrame` needs. It is plain data and raster images, so it can be sent to any runtime. */
export interface Frame {
  /** The size, in output pixels, of the whole cropped frame. */
  size: Size;
  source: SourceImage;
  /** The whole source, for low-resolution passes, if `source` is only a region of it. Tiles that share it have no seams. */
  overview?: SourceImage;
  editStack: EditStack;
  resources: RenderResources;
  /** Absent for a still image. */
  time?: FrameTime;
  highlight?: Highlight;
  /** Operations that stay in the shader at their neutral values, so that dragging their sliders compiles nothing. */
  pinnedOperations?: readonly OperationName[];
}

/** What is drawn of a frame: its edited image, or the matte of its edit stack's `subject`. */
export type FrameContent = 'image' | 'subjectMatte';

/** Returns whether the operation `name`, which has no effect while all of `parameters` are zero, joins the shader. */
export function isOperationActive(frame: Frame, name: OperationName, parameters: number[]): boolean {
  'worklet';
  return parameters.some((value) => value !== 0) || (frame.pinnedOperations?.includes(name) ?? false);
}
