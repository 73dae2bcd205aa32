import { BlendMode, Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { Selection } from '../../domain/editStack/selection';
import type { Frame } from '../frame';
import { applyWarpFx } from '../fxShader';
import { createPaint } from '../paint';
import { disposeAfterFrame } from '../renderContext';
import { createSelectionShader } from '../selection/coverageStage';
import { drawShader } from '../shader';

/** Draws the matte of `frame`: white where it shows `subject`, and black elsewhere. Call it inside a frame scope. */
export function drawSubjectMatte(canvas: SkCanvas, frame: Frame, subject: Selection | null): void {
  'worklet';
  if (subject) drawShader(canvas, applyWarpFx(createSelectionShader(frame, subject), frame), frame.size);
  else canvas.drawRect({ x: 0, y: 0, ...frame.size }, createPaint('black'));
}

/** Makes the canvas, which holds only one layer, transparent where `drawMatte` draws white. */
export function eraseSubject(canvas: SkCanvas, drawMatte: () => void): void {
  'worklet';
  const paint = disposeAfterFrame(Skia.Paint());
  paint.setBlendMode(BlendMode.DstOut);
  paint.setColorFilter(disposeAfterFrame(Skia.ColorFilter.MakeLumaColorFilter()));
  canvas.saveLayer(paint);
  drawMatte();
  canvas.restore();
}
