import { FilterMode, Skia, TileMode, type SkCanvas, type SkShader } from '@shopify/react-native-skia';
import type { Size } from '../../domain/geometry';
import { disposeAfterFrame } from '../renderContext';
import { drawShader } from '../shader';

/**
 * Returns what `draw` draws as an edge-clamped 8-bit texture of `size`, on the GPU and without a second surface. Skia
 * scales the texture by any local matrix, so use the result as a child shader and convert coordinates in SkSL.
 */
export function renderDrawingPass(
  draw: (canvas: SkCanvas) => void,
  size: Size,
  sampling: 'nearest' | 'linear',
): SkShader {
  'worklet';
  const bounds = Skia.XYWHRect(0, 0, size.width, size.height);
  const recorder = disposeAfterFrame(Skia.PictureRecorder());
  draw(recorder.beginRecording(bounds));
  const picture = disposeAfterFrame(recorder.finishRecordingAsPicture());
  const filter = sampling === 'nearest' ? FilterMode.Nearest : FilterMode.Linear;
  return disposeAfterFrame(picture.makeShader(TileMode.Clamp, TileMode.Clamp, filter));
}

export function renderPass(shader: SkShader, size: Size, sampling: 'nearest' | 'linear'): SkShader {
  'worklet';
  return renderDrawingPass((canvas) => drawShader(canvas, shader, size), size, sampling);
}
