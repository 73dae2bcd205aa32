import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { Monitoring } from '../../domain/camera/cameraSettings';
import { NEUTRAL_EDIT_STACK } from '../../domain/editStack/editStack';
import { getLongEdge, scaleSize } from '../../domain/geometry';
import { drawHistogram } from '../analysis/histogram';
import { drawFrame } from '../drawFrame';
import type { Frame } from '../frame';
import { createPaint } from '../paint';
import { disposeAfterFrame, runInFrameScope } from '../renderContext';
import { drawShader } from '../shader';
import { createAidShader } from './exposureAids';
import { drawFramingGuides } from './framingGuides';

/** Both are fractions of the frame's long edge. */
const HISTOGRAM_SIZE = { width: 0.25, height: 0.11 };
const HISTOGRAM_MARGIN = 0.02;
const HISTOGRAM_BACKGROUND = 'rgba(0, 0, 0, 0.7)';
/** Triples the alpha of the plot, which is faint because it also lies behind the Curves graph. */
const OPACITY_MATRIX = [1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 3, 0];

function drawHistogramInset(canvas: SkCanvas, frame: Frame): void {
  'worklet';
  const longEdge = getLongEdge(frame.size);
  const size = scaleSize(HISTOGRAM_SIZE, longEdge);
  const margin = Math.round(HISTOGRAM_MARGIN * longEdge);
  canvas.save();
  canvas.translate(margin, margin);
  canvas.drawRect({ x: 0, y: 0, ...size }, createPaint(HISTOGRAM_BACKGROUND));
  const layerPaint = disposeAfterFrame(Skia.Paint());
  layerPaint.setColorFilter(disposeAfterFrame(Skia.ColorFilter.MakeMatrix(OPACITY_MATRIX)));
  canvas.saveLayer(layerPaint, Skia.XYWHRect(0, 0, size.width, size.height));
  drawHistogram(canvas, { frame, size, channelMask: [1, 1, 1] });
  canvas.restore();
  canvas.restore();
}

/** Draws the graded `frame` with its overlays. The aids measure the image without its look, which is what is recorded. */
export function drawViewfinder(canvas: SkCanvas, frame: Frame, monitoring: Monitoring, isMirrored: boolean): void {
  'worklet';
  const ungradedFrame = { ...frame, editStack: { ...NEUTRAL_EDIT_STACK, logTo709: frame.editStack.logTo709 } };
  runInFrameScope(() => {
    canvas.save();
    if (isMirrored) {
      canvas.translate(frame.size.width, 0);
      canvas.scale(-1, 1);
    }
    drawFrame(canvas, frame);
    if (monitoring.aids.some((aid) => aid !== 'histogram')) {
      drawShader(canvas, createAidShader(ungradedFrame, monitoring), frame.size);
    }
    canvas.restore();
    drawFramingGuides(canvas, monitoring.guides, frame.size);
    if (monitoring.aids.includes('histogram')) drawHistogramInset(canvas, ungradedFrame);
  });
}
