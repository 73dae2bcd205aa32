import { ClipOp, type SkCanvas } from '@shopify/react-native-skia';
import { getOcclusion } from '../domain/editStack/stackSelections';
import type { Point, Rect } from '../domain/geometry';
import type { Frame, FrameContent } from './frame';
import { applyFx } from './fxShader';
import { createGradeShader } from './gradeShader';
import { drawLayers } from './layers/drawLayers';
import { drawSubjectMatte } from './layers/eraseSubject';
import { runInFrameScope } from './renderContext';
import { drawShader } from './shader';

/**
 * Draws the edited frame from the canvas origin to `frame.size`. Everything that the app shows or exports goes
 * through this function. It does no I/O and runs on any runtime.
 */
export function drawFrame(canvas: SkCanvas, frame: Frame): void {
  'worklet';
  runInFrameScope(() => {
    drawShader(canvas, applyFx(createGradeShader(frame), frame), frame.size);
    drawLayers(canvas, frame.editStack.layers, {
      ...frame,
      drawMatte: (layer) => drawSubjectMatte(canvas, frame, getOcclusion(layer)),
    });
  });
}

/** A frame with its top left corner at `origin`, of which only `visibleRect` is drawn. Both are in canvas pixels. */
export interface PositionedFrame {
  frame: Frame;
  origin: Point;
  visibleRect: Rect;
}

export function drawPositionedFrame(
  canvas: SkCanvas,
  { frame, origin, visibleRect }: PositionedFrame,
  content: FrameContent = 'image',
): void {
  'worklet';
  canvas.save();
  canvas.clipRect(visibleRect, ClipOp.Intersect, false);
  canvas.translate(origin.x, origin.y);
  if (content === 'image') drawFrame(canvas, frame);
  else drawSubjectMatte(canvas, frame, frame.editStack.subject);
  canvas.restore();
}
