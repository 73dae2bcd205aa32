import type { Frame } from '../frame';
import { createGradeShader } from '../gradeShader';
import { renderPixels } from '../offscreen';
import { runInFrameScope } from '../renderContext';
import { drawShader } from '../shader';

/** Returns the 8-bit RGBA pixels of a small frame's grade, without its effects and layers. */
export function readGradedPixels(frame: Frame): ArrayBuffer {
  'worklet';
  return runInFrameScope(() =>
    renderPixels({ x: 0, y: 0, ...frame.size }, (canvas) => drawShader(canvas, createGradeShader(frame), frame.size)),
  );
}
