import { BlendMode, Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { GraphicLayer } from '../../domain/editStack/layer';
import { getOcclusion } from '../../domain/editStack/stackSelections';
import type { Frame } from '../frame';
import { disposeAfterFrame } from '../renderContext';
import { createSelectionShader } from '../selection/coverageStage';
import { createShader } from '../shader';

/** Makes the canvas, which holds only `layer`, transparent where the subject is in front of it. */
export function eraseSubject(canvas: SkCanvas, frame: Frame, layer: GraphicLayer): void {
  'worklet';
  const coverage = createSelectionShader(frame, getOcclusion(layer));
  const paint = disposeAfterFrame(Skia.Paint());
  paint.setBlendMode(BlendMode.DstOut);
  paint.setShader(createShader([{ children: { coverage } }], 'return coverage.eval(position).rrrr;'));
  canvas.drawPaint(paint);
}
