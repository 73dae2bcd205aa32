import { Skia, type SkImage, type SkSurface } from '@shopify/react-native-skia';
import type { Monitoring } from '../../domain/camera/cameraSettings';
import type { FrameOrientation } from '../../domain/camera/frameOrientation';
import type { CameraEncodingId } from '../../domain/color/cameraEncodings';
import { limitLongEdge, turnSize, UNIT_RECT, type Size } from '../../domain/geometry';
import type { CameraFrame } from '../../services/Camera';
import { readDisplayPixels } from '../analysis/sourcePixels';
import type { Frame } from '../frame';
import { drawViewfinder } from './drawViewfinder';

/** Each frame is copied off the GPU to change threads, so it stays near 720p. */
const MAX_VIEWFINDER_EDGE = 1280;
const MAX_SAMPLE_EDGE = 224;

declare global {
  // Belongs to the camera's runtime, like its `renderContext`.
  var viewfinderSurface: SkSurface | null | undefined;
}

export interface ViewfinderState extends Pick<Frame, 'editStack' | 'resources'> {
  encoding: CameraEncodingId | null;
  monitoring: Monitoring;
}

/** A small upright copy of a camera frame without its look, as 8-bit sRGB. */
export interface FrameSample extends FrameOrientation {
  pixels: ArrayBuffer;
  size: Size;
}

function getViewfinderSurface({ width, height }: Size): SkSurface {
  'worklet';
  const surface = globalThis.viewfinderSurface;
  if (surface?.width() === width && surface.height() === height) return surface;
  surface?.dispose();
  globalThis.viewfinderSurface = Skia.Surface.MakeOffscreen(width, height);
  if (!globalThis.viewfinderSurface) throw new Error(`Cannot create a ${width}×${height} viewfinder surface`);
  return globalThis.viewfinderSurface;
}

function toFrame({ image, rotationDegrees }: CameraFrame, { editStack, resources, encoding }: ViewfinderState): Frame {
  'worklet';
  const sourceSize = turnSize({ width: image.width(), height: image.height() }, rotationDegrees);
  return {
    size: limitLongEdge(sourceSize, MAX_VIEWFINDER_EDGE),
    source: {
      image,
      bounds: UNIT_RECT,
      sourceSize,
      rotationDegrees,
      encoding: encoding ?? 'srgb',
      hasHighBitDepth: true,
    },
    editStack,
    resources,
    pinnedOperations: ['look'],
  };
}

/** Returns the viewfinder as a raster image, which any runtime may draw and the caller must dispose. */
export function renderViewfinder(cameraFrame: CameraFrame, state: ViewfinderState): SkImage {
  'worklet';
  const frame = toFrame(cameraFrame, state);
  const surface = getViewfinderSurface(frame.size);
  drawViewfinder(surface.getCanvas(), frame, state.monitoring, cameraFrame.isMirrored);
  surface.flush();
  const snapshot = surface.makeImageSnapshot();
  const image = snapshot.makeNonTextureImage();
  snapshot.dispose();
  if (!image) throw new Error(`Cannot read the ${frame.size.width}×${frame.size.height} viewfinder surface`);
  return image;
}

export function readFrameSample(cameraFrame: CameraFrame, state: ViewfinderState): FrameSample {
  'worklet';
  const { rotationDegrees, isMirrored } = cameraFrame;
  const frame = toFrame(cameraFrame, state);
  const size = limitLongEdge(frame.size, MAX_SAMPLE_EDGE);
  return { pixels: readDisplayPixels(frame, size), size, rotationDegrees, isMirrored };
}
