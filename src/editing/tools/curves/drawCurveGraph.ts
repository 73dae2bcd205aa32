import { PointMode, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';
import { CURVE_CHANNELS, isIdentityCurve, type CurveChannel } from '../../../domain/editStack/curves';
import type { Point, Size } from '../../../domain/geometry';
import { createMonotoneSpline } from '../../../domain/monotoneSpline';
import { drawHistogram } from '../../../render/analysis/histogram';
import type { Frame } from '../../../render/frame';
import { runInFrameScope } from '../../../render/renderContext';
import { colors } from '../../../ui/theme';
import { createPaint } from '../../../render/paint';
import { drawGrid } from '../../canvas/guides';
import { PIXEL_RATIO } from '../../canvas/PixelCanvas';

/** The space around the plot, in points, which the outermost curve points overlap. */
export const PLOT_INSET = 10;

export const CHANNEL_COLORS: Record<CurveChannel, string> = {
  rgb: colors.text,
  r: '#ff5f57',
  g: '#4cd964',
  b: '#5b9dff',
};

const CHANNEL_MASKS: Record<CurveChannel, number[]> = { rgb: [1, 1, 1], r: [1, 0, 0], g: [0, 1, 0], b: [0, 0, 1] };
const SEGMENT_COUNT = 128;
const POINT_RADIUS = 6;

export interface CurveGraphContent {
  frame: Omit<Frame, 'size'>;
  channel: CurveChannel;
  /** The point being dragged, or -1. */
  activeIndex: number;
  /** In points. */
  plotSize: Size;
}

function toPlotPoint({ x, y }: Point, plotSize: Size): Point {
  'worklet';
  return { x: x * plotSize.width, y: (1 - y) * plotSize.height };
}

function drawCurve(canvas: SkCanvas, points: Point[], plotSize: Size, paint: SkPaint): void {
  'worklet';
  const spline = createMonotoneSpline(points);
  const vertices = Array.from({ length: SEGMENT_COUNT + 1 }, (_value, index) =>
    toPlotPoint({ x: index / SEGMENT_COUNT, y: spline(index / SEGMENT_COUNT) }, plotSize),
  );
  canvas.drawPoints(PointMode.Polygon, vertices, paint);
}

/** Draws the curve of `channel` over the histogram, and the other changed curves as thin lines. */
export function drawCurveGraph(canvas: SkCanvas, { frame, channel, activeIndex, plotSize }: CurveGraphContent): void {
  'worklet';
  const { curves } = frame.editStack;
  const pixelSize = { width: plotSize.width * PIXEL_RATIO, height: plotSize.height * PIXEL_RATIO };
  canvas.translate(PLOT_INSET * PIXEL_RATIO, PLOT_INSET * PIXEL_RATIO);
  drawHistogram(canvas, { frame, size: pixelSize, channelMask: CHANNEL_MASKS[channel] });
  canvas.scale(PIXEL_RATIO, PIXEL_RATIO);
  runInFrameScope(() => {
    const gridPaint = createPaint(colors.track, 0.5);
    drawGrid(canvas, { x: 0, y: 0, ...plotSize }, 4, gridPaint);
    canvas.drawLine(0, plotSize.height, plotSize.width, 0, gridPaint);
    for (const other of CURVE_CHANNELS) {
      if (other === channel || isIdentityCurve(curves[other])) continue;
      drawCurve(canvas, curves[other], plotSize, createPaint(CHANNEL_COLORS[other], 0.75));
    }
    const stroke = createPaint(CHANNEL_COLORS[channel], 2);
    drawCurve(canvas, curves[channel], plotSize, stroke);
    curves[channel].forEach((point, index) => {
      const { x, y } = toPlotPoint(point, plotSize);
      canvas.drawCircle(x, y, POINT_RADIUS, createPaint(index === activeIndex ? colors.accent : colors.background));
      canvas.drawCircle(x, y, POINT_RADIUS, stroke);
    });
  });
}
