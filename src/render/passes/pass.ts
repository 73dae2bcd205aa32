import { FilterMode, Skia, TileMode, type SkCanvas, type SkPicture, type SkShader } from '@shopify/react-native-skia';
import type { Size } from '../../domain/geometry';
import { disposeAfterFrame } from '../renderContext';
import { drawShader } from '../shader';

/** Skia reduces the texture of a picture that has more pixels than a square of this edge. */
export const MAX_PASS_EDGE = 2048;

export function recordPass(draw: (canvas: SkCanvas) => void, size: Size): SkPicture {
  'worklet';
  const recorder = disposeAfterFrame(Skia.PictureRecorder());
  draw(recorder.beginRecording(Skia.XYWHRect(0, 0, size.width, size.height)));
  return recorder.finishRecordingAsPicture();
}

/**
 * Returns `picture` as an edge-clamped 8-bit texture, on the GPU and without a second surface. Skia scales the
 * texture by any local matrix, so use the result as a child shader and convert coordinates in SkSL.
 */
export function createPassShader(picture: SkPicture, sampling: 'nearest' | 'linear'): SkShader {
  'worklet';
  const filter = sampling === 'nearest' ? FilterMode.Nearest : FilterMode.Linear;
  return disposeAfterFrame(picture.makeShader(TileMode.Clamp, TileMode.Clamp, filter));
}

export function renderDrawingPass(
  draw: (canvas: SkCanvas) => void,
  size: Size,
  sampling: 'nearest' | 'linear',
): SkShader {
  'worklet';
  return createPassShader(disposeAfterFrame(recordPass(draw, size)), sampling);
}

export function renderPass(shader: SkShader, size: Size, sampling: 'nearest' | 'linear'): SkShader {
  'worklet';
  return renderDrawingPass((canvas) => drawShader(canvas, shader, size), size, sampling);
}
