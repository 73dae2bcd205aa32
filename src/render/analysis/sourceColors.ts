import { mapVector, type Vector3 } from '../../domain/color/matrix';
import { decodeSrgb } from '../../domain/color/srgb';
import { expandRect, intersectRects, toPixelRect, type Rect } from '../../domain/geometry';
import type { Frame } from '../frame';
import { fuseOperations, type GradeStage } from '../gradeStage';
import { renderPixels } from '../offscreen';
import { createSourceStage } from '../operations/source/source';
import { getReducedFrame } from '../passes/reducedFrame';
import { runInFrameScope } from '../renderContext';
import { drawShader } from '../shader';
import { CHANNELS_SKSL } from '../sksl/color';

function createNormalizationStage(): GradeStage {
  'worklet';
  return {
    encoding: 'linear',
    definitions: [CHANNELS_SKSL],
    statement: 'color /= max(1.0, getChannelRange(color).y);',
  };
}

/**
 * Returns the ungraded linear colors inside `bounds`, in fractions of the source, after reducing the source to `maxEdge`
 * pixels. A color above white is scaled down to it and keeps its chromaticity.
 */
export function readSourceColors(frame: Omit<Frame, 'size'>, bounds: Rect, maxEdge: number): Vector3[] {
  'worklet';
  const reducedFrame = getReducedFrame(frame, maxEdge);
  const { size } = reducedFrame;
  const tile = intersectRects(expandRect(toPixelRect(bounds, size), 0), { x: 0, y: 0, ...size });
  if (!tile) return [];
  const pixels = runInFrameScope(() => {
    const shader = fuseOperations(reducedFrame, [createSourceStage, createNormalizationStage]);
    return new Uint8Array(renderPixels(tile, (canvas) => drawShader(canvas, shader, size)));
  });
  return Array.from({ length: tile.width * tile.height }, (_value, index) =>
    mapVector([0, 1, 2], (channel) => decodeSrgb(pixels[index * 4 + channel] / 255)),
  );
}
