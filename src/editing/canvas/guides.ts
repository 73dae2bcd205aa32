import { PaintStyle, Skia, StrokeCap, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';
import type { Rect } from '../../domain/geometry';
import { disposeAfterFrame } from '../../render/renderContext';

/** Returns a paint, valid for the current frame scope, that strokes if it has a `strokeWidth` and otherwise fills. */
export function createPaint(color: string, strokeWidth?: number): SkPaint {
  'worklet';
  const paint = disposeAfterFrame(Skia.Paint());
  paint.setColor(Skia.Color(color));
  if (strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeWidth(strokeWidth);
  }
  return paint;
}

/** Outlines `rect` and divides it into `cellCount` rows and columns. */
export function drawGrid(canvas: SkCanvas, { x, y, width, height }: Rect, cellCount: number, paint: SkPaint): void {
  'worklet';
  for (let index = 0; index <= cellCount; index++) {
    const fraction = index / cellCount;
    canvas.drawLine(x + width * fraction, y, x + width * fraction, y + height, paint);
    canvas.drawLine(x, y + height * fraction, x + width, y + height * fraction, paint);
  }
}
